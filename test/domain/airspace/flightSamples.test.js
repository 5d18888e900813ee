import { interpolatePoint, listSamplesTo } from '../../../src/domain/airspace/flightSamples';
import { createPosition } from '../../support/airspace';

const START = { t: 1000, ...createPosition(0), gpsAltM: 2000, pressureHpa: 800 };
const END = { t: 31_000, ...createPosition(270), gpsAltM: 2060, pressureHpa: 794 };

test('a gap of 270 m is filled in three even steps', () => {
  const samples = listSamplesTo({ point: START, pathM: 5000 }, END);

  expect(samples).toMatchObject(
    [1, 2, 3].map((step) => ({
      point: { t: 1000 + 10_000 * step, gpsAltM: 2000 + 20 * step, pressureHpa: 800 - 2 * step },
      pathM: expect.closeTo(5000 + 90 * step, 0),
      intervalMillis: 10_000,
    })),
  );
});

test('a gap after a point without an altitude has none', () => {
  expect(interpolatePoint({ ...START, gpsAltM: null }, END, 0.5).gpsAltM).toBeNull();
});
