import { calculateDistance } from '../../domain/geo/sphere';
import { evaluateTrackInSteps } from '../../domain/task/taskResult';
import { describeRaceNotice } from '../../i18n/describeRaceNotice';
import { runStepsInSlices } from '../../utils/runSteps';

// A task that is still active on a trip to another site is not the one being flown.
const MAX_TASK_DISTANCE_M = 30_000;

/** Signals the events of a race, gives each recording a copy of its task, and scores flights. */
export function createFlightTasks({
  platform,
  messages,
  settings,
  live,
  recorder,
  routeRepository,
  flightTaskRepository,
}) {
  let lastCopy = { flightId: null, route: null };

  function signalNotice({ notice, route }) {
    const t = settings.getTranslator();
    const formatter = settings.getFormatter();
    const { title, message } = describeRaceNotice(notice, route, { formatter, t });
    platform.haptics.playFeedback(notice.type === 'early' ? 'warning' : 'success');
    // It is shown only in the background, where a phone plays no haptics.
    return platform.notifications.showNotification({
      id: 'race',
      title,
      body: message,
      channelName: t('tasks.notices.channel'),
    });
  }

  /** After the landing, another task replaces none: the pilot is preparing tomorrow. */
  function copyActiveTask(_event, { navigation, flightState: { fix }, phase }) {
    const { activeRoute: route, race } = navigation.progress;
    const flightId = recorder.store.getState().flight?.id;
    if (race === null || flightId === undefined) {
      return;
    }
    const needsCopy =
      flightId !== lastCopy.flightId || (route !== lastCopy.route && phase.isInFlight);
    if (
      needsCopy &&
      route.points.some((point) => calculateDistance(fix, point) <= MAX_TASK_DISTANCE_M)
    ) {
      lastCopy = { flightId, route };
      live.runEffect(() =>
        flightTaskRepository.saveFlightTask(flightId, route).catch(messages.showError),
      );
    }
  }

  live.addEventListener('raceNotice', signalNotice);
  live.addEventListener('fix', copyActiveTask);
  // A copy that could not be written gets a second attempt.
  live.addEventListener('takeoff', () => {
    lastCopy = { ...lastCopy, route: null };
  });

  return {
    getFlightTask: flightTaskRepository.getFlightTask,
    removeTask: flightTaskRepository.deleteFlightTask,
    assignTask: async (flightId, routeId) =>
      flightTaskRepository.saveFlightTask(flightId, await routeRepository.getRoute(routeId)),

    /** Resolves with the result of `evaluateTrackInSteps`. */
    evaluateTrack: (route, fixes) =>
      runStepsInSlices(evaluateTrackInSteps(route, fixes), platform.clock),
  };
}
