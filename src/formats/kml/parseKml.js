import { group } from 'd3-array';
import {
  collectDescendants,
  filterElements,
  findChildren,
  findText,
  joinText,
  parseXmlDocument,
} from '../xml/parseXml';
import { createPositionError, parseAltitude, parsePosition, parseTime } from '../xml/xmlValues';
import { parseDescription } from './parseDescription';

const MAX_TUPLE_LENGTH = 3;

/**
 * Returns the same shape as `parseGpx`. A LineString is a route, a gx:Track a track and a Point a
 * waypoint; polygons and overlays are ignored. The later tracks of a gx:MultiTrack have
 * `isContinuation`.
 */
export function parseKml(text) {
  const elements = parseXmlDocument(text, 'kml');
  const placemarks = collectDescendants(elements, 'placemark');

  function readGeometries(tagName, readGeometry) {
    return placemarks.flatMap((placemark) =>
      collectGeometries(placemark, tagName).map((geometry, index) => ({
        name: findText(placemark, 'name') || null,
        ...readGeometry(geometry, { placemark, index }),
      })),
    );
  }

  const waypoints = readGeometries('point', readWaypoint).filter((point) => 'lat' in point);
  const waypointsByPosition = group(waypoints, getPositionKey);
  const container = [...findChildren(elements, 'document'), ...findChildren(elements, 'folder')];
  return {
    // Google Earth names a document after its file.
    name: findText(container, 'name').replace(/\.km[lz]$/i, '') || null,
    routes: readGeometries('linestring', (geometry) => readRoute(geometry, waypointsByPosition)),
    tracks: readGeometries('track', readTrack),
    waypoints,
  };
}

function collectGeometries(elements, tagName) {
  return elements.flatMap((element) =>
    tagName in element
      ? [element[tagName]]
      : collectGeometries(element.multigeometry ?? element.multitrack ?? [], tagName),
  );
}

function getPositionKey({ lat, lon }) {
  return `${lat},${lon}`;
}

function readAltitudeMode(geometry) {
  return findText(geometry, 'altitudemode').toLowerCase();
}

/** Returns meters above sea level, or null. A point clamped to the ground has 0 as a placeholder. */
function parseSeaLevelAltitude(text, altitudeMode) {
  const altM = parseAltitude(text);
  const isPlaceholder = altM === 0 && altitudeMode !== 'absolute';
  return isPlaceholder || altitudeMode.startsWith('relative') ? null : altM;
}

/** Returns `{ lat, lon, altM }`, or null. Decimal commas make a tuple too long, and ambiguous. */
function parseTuple(values, altitudeMode) {
  const [lonText, latText = '', altitudeText = ''] = values;
  const position = values.length <= MAX_TUPLE_LENGTH ? parsePosition(latText, lonText) : null;
  return position && { ...position, altM: parseSeaLevelAltitude(altitudeText, altitudeMode) };
}

/** Splits at white space, except beside a comma: many programs write "10.1, 46.1, 900". */
function splitTuples(text) {
  return text
    .replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '))
    .replace(/ ?, ?/g, ',')
    .split(/,?(?:\s|$)/)
    .filter(Boolean);
}

function readCoordinates(geometry) {
  const altitudeMode = readAltitudeMode(geometry);
  return splitTuples(findText(geometry, 'coordinates')).map((tuple) => {
    const point = parseTuple(tuple.split(','), altitudeMode);
    if (point === null) {
      throw createPositionError(tuple);
    }
    return point;
  });
}

function readWaypoint(geometry, { placemark }) {
  const [point] = readCoordinates(geometry);
  return { ...point, ...parseDescription(findText(placemark, 'description')) };
}

/** A vertex has no name in KML, so it takes that of a Point at its position, in order of visit. */
function readRoute(geometry, waypointsByPosition) {
  const visitCounts = new Map();
  const points = readCoordinates(geometry).map((point) => {
    const waypoints = waypointsByPosition.get(getPositionKey(point));
    if (waypoints === undefined) {
      return { ...point, name: null };
    }
    const visitIndex = visitCounts.get(waypoints) ?? 0;
    visitCounts.set(waypoints, visitIndex + 1);
    return { ...point, name: waypoints[visitIndex % waypoints.length].name };
  });
  return { points };
}

function readTrack(geometry, { index: trackIndex }) {
  const altitudeMode = readAltitudeMode(geometry);
  const times = filterElements(geometry, 'when').map(({ when }) => parseTime(joinText(when)));
  const tuples = filterElements(geometry, 'coord').map(({ coord }) => joinText(coord));
  // Times belong to positions by index, so with unequal counts none can be trusted.
  const hasTimes = times.length === tuples.length;
  const points = tuples
    .map((tuple, index) => {
      const point = parseTuple(tuple.split(tuple.includes('.') ? /[\s,]+/ : /\s+/), altitudeMode);
      const t = hasTimes ? times[index] : null;
      return point && { t, lat: point.lat, lon: point.lon, gpsAltM: point.altM };
    })
    .filter((point) => point !== null);
  if (points.length === 0 && tuples.some(Boolean)) {
    throw createPositionError(tuples.find(Boolean));
  }
  // An empty gx:coord is KML's notation for a time without a position.
  const skippedPointCount = tuples.filter(Boolean).length - points.length;
  return { points, skippedPointCount, isContinuation: trackIndex > 0 };
}
