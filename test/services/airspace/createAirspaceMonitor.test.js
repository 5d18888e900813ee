import { createServicesWithAirspace, hoverAt } from '../../support/airspaceFlights';
import { createTestServices, flushPromises, restartApp } from '../../support/createTestServices';

const FAR = { x: -1500 };
const NEAR = { x: -400 };
const INSIDE = { x: 400 };

function acknowledgeFirstAlert({ airspaceMonitor, live }, duration) {
  const [{ airspace, level }] = live.store.getState().airspace.alerts;
  return airspaceMonitor.acknowledgeWarning({ airspaceId: airspace.id, level }, duration);
}

async function createAcknowledgedServices(location, duration) {
  const services = await createServicesWithAirspace([{}]);
  await hoverAt(services, location);
  await acknowledgeFirstAlert(services, duration);
  return services;
}

describe('alerts', () => {
  test('plays one haptic for "near" and another for "inside"', async () => {
    const services = await createServicesWithAirspace([{}]);

    await hoverAt(services, NEAR, 3);
    await hoverAt(services, INSIDE, 3);

    expect(services.platform.haptics.getPlayedKinds()).toEqual(['warning', 'warning']);
  });

  test('does not warn a cyclist', async () => {
    const services = await createServicesWithAirspace([{}], { settings: { transport: 'bike' } });

    expect(await hoverAt(services, INSIDE)).toBeNull();
  });

  test('warns of a hidden class', async () => {
    const services = await createServicesWithAirspace([{}]);

    await services.airspaceSettings.setCategoryVisible('D', false);

    expect(await hoverAt(services, INSIDE)).toBe('inside');
  });

  test('warns of class E once its switch is on', async () => {
    const services = await createServicesWithAirspace([{ cls: 'E' }]);

    await services.airspaceSettings.setCategoryWarning('E', true);

    expect(await hoverAt(services, INSIDE)).toBe('inside');
  });

  test('ends a warning at once when its class is switched off', async () => {
    const services = await createServicesWithAirspace([{}]);
    await hoverAt(services, INSIDE);

    await services.airspaceSettings.setCategoryWarning('D', false);

    expect(services.live.store.getState().airspace.alerts).toEqual([]);
  });
});

describe('hysteresis', () => {
  test('keeps a warning just outside the margin that started it', async () => {
    const services = await createServicesWithAirspace([{}]);
    await hoverAt(services, NEAR);

    expect(await hoverAt(services, { x: -550 }, 60)).toBe('near');
  });

  test.each([
    [29, 'near'],
    [30, null],
  ])('%d s after leaving, the level is %s', async (durationS, level) => {
    const services = await createServicesWithAirspace([{}]);
    await hoverAt(services, NEAR);

    expect(await hoverAt(services, FAR, durationS)).toBe(level);
  });
});

describe('acknowledgement', () => {
  test.each([
    [299, null],
    [300, 'near'],
  ])('%d s after a short one, the level is %s', async (durationS, level) => {
    const services = await createAcknowledgedServices(NEAR, 'short');

    expect(await hoverAt(services, NEAR, durationS)).toBe(level);
  });

  test('of "near" never hides "inside"', async () => {
    const services = await createAcknowledgedServices(NEAR, 'day');

    expect(await hoverAt(services, INSIDE)).toBe('inside');
  });

  test('of "inside" covers the "near" on the way out', async () => {
    const services = await createAcknowledgedServices(INSIDE, 'short');

    expect(await hoverAt(services, NEAR, 10)).toBeNull();
  });

  test('of an uncertain warning does not hide a certain one', async () => {
    const services = await createServicesWithAirspace([{ floor: '1500m' }]);
    await hoverAt(services, { ...INSIDE, altitudeM: null });
    await acknowledgeFirstAlert(services, 'day');

    expect(await hoverAt(services, INSIDE)).toBe('inside');
  });

  test('applies to one airspace only', async () => {
    const services = await createServicesWithAirspace([
      { name: 'CLOSER' },
      { name: 'FARTHER', westM: 50 },
    ]);
    await hoverAt(services, NEAR);

    await acknowledgeFirstAlert(services, 'day');

    expect(services.live.store.getState().airspace.alerts).toMatchObject([
      { airspace: { name: 'FARTHER' } },
    ]);
  });

  test('for the day survives a restart', async () => {
    const services = await restartApp(await createAcknowledgedServices(NEAR, 'day'));
    await flushPromises();

    await hoverAt(services, NEAR, 400);

    expect(services.live.store.getState().airspace).toMatchObject({
      warnings: [{ level: 'near' }],
      alerts: [],
    });
  });

  test('for the day is not shortened by a short one', async () => {
    const services = await createAcknowledgedServices(NEAR, 'day');
    const [{ airspace, level }] = services.live.store.getState().airspace.warnings;

    await services.airspaceMonitor.acknowledgeWarning({ airspaceId: airspace.id, level }, 'short');

    expect(await hoverAt(services, NEAR, 400)).toBeNull();
  });

  test('for the day ends at midnight', async () => {
    const services = await createAcknowledgedServices(NEAR, 'day');

    services.platform.clock.setTime(Date.UTC(2026, 4, 24));

    expect(await hoverAt(services, NEAR)).toBe('near');
  });
});

describe('without a position or data', () => {
  test('an expired fix leaves no distance and no climb limit', async () => {
    const services = await createServicesWithAirspace([{}]);
    await hoverAt(services, FAR);

    services.platform.clock.advanceTime(6000);

    expect(services.live.store.getState().airspace).toMatchObject({
      status: 'noFix',
      nearest: null,
      climbLimit: null,
    });
  });

  test('an expired fix does not clear a warning', async () => {
    const services = await createServicesWithAirspace([{}]);
    await hoverAt(services, NEAR);

    services.platform.clock.advanceTime(120_000);

    expect(services.live.store.getState().airspace).toMatchObject({
      status: 'noFix',
      alerts: [{ level: 'near' }],
    });
  });

  test('reports no data before any import', async () => {
    const services = await createTestServices();

    await hoverAt(services, FAR);

    expect(services.live.store.getState().airspace.status).toBe('noData');
  });
});
