import { range } from 'd3-array';
import { wrapLongitude } from '../../../src/domain/geo/angles';
import { simplifyTrack } from '../../../src/domain/route/simplifyTrack';
import { createPointAt } from '../../support/routes';

/** Returns 3,001 points 200 m apart, alternately on a line due north and 100 to 599 m east of it. */
function createZigzag() {
  return range(3001).map((index) =>
    createPointAt(index * 200, (index % 2) * (100 + ((index * 37) % 500))),
  );
}

test('drops a point 49 m off the line', () => {
  const points = [createPointAt(0), createPointAt(500, 49), createPointAt(1000)];

  expect(simplifyTrack(points)).toEqual([points[0], points[2]]);
});

test('keeps a point 51 m off the line', () => {
  const points = [createPointAt(0), createPointAt(500, 51), createPointAt(1000)];

  expect(simplifyTrack(points)).toEqual(points);
});

test('keeps the turnpoint of an out-and-return track', () => {
  const points = [0, 500, 1000, 500, 0].map((northM) => createPointAt(northM));

  expect(simplifyTrack(points)).toEqual([points[0], points[2], points[4]]);
});

test('raises the tolerance until at most 200 points remain', () => {
  expect(simplifyTrack(createZigzag()).length).toBeLessThanOrEqual(200);
});

test('keeps both ends and the largest corner when it raises the tolerance', () => {
  const points = createZigzag();
  points[2900] = createPointAt(2900 * 200, 20_000);

  expect(simplifyTrack(points)).toEqual(
    expect.arrayContaining([points[0], points[2900], points[3000]]),
  );
});

test('sees no corner where a straight track crosses the antimeridian', () => {
  const points = range(21).map((index) => ({
    lat: -16.8,
    lon: wrapLongitude(179.9 + index / 100),
  }));

  expect(simplifyTrack(points)).toEqual([points[0], points[20]]);
});

test.each([0, 1, 2])('returns a track of %d points unchanged', (pointCount) => {
  const points = range(pointCount).map((index) => createPointAt(index));

  expect(simplifyTrack(points)).toEqual(points);
});
