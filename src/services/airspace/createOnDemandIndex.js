import { createAirspaceIndex, MAX_SEARCH_RADIUS_M } from '../../domain/airspace/airspaceIndex';
import { containsBbox, padBbox } from '../../domain/geo/bbox';

/** Coverage is judged within 100 km. The margin also keeps the loaded area ahead of a pilot. */
export const AREA_MARGIN_M = 110_000;

function padPosition({ lat, lon }, marginM) {
  return padBbox([lon, lat, lon, lat], marginM);
}

/**
 * The index of the airspaces in loadedBboxes, or of all of them if that is null. A query calls
 * `requestArea(bbox)` with its surroundings, so that a later index has them.
 */
export function createOnDemandIndex({ airspaces, hasData, loadedBboxes, requestArea }) {
  const index = createAirspaceIndex(airspaces);
  const requestedCellKeys = new Set();

  function requestCell(position) {
    const lat = Math.floor(position.lat);
    const lon = Math.floor(position.lon);
    const key = lat * 1000 + lon;
    if (!requestedCellKeys.has(key)) {
      requestedCellKeys.add(key);
      requestArea(padBbox([lon, lat, lon + 1, lat + 1], AREA_MARGIN_M));
    }
  }

  const addRequest = (runQuery) => (position, parameter) => {
    requestCell(position);
    return runQuery(position, parameter);
  };

  return {
    ...index,
    hasData,
    listCandidates: addRequest(index.listCandidates),
    listStacked: addRequest(index.listStacked),
    getCoverage: addRequest(index.getCoverage),
    isCovered: addRequest(index.isCovered),

    listNearBbox: addRequest((origin, radiusM) => {
      if (radiusM > AREA_MARGIN_M) {
        requestArea(padPosition(origin, radiusM));
      }
      return index.listNearBbox(origin, radiusM);
    }),

    /** Returns whether every airspace that can warn at a position is in memory. */
    isLoaded: addRequest(
      (position) =>
        loadedBboxes === null ||
        loadedBboxes.some((bbox) => containsBbox(bbox, padPosition(position, MAX_SEARCH_RADIUS_M))),
    ),
  };
}
