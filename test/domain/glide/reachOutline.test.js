import { extent } from 'd3-array';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { calculateArrival } from '../../../src/domain/glide/arrival';
import { calculateReach } from '../../../src/domain/glide/reach';
import {
  findSquareIndex,
  getSquareCenter,
  IN_REACH,
  OUT_OF_REACH,
} from '../../../src/domain/glide/reachGrid';
import { buildReachOutline } from '../../../src/domain/glide/reachOutline';
import { projectToCells, unprojectFromCells } from '../../../src/domain/terrain/terrainCells';
import { runSteps } from '../../../src/utils/runSteps';
import { createFlatTerrain, createGlide, locatePosition } from '../../support/glide';

// 224 m above flat ground give a range of 2 km with the margin. A square is 208 m wide.
const FLAT = { altitudeM: 724, getElevation: () => 500 };

const buildReach = (scene) => runSteps(calculateReach(createGlide(scene)));
const buildOutline = (scene) => runSteps(buildReachOutline(buildReach(scene)));

/** Returns the meters `[west, east, south, north]` that a ring spans. */
function measureRing(ring) {
  const points = ring.map(([lon, lat]) => projectToPlane(locatePosition(0, 0), { lat, lon }));
  return [...extent(points, ({ x }) => x), ...extent(points, ({ y }) => y)];
}

const expectExtent = (distancesM) => distancesM.map((distanceM) => expect.closeTo(distanceM, -2.4));

test.each([
  ['calm air', { x: 0, y: 0 }, [-2000, 2000, -2000, 2000]],
  ['a west wind of 5 m/s', { x: 5, y: 0 }, [-1000, 2900, -2000, 2000]],
  ['a south wind of 5 m/s', { x: 0, y: 5 }, [-2000, 2000, -1000, 2900]],
])('the outline in %s spans the range in each direction', (_description, wind, expected) => {
  expect(measureRing(buildOutline({ ...FLAT, winds: [wind] }).rings[0])).toEqual(
    expectExtent(expected),
  );
});

test.each([
  ['east', ({ x }) => x > 500, 1],
  ['north', ({ y }) => y > 500, 3],
])('the outline extends over a lower valley to the %s', (_description, isValley, index) => {
  const getElevation = (position) => (isValley(position) ? 388 : 500);

  expect(measureRing(buildOutline({ ...FLAT, getElevation }).rings[0])[index]).toBeCloseTo(
    3000,
    -2.4,
  );
});

test.each([700, 724, 760])(
  'from %d m in a wind, the center of each square in reach is reachable',
  (altitudeM) => {
    const glide = createGlide({ ...FLAT, altitudeM, winds: [{ x: 0, y: 5 }] });
    const reach = runSteps(calculateReach(glide));

    const heightsM = [...reach.states.keys()]
      .filter((index) => reach.states[index] === IN_REACH)
      .map(
        (index) =>
          calculateArrival(glide, unprojectFromCells(getSquareCenter(reach, index))).heightM,
      );

    // A ray also decides for squares just beside it, whose headwind differs slightly.
    expect(Math.min(...heightsM)).toBeGreaterThan(-10);
  },
);

test('the outline is closed', () => {
  const [ring] = buildOutline(FLAT).rings;

  expect(ring.at(-1)).toEqual(ring[0]);
});

test('nothing is merely possible over complete terrain', () => {
  expect(buildOutline(FLAT).possibleRings).toBeNull();
});

// The known part ends within the square before the missing data.
test.each([
  ['rings', 950],
  ['possibleRings', 2000],
])('where terrain ends 1,050 m east, %s extend %d m', (key, expectedM) => {
  const outline = buildOutline({ ...FLAT, getElevation: ({ x }) => (x > 1050 ? null : 500) });

  expect(measureRing(outline[key][0])).toEqual(expectExtent([-2000, expectedM, -2000, 2000]));
});

test('the area that is possibly in reach has no holes', () => {
  const outline = buildOutline({ ...FLAT, getElevation: ({ x }) => (x > 450 ? null : 500) });

  expect(outline.possibleRings).toHaveLength(1);
});

describe('behind a peak 1 km to the north, with a range of 3 km', () => {
  const getElevation = ({ x, y }) => (Math.hypot(x, y - 1000) < 150 ? 1500 : 500);

  // The way around adds up to 15% to the distance. The last 300 m are below the clearance.
  test.each([
    [2550, true],
    [3050, false],
  ])('the ground %d m away is in reach: %s', (y, expected) => {
    const reach = buildReach({ altitudeM: 836, getElevation });
    const point = projectToCells(locatePosition(0, y));

    expect(reach.states[findSquareIndex(reach, point.x, point.y)] === IN_REACH).toBe(expected);
  });
});

test("a sailplane's reach of 25 km, on squares of two cells, is a full circle", () => {
  const glider = { trimSpeedMs: 28, glideRatio: 32 };
  const glide = createGlide({ altitudeM: 500 + (1.12 * 25_000) / 32, glider });
  const reach = runSteps(calculateReach({ ...glide, terrain: createFlatTerrain(500) }));

  const { rings } = runSteps(buildReachOutline(reach));

  expect(rings.map(measureRing)).toEqual([
    [-25_000, 25_000, -25_000, 25_000].map((distanceM) => expect.closeTo(distanceM, -2.9)),
  ]);
});

test('missing terrain to the north is possibly in reach', () => {
  const { possibleRings } = buildOutline({
    ...FLAT,
    getElevation: ({ y }) => (y > 1050 ? null : 500),
  });

  expect(measureRing(possibleRings[0])).toEqual(expectExtent([-2000, 2000, -2000, 2000]));
});

describe('on squares of 400 m', () => {
  /** `map` has an 'o' for each square in reach. */
  function outlineMap(map) {
    const border = '.'.repeat(map[0].length);
    const rows = [border, ...map, border].map((line) => `.${line}.`);
    const states = Uint8Array.from(rows.join(''), (character) =>
      character === 'o' ? IN_REACH : OUT_OF_REACH,
    );
    const size = { columnCount: rows[0].length, rowCount: rows.length };
    return runSteps(
      buildReachOutline({ left: 70_000, top: 46_000, stride: 2, cellSizeM: 200, ...size, states }),
    );
  }

  // A closed ring has one vertex more than it has edges.
  test.each([
    ['one square', ['o'], [4]],
    ['a spur to the north', ['.o.', 'ooo'], [10]],
    ['a hole just inside the edge', ['oooo', 'o..o', 'oooo'], [14, 6]],
  ])('the rings of %s follow every edge', (_description, map, edgeCounts) => {
    expect(outlineMap(map).rings.map((ring) => ring.length - 1)).toEqual(edgeCounts);
  });

  test('the area is that of the squares', () => {
    expect(outlineMap(['.o.', 'ooo']).areaM2).toBe(4 * 400 ** 2);
  });
});
