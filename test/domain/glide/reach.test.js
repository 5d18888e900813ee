import { pairs, range } from 'd3-array';
import { calculateArrival } from '../../../src/domain/glide/arrival';
import { listGlideAltitudes } from '../../../src/domain/glide/glideModel';
import { calculateReach } from '../../../src/domain/glide/reach';
import {
  findSquareIndex,
  getSquareCenter,
  IN_REACH,
  OUT_OF_REACH,
  UNKNOWN_TERRAIN,
} from '../../../src/domain/glide/reachGrid';
import { buildReachOutline } from '../../../src/domain/glide/reachOutline';
import { projectToCells, unprojectFromCells } from '../../../src/domain/terrain/terrainCells';
import { runSteps } from '../../../src/utils/runSteps';
import { calculateTerrainElevation } from '../../../dev/scenery/terrain';
import { LAUNCH_POSITION } from '../../support/fixes';
import {
  createFlatTerrain,
  createGlide,
  createTerrainFromFunction,
  locatePosition,
} from '../../support/glide';

// 560 m above flat ground give a range of 5 km with the margin.
const FLAT = { altitudeM: 1060, getElevation: () => 500 };
const PEAK = { ...FLAT, getElevation: ({ x, y }) => (Math.hypot(x, y - 2000) < 500 ? 1500 : 500) };
const WALL = { ...FLAT, getElevation: ({ x, y }) => (Math.abs(x + y - 2000) < 60 ? 1500 : 500) };

function addReach(glide) {
  return { ...glide, reach: runSteps(calculateReach(glide)) };
}

function getState(scene, x, y) {
  const { reach } = addReach(createGlide(scene));
  const point = projectToCells(locatePosition(x, y));
  return reach.states[findSquareIndex(reach, point.x, point.y)] ?? OUT_OF_REACH;
}

const buildOutline = (scene) => runSteps(buildReachOutline(addReach(createGlide(scene)).reach));

test('over flat ground in calm air, the reach is a circle', () => {
  expect(buildOutline(FLAT).areaM2 / (Math.PI * 5000 ** 2)).toBeCloseTo(1, 1);
});

test.each([
  ['downwind', 6500, IN_REACH],
  ['upwind', -3000, OUT_OF_REACH],
])('a wind of half the airspeed moves its edge %s', (_, x, expectedState) => {
  expect(getState({ ...FLAT, winds: [{ x: 5, y: 0 }] }, x, 0)).toBe(expectedState);
});

test('lies only downwind in a wind that is stronger than the glider', () => {
  expect(getState({ ...FLAT, winds: [{ x: 12, y: 0 }] }, -500, 0)).toBe(OUT_OF_REACH);
});

test('goes around a peak', () => {
  expect(getState(PEAK, 0, 3500)).toBe(IN_REACH);
});

test('has a hole at that peak', () => {
  expect(buildOutline(PEAK).rings).toHaveLength(2);
});

test('does not pass through a thin diagonal wall', () => {
  expect(getState(WALL, 1400, 1400)).toBe(OUT_OF_REACH);
});

test('is unknown where terrain is missing', () => {
  const scene = { ...FLAT, getElevation: ({ y }) => (y > 2000 ? null : 500) };

  expect(getState(scene, 0, 3500)).toBe(UNKNOWN_TERRAIN);
});

test('does not exist without terrain under the pilot', () => {
  expect(addReach(createGlide({ ...FLAT, getElevation: () => null })).reach).toBeNull();
});

test('reaches the valley from 30 m above a slope', () => {
  const scene = { altitudeM: 1530, getElevation: ({ y }) => Math.max(500, 1500 + 0.6 * y) };

  expect(getState(scene, 4000, -4000)).toBe(IN_REACH);
});

test('covers the range of a sailplane with a bounded grid', () => {
  const glider = { trimSpeedMs: 28, glideRatio: 32 };
  const glide = { ...createGlide({ altitudeM: 1400, glider }), terrain: createFlatTerrain(500) };

  const { reach } = addReach(glide);

  expect(reach.states.length).toBeLessThan(210 ** 2);
});

test('gives the arrival a detour around the peak', () => {
  const arrival = calculateArrival(addReach(createGlide(PEAK)), locatePosition(0, 3500));

  expect(arrival).toMatchObject({ status: 'reachable', isDetour: true });
});

describe('in the mountains and the wind', () => {
  let glide;
  let arrivals;

  beforeAll(() => {
    glide = addReach({
      ...createGlide({ winds: [{ x: 3, y: 1 }] }),
      origin: { ...LAUNCH_POSITION, altitudeM: 2000 },
      terrain: createTerrainFromFunction(calculateTerrainElevation),
    });
    arrivals = Array.from(glide.reach.states, (_, index) =>
      calculateArrival(glide, unprojectFromCells(getSquareCenter(glide.reach, index))),
    );
  });

  test('the reach and the arrival differ only at the edge of the reach', () => {
    const { states, columnCount } = glide.reach;
    const offsets = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((step) => row * columnCount + step));

    const disagreements = arrivals.filter(({ isReachable }, index) =>
      offsets.every((offset) => (states[index + offset] === IN_REACH) !== isReachable),
    );

    expect(disagreements).toEqual([]);
  });

  test('no reachable path passes through the terrain', () => {
    const samples = arrivals
      .filter(({ isReachable }, index) => isReachable && index % 7 === 0)
      .flatMap(({ path }) => listPathSamples(glide, path));

    // The tiles differ from the generated terrain by up to 10 m.
    expect(
      samples.filter((sample) => sample.altitudeM < calculateTerrainElevation(sample) - 10),
    ).toEqual([]);
  });
});

/** Returns 50 positions of each leg with the altitude of the glide there. */
function listPathSamples({ model, origin }, path) {
  const points = pairs(path).flatMap(([from, to]) =>
    range(1, 51).map((step) => ({
      lat: from.lat + ((to.lat - from.lat) * step) / 50,
      lon: from.lon + ((to.lon - from.lon) * step) / 50,
    })),
  );
  const altitudesM = listGlideAltitudes(model, origin, points);
  return points.map((point, index) => ({ ...point, altitudeM: altitudesM[index] }));
}
