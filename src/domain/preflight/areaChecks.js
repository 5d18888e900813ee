import { MILLIS_PER_DAY } from '../../config/units';
import { DEFAULT_MUTED_CATEGORIES } from '../airspace/airspaceClasses';
import { reportNote, reportPending, reportProblem, reportReady } from './checkResults';

// One AIRAC cycle, the period in which airspace changes are published.
const MAX_AIRSPACE_AGE_DAYS = 28;

/** Rounds down, so that an incomplete area never reads 100%. */
function convertToPercent(fraction) {
  return Math.floor(fraction * 100);
}

export function checkMap({ mapFraction, terrainFraction, missingBytes, isDownloading }, isOnline) {
  const isMapSaved = mapFraction === 1;
  if (isMapSaved && terrainFraction === 1) {
    return reportReady('mapSaved');
  }
  if (isDownloading) {
    return reportPending('mapDownloading');
  }
  const percent = convertToPercent(isMapSaved ? terrainFraction : mapFraction);
  if (missingBytes === null) {
    return reportProblem('mapUnavailable', 'importMap', { percent });
  }
  if (!isOnline) {
    return reportProblem(isMapSaved ? 'terrainOffline' : 'mapOffline', 'importMap', { percent });
  }
  const reason = isMapSaved ? 'terrainMissing' : 'mapMissing';
  return reportProblem(reason, 'downloadMap', { percent, byteCount: missingBytes });
}

function checkAirspaceData(coverage, ageDays) {
  const { coveredFraction, isPathCovered, isNearBorder, isDamaged } = coverage;
  if (coveredFraction === 0) {
    return reportProblem('airspaceMissing', 'importAirspace');
  }
  if (coveredFraction < 1 && !(isPathCovered && isNearBorder)) {
    const percent = convertToPercent(coveredFraction);
    return reportProblem('airspacePartial', 'importAirspace', { percent });
  }
  if (isDamaged) {
    return reportProblem('airspaceDamaged', 'importAirspace');
  }
  return ageDays > MAX_AIRSPACE_AGE_DAYS
    ? reportProblem('airspaceOutdated', 'updateAirspace', { ageDays })
    : null;
}

/** `coverage` is the result of the airspace library's `measureCoverage`. */
export function checkAirspace(coverage, { now, mutedCategories }) {
  const ageDays = Math.max(0, Math.floor((now - coverage.importedAt) / MILLIS_PER_DAY));
  const categories = coverage.categories.filter((category) => category !== 'gliding');
  const mutedHere = categories.filter((category) => mutedCategories.includes(category));
  const switchedOffCategories = mutedHere.filter(
    (category) => !DEFAULT_MUTED_CATEGORIES.includes(category),
  );
  if (coverage.coveredFraction > 0 && mutedHere.length === categories.length) {
    return reportProblem('airspaceSilent', 'enableWarnings');
  }
  const problem = checkAirspaceData(coverage, ageDays);
  if (problem !== null) {
    return problem;
  }
  if (switchedOffCategories.length > 0) {
    return reportNote('airspacePartlySilent', 'openAirspace', {
      categories: switchedOffCategories,
    });
  }
  return coverage.isNearBorder
    ? reportNote('airspaceBorder', 'importNeighbor')
    : reportReady('airspaceCovered', { ageDays });
}

export function checkLandingFields(count) {
  return count > 0
    ? reportReady('landingFields', { count })
    : reportNote('noLandingFields', 'openBookmarks');
}
