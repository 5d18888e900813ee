import { range } from 'd3-array';
import {
  createTestServices,
  killApp,
  launchHeadless,
  restartApp,
} from '../../support/createTestServices';
import { createFixAt, emitFixesInRealTime } from '../../support/fixes';
import { emitFixesAt } from '../../support/recording';
import { createPointAt } from '../../support/routes';

// The test flight goes north at 10 m/s, so it is at these points after 100, 200 and 300 s.
const ROUTE = {
  name: 'Ridge',
  points: [
    createPointAt(1000, 0, { name: 'Saddle', altM: 2100 }),
    createPointAt(2000),
    createPointAt(3000),
  ],
};
const LANDING_FIELD = createPointAt(1500, 0, { name: 'Landing field' });

async function startGuidance() {
  const services = await createTestServices();
  const routeId = await services.routeRepository.createRoute(ROUTE);
  await services.routeGuidance.activateRoute(routeId);
  await services.backgroundTasks.waitUntilIdle();
  return { ...services, routeId };
}

async function emitFixes(services, timesS) {
  await services.backgroundTasks.waitUntilIdle();
  await emitFixesAt(services, timesS);
  await services.backgroundTasks.waitUntilIdle();
}

async function startGuidanceAtSecondPoint() {
  const services = await startGuidance();
  await emitFixes(services, [100]);
  return services;
}

async function getGuidance({ backgroundTasks, live }) {
  await backgroundTasks.waitUntilIdle();
  return live.store.getState().navigation;
}

async function getPointNumber(services) {
  return (await getGuidance(services)).target.pointNumber;
}

describe('target', () => {
  test('is null without an active route', async () => {
    const services = await createTestServices();

    expect(await getGuidance(services)).toMatchObject({ target: null, isFinished: false });
  });

  test('has the distance, bearing and time from the current fix', async () => {
    const services = await startGuidance();

    await emitFixes(services, [20]);

    expect((await getGuidance(services)).target).toMatchObject({
      name: 'Saddle',
      pointNumber: 1,
      elevationM: 2100,
      distanceM: expect.closeTo(800),
      bearingDeg: 0,
      timeToTargetS: expect.closeTo(80),
    });
  });

  test('loses its distance, bearing and time when the fix expires', async () => {
    const services = await startGuidance();
    await emitFixes(services, [20]);

    services.platform.clock.advanceTime(7000);

    expect((await getGuidance(services)).target).toMatchObject({
      name: 'Saddle',
      distanceM: null,
      bearingDeg: null,
      timeToTargetS: null,
    });
  });

  test('takes its elevation from the terrain when the point has none', async () => {
    const services = await startGuidance();
    jest.spyOn(services.terrain, 'loadElevations').mockResolvedValue([1640]);

    services.routeGuidance.selectNextPoint();

    expect((await getGuidance(services)).target.elevationM).toBe(1640);
  });

  test.each([
    ['cleared', ({ routeGuidance }) => routeGuidance.clearRoute()],
    ['deleted', ({ routeRepository, routeId }) => routeRepository.deleteRoute(routeId)],
  ])('is null after the route is %s', async (_title, removeRoute) => {
    const services = await startGuidance();

    await removeRoute(services);

    expect(await getGuidance(services)).toMatchObject({
      progress: { activeRoute: null },
      target: null,
    });
  });
});

describe('point advance', () => {
  test('follows the segment between two fixes', async () => {
    const services = await startGuidance();

    await emitFixes(services, [80, 120]);

    expect(await getPointNumber(services)).toBe(2);
  });

  test('plays one haptic for a reached point', async () => {
    const services = await startGuidance();

    await emitFixes(services, [80, 95, 96, 97]);

    expect(services.platform.haptics.getPlayedKinds()).toEqual(['success']);
  });

  test('finishes the route at its last point', async () => {
    const services = await startGuidance();

    await emitFixes(services, [100, 200, 300]);

    expect(await getGuidance(services)).toMatchObject({ isFinished: true, target: null });
  });

  test('continues in a location task without the UI', async () => {
    const services = await startGuidance();
    await services.recorder.startRecording();
    await emitFixes(services, [80]);
    killApp(services.platform, { keepsTask: true });

    await emitFixes(
      launchHeadless(services.platform),
      [95, 96, 97, 98, 99, 100, 101, 102, 103, 104],
    );

    expect(await getPointNumber(await restartApp(services, { keepsTask: true }))).toBe(2);
  });
});

describe('Next and Previous', () => {
  test('Next skips the target', async () => {
    const services = await startGuidance();

    services.routeGuidance.selectNextPoint();

    expect(await getPointNumber(services)).toBe(2);
  });

  test('Previous stops at the first point', async () => {
    const services = await startGuidance();

    services.routeGuidance.selectPreviousPoint();

    expect(await getPointNumber(services)).toBe(1);
  });

  test('Previous leads from the finished state to the last point', async () => {
    const services = await startGuidance();
    await emitFixes(services, [100, 200, 300]);

    services.routeGuidance.selectPreviousPoint();

    expect(await getPointNumber(services)).toBe(3);
  });

  test('Previous is not undone while the pilot is still at that point', async () => {
    const services = await startGuidanceAtSecondPoint();
    services.routeGuidance.selectPreviousPoint();

    await emitFixes(services, [101, 109, 111, 112]);

    expect(await getPointNumber(services)).toBe(1);
  });

  test('a point selected with Previous counts once it is reached', async () => {
    const services = await startGuidance();
    services.routeGuidance.selectNextPoint();
    services.routeGuidance.selectPreviousPoint();

    await emitFixes(services, [50, 100]);

    expect(await getPointNumber(services)).toBe(2);
  });
});

describe('progress', () => {
  test('survives a restart', async () => {
    const services = await startGuidanceAtSecondPoint();

    expect(await getPointNumber(await restartApp(services))).toBe(2);
  });

  test.each([
    ['Set active', ({ routeGuidance, routeId }) => routeGuidance.activateRoute(routeId)],
    ['a new recording', ({ recorder }) => recorder.startRecording()],
  ])('resets on %s', async (_title, runAction) => {
    const services = await startGuidanceAtSecondPoint();

    await runAction(services);

    expect(await getPointNumber(services)).toBe(1);
  });

  test.each([
    ['an edit', ({ routeRepository, routeId }) => routeRepository.updateRoute(routeId, ROUTE)],
    ['a rename', ({ routeRepository, routeId }) => routeRepository.renameRoute(routeId, 'Crest')],
    ['a new route', ({ routeRepository }) => routeRepository.createRoute(ROUTE)],
  ])('survives %s', async (_title, runAction) => {
    const services = await startGuidanceAtSecondPoint();

    await runAction(services);

    expect(await getPointNumber(services)).toBe(2);
  });

  test('keeps its target when a point before it is deleted', async () => {
    const services = await startGuidanceAtSecondPoint();

    await services.routeRepository.updateRoute(services.routeId, {
      ...ROUTE,
      points: ROUTE.points.slice(1),
    });

    expect((await getGuidance(services)).target.lat).toBe(ROUTE.points[1].lat);
  });

  test('survives a recording that starts in the air', async () => {
    const services = await startGuidance();
    await emitFixes(services, range(70, 120));

    await services.recorder.startRecording();

    expect(await getPointNumber(services)).toBe(2);
  });

  test('resets for the next flight when a recording is finished on the ground', async () => {
    const services = await startGuidance();
    const flightId = await services.recorder.startRecording();
    await emitFixes(services, [100]);

    await services.recorder.finishFlight(flightId);

    expect(await getPointNumber(services)).toBe(1);
  });

  test('resets when a recording is finished 10 s after the landing', async () => {
    const services = await startGuidance();
    const flightId = await services.recorder.startRecording();
    await emitFixes(services, range(70, 120));
    const { lat, lon } = createFixAt(120);
    const standingFixes = range(120, 130).map((timeS) =>
      createFixAt(timeS, { lat, lon, speedMs: 0 }),
    );
    await emitFixesInRealTime(services.platform, standingFixes);

    await services.recorder.finishFlight(flightId);

    expect(await getPointNumber(services)).toBe(1);
  });

  test('survives a recording that is finished in the air', async () => {
    const services = await startGuidance();
    const flightId = await services.recorder.startRecording();
    await emitFixes(services, range(70, 120));

    await services.recorder.finishFlight(flightId);

    expect(await getPointNumber(services)).toBe(2);
  });

  test('advances inside a batch, so that its last fix measures the next point', async () => {
    const services = await startGuidance();
    await services.recorder.startRecording();
    services.platform.clock.advanceTime(150_000);
    const pointNumbers = [];
    services.live.addEventListener('fix', (_event, { navigation }) =>
      pointNumbers.push(navigation.target.pointNumber),
    );

    await services.fixProcessor.handleTaskFixes([80, 100, 120].map((timeS) => createFixAt(timeS)));

    expect(pointNumbers).toEqual([1, 2, 2]);
  });

  test('survives resuming an interrupted recording', async () => {
    const services = await startGuidance();
    const flightId = await services.recorder.startRecording();
    await emitFixes(services, [1, 100]);
    const restartedServices = await restartApp(services);

    await restartedServices.recorder.resumeFlight(flightId);

    expect(await getPointNumber(restartedServices)).toBe(2);
  });
});

describe('Go to', () => {
  async function startGoTo() {
    const services = await startGuidanceAtSecondPoint();
    await services.goTo.setDestination(LANDING_FIELD);
    return services;
  }

  test('replaces the target of the route', async () => {
    const services = await startGoTo();

    expect((await getGuidance(services)).target).toMatchObject({
      name: 'Landing field',
      pointNumber: null,
      distanceM: expect.closeTo(500),
    });
  });

  test('stays the target after the arrival', async () => {
    const services = await startGoTo();

    await emitFixes(services, [150, 170]);

    expect((await getGuidance(services)).target.name).toBe('Landing field');
  });

  test('plays one haptic on arrival', async () => {
    const services = await createTestServices();
    await services.goTo.setDestination(LANDING_FIELD);

    await emitFixes(services, [130, 149, 150]);

    expect(services.platform.haptics.getPlayedKinds()).toEqual(['success']);
  });

  test('survives a restart', async () => {
    const services = await restartApp(await startGoTo());

    expect((await getGuidance(services)).target.name).toBe('Landing field');
  });

  test('returns to the same route point when it is cancelled', async () => {
    const services = await startGoTo();

    await services.goTo.clearDestination();

    expect(await getPointNumber(services)).toBe(2);
  });

  test('ends when a route is set active', async () => {
    const services = await startGoTo();

    await services.routeGuidance.activateRoute(services.routeId);

    expect(await getPointNumber(services)).toBe(1);
  });
});
