import { isAtPoint } from '../route/pointAdvance';
import {
  advanceProgress,
  applyTakeoff,
  keepPassedPoint,
  loadRoute,
  NO_PROGRESS,
  restartRoute,
  selectApproach,
  selectPoint,
} from '../route/routeProgress';
import { measureTarget, selectPointElevation } from '../route/target';
import { selectContactElevation } from '../task/contactElevation';
import { measureRemainingPath } from '../task/course';

/**
 * A Go to `destination` suspends a plain route, and stays after the arrival, because a pilot circles
 * down over a landing. targetPoint is that destination or the route's next point. `target` is null or
 * `{ name, pointNumber, lat, lon, elevationM, distanceM, bearingDeg, timeToTargetS }`; a destination
 * has no pointNumber. While a task is active, `task` is the `{ contacts, distancesM }` of the optimized
 * line from the pilot through the remaining points, and `target` is at its first contact.
 */
const INITIAL_NAVIGATION = {
  progress: NO_PROGRESS,
  destination: null,
  reachedDestination: null,
  targetPoint: null,
  terrainElevationM: null,
  measuredFix: null,
  measuredTakeoff: null,
  task: null,
  target: null,
  isFinished: false,
};

function applyFix({ navigation, flightState, phase }, { recorder, goTo }) {
  const { progress, measuredTakeoff } = navigation;
  // A cylinder that is crossed during a Go to is scored all the same.
  if (goTo.destination !== null && progress.race === null) {
    return progress;
  }
  const isNewTakeoff = phase.takeoff !== null && phase.takeoff !== measuredTakeoff;
  return advanceProgress(
    isNewTakeoff ? applyTakeoff(progress, phase.takeoff) : progress,
    flightState.fix,
    phase.isInFlight || recorder.flight !== null,
  );
}

function updateProgress(state, sample, context) {
  const { progress } = state.navigation;
  switch (sample.type) {
    case 'fix':
      return applyFix(state, context);
    case 'route':
      return loadRoute(progress, sample.activeRoute, sample.course);
    case 'routeRestart':
      return restartRoute(progress);
    case 'pointSelection':
      return selectPoint(progress, progress.targetIndex + sample.offset);
    case 'passDismissal':
      return keepPassedPoint(progress);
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

/** Without a fix, the line is that of the whole task, and has no distances. */
function optimizeRemainingLine({ race: { course }, targetIndex }, fix) {
  return fix === null || targetIndex > course.goalIndex
    ? { contacts: course.contacts.slice(targetIndex), distancesM: [] }
    : measureRemainingPath(course, fix, targetIndex);
}

function measurePointTarget(point, fix, terrainElevationM) {
  const elevationM = selectPointElevation(point, terrainElevationM);
  return { lat: point.lat, lon: point.lon, elevationM, ...measureTarget(fix, point) };
}

function measureContactTarget({ activeRoute, targetIndex }, task, fix, getElevation) {
  const [contact] = task.contacts;
  return {
    ...contact,
    elevationM: selectContactElevation(activeRoute, targetIndex, fix && getElevation(contact)),
    ...measureTarget(fix, contact),
    distanceM: task.distancesM[0] ?? null,
  };
}

function updateNavigation(state, sample, context) {
  const { navigation } = state;
  const { fix } = state.flightState;
  const { destination } = context.goTo;
  const progress = updateProgress(state, sample, context);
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
  const task = progress.race && optimizeRemainingLine(progress, fix);
  return {
    progress,
    destination,
    reachedDestination: isAtDestination ? destination : navigation.reachedDestination,
    targetPoint,
    terrainElevationM,
    measuredFix: fix,
    measuredTakeoff: selectMeasuredTakeoff(state, sample),
    task,
    target: targetPoint && {
      name: targetPoint.name,
      pointNumber: destination === null ? progress.targetIndex + 1 : null,
      ...(task !== null && destination === null
        ? measureContactTarget(progress, task, fix, context.getElevation)
        : measurePointTarget(targetPoint, fix, terrainElevationM)),
    },
    isFinished: progress.activeRoute !== null && targetPoint === null,
  };
}

/** A takeoff is applied once, so that Previous can return to the first point, and again to a new route. */
function selectMeasuredTakeoff({ navigation, phase }, { type }) {
  if (type === 'route' || type === 'routeRestart') {
    return null;
  }
  return type === 'fix' ? phase.takeoff : navigation.measuredTakeoff;
}

function isSameApproach(first, second) {
  return (
    first?.closestM === second?.closestM &&
    first?.hasPassed === second?.hasPassed &&
    first?.isPassDismissed === second?.isPassDismissed
  );
}

function listNavigationEvents({ navigation }, { navigation: previous }, sample) {
  const { activeRoute, targetIndex, race } = navigation.progress;
  const { targetIndex: previousIndex, race: previousRace } = previous.progress;
  const checkpoint = race?.checkpoint ?? null;
  const isSameRoute = activeRoute !== null && activeRoute.id === previous.progress.activeRoute?.id;
  const hasProgressChanged =
    isSameRoute &&
    (targetIndex !== previousIndex || checkpoint !== (previousRace?.checkpoint ?? null));
  const approach = selectApproach(navigation.progress);
  const hasApproachChanged =
    isSameRoute && !isSameApproach(approach, selectApproach(previous.progress));
  const hasReachedPoint = race === null && targetIndex !== previousIndex;
  const hasArrived =
    sample.type === 'fix' &&
    (hasReachedPoint || navigation.reachedDestination !== previous.reachedDestination);
  const notice = race?.notice;
  return [
    hasProgressChanged && { type: 'progress', routeId: activeRoute.id, targetIndex, checkpoint },
    hasApproachChanged && { type: 'approach', routeId: activeRoute.id, approach },
    hasArrived && { type: 'arrival' },
    notice && notice !== previousRace?.notice && { type: 'raceNotice', notice, route: activeRoute },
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
