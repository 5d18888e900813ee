import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { killApp, launchHeadless, restartApp } from '../../support/createTestServices';
import { emitFixesAt, listStoredTimes, startTestRecording } from '../../support/recording';

async function recordThreeSeconds() {
  const services = await startTestRecording();
  await emitFixesAt(services, [0, 1, 2]);
  return services;
}

describe('after a kill', () => {
  test('the flight is interrupted and ends at its last point', async () => {
    const killed = await recordThreeSeconds();
    killed.platform.clock.advanceTime(600_000);

    const { recorder } = await restartApp(killed);

    expect(recorder.store.getState().interruptedFlight).toMatchObject({
      state: 'interrupted',
      endedAt: TEST_START_TIME + 2000,
      pointCount: 3,
    });
  });

  test('Resume appends to the same flight', async () => {
    const killed = await recordThreeSeconds();
    const services = await restartApp(killed);

    await services.recorder.resumeFlight(killed.flightId);
    await emitFixesAt(services, [90, 91]);

    expect(await listStoredTimes(services, killed.flightId)).toEqual([0, 1, 2, 90, 91]);
  });

  test('Resume shows the stored track', async () => {
    const killed = await recordThreeSeconds();
    const { backgroundTasks, recorder, live } = await restartApp(killed);

    await recorder.resumeFlight(killed.flightId);
    await backgroundTasks.waitUntilIdle();

    expect(live.store.getState().track.livePoints).toHaveLength(3);
  });

  test('Finish keeps the points', async () => {
    const killed = await recordThreeSeconds();
    const { recorder, flightRepository } = await restartApp(killed);

    await recorder.finishFlight(killed.flightId);

    expect(await flightRepository.getFlight(killed.flightId)).toMatchObject({
      state: 'finished',
      pointCount: 3,
    });
  });

  test('Resume after Finish does not open the flight again', async () => {
    const killed = await recordThreeSeconds();
    const { recorder } = await restartApp(killed);

    await recorder.finishFlight(killed.flightId);
    await recorder.resumeFlight(killed.flightId);

    expect(recorder.store.getState().flight).toBeNull();
  });

  test('Record resumes the flight within 30 minutes', async () => {
    const killed = await recordThreeSeconds();
    killed.platform.clock.advanceTime(30 * 60_000);
    const { recorder } = await restartApp(killed);

    expect(await recorder.startRecording()).toBe(killed.flightId);
  });

  test('Record with another transport starts a new flight', async () => {
    const killed = await recordThreeSeconds();
    const { recorder, settings } = await restartApp(killed);
    await settings.updateSettings({ transport: 'car' });

    expect(await recorder.startRecording()).not.toBe(killed.flightId);
  });

  test.each([
    [180, true],
    [181, false],
  ])('Resume after %d minutes records: %s', async (minuteCount, isRecording) => {
    const killed = await recordThreeSeconds();
    killed.platform.clock.advanceTime(minuteCount * 60_000);
    const { recorder } = await restartApp(killed);

    await recorder.resumeFlight(killed.flightId);

    expect(recorder.store.getState().flight !== null).toBe(isRecording);
  });

  test('Record after 31 minutes leaves the interrupted flight as it was', async () => {
    const killed = await recordThreeSeconds();
    killed.platform.clock.advanceTime(31 * 60_000);
    const services = await restartApp(killed);

    const flightId = await services.recorder.startRecording();
    await emitFixesAt(services, [1900, 1901]);
    await services.recorder.finishFlight(flightId);

    expect(services.recorder.store.getState().interruptedFlight).toMatchObject({
      id: killed.flightId,
      pointCount: 3,
    });
  });

  test('deleting the interrupted flight withdraws the offer to resume it', async () => {
    const killed = await recordThreeSeconds();
    const { backgroundTasks, recorder, flightRepository } = await restartApp(killed);

    await flightRepository.deleteFlight(killed.flightId);
    await backgroundTasks.waitUntilIdle();

    expect(recorder.store.getState().interruptedFlight).toBeNull();
  });

  test('the app starts on a full disk and still offers the flight', async () => {
    const killed = await recordThreeSeconds();
    killed.platform.disk.setFull(true);

    const { recorder } = await restartApp(killed);

    expect(recorder.store.getState().interruptedFlight.id).toBe(killed.flightId);
  });
});

describe('when the task outlives the UI', () => {
  test('the recording continues if its last fix is under 30 s old', async () => {
    const killed = await recordThreeSeconds();
    killed.platform.clock.advanceTime(29_000);

    const { recorder } = await restartApp(killed, { keepsTask: true });

    expect(recorder.store.getState().flight.id).toBe(killed.flightId);
  });

  test('the recording is interrupted if its last fix is 30 s old', async () => {
    const killed = await recordThreeSeconds();
    killed.platform.clock.advanceTime(30_000);

    const { recorder } = await restartApp(killed, { keepsTask: true });

    expect(recorder.store.getState().interruptedFlight.id).toBe(killed.flightId);
  });

  test('the task appends to the flight', async () => {
    const { platform, flightId } = await recordThreeSeconds();
    killApp(platform, { keepsTask: true });
    const headless = launchHeadless(platform);

    await emitFixesAt(headless, [300, 301]);

    expect(await listStoredTimes(headless, flightId)).toEqual([0, 1, 2, 300, 301]);
  });

  test('a task that stays in memory also stops after an hour without a fix', async () => {
    const { platform } = await recordThreeSeconds();
    killApp(platform, { keepsTask: true });

    await emitFixesAt(launchHeadless(platform), [3, 3604]);

    expect(await platform.location.isTaskRegistered()).toBe(false);
  });

  test('the task stops itself after an hour without a fix', async () => {
    const { platform } = await recordThreeSeconds();
    killApp(platform, { keepsTask: true });

    await emitFixesAt(launchHeadless(platform), [3603]);

    expect(await platform.location.isTaskRegistered()).toBe(false);
  });
});

test('a relaunch in the background keeps appending to the flight', async () => {
  const { platform, flightId } = await recordThreeSeconds();
  killApp(platform, { keepsTask: true });
  await platform.appState.setActive(false);
  platform.clock.advanceTime(120_000);
  const relaunched = launchHeadless(platform);

  // In the background this does not resolve, because the recovery waits for the foreground.
  relaunched.startServices();
  await platform.clock.advanceTimeAsync(0);
  await emitFixesAt(relaunched, [300]);

  expect(await listStoredTimes(relaunched, flightId)).toEqual([0, 1, 2, 300]);
});
