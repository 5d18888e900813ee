import { range } from 'd3-array';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { emitFixesInRealTime } from '../../support/fixes';
import { listStoredTimes } from '../../support/recording';

const WAIT = [STAND, 30];
const WALK = [{ ...STAND, airspeedMs: 1.3 }, 300];
const LAUNCH = [GLIDE, 40];
const CABLE_CAR = [{ ...GLIDE, airspeedMs: 6, climbMs: 2.5 }, 140];

/** Delivers the fixes, and after each one waits for the recorder's queue. */
async function emitFixes(services, fixes) {
  for (const fix of fixes) {
    await emitFixesInRealTime(services.platform, [fix]);
    await services.recorder.restartTask();
  }
}

async function flyManeuvers(maneuvers, settings) {
  const services = await createTestServices({ settings });
  await emitFixes(services, simulateManeuvers(maneuvers));
  return services;
}

const getFlight = ({ recorder }) => recorder.store.getState().flight;
const getPrompt = ({ flightPhase }) => flightPhase.store.getState().prompt;

test('a takeoff records from two minutes before it', async () => {
  const services = await flyManeuvers([WALK, LAUNCH]);

  const timesS = await listStoredTimes(services, getFlight(services).id);

  expect(timesS[0]).toBeCloseTo(181, -1);
});

test('a takeoff loses no point between the watcher and the task', async () => {
  const services = await flyManeuvers([WALK, LAUNCH]);

  const timesS = await listStoredTimes(services, getFlight(services).id);

  expect(timesS.slice(-39)).toEqual(range(302, 341));
});

test('a takeoff that starts the recording shows no reminder', async () => {
  expect(getPrompt(await flyManeuvers([WAIT, LAUNCH]))).toBeNull();
});

test('a launch that is confirmed only by a later thermal is recorded from its start', async () => {
  const services = await flyManeuvers([WAIT, [{ ...GLIDE, climbMs: 0 }, 300], [CIRCLE, 40]]);

  expect(await listStoredTimes(services, getFlight(services).id)).toContain(35);
});

test.each([
  ['the switch is off', { recordOnTakeoff: false }],
  ['the transport is a bike', { transport: 'bike' }],
])('a takeoff starts nothing if %s', async (_, settings) => {
  expect(getFlight(await flyManeuvers([WAIT, LAUNCH], settings))).toBeNull();
});

test('a cable car starts nothing', async () => {
  expect(getFlight(await flyManeuvers([WAIT, CABLE_CAR]))).toBeNull();
});

test('a takeoff that stays unconfirmed for two minutes shows the reminder', async () => {
  expect(getPrompt(await flyManeuvers([WAIT, CABLE_CAR]))).toBe('takeoff');
});

test('Record in the air includes the flight so far', async () => {
  const services = await flyManeuvers([WAIT, LAUNCH], { recordOnTakeoff: false });

  const flightId = await services.flightPhase.startRecording();

  expect(await listStoredTimes(services, flightId)).toContain(35);
});

test('a recording that the pilot stopped in the air does not start again', async () => {
  const services = await flyManeuvers([WAIT, LAUNCH]);
  await services.recorder.finishFlight(getFlight(services).id);

  await emitFixes(services, simulateManeuvers([WAIT, LAUNCH, [CIRCLE, 60]]).slice(70));

  expect(getFlight(services)).toBeNull();
});

test('the next launch is recorded although the landing before it was not seen', async () => {
  const services = await flyManeuvers([WAIT, LAUNCH]);
  await services.recorder.finishFlight(getFlight(services).id);
  const fixes = simulateManeuvers([WAIT, LAUNCH, [STAND, 3600], [CIRCLE, 60]]);

  await emitFixes(services, fixes.slice(-65));

  expect(getFlight(services)).not.toBeNull();
});

test('a takeoff whose task cannot start shows the reminder', async () => {
  const services = await createTestServices();
  jest.spyOn(services.platform.location, 'startTask').mockRejectedValue(new Error('Task fault'));

  await emitFixes(services, simulateManeuvers([WAIT, LAUNCH]));

  expect(getPrompt(services)).toBe('takeoff');
});

describe('after a restart in the air', () => {
  async function restartInFlight() {
    const killed = await flyManeuvers([WAIT, LAUNCH]);
    const services = await restartApp(killed);
    await emitFixes(services, simulateManeuvers([WAIT, [GLIDE, 140]]).slice(130));
    return { ...services, flightId: getFlight(killed).id };
  }

  test('the same flight continues from the first fix', async () => {
    const services = await restartInFlight();

    const timesS = await listStoredTimes(services, services.flightId);

    expect(timesS.slice(-41)).toEqual([70, ...range(131, 171)]);
  });

  test('the position of the restart is not taken for the launch', async () => {
    const { live } = await restartInFlight();

    expect(live.store.getState().phase).toMatchObject({ isInFlight: true, takeoff: null });
  });
});
