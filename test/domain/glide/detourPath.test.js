import { min } from 'd3-array';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { calculateArrival } from '../../../src/domain/glide/arrival';
import { createReachGrid, findSquareIndex, NO_PARENT } from '../../../src/domain/glide/reachGrid';
import { projectToCells } from '../../../src/domain/terrain/terrainCells';
import { createFlatTerrain, createGlide, locatePosition } from '../../support/glide';

// A cell is 208 m wide. From this altitude the squares of the reach are one cell wide.
const ALTITUDE_M = 1500;
const CELL_SIZE_M = 208;

/**
 * Returns the arrival at `target` among the walls of isWall(x, y), with a reach that has only `paths`.
 * A position is `[x, y]` in meters, and a path lists those of its squares in flying order.
 */
function calculateDetour({ isWall, getTop = () => 9000, paths, target, altitudeM = ALTITUDE_M }) {
  const getElevation = ({ x, y }) => (isWall(x, y) ? getTop(x, y) : 500);
  const glide = createGlide({ altitudeM, getElevation });
  const reach = createReachGrid({ ...glide, terrain: createFlatTerrain(500) });
  for (const path of paths) {
    let parentIndex = NO_PARENT;
    for (const position of path) {
      const { x, y } = projectToCells(locatePosition(...position));
      const index = findSquareIndex(reach, x, y);
      reach.lossesM[index] = 0;
      reach.parents[index] = parentIndex;
      parentIndex = index;
    }
  }
  const arrival = calculateArrival({ ...glide, reach }, locatePosition(...target));
  const turnpoints = arrival.path
    .slice(1, -1)
    .map((position) => projectToPlane(locatePosition(0, 0), position));
  return { ...arrival, turnpoints };
}

describe('a target behind a peak, whose own square has no path,', () => {
  const isWall = (x, y) => Math.hypot(x, y - 1500) < 300;
  // The center of a square.
  const TARGET = [-100, 2910];
  const TURNPOINT = [1000, 1500];
  const locateSquare = (east, north) => [
    TARGET[0] + east * CELL_SIZE_M,
    TARGET[1] + north * CELL_SIZE_M,
  ];

  test.each([
    [0, 1],
    [1, 0],
    [0, -1],
    [-1, 0],
  ])('is reached through the square %d east and %d north of it', (east, north) => {
    const paths = [[TURNPOINT, locateSquare(east, north)]];

    expect(calculateDetour({ isWall, paths, target: TARGET }).isDetour).toBe(true);
  });

  test.each([
    [1, 0],
    [0, -1],
    [0, 1],
  ])('takes the path of the nearest square, %d east and %d north of it', (east, north) => {
    const cornerPaths = [-1, 1].flatMap((cornerEast) =>
      [-1, 1].map((cornerNorth) => [[-1000, 1500], locateSquare(cornerEast, cornerNorth)]),
    );
    const paths = [...cornerPaths, [TURNPOINT, locateSquare(east, north)]];

    const { turnpoints } = calculateDetour({ isWall, paths, target: TARGET });

    expect(turnpoints[0].x).toBeGreaterThan(0);
  });
});

test('an unobstructed target has no detour, although the reach has a path to it', () => {
  const arrival = calculateDetour({ isWall: () => false, paths: [[[0, 3000]]], target: [0, 3000] });

  expect(arrival.isDetour).toBe(false);
});

test('on squares of two cells, a path moves aside from a wall by 0.9 squares', () => {
  const { turnpoints } = calculateDetour({
    isWall: (x, y) => Math.abs(y - 2000) < 60 && x > -30,
    paths: [[[0, 4000]]],
    target: [0, 4000],
    altitudeM: 3000,
  });

  expect(turnpoints).toMatchObject([{ x: expect.closeTo(-0.9 * 2 * CELL_SIZE_M, -1.5) }]);
});

test('on squares of two cells, a bend of one cell is straightened', () => {
  const { turnpoints } = calculateDetour({
    isWall: (x, y) => Math.hypot(x, y - 2500) < 200,
    paths: [
      [
        [800, 830],
        [2000, 2500],
        [0, 5000],
      ],
    ],
    target: [0, 5000],
    altitudeM: 3000,
  });

  expect(turnpoints).toHaveLength(1);
});

test('a detour is straightened to the one turnpoint that it needs', () => {
  const paths = [
    [
      [500, 750],
      [1000, 1500],
      [500, 2250],
      [0, 3000],
    ],
  ];

  const { turnpoints } = calculateDetour({
    isWall: (x, y) => Math.hypot(x, y - 1500) < 200,
    paths,
    target: [0, 3000],
  });

  expect(turnpoints).toHaveLength(1);
});

describe('a path that clips the end of a wall', () => {
  describe.each([
    ['north', -0.05, 1],
    ['east', 1, 0],
    ['southwest', -Math.SQRT1_2, -Math.SQRT1_2],
  ])('to the %s', (_description, east, north) => {
    const measureAlong = (x, y) => x * east + y * north;
    const measureRight = (x, y) => x * north - y * east;

    test.each([
      ['right', 1],
      ['left', -1],
    ])('moves 0.9 squares away from a wall that rises to its %s', (_side, sign) => {
      const target = [4000 * east, 4000 * north];
      const isWall = (x, y) =>
        Math.abs(measureAlong(x, y) - 2000) < 60 && sign * measureRight(x, y) > 40;
      const getTop = (x, y) => 2000 + sign * measureRight(x, y);

      const { turnpoints } = calculateDetour({ isWall, getTop, paths: [[target]], target });

      const offsetM = min(turnpoints, ({ x, y }) => -sign * measureRight(x, y));
      expect(offsetM).toBeCloseTo(0.9 * CELL_SIZE_M, -1);
    });
  });

  test('on its second leg moves aside between the turnpoints of that leg', () => {
    const path = [
      [1000, 0],
      [1000, 3000],
      [0, 3000],
    ];
    const isWall = (x, y) => Math.abs(y - 1500) < 60 && x < 990;

    const { turnpoints } = calculateDetour({ isWall, paths: [path], target: [0, 3000] });

    expect(turnpoints.map(({ y }) => y)).toEqual(
      [0, 1500, 3000].map((y) => expect.closeTo(y, -2.7)),
    );
  });

  test('is rejected if the wall has no end', () => {
    const isWall = (_x, y) => Math.abs(y - 2000) < 60;

    const arrival = calculateDetour({ isWall, paths: [[[0, 4000]]], target: [0, 4000] });

    expect(arrival).toMatchObject({ status: 'blocked', isDetour: false });
  });
});
