import { placeFloorLabels } from '../../../src/domain/airspace/floorLabels';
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

describe('floor labels at 10 m per point', () => {
  const placeLabels = (boxes) =>
    placeFloorLabels(createBoxIndex(boxes).airspaces, createPosition(0), 10);

  test('one lies 36 points inside the nearest edge', () => {
    const { lat, lon } = createPosition(1360);

    expect(placeLabels([{ westM: 1000 }])).toMatchObject([
      { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
    ]);
  });

  test('of two with the same edge, the lower floor is placed first', () => {
    const labels = placeLabels([
      { westM: 1000, floor: 'FL100' },
      { westM: 1000, floor: 'FL65' },
    ]);

    expect(labels.map(({ airspace }) => airspace.floor)).toEqual(['FL65', 'FL100']);
  });

  test('an airspace off the screen has none', () => {
    expect(placeLabels([{ westM: 4000 }])).toEqual([]);
  });
});
