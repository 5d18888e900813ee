import { calculateArrival, calculatePathArrival } from '../../../src/domain/glide/arrival';
import { startTrace, traceLeg } from '../../../src/domain/glide/glideTrace';
import { projectToCells } from '../../../src/domain/terrain/terrainCells';
import { createGlide, locatePosition } from '../../support/glide';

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

  test('does not revive a glide that a storm has stopped', () => {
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

describe('a hill that asks for less than 20 m more than the target', () => {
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
