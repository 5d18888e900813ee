import { GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { createTestServices } from '../../support/createTestServices';
import { emitFixesInRealTime } from '../../support/fixes';
import { startTestRecording } from '../../support/recording';

const TAKEOFF = [GLIDE, 40];
const LANDING = [STAND, 40];

async function emitManeuvers({ backgroundTasks, platform }, ...maneuvers) {
  await backgroundTasks.waitUntilIdle();
  await emitFixesInRealTime(platform, simulateManeuvers(maneuvers));
}

function getPrompt({ flightPhase }) {
  return flightPhase.store.getState().prompt;
}

describe('a takeoff with automatic recording off', () => {
  let services;

  beforeEach(async () => {
    services = await createTestServices({ settings: { recordOnTakeoff: false } });
  });

  test('shows the reminder', async () => {
    await emitManeuvers(services, TAKEOFF);

    expect(getPrompt(services)).toBe('takeoff');
  });

  test('vibrates once', async () => {
    await emitManeuvers(services, TAKEOFF);

    expect(services.platform.haptics.getPlayedKinds()).toEqual(['warning']);
  });

  test('ends the reminder when the recording starts', async () => {
    await emitManeuvers(services, TAKEOFF);

    await services.recorder.startRecording();

    expect(getPrompt(services)).toBeNull();
  });

  test('ends the reminder at the landing', async () => {
    await emitManeuvers(services, TAKEOFF, LANDING);

    expect(getPrompt(services)).toBeNull();
  });

  test('does not repeat a dismissed reminder', async () => {
    await emitManeuvers(services, TAKEOFF);

    services.flightPhase.dismissPrompt();
    await emitFixesInRealTime(services.platform, simulateManeuvers([[GLIDE, 100]]).slice(40));

    expect(getPrompt(services)).toBeNull();
  });

  test('ends the reminder when ground transport is selected', async () => {
    await emitManeuvers(services, TAKEOFF);

    await services.settings.updateSettings({ transport: 'car' });

    expect(getPrompt(services)).toBeNull();
  });

  test('shows nothing for ground transport', async () => {
    await services.settings.updateSettings({ transport: 'bike' });

    await emitManeuvers(services, TAKEOFF);

    expect(getPrompt(services)).toBeNull();
  });
});

describe('during a recording', () => {
  let services;

  beforeEach(async () => {
    services = await startTestRecording();
  });

  test('a takeoff shows nothing', async () => {
    await emitManeuvers(services, TAKEOFF);

    expect(getPrompt(services)).toBeNull();
  });

  test('a landing suggests Stop', async () => {
    await emitManeuvers(services, TAKEOFF, LANDING);

    expect(getPrompt(services)).toBe('landing');
  });

  test('a landing does not stop the recording', async () => {
    await emitManeuvers(services, TAKEOFF, LANDING);

    expect(services.recorder.store.getState().flight.state).toBe('recording');
  });

  test('another takeoff withdraws the suggestion', async () => {
    await emitManeuvers(services, TAKEOFF, LANDING, TAKEOFF);

    expect(getPrompt(services)).toBeNull();
  });

  test('hovering high above known terrain is no landing', async () => {
    // The fake tile host serves flat terrain at 600 m.
    const bbox = [11.37, 47.3, 11.39, 47.32];
    await services.tileStore.downloadRegion({
      name: 'Launch',
      sourceId: 'topplusopen',
      bbox,
      minZoom: 8,
      maxZoom: 8,
    });
    await emitManeuvers(services, TAKEOFF);
    await services.backgroundTasks.waitUntilIdle();

    await emitFixesInRealTime(services.platform, simulateManeuvers([TAKEOFF, LANDING]).slice(40));

    expect(getPrompt(services)).toBeNull();
  });
});
