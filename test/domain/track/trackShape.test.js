import { buildThumbnailPath } from '../../../src/domain/track/thumbnail';
import { buildTrackShape } from '../../../src/domain/track/trackShape';

test('consecutive points in one climb band form one line', () => {
  const points = [0, -1, -1, 3].map((varioMs, index) => ({ lat: index, lon: 10, varioMs }));

  const { features } = buildTrackShape(points);

  expect(
    features.map(({ properties, geometry }) => [
      properties.climbBandIndex,
      geometry.coordinates.length,
    ]),
  ).toEqual([
    [1, 3],
    [5, 2],
  ]);
});

test('the thumbnail of a flight due north runs up the middle of its box', () => {
  expect(
    buildThumbnailPath([
      { lat: 46, lon: 10 },
      { lat: 47, lon: 10 },
    ]),
  ).toBe('M50 100L50 100 50 0');
});
