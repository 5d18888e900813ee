import { buildThumbnailPath } from '../../../src/domain/track/thumbnail';
import { buildTrackShape, MAX_SHAPE_POINT_COUNT } from '../../../src/domain/track/trackShape';

test('the runs of one climb band form one multi-line', () => {
  const points = [0, -1, -1, 3, -1].map((varioMs, index) => ({ lat: index, lon: 10, varioMs }));

  const { features } = buildTrackShape(points);

  expect(
    features.map(({ properties, geometry }) => [
      properties.climbBandIndex,
      geometry.coordinates.map((line) => line.map(([, lat]) => lat)),
    ]),
  ).toEqual([
    [
      1,
      [
        [0, 1, 2],
        [3, 4],
      ],
    ],
    [5, [[2, 3]]],
  ]);
});

test('the largest shape stays below 300 KB when the band changes at every point', () => {
  const points = Array.from({ length: MAX_SHAPE_POINT_COUNT }, (_, index) => ({
    lat: -43.123456789 + index / 7777,
    lon: -170.123456789 + index / 7777,
    varioMs: index % 2 === 0 ? 3 : -3,
  }));

  expect(JSON.stringify(buildTrackShape(points)).length).toBeLessThan(300_000);
});

test('the thumbnail of a flight due north runs up the middle of its box', () => {
  expect(
    buildThumbnailPath([
      { lat: 46, lon: 10 },
      { lat: 47, lon: 10 },
    ]),
  ).toBe('M50 100L50 100 50 0');
});
