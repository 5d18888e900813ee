import { selectGpsTime } from '../../../src/domain/live/raceStep';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import {
  createTestServices,
  killApp,
  launchHeadless,
  restartApp,
} from '../../support/createTestServices';
import { createFix, emitFixesInRealTime } from '../../support/fixes';
import { createStraightTask, flyCorners } from '../../support/tasks';

const START_S = (TEST_START_TIME / 1000) % 86_400;

async function activateTask(task, { isRecording = true } = {}) {
  const services = await createTestServices({ settings: { recordOnTakeoff: false } });
  const route = createStraightTask(task);
  const routeId = await services.routeRepository.createRoute(route);
  await services.routeGuidance.activateRoute(routeId);
  const flightId = isRecording ? await services.recorder.startRecording() : null;
  const notices = [];
  services.live.addEventListener('raceNotice', ({ notice }) => notices.push(notice.type));
  return { ...services, route, routeId, flightId, notices };
}

/** Flies through points so many meters north of the launch, with a fix every 2 s. */
function flyThrough({ platform }, northDistancesM) {
  const positions = flyCorners(
    platform.clock.getTime() + 1000,
    northDistancesM.map((northM) => [northM]),
  );
  const fixes = positions
    .filter((_, index) => index % 2 === 0 || index === positions.length - 1)
    .map((position) => createFix({ ...position, gpsAltM: 3000 }));
  return emitFixesInRealTime(platform, fixes);
}

const getProgress = ({ live }) => live.store.getState().navigation.progress;
const getStartTime = (services) => getProgress(services).race.attempts[0].startTime;

test('leads to the edge of the start cylinder', async () => {
  const services = await activateTask();

  await flyThrough(services, [0, 200]);

  expect(services.live.store.getState().navigation.target.distanceM).toBeCloseTo(800, 0);
});

test('confirms each cylinder of a race once', async () => {
  const services = await activateTask({ gateTimesS: [START_S] });

  await flyThrough(services, [0, 9700]);

  expect(services.notices).toEqual(['started', 'turnpoint', 'ess', 'goal']);
});

test('does not confirm a cylinder within the scoring tolerance', async () => {
  const services = await activateTask();

  await flyThrough(services, [900, 998]);

  expect(services.notices).toEqual([]);
});

test('says that a crossing before the gate is early', async () => {
  const services = await activateTask({ gateTimesS: [START_S + 600] });

  await flyThrough(services, [800, 1200]);

  expect(services.notices).toEqual(['early']);
});

test('moves the start time to the later gate on a restart', async () => {
  const services = await activateTask({ gateTimesS: [START_S, START_S + 60] });

  await flyThrough(services, [800, 1400, 900]);

  expect(getStartTime(services)).toBe(TEST_START_TIME + 60_000);
});

describe('after a restart from beyond a turnpoint', () => {
  async function flyRestart() {
    const services = await activateTask({ gateTimesS: [START_S, START_S + 600] });
    await flyThrough(services, [800, 4100, 900]);
    return services;
  }

  test('leads to that turnpoint again', async () => {
    expect(getProgress(await flyRestart()).targetIndex).toBe(2);
  });

  test('leads to it also after a kill', async () => {
    expect(getProgress(await restartApp(await flyRestart())).targetIndex).toBe(2);
  });

  test('returns to the earlier start on Next', async () => {
    const services = await flyRestart();

    services.routeGuidance.selectNextPoint();

    expect(getStartTime(services)).toBe(TEST_START_TIME);
  });
});

test('leads along the route that was activated last, while a task was being prepared', async () => {
  const services = await activateTask();
  const plainRouteId = await services.routeRepository.createRoute({
    ...services.route,
    task: null,
  });
  await services.routeGuidance.clearRoute();

  await Promise.all([services.routeId, plainRouteId].map(services.routeGuidance.activateRoute));

  expect(getProgress(services).activeRoute.id).toBe(plainRouteId);
});

test('takes back a start when the gate is postponed', async () => {
  const services = await activateTask({ gateTimesS: [START_S] });
  await flyThrough(services, [800, 1200]);

  const activeRoute = {
    ...createStraightTask({ gateTimesS: [START_S + 900] }),
    id: services.routeId,
  };
  services.live.addSample({ type: 'route', activeRoute });

  expect(getProgress(services).targetIndex).toBe(1);
});

test('counts a cylinder during a Go to', async () => {
  const services = await activateTask();
  await services.goTo.setDestination({ name: 'Field', lat: 47.2, lon: 11.3 });

  await flyThrough(services, [800, 1200]);

  expect(services.notices).toEqual(['started']);
});

test('counts no crossing on the ground without a recording', async () => {
  const services = await activateTask({}, { isRecording: false });
  await services.settings.updateSettings({ transport: 'car' });

  await flyThrough(services, [800, 1200]);

  expect(services.notices).toEqual([]);
});

test('keeps the start time after a kill', async () => {
  const services = await activateTask({ gateTimesS: [START_S] });
  await flyThrough(services, [800, 1200]);

  expect(getStartTime(await restartApp(services))).toBe(TEST_START_TIME);
});

test('notifies of a cylinder that was crossed while the app was killed', async () => {
  const { platform } = await activateTask();
  await platform.notifications.setPermission('granted');
  await flyThrough({ platform }, [800, 1200]);
  await platform.appState.setActive(false);
  killApp(platform, { keepsTask: true });
  platform.clock.advanceTime(300_000);
  launchHeadless(platform);

  await flyThrough({ platform }, [4200, 4300]);

  expect(platform.notifications.listDeliveredNotifications()).toMatchObject([
    { title: 'P3 reached' },
  ]);
});

test('times the glide to the start at trim speed', async () => {
  const services = await activateTask({ gateTimesS: [START_S + 600] });

  await flyThrough(services, [0, 200]);

  const { race, glide } = services.live.store.getState();
  expect(race.start.durationS).toBeCloseTo(800 / glide.model.airspeedMs, 0);
});

test('takes the time from GPS when the phone is 30 s ahead', async () => {
  const { platform, live } = await activateTask();
  platform.clock.advanceTime(30_000);

  await platform.location.emitFix(createFix());

  expect(selectGpsTime(live.store.getState())).toBe(TEST_START_TIME);
});

test('lowers the arrival at an elevated goal by its height', async () => {
  const heightsM = [];
  for (const finishHeightM of [null, 300]) {
    const services = await activateTask({ finishHeightM });
    await flyThrough(services, [0, 100]);
    heightsM.push(services.live.store.getState().race.goal.arrival.heightM);
  }

  expect(heightsM[0] - heightsM[1]).toBeCloseTo(300);
});

test('keeps a copy of the task with the flight when the route is deleted', async () => {
  const services = await activateTask();
  await flyThrough(services, [0, 100]);

  await services.routeLibrary.deleteRoute(services.routeId);

  expect(await services.flightTasks.getFlightTask(services.flightId)).toEqual(services.route);
});
