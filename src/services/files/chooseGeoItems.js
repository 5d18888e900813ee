import { MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { buildLongThumbnailPath, measureLongPath } from '../../domain/track/longPath';
import { FormatError } from '../../formats/FormatError';
import { splitFileName } from '../../utils/fileNames';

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

function listRouteItems(document) {
  const lineItems = listLineItems(document);
  return lineItems.length > 0 ? lineItems : listWaypointItems(document).filter(hasEnoughPoints);
}

function listWaypointItems({ waypoints }) {
  return waypoints.length > 0 ? [{ name: null, points: waypoints }] : [];
}

// What a document offers for each kind of import. An empty list means nothing.
const ITEM_LISTERS = {
  route: listRouteItems,
  flight: listFlightItems,
  bookmarks: listWaypointItems,
};

const ERROR_CODES_BY_IGNORED_CONTENT = { polygons: 'onlyPolygons', links: 'onlyLinks' };

function findEmptinessCause({ routes, tracks, ignoredContent }) {
  const hasSinglePoint = [...routes, ...tracks].some(({ points }) => points.length === 1);
  return hasSinglePoint
    ? 'onePoint'
    : (ERROR_CODES_BY_IGNORED_CONTENT[ignoredContent] ?? 'noPoints');
}

/** Returns the kinds between which the user chooses if the requested one does not apply. */
function listCandidateKinds(document) {
  if (document.routes.some(hasEnoughPoints)) {
    return ['route'];
  }
  return document.tracks.some(hasEnoughPoints) ? ['flight', 'route'] : ['bookmarks', 'route'];
}

/** Returns the kind that needs no question if the document has items of it, or null. */
function findPreferredKind({ document, archive, defaultKind, requiredKind }, requestedKind) {
  if (requiredKind) {
    return requiredKind;
  }
  if (requestedKind === 'route') {
    return requestedKind;
  }
  const isBookmarkSet = Boolean(archive) && document.routes.length + document.tracks.length === 0;
  return isBookmarkSet ? 'bookmarks' : (defaultKind ?? requestedKind);
}

async function chooseKind(part, { kind: requestedKind, fileName, askQuestion }) {
  const { document } = part;
  const hasItems = (kind) => ITEM_LISTERS[kind]?.(document).length > 0;
  const preferredKind = findPreferredKind(part, requestedKind);
  if (hasItems(preferredKind)) {
    return preferredKind;
  }
  const kinds = listCandidateKinds(document).filter(hasItems);
  if (kinds.length === 0) {
    throw new FormatError(
      findEmptinessCause(document),
      `${fileName} has no waypoint and no line of two points`,
    );
  }
  if (kinds.length === 1) {
    return kinds[0];
  }
  return askQuestion({ type: 'kind', kinds, reuseKey: kinds.join() });
}

function* describeOption({ name, points }) {
  const distanceM = yield* measureLongPath(points);
  const thumbnailPath = buildLongThumbnailPath(points);
  return {
    name,
    pointCount: points.length,
    distanceM,
    startedAt: points[0].t ?? null,
    thumbnailPath,
  };
}

async function chooseItems(items, kind, { askQuestion, runSteps }) {
  if (items.length === 1) {
    return items;
  }
  const options = [];
  for (const item of items) {
    options.push(await runSteps(describeOption(item)));
  }
  const indexes = await askQuestion({ type: 'items', kind, options });
  return indexes.map((index) => items[index]);
}

/** Explains a route that the user asked to be a flight, or that a vario wrote with only a time span. */
function listUntimedNotes(document, kind, requestedKind) {
  const isFlightExpected =
    requestedKind === 'flight' || (requestedKind !== 'route' && document.hasTimeSpan);
  const isUnexpectedRoute =
    kind === 'route' && isFlightExpected && listFlightItems(document).length === 0;
  const key = document.hasTimeSpan ? 'flights.import.onlyTimeSpan' : 'flights.import.noTimes';
  return isUnexpectedRoute ? [{ key }] : [];
}

/**
 * Decides, with the user where needed, what to take from a part whose `document` has the shape of
 * `parseGpx`. Resolves with `{ kind, items, archive, notes }`.
 */
export async function chooseGeoItems(part, context) {
  const { document, archive } = part;
  const kind = await chooseKind(part, context);
  await context.reportProgress();
  const notes = [...part.notes, ...listUntimedNotes(document, kind, context.kind)];
  const documentName = document.name ?? splitFileName(context.fileName).baseName;
  const namedItems = ITEM_LISTERS[kind](document).map((item, index, items) => ({
    ...item,
    name: item.name ?? (items.length === 1 ? documentName : `${documentName} ${index + 1}`),
  }));
  return { kind, items: await chooseItems(namedItems, kind, context), archive, notes };
}
