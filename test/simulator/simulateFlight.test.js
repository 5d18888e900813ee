import { calculateBearing, calculateDistance } from '../../src/domain/geo/sphere';
import { simulateFlight } from './simulateFlight';

test('repeats a flight with the same seed', () => {
  const options = { durationS: 120, seed: 7 };

  expect(simulateFlight(options).points).toEqual(simulateFlight(options).points);
});

test('starts at rest on the launch at 1,900 m', () => {
  const { truth } = simulateFlight({ durationS: 5 }).samples.at(-1);

  expect(truth).toMatchObject({
    lat: expect.closeTo(47.305, 6),
    lon: expect.closeTo(11.377, 6),
    altitudeM: expect.closeTo(1900, 0),
    groundSpeedMs: expect.closeTo(0, 3),
  });
});

test('drifts with the wind during one 24 s circle', () => {
  const wind = { fromDeg: 270, speedMs: 4 };

  const { points } = simulateFlight({ durationS: 120, wind, noiseScale: 0 });

  expect(calculateDistance(points[80], points[104])).toBeCloseTo(96, 0);
  expect(calculateBearing(points[80], points[104])).toBeCloseTo(90, 0);
});

test('stays above the terrain for ten hours', () => {
  const { samples } = simulateFlight({ durationS: 36_000 });

  const lowSample = samples.find(
    ({ truth }) => truth.timeS > 60 && truth.altitudeM - truth.groundElevationM < 50,
  );

  expect(lowSample).toBeUndefined();
});

test('lands within ten minutes of the start of the descent', () => {
  const { truth } = simulateFlight({ durationS: 1200, landingTimeS: 600 }).samples.at(-1);

  expect(truth).toMatchObject({ phase: 'landed', altitudeM: truth.groundElevationM });
});

test('walks on the ground', () => {
  const { truth } = simulateFlight({ durationS: 60, scenario: 'walking' }).samples.at(-1);

  expect(truth).toMatchObject({
    altitudeM: truth.groundElevationM,
    groundSpeedMs: expect.closeTo(1.3, 2),
  });
});
