import { mapInSteps } from '../../utils/mapInSteps';
import { runSteps } from '../../utils/runSteps';
import {
  filterElements,
  findChildren,
  findText,
  joinText,
  parseXmlDocument,
} from '../xml/parseXml';
import { createPositionError, parseTime } from '../xml/xmlValues';
import { parseCoordinates, parseTuple } from './parseCoordinates';
import { parseDescription } from './parseDescription';

const TRACK_CONVERTERS = new Map([
  ['when', ({ when }) => parseTime(joinText(when))],
  ['coord', ({ coord }) => joinText(coord)],
]);

/**
 * Returns the same shape as `parseGpx`. A LineString is a route, a gx:Track a track and a Point a
 * waypoint. A route `isPlanned` if most of its vertices have a Point without a time, and the later
 * tracks of a gx:MultiTrack have `isContinuation`. `ignoredContent` names what else the file has:
 * 'polygons', 'links' or null. hasTimeSpan says whether a placemark or a container has a TimeSpan.
 * skippedNames names the Points without coordinates.
 */
export function parseKml(text) {
  return runSteps(parseKmlInSteps(text));
}

export function* parseKmlInSteps(text) {
  const elements = yield* parseXmlDocument(text, 'kml', TRACK_CONVERTERS);
  const content = {
    lines: [],
    tracks: [],
    waypoints: [],
    skippedNames: [],
    markers: new Map(),
    ignored: null,
    hasTimeSpan: false,
  };
  yield* readContainer(elements, content);

  const routes = [];
  for (const line of content.lines) {
    routes.push(yield* nameVertices(line, content.markers));
  }
  const container = findChildren(elements, 'document').concat(findChildren(elements, 'folder'));
  return {
    // Google Earth names a document after its file.
    name: findText(container, 'name').replace(/\.km[lz]$/i, '') || null,
    routes,
    tracks: content.tracks,
    waypoints: content.waypoints,
    skippedNames: content.skippedNames,
    ignoredContent: content.ignored,
    hasTimeSpan: content.hasTimeSpan,
  };
}

/** Adds the placemarks at any depth to `content`, in document order. */
function* readContainer(elements, content) {
  for (const element of elements) {
    content.hasTimeSpan ||= (element.placemark ?? [element]).some((child) => 'timespan' in child);
    if ('placemark' in element) {
      yield* readPlacemark(element.placemark, content);
    } else if ('networklink' in element) {
      content.ignored ??= 'links';
    } else {
      yield* readContainer(Object.values(element).find(Array.isArray) ?? [], content);
    }
    yield;
  }
}

function* readPlacemark(placemark, content) {
  const name = findText(placemark, 'name') || null;
  for (const geometry of collectGeometries(placemark, 'point')) {
    const [point] = yield* readCoordinates(geometry);
    if (point === undefined) {
      content.skippedNames.push(name ?? '');
    } else {
      const description = parseDescription(findText(placemark, 'description'));
      content.waypoints.push({ name, ...point, ...description });
      const isTimed = placemark.some((element) => 'timestamp' in element || 'timespan' in element);
      addMarker(content.markers, point, { name, isTimed });
    }
  }
  for (const geometry of collectGeometries(placemark, 'linestring')) {
    content.lines.push({ name, points: yield* readCoordinates(geometry) });
  }
  for (const [index, geometry] of collectGeometries(placemark, 'track').entries()) {
    content.tracks.push({ name, ...(yield* readTrack(geometry)), isContinuation: index > 0 });
  }
  if (collectGeometries(placemark, 'polygon').length > 0) {
    content.ignored = 'polygons';
  }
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

function addMarker(markersByPosition, position, marker) {
  const key = getPositionKey(position);
  if (!markersByPosition.has(key)) {
    markersByPosition.set(key, []);
  }
  markersByPosition.get(key).push(marker);
}

function readAltitudeMode(geometry) {
  return findText(geometry, 'altitudemode').toLowerCase();
}

function readCoordinates(geometry) {
  return parseCoordinates(findText(geometry, 'coordinates'), readAltitudeMode(geometry));
}

/** A vertex has no name in KML, so it takes that of a Point at its position, in order of visit. */
function* nameVertices(line, markersByPosition) {
  const visitCounts = new Map();
  let plannedCount = 0;

  function findVertexName(point) {
    const markers = markersByPosition.size > 0 && markersByPosition.get(getPositionKey(point));
    if (!markers) {
      return null;
    }
    const visitIndex = visitCounts.get(markers) ?? 0;
    visitCounts.set(markers, visitIndex + 1);
    const { name, isTimed } = markers[visitIndex % markers.length];
    plannedCount += isTimed ? 0 : 1;
    return name;
  }

  const points = yield* mapInSteps(line.points, (point) =>
    Object.assign(point, { name: findVertexName(point) }),
  );
  return { name: line.name, points, isPlanned: plannedCount > points.length / 2 };
}

function* readTrack(geometry) {
  const altitudeMode = readAltitudeMode(geometry);
  yield;
  const times = filterElements(geometry, 'when');
  yield;
  const coords = filterElements(geometry, 'coord');
  // Times belong to positions by index, so with unequal counts none can be trusted.
  const hasTimes = times.length === coords.length;
  const invalidTuples = [];
  const samples = yield* mapInSteps(coords, ({ coord: tuple }, index) => {
    const point = parseTuple(tuple.split(tuple.includes('.') ? /[\s,]+/ : /\s+/), altitudeMode);
    // An empty gx:coord is KML's notation for a time without a position.
    if (point === null && tuple !== '') {
      invalidTuples.push(tuple);
    }
    const t = hasTimes ? times[index].when : null;
    return point && { t, lat: point.lat, lon: point.lon, gpsAltM: point.altM };
  });
  const points = samples.filter(Boolean);
  if (points.length === 0 && invalidTuples.length > 0) {
    throw createPositionError(invalidTuples[0]);
  }
  return { points, skippedPointCount: invalidTuples.length };
}
