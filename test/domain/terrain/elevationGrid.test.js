import { PNG } from 'pngjs';
import {
  clampToSurface,
  decodeTerrariumTile,
  sampleElevation,
} from '../../../src/domain/terrain/elevationGrid';
import { createTerrainTile } from '../../fakes/tileImages';

const CENTER = { xFraction: 0.5, yFraction: 0.5 };

function encodePixel(rgba) {
  return new Uint8Array(PNG.sync.write({ width: 1, height: 1, data: Buffer.from(rgba) }));
}

test('decodes red × 256 + green + blue / 256 − 32768', () => {
  expect(sampleElevation(decodeTerrariumTile(encodePixel([130, 69, 128, 255])), CENTER)).toBe(
    581.5,
  );
});

test.each([
  ['a transparent pixel', [128, 0, 0, 0]],
  ['a black pixel', [0, 0, 0, 255]],
  ['a white pixel', [255, 255, 255, 255]],
])('has no elevation at %s', (_, rgba) => {
  expect(sampleElevation(decodeTerrariumTile(encodePixel(rgba)), CENTER)).toBeNull();
});

describe('on a slope of 16 × 16 pixels that rises 10 m eastwards and 100 m southwards per pixel', () => {
  const grid = decodeTerrariumTile(createTerrainTile((column, row) => 10 * column + 100 * row));

  test('interpolates between pixel centers', () => {
    expect(sampleElevation(grid, { xFraction: 0.25, yFraction: 0.5 })).toBe(35 + 750);
  });

  test('uses the outermost pixel at a corner', () => {
    expect(sampleElevation(grid, { xFraction: 0.999, yFraction: 0 })).toBe(150);
  });
});

test.each([
  ['the sea off Ölüdeniz', -900, { lat: 36.45, lon: 29 }, 0],
  ['the Caspian shore', -20, { lat: 43, lon: 47.5 }, -20],
  ['the Caspian Sea', -600, { lat: 42, lon: 49.5 }, -28],
  ['the Dead Sea shore', -400, { lat: 31.45, lon: 35.39 }, -400],
])('gives the surface of %s', (_, elevationM, position, expectedM) => {
  expect(clampToSurface(elevationM, position)).toBe(expectedM);
});
