import { exportBackup, restoreBackup } from '../../support/backup';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { emitFixesAt } from '../../support/recording';
import { createPointAt } from '../../support/routes';

// The test flight goes north at 10 m/s, so it is abeam the first point after 100 s.
describe('a point 300 m to the side, after a kill', () => {
  const ROUTE_ASIDE = {
    name: 'Valley',
    points: [createPointAt(1000, 300), createPointAt(5000), createPointAt(9000)],
  };

  async function recordFlight(timesS) {
    const services = await createTestServices();
    const routeId = await services.routeRepository.createRoute(ROUTE_ASIDE);
    await services.routeGuidance.activateRoute(routeId);
    await services.recorder.startRecording();
    await services.backgroundTasks.waitUntilIdle();
    await emitFixesAt(services, timesS);
    await services.backgroundTasks.waitUntilIdle();
    return services;
  }

  async function getProgressAfterKill(services, timesS = []) {
    await services.backgroundTasks.waitUntilIdle();
    const restartedServices = await restartApp(services, { keepsTask: true });
    await restartedServices.backgroundTasks.waitUntilIdle();
    await emitFixesAt(restartedServices, timesS);
    return restartedServices.live.store.getState().navigation.progress;
  }

  test('is still offered, with its distance', async () => {
    const services = await recordFlight([90, 100, 150, 250]);

    expect(await getProgressAfterKill(services, [251])).toMatchObject({
      hasPassed: true,
      closestM: expect.closeTo(300, 0),
    });
  });

  test('is offered if the pilot left it while the app was not running', async () => {
    const services = await recordFlight([90, 100]);

    expect((await getProgressAfterKill(services, [250])).hasPassed).toBe(true);
  });

  test('is not offered again if the pilot has kept it', async () => {
    const services = await recordFlight([90, 100, 150]);

    services.routeGuidance.keepPassedPoint();

    expect((await getProgressAfterKill(services, [151, 160, 190])).hasPassed).toBe(false);
  });

  test('does not make the next point passed', async () => {
    const services = await recordFlight([90, 100, 150]);

    services.routeGuidance.selectNextPoint();

    expect(await getProgressAfterKill(services)).toMatchObject({
      targetIndex: 1,
      hasPassed: false,
    });
  });

  test('is not offered if the route was restarted', async () => {
    const services = await recordFlight([90, 100, 150]);

    services.routeGuidance.restartRoute();

    expect((await getProgressAfterKill(services)).hasPassed).toBe(false);
  });

  test('is not offered if its stored approach is damaged', async () => {
    const services = await recordFlight([90, 100, 150]);

    await services.database.runStatement('UPDATE routes SET approachJson = ?', ['{"hasPassed":1}']);

    expect((await getProgressAfterKill(services)).hasPassed).toBe(false);
  });

  test('is not offered on a phone that restores a backup', async () => {
    const backupBytes = await exportBackup(await recordFlight([90, 100, 150]));
    const phone = await createTestServices();

    await restoreBackup(phone, backupBytes);

    expect(await phone.routeRepository.listRoutes()).toMatchObject([{ approach: null }]);
  });
});
