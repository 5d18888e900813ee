import pLimit from 'p-limit';
import { isRouteLoaded } from '../../domain/route/routeProgress';
import { MAX_LANDED_SPEED_MS } from '../../domain/soaring/flightPhase';
import { createCourseInSteps } from '../../domain/task/course';
import { runStepsInSlices } from '../../utils/runSteps';

/** The pilot's route commands, and the reads, writes and haptics of the navigation step. */
export function createRouteGuidance({
  platform,
  messages,
  backgroundTasks,
  dataChanges,
  live,
  recorder,
  terrain,
  goTo,
  routeRepository,
  flightRepository,
}) {
  const restartRoute = () => live.addSample({ type: 'routeRestart' });

  // Keeps a long task that is still being prepared from replacing a route that was activated later.
  const runExclusively = pLimit(1);

  async function prepareCourse(route) {
    const course = await runStepsInSlices(createCourseInSteps(route), platform.clock);
    // The sample and the map's render follow in one task, which must not include the last slice.
    await platform.clock.yieldToEventLoop();
    return course;
  }

  function loadActiveRoute() {
    return runExclusively(async () => {
      const activeRoute = await routeRepository.getActiveRoute();
      const { progress } = live.store.getState().navigation;
      const needsCourse = activeRoute?.task && !isRouteLoaded(progress, activeRoute);
      const course = needsCourse ? await prepareCourse(activeRoute) : undefined;
      live.addSample({ type: 'route', activeRoute, course });
    });
  }

  async function loadTargetElevation() {
    const point = live.store.getState().navigation.targetPoint;
    if (point !== null) {
      const [elevationM] = await terrain.loadElevations([point]);
      live.addSample({ type: 'targetElevation', point, elevationM });
    }
  }

  function restartRouteOnGround() {
    const { phase, soaring } = live.store.getState();
    const isTakingOff = soaring.motion.phase.motionStartTime !== null;
    if (!phase.isInFlight && !isTakingOff) {
      restartRoute();
    }
  }

  /** The next recording usually starts at takeoff, when progress may no longer be reset. */
  async function restartRouteAfterFlight(flightId) {
    if ((await flightRepository.getFlight(flightId))?.state !== 'finished') {
      return;
    }
    // A pilot can save the flight within the 30 s that the detection of the landing takes.
    const speedMs = live.store.getState().flightState.fix?.speedMs ?? Infinity;
    if (speedMs < MAX_LANDED_SPEED_MS) {
      restartRoute();
    } else {
      restartRouteOnGround();
    }
  }

  live.addEventListener('arrival', () => platform.haptics.playFeedback('success'));
  live.addEventListener('targetChange', loadTargetElevation);
  live.addEventListener('progress', ({ routeId, targetIndex, checkpoint }) =>
    routeRepository.saveProgress(routeId, targetIndex, checkpoint).catch(messages.showError),
  );
  // This can be written on every fix near a point, so a failure is only logged.
  live.addEventListener('approach', ({ routeId, approach }) =>
    routeRepository.saveApproach(routeId, approach),
  );

  recorder.store.subscribe(({ flight, interruptedFlight }, previous) => {
    const previousFlight = previous.flight ?? previous.interruptedFlight;
    // A resumed or recovered recording already has points, and keeps its progress.
    if (previous.flight === null && flight?.pointCount === 0) {
      restartRouteOnGround();
    } else if (previousFlight !== null && flight === null && interruptedFlight === null) {
      backgroundTasks.addTask(restartRouteAfterFlight(previousFlight.id));
    }
  });

  dataChanges.addListener((entity) => {
    if (entity === 'routes') {
      backgroundTasks.addTask(loadActiveRoute());
    }
    if (entity === 'regions') {
      backgroundTasks.addTask(loadTargetElevation());
    }
  });

  return {
    startService: loadActiveRoute,

    /** Starts the route at its first point, and cancels a Go to. */
    async activateRoute(routeId) {
      await routeRepository.setActiveRoute(routeId);
      await loadActiveRoute();
      restartRoute();
      await goTo.clearDestination();
    },
    clearRoute: routeRepository.clearActiveRoute,
    restartRoute,
    keepPassedPoint: () => live.addSample({ type: 'passDismissal' }),
    selectNextPoint: () => live.addSample({ type: 'pointSelection', offset: 1 }),
    selectPreviousPoint: () => live.addSample({ type: 'pointSelection', offset: -1 }),
  };
}
