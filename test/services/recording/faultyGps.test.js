import { extent, max, range } from 'd3-array';
import { selectPlausiblePoints } from '../../../src/domain/fixFilter/plausiblePoints';
import { calculateDestination } from '../../../src/domain/geo/sphere';
import { scoreFlight } from '../../../src/domain/scoring/scoreFlight';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { killApp, launchHeadless } from '../../support/createTestServices';
import { createGlideFix, flyFaultyGlide } from '../../support/faultyFlights';
import { emitFixesInRealTime } from '../../support/fixes';
import { listStoredTimes, startTestRecording } from '../../support/recording';

const YEAR_S = 365 * 86_400;

const moveEast = (distanceM) => (fix) => calculateDestination(fix, 90, distanceM);
const shiftTime = (stepS) => (fix) => ({ t: fix.t + stepS * 1000 });

async function recordFaultyGlide(options) {
  const services = await startTestRecording();
  const { recorder, flightRepository, flightId } = services;
  const states = await flyFaultyGlide(services, options);
  const runningFlight = recorder.store.getState().flight;
  const { prompt } = services.flightPhase.store.getState();
  await recorder.finishFlight(flightId);
  return {
    states,
    runningFlight,
    prompt,
    flight: await flightRepository.getFlight(flightId),
    points: await flightRepository.listTrackPoints(flightId),
    timesS: await listStoredTimes(services, flightId),
  };
}

describe.each([
  ['one fix 20 km away', { durationS: 301, faultPeriodS: [150, 151], changeFix: moveEast(20_000) }],
  [
    'five minutes of fixes 50 km away',
    { durationS: 901, faultPeriodS: [120, 420], changeFix: moveEast(50_000) },
  ],
])('%s', (_, options) => {
  const distanceM = (options.durationS - 1) * 10;
  let result;

  beforeAll(async () => {
    result = await recordFaultyGlide(options);
  });

  test('does not move the position', () => {
    expect(max(result.states, ({ flightState }) => flightState.lastFix.lon)).toBeCloseTo(11.377);
  });

  test('does not change the distance in flight', () => {
    expect(result.runningFlight.distanceM).toBeCloseTo(distanceM);
  });

  test('does not change the stored distance', () => {
    expect(result.flight.distanceM).toBeCloseTo(distanceM);
  });

  test('does not change the scored distance', () => {
    expect(scoreFlight(selectPlausiblePoints(result.points)).distanceM).toBeCloseTo(distanceM, -2);
  });

  test('is still recorded', () => {
    expect(result.timesS).toEqual(range(options.durationS));
  });
});

describe('a relocation', () => {
  async function getFixAfter(fixes) {
    const { platform, live } = await startTestRecording();
    await emitFixesInRealTime(platform, fixes);
    return live.store.getState().flightState.fix;
  }
  const relocateFix = (timeS, distanceM) => {
    const fix = createGlideFix(timeS);
    return { ...fix, ...moveEast(distanceM)(fix) };
  };

  test.each([
    ['2 km after two minutes', 180, 2000],
    ['80 km after ten minutes', 660, 80_000],
  ])('by %s without a signal is accepted at its first fix', async (_, timeS, distanceM) => {
    const fix = relocateFix(timeS, distanceM);

    expect(await getFixAfter([...range(60).map(createGlideFix), fix])).toEqual(fix);
  });

  test('from a wrong first fix is accepted at once', async () => {
    expect(await getFixAfter([relocateFix(0, 30_000), createGlideFix(1)])).toEqual(
      createGlideFix(1),
    );
  });

  test('by a lasting correction of 300 m is accepted within 15 s', async () => {
    const fixes = [
      ...range(60).map(createGlideFix),
      ...range(60, 75).map((s) => relocateFix(s, 300)),
    ];

    expect(await getFixAfter(fixes)).toEqual(fixes.at(-1));
  });
});

test('a process that starts at a false fix keeps it out of the distance', async () => {
  const { platform } = await startTestRecording();
  await emitFixesInRealTime(platform, range(60).map(createGlideFix));
  killApp(platform, { keepsTask: true });
  const { recorder } = launchHeadless(platform);
  const falseFix = { ...createGlideFix(60), ...moveEast(300)(createGlideFix(60)) };

  await emitFixesInRealTime(platform, [falseFix, createGlideFix(61)]);

  expect(recorder.store.getState().flight.distanceM).toBeCloseTo(610);
});

describe('one fix at 9,000 m', () => {
  const options = { durationS: 60, faultPeriodS: [30, 31], changeFix: () => ({ gpsAltM: 9000 }) };

  test.each(['runningFlight', 'flight'])('is not the maximum altitude of the %s', async (key) => {
    expect((await recordFaultyGlide(options))[key].maxAltM).toBe(3000);
  });

  test('shows no altitude', async () => {
    expect((await recordFaultyGlide(options)).states[30].flightState.altitudeM).toBeNull();
  });
});

test.each([
  ['a 20 hPa spike', { faultPeriodS: [30, 31], hasBarometer: true, pressureErrorHpa: -20 }],
  ['a lasting 20 hPa step', { faultPeriodS: [30, 90], hasBarometer: true, pressureErrorHpa: 20 }],
  [
    'a GPS altitude step with no barometer',
    { faultPeriodS: [30, 90], changeFix: (fix) => ({ gpsAltM: fix.gpsAltM - 1500 }) },
  ],
])('%s does not move the vario', async (_, fault) => {
  const { states } = await recordFaultyGlide({ durationS: 90, ...fault });

  expect(extent(states, ({ flightState }) => flightState.varioMs)).toEqual([
    expect.closeTo(-1, 1),
    expect.closeTo(-1, 1),
  ]);
});

test('a lasting pressure step does not change the GPS altitude', async () => {
  const fault = { faultPeriodS: [60, 120], hasBarometer: true, pressureErrorHpa: 20 };

  const { states } = await recordFaultyGlide({ durationS: 120, ...fault });

  expect(states.map(({ flightState }) => flightState.altitudeM)).toEqual(range(3000, 2880, -1));
});

describe.each([1, 10])('in batches of %d, GPS time', (batchSize) => {
  describe.each([
    ['2 minutes early for five minutes', -120, [205, 505], 600],
    ['19 minutes early from then on', -1140, [1205, 1300], 1300],
    ['25 s early', -25, [105, 200], 200],
    ['25 s late', 25, [105, 200], 200],
    ['a year ahead for the first two minutes', YEAR_S, [0, 120], 200],
  ])('%s', (_, stepS, faultPeriodS, durationS) => {
    let result;

    beforeAll(async () => {
      const changeFix = shiftTime(stepS);
      result = await recordFaultyGlide({ durationS, faultPeriodS, changeFix, batchSize });
    });

    test('leaves the pilot a position', () => {
      expect(result.states.slice(1).filter(({ flightState }) => !flightState.fix)).toEqual([]);
    });

    test('stores every fix at its true time, except the first after each step', () => {
      const expectedFixes = range(durationS)
        .filter((timeS) => !faultPeriodS.includes(timeS))
        .map(createGlideFix);

      expect(result.points).toMatchObject(expectedFixes);
    });

    test('does not suggest a landing', () => {
      expect(result.prompt).toBeNull();
    });

    test('dates the flight today', () => {
      expect(result.flight.startedAt - TEST_START_TIME).toBeLessThanOrEqual(1000);
    });
  });
});

test('a fix from a mock location provider marks the flight', async () => {
  const options = { durationS: 5, faultPeriodS: [2, 3], changeFix: () => ({ isMock: true }) };

  expect((await recordFaultyGlide(options)).flight.hasMockLocation).toBe(1);
});

test('a flight with only real fixes is not marked', async () => {
  const { flight } = await recordFaultyGlide({ durationS: 5, faultPeriodS: [0, 0] });

  expect(flight.hasMockLocation).toBe(0);
});
