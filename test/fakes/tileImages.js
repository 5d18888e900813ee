import UPNG from 'upng-js';

const SMALL_TILE_SIZE = 16;

/** getColor(column, row) returns `[red, green, blue]`. */
function encodePng(size, getColor) {
  const pixels = new Uint8Array(size * size * 4);
  for (let index = 0; index < size * size; index += 1) {
    pixels.set([...getColor(index % size, Math.floor(index / size)), 255], index * 4);
  }
  return new Uint8Array(UPNG.encode([pixels.buffer], size, size, 0, [], true));
}

/** Returns a PNG whose pixels encode `text`, so that the tiles of different URLs differ. */
export function createMapTile(text) {
  return encodePng(SMALL_TILE_SIZE, (column, row) => [
    text.charCodeAt((row * SMALL_TILE_SIZE + column) % text.length),
    160,
    120,
  ]);
}

/** Returns a Terrarium PNG. getElevationM receives a pixel's column and row. */
export function createTerrainTile(getElevationM, size = SMALL_TILE_SIZE) {
  return encodePng(size, (column, row) => {
    const value = getElevationM(column, row) + 32768;
    return [Math.floor(value / 256), Math.floor(value % 256), (value % 1) * 256];
  });
}
