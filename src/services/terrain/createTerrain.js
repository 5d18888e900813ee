import { sort } from 'd3-array';
import { listNearbyPoints } from '../../domain/terrain/nearbyPoints';
import { CELL_ZOOM, projectToCells, WORLD_CELL_COUNT } from '../../domain/terrain/terrainCells';
import { isWithinBounds, sampleGround } from '../../domain/terrain/terrainTile';
import { projectBbox } from '../../domain/tiles/tileGrid';
import { createElevationCache } from './createElevationCache';

// At zoom level 12 in the Alps, this covers 37 km around the pilot and the way to a target.
const MAX_RETAINED_TILE_COUNT = 128;

/** Ground elevation in meters above sea level from saved terrain tiles; null where there are none. */
export function createTerrain({ platform, regionCatalog, tileFiles }) {
  const cache = createElevationCache(platform);
  const regionNumbers = new Map();
  // Finest first.
  let layers = [];

  function buildLayer({ id, bbox, terrainZoom }) {
    const edges = projectBbox(bbox, CELL_ZOOM);
    const left = Math.floor(edges.left);
    const top = Math.floor(edges.top);
    if (!regionNumbers.has(id)) {
      regionNumbers.set(id, regionNumbers.size);
    }
    return {
      regionId: id,
      firstKey: regionNumbers.get(id) * WORLD_CELL_COUNT ** 2,
      zoom: terrainZoom,
      cellCount: 2 ** (CELL_ZOOM - terrainZoom),
      bounds: {
        left,
        top,
        width: Math.ceil(edges.right) - left,
        height: Math.ceil(edges.bottom) - top,
      },
    };
  }

  const findColumn = (layer, x) =>
    Math.floor(((x + WORLD_CELL_COUNT) % WORLD_CELL_COUNT) / layer.cellCount);

  /** The key is a number, because the reach looks up thousands of cells. */
  const calculateKey = (layer, x, y) =>
    layer.firstKey + findColumn(layer, x) * WORLD_CELL_COUNT + Math.floor(y / layer.cellCount);

  /** Returns the tile file of each region that may have terrain at a point in cells. */
  function listSources({ x, y }) {
    return layers
      .filter(({ bounds }) => isWithinBounds(bounds, x, y))
      .map((layer) => {
        const tile = { z: layer.zoom, x: findColumn(layer, x), y: Math.floor(y / layer.cellCount) };
        return {
          key: calculateKey(layer, x, y),
          tile,
          bounds: layer.bounds,
          getUri: () => tileFiles.getTileUri(layer.regionId, 'terrain', tile),
        };
      });
  }

  function getLayerTile(layer, x, y) {
    return isWithinBounds(layer.bounds, x, y) ? cache.getTile(calculateKey(layer, x, y)) : null;
  }

  function getTile(x, y) {
    for (const layer of layers) {
      const tile = getLayerTile(layer, x, y);
      if (tile !== null) {
        return tile;
      }
    }
    return null;
  }

  function sampleTile(tile, { x, y }) {
    const elevationM = tile === null ? NaN : sampleGround(tile, x, y);
    return Number.isNaN(elevationM) ? null : elevationM;
  }

  function getElevation(position) {
    const point = projectToCells(position);
    for (const layer of layers) {
      const elevationM = sampleTile(getLayerTile(layer, point.x, point.y), point);
      if (elevationM !== null) {
        return elevationM;
      }
    }
    return null;
  }

  async function loadElevations(positions, { isCoarse = false } = {}) {
    await regionCatalog.loadRegions();
    const elevationsM = positions.map(() => null);
    for (const [index, position] of positions.entries()) {
      const point = projectToCells(position);
      for (const source of listSources(point)) {
        const tile = cache.getTile(source.key) ?? (isCoarse ? cache.getOverview(source.key) : null);
        elevationsM[index] ??= sampleTile(tile ?? (await cache.loadTile(source)), point);
      }
    }
    return elevationsM;
  }

  async function retainTiles(position, area, onTileLoaded) {
    await regionCatalog.loadRegions();
    const points =
      layers.length === 0
        ? []
        : listNearbyPoints(position, { ...area, tileWidth: layers[0].cellCount });
    // A coarser region is read only where the finer one has no tile.
    const findSource = (point) => listSources(point).find(({ key }) => !cache.isAbsent(key));
    let hasAbsentTile = true;
    while (hasAbsentTile) {
      const sources = points.map(findSource).filter(Boolean);
      const sourcesByKey = new Map(sources.map((source) => [source.key, source]));
      const retainedSources = [...sourcesByKey.values()].slice(0, MAX_RETAINED_TILE_COUNT);
      cache.setRetainedKeys(retainedSources.map(({ key }) => key));
      hasAbsentTile = false;
      for (const source of retainedSources.filter(({ key }) => cache.getTile(key) === null)) {
        if ((await cache.loadTile(source)) === null) {
          hasAbsentTile = true;
        } else {
          onTileLoaded();
        }
      }
    }
  }

  regionCatalog.store.subscribe(({ regions, tileRevision }, previousState) => {
    if (tileRevision !== previousState.tileRevision) {
      const terrainRegions = regions.filter(
        ({ terrainZoom }) => terrainZoom !== null && terrainZoom <= CELL_ZOOM,
      );
      layers = sort(terrainRegions, (region) => -region.terrainZoom).map(buildLayer);
      cache.clearAbsentKeys();
    }
  });

  return {
    /** Returns the decoded tile under a point in cells, or null. The glide functions read this. */
    getTile,
    /** Reads only decoded tiles, which include those around the pilot, and so never waits. */
    getElevation,
    /**
     * Resolves with one elevation for each position. Positions along a path decode fewest tiles.
     * With isCoarse, a tile that has been decoded once is not read again, with less detail.
     */
    loadElevations,
    /**
     * Decodes the tiles within area.radiusM of a position and on the way to area.target, nearest
     * first, and keeps them until the next call. Calls onTileLoaded after each new one.
     */
    retainTiles,
  };
}
