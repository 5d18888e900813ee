import fc from 'fast-check';
import { createOrigin } from '../../../src/domain/geo/bboxDistance';
import {
  containsPosition,
  createOutline,
  findClosestPoint,
  listInsideIntervals,
} from '../../../src/domain/airspace/outline';
import { buildCircle } from '../../../src/domain/airspace/outlineShapes';
import { calculateDestination } from '../../../src/domain/geo/sphere';

const U_SHAPE = createOutline([
  [0, 0],
  [0.03, 0],
  [0.03, 0.01],
  [0.01, 0.01],
  [0.01, 0.02],
  [0.03, 0.02],
  [0.03, 0.03],
  [0, 0.03],
]);

test('the signed distance to a circle is right within 10 m anywhere, the antimeridian included', () => {
  const centers = fc.record({
    lat: fc.integer({ min: -70, max: 70 }),
    lon: fc.constantFrom(-180, -179.99, 0, 11, 179.99),
  });

  const errorsM = fc
    .sample(fc.tuple(centers, fc.nat(359), fc.nat(9000)), { seed: 1, numRuns: 500 })
    .map(([center, bearingDeg, distanceM]) => {
      const outline = createOutline(buildCircle(center, 5000).map(({ lat, lon }) => [lat, lon]));
      const origin = createOrigin(calculateDestination(center, bearingDeg, distanceM));
      const sign = containsPosition(outline, origin) ? -1 : 1;
      return Math.abs(sign * findClosestPoint(outline, origin).distanceM - (distanceM - 5000));
    });

  expect(Math.max(...errorsM)).toBeLessThan(10);
});

test('the notch of a concave outline is outside', () => {
  expect(containsPosition(U_SHAPE, { lat: 0.02, lon: 0.015 })).toBe(false);
});

test('a position at the latitude of a vertex is inside', () => {
  expect(containsPosition(U_SHAPE, { lat: 0.01, lon: 0.005 })).toBe(true);
});

test('a segment through a concave outline is inside twice', () => {
  expect(listInsideIntervals(U_SHAPE, { lat: 0.02, lon: -0.01 }, { lat: 0.02, lon: 0.04 })).toEqual(
    [
      { start: expect.closeTo(0.2), end: expect.closeTo(0.4) },
      { start: expect.closeTo(0.6), end: expect.closeTo(0.8) },
    ],
  );
});

test('a long edge follows the great circle', () => {
  const start = { lat: 46, lon: 10 };
  const end = calculateDestination(start, 80, 200_000);
  const outline = createOutline([
    [46, 10],
    [end.lat, end.lon],
    [45, 11],
  ]);

  const { distanceM } = findClosestPoint(
    outline,
    createOrigin(calculateDestination(start, 80, 93_000)),
  );

  expect(distanceM).toBeLessThan(6);
});

test('a long edge between equal latitudes follows the parallel', () => {
  const outline = createOutline([
    [49, -120],
    [49, -110],
    [45, -115],
  ]);

  expect(findClosestPoint(outline, createOrigin({ lat: 49, lon: -115 })).distanceM).toBeCloseTo(0);
});
