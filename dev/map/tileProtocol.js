import { addProtocol } from 'maplibre-gl';
import { detectImageFormat } from '../../src/domain/tiles/tileImage';
import { mountedMaps } from './mapContext';

const PROTOCOL = 'tile';

export const TILE_URL_PREFIX = `${PROTOCOL}://`;

/** Resolves with null for a missing file, and for a remote tile that the fake host does not deliver. */
async function readTileBytes({ fileSystem, tileHost }, url, signal) {
  if (url.startsWith('file://')) {
    return fileSystem.getFileBytes(url);
  }
  const response = await tileHost.requestTile(url, signal).catch(() => null);
  return response?.status === 200 && detectImageFormat(response.bytes) ? response.bytes : null;
}

/** Makes every map read its raster tiles from the fake file system or the fake tile host. */
export function registerTileProtocol(platform) {
  addProtocol(PROTOCOL, async (request, { signal }) => {
    const url = request.url.slice(TILE_URL_PREFIX.length);
    const bytes = await readTileBytes(platform, url, signal);
    if (bytes === null) {
      // After status 404 MapLibre uses the parent tile and logs nothing, but needs a frame to idle.
      mountedMaps.forEach((map) => map.triggerRepaint());
      throw Object.assign(new Error(`Tile ${url} is unavailable`), { status: 404 });
    }
    return { data: bytes.slice().buffer };
  });
}
