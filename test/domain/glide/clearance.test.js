import {
  calculateArrival,
  calculateLeaveAltitude,
  calculatePathArrival,
  isBehindTerrain,
} from '../../../src/domain/glide/arrival';
import { createGlide, locatePosition } from '../../support/glide';

// The test glider loses 112 m per kilometer with the margin. Level ground needs 30 m of clearance, and
// an edge 150 m. A terrain cell is 208 m wide, so an edge counts up to that much farther out.
const TARGET = { ...locatePosition(0, 4000), elevationM: 500 };
const STORM = [{ x: 0, y: -11 }];

const getFlatElevation = () => 500;
const createRidge =
  (elevationM, ridgeY = 2000) =>
  ({ y }) =>
    Math.abs(y - ridgeY) < 100 ? elevationM : 500;

/** Matches a height that depends on the position of a cell edge. */
const expectHeight = (heightM) => expect.closeTo(heightM, -1.5);

describe('the arrival', () => {
  test('over flat ground needs no clearance at the target', () => {
    const glide = createGlide({ altitudeM: 500 + 448 + 5, getElevation: getFlatElevation });

    expect(calculateArrival(glide, TARGET)).toMatchObject({
      status: 'reachable',
      heightM: expect.closeTo(5, 0),
      rangeM: null,
      isDetour: false,
    });
  });

  test('short of the target on flat ground is low, and ends where the glide meets the ground', () => {
    const glide = createGlide({ altitudeM: 500 + 336, getElevation: getFlatElevation });

    expect(calculateArrival(glide, TARGET)).toMatchObject({
      status: 'low',
      climbNeededM: expect.closeTo(112, 0),
      rangeM: expect.closeTo(3000, -2),
      obstacle: null,
    });
  });

  test.each([
    ['high enough for the target', 1500],
    ['too low for the target too', 900],
  ])(
    '%s is blocked by a ridge, and needs the climb to clear it by 150 m',
    (_description, altitudeM) => {
      const glide = createGlide({ altitudeM, getElevation: createRidge(1500) });

      expect(calculateArrival(glide, TARGET)).toMatchObject({
        status: 'blocked',
        climbNeededM: expectHeight(1500 + 150 + 0.112 * 2200 - altitudeM),
      });
    },
  );

  test('is blocked by a ridge that requires just a few meters', () => {
    const getElevation = createRidge(1500);
    const { climbNeededM } = calculateArrival(
      createGlide({ altitudeM: 1500, getElevation }),
      TARGET,
    );
    const glide = createGlide({ altitudeM: 1500 + climbNeededM - 8, getElevation });

    expect(calculateArrival(glide, TARGET).status).toBe('blocked');
  });

  test('is low, not blocked, behind a hill that the climb for the target clears', () => {
    const glide = createGlide({ altitudeM: 700, getElevation: createRidge(550) });

    expect(calculateArrival(glide, TARGET)).toMatchObject({
      status: 'low',
      climbNeededM: expect.closeTo(248, 0),
    });
  });

  test('ends at a ridge that it hits', () => {
    const glide = createGlide({ altitudeM: 1500, getElevation: createRidge(1500) });

    expect(calculateArrival(glide, TARGET).rangeM).toBeCloseTo(1900, -2.3);
  });

  test.each([
    ['300 m from the pilot', 'reachable', 300],
    ['halfway', 'blocked', 2000],
    ['300 m before the target', 'reachable', 3700],
  ])(
    '80 m over a ridge %s is %s, because the clearance fades',
    (_description, expected, ridgeY) => {
      const getElevation = createRidge(1500, ridgeY);
      const glide = createGlide({ altitudeM: 1500 + 0.112 * (ridgeY + 100) + 80, getElevation });

      expect(calculateArrival(glide, TARGET).status).toBe(expected);
    },
  );

  test('meets a ridge on a second leg with the loss of the first', () => {
    const getElevation = ({ x }) => (Math.abs(x + 2000) < 100 ? 1500 : 500);
    const points = [locatePosition(0, -3000), locatePosition(-4000, -3000)];

    const arrival = calculatePathArrival(createGlide({ altitudeM: 2000, getElevation }), points);

    expect(arrival).toMatchObject({
      climbNeededM: expectHeight(1500 + 150 + 0.112 * 5200 - 2000),
      obstacle: { distanceM: expect.closeTo(5200, -2.5) },
    });
  });

  test('meets a ridge lower after a layer of headwind', () => {
    const calm = { x: 0, y: 0 };
    const winds = [calm, calm, calm, calm, calm, { x: 0, y: -5 }];
    const glide = createGlide({ altitudeM: 1450, winds, getElevation: createRidge(1200) });

    // 200 m are lost in the first kilometer, and 120 m from there to the ridge's far edge.
    expect(calculateArrival(glide, TARGET).climbNeededM).toEqual(
      expectHeight(1350 + 1.12 * 320 - 1450),
    );
  });

  test.each([
    [1, 1],
    [-1, 1],
    [1, -1],
    [-1, -1],
  ])('finds a peak on the diagonal %d, %d', (east, north) => {
    const getElevation = ({ x, y }) =>
      Math.hypot(x - 2000 * east, y - 1000 * north) < 80 ? 1500 : 500;
    const glide = createGlide({ altitudeM: 1500, getElevation });

    expect(calculateArrival(glide, locatePosition(4000 * east, 2000 * north)).status).toBe(
      'blocked',
    );
  });

  test('is blocked for a pilot whom the tiles put 300 m underground', () => {
    const getElevation = ({ y }) => (y < 100 ? 1800 : 500);

    expect(calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET).status).toBe(
      'blocked',
    );
  });

  test('takes the time of the distance at trim speed', () => {
    const glide = createGlide({ altitudeM: 1500, glider: { trimSpeedMs: 16, glideRatio: 8 } });

    expect(calculateArrival(glide, TARGET).durationS).toBeCloseTo(250, 0);
  });

  test('directly over the target is the height above it', () => {
    const glide = createGlide({ altitudeM: 1500, getElevation: getFlatElevation });

    expect(calculateArrival(glide, locatePosition(0, 0)).heightM).toBeCloseTo(1000);
  });

  test('has no range against a storm', () => {
    const glide = createGlide({ altitudeM: 1500, winds: STORM, getElevation: getFlatElevation });

    expect(calculateArrival(glide, TARGET).rangeM).toBe(0);
  });

  test.each([
    // The margin of 48 m is not usable height.
    [1048, expect.closeTo(4000 / 500)],
    [400, null],
  ])('from %d m requires the glide ratio %s', (altitudeM, expected) => {
    expect(calculateArrival(createGlide({ altitudeM }), TARGET).requiredGlideRatio).toEqual(
      expected,
    );
  });

  test.each(['model', 'origin'])('is unknown without a %s', (key) => {
    expect(
      calculateArrival({ ...createGlide({ altitudeM: 1500 }), [key]: null }, TARGET),
    ).toBeNull();
  });
});

describe('the leave altitude', () => {
  function getLeaveAltitude(scene) {
    const glide = createGlide(scene);
    return calculateLeaveAltitude(glide, calculateArrival(glide, TARGET));
  }

  test.each([800, 1500])('from %d m is the target plus the loss and the margin', (altitudeM) => {
    expect(getLeaveAltitude({ altitudeM })).toBeCloseTo(500 + 448, 0);
  });

  test.each([1500, 2500])('from %d m clears a ridge on the way', (altitudeM) => {
    expect(getLeaveAltitude({ altitudeM, getElevation: createRidge(1500) })).toEqual(
      expectHeight(1500 + 150 + 0.112 * 2200),
    );
  });

  test('is 30 m above a steep slope under the pilot', () => {
    const getElevation = ({ y }) => Math.max(500, 1400 - y);

    expect(getLeaveAltitude({ altitudeM: 2000, getElevation })).toBeCloseTo(1430, -1);
  });

  test('follows the turn of a path', () => {
    const glide = createGlide({ altitudeM: 2000 });

    const arrival = calculatePathArrival(glide, [locatePosition(3000, 0), TARGET]);

    expect(calculateLeaveAltitude(glide, arrival)).toBeCloseTo(500 + 0.112 * 8000, 0);
  });

  test('is the present altitude if a lower glide would meet a storm', () => {
    const winds = [...STORM, ...STORM, ...STORM, ...STORM, { x: 0, y: 0 }];

    expect(getLeaveAltitude({ altitudeM: 1500, winds })).toBe(1500);
  });

  test('is unknown against a storm', () => {
    expect(getLeaveAltitude({ altitudeM: 1500, winds: STORM })).toBeNull();
  });
});

test.each([
  [{ status: 'blocked', isDetour: false }, true],
  [{ status: 'reachable', isDetour: true }, true],
  [{ status: 'low', isDetour: false }, false],
  [null, false],
])('the arrival %j is behind terrain: %s', (arrival, expected) => {
  expect(isBehindTerrain(arrival)).toBe(expected);
});
