import { max } from 'd3-array';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { calculateReach } from '../../../src/domain/glide/reach';
import {
  createReachGrid,
  findSquareIndex,
  getSquareCenter,
  IN_REACH,
  NO_PARENT,
  OUT_OF_REACH,
  UNKNOWN_TERRAIN,
} from '../../../src/domain/glide/reachGrid';
import { projectToCells, unprojectFromCells } from '../../../src/domain/terrain/terrainCells';
import { isWithinBounds } from '../../../src/domain/terrain/terrainTile';
import { runSteps } from '../../../src/utils/runSteps';
import { createFlatTerrain, createGlide, locatePosition } from '../../support/glide';

/** Returns the glide that has rangeM in calm air, over flat ground at 500 m. */
function createFlatGlide(rangeM, winds) {
  const glide = createGlide({ altitudeM: 500 + 0.112 * rangeM, winds });
  return { ...glide, terrain: createFlatTerrain(500) };
}

function getState(reach, x, y) {
  const point = projectToCells(locatePosition(x, y));
  return reach.states[findSquareIndex(reach, point.x, point.y)];
}

describe.each([
  [3000, 1],
  [21_000, 2],
])('a reach of %d m on squares of %d cells', (rangeM, stride) => {
  let reach;
  let squares;

  beforeAll(() => {
    reach = runSteps(calculateReach(createFlatGlide(rangeM)));
    squares = Array.from(reach.states, (state, index) => {
      const { x, y } = getSquareCenter(reach, index);
      const distanceM = Math.hypot(x - reach.start.x, y - reach.start.y) * reach.cellSizeM;
      return { state, distanceM, lossM: reach.lossesM[index], parent: reach.parents[index] };
    });
  });

  test('has every square within the range and none beyond it', () => {
    const wrongSquares = squares.filter(
      ({ state, distanceM }) =>
        Math.abs(distanceM - rangeM) > 20 && (state === IN_REACH) !== distanceM < rangeM,
    );

    expect(wrongSquares).toEqual([]);
  });

  test('has a straight path, with its height loss, to each square above the clearance', () => {
    const errorsM = squares
      .filter(({ distanceM }) => distanceM > 1000 && distanceM < rangeM - 600)
      .map(({ distanceM, lossM, parent }) =>
        parent === NO_PARENT ? Math.abs(lossM - 0.1 * distanceM) : Infinity,
      );

    // A ray also decides for the squares up to half a side beside it.
    expect(max(errorsM)).toBeLessThan(3);
  });

  test('has the pilot in the square under the pilot', () => {
    const index = findSquareIndex(reach, reach.start.x, reach.start.y);

    const center = unprojectFromCells(getSquareCenter(reach, index));

    const { x, y } = projectToPlane(locatePosition(0, 0), center);
    expect(Math.max(Math.abs(x), Math.abs(y))).toBeLessThan(105 * stride);
  });
});

describe('the grid', () => {
  test.each([
    ['east', { x: 9, y: 0 }],
    ['north', { x: 0, y: 9 }],
  ])('has about 200 squares at most along a reach that the wind stretches to the %s', (_, wind) => {
    const { columnCount, rowCount } = createReachGrid(createFlatGlide(60_000, [wind]));

    expect(Math.max(columnCount, rowCount)).toBeLessThan(210);
  });

  test.each([
    [0, 2],
    [2, 0],
    [4, 2],
    [2, 4],
    [9, 2],
  ])('of 5 by 5 squares has no index in column %d and row %d', (column, row) => {
    const grid = { left: 100, top: 200, stride: 2, columnCount: 5, rowCount: 5 };

    expect(findSquareIndex(grid, 101 + 2 * column, 201 + 2 * row)).toBe(-1);
  });
});

test.each([
  ['a glider', { model: null }],
  ['a position', { origin: null }],
  ['saved terrain', { terrain: { getTile: () => null } }],
])('there is no reach without %s', (_description, changes) => {
  expect(runSteps(calculateReach({ ...createFlatGlide(1000), ...changes }))).toBeNull();
});

test('the reach is unknown where the saved tiles end', () => {
  const glide = createGlide({ altitudeM: 724, getElevation: () => 500 });
  const { x: startX, y: startY } = projectToCells(glide.origin);
  const tile = glide.terrain.getTile(startX, startY);
  const bounds = { left: tile.left, top: tile.top, width: tile.cellCount, height: tile.cellCount };
  const getTile = (x, y) => (isWithinBounds(bounds, x, y) ? tile : null);

  const reach = runSteps(calculateReach({ ...glide, terrain: { getTile } }));

  // The tile ends 1,040 m west of the pilot.
  expect(getState(reach, -1500, 0)).toBe(UNKNOWN_TERRAIN);
});

describe('a ridge 1.5 km to the north that the glide clears by a third of the clearance', () => {
  let reach;

  beforeAll(() => {
    const getElevation = ({ y }) => (y > 1400 && y < 1500 ? 700 : 500);
    reach = runSteps(calculateReach(createGlide({ altitudeM: 700 + 168 + 50, getElevation })));
  });

  test.each([
    [1600, IN_REACH],
    [2600, OUT_OF_REACH],
  ])('leaves the ground %d m away in the state %d', (y, expectedState) => {
    expect(getState(reach, 0, y)).toBe(expectedState);
  });
});
