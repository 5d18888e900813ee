import { sum } from 'd3-array';
import { MAX_REGION_TILE_COUNT } from '../../config/limits';
import { selectMetadata, selectZoomLevels } from '../../database/mbtilesQueries';
import { TERRAIN_ZOOMS } from '../../domain/tiles/regionPlan';
import { findPackageBbox, groupZoomLevels, isValidLevel } from '../../domain/tiles/zoomLevels';
import { FormatError } from '../../formats/FormatError';
import { parseMbtilesMetadata } from '../../formats/mbtiles/mbtilesMetadata';

function assertUsableLevels(levels) {
  const tileCount = sum(levels, (level) => level.tileCount);
  if (tileCount > MAX_REGION_TILE_COUNT) {
    throw new FormatError('maps.errors.tooManyTiles', `tileCount exceeds ${MAX_REGION_TILE_COUNT}`);
  }
  const invalidLevel = levels.find((level) => !isValidLevel(level));
  if (invalidLevel) {
    throw new FormatError(
      'maps.errors.invalidGrid',
      `Zoom ${invalidLevel.zoom} has tiles outside the grid`,
    );
  }
}

function chooseTerrainLevel(levels) {
  const usableLevels = levels.filter(({ zoom }) => zoom >= TERRAIN_ZOOMS.at(-1));
  return usableLevels.findLast(({ zoom }) => zoom <= TERRAIN_ZOOMS[0]) ?? usableLevels[0] ?? null;
}

/** Validates an open MBTiles package without reading its images, and describes what it holds. */
export async function inspectPackage(connection) {
  const metadata = parseMbtilesMetadata(await selectMetadata(connection));
  const mainLevels = await selectZoomLevels(connection, 'map', MAX_REGION_TILE_COUNT + 1);
  const extraLevels = await selectZoomLevels(connection, 'terrain', MAX_REGION_TILE_COUNT + 1);
  if (mainLevels.length === 0) {
    throw new FormatError('maps.errors.noTiles', 'The tiles table is absent or empty');
  }
  assertUsableLevels([...mainLevels, ...extraLevels]);

  const terrainLevel = chooseTerrainLevel(metadata.isTerrain ? mainLevels : extraLevels);
  if (metadata.isTerrain && terrainLevel === null) {
    throw new FormatError(
      'maps.errors.terrainTooCoarse',
      `Terrain ends at zoom ${mainLevels.at(-1).zoom}`,
    );
  }
  const levels = metadata.isTerrain ? [terrainLevel] : mainLevels;
  return {
    metadata,
    requiredBytes: sum([...levels, ...extraLevels], (level) => level.bytes),
    extent: {
      bbox: findPackageBbox(levels, metadata.bbox),
      minZoom: levels[0].zoom,
      maxZoom: levels.at(-1).zoom,
      zoomRanges: metadata.isTerrain ? [] : groupZoomLevels(levels),
      terrainZoom: terrainLevel?.zoom ?? null,
    },
  };
}
