import { findRefusal, fitSelection, planRegion } from '../../../src/domain/tiles/regionPlan';

const SOURCE = { bounds: [-180, -85, 180, 85], minZoom: 0, maxZoom: 18, typicalTileKb: 25 };
const AUSTRIA = { bbox: [9.53, 46.37, 17.17, 49.02], minZoom: 3, maxZoom: 16 };
const MEGABYTE = 1024 * 1024;

test.each([
  [50_000, null],
  [50_001, 'tooLarge'],
])('answers %i tiles with the refusal %s', (tileCount, expectedRefusal) => {
  expect(findRefusal({ tileCount, bytes: 0 }, { freeBytes: Infinity, isConnected: true })).toBe(
    expectedRefusal,
  );
});

test('fits Austria up to zoom 13, because zoom 14 alone has 63,000 tiles', () => {
  expect(fitSelection(SOURCE, AUSTRIA, Infinity)).toMatchObject({ minZoom: 3, maxZoom: 13 });
});

test('lowers minZoom too if that alone is too large', () => {
  expect(fitSelection(SOURCE, { ...AUSTRIA, minZoom: 15 }, Infinity)).toMatchObject({
    minZoom: 13,
    maxZoom: 13,
  });
});

test('fits the zoom to the free space', () => {
  expect(fitSelection(SOURCE, AUSTRIA, 400 * MEGABYTE).maxZoom).toBe(12);
});

test('fits nothing into the reserved space', () => {
  expect(fitSelection(SOURCE, AUSTRIA, 100 * MEGABYTE)).toBeNull();
});

test('adds the overview zooms that have at most 16 tiles', () => {
  const { zoomRanges } = planRegion(SOURCE, { bbox: [11, 47, 12, 48], minZoom: 13, maxZoom: 14 });

  expect(zoomRanges).toMatchObject([
    { minZoom: 0, maxZoom: 9 },
    { minZoom: 13, maxZoom: 14 },
  ]);
});

test.each([
  ['a flying area', [11, 47, 12, 48], 12],
  ['a country', AUSTRIA.bbox, 11],
  ['a continent', [-10, 36, 30, 60], null],
])('chooses the terrain zoom for %s', (_, bbox, expectedZoom) => {
  expect(planRegion(SOURCE, { bbox, minZoom: 3, maxZoom: 5 }).terrainZoom).toBe(expectedZoom);
});
