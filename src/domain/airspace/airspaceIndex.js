import { sort } from 'd3-array';
import { wrapLongitude } from '../geo/angles';
import { METERS_PER_DEGREE } from '../geo/sphere';
import { createOrigin, isNearBbox } from '../geo/bboxDistance';
import { estimateLimitAltitude } from './altitudeLimits';
import { COVERAGE_REGION_RADIUS_M, estimateCoverage } from './coverage';
import { containsPosition } from './outline';

export const MAX_SEARCH_RADIUS_M = 20_000;

const REGION_CELL_DEG = 1;
const LOCAL_CELL_DEG = 0.04;
const MAX_CACHED_CELL_COUNT = 2000;

/** Returns a function of a position that calls `calculateValue` once per grid cell, with its center. */
function memoizeByCell(cellDeg, calculateValue) {
  const columnCount = 360 / cellDeg + 1;
  const values = new Map();
  return ({ lat, lon }) => {
    const row = Math.round(lat / cellDeg);
    const column = Math.round(wrapLongitude(lon) / cellDeg);
    const key = row * columnCount + column;
    if (!values.has(key)) {
      if (values.size >= MAX_CACHED_CELL_COUNT) {
        values.clear();
      }
      values.set(key, calculateValue(createOrigin({ lat: row * cellDeg, lon: column * cellDeg })));
    }
    return values.get(key);
  };
}

/** Keeps the airspaces that can be within radiusM of any point of the cell around `center`. */
function filterForCell(airspaces, center, cellDeg, radiusM) {
  const reachM = radiusM + cellDeg * METERS_PER_DEGREE;
  return airspaces.filter(({ outline }) => isNearBbox(outline.bbox, center, reachM));
}

/**
 * Finds prepared airspaces by position. Its two grids fill on first use, so it costs nothing to build,
 * and a query does not slow down with the number of countries loaded.
 */
export function createAirspaceIndex(airspaces) {
  const listInRegion = memoizeByCell(REGION_CELL_DEG, (center) =>
    filterForCell(airspaces, center, REGION_CELL_DEG, COVERAGE_REGION_RADIUS_M),
  );
  const listCandidates = memoizeByCell(LOCAL_CELL_DEG, (center) =>
    filterForCell(listInRegion(center), center, LOCAL_CELL_DEG, MAX_SEARCH_RADIUS_M),
  );

  const getCoverage = memoizeByCell(LOCAL_CELL_DEG, (center) =>
    estimateCoverage(listInRegion(center), center),
  );

  return {
    airspaces,
    hasData: airspaces.length > 0,

    /** All airspace is in memory, unlike in an index that loads it by area. */
    isLoaded: () => true,

    /** Returns at least every airspace within MAX_SEARCH_RADIUS_M of a position. */
    listCandidates,

    /** Returns the airspaces whose bounds are within radiusM of `origin`. */
    listNearBbox(origin, radiusM) {
      const candidates = radiusM <= MAX_SEARCH_RADIUS_M ? listCandidates(origin) : airspaces;
      return candidates.filter(({ outline }) => isNearBbox(outline.bbox, origin, radiusM));
    },

    /** Returns the airspaces over a position, from the lowest floor up, on terrain at elevationM. */
    listStacked: (position, elevationM) =>
      sort(
        listCandidates(position).filter(({ outline }) => containsPosition(outline, position)),
        ({ floorLimit }) => estimateLimitAltitude(floorLimit, elevationM),
      ),

    /** Returns 'full', 'border' or 'none' for a position; see `estimateCoverage`. */
    getCoverage,

    isCovered: (position) => getCoverage(position) !== 'none',
  };
}
