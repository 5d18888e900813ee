import { calculateFirstState } from '../../support/airspace';

// The zone spans x from 0 to 10 km, and the sector its western 6 km.
const ZONE = { cls: 'CTR', name: 'ZONE', ceiling: '4000m' };
const SECTOR = { cls: 'W', name: 'SECTOR', eastM: 6000, ceiling: '2500m' };

const openFirstForOthers = ([sector, ...others]) => [
  { airspace: sector, mode: 'open', suspendedAirspaces: others },
];

function calculateOpenState(pilot, boxes = [SECTOR, ZONE]) {
  return calculateFirstState(boxes, { x: 3000, listRequests: openFirstForOthers, ...pilot });
}

test('a closed sector leaves the zone warning', () => {
  expect(calculateFirstState([SECTOR, ZONE], { x: 3000 }).warnings).toMatchObject([
    { airspace: { name: 'ZONE' }, level: 'inside' },
  ]);
});

test('an open sector suspends the zone inside it', () => {
  expect(calculateOpenState({}).warnings).toEqual([]);
});

test.each([
  ['near its side', { x: 5700 }, { level: 'near', horizontalM: expect.closeTo(300, -1) }],
  ['beyond its side', { x: 6100 }, { level: 'inside' }],
  ['near its ceiling', { gpsAltM: 2450 }, { level: 'near', verticalM: 50 }],
  ['above its ceiling', { gpsAltM: 2550 }, { level: 'inside' }],
  ['50 s before its side', { x: 5000, speedMs: 20 }, { entryTimeS: expect.closeTo(50, 0) }],
])('the zone warns %s', (_, pilot, expected) => {
  expect(calculateOpenState(pilot).warnings).toMatchObject([expected]);
});

test('the zone warns below the floor of the sector', () => {
  const boxes = [{ ...SECTOR, floor: '2100m' }, ZONE];

  expect(calculateOpenState({}, boxes).warnings).toMatchObject([{ level: 'inside' }]);
});

test('a sector in the middle of a zone is a hole in it', () => {
  const boxes = [{ ...SECTOR, westM: 2000, southM: -2000, northM: 2000 }, ZONE];

  expect(calculateOpenState({ gpsAltM: 1000 }, boxes).nearest.horizontalM).toBeCloseTo(1000, -1);
});

test('a border shared to within a few meters does not warn', () => {
  expect(calculateOpenState({ x: 100 }, [{ ...SECTOR, westM: 12 }, ZONE]).warnings).toEqual([]);
});

test('two open sectors have no edge between them', () => {
  const boxes = [SECTOR, { ...SECTOR, name: 'EAST', westM: 6000, eastM: 9000 }, ZONE];
  const listRequests = ([west, east, zone]) =>
    [west, east].map((airspace) => ({ airspace, mode: 'open', suspendedAirspaces: [zone] }));

  expect(calculateFirstState(boxes, { x: 5990, listRequests }).warnings).toEqual([]);
});

test.each(['P', 'R', 'Q', 'D\nAY Q'])('a sector never suspends class %j', (cls) => {
  expect(calculateOpenState({}, [SECTOR, { cls }]).warnings).toMatchObject([{ level: 'inside' }]);
});

test('a sector leaves a zone that the pilot did not pick', () => {
  const listRequests = ([sector, zone]) => openFirstForOthers([sector, zone]);

  const { warnings } = calculateOpenState({ listRequests }, [SECTOR, ZONE, { name: 'OTHER' }]);

  expect(warnings).toMatchObject([{ airspace: { name: 'OTHER' } }]);
});

test('the climb limit is 100 m under the ceiling of the sector', () => {
  expect(calculateOpenState({}).climbLimit).toEqual({ status: 'limited', altitudeM: 2400 });
});

test('a ceiling above ground follows the terrain', () => {
  const boxes = [{ ...SECTOR, ceiling: '600m AGL' }, ZONE];

  expect(calculateOpenState({ getElevation: () => 1700 }, boxes).climbLimit.altitudeM).toBe(2200);
});
