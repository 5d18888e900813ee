import { buildAirspaceShape } from '../../domain/airspace/airspaceShape';
import { MAX_FEATURE_COUNT } from '../../domain/map/mapView';
import { runStepsInSlices } from '../../utils/runSteps';

/** The airspace that maps draw. It is read from the database, and never enters the warnings' index. */
export function createAirspaceViews({ clock, repository, loadAirspaces }) {
  let previousAirspaces = [];

  /** Resolves with `{ airspaces, shape }`. A view with too many airspaces gets the largest ones. */
  return async function loadView(view) {
    const ids = await repository.listIdsInBbox(view.bbox, MAX_FEATURE_COUNT);
    const airspaces = await loadAirspaces(ids, previousAirspaces);
    previousAirspaces = airspaces;
    return { airspaces, shape: await runStepsInSlices(buildAirspaceShape(airspaces, view), clock) };
  };
}
