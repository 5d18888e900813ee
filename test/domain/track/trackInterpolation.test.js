import { interpolatePosition } from '../../../src/domain/track/trackInterpolation';

const FIRST = { t: 1000, lat: 10, lon: 20, gpsAltM: 100 };
const LAST = { t: 5000, lat: 14, lon: 28, gpsAltM: 500 };

test('interpolates position and altitude linearly', () => {
  expect(interpolatePosition([FIRST, LAST], 2000)).toEqual({
    t: 2000,
    lat: 11,
    lon: 22,
    gpsAltM: 200,
  });
});

test.each([
  [0, FIRST],
  [9000, LAST],
])('returns the nearer end at time %i, outside the track', (time, expected) => {
  expect(interpolatePosition([FIRST, LAST], time)).toEqual(expected);
});

test('takes the short way across the antimeridian', () => {
  const points = [
    { ...FIRST, lon: 179 },
    { ...LAST, lon: -177 },
  ];

  expect(interpolatePosition(points, 3000).lon).toBe(-179);
});

test('has no altitude next to a point without one', () => {
  expect(interpolatePosition([FIRST, { ...LAST, gpsAltM: null }], 2000).gpsAltM).toBeNull();
});
