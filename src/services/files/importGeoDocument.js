import { MAX_SIMPLIFIED_POINT_COUNT, MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { calculatePathLength } from '../../domain/geo/sphere';
import { simplifyTrack } from '../../domain/route/simplifyTrack';
import { buildThumbnailPath } from '../../domain/track/thumbnail';
import { FormatError } from '../../formats/FormatError';
import { splitFileName } from '../../utils/fileNames';
import {
  appendNotes,
  listEncodingNotes,
  listSkippedPointNotes,
  listThinningNotes,
} from './importNotes';

function hasEnoughPoints({ points }) {
  return points.length >= MIN_ROUTE_POINT_COUNT;
}

/** Route planners write one and the same time on every point of a track. */
function hasDuration({ points }) {
  return points.some((point) => point.t !== points[0].t);
}

function listFlightItems({ tracks }) {
  return tracks
    .map((track) => {
      const points = track.points.filter((point) => point.t !== null);
      const untimedPointCount = track.points.length - points.length;
      return { ...track, points, skippedPointCount: track.skippedPointCount + untimedPointCount };
    })
    .filter(hasDuration);
}

/** Routes, otherwise tracks. */
function listLineItems({ routes, tracks }) {
  const usableRoutes = routes.filter(hasEnoughPoints);
  return usableRoutes.length > 0
    ? usableRoutes
    : tracks.filter(hasEnoughPoints).map((track) => ({ ...track, allowsThinning: true }));
}

/** Returns what the document offers for each kind of import. An empty list means nothing. */
function listItemsByKind(document) {
  const lineItems = listLineItems(document);
  const waypointItem = { name: null, points: document.waypoints };
  return {
    route: lineItems.length > 0 ? lineItems : [waypointItem].filter(hasEnoughPoints),
    flight: listFlightItems(document),
    bookmarks: document.waypoints.length > 0 ? [waypointItem] : [],
  };
}

/** Returns the kinds between which the user chooses if the requested one does not apply. */
function listLikelyKinds(document) {
  if (document.routes.some(hasEnoughPoints)) {
    return ['route'];
  }
  return document.tracks.some(hasEnoughPoints) ? ['flight', 'route'] : ['bookmarks', 'route'];
}

async function chooseKind(document, itemsByKind, { kind, fileName, services }) {
  if (itemsByKind[kind]?.length > 0) {
    return kind;
  }
  const kinds = listLikelyKinds(document).filter((name) => itemsByKind[name].length > 0);
  if (kinds.length === 0) {
    throw new FormatError('noPoints', `${fileName} has no waypoint and no line of two points`);
  }
  return kinds.length === 1
    ? kinds[0]
    : services.importDialogs.askQuestion({ type: 'kind', fileName, kinds });
}

async function chooseItems(items, kind, { fileName, services }) {
  if (items.length === 1) {
    return items;
  }
  const options = items.map(({ name, points }) => ({
    name,
    pointCount: points.length,
    distanceM: calculatePathLength(points),
    startedAt: points[0].t ?? null,
    thumbnailPath: buildThumbnailPath(points),
  }));
  const question = { type: 'items', fileName, kind, options };
  const indexes = (await services.importDialogs.askQuestion(question)) ?? [];
  return indexes.map((index) => items[index]);
}

function convertToRoute({ name, points, allowsThinning, skippedPointCount }) {
  const isTooLong = allowsThinning && points.length > MAX_SIMPLIFIED_POINT_COUNT;
  const routePoints = (isTooLong ? simplifyTrack(points) : points).map((point) => ({
    lat: point.lat,
    lon: point.lon,
    name: point.name ?? '',
    altM: point.altM ?? point.gpsAltM ?? null,
  }));
  const notes = [
    ...listThinningNotes(points.length, routePoints.length),
    ...listSkippedPointNotes(skippedPointCount),
    ...listEncodingNotes([name, ...routePoints.map((point) => point.name)]),
  ];
  return { name, points: routePoints, notes };
}

async function importRoutes(items, { services }) {
  const routes = items.map(convertToRoute);
  const reports = await services.routeImport.importRoutes(routes);
  return reports.map((report, index) => appendNotes(report, routes[index].notes));
}

async function importFlights(items, { services }) {
  const reports = await services.flightImport.importFlights(items);
  return items.map(({ name, skippedPointCount }, index) =>
    appendNotes(reports[index], [
      ...listSkippedPointNotes(skippedPointCount),
      ...listEncodingNotes([name]),
    ]),
  );
}

async function importBookmarks([{ name, points: waypoints }], context) {
  const { services, archive, reportProgress } = context;
  const request = { name, waypoints, archive, reportProgress };
  const report = await services.bookmarkImport.importWaypoints(request);
  const texts = [name, ...waypoints.map((point) => `${point.name} ${point.description}`)];
  return [appendNotes(report, listEncodingNotes(texts))];
}

const ITEM_IMPORTERS = { route: importRoutes, flight: importFlights, bookmarks: importBookmarks };

/**
 * Decides, with the user where needed, what to take from a result of `parseGpx` or its shape, and
 * stores all of that or nothing. Resolves with one report per item, and with none if the user cancels.
 */
export async function importGeoDocument(document, context) {
  const itemsByKind = listItemsByKind(document);
  const kind = await chooseKind(document, itemsByKind, context);
  if (kind === null) {
    return [];
  }
  const documentName = document.name ?? splitFileName(context.fileName).baseName;
  const namedItems = itemsByKind[kind].map((item, index, items) => ({
    ...item,
    name: item.name ?? (items.length === 1 ? documentName : `${documentName} ${index + 1}`),
  }));
  const items = await chooseItems(namedItems, kind, context);
  if (items.length === 0) {
    return [];
  }
  // Converting a track blocks JavaScript, so the question must leave the screen first.
  await context.services.platform.clock.yieldToEventLoop();
  return ITEM_IMPORTERS[kind](items, context);
}
