import pLimit from 'p-limit';
import { decodeTerrariumTile } from '../../domain/terrain/decodeTerrariumTile';
import { buildOverviewTile, buildTerrainTile } from '../../domain/terrain/terrainTile';
import { detectImageFormat } from '../../domain/tiles/tileImage';
import { runStepsInSlices } from '../../utils/runSteps';

// Besides the retained tiles. A tile takes 260 KB, and its overview 4 KB.
const MAX_TILE_COUNT = 64;
const MAX_OVERVIEW_COUNT = 2000;

/**
 * Decoded terrain tiles. A `source` is one tile file: `{ key, tile, bounds, getUri() }`. The oldest
 * tile that is not retained is evicted; its overview stays, so that a long track is read only once.
 */
export function createElevationCache({ fileSystem, clock }) {
  const tiles = new Map();
  const overviews = new Map();
  const pendingLoads = new Map();
  // Parallel decoding would add up the slices of several tiles in one task.
  const enqueueDecoding = pLimit(1);
  let absentKeys = new Set();
  let retainedKeys = new Set();

  function* decodeTile({ tile, bounds }, bytes) {
    return yield* buildTerrainTile(tile, yield* decodeTerrariumTile(bytes), bounds);
  }

  /** An absent or undecodable tile means an unknown elevation. */
  async function readTile(source) {
    try {
      const bytes = await fileSystem.readBytes(source.getUri());
      if (detectImageFormat(bytes) !== 'png') {
        return null;
      }
      return await enqueueDecoding(async () => {
        await clock.yieldToEventLoop();
        return runStepsInSlices(decodeTile(source, bytes), clock);
      });
    } catch {
      return null;
    }
  }

  function storeTile(key, tile) {
    tiles.set(key, tile);
    overviews.set(key, buildOverviewTile(tile));
    const evictableKeys = [...tiles.keys()].filter((other) => !retainedKeys.has(other));
    evictableKeys.slice(0, -MAX_TILE_COUNT).forEach((other) => tiles.delete(other));
    if (overviews.size > MAX_OVERVIEW_COUNT) {
      overviews.delete(overviews.keys().next().value);
    }
  }

  async function loadNewTile(source) {
    const currentAbsentKeys = absentKeys;
    const tile = await readTile(source);
    pendingLoads.delete(source.key);
    if (tile === null) {
      currentAbsentKeys.add(source.key);
    } else {
      storeTile(source.key, tile);
    }
    return tile;
  }

  return {
    getTile: (key) => tiles.get(key) ?? null,
    getOverview: (key) => overviews.get(key) ?? null,
    isAbsent: (key) => absentKeys.has(key),

    /** Resolves with the tile, or with null if it is absent or damaged. */
    async loadTile(source) {
      const { key } = source;
      if (tiles.has(key) || absentKeys.has(key)) {
        return tiles.get(key) ?? null;
      }
      if (!pendingLoads.has(key)) {
        pendingLoads.set(key, loadNewTile(source));
      }
      return pendingLoads.get(key);
    },

    setRetainedKeys(keys) {
      retainedKeys = new Set(keys);
    },

    /** Forgets which tiles were absent, because they may have been saved since. */
    clearAbsentKeys() {
      absentKeys = new Set();
    },
  };
}
