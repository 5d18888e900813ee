import { ELEVATION_SOURCE, MAP_SOURCES } from '../src/config/mapSources';

// The static export is served by the tile host itself.
export const TILE_HOST_URL = process.env.EXPO_PUBLIC_TILE_HOST_URL ?? window.location.origin;

const SOURCE_PATTERNS = [...MAP_SOURCES, ELEVATION_SOURCE].map((source) => {
  const pattern = source.urlTemplate
    .replace(/[.?+]/g, '\\$&')
    .replace(/\{([xyz])\}/g, '(?<$1>\\d+)');
  return {
    kind: source === ELEVATION_SOURCE ? 'elevation' : 'base',
    pattern: new RegExp(`^${pattern}$`),
  };
});

const CUSTOM_SOURCE_PATTERN = {
  kind: 'base',
  pattern: /\/(?<z>\d+)\/(?<x>\d+)\/(?<y>\d+)(?![\d/])/,
};

function parseTileUrl(url) {
  const match = [...SOURCE_PATTERNS, CUSTOM_SOURCE_PATTERN].find(({ pattern }) =>
    pattern.test(url),
  );
  if (!match) {
    throw new Error(`url ${url} is of no built-in source and has no /Z/X/Y path`);
  }
  const { z, x, y } = url.match(match.pattern).groups;
  return { kind: match.kind, z: Number(z), x: Number(x), y: Number(y) };
}

async function cropAncestorTile(blob, ancestorZoom, { kind, z, x, y }) {
  const image = await createImageBitmap(blob);
  const size = image.width;
  const scale = 2 ** (z - ancestorZoom);
  const canvas = new OffscreenCanvas(size, size);
  const context = canvas.getContext('2d');
  // Interpolating the color channels of an elevation tile would corrupt its values.
  context.imageSmoothingEnabled = kind !== 'elevation';
  context.drawImage(image, -(x % scale) * size, -(y % scale) * size, size * scale, size * scale);
  return canvas.convertToBlob();
}

/** Resolves with the bytes of the local tile host's image for a map source's tile URL. */
export async function fetchTile(url, signal) {
  const tile = parseTileUrl(url);
  const { kind, z, x, y } = tile;
  const response = await fetch(`${TILE_HOST_URL}/tiles/${kind}/${z}/${x}/${y}`, { signal });
  const zoom = Number(response.headers.get('Tile-Zoom'));
  const body = await response.blob();
  const blob = zoom === z ? body : await cropAncestorTile(body, zoom, tile);
  return new Uint8Array(await blob.arrayBuffer());
}

/** Resolves with the names of the files in SAMPLE_DATA_DIRECTORY; empty when it is not set. */
export async function listSampleFiles() {
  const response = await fetch(`${TILE_HOST_URL}/samples`);
  return response.json();
}

export async function readSampleFile(name) {
  const response = await fetch(`${TILE_HOST_URL}/samples/${encodeURIComponent(name)}`);
  if (!response.ok) {
    throw new Error(`SAMPLE_DATA_DIRECTORY has no file named ${name}`);
  }
  return new Uint8Array(await response.arrayBuffer());
}
