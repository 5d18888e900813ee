import { ELEVATION_SOURCE, WORLD_BOUNDS } from '../../config/mapSources';
import { clipBbox, getBboxCenter, splitAtAntimeridian } from '../../domain/geo/bbox';
import { FormatError } from '../FormatError';
import { parseDescription } from '../kml/parseDescription';

const VECTOR_FORMAT_PATTERN = /pbf|mvt|mlt|protobuf|vector/i;

function parseBounds(text = '') {
  const values = text.split(',').map(Number.parseFloat);
  const isValid = values.length === 4 && values.every((value) => Math.abs(value) <= 540);
  return isValid ? clipBbox(values, WORLD_BOUNDS) : null;
}

/**
 * Returns `{ name, attribution, bbox, sourceId, isTerrain, missingTileCount, lacksOnlyTerrain }`,
 * with null for an absent name, bbox or sourceId.
 * Throws for a package whose tiles the app cannot use.
 */
export function parseMbtilesMetadata(metadata) {
  const { format = '', encoding = '' } = metadata;
  if (VECTOR_FORMAT_PATTERN.test(format)) {
    throw new FormatError('maps.errors.vectorPackage', `format ${format} is not a raster format`);
  }
  if (encoding.toLowerCase() === 'mapbox') {
    throw new FormatError('maps.errors.terrainEncoding', `encoding ${encoding} is not terrarium`);
  }
  return {
    name: metadata.name ?? null,
    // The attribution may be HTML.
    attribution: parseDescription(metadata.attribution ?? '').description,
    bbox: parseBounds(metadata.ridgewing_bounds ?? metadata.bounds),
    sourceId: metadata.ridgewing_source ?? null,
    isTerrain: encoding.toLowerCase() === 'terrarium',
    missingTileCount: Number(/^\d{1,6}$/.exec(metadata.ridgewing_missing_tiles)?.[0] ?? 0),
    lacksOnlyTerrain: metadata.ridgewing_missing_layer === 'terrain',
  };
}

/** Returns the metadata of a region's package. `contents` describes the tiles that it really has. */
export function buildMbtilesMetadata(region, contents) {
  const { bbox, sourceId } = region;
  const { imageFormat, minZoom, maxZoom, missingTileCount, lacksOnlyTerrain } = contents;
  const center = getBboxCenter(bbox);
  const hasTerrainTable = sourceId !== null && region.terrainZoom !== null;
  // Standard bounds cannot cross the antimeridian.
  const crossesAntimeridian = splitAtAntimeridian(bbox).length > 1;
  return {
    name: region.name,
    format: imageFormat,
    type: 'baselayer',
    attribution: region.attribution,
    bounds: (crossesAntimeridian ? [-180, bbox[1], 180, bbox[3]] : bbox).join(),
    center: [center.lon, center.lat, Math.min(region.minZoom, maxZoom)].join(),
    minzoom: minZoom,
    maxzoom: maxZoom,
    ...(hasTerrainTable && {
      description: `Table ridgewing_terrain: ${ELEVATION_SOURCE.attribution}`,
    }),
    ridgewing_bounds: bbox.join(),
    ...(missingTileCount > 0 && {
      ridgewing_missing_tiles: missingTileCount,
      ridgewing_missing_layer: lacksOnlyTerrain ? 'terrain' : 'map',
    }),
    ...(sourceId === null ? { encoding: 'terrarium' } : { ridgewing_source: sourceId }),
  };
}
