import {
  appendElements,
  buildPointElements,
  buildXmlDocument,
  sanitizeText,
} from '../xml/buildXml';
import { formatAltitude, formatDegrees, formatTime } from '../xml/xmlValues';

const EXTENSION_NAMESPACE = 'urn:ridgewing:gpx:1';

// The keys of every object below are in the element order that the GPX 1.1 schema requires.

function buildDocument(name, content) {
  return buildXmlDocument({
    gpx: {
      '@version': '1.1',
      '@creator': 'Ridgewing',
      '@xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: sanitizeText(name) },
      ...content,
    },
  });
}

function convertNamedPoint({ lat, lon, altM, name }) {
  return {
    '@lat': formatDegrees(lat),
    '@lon': formatDegrees(lon),
    ele: formatAltitude(altM),
    name: sanitizeText(name),
  };
}

function convertWaypoint(waypoint) {
  return {
    ...convertNamedPoint(waypoint),
    desc: sanitizeText(waypoint.description),
    link: waypoint.links.map((href) => ({ '@href': href })),
    type: waypoint.kind,
    extensions: waypoint.code
      ? { code: { '@xmlns': EXTENSION_NAMESPACE, '#text': sanitizeText(waypoint.code) } }
      : undefined,
  };
}

function convertTrackPoint({ t, lat, lon, gpsAltM }) {
  return {
    '@lat': formatDegrees(lat),
    '@lon': formatDegrees(lon),
    ele: formatAltitude(gpsAltM),
    time: formatTime(t),
  };
}

export function buildRouteGpx({ name, points }) {
  return buildDocument(name, {
    rte: { name: sanitizeText(name), rtept: points.map(convertNamedPoint) },
  });
}

/** `waypoints` have the fields that `parseGpx` returns. */
export function buildWaypointsGpx(name, waypoints) {
  return buildDocument(name, { wpt: waypoints.map(convertWaypoint) });
}

/** The optional `reportProgress(fraction)` is awaited between chunks of points. */
export async function buildFlightGpx({ name }, points, reportProgress) {
  const documentXml = buildDocument(name, { trk: { name: sanitizeText(name), trkseg: '' } });
  const pointsXml = await buildPointElements('trkpt', points, convertTrackPoint, reportProgress);
  return appendElements(documentXml, 'trkseg', pointsXml);
}
