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

describe('on return from another app', () => {
  async function returnAfterOneMinute() {
    const services = await createTestServices();
    const { appState, clock, location } = services.platform;
    await location.emitFix(createFix());
    await appState.setActive(false);
    clock.advanceTime(60_000);
    await appState.setActive(true);
    return services;
  }

  test('the signal is being searched, not lost', async () => {
    const { sensorInput } = await returnAfterOneMinute();

    expect(sensorInput.store.getState().signal).toBe('searching');
  });

  test('the signal is lost after 10 s without a fix', async () => {
    const { platform, sensorInput } = await returnAfterOneMinute();

    platform.clock.advanceTime(10_000);

    expect(sensorInput.store.getState().signal).toBe('lost');
  });
});

test('a fix clears the report that location services are off', async () => {
  const { platform, locationAccess, recorder } = await createTestServices();
  await recorder.startRecording();
  platform.location.setAccess({ areServicesEnabled: false });
  await locationAccess.refreshAccess();
  platform.location.setAccess({ areServicesEnabled: true });

  await platform.location.emitFix(createFix());

  expect(locationAccess.store.getState().problem).toBeNull();
});
