import { MAX_SIMPLIFIED_POINT_COUNT } from '../../config/limits';
import { simplifyLongTrack } from '../../domain/route/simplifyLongTrack';
import { assertBookmarkCount, assertRoutePointCount } from '../../formats/sizeLimits';
import { chooseGeoItems } from './chooseGeoItems';
import {
  appendNotes,
  listElevationNotes,
  listEncodingNotes,
  listSkippedPointNotes,
  listThinningNotes,
} from './importNotes';

function* convertToRoute({ name, points, allowsThinning, skippedPointCount }) {
  const isTooLong = allowsThinning && points.length > MAX_SIMPLIFIED_POINT_COUNT;
  const keptPoints = isTooLong ? yield* simplifyLongTrack(points) : points;
  assertRoutePointCount(keptPoints.length);
  const routePoints = keptPoints.map((point) => ({
    lat: point.lat,
    lon: point.lon,
    name: point.name ?? '',
    altM: point.altM ?? point.gpsAltM ?? null,
  }));
  const notes = [
    ...listThinningNotes(points.length, routePoints.length),
    ...listSkippedPointNotes(skippedPointCount),
    ...listElevationNotes(keptPoints),
    ...listEncodingNotes([name, ...routePoints.map((point) => point.name)]),
  ];
  return { name, points: routePoints, notes };
}

/** The importer of routes, tracks and waypoints, which become routes, flights or bookmarks. */
export function createGeoImporter({ routeImport, flightImport, bookmarkImport }) {
  async function storeRoutes({ items }, { reportProgress, runSteps }) {
    const routes = [];
    for (const item of items) {
      routes.push(await runSteps(convertToRoute(item)));
      await reportProgress();
    }
    const reports = await routeImport.importRoutes(routes);
    return reports.map((report, index) => appendNotes(report, routes[index].notes));
  }

  async function storeFlights({ items }, context) {
    const reports = await flightImport.importFlights(items, context);
    return items.map(({ name, skippedPointCount }, index) =>
      appendNotes(reports[index], [
        ...listSkippedPointNotes(skippedPointCount),
        ...listEncodingNotes([name]),
      ]),
    );
  }

  async function storeBookmarks({ items, archive }, { reportProgress, runSteps }) {
    const [{ name, points: waypoints }] = items;
    assertBookmarkCount(waypoints.length);
    const request = { name, waypoints, archive, reportProgress, runSteps };
    const report = await bookmarkImport.importWaypoints(request);
    const texts = [name, ...waypoints.map((point) => `${point.name} ${point.description}`)];
    return [appendNotes(report, [...listElevationNotes(waypoints), ...listEncodingNotes(texts)])];
  }

  const storeByKind = { route: storeRoutes, flight: storeFlights, bookmarks: storeBookmarks };

  return {
    chooseItems: chooseGeoItems,

    async storeItems(selection, context) {
      const reports = await storeByKind[selection.kind](selection, context);
      return reports.map((report) => appendNotes(report, selection.notes));
    },
  };
}
