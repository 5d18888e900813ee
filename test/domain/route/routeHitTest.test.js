import { hitTestRoute } from '../../../src/domain/route/routeHitTest';

// The world is 36,000 points wide, so 0.01° at the equator is one point.
const ZOOM = Math.log2(36_000 / 512);

const POINTS = [
  { lat: 0, lon: 177 },
  { lat: 0, lon: 179 },
  { lat: 0, lon: -179 },
];

test.each([
  ['15 points from a route point', { lat: 0.15, lon: 179 }, { pointIndex: 1, legIndex: null }],
  ['11 points from a leg', { lat: 0.11, lon: 178 }, { pointIndex: null, legIndex: 0 }],
  ['13 points from a leg', { lat: 0.13, lon: 178 }, { pointIndex: null, legIndex: null }],
  ['on a leg across the antimeridian', { lat: 0, lon: -179.8 }, { pointIndex: null, legIndex: 1 }],
  ['opposite that leg on the globe', { lat: 0, lon: 0 }, { pointIndex: null, legIndex: null }],
])('resolves a tap %s', (_title, position, expectedHit) => {
  expect(hitTestRoute(POINTS, position, ZOOM)).toEqual(expectedHit);
});

test('hits nothing in an empty route', () => {
  expect(hitTestRoute([], POINTS[0], ZOOM)).toEqual({ pointIndex: null, legIndex: null });
});
