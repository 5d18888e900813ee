import { max, range } from 'd3-array';
import { scoreFlight } from '../../../src/domain/scoring/scoreFlight';
import { createBorderlineTriangle, createRandomWalk } from './randomTracks';
import { convertToPositions, scoreByBruteForce } from './scoreByBruteForce';

/** Returns the corners of an isosceles 100 km triangle, and a finish gapKm short of the start. */
function createTriangle({ baseKm, gapKm }) {
  const sideKm = (100 - baseKm) / 2;
  const apex = [baseKm / 2, Math.sqrt(sideKm ** 2 - (baseKm / 2) ** 2)];
  const finish = apex.map((valueKm) => (valueKm * gapKm) / sideKm);
  return convertToPositions([[0, 0], [baseKm, 0], apex, finish]);
}

function measureMaxError(tracks) {
  return max(tracks, (track) =>
    Math.abs(scoreFlight(convertToPositions(track)).score / scoreByBruteForce(track) - 1),
  );
}

describe('a 100 km triangle', () => {
  test.each([
    { baseKm: 33, gapKm: 4, type: 'closedFai', score: 153.6 },
    { baseKm: 33, gapKm: 10, type: 'fai', score: 126 },
    { baseKm: 28.05, gapKm: 0, type: 'closedFai', score: 160 },
    { baseKm: 27.95, gapKm: 0, type: 'closedFlat', score: 140 },
    { baseKm: 20, gapKm: 4.95, type: 'closedFlat', score: 133.07 },
    { baseKm: 20, gapKm: 5.05, type: 'flat', score: 113.94 },
    { baseKm: 10, gapKm: 19.95, type: 'flat', score: 96.06 },
    { baseKm: 10, gapKm: 20.05, type: 'free', score: 79.95 },
  ])('with a $baseKm km side and a $gapKm km gap is $type', ({ type, score, ...shape }) => {
    expect(scoreFlight(createTriangle(shape))).toMatchObject({
      type,
      score: expect.closeTo(score),
    });
  });

  test('has its sides as legs, and their sum less the gap as distance', () => {
    expect(scoreFlight(createTriangle({ baseKm: 30, gapKm: 4 }))).toMatchObject({
      legsM: [30_000, 35_000, 35_000].map((legM) => expect.closeTo(legM, -1)),
      gapM: expect.closeTo(4000, -1),
      distanceM: expect.closeTo(96_000, -1),
    });
  });

  test('has its corners as turnpoints, in flight order', () => {
    const points = createTriangle({ baseKm: 30, gapKm: 4 });

    expect(scoreFlight(points).turnpoints).toEqual(points.slice(0, 3));
  });
});

describe('a free flight', () => {
  test('uses three turnpoints', () => {
    const zigzag = range(5).map((index) => [4 * index, 3 * (index % 2)]);

    expect(scoreFlight(convertToPositions(zigzag)).score).toBeCloseTo(20);
  });

  test('is measured on WGS84, where a degree of latitude at 45° is 111,132 m', () => {
    const points = [44.5, 45.5].map((lat) => ({ lat, lon: 11 }));

    expect(scoreFlight(points).distanceM).toBeCloseTo(111_132, -1);
  });

  test('crosses the antimeridian', () => {
    const points = [179.5, -179.5].map((lon) => ({ lat: 0, lon }));

    expect(scoreFlight(points).distanceM).toBeCloseTo(111_319, -1);
  });

  test.each([1, 100])('of %d identical points scores 0', (pointCount) => {
    expect(scoreFlight(new Array(pointCount).fill({ lat: 47, lon: 11 })).score).toBe(0);
  });
});

describe('the score is within 0.15% of a brute-force search', () => {
  test.each([3, 10, 120])('on random tracks of %d points', (pointCount) => {
    const tracks = range(30).map((seed) => createRandomWalk(seed, pointCount));

    expect(measureMaxError(tracks)).toBeLessThan(0.0015);
  });

  test.each([0.05, 0.2])('on triangles near the FAI limit and a gap ratio of %d', (gapRatio) => {
    const tracks = range(30).map((seed) => createBorderlineTriangle(seed, 120, gapRatio));

    expect(measureMaxError(tracks)).toBeLessThan(0.0015);
  });
});
