import { range } from 'd3-array';
import { MILLIS_PER_DAY, MILLIS_PER_HOUR } from '../../../src/config/units';
import { calculatePressure } from '../../../src/domain/instruments/atmosphere';
import { buildBoxText, createPosition } from '../../support/airspace';
import { createServicesWithAirspace, findAirspace, hoverAt } from '../../support/airspaceFlights';
import { restartApp } from '../../support/createTestServices';

const INSIDE = { x: 400 };

async function createServicesWithChoice(mode, boxes = [{}]) {
  const services = await createServicesWithAirspace(boxes);
  await services.airspaceSettings.setChoice({ airspace: findAirspace(services, 'BOX'), mode });
  return services;
}

function skipTime({ platform: { clock } }, durationMillis) {
  clock.setTime(clock.getTime() + durationMillis);
}

const updateFile = ({ airspaceImport }, box) =>
  airspaceImport.importOpenAir({ fileName: 'boxes.txt', text: `* New\n${buildBoxText(box)}` });

describe('warnings', () => {
  test.each([
    ['offToday', 0, null],
    ['offToday', MILLIS_PER_DAY, 'inside'],
    ['alwaysOff', 30 * MILLIS_PER_DAY, null],
  ])('with %s, %d ms later the level is %s', async (mode, durationMillis, level) => {
    const services = await createServicesWithChoice(mode);

    skipTime(services, durationMillis);

    expect(await hoverAt(services, INSIDE)).toBe(level);
  });

  test('come back with "Warn"', async () => {
    const services = await createServicesWithChoice('alwaysOff');

    await services.airspaceSettings.setChoice({
      airspace: findAirspace(services, 'BOX'),
      mode: null,
    });

    expect(await hoverAt(services, INSIDE)).toBe('inside');
  });

  test('end at once when the sector around the pilot opens', async () => {
    const services = await createServicesWithAirspace([
      {},
      { cls: 'W', name: 'SECTOR', westM: -1000, eastM: 1500 },
    ]);
    await hoverAt(services, INSIDE);

    await services.airspaceSettings.setChoice({
      airspace: findAirspace(services, 'SECTOR'),
      mode: 'open',
      suspendedAirspaces: [findAirspace(services, 'BOX')],
    });

    expect(services.live.store.getState().airspace.warnings).toEqual([]);
  });

  test('continue when a sector is closed before its opening has taken effect', async () => {
    const services = await createServicesWithAirspace([
      {},
      { cls: 'W', name: 'SECTOR', westM: -1000, eastM: 1500 },
    ]);
    const airspace = findAirspace(services, 'SECTOR');
    const suspendedAirspaces = [findAirspace(services, 'BOX')];

    await Promise.all([
      services.airspaceSettings.setChoice({ airspace, mode: 'open', suspendedAirspaces }),
      services.airspaceSettings.setChoice({ airspace, mode: null }),
    ]);

    expect(await hoverAt(services, INSIDE)).toBe('inside');
  });

  test('stay off after a restart', async () => {
    const services = await restartApp(await createServicesWithChoice('offToday'));
    await services.airspaceLibrary.getLoadedState();

    await hoverAt(services, INSIDE);

    expect(services.live.store.getState().airspace).toMatchObject({
      status: 'active',
      warnings: [],
    });
  });

  test.each([
    ['a moved border', { eastM: 11_000 }, null],
    ['another ceiling', { ceiling: 'FL195' }, null],
    ['a frequency in its name', { name: 'Box 120.105' }, null],
    ['a stricter class', { cls: 'P' }, 'inside'],
    ['another floor', { floor: '1000m' }, 'inside'],
    ['twice the area', { eastM: 20_000 }, 'inside'],
  ])('after an update with %s, %j, the level is %s', async (_, box, level) => {
    const services = await createServicesWithChoice('alwaysOff');

    await updateFile(services, box);

    expect(await hoverAt(services, INSIDE)).toBe(level);
  });

  test('stay on for another airspace of the same name', async () => {
    const services = await createServicesWithChoice('alwaysOff', [{ westM: 20_000 }, {}]);

    expect(await hoverAt(services, INSIDE)).toBe('inside');
  });
});

describe('the after-flight check', () => {
  /** Ten minutes from now, standing at `x`. */
  function createTrack({ platform }, getValues = () => ({})) {
    return range(600).map((timeS) => {
      const { x = 400, ...values } = getValues(timeS);
      const t = platform.clock.getTime() + timeS * 1000;
      return { t, ...createPosition(x), gpsAltM: 2000, pressureHpa: null, ...values };
    });
  }

  test('follows and names the choices of the flight’s day', async () => {
    const services = await createServicesWithChoice('offToday');
    const points = createTrack(services);
    skipTime(services, 7 * MILLIS_PER_DAY);

    expect(await services.flightAirspaceCheck.checkFlight(points)).toMatchObject({
      verdict: 'clear',
      appliedChoices: [{ airspace: { name: 'BOX' }, mode: 'offToday' }],
    });
  });

  test('ignores the choices of another day', async () => {
    const services = await createServicesWithChoice('offToday');
    skipTime(services, MILLIS_PER_DAY);

    const result = await services.flightAirspaceCheck.checkFlight(createTrack(services));

    expect(result).toMatchObject({ verdict: 'inside', appliedChoices: [] });
  });

  test('ends a choice when the pilot withdrew it', async () => {
    const services = await createServicesWithChoice('offToday');
    const points = createTrack(services);
    skipTime(services, 300_000);
    await services.airspaceSettings.setChoice({
      airspace: findAirspace(services, 'BOX'),
      mode: null,
    });

    const { encounters } = await services.flightAirspaceCheck.checkFlight(points);

    expect(encounters).toMatchObject([{ entries: [{ time: points[300].t }] }]);
  });

  test('reports only the time outside an open sector', async () => {
    const services = await createServicesWithAirspace([
      {},
      { cls: 'W', name: 'SECTOR', eastM: 2995 },
    ]);
    await services.airspaceSettings.setChoice({
      airspace: findAirspace(services, 'SECTOR'),
      mode: 'open',
      suspendedAirspaces: [findAirspace(services, 'BOX')],
    });

    const points = createTrack(services, (timeS) => ({ x: 10 * timeS }));

    expect(await services.flightAirspaceCheck.checkFlight(points)).toMatchObject({
      encounters: [{ entries: [{ durationMillis: 300_000 }] }],
      appliedChoices: [{ airspace: { name: 'SECTOR' }, mode: 'open' }],
    });
  });

  test('lists each entry with its own depth', async () => {
    const services = await createServicesWithAirspace([{ floor: '2010m' }]);
    const altitudesByMinuteM = { 1: 2030, 5: 2090 };
    const points = createTrack(services, (timeS) => ({
      gpsAltM: altitudesByMinuteM[Math.floor(timeS / 60)] ?? 2000,
    }));

    const { encounters } = await services.flightAirspaceCheck.checkFlight(points);

    expect(encounters[0].entries).toMatchObject([
      { time: points[60].t, durationMillis: 60_000, depthM: 20 },
      { time: points[300].t, durationMillis: 60_000, depthM: 80 },
    ]);
  });

  test.each([
    [0, 'inside'],
    [13 * MILLIS_PER_HOUR, 'clear'],
  ])('with an altimeter above the floor and a QNH %d ms old is %s', async (ageMillis, verdict) => {
    const services = await createServicesWithAirspace([{ floor: '2050m' }]);
    await services.settings.updateSettings({
      qnhHpa: 1020,
      qnhSetAt: services.platform.clock.getTime(),
    });
    skipTime(services, ageMillis);

    const points = createTrack(services, () => ({ pressureHpa: calculatePressure(2100, 1020) }));

    expect((await services.flightAirspaceCheck.checkFlight(points)).verdict).toBe(verdict);
  });
});
