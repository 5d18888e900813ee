import { createPosition } from '../../support/airspace';
import { createServicesWithAirspace, hoverAt } from '../../support/airspaceFlights';
import { createTestServices } from '../../support/createTestServices';

const FAR = { x: -1500 };
const NEAR = { x: -400 };
const INSIDE = { x: 400 };

describe('alerts', () => {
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

test('the climb limit includes a floor toward the pilot’s target', async () => {
  const services = await createServicesWithAirspace([{ floor: '2500m' }]);
  await services.goTo.setDestination({
    name: 'East',
    ...createPosition(20_000),
    altM: 600,
    bookmarkId: null,
  });

  await hoverAt(services, { x: -1500 });

  expect(services.live.store.getState().airspace.climbLimit).toEqual({
    status: 'limited',
    altitudeM: 2400,
  });
});
