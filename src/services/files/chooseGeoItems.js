import { MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { calculatePathLength } from '../../domain/geo/sphere';
import { buildThumbnailPath } from '../../domain/track/thumbnail';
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

async function chooseKind(part, itemsByKind, { kind: requestedKind, fileName, askQuestion }) {
  const preferredKind = findPreferredKind(part, requestedKind);
  if (itemsByKind[preferredKind]?.length > 0) {
    return preferredKind;
  }
  const kinds = listLikelyKinds(part.document).filter((kind) => itemsByKind[kind].length > 0);
  if (kinds.length === 0) {
    throw new FormatError('noPoints', `${fileName} has no waypoint and no line of two points`);
  }
  if (kinds.length === 1) {
    return kinds[0];
  }
  return askQuestion({ type: 'kind', kinds, reuseKey: kinds.join() });
}

async function chooseItems(items, kind, askQuestion) {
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
  const indexes = await askQuestion({ type: 'items', kind, options });
  return indexes.map((index) => items[index]);
}

/**
 * Decides, with the user where needed, what to take from a part whose `document` has the shape of
 * `parseGpx`. Resolves with `{ kind, items, archive, notes }`.
 */
export async function chooseGeoItems(part, context) {
  const { document, archive, notes } = part;
  const itemsByKind = listItemsByKind(document);
  const kind = await chooseKind(part, itemsByKind, context);
  const documentName = document.name ?? splitFileName(context.fileName).baseName;
  const namedItems = itemsByKind[kind].map((item, index, items) => ({
    ...item,
    name: item.name ?? (items.length === 1 ? documentName : `${documentName} ${index + 1}`),
  }));
  return { kind, items: await chooseItems(namedItems, kind, context.askQuestion), archive, notes };
}
