import { MIN_ROUTE_POINT_COUNT } from '../../config/limits';
import { FormatError } from '../../formats/FormatError';
import { parseXctsk } from '../../formats/xctsk/parseXctsk';
import { findUniqueName } from '../../utils/findUniqueName';

function assertPointCount({ points }) {
  if (points.length < MIN_ROUTE_POINT_COUNT) {
    throw new FormatError(
      'routes.import.tooFewPoints',
      `points.length ${points.length} is below the minimum ${MIN_ROUTE_POINT_COUNT}`,
    );
  }
}

export function createRouteImport({ platform, settings, routeRepository }) {
  function listZoneNotes({ replacedZones = [], startTimeText }) {
    const { formatRadius } = settings.getFormatter();
    const notes = replacedZones.map(({ name, shape, radiusM }) => ({
      key: `tasks.import.zones.${shape}`,
      values: { name, radius: formatRadius(radiusM).text },
    }));
    const startNote = { key: 'tasks.import.startTime', values: { time: startTimeText } };
    return startTimeText ? [...notes, startNote] : notes;
  }

  function createReport(route, { id: routeId, distanceM }) {
    const distance = settings.getFormatter().formatDistance(distanceM).text;
    return {
      summary: {
        key: route.task ? 'tasks.import.summary' : 'routes.import.summary',
        values: { name: route.name, count: route.points.length, distance },
      },
      details: listZoneNotes(route),
      destination: { name: 'RouteEditor', params: { routeId } },
    };
  }

  /**
   * Stores all of the `{ name, points }` routes, unthinned, or none. Resolves with a report for each.
   * A name in use gets " (2)". A task also has `task`, and can
   * have the other fields of `parseCupTasks`.
   */
  async function importRoutes(newRoutes) {
    newRoutes.forEach(assertPointCount);
    const usedNames = new Set((await routeRepository.listRoutes()).map(({ name }) => name));
    const routes = newRoutes.map((route) => {
      const name = findUniqueName(route.name, (candidate) => usedNames.has(candidate));
      usedNames.add(name);
      return { ...route, name };
    });
    const routeIds = await routeRepository.createRoutes(routes);
    const rowsById = new Map((await routeRepository.listRoutes()).map((row) => [row.id, row]));
    return routes.map((route, index) => createReport(route, rowsById.get(routeIds[index])));
  }

  /** Stores a scanned or pasted task under today's date, and resolves with its report. */
  async function importTaskText(text) {
    const route = parseXctsk(text);
    const date = settings.getFormatter().formatDayAndMonth(platform.clock.getTime());
    const name = settings.getTranslator()('tasks.datedName', { date });
    return (await importRoutes([{ ...route, name }]))[0];
  }

  return { importRoutes, importTaskText };
}
