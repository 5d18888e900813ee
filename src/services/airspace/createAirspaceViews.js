import { buildAirspaceShape } from '../../domain/airspace/airspaceShape';
import { MAX_FEATURE_COUNT } from '../../domain/map/mapView';
import { runStepsInSlices } from '../../utils/runSteps';

/** The airspace that maps draw. The database selects it, and the warnings' index never changes for it. */
export function createAirspaceViews({ clock, repository, loadAirspaces, store }) {
  let previousAirspaces = [];

  /** Resolves with `{ airspaces, shape }`. A view with too many airspaces gets the largest ones. */
  return async function loadView(view) {
    const ids = await repository.listIdsInBbox(view.bbox, MAX_FEATURE_COUNT);
    const loadedAirspaces = store.getState().index.airspaces.concat(previousAirspaces);
    const airspaces = await loadAirspaces(ids, loadedAirspaces);
    previousAirspaces = airspaces;
    return { airspaces, shape: await runStepsInSlices(buildAirspaceShape(airspaces, view), clock) };
  };
}
