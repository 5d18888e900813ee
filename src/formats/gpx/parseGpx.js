import { BOOKMARK_KINDS } from '../../config/bookmarkKinds';
import {
  filterElements,
  findChildren,
  findText,
  getAttribute,
  parseXmlDocument,
} from '../xml/parseXml';
import { createPositionError, parseAltitude, parsePosition, parseTime } from '../xml/xmlValues';

/**
 * Reads GPX 1.0 and 1.1 as `{ name, routes, tracks, waypoints }`. An absent name, altitude or time is
 * null. An invalid route point or waypoint throws; a track counts it in `skippedPointCount`.
 */
export function parseGpx(text) {
  const elements = parseXmlDocument(text, 'gpx');
  return {
    name: findName(findChildren(elements, 'metadata')) ?? findName(elements),
    routes: filterElements(elements, 'rte').map(readRoute),
    tracks: filterElements(elements, 'trk').map(readTrack),
    waypoints: filterElements(elements, 'wpt').map(readWaypoint),
  };
}

function findName(elements) {
  return findText(elements, 'name') || null;
}

function readPosition(element) {
  return parsePosition(getAttribute(element, 'lat'), getAttribute(element, 'lon'));
}

function createPointError(element) {
  return createPositionError(
    `lat="${getAttribute(element, 'lat')}" lon="${getAttribute(element, 'lon')}"`,
  );
}

function readNamedPoint(element, children) {
  const position = readPosition(element);
  if (position === null) {
    throw createPointError(element);
  }
  return { ...position, name: findName(children), altM: parseAltitude(findText(children, 'ele')) };
}

function readRoute({ rte }) {
  const points = filterElements(rte, 'rtept').map((element) =>
    readNamedPoint(element, element.rtept),
  );
  return { name: findName(rte), points };
}

function readWaypoint(element) {
  const { wpt } = element;
  const type = findText(wpt, 'type').toLowerCase();
  return {
    ...readNamedPoint(element, wpt),
    code: findText(findChildren(wpt, 'extensions'), 'code') || null,
    kind: BOOKMARK_KINDS.includes(type) ? type : 'other',
    description: findText(wpt, 'desc') || findText(wpt, 'cmt'),
    links: filterElements(wpt, 'link').map((link) => getAttribute(link, 'href')),
  };
}

function readTrack({ trk }) {
  const pointElements = filterElements(
    trk.flatMap((element) => element.trkseg ?? element),
    'trkpt',
  );
  const points = pointElements.map(readTrackPoint).filter((point) => point !== null);
  if (points.length === 0 && pointElements.length > 0) {
    throw createPointError(pointElements[0]);
  }
  return { name: findName(trk), points, skippedPointCount: pointElements.length - points.length };
}

function readTrackPoint(element) {
  const position = readPosition(element);
  if (position === null) {
    return null;
  }
  return {
    t: parseTime(findText(element.trkpt, 'time')),
    lat: position.lat,
    lon: position.lon,
    gpsAltM: parseAltitude(findText(element.trkpt, 'ele')),
  };
}
