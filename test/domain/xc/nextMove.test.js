import { range } from 'd3-array';
import { calculateDistance } from '../../../src/domain/geo/sphere';
import { scoreFlight } from '../../../src/domain/scoring/scoreFlight';
import { createLiveScorer } from '../../../src/domain/xc/createLiveScorer';
import { findAdvice, NO_ADVICE } from '../../../src/domain/xc/nextMove';
import { runSteps } from '../../../src/utils/runSteps';
import { buildCourseTrack, locateKm } from '../../support/xc';

// Two sides of an equilateral triangle of 90 km, and the third up to gapKm from the start.
const buildTriangleTrack = (gapKm) =>
  buildCourseTrack([
    [0, 0],
    [30, 0],
    [15, 25.98],
    [gapKm / 2, gapKm * 0.866],
  ]);

const TWO_LEGS = buildCourseTrack([
  [0, 0],
  [30, 0],
  [22, 8],
]);

/** Returns the advice after each batch of points. */
function listAdvice(points, batchCount = points.length) {
  const scorer = createLiveScorer();
  let advice = NO_ADVICE;
  return range(0, points.length, batchCount).map((index) => {
    runSteps(scorer.addPoints(points.slice(index, index + batchCount)));
    advice = runSteps(findAdvice(scorer.getPlane(), advice));
    return advice;
  });
}

test.each([
  ['closing the triangle', buildTriangleTrack(22), { kind: 'close', type: 'fai' }],
  ['the higher multiplier', buildTriangleTrack(10), { kind: 'closeTight', type: 'closedFai' }],
  ['the FAI sector', TWO_LEGS, { kind: 'sector' }],
])('suggests %s', (_title, points, expectedMove) => {
  expect(listAdvice(points)[0].move).toMatchObject(expectedMove);
});

test('aims at the near edge of the 5% circle', () => {
  const [{ move }] = listAdvice(buildTriangleTrack(10));

  expect(calculateDistance(locateKm([0, 0]), move) / 4500).toBeCloseTo(0.99, 1);
});

test.each([
  ['close', buildTriangleTrack(22)],
  ['closeTight', buildTriangleTrack(10)],
  ['sector', TWO_LEGS],
])('flying the %s move gives the promised score', (_kind, points) => {
  const [{ move }] = listAdvice(points);
  const { lat, lon } = points.at(-1);
  const line = range(1, 101).map((step) => ({
    lat: lat + ((move.lat - lat) * step) / 100,
    lon: lon + ((move.lon - lon) * step) / 100,
  }));

  expect(scoreFlight([...points, ...line]).score / move.score).toBeCloseTo(1, 2);
});

test('suggests nothing once the FAI triangle is closed', () => {
  expect(listAdvice(buildTriangleTrack(1))[0].move).toBeNull();
});

test('gives the closing circles 20% and 5% of the perimeter', () => {
  const [{ triangle }] = listAdvice(buildTriangleTrack(10));

  expect(triangle.circles.map(({ radiusM }) => Math.round(radiusM / 500) / 2)).toEqual([4.5, 18]);
});

test('keeps to one sector while the pilot weaves between the two', () => {
  const weaveKm = range(40).map((index) => [20 + index / 10, index % 2 === 0 ? 0.2 : -0.2]);
  const points = buildCourseTrack([[0, 0], ...weaveKm]);

  const moves = listAdvice(points, 2)
    .slice(100)
    .map(({ move }) => move);

  expect(new Set(moves.map(({ lat }) => lat > points[0].lat)).size).toBe(1);
});
