import { advanceTargetIndex } from '../../../src/domain/route/pointAdvance';
import { createPointAt } from '../../support/routes';

const POINTS = [createPointAt(1000), createPointAt(5000)];

function createFixAt(timeS, northM, eastM) {
  return createPointAt(northM, eastM, { t: timeS * 1000 });
}

test('advances 99 m from the target', () => {
  expect(advanceTargetIndex(POINTS, 0, null, createFixAt(0, 901))).toBe(1);
});

test('does not advance 101 m from the target', () => {
  expect(advanceTargetIndex(POINTS, 0, createFixAt(0, 890), createFixAt(1, 899))).toBe(0);
});

test('advances when only the segment between two fixes comes within 100 m', () => {
  expect(advanceTargetIndex(POINTS, 0, createFixAt(0, 700, 99), createFixAt(30, 1300, 99))).toBe(1);
});

test('does not advance when the segment passes at 101 m', () => {
  const fixes = [createFixAt(0, 700, 101), createFixAt(30, 1300, 101)];

  expect(advanceTargetIndex(POINTS, 0, ...fixes)).toBe(0);
});

test('ignores the segment between fixes more than five minutes apart', () => {
  expect(advanceTargetIndex(POINTS, 0, createFixAt(0, 700), createFixAt(301, 1300))).toBe(0);
});

test('passes several points on one segment', () => {
  const points = [300, 600, 900, 5000].map((northM) => createPointAt(northM));

  expect(advanceTargetIndex(points, 0, createFixAt(0, 0), createFixAt(60, 1200))).toBe(3);
});

test('does not count a later point that the segment passed before the target', () => {
  const points = [createPointAt(1000), createPointAt(400)];

  expect(advanceTargetIndex(points, 0, createFixAt(0, 0), createFixAt(60, 1200))).toBe(1);
});

test('does not skip to a later point while the target is missed', () => {
  expect(advanceTargetIndex(POINTS, 0, null, createFixAt(0, 5000))).toBe(0);
});

test('advances on a segment that crosses the antimeridian', () => {
  const fixes = [
    { t: 0, lat: -16.8, lon: 179.995 },
    { t: 30_000, lat: -16.8, lon: -179.995 },
  ];

  expect(advanceTargetIndex([{ lat: -16.8, lon: 180 }], 0, ...fixes)).toBe(1);
});

test('does not take a crossing of the antimeridian for a trip around the world', () => {
  const fixes = [
    { t: 0, lat: -16.8, lon: 179.995 },
    { t: 30_000, lat: -16.8, lon: -179.995 },
  ];

  expect(advanceTargetIndex([{ lat: -16.8, lon: 179 }], 0, ...fixes)).toBe(0);
});
