import { decodeTerrariumTile } from '../../domain/terrain/elevationGrid';
import { detectImageFormat } from '../../domain/tiles/tileImage';

// The elevation graph reads the whole track every few seconds, so the cache must hold all of its
// tiles: 128 cover about 600 km at zoom 12. A decoded tile takes 256 KB.
const MAX_GRID_COUNT = 128;

/** Decoded terrain tiles by file URI. The least recently used one is evicted. */
export function createElevationCache(fileSystem) {
  const entries = new Map();

  async function readGrid(tileUri) {
    try {
      const bytes = await fileSystem.readBytes(tileUri);
      return detectImageFormat(bytes) === 'png' ? decodeTerrariumTile(bytes) : null;
    } catch {
      // An absent or undecodable tile means an unknown elevation.
      return null;
    }
  }

  return {
    /** Returns the grid, null if the tile is absent or damaged, or undefined until it is loaded. */
    getGrid(tileUri) {
      const entry = entries.get(tileUri);
      if (entry !== undefined) {
        // A Map keeps insertion order, so this marks the entry as the most recently used.
        entries.delete(tileUri);
        entries.set(tileUri, entry);
      }
      return entry?.grid;
    },

    loadGrid(tileUri) {
      if (!entries.has(tileUri)) {
        const entry = {};
        entry.promise = readGrid(tileUri).then((grid) => {
          entry.grid = grid;
          return grid;
        });
        entries.set(tileUri, entry);
      }
      if (entries.size > MAX_GRID_COUNT) {
        entries.delete(entries.keys().next().value);
      }
      return entries.get(tileUri).promise;
    },

    /** Forgets which tiles were absent, because they may have been saved since. */
    deleteAbsentEntries() {
      entries.forEach((entry, tileUri) => entry.grid || entries.delete(tileUri));
    },
  };
}
