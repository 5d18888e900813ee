import { pointToTile } from '@mapbox/tilebelt';
import fc from 'fast-check';
import {
  countTiles,
  iterateTiles,
  locateTile,
  overlapsTile,
} from '../../../src/domain/tiles/tileGrid';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 200 };

const createDegrees = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000);

test.each([
  ['the world at zoom 0–3', [-180, -90, 180, 90], 0, 3, 1 + 4 + 16 + 64],
  ['one square degree in Tyrol at zoom 8–11', [11, 47, 12, 48], 8, 11, 6 + 12 + 24 + 70],
  ['a point', [11, 47, 11, 47], 0, 16, 17],
  ['a box that ends on tile edges', [0, 0, 90, 60], 2, 2, 1],
  ['a box across 180° with west above east', [170, 10, -170, 20], 0, 3, 1 + 2 + 2 + 2],
  ['a box that continues past 180°', [170, 10, 190, 20], 0, 3, 7],
  ['a box that starts before −180°', [-190, 10, -170, 20], 0, 3, 7],
])('counts the tiles of %s', (_, bbox, minZoom, maxZoom, expectedCount) => {
  expect(countTiles(bbox, minZoom, maxZoom)).toBe(expectedCount);
});

test('rejects a reversed zoom range', () => {
  expect(() => countTiles([11, 47, 12, 48], 9, 8)).toThrow('minZoom 9 exceeds maxZoom 8');
});

test('locates the same tile as tilebelt', () => {
  fc.assert(
    fc.property(createDegrees(-85, 85), createDegrees(-180, 179), fc.nat(18), (lat, lon, zoom) => {
      const { x, y, z } = locateTile({ lat, lon }, zoom);

      expect([x, y, z]).toEqual(pointToTile(lon, lat, zoom));
    }),
    PROPERTY_OPTIONS,
  );
});

test('yields each counted tile exactly once', () => {
  fc.assert(
    fc.property(
      createDegrees(-180, 180),
      createDegrees(0, 360),
      createDegrees(-80, 60),
      (west, width, south) => {
        const bbox = [west, south, west + width, south + 20];

        const keys = [...iterateTiles(bbox, [0, 1, 2, 3, 4])].map(
          ({ z, x, y }) => `${z}/${x}/${y}`,
        );

        expect([keys.length, new Set(keys).size]).toEqual(Array(2).fill(countTiles(bbox, 0, 4)));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('finds the overlap of a box across 180° in the first and last column only', () => {
  const columns = [0, 1, 2, 3].filter((x) => overlapsTile([170, 10, -170, 20], { z: 2, x, y: 1 }));

  expect(columns).toEqual([0, 3]);
});
