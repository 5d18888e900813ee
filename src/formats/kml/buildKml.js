import {
  appendElements,
  buildPointElements,
  buildXmlDocument,
  sanitizeText,
} from '../xml/buildXml';
import { formatAltitude, formatDegrees, formatTime } from '../xml/xmlValues';

// KML orders the channels as alpha, blue, green, red.
const ROUTE_STYLE = { LineStyle: { color: 'ff9f24d6', width: 4 } };
const FLIGHT_STYLE = { LineStyle: { color: 'ff52b7dd', width: 3 } };

function buildDocument(name, content) {
  return buildXmlDocument({
    kml: {
      '@xmlns': 'http://www.opengis.net/kml/2.2',
      '@xmlns:gx': 'http://www.google.com/kml/ext/2.2',
      Document: { name: sanitizeText(name), ...content },
    },
  });
}

function formatTuple({ lat, lon }, altitudeM, separator) {
  return [formatDegrees(lon), formatDegrees(lat), formatAltitude(altitudeM)]
    .filter(Boolean)
    .join(separator);
}

/** The line carries the route, and one Point per vertex carries its name. */
export function buildRouteKml({ name, points }) {
  const tuples = points.map((point) => formatTuple(point, point.altM, ','));
  const linePlacemark = {
    name: sanitizeText(name),
    Style: ROUTE_STYLE,
    LineString: { tessellate: 1, coordinates: tuples.join(' ') },
  };
  const pointPlacemarks = points.map((point, index) => ({
    name: sanitizeText(point.name),
    Point: { coordinates: tuples[index] },
  }));
  return buildDocument(name, { Placemark: [linePlacemark, ...pointPlacemarks] });
}

/**
 * Builds a timed gx:Track, which Google Earth replays. The optional `reportProgress(fraction)` is
 * awaited between chunks of points.
 */
export async function buildFlightKml({ name }, points, reportProgress) {
  const hasAltitude = points.some(({ gpsAltM }) => Number.isFinite(gpsAltM));
  const documentXml = buildDocument(name, {
    Placemark: {
      name: sanitizeText(name),
      Style: FLIGHT_STYLE,
      'gx:Track': { altitudeMode: hasAltitude ? 'absolute' : 'clampToGround' },
    },
  });
  const timesXml = await buildPointElements(
    'when',
    points,
    (point) => formatTime(point.t),
    (fraction) => reportProgress?.(fraction / 2),
  );
  const positionsXml = await buildPointElements(
    'gx:coord',
    points,
    (point) => formatTuple(point, point.gpsAltM, ' '),
    (fraction) => reportProgress?.((1 + fraction) / 2),
  );
  return appendElements(documentXml, 'gx:Track', timesXml + positionsXml);
}
