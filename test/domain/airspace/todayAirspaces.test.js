import {
  estimateTopAltitude,
  listSuspendableAirspaces,
  listTodaySections,
} from '../../../src/domain/airspace/todayAirspaces';
import { buildBoxText, createIndex, createPosition, createRules } from '../../support/airspace';

const createBoxIndex = (boxes) => createIndex(boxes.map(buildBoxText).join(''));

function listNamesBySection(boxes, { listRequests, ...options } = {}) {
  const sections = listTodaySections(createRules(createBoxIndex(boxes), listRequests), {
    position: createPosition(1000),
    elevationM: null,
    routePoints: null,
    topAltitudeM: 4000,
    ...options,
  });
  return Object.fromEntries(
    sections.map(({ name, items }) => [name, items.map(({ airspace }) => airspace.name)]),
  );
}

describe('the day’s list', () => {
  test('has each airspace once: here, on the route or nearby', () => {
    const boxes = [
      { name: 'HERE' },
      { name: 'AHEAD', westM: 30_000 },
      { name: 'NORTH', southM: 9000 },
    ];
    const routePoints = [createPosition(1000), createPosition(35_000)];

    expect(listNamesBySection(boxes, { routePoints })).toEqual({
      here: ['HERE'],
      route: ['AHEAD'],
      nearby: ['NORTH'],
    });
  });

  test('leaves out what is out of reach, and classes that do not warn', () => {
    expect(listNamesBySection([{ floor: 'FL155' }, { cls: 'E' }])).toEqual({});
  });

  test('leaves out a circle 17 km away, although its bounds are within 15 km', () => {
    const { lat, lon } = createPosition(20_000, 19_000);
    const center = `${lat.toFixed(7)} N ${lon.toFixed(7)} E`;
    const index = createIndex(`AC D\nAN CIRCLE\nAL GND\nAH UNL\nV X=${center}\nDC 5.4\n`);
    const options = { elevationM: null, routePoints: null, topAltitudeM: 4000 };

    expect(
      listTodaySections(createRules(index), { ...options, position: createPosition(1000) }),
    ).toEqual([]);
  });

  test('has a gliding sector first', () => {
    expect(listNamesBySection([{}, { cls: 'W', name: 'SECTOR' }]).here).toEqual(['SECTOR', 'BOX']);
  });

  test('sorts a floor above ground by its real height', () => {
    const boxes = [
      { name: 'UPPER', floor: '300m AGL' },
      { name: 'LOWER', floor: '2000m' },
    ];

    expect(listNamesBySection(boxes, { elevationM: 1900 }).here).toEqual(['LOWER', 'UPPER']);
  });

  test('keeps a distant airspace that is off, so that it can be switched on', () => {
    const listRequests = ([airspace]) => [{ airspace, mode: 'alwaysOff' }];

    expect(listNamesBySection([{ westM: 90_000 }], { listRequests })).toEqual({
      elsewhere: ['BOX'],
    });
  });
});

test.each([
  ['paraglider', [null], 4000],
  ['paraglider', [600, 3400], 5500],
  ['sailplane', [600], 6000],
])('a %s over %j reaches %d m', (transport, elevationsM, expectedM) => {
  expect(estimateTopAltitude(transport, elevationsM)).toBe(expectedM);
});

test('a sector can suspend only the controlled airspace that it cuts into', () => {
  const index = createBoxIndex([
    { cls: 'W', ceiling: '3000m' },
    { name: 'ZONE' },
    { name: 'ABOVE', floor: '3000m' },
    { name: 'ADJACENT', westM: 10_000 },
    { name: 'RANGE', cls: 'R' },
  ]);

  expect(listSuspendableAirspaces(createRules(index), index.airspaces[0])).toMatchObject([
    { name: 'ZONE' },
  ]);
});

test.each([
  [30, 0],
  [50, 1],
])('a sector that overlaps its eastern neighbor by %d m can suspend %d', (overlapM, expected) => {
  const index = createBoxIndex([{ cls: 'W' }, { westM: 10_000 - overlapM }]);

  expect(listSuspendableAirspaces(createRules(index), index.airspaces[0])).toHaveLength(expected);
});

test('the airspaces that a sector can suspend are listed from the lowest floor up', () => {
  const index = createBoxIndex([{ cls: 'W' }, { floor: '3000m' }, { floor: '2000m' }]);

  const airspaces = listSuspendableAirspaces(createRules(index), index.airspaces[0]);

  expect(airspaces.map(({ floor }) => floor)).toEqual(['2000m', '3000m']);
});
