import { parseOpenAir } from '../../../src/formats/openair/parseOpenAir';
import { createTestServices, killApp, launchHeadless } from '../../support/createTestServices';
import { createFixAt } from '../../support/fixes';
import { emitFixesAt, startTestRecording } from '../../support/recording';
import { createPointAt } from '../../support/routes';

const HOUR_MILLIS = 3_600_000;
const CONTROL_ZONE = 'AC CTR\nAN Launch CTR\nAL GND\nAH FL100\nV X=47:18:00 N 011:22:00 E\nDC 5';

function throwError() {
  throw new Error('Simulated fault');
}

async function startInsideAirspace() {
  const services = await startTestRecording();
  const { airspaces } = parseOpenAir(CONTROL_ZONE);
  await services.airspaceLibrary.saveFile('zone.txt', airspaces);
  return services;
}

test('a recorded fix is published once', async () => {
  const services = await startInsideAirspace();
  await emitFixesAt(services, [0]);
  const listener = jest.fn();
  services.live.store.subscribe(listener);

  await services.fixProcessor.handleTaskFixes([createFixAt(1)]);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the first state with a position already has its airspace warning', async () => {
  const services = await startInsideAirspace();
  const states = [];
  services.live.store.subscribe((state) => states.push(state));

  await emitFixesAt(services, [0]);

  expect(states.find(({ flightState }) => flightState.fix).airspace.warnings).toHaveLength(1);
});

test('a subscriber that throws does not keep the state from the next one', async () => {
  const services = await startInsideAirspace();
  const statuses = [];
  services.live.store.subscribe(throwError);
  services.live.store.subscribe(({ airspace }) => statuses.push(airspace.status));

  await emitFixesAt(services, [0]);

  expect(statuses).toContain('active');
});

describe('when a step throws', () => {
  async function failTerrainStep() {
    const services = await startInsideAirspace();
    jest.spyOn(services.terrain, 'getElevation').mockImplementation(throwError);
    await emitFixesAt(services, [0]);
    return services;
  }

  test('it stays failed through samples that it ignores', async () => {
    const { live, platform } = await failTerrainStep();

    platform.clock.advanceTime(2000);

    expect(Object.keys(live.store.getState().failedSteps)).toEqual(['groundElevationM']);
  });

  test('the later steps still run', async () => {
    const { live } = await failTerrainStep();

    expect(live.store.getState().airspace.warnings).toHaveLength(1);
  });

  test('it recovers with the next fix that succeeds', async () => {
    const services = await failTerrainStep();
    services.terrain.getElevation.mockRestore();

    await emitFixesAt(services, [1]);

    expect(services.live.store.getState().failedSteps).toEqual({});
  });

  test('airspace is not reported as active', async () => {
    const services = await startInsideAirspace();
    services.airspaceLibrary.store.setState({
      index: { airspaces: [], listCandidates: throwError },
    });

    await emitFixesAt(services, [0]);

    expect(services.live.store.getState().airspace.status).toBe('failed');
  });
});

describe('after a launch without the UI', () => {
  async function relaunchHeadless({ platform }) {
    killApp(platform, { keepsTask: true });
    const services = launchHeadless(platform);
    await emitFixesAt(services, [1]);
    await services.airspaceLibrary.getLoadedState();
    return services;
  }

  test('airspace warns', async () => {
    const { live } = await relaunchHeadless(await startInsideAirspace());

    expect(live.store.getState().airspace.warnings).toHaveLength(1);
  });

  test('the first fix measures the Go to destination', async () => {
    const services = await startTestRecording();
    await services.goTo.setDestination(createPointAt(1010));

    const { live } = await relaunchHeadless(services);

    expect(live.store.getState().navigation.target.distanceM).toBeCloseTo(1000, 0);
  });
});

test('a QNH that was current when the recording started does not expire during it', async () => {
  const services = await createTestServices();
  const { clock } = services.platform;
  await services.settings.updateSettings({ qnhSetAt: clock.getTime() - 11.5 * HOUR_MILLIS });
  await services.recorder.startRecording();
  const t = clock.getTime() + HOUR_MILLIS;

  services.live.addSample({ type: 'pressure', source: 'phone', t, pressureHpa: 800 });

  expect(services.live.store.getState().flightState.altitudeSource).toBe('baro');
});
