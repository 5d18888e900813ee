import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createTestServices, flushPromises } from '../../support/createTestServices';
import { createFixAt } from '../../support/fixes';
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

  test('keeps the flight recording when Save fails', async () => {
    const { recorder, flightId } = await recordOntoFullDisk();

    await expect(recorder.finishFlight(flightId, 'Seegrube')).rejects.toThrow('disk is full');

    expect(recorder.store.getState().flight.id).toBe(flightId);
  });

  test('leaves no task running when Record fails', async () => {
    const { platform, recorder } = await createTestServices();
    platform.disk.setFull(true);

    await expect(recorder.startRecording()).rejects.toThrow('disk is full');

    expect(await platform.location.isTaskRegistered()).toBe(false);
  });
});

describe('a permission revoked in flight', () => {
  async function changePermission({ platform }, permission) {
    platform.location.setAccess({ permission });
    platform.clock.advanceTime(10_000);
    await flushPromises();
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

describe('a clock that jumps', () => {
  async function recordAcrossJump(jumpMillis) {
    const services = await startTestRecording();
    await emitFixesAt(services, [0, 1]);
    for (const timeS of [2, 3]) {
      const t = TEST_START_TIME + timeS * 1000 + jumpMillis;
      services.platform.clock.advanceTime(1000);
      services.platform.clock.setTime(t);
      await services.platform.location.emitFix(createFixAt(timeS, { t }));
    }
    return services;
  }

  test('back by an hour leaves the track in order', async () => {
    const services = await recordAcrossJump(-3_600_000);

    expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1, 2, 3]);
  });

  test('back by an hour keeps the flight timer running', async () => {
    const { readings } = await recordAcrossJump(-3_600_000);

    expect(readings.store.getState().trip.durationMillis).toBe(3000);
  });

  test('forward by two hours loses no point', async () => {
    const services = await recordAcrossJump(7_200_000);

    expect(await listStoredTimes(services, services.flightId)).toHaveLength(4);
  });

  test.each([-3_600_000, 7_200_000])('by %d ms is reported', async (jumpMillis) => {
    const { fixProcessor } = await recordAcrossJump(jumpMillis);

    expect(fixProcessor.store.getState().hasClockJumped).toBe(true);
  });
});

test('an instrument that throws does not stop the recording', async () => {
  const services = await startTestRecording();
  services.instruments.addFixListener(() => {
    throw new Error('Instrument fault');
  });

  await emitFixesAt(services, [0, 1]);

  expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1]);
});
