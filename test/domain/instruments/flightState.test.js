import { range } from 'd3-array';
import { calculatePressure } from '../../../src/domain/instruments/atmosphere';
import {
  INITIAL_FLIGHT_STATE,
  updateFlightState,
} from '../../../src/domain/instruments/flightState';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createFixAt } from '../../support/fixes';

const UNSET_QNH = { qnhHpa: 1013.25, hasCurrentQnh: false };

function createFixSample(timeS, overrides, stream = 'task') {
  const fix = createFixAt(timeS, overrides);
  return { type: 'fix', t: fix.t, fix, stream };
}

function createPressureSample(timeS, altitudeM, source = 'phone') {
  const pressureHpa = calculatePressure(altitudeM);
  return { type: 'pressure', t: TEST_START_TIME + timeS * 1000, source, pressureHpa };
}

function createTickSample(timeS) {
  return { type: 'tick', t: TEST_START_TIME + timeS * 1000 };
}

function applySamples(samples, config = UNSET_QNH, initialState = INITIAL_FLIGHT_STATE) {
  return samples.reduce((state, sample) => updateFlightState(state, sample, config), initialState);
}

describe('vario', () => {
  test('is the least-squares slope of the last 3 seconds', () => {
    const altitudesM = [900, 1000, 1003, 1002, 1007];

    const state = applySamples(
      altitudesM.map((gpsAltM, timeS) => createFixSample(timeS, { gpsAltM })),
    );

    expect(state.varioMs).toBeCloseTo(2);
  });

  test('is unknown after a single sample', () => {
    expect(applySamples([createFixSample(0)]).varioMs).toBeNull();
  });

  test('prefers pressure to GPS altitude', () => {
    const samples = range(4).flatMap((timeS) => [
      createPressureSample(timeS, 1000 + 3 * timeS),
      createFixSample(timeS, { gpsAltM: 1000 - timeS }),
    ]);

    expect(applySamples(samples).varioMs).toBeCloseTo(3);
  });

  test('stays level while sources that are 50 m apart come and go', () => {
    const samples = range(60).flatMap((timeS) =>
      [
        createFixSample(timeS, { gpsAltM: 1900 }),
        timeS >= 10 && timeS < 45 && createPressureSample(timeS, 1950),
        timeS >= 20 && timeS < 30 && createPressureSample(timeS, 2000, 'external'),
      ].filter(Boolean),
    );

    const varios = range(2, samples.length).map(
      (count) => applySamples(samples.slice(0, count)).varioMs,
    );

    expect(new Set(varios)).toEqual(new Set([0]));
  });

  test('stays level when the QNH changes', () => {
    const before = applySamples(range(3).map((timeS) => createPressureSample(timeS, 1950)));

    const after = applySamples(
      [createPressureSample(3, 1950)],
      { qnhHpa: 1030, hasCurrentQnh: true },
      before,
    );

    expect(after.varioMs).toBe(0);
  });

  test('is not fitted across two location streams', () => {
    const samples = [
      createFixSample(0, { gpsAltM: 1900 }, 'watcher'),
      createFixSample(1, { gpsAltM: 1905 }),
    ];

    expect(applySamples(samples).varioMs).toBeNull();
  });
});

describe('altimeter', () => {
  const samples = [createFixSample(0, { gpsAltM: 1900 }), createPressureSample(0, 1770)];

  test('uses GPS until the QNH has been set', () => {
    expect(applySamples(samples)).toMatchObject({ altitudeM: 1900, altitudeSource: 'gps' });
  });

  test('is barometric with a current QNH', () => {
    const state = applySamples(samples, { qnhHpa: 1013.25, hasCurrentQnh: true });

    expect(state).toMatchObject({ altitudeM: expect.closeTo(1770), altitudeSource: 'baro' });
  });

  test('prefers the external pressure to the phone’s', () => {
    const state = applySamples([createPressureSample(0, 1800, 'external'), ...samples]);

    expect(state.baroAltM).toBeCloseTo(1800);
  });
});

describe('freshness', () => {
  test('pressure expires after 3 seconds', () => {
    expect(
      applySamples([createPressureSample(0, 1770), createTickSample(3.1)]).baroAltM,
    ).toBeNull();
  });

  test('a fix expires after 5 seconds', () => {
    expect(applySamples([createFixSample(0), createTickSample(5.1)])).toMatchObject({
      fix: null,
      altitudeM: null,
    });
  });

  test('a fix expires when the clock is set back', () => {
    expect(applySamples([createFixSample(0), createTickSample(-3600)]).fix).toBeNull();
  });
});

describe('ground motion', () => {
  test('a missing speed is derived from the positions', () => {
    const state = applySamples([createFixSample(0), createFixSample(1, { speedMs: null })]);

    expect(state.fix.speedMs).toBeCloseTo(10);
  });

  test('the course is held below 1 m/s', () => {
    const samples = [
      createFixSample(0, { headingDeg: 90 }),
      createFixSample(1, { headingDeg: 200, speedMs: 0.4 }),
    ];

    expect(applySamples(samples).courseDeg).toBe(90);
  });
});
