import { PNG } from 'pngjs';
import { decodeTerrariumTile } from '../../../src/domain/terrain/decodeTerrariumTile';
import { runSteps } from '../../../src/utils/runSteps';
import { createTerrainTile } from '../../fakes/tileImages';

const WIDTH = 64;
const ELEVATIONS_M = Float32Array.from(
  { length: WIDTH * WIDTH },
  (_, index) => 500 + ((index * index) % 1777) / 4,
);

function encodePixel(rgba) {
  return new Uint8Array(PNG.sync.write({ width: 1, height: 1, data: Buffer.from(rgba) }));
}

function encodeElevations(options) {
  const pixels = [...ELEVATIONS_M].flatMap((elevationM) => {
    const value = (elevationM + 32768) * 256;
    return [value >> 16, (value >> 8) & 255, value & 255, 255];
  });
  const image = { width: WIDTH, height: WIDTH, data: Buffer.from(pixels) };
  return new Uint8Array(PNG.sync.write(image, options));
}

const decodeElevations = (bytes) => runSteps(decodeTerrariumTile(bytes)).elevationsM;

test('decodes red × 256 + green + blue / 256 − 32768', () => {
  expect(decodeElevations(encodePixel([130, 69, 128, 255]))[0]).toBe(581.5);
});

test.each([
  ['a transparent pixel', [128, 0, 0, 0]],
  ['a black pixel', [0, 0, 0, 255]],
  ['a white pixel', [255, 255, 255, 255]],
])('has no elevation at %s', (_, rgba) => {
  expect(decodeElevations(encodePixel(rgba))[0]).toBeNaN();
});

describe.each([2, 6])('with color type %i', (colorType) => {
  test.each([0, 1, 2, 3, 4])('reverses filter type %i', (filterType) => {
    expect(decodeElevations(encodeElevations({ colorType, filterType }))).toEqual(ELEVATIONS_M);
  });
});

test('decodes an image with a palette', () => {
  expect(decodeElevations(createTerrainTile((column) => column % 2))[1]).toBe(1);
});

test('pauses at least once per row', () => {
  expect([...decodeTerrariumTile(encodeElevations())].length).toBeGreaterThanOrEqual(WIDTH);
});

test('refuses a truncated image', () => {
  const bytes = encodeElevations();

  expect(() => decodeElevations(bytes.subarray(0, bytes.length / 2))).toThrow();
});
