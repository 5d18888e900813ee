import { range } from 'd3-array';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import {
  createTestServices,
  killApp,
  launchHeadless,
  restartApp,
} from '../../support/createTestServices';
import { createFixAt } from '../../support/fixes';
import { listStoredTimes, startTestRecording } from '../../support/recording';

const MINUTE_MILLIS = 60_000;
const HOUR_MILLIS = 3_600_000;
const DAY_MILLIS = 86_400_000;

/** Delivers a fix each second, with errorMillis added to its timestamp. */
async function emitFixes({ platform }, timesS, errorMillis = 0) {
  for (const fix of timesS.map((timeS) => createFixAt(timeS))) {
    await platform.location.emitFix({ ...fix, t: fix.t + errorMillis });
    platform.clock.advanceTime(1000);
  }
}

function shiftDeviceClock({ platform }, shiftMillis) {
  platform.clock.setTime(platform.clock.getTime() + shiftMillis);
}

function relaunchHeadless({ platform }) {
  killApp(platform, { keepsTask: true });
  return launchHeadless(platform);
}

describe('a device clock that jumps and takes the timestamps with it', () => {
  async function recordAcrossJump(jumpMillis) {
    const services = await startTestRecording();
    await emitFixes(services, [0, 1]);
    shiftDeviceClock(services, jumpMillis);
    await emitFixes(services, [2, 3], jumpMillis);
    return services;
  }

  test('back by an hour leaves the track in order', async () => {
    const services = await recordAcrossJump(-HOUR_MILLIS);

    expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1, 2, 3]);
  });

  test('back by an hour keeps the flight timer running', async () => {
    const { live } = await recordAcrossJump(-HOUR_MILLIS);

    expect(live.store.getState().trip.durationMillis).toBe(4000);
  });

  test('back by an hour stays corrected in a task without the UI', async () => {
    const services = await recordAcrossJump(-HOUR_MILLIS);
    const headless = relaunchHeadless(services);

    await emitFixes(headless, [4, 5], -HOUR_MILLIS);

    expect(await listStoredTimes(headless, services.flightId)).toEqual(range(6));
  });

  test('forward by two hours loses no point', async () => {
    const services = await recordAcrossJump(2 * HOUR_MILLIS);

    expect(await listStoredTimes(services, services.flightId)).toHaveLength(4);
  });

  test.each([-HOUR_MILLIS, 2 * HOUR_MILLIS])('by %d ms is reported', async (jumpMillis) => {
    const { fixProcessor } = await recordAcrossJump(jumpMillis);

    expect(fixProcessor.store.getState().hasClockJumped).toBe(true);
  });
});

describe.each([
  ['a day ahead', DAY_MILLIS],
  ['ten minutes ahead', 10 * MINUTE_MILLIS],
  ['from before the recording', -10 * MINUTE_MILLIS],
  ['from 1970', -TEST_START_TIME],
])('a timestamp %s', (_, errorMillis) => {
  test('in one fix drops only that fix', async () => {
    const services = await startTestRecording();
    await emitFixes(services, [0, 1]);

    await emitFixes(services, [2], errorMillis);
    await emitFixes(services, [3, 4]);

    expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1, 3, 4]);
  });

  test('in a series of fixes drops one fix at each end of the series', async () => {
    const services = await startTestRecording();
    await emitFixes(services, [0, 1]);

    await emitFixes(services, [2, 3, 4], errorMillis);
    await emitFixes(services, [5, 6, 7]);

    expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1, 3, 4, 6, 7]);
  });
});

describe.each([
  ['ahead of', 5 * MINUTE_MILLIS],
  ['behind', -5 * MINUTE_MILLIS],
])('with a device clock five minutes %s GPS time', (_, shiftMillis) => {
  async function recordThreeFixes() {
    const services = await createTestServices();
    shiftDeviceClock(services, shiftMillis);
    const flightId = await services.recorder.startRecording();
    await emitFixes(services, [0, 1, 2]);
    return { ...services, flightId };
  }

  test('the track has GPS time from its second fix on', async () => {
    const services = await recordThreeFixes();

    expect(await listStoredTimes(services, services.flightId)).toEqual([1, 2]);
  });

  test('the flight timer counts from the first point', async () => {
    const { live } = await recordThreeFixes();

    expect(live.store.getState().trip.durationMillis).toBe(2000);
  });

  test('the instruments continue after a timestamp from the future', async () => {
    const services = await recordThreeFixes();

    await emitFixes(services, [3], DAY_MILLIS);
    await emitFixes(services, [4]);

    expect(services.live.store.getState().flightState.fix.t).toBe(TEST_START_TIME + 4000);
  });

  test('a task without the UI stores its first fix', async () => {
    const services = await recordThreeFixes();
    const headless = relaunchHeadless(services);

    await emitFixes(headless, [3]);

    expect(await listStoredTimes(headless, services.flightId)).toEqual([1, 2, 3]);
  });

  test('a resumed flight keeps the length of its interruption', async () => {
    const killed = await recordThreeFixes();
    killed.platform.clock.advanceTime(10 * MINUTE_MILLIS);
    const services = await restartApp(killed);

    await services.recorder.resumeFlight(killed.flightId);
    await emitFixes(services, [603, 604]);

    expect((await listStoredTimes(services, killed.flightId)).at(-1)).toBe(604);
  });
});

test('the flight timer waits for the first fix', async () => {
  const { platform, live } = await startTestRecording();

  platform.clock.advanceTime(5 * MINUTE_MILLIS);

  expect(live.store.getState().trip.durationMillis).toBe(0);
});
