import { BOOKMARK_KINDS } from '../../config/bookmarkKinds';
import { mapInSteps } from '../../utils/mapInSteps';
import { runSteps } from '../../utils/runSteps';
import {
  assertNoText,
  filterElements,
  findChildren,
  findText,
  getAttribute,
  parseXmlDocument,
} from '../xml/parseXml';
import { createPositionError, parseAltitude, parsePosition, parseTime } from '../xml/xmlValues';

const POINT_CONVERTERS = new Map([
  ['trkpt', readTrackPoint],
  ['rtept', (element) => readNamedPoint(element, element.rtept)],
  ['wpt', readWaypoint],
]);

/**
 * Reads GPX 1.0 and 1.1 as `{ name, routes, tracks, waypoints }`. An absent name, altitude or time is
 * null, and a named point quotes an elevation that cannot be used in `unclearElevation`. An invalid
 * route point or waypoint throws; a track counts it in `skippedPointCount`.
 */
export function parseGpx(text) {
  return runSteps(parseGpxInSteps(text));
}

export function* parseGpxInSteps(text) {
  const elements = yield* parseXmlDocument(text, 'gpx', POINT_CONVERTERS);
  const tracks = [];
  for (const { trk } of filterElements(elements, 'trk')) {
    tracks.push(yield* readTrack(trk));
  }
  return {
    name: findName(findChildren(elements, 'metadata')) ?? findName(elements),
    routes: yield* mapInSteps(filterElements(elements, 'rte'), readRoute),
    tracks,
    waypoints: listPoints(elements, 'wpt'),
  };
}

function findName(elements) {
  return findText(elements, 'name') || null;
}

function listPoints(elements, tagName) {
  assertNoText(elements);
  return filterElements(elements, tagName).map((element) => element[tagName]);
}

function readPosition(element) {
  return parsePosition(getAttribute(element, 'lat'), getAttribute(element, 'lon'));
}

function quotePosition(element) {
  return `lat="${getAttribute(element, 'lat')}" lon="${getAttribute(element, 'lon')}"`;
}

function readElevation(element, elevationText) {
  return parseAltitude(elevationText, getAttribute(element, 'lat').includes(','));
}

function readNamedPoint(element, children) {
  const position = readPosition(element);
  if (position === null) {
    throw createPositionError(quotePosition(element));
  }
  const elevationText = findText(children, 'ele');
  const altM = readElevation(element, elevationText);
  const point = { lat: position.lat, lon: position.lon, name: findName(children), altM };
  const isUnclear = altM === null && elevationText.includes(',');
  return isUnclear ? { ...point, unclearElevation: elevationText } : point;
}

function readRoute({ rte }) {
  return { name: findName(rte), points: listPoints(rte, 'rtept') };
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

function* readTrack(trk) {
  const points = [];
  const invalidPositions = [];
  for (const elements of [trk, ...filterElements(trk, 'trkseg').map(({ trkseg }) => trkseg)]) {
    assertNoText(elements);
    yield;
    for (const { trkpt } of filterElements(elements, 'trkpt')) {
      if ('invalidPosition' in trkpt) {
        invalidPositions.push(trkpt.invalidPosition);
      } else {
        points.push(trkpt);
      }
    }
    yield;
  }
  if (points.length === 0 && invalidPositions.length > 0) {
    throw createPositionError(invalidPositions[0]);
  }
  return { name: findName(trk), points, skippedPointCount: invalidPositions.length };
}

function readTrackPoint(element) {
  const position = readPosition(element);
  if (position === null) {
    return { invalidPosition: quotePosition(element) };
  }
  return {
    t: parseTime(findText(element.trkpt, 'time')),
    lat: position.lat,
    lon: position.lon,
    gpsAltM: readElevation(element, findText(element.trkpt, 'ele')),
  };
}
