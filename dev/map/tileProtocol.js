import { addProtocol } from 'maplibre-gl';
import { fetchTile } from '../tileHost';
import { mountedMaps } from './mapContext';

const PROTOCOL = 'tile';

export const TILE_URL_PREFIX = `${PROTOCOL}://`;

/** Resolves with null for a missing file, and for a remote tile while the phone is offline. */
async function readTileBytes({ fileSystem, network }, url, signal) {
  if (url.startsWith('file://')) {
    try {
      return await fileSystem.readBytes(url);
    } catch {
      return null;
    }
  }
  if ((await network?.isConnected()) === false) {
    return null;
  }
  return (await fetchTile(url, { signal })).bytes;
}

/** Makes every map read its raster tiles from the fake file system or the local tile host. */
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
