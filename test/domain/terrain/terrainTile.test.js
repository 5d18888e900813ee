import {
  buildTerrainTile,
  getSafeAltitude,
  sampleGround,
} from '../../../src/domain/terrain/terrainTile';
import { runSteps } from '../../../src/utils/runSteps';

/** Returns a tile of 32 × 32 cells, whose north-west corner is the cell (32, 32). */
function createTile(width, getElevation, bounds = null) {
  const elevationsM = Float32Array.from({ length: width * width }, (_, index) =>
    getElevation(index % width, Math.floor(index / width)),
  );
  return runSteps(buildTerrainTile({ z: 12, x: 1, y: 1 }, { width, elevationsM }, bounds));
}

describe('on a slope of 16 × 16 pixels that rises 10 m eastwards and 100 m southwards per pixel', () => {
  const tile = createTile(16, (column, row) => 10 * column + 100 * row);

  test('interpolates between pixel centers', () => {
    expect(sampleGround(tile, 32 + 8, 32 + 16)).toBe(35 + 750);
  });

  test('uses the outermost pixel at a corner', () => {
    expect(sampleGround(tile, 63.99, 32)).toBe(150);
  });
});

test.each([
  ['30 m above flat ground', () => 500, 530],
  ['150 m above a summit of one pixel', (x, y) => (x === 3 && y === 3 ? 900 : 500), 1050],
  ['30 m above the sea, not its floor', () => -900, 30],
  ['unknown next to missing data', (x, y) => (x === 3 && y === 3 ? NaN : 500), NaN],
])('the safe altitude is %s', (_, getElevation, expectedM) => {
  expect(getSafeAltitude(createTile(256, getElevation), 32, 32)).toBe(expectedM);
});

test.each([
  ['west', 31, 40],
  ['east', 64, 40],
  ['north', 40, 31],
  ['south', 40, 64],
])('a tile has no safe altitude for the next cell to the %s', (_, x, y) => {
  const tile = createTile(32, () => 500);

  expect(getSafeAltitude(tile, x, y)).toBeNaN();
});

test('a tile has no safe altitude outside the bounds of its region', () => {
  const tile = createTile(32, () => 500, { left: 0, top: 0, width: 40, height: 100 });

  expect([39, 40].map((x) => getSafeAltitude(tile, x, 40))).toEqual([530, NaN]);
});
