import { createStore } from 'zustand/vanilla';
import { measureTarget, selectPointElevation } from '../../domain/route/target';
import { createGoTo } from './createGoTo';
import { createRouteProgress } from './createRouteProgress';

/**
 * Leads along the active route, or to a Go to `destination`, which suspends the route. The store holds
 * `{ activeRoute, targetIndex, destination, isFinished, target }`. `target` is null or
 * `{ name, pointNumber, lat, lon, elevationM, distanceM, bearingDeg, timeToTargetS }`; a destination
 * has no pointNumber.
 */
export function createRouteGuidance(services) {
  const { platform, messages, dataChanges, instruments, recorder, terrain, routeRepository } =
    services;
  const progress = createRouteProgress(services);
  const goTo = createGoTo(services);
  let terrainSample = { point: null, elevationM: null };
  let initialLoad = null;
  const store = createStore(buildState);

  function getTargetPoint() {
    const { activeRoute, targetIndex } = progress.store.getState();
    return goTo.store.getState().destination ?? activeRoute?.points[targetIndex] ?? null;
  }

  function buildState() {
    const { activeRoute, targetIndex } = progress.store.getState();
    const { destination } = goTo.store.getState();
    const point = getTargetPoint();
    const terrainElevationM = terrainSample.point === point ? terrainSample.elevationM : null;
    const target = point && {
      name: point.name,
      pointNumber: destination === null ? targetIndex + 1 : null,
      lat: point.lat,
      lon: point.lon,
      elevationM: selectPointElevation(point, terrainElevationM),
      ...measureTarget(instruments.store.getState().fix, point),
    };
    const isFinished = activeRoute !== null && target === null;
    return { activeRoute, targetIndex, destination, isFinished, target };
  }

  function refreshState() {
    store.setState(buildState());
  }

  async function loadTargetElevation() {
    const point = getTargetPoint();
    if (point === null) {
      return;
    }
    const [elevationM] = await terrain.loadElevations([point]);
    if (point === getTargetPoint()) {
      terrainSample = { point, elevationM };
      refreshState();
    }
  }

  function refreshTarget() {
    refreshState();
    loadTargetElevation().catch(messages.showError);
  }

  function loadGuidance() {
    initialLoad ??= Promise.all([progress.loadActiveRoute(), goTo.loadDestination()]).catch(
      messages.showError,
    );
    return initialLoad;
  }

  function applyFix(fix) {
    const targetSource = store.getState().destination === null ? progress : goTo;
    if (targetSource.applyFix(fix)) {
      platform.haptics.playFeedback('success');
    }
  }

  progress.store.subscribe(refreshTarget);
  goTo.store.subscribe(refreshTarget);

  instruments.store.subscribe(({ fix }, previous) => {
    if (fix !== previous.fix && store.getState().target !== null) {
      refreshState();
    }
  });

  // A location task without the UI starts no service, so its first fix loads the route.
  instruments.addFixListener(({ fix }) =>
    loadGuidance()
      .then(() => applyFix(fix))
      .catch(messages.showError),
  );

  // A resumed or recovered recording already has points, and keeps its progress.
  recorder.store.subscribe(({ flight }, previous) => {
    if (previous.flight === null && flight?.pointCount === 0) {
      progress.restartRoute();
    }
  });

  dataChanges.addListener((entity) => {
    if (entity === 'routes') {
      progress.loadActiveRoute().catch(messages.showError);
    }
    if (entity === 'regions') {
      refreshTarget();
    }
  });

  return {
    store,
    startService: loadGuidance,

    /** Starts the route at its first point, and cancels a Go to. */
    async activateRoute(routeId) {
      await routeRepository.setActiveRoute(routeId);
      await goTo.clearDestination();
    },
    clearRoute: routeRepository.clearActiveRoute,
    restartRoute: progress.restartRoute,
    selectNextPoint: () => progress.selectPoint(store.getState().targetIndex + 1),
    selectPreviousPoint: () => progress.selectPoint(store.getState().targetIndex - 1),

    /** Takes `{ name, lat, lon }` and an optional altM. */
    goToPlace: goTo.setDestination,
    cancelGoTo: goTo.clearDestination,
  };
}
