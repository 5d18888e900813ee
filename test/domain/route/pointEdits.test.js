import { reorderPoint, splitLeg, updatePoint } from '../../../src/domain/route/pointEdits';

const SUMMIT = { name: 'Hochiss', lat: 47.459, lon: 11.766, altM: 2299 };

test('a renamed point keeps its altitude', () => {
  expect(updatePoint([SUMMIT], 0, { name: 'Top' })).toEqual([{ ...SUMMIT, name: 'Top' }]);
});

test('a moved point loses its altitude', () => {
  expect(updatePoint([SUMMIT], 0, { lat: 47.4 })).toEqual([{ ...SUMMIT, lat: 47.4, altM: null }]);
});

test.each([
  [0, 2, 'bcad'],
  [3, 1, 'adbc'],
])('moves the point at index %d to index %d', (fromIndex, toIndex, expectedOrder) => {
  expect(reorderPoint([...'abcd'], fromIndex, toIndex).join('')).toBe(expectedOrder);
});

test('splits a leg across the antimeridian at its middle', () => {
  const points = [
    { lat: 0, lon: 179 },
    { lat: 0, lon: -177 },
  ];

  expect(splitLeg(points, 0).map(({ lon }) => lon)).toEqual([179, expect.closeTo(-179, 9), -177]);
});
