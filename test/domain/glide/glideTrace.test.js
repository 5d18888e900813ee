import {
  calculateArrival,
  calculateLeaveAltitude,
  calculatePathArrival,
} from '../../../src/domain/glide/arrival';
import { startTrace, traceLeg } from '../../../src/domain/glide/glideTrace';
import { projectToCells } from '../../../src/domain/terrain/terrainCells';
import { createFlatTerrain, createGlide, locatePosition } from '../../support/glide';

// The test glider loses 112 m per kilometer with the margin.
const TARGET = { ...locatePosition(0, 4000), elevationM: 500 };
const CALM = { x: 0, y: 0 };

describe('a second leg', () => {
  const POINTS = [locatePosition(2000, 0), { ...locatePosition(2000, 4000), elevationM: 0 }];

  test('starts in the wind layer in which the first ended', () => {
    const glide = createGlide({ altitudeM: 700, winds: [{ x: 0, y: -5 }, CALM] });

    // It loses 250 m in 2,500 m of calm air, and 300 m in the last 1,500 m.
    expect(calculatePathArrival(glide, POINTS).heightM).toBeCloseTo(700 - 1.12 * (200 + 550), 0);
  });

  test('ends where it sinks into a storm', () => {
    const glide = createGlide({ altitudeM: 700, winds: [{ x: 0, y: -11 }, CALM] });

    expect(calculatePathArrival(glide, POINTS).rangeM).toBeCloseTo(2000 + 2500, -1);
  });

  test('does not continue a glide that a storm has stopped', () => {
    const glide = createGlide({ altitudeM: 700, winds: [{ x: -11, y: 0 }], getElevation: () => 0 });

    const arrival = calculatePathArrival(glide, [POINTS[0], locatePosition(-2000, 0)]);

    expect(arrival).toMatchObject({ status: 'wind', rangeM: 0 });
  });
});

test('the higher of two ridges decides, although the glide ends at the first', () => {
  const getElevation = ({ y }) => {
    if (Math.abs(y - 1500) < 100) {
      return 1400;
    }
    return Math.abs(y - 2500) < 100 ? 1500 : 500;
  };

  const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET);

  expect(arrival.obstacle.distanceM).toBeCloseTo(2700, -2.5);
});

test('a glide that clears a ridge by half the clearance ends 500 m beyond it', () => {
  const getElevation = ({ y }) => (y > 1900 && y < 2000 ? 1500 : 500);
  const glide = createGlide({ altitudeM: 1500 + 0.112 * 2000 + 75, getElevation });

  expect(calculateArrival(glide, TARGET).rangeM).toBeCloseTo(2000 + 500, -2.3);
});

test('the ground is lowered only near a launch that the tiles put underground', () => {
  // The launch is lowered by 130 m, and the ridge 400 m out not at all.
  const getElevation = ({ y }) => {
    if (y < 60) {
      return 1600;
    }
    return y > 300 && y < 420 ? 1500 : 500;
  };

  expect(calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET)).toMatchObject({
    status: 'blocked',
    obstacle: { distanceM: expect.closeTo(370, -2) },
  });
});

test('a line that leaves the saved tiles is unchecked', () => {
  const glide = { ...createGlide({ altitudeM: 1500 }), terrain: { getTile: () => null } };

  expect(calculateArrival(glide, TARGET)).toMatchObject({
    status: 'reachable',
    isTerrainChecked: false,
  });
});

describe('a hill that requires less than 20 m more than the target', () => {
  // At 3 km the hill needs 46 m plus a clearance of 76 m, and the glide has 112 m left to lose.
  const getElevation = ({ y }) => (Math.abs(y - 2900) < 100 ? 546 : 500);

  test.each([
    [2, 'blocked'],
    [-30, 'low'],
  ])('with %d m to spare at the target makes the arrival %s', (spareM, expected) => {
    const glide = createGlide({ altitudeM: 500 + 448 + spareM, getElevation });

    expect(calculateArrival(glide, TARGET).status).toBe(expected);
  });
});

test('the first of two ridges decides if it is the higher one', () => {
  const getElevation = ({ y }) => {
    if (Math.abs(y - 500) < 100) {
      return 1700;
    }
    return Math.abs(y - 3500) < 100 ? 1300 : 500;
  };

  const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET);

  expect(arrival.obstacle.distanceM).toBeLessThan(800);
});

test('a launch that the tiles put underground does not raise the ground farther out', () => {
  const getElevation = ({ y }) => (y < 60 ? 1550 : 500);

  expect(
    calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET).rangeM,
  ).toBeNull();
});

test('a detour keeps only a share of the clearance', () => {
  const glide = createGlide({ altitudeM: 500 + 0.112 * 2000 + 24, getElevation: () => 500 });
  const trace = startTrace(glide, 9000, 0.6);

  traceLeg(trace, projectToCells(locatePosition(0, 2000)), 2000);

  expect(trace.obstacle).toBeNull();
});

test.each([
  ['east', 1, 0],
  ['south', 0, 1],
  ['west', -1, 0],
  ['north', 0, -1],
])('a leg of two cells to the %s touches three cells', (_description, stepX, stepY) => {
  const glide = { ...createGlide({ altitudeM: 1500 }), terrain: createFlatTerrain(500) };
  const trace = startTrace(glide, 416);
  const { x, y } = trace.point;
  const cells = [];

  traceLeg(trace, { x: x + 2 * stepX, y: y + 2 * stepY }, 416, (cellX, cellY) =>
    cells.push([cellX, cellY]),
  );

  expect(cells).toEqual(
    [0, 1, 2].map((count) => [Math.floor(x) + count * stepX, Math.floor(y) + count * stepY]),
  );
});

test.each([
  ['far below', 500],
  ['unknown', null],
])('a ridge 300 m away is not lowered if the ground under the pilot is %s', (_, groundM) => {
  const getElevation = ({ y }) => {
    if (y < 10) {
      return groundM;
    }
    return y > 200 && y < 330 ? 1500 : 500;
  };

  const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET);

  // The glide loses 34 m, and 30% of the clearance of 150 m apply.
  expect(arrival.climbNeededM).toBeCloseTo(34 + 45, -1.5);
});

test('a launch that the tiles put underground does not raise the ground before the target', () => {
  const getElevation = ({ y }) => (y < 60 ? 1550 : 1500 - 448 - 10);

  const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET);

  expect(arrival.heightM).toBeCloseTo(10, 0);
});

test.each([600, 700, 3500, 3600])(
  'the climb clears a thin ridge %d m away, behind the ridge that ends the glide',
  (distanceM) => {
    const getElevation = ({ y }) => {
      if (Math.abs(y - 250) < 60) {
        return 1600;
      }
      return Math.abs(y - distanceM) < 55 ? 3000 : 500;
    };

    const arrival = calculateArrival(createGlide({ altitudeM: 1500, getElevation }), TARGET);

    expect(arrival.climbNeededM).toBeGreaterThan(3000 - 1500 + 0.112 * distanceM);
  },
);

test('the leave altitude of a detour clears a ridge on its last leg', () => {
  const getElevation = ({ x, y }) => (Math.hypot(x - 2000, y - 1500) < 200 ? 1000 : 500);
  const glide = createGlide({ altitudeM: 2000, getElevation });
  const arrival = calculatePathArrival(glide, [
    locatePosition(2000, 0),
    locatePosition(2000, 3000),
  ]);

  // The cells of the ridge end about 3,800 m along the path.
  expect(calculateLeaveAltitude(glide, arrival)).toBeCloseTo(1000 + 150 + 0.112 * 3800, -1.6);
});

test('there is no leave altitude without an arrival', () => {
  expect(calculateLeaveAltitude(createGlide({ altitudeM: 2000 }), null)).toBeNull();
});

test('a target behind a storm is not reachable', () => {
  const glide = createGlide({ altitudeM: 2000, winds: [{ x: 0, y: -11 }] });

  expect(calculateArrival(glide, TARGET).isReachable).toBe(false);
});
