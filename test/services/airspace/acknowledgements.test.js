import {
  createServicesWithAirspace,
  flyPath,
  flyTo,
  hoverAt,
  takeOff,
} from '../../support/airspaceFlights';
import { restartApp } from '../../support/createTestServices';

const FAR = { x: -1500 };
const NEAR = { x: -400 };
const INSIDE = { x: 400 };

const getAirspaceState = ({ live }) => live.store.getState().airspace;
const listAlertNames = (services) =>
  getAirspaceState(services).alerts.map(({ airspace }) => airspace.name);

function getFirstAlert(services) {
  const [{ airspace, level }] = getAirspaceState(services).alerts;
  return { airspaceId: airspace.id, level };
}

const pressOk = (services) => services.airspaceMonitor.acknowledgeWarning(getFirstAlert(services));

async function createWarnedServices(location, boxes = [{}]) {
  const services = await createServicesWithAirspace(boxes);
  await takeOff(services);
  await flyTo(services, location, 5);
  return services;
}

describe('OK', () => {
  test('holds for as long as the pilot stays near', async () => {
    const services = await createWarnedServices(NEAR);
    pressOk(services);

    expect(await flyTo(services, NEAR, 400)).toBeNull();
  });

  test('ends when the pilot has left', async () => {
    const services = await createWarnedServices(NEAR);
    pressOk(services);
    await flyTo(services, FAR, 40);

    expect(await flyTo(services, NEAR)).toBe('near');
  });

  test('holds across a circle that leaves the margin', async () => {
    const services = await createWarnedServices(NEAR);
    pressOk(services);
    await flyTo(services, { x: -800 }, 40);

    expect(await flyTo(services, NEAR)).toBeNull();
  });

  test('on "near" never hides "inside"', async () => {
    const services = await createWarnedServices(NEAR);
    pressOk(services);

    expect(await flyTo(services, INSIDE)).toBe('inside');
  });

  test('on "near" minutes ago does not hide an entry 30 s ahead', async () => {
    const services = await createWarnedServices({ x: -490 });
    pressOk(services);
    await flyTo(services, { x: -490 }, 130);

    const levels = await flyPath(services, {
      durationS: 20,
      getLocation: (timeS) => ({ x: -490 + 10 * timeS }),
    });

    expect(levels.at(-1)).toBe('near');
  });

  test('on "inside" covers the "near" on the way out', async () => {
    const services = await createWarnedServices(INSIDE);
    pressOk(services);

    expect(await flyTo(services, NEAR, 10)).toBeNull();
  });

  test('on "inside" does not hide a second entry minutes later', async () => {
    const services = await createWarnedServices(INSIDE);
    pressOk(services);
    await flyTo(services, NEAR, 130);

    expect(await flyTo(services, INSIDE)).toBe('inside');
  });

  test('on an uncertain warning does not hide a certain one', async () => {
    const services = await createWarnedServices({ ...INSIDE, altitudeM: null }, [
      { floor: '1500m' },
    ]);
    pressOk(services);

    expect(await flyTo(services, INSIDE)).toBe('inside');
  });

  test('does not count if the level rose before the tap', async () => {
    const services = await createWarnedServices(NEAR);
    const seenAlert = getFirstAlert(services);
    await flyTo(services, INSIDE);

    services.airspaceMonitor.acknowledgeWarning(seenAlert);

    expect(getFirstAlert(services).level).toBe('inside');
  });

  test('covers airspaces that are stacked', async () => {
    const services = await createWarnedServices(NEAR, [{ ceiling: '2050m' }, { floor: '2050m' }]);

    pressOk(services);

    expect(listAlertNames(services)).toEqual([]);
  });

  test('does not cover an airspace on the other side', async () => {
    const services = await createWarnedServices(NEAR, [
      {},
      { name: 'WEST', westM: -1200, eastM: -850 },
    ]);

    pressOk(services);

    expect(listAlertNames(services)).toEqual(['WEST']);
  });

  test('on a control zone holds while the pilot is in the TMA on top of it', async () => {
    const services = await createWarnedServices(INSIDE, [
      { cls: 'CTR', ceiling: '2050m' },
      { floor: '2050m' },
    ]);
    pressOk(services);
    await flyTo(services, { ...INSIDE, y: 3000, altitudeM: 2400 });
    pressOk(services);

    expect(await flyTo(services, INSIDE)).toBeNull();
  });
});

describe('a mute for the day', () => {
  async function createMutedServices() {
    const services = await createWarnedServices(NEAR);
    await services.airspaceMonitor.muteForToday(getFirstAlert(services));
    return services;
  }

  test('on "near" never hides "inside"', async () => {
    expect(await flyTo(await createMutedServices(), INSIDE)).toBe('inside');
  });

  test('holds after an OK on "inside"', async () => {
    const services = await createMutedServices();
    await flyTo(services, INSIDE);
    pressOk(services);
    await flyTo(services, FAR, 400);

    expect(await flyTo(services, NEAR)).toBeNull();
  });

  test('survives a restart', async () => {
    const services = await restartApp(await createMutedServices());
    await services.airspaceLibrary.getLoadedState();

    await hoverAt(services, NEAR);

    expect(getAirspaceState(services)).toMatchObject({ warnings: [{ level: 'near' }], alerts: [] });
  });

  test('ends at midnight', async () => {
    const services = await createMutedServices();

    services.platform.clock.setTime(Date.UTC(2026, 4, 24));

    expect(await flyTo(services, NEAR)).toBe('near');
  });
});

describe('on the ground', () => {
  test('an airspace is a notice without vibration', async () => {
    const services = await createServicesWithAirspace([{}]);

    const level = await hoverAt(services, INSIDE, 5);

    expect([level, services.platform.haptics.getPlayedKinds()]).toEqual(['inside', []]);
  });

  test('a glider that rises without ground speed is not on the ground', async () => {
    const services = await createServicesWithAirspace([{ floor: '2200m' }]);

    await flyPath(services, {
      durationS: 120,
      getLocation: (timeS) => ({ ...INSIDE, altitudeM: 2000 + timeS }),
    });

    expect(services.platform.haptics.getPlayedKinds()).toContain('warning');
  });

  test('a dismissed notice does not silence the alarm after takeoff', async () => {
    const services = await createServicesWithAirspace([{ westM: -5000 }]);
    await hoverAt(services, { x: -1500, y: -600, altitudeM: 2060 }, 5);
    pressOk(services);

    expect((await takeOff(services)).at(-1)).toBe('inside');
  });
});

describe('in flight', () => {
  const countWarningHaptics = ({ platform }) =>
    platform.haptics.getPlayedKinds().filter((kind) => kind === 'warning').length;

  async function createScreenOffServices() {
    const services = await createWarnedServices(FAR);
    await services.recorder.startRecording();
    await services.platform.appState.setActive(false);
    return services;
  }

  test('"near" and "inside" vibrate once each', async () => {
    const services = await createWarnedServices(FAR);
    const takeoffHapticCount = countWarningHaptics(services);

    await flyTo(services, NEAR, 3);
    await flyTo(services, INSIDE, 3);

    expect(countWarningHaptics(services) - takeoffHapticCount).toBe(2);
  });

  test('with the screen off, a new warning is one notification', async () => {
    const services = await createScreenOffServices();

    await flyTo(services, NEAR, 5);

    expect(services.platform.notifications.listDeliveredNotifications()).toMatchObject([
      {
        title: expect.stringMatching(/^Airspace 7\d\d\sm away$/),
        body: expect.stringMatching(/^BOX, Class D/),
      },
    ]);
  });

  test('with the screen off, circling near an edge does not notify with each turn', async () => {
    const services = await createScreenOffServices();
    const getLocation = (timeS) => {
      const angleRad = (2 * Math.PI * timeS) / 24;
      return { x: 40 * Math.sin(angleRad) - 250, y: 40 * Math.cos(angleRad) };
    };

    await flyPath(services, { durationS: 200, getLocation });

    expect(services.platform.notifications.listDeliveredNotifications().length).toBeLessThan(3);
  });

  test('the notification is dismissed when the warning ends', async () => {
    const services = await createScreenOffServices();
    await flyTo(services, NEAR, 5);

    await flyTo(services, FAR, 40);

    expect(services.platform.notifications.listVisibleNotifications()).toEqual([]);
  });
});
