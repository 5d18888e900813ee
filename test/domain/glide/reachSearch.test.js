import { cross, range } from 'd3-array';
import { IN_REACH, NO_PARENT } from '../../../src/domain/glide/reachGrid';
import { searchAroundTerrain } from '../../../src/domain/glide/reachSearch';
import { buildTerrainTile, isWithinBounds } from '../../../src/domain/terrain/terrainTile';
import { runSteps } from '../../../src/utils/runSteps';
import { createGlide } from '../../support/glide';

// A map has one character per square of 100 m, in which the test glider loses 10 m. 'S' is the start,
// 'q' and 'r' are squares that a ray has reached, '^' is a hill, '#' a wall and '?' missing terrain.
const SQUARE_SIZE_M = 100;
const RAY_LOSSES_M = { S: 0, q: 3, r: 99 };
const ELEVATIONS_M = { '^': 500, '#': 5000, '?': NaN };

const TILE = { z: 13, x: 4000, y: 3000 };
const TILE_CELL_COUNT = 16;
const PIXELS_PER_CELL = 4;

// Of a square, as `[columns, rows]`. The pixels on a cell's edge would also affect the adjacent cell.
const INNER_PIXELS = [
  [1, 2],
  [1, 2],
];

/** Gives each square's elevation to its `pixels`. All other ground is at sea level. */
function createTerrain(squares, stride, pixels) {
  const width = TILE_CELL_COUNT * PIXELS_PER_CELL;
  const squareWidth = stride * PIXELS_PER_CELL;
  const elevationsM = new Float32Array(width * width);
  for (const { column, row, character } of squares) {
    for (const [x, y] of cross(...pixels)) {
      const index = (row * squareWidth + y) * width + column * squareWidth + x;
      elevationsM[index] = ELEVATIONS_M[character] ?? 0;
    }
  }
  const tile = runSteps(buildTerrainTile(TILE, { width, elevationsM }));
  const bounds = { left: tile.left, top: tile.top, width: tile.cellCount, height: tile.cellCount };
  return { getTile: (x, y) => (isWithinBounds(bounds, x, y) ? tile : null) };
}

/** Returns `getLoss(column, row)` and reachMap, which has an 'o' for each square in reach. */
function searchMap(map, { altitudeM = 1000, winds, stride = 1, pixels = INNER_PIXELS } = {}) {
  // The grid has a border of one square around the map.
  const columnCount = map[0].length + 2;
  const rowCount = map.length + 2;
  const getIndex = (column, row) => (row + 1) * columnCount + column + 1;
  const squares = map.flatMap((line, row) =>
    [...line].map((character, column) => ({ column: column + 1, row: row + 1, character })),
  );
  const grid = {
    left: TILE.x * TILE_CELL_COUNT,
    top: TILE.y * TILE_CELL_COUNT,
    cellSizeM: SQUARE_SIZE_M / stride,
    stride,
    columnCount,
    rowCount,
    states: new Uint8Array(columnCount * rowCount),
    lossesM: new Float32Array(columnCount * rowCount).fill(Infinity),
    parents: new Int32Array(columnCount * rowCount).fill(NO_PARENT),
  };
  for (const { column, row, character } of squares) {
    if (character in RAY_LOSSES_M) {
      grid.states[row * columnCount + column] = IN_REACH;
      grid.lossesM[row * columnCount + column] = RAY_LOSSES_M[character];
    }
  }
  const terrain = createTerrain(squares, stride, pixels);

  runSteps(searchAroundTerrain({ ...createGlide({ altitudeM, winds }), terrain }, grid));

  const drawSquare = (column, row) => (grid.states[getIndex(column, row)] === IN_REACH ? 'o' : '-');
  return {
    grid,
    getLoss: (column, row) => grid.lossesM[getIndex(column, row)],
    reachMap: map.map((line, row) =>
      [...line].map((_, column) => drawSquare(column, row)).join(''),
    ),
  };
}

describe('the height loss', () => {
  test.each([1, 2])('of a step on squares of %d cells follows its length', (stride) => {
    const { getLoss } = searchMap(['...', '.S.', '...'], { stride });

    const lossesM = range(3).map((row) => range(3).map((column) => getLoss(column, row)));

    const diagonalM = expect.closeTo(10 * Math.SQRT2);
    expect(lossesM).toEqual([
      [diagonalM, 10, diagonalM],
      [10, 0, 10],
      [diagonalM, 10, diagonalM],
    ]);
  });

  test.each([
    ['north', ['.', 'S'], { x: 0, y: -5 }, [0, 0], 20],
    ['west', ['.S'], { x: 5, y: 0 }, [0, 0], 20],
    [
      'southeast',
      ['S.', '..'],
      { x: -3, y: 3 },
      [1, 1],
      (100 * Math.SQRT2) / (10 - 3 * Math.SQRT2),
    ],
  ])('of a step %s grows in a headwind', (_description, map, wind, square, expectedM) => {
    expect(searchMap(map, { winds: [wind] }).getLoss(...square)).toBeCloseTo(expectedM);
  });

  test('doubles once the glide has sunk into a layer with a headwind', () => {
    const winds = [
      { x: -5, y: 0 },
      { x: 0, y: 0 },
    ];

    expect(searchMap(['S....'], { altitudeM: 265, winds }).getLoss(4, 0)).toBe(10 + 10 + 20 + 20);
  });

  test('behind a wall is that of the shorter way around it', () => {
    const map = ['.....', 'S.#..', '..#..', '..#..', '.....'];

    expect(searchMap(map).getLoss(4, 1)).toBeCloseTo(20 + 20 * Math.SQRT2);
  });

  test.each([
    [
      ['S#', '..'],
      [1, 1],
    ],
    [
      ['S.', '#.'],
      [1, 1],
    ],
    [
      ['.#', '.S'],
      [0, 0],
    ],
    [
      ['..', '#S'],
      [0, 0],
    ],
  ])('in %j does not cut the corner of the wall', (map, square) => {
    expect(searchMap(map).getLoss(...square)).toBe(20);
  });

  test('is lowered when a better way is found later', () => {
    expect(searchMap(['S.', 'q.']).getLoss(1, 1)).toBe(3 + 10);
  });

  test('of a square that a ray has reached stays that of the straight line', () => {
    expect(searchMap(['S.r']).getLoss(2, 0)).toBe(99);
  });
});

describe('the search', () => {
  test.each([
    ['north', ['#.#', 'rrr', 'rrr'], [1, 0]],
    ['east', ['rr#', 'rr.', 'rr#'], [2, 1]],
    ['south', ['rrr', 'rrr', '#.#'], [1, 2]],
    ['west', ['#rr', '.rr', '#rr'], [0, 1]],
  ])('continues from a ray whose only open side is %s', (_description, map, square) => {
    expect(searchMap(map).getLoss(...square)).toBe(99 + 10);
  });

  test.each([
    ['a wall', 'S.#.'],
    ['missing terrain', 'S.?.'],
  ])('ends at %s', (_description, line) => {
    expect(searchMap([line]).reachMap).toEqual(['oo--']);
  });

  test('ends at the edge of the saved tiles', () => {
    expect(searchMap(['S................']).reachMap).toEqual(['ooooooooooooooo--']);
  });

  test.each([
    ['first', [1, 2]],
    ['last', [5, 6]],
  ])('avoids a square with a wall in only its %s cell', (_description, indexes) => {
    const { getLoss } = searchMap(['S#', '..'], { stride: 2, pixels: [indexes, indexes] });

    expect(getLoss(1, 1)).toBe(20);
  });

  test('leaves the border of the grid out of reach, so that the outline can close', () => {
    expect(searchMap(['S.']).grid.states.filter((state) => state === IN_REACH)).toHaveLength(2);
  });
});

describe('below the clearance', () => {
  // With the margin, a square costs 11.2 m.
  test.each([
    [66, 'oooooo--'],
    [68, 'ooooooo-'],
  ])('a glide from %d m goes on to the ground', (altitudeM, expected) => {
    expect(searchMap(['S.......'], { altitudeM }).reachMap).toEqual([expected]);
  });

  // The hill's clearance is 150 m, and fades out over 1 km.
  const getAltitude = (heightM) => 500 + 2 * 11.2 + heightM;

  test.each([
    [-1, 'oo------'],
    [14, 'ooo-----'],
    [44, 'ooooo---'],
    [46, 'oooooo--'],
    [151, 'oooooooo'],
  ])('a glide %d m over a hill reaches %s', (heightM, expected) => {
    expect(searchMap(['S.^.....'], { altitudeM: getAltitude(heightM) }).reachMap).toEqual([
      expected,
    ]);
  });

  test('a crest 25 m before the center of a square ends the glide that much sooner', () => {
    // 46.5 m over the crest allow 310 m more.
    const options = { altitudeM: 500 + 0.112 * 175 + 46.5, stride: 2 };

    const { reachMap } = searchMap(['S.^...'], { ...options, pixels: [[1, 2], range(1, 7)] });

    expect(reachMap).toEqual(['ooooo-']);
  });

  test('a glide northward over a hill ends as one eastward does', () => {
    const { reachMap } = searchMap([...'.....^.S'], { altitudeM: getAltitude(44) });

    expect(reachMap.join('')).toBe('---ooooo');
  });

  test.each([
    ['eastward', ['S.#.'], [[1], range(1, 7)], ['oo--']],
    ['westward', ['.#.S'], [[6], range(1, 7)], ['--oo']],
    ['southward', [...'S.#.'], [range(1, 7), [1]], [...'oo--']],
    ['northward', [...'.#.S'], [range(1, 7), [6]], [...'--oo']],
  ])(
    'a glide %s does not pass a wall that lies before the center of a square',
    (_description, map, pixels, expected) => {
      expect(searchMap(map, { altitudeM: 2000, stride: 2, pixels }).reachMap).toEqual(expected);
    },
  );
});
