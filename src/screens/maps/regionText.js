import { measureBbox } from '../../domain/geo/bbox';
import { formatZoomRange } from '../../domain/tiles/zoomLevels';

export function joinDetails(details) {
  return details.filter(Boolean).join('\u00A0· ');
}

/** A region finishes only with a complete map, so any tile that it then lacks is terrain. */
export function isTerrainMissing(region) {
  const hasFinishedWithout = region.state === 'done' && region.savedTileCount < region.tileCount;
  return hasFinishedWithout || region.stopReason === 'missingTilesAndTerrain';
}

/** Returns text: 35.2 × 29.0 km. */
export function formatBboxSize(bbox, formatter) {
  const { widthM, heightM } = measureBbox(bbox);
  const width = formatter.formatDistance(widthM);
  const height = formatter.formatDistance(heightM);
  return `${width.unit === height.unit ? width.value : width.text} × ${height.text}`;
}

/** Returns text: Topographic · worldwide. */
export function describeSource({ category, coverage }, t) {
  return joinDetails([
    t(`maps.categories.${category}`),
    coverage && t(`maps.coverage.${coverage}`),
  ]);
}

function describeContents(region, t, formatter) {
  const size = formatter.formatFileSize(region.bytes).text;
  if (region.sourceId === null) {
    return joinDetails([t('maps.terrainOnly'), size]);
  }
  const hasTerrain = region.terrainZoom !== null && !isTerrainMissing(region);
  const zooms = t('maps.zoomRange', { zooms: formatZoomRange(region) });
  return joinDetails([zooms, hasTerrain && t('maps.withTerrain'), size]);
}

function describeProgress(region, progress, t, formatter) {
  if (progress?.isStalled) {
    return t('maps.stalled');
  }
  const saved = formatter.formatCount((progress ?? region).savedTileCount);
  return joinDetails([
    t('maps.tileProgress', { saved, total: formatter.formatCount(region.tileCount) }),
    progress?.remainingMillis && formatter.formatDuration(progress.remainingMillis).text,
  ]);
}

/** Returns the line below a region's name. `progress` is its live progress or null. */
export function describeRegionState(region, progress, t, formatter) {
  switch (region.state) {
    case 'done':
      return describeContents(region, t, formatter);
    case 'queued':
      return t('maps.queued');
    case 'downloading':
      return describeProgress(region, progress, t, formatter);
    default:
      return t(`maps.stopReasons.${region.stopReason}`, {
        zooms: formatZoomRange(region),
        saved: formatter.formatCount(region.savedTileCount),
        total: formatter.formatCount(region.tileCount),
      });
  }
}
