import { sort } from 'd3-array';
import { createStore } from 'zustand/vanilla';
import { clampToSurface, sampleElevation } from '../../domain/terrain/elevationGrid';
import { containsPosition, listGridPositions, padBbox } from '../../domain/geo/bbox';
import { locateTile } from '../../domain/tiles/tileGrid';
import { createElevationCache } from './createElevationCache';

// Tiles this close to the pilot are decoded ahead, so the value has no gap at a tile's edge.
const PREFETCH_DISTANCE_M = 1500;

/**
 * Ground elevation in meters above sea level from saved terrain tiles; null where there are none.
 * Its store holds `groundElevationM` under the current fix.
 */
export function createTerrain({ platform, instruments, regionCatalog, tileFiles }) {
  const store = createStore(() => ({ groundElevationM: null }));
  const cache = createElevationCache(platform.fileSystem);
  let terrainRegions = [];

  /** Returns `{ uri, tile }` for each region that may have terrain at the position, finest first. */
  function listCandidates(position) {
    return terrainRegions
      .filter((region) => containsPosition(region.bbox, position))
      .map((region) => {
        const tile = locateTile(position, region.terrainZoom);
        return { uri: tileFiles.getTileUri(region.id, 'terrain', tile), tile };
      });
  }

  function getElevation(position) {
    for (const { uri, tile } of listCandidates(position)) {
      const grid = cache.getGrid(uri);
      const elevationM = grid ? sampleElevation(grid, tile) : null;
      if (elevationM !== null) {
        return clampToSurface(elevationM, position);
      }
    }
    return null;
  }

  async function loadElevations(positions) {
    await regionCatalog.loadRegions();
    const elevationsM = positions.map(() => null);
    for (const [index, position] of positions.entries()) {
      for (const { uri, tile } of listCandidates(position)) {
        const grid = cache.getGrid(uri) ?? (await cache.loadGrid(uri));
        const elevationM = grid && sampleElevation(grid, tile);
        if (elevationM !== null) {
          elevationsM[index] = clampToSurface(elevationM, position);
          break;
        }
      }
    }
    return elevationsM;
  }

  function publishGroundElevation() {
    const { fix } = instruments.store.getState();
    const groundElevationM = fix && getElevation(fix);
    if (groundElevationM !== store.getState().groundElevationM) {
      store.setState({ groundElevationM });
    }
  }

  /** Publishes from the cache at once. Reading and decoding follow later, off the sample's path. */
  function updateGroundElevation() {
    publishGroundElevation();
    const { fix } = instruments.store.getState();
    if (fix === null) {
      return;
    }
    const surroundings = padBbox([fix.lon, fix.lat, fix.lon, fix.lat], PREFETCH_DISTANCE_M);
    // If the regions cannot be read, the elevation stays unknown and the next fix tries again.
    loadElevations([fix, ...listGridPositions(surroundings, 2)]).then(
      publishGroundElevation,
      platform.logger.logError,
    );
  }

  instruments.store.subscribe((flightState, previousState) => {
    if (flightState.fix !== previousState.fix) {
      updateGroundElevation();
    }
  });

  regionCatalog.store.subscribe(({ regions, tileRevision }, previousState) => {
    if (tileRevision !== previousState.tileRevision) {
      const regionsWithTerrain = regions.filter((region) => region.terrainZoom !== null);
      terrainRegions = sort(regionsWithTerrain, (region) => -region.terrainZoom);
      cache.deleteAbsentEntries();
      updateGroundElevation();
    }
  });

  return {
    store,
    /** Reads only decoded tiles, which include those around the pilot, and so never waits. */
    getElevation,
    /** Resolves with one elevation for each position. Positions along a path decode fewest tiles. */
    loadElevations,
  };
}
