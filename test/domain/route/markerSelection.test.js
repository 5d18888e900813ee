import { selectMarkerIndexes } from '../../../src/domain/route/markerSelection';
import { createLongRoute, createPointAt } from '../../support/routes';

// About 104 m per point, so 62 km wide.
const VIEWPORT = { center: createPointAt(0, 20_000), zoom: 9, width: 600, height: 600 };

test('gives each point of a short route a marker', () => {
  expect(selectMarkerIndexes(createLongRoute(5).points, null, VIEWPORT)).toEqual([0, 1, 2, 3, 4]);
});

test('gives no marker to a point outside the viewport', () => {
  const points = [createPointAt(0), createPointAt(50_000), createPointAt(0, 20_000)];

  expect(selectMarkerIndexes(points, null, VIEWPORT)).toEqual([0, 2]);
});

test('limits a route of 5,000 points to 40 markers', () => {
  const tabletViewport = { ...VIEWPORT, zoom: 11, width: 1600, height: 1200 };

  const indexes = selectMarkerIndexes(createLongRoute(5000).points, null, tabletViewport);

  expect(indexes.length).toBeLessThanOrEqual(40);
});

test('includes the selected point and both ends of a long route', () => {
  const indexes = selectMarkerIndexes(createLongRoute(5000).points, 2345, VIEWPORT);

  expect(indexes).toEqual(expect.arrayContaining([0, 2345, 4999]));
});

test('shows the selected one of two points at the same position', () => {
  const points = [createPointAt(0), createPointAt(0, 20_000), createPointAt(0)];

  expect(selectMarkerIndexes(points, 2, VIEWPORT)).toEqual([1, 2]);
});

test('has no markers for an empty route', () => {
  expect(selectMarkerIndexes([], null, VIEWPORT)).toEqual([]);
});
