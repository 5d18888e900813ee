import { createTestServices } from '../../support/createTestServices';
import { createFix, createFixAt } from '../../support/fixes';

test.each([
  [{ permission: 'denied' }, 'permissionDenied'],
  [{ isPrecise: false }, 'approximate'],
  [{ areServicesEnabled: false }, 'servicesOff'],
  [{ hasGps: false }, 'noGps'],
])('access %j is reported as %s on return to the foreground', async (access, expectedProblem) => {
  const { platform, locationAccess } = await createTestServices();
  platform.location.setAccess(access);

  await platform.appState.setActive(true);

  expect(locationAccess.store.getState().problem).toBe(expectedProblem);
});

test('the instruments get fixes without a recording', async () => {
  const { platform, live } = await createTestServices();

  await platform.location.emitFix(createFix({ gpsAltM: 2396 }));

  expect(live.store.getState().flightState.altitudeM).toBe(2396);
});

test('a cached position is not shown on return to the foreground', async () => {
  const { platform, live } = await createTestServices();
  await platform.location.emitFix(createFixAt(0));
  await platform.appState.setActive(false);
  platform.clock.advanceTime(600_000);
  await platform.appState.setActive(true);

  await platform.location.emitFix(createFixAt(1));

  expect(live.store.getState().flightState.fix).toBeNull();
});

test('the signal is lost 6 s after the last fix', async () => {
  const { platform, sensorInput } = await createTestServices();
  await platform.location.emitFix(createFix());

  platform.clock.advanceTime(6000);

  expect(sensorInput.store.getState().signal).toBe('lost');
});

test('the search times out after two minutes without any fix', async () => {
  const { platform, sensorInput } = await createTestServices();

  platform.clock.advanceTime(121_000);

  expect(sensorInput.store.getState().signal).toBe('timedOut');
});
