import { sort } from 'd3-array';
import { clampToSurface, sampleElevation } from '../../domain/terrain/elevationGrid';
import { containsPosition } from '../../domain/geo/bbox';
import { locateTile } from '../../domain/tiles/tileGrid';
import { createElevationCache } from './createElevationCache';

/** Ground elevation in meters above sea level from saved terrain tiles; null where there are none. */
export function createTerrain({ platform, regionCatalog, tileFiles }) {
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

  regionCatalog.store.subscribe(({ regions, tileRevision }, previousState) => {
    if (tileRevision !== previousState.tileRevision) {
      const regionsWithTerrain = regions.filter((region) => region.terrainZoom !== null);
      terrainRegions = sort(regionsWithTerrain, (region) => -region.terrainZoom);
      cache.deleteAbsentEntries();
    }
  });

  return {
    /** Reads only decoded tiles, which include those around the pilot, and so never waits. */
    getElevation,
    /** Resolves with one elevation for each position. Positions along a path decode fewest tiles. */
    loadElevations,
  };
}
