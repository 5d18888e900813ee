import { isAtPoint } from '../route/pointAdvance';
import {
  advanceProgress,
  loadRoute,
  NO_PROGRESS,
  restartRoute,
  selectPoint,
} from '../route/routeProgress';
import { measureTarget, selectPointElevation } from '../route/target';

/**
 * A Go to `destination` suspends the route, and stays after the arrival, because a pilot circles down
 * over a landing. targetPoint is that destination or the route's next point. `target` is null or
 * `{ name, pointNumber, lat, lon, elevationM, distanceM, bearingDeg, timeToTargetS }`; a destination
 * has no pointNumber.
 */
const INITIAL_NAVIGATION = {
  progress: NO_PROGRESS,
  destination: null,
  reachedDestination: null,
  targetPoint: null,
  terrainElevationM: null,
  measuredFix: null,
  target: null,
  isFinished: false,
};

function updateProgress({ navigation: { progress }, flightState }, sample, destination) {
  switch (sample.type) {
    case 'fix':
      return destination === null ? advanceProgress(progress, flightState.fix) : progress;
    case 'route':
      return loadRoute(progress, sample.activeRoute);
    case 'routeRestart':
      return restartRoute(progress);
    case 'pointSelection':
      return selectPoint(progress, progress.targetIndex + sample.offset);
    default:
      return progress;
  }
}

function selectTerrainElevation(navigation, sample, targetPoint) {
  if (sample.type === 'targetElevation' && sample.point === targetPoint) {
    return sample.elevationM;
  }
  return targetPoint === navigation.targetPoint ? navigation.terrainElevationM : null;
}

function updateNavigation(state, sample, { goTo: { destination } }) {
  const { navigation } = state;
  const { fix } = state.flightState;
  const progress = updateProgress(state, sample, destination);
  const targetPoint = destination ?? progress.activeRoute?.points[progress.targetIndex] ?? null;
  const terrainElevationM = selectTerrainElevation(navigation, sample, targetPoint);
  const isUnchanged =
    progress === navigation.progress &&
    targetPoint === navigation.targetPoint &&
    terrainElevationM === navigation.terrainElevationM &&
    (fix === navigation.measuredFix || targetPoint === null);
  if (isUnchanged) {
    return navigation;
  }
  const isAtDestination =
    sample.type === 'fix' && destination !== null && isAtPoint(fix, destination);
  return {
    progress,
    destination,
    reachedDestination: isAtDestination ? destination : navigation.reachedDestination,
    targetPoint,
    terrainElevationM,
    measuredFix: fix,
    target: targetPoint && {
      name: targetPoint.name,
      pointNumber: destination === null ? progress.targetIndex + 1 : null,
      lat: targetPoint.lat,
      lon: targetPoint.lon,
      elevationM: selectPointElevation(targetPoint, terrainElevationM),
      ...measureTarget(fix, targetPoint),
    },
    isFinished: progress.activeRoute !== null && targetPoint === null,
  };
}

function listNavigationEvents({ navigation }, { navigation: previous }, sample) {
  const { activeRoute, targetIndex } = navigation.progress;
  const hasProgressChanged =
    activeRoute !== null &&
    activeRoute.id === previous.progress.activeRoute?.id &&
    targetIndex !== previous.progress.targetIndex;
  const hasArrived =
    sample.type === 'fix' &&
    (hasProgressChanged || navigation.reachedDestination !== previous.reachedDestination);
  return [
    hasProgressChanged && { type: 'progress', routeId: activeRoute.id, targetIndex },
    hasArrived && { type: 'arrival' },
    navigation.targetPoint !== previous.targetPoint && { type: 'targetChange' },
  ].filter(Boolean);
}

export const NAVIGATION_STEP = {
  key: 'navigation',
  initialValue: INITIAL_NAVIGATION,
  update: updateNavigation,
  listEvents: listNavigationEvents,
  getFailedValue: ({ progress }) => ({ ...INITIAL_NAVIGATION, progress }),
};
