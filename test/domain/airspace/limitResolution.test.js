import {
  estimateLimitAltitude,
  parseAltitudeLimit,
  resolveLimits,
} from '../../../src/domain/airspace/altitudeLimits';
import { overlapsSector, subtractSector } from '../../../src/domain/airspace/sectorGeometry';
import { listTodaySections } from '../../../src/domain/airspace/todayAirspaces';
import { buildBoxText, createIndex, createPosition, createRules } from '../../support/airspace';

const createBoxIndex = (boxes) => createIndex(boxes.map(buildBoxText).join(''));

test.each([
  ['1000m', '2000m', false],
  ['by notice', '2000m', true],
  ['1000m', 'by notice', true],
  ['1000m', '300m AGL', false],
  ['1000m AGL', '300m AGL', true],
  ['MSL', '2000m', false],
])('limits from %s to %s are assumed: %s', (floor, ceiling, expected) => {
  expect(resolveLimits({ floor, ceiling }).isAssumed).toBe(expected);
});

test.each([
  ['1500m', 1500],
  ['300m AGL', 1100],
  ['GND', 0],
])('over terrain at 800 m, %s is estimated as %d m', (text, expectedM) => {
  expect(estimateLimitAltitude(parseAltitudeLimit(text), 800)).toBe(expectedM);
});

// FL 100 is 3,048 m, and can lie up to 600 m from there.
test.each([
  ['2400m', false],
  ['2500m', true],
  ['300m AGL', true],
])('a sector up to %s can cut into a floor at FL 100: %s', (ceiling, expected) => {
  const [airspace, sector] = createBoxIndex([{ floor: 'FL100' }, { cls: 'W', ceiling }]).airspaces;

  expect(overlapsSector(airspace, sector)).toBe(expected);
});

test.each([
  ['beside an airspace', 1, { westM: 20_000 }],
  ['below an airspace', 1, { ceiling: '1000m' }],
  ['around an airspace', 0, { westM: -1000, eastM: 11_000, southM: -6000, northM: 6000 }],
])('a sector %s leaves %d whole airspaces', (_description, expectedCount, box) => {
  const [airspace, sector] = createBoxIndex([{ floor: '2000m' }, { cls: 'W', ...box }]).airspaces;

  expect(subtractSector(airspace, sector)).toEqual(Array(expectedCount).fill(airspace));
});

describe('the day’s list', () => {
  const BOXES = [
    { name: 'FAR', westM: 9000 },
    { name: 'NEAR', westM: 3000 },
    { name: 'HIGH', westM: 3000, floor: 'FL195' },
  ];

  function listNames(options) {
    const defaults = { position: null, elevationM: null, routePoints: null, topAltitudeM: 4000 };
    return listTodaySections(createRules(createBoxIndex(BOXES)), {
      ...defaults,
      ...options,
    }).flatMap(({ items }) => items.map(({ airspace }) => airspace.name));
  }

  test('has nearby airspaces by distance', () => {
    expect(listNames({ position: createPosition(0) })).toEqual(['NEAR', 'FAR']);
  });

  test('has the reachable airspaces of a route without a position', () => {
    expect(listNames({ routePoints: [createPosition(0), createPosition(5000)] })).toEqual(['NEAR']);
  });
});
