import { range } from 'd3-array';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import {
  createTestServices,
  killApp,
  launchHeadless,
  restartApp,
} from '../../support/createTestServices';
import { createFixAt, emitFixesInRealTime } from '../../support/fixes';
import { emitFixesAt, listStoredTimes, startTestRecording } from '../../support/recording';

describe('a full disk', () => {
  async function recordOntoFullDisk() {
    const services = await startTestRecording();
    await emitFixesAt(services, [0]);
    services.platform.disk.setFull(true);
    await emitFixesAt(services, [1, 2]);
    return services;
  }

  test('is reported as the cause', async () => {
    const { recorder } = await recordOntoFullDisk();

    expect(recorder.store.getState().writeFailure).toBe('storageFull');
  });

  test('loses no point once there is space again', async () => {
    const services = await recordOntoFullDisk();
    services.platform.disk.setFull(false);

    await emitFixesAt(services, [3]);

    expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1, 2, 3]);
  });

  test('makes the distance unknown instead of stale', async () => {
    const { live } = await recordOntoFullDisk();

    expect(live.store.getState().trip.distanceM).toBeNull();
  });

  test('loses no point when it lasts for ten minutes', async () => {
    const services = await recordOntoFullDisk();
    await emitFixesAt(services, range(3, 600));
    services.platform.disk.setFull(false);

    await services.recorder.finishFlight(services.flightId);

    expect(await listStoredTimes(services, services.flightId)).toEqual(range(600));
  });

  test('loses no point of a task without the UI when the user opens the app', async () => {
    const { platform, flightId } = await startTestRecording();
    killApp(platform, { keepsTask: true });
    const services = launchHeadless(platform);
    platform.disk.setFull(true);
    await emitFixesAt(services, [1, 60]);

    await services.startServices();
    platform.disk.setFull(false);
    await emitFixesAt(services, [61]);

    expect(await listStoredTimes(services, flightId)).toEqual([1, 60, 61]);
  });

  test('keeps the flight recording when Save fails', async () => {
    const { recorder, flightId } = await recordOntoFullDisk();

    await expect(recorder.finishFlight(flightId, 'Seegrube')).rejects.toThrow('disk is full');

    expect(recorder.store.getState().flight.id).toBe(flightId);
  });

  test('is logged once', async () => {
    const { platform } = await recordOntoFullDisk();

    expect(platform.logger.getErrors()).toHaveLength(1);
  });
});

describe('Record on a full disk', () => {
  async function startOnFullDisk(timesS) {
    const services = await createTestServices();
    services.platform.disk.setFull(true);
    const flightId = await services.recorder.startRecording();
    await emitFixesAt(services, timesS);
    return { ...services, flightId };
  }

  test('reports the cause at once', async () => {
    const { recorder } = await startOnFullDisk([]);

    expect(recorder.store.getState().writeFailure).toBe('storageFull');
  });

  test('runs the flight timer', async () => {
    const { live } = await startOnFullDisk([5, 6, 7]);

    expect(live.store.getState().trip.durationMillis).toBe(2000);
  });

  test('stores every point once there is space', async () => {
    const services = await startOnFullDisk([0, 1]);
    services.platform.disk.setFull(false);

    await emitFixesAt(services, [2]);

    expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1, 2]);
  });

  test('can be stopped before the first fix', async () => {
    const { recorder, flightId } = await startOnFullDisk([]);

    await recorder.finishFlight(flightId);

    expect(recorder.store.getState()).toMatchObject({ flight: null, writeFailure: null });
  });
});

test('Resume on a full disk stores every point once there is space', async () => {
  const killed = await startTestRecording();
  await emitFixesAt(killed, [0]);
  killed.platform.disk.setFull(true);
  const services = await restartApp(killed);
  await services.recorder.resumeFlight(killed.flightId);
  await emitFixesAt(services, [60, 61]);
  services.platform.disk.setFull(false);

  await services.recorder.finishFlight(killed.flightId);

  expect(await listStoredTimes(services, killed.flightId)).toEqual([0, 60, 61]);
});

describe('a permission revoked in flight', () => {
  async function changePermission({ backgroundTasks, platform }, permission) {
    platform.location.setAccess({ permission });
    platform.clock.advanceTime(10_000);
    await backgroundTasks.waitUntilIdle();
  }

  test('is reported', async () => {
    const services = await startTestRecording();

    await changePermission(services, 'denied');

    expect(services.locationAccess.store.getState().problem).toBe('permissionDenied');
  });

  test('lets the flight continue when it is granted again', async () => {
    const services = await startTestRecording();
    await emitFixesAt(services, [0]);
    await changePermission(services, 'denied');
    await changePermission(services, 'granted');

    await emitFixesAt(services, [21]);

    expect(await listStoredTimes(services, services.flightId)).toEqual([0, 21]);
  });
});

describe('a location task', () => {
  function rejectNextCall({ platform }, methodName) {
    jest.spyOn(platform.location, methodName).mockRejectedValueOnce(new Error('Task fault'));
  }

  test('that cannot start leaves no flight behind', async () => {
    const services = await createTestServices();
    rejectNextCall(services, 'startTask');

    await expect(services.recorder.startRecording()).rejects.toThrow('Task fault');

    expect((await services.flightRepository.listFlightPage()).flights).toEqual([]);
  });

  test('that cannot start leaves an interrupted flight resumable', async () => {
    const killed = await startTestRecording();
    const services = await restartApp(killed);
    rejectNextCall(services, 'startTask');

    await expect(services.recorder.resumeFlight(killed.flightId)).rejects.toThrow('Task fault');

    expect(services.recorder.store.getState().interruptedFlight.id).toBe(killed.flightId);
  });

  test('that cannot stop does not fail Save', async () => {
    const services = await startTestRecording();
    await emitFixesAt(services, [0]);
    rejectNextCall(services, 'stopTask');

    expect(await services.recorder.finishFlight(services.flightId)).toBe(services.flightId);
  });

  test('that could not stop is stopped at its next fix', async () => {
    const services = await startTestRecording();
    rejectNextCall(services, 'stopTask');
    await services.recorder.finishFlight(services.flightId);

    await emitFixesAt(services, [1]);

    expect(await services.platform.location.isTaskRegistered()).toBe(false);
  });

  test('whose registration cannot be read does not keep the app from starting', async () => {
    const killed = await startTestRecording();
    rejectNextCall(killed, 'isTaskRegistered');

    const { recorder } = await restartApp(killed, { keepsTask: true });

    expect(recorder.store.getState().interruptedFlight.id).toBe(killed.flightId);
  });
});

test('a position jump at rest does not raise the maximum speed', async () => {
  const { platform, recorder } = await startTestRecording();
  const jumpedFix = createFixAt(4, { t: TEST_START_TIME + 1000, speedMs: null });

  await emitFixesInRealTime(platform, [createFixAt(0, { speedMs: 0 }), jumpedFix]);

  expect(recorder.store.getState().flight.maxSpeedMs).toBe(0);
});

test('an instrument that throws does not stop the recording', async () => {
  const services = await startTestRecording();
  services.live.addEventListener('fix', () => {
    throw new Error('Instrument fault');
  });

  await emitFixesAt(services, [0, 1]);

  expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1]);
});
