import { range } from 'd3-array';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createFix, createFixAt } from '../../support/fixes';
import { listPointSamples, runLiveSamples } from '../../support/liveState';

const BAND = { altitudeM: 1900, weight: 1, x: 5, y: 0, t: TEST_START_TIME, isInferred: false };
const STORED_WIND = { type: 'storedWind', result: [BAND] };
const STORED_TRACK = { type: 'storedTrack', points: [createFixAt(0), createFixAt(1)] };

const listEvents = (samples, eventType) =>
  runLiveSamples(samples).events.filter(({ type }) => type === eventType);

describe('a stored track', () => {
  test('requests the measurement of its wind', () => {
    expect(listEvents([STORED_TRACK], 'windlessTrack')).toMatchObject([
      { points: STORED_TRACK.points },
    ]);
  });

  test.each([
    ['without points', [{ ...STORED_TRACK, points: [] }]],
    ['when the wind is known', [STORED_WIND, STORED_TRACK]],
  ])('does not request its wind %s', (_description, samples) => {
    expect(listEvents(samples, 'windlessTrack')).toEqual([]);
  });
});

describe('the stored wind', () => {
  test('is the current wind at the next fix, also after the track has loaded', () => {
    const { state } = runLiveSamples([STORED_WIND, STORED_TRACK, ...listPointSamples(createFix())]);

    expect(state.wind.current.fromDeg).toBeCloseTo(270);
  });

  test('is missing if its job has no result', () => {
    expect(runLiveSamples([{ type: 'storedWind', result: null }]).state.wind.bands).toEqual([]);
  });

  test('changes the glide', () => {
    const samples = [...listPointSamples(createFix()), STORED_WIND];

    expect(listEvents(samples, 'glideChange')).toHaveLength(1);
  });
});

test('a glide north at 3 m/s over the ground shows a north wind without a circle', () => {
  const fixes = range(100).map((timeS) =>
    createFixAt(timeS < 30 ? timeS : 30 + 0.3 * (timeS - 30), {
      t: TEST_START_TIME + timeS * 1000,
      gpsAltM: 1900 - timeS,
      speedMs: timeS < 30 ? 10 : 3,
    }),
  );

  const { state } = runLiveSamples(fixes.flatMap(listPointSamples));

  expect(state.wind.current.velocity.y).toBeLessThan(-3);
});

test('a tick does not calculate the glide again', () => {
  expect(listEvents([...listPointSamples(createFix()), { type: 'tick' }], 'glideChange')).toEqual(
    [],
  );
});

test("three minutes of straight flight measure the day's glide", () => {
  const fixes = range(0, 180, 2).map((timeS) => createFixAt(timeS, { gpsAltM: 1900 - timeS }));

  expect(runLiveSamples(fixes.flatMap(listPointSamples)).state.dayGlide.stretchCount).toBe(1);
});
