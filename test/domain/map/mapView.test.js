import { updateMapView } from '../../../src/domain/map/mapView';
import { simplifyRing } from '../../../src/domain/map/simplifyRing';

describe('updateMapView', () => {
  const view = updateMapView(null, [10, 0, 11, 1], 9);

  test('keeps the view during a small pan', () => {
    expect(updateMapView(view, [10.3, 0, 11.3, 1], 9)).toBe(view);
  });

  test('replaces the view when the screen leaves it', () => {
    expect(updateMapView(view, [10.4, 0, 11.4, 1], 9).bbox[2]).toBeCloseTo(11.75);
  });

  test('replaces the view after zooming in by a level', () => {
    expect(updateMapView(view, [10, 0, 10.5, 0.5], 10).zoomLevel).toBe(10);
  });

  test('keeps the view of the whole world', () => {
    const worldView = updateMapView(null, [-200, -85, 200, 85], 0);

    expect(updateMapView(worldView, [-190, -85, 210, 85], 0)).toBe(worldView);
  });
});

describe('simplifyRing', () => {
  const buildRing = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

  test('drops the detail that lies outside the bbox', () => {
    const ring = buildRing('0,0 5,0 6,1 5,2 6,3 5,4 0,4 0,0');

    expect(simplifyRing(ring, [-1, -1, 1, 5], 0.001)).toEqual(buildRing('0,0 5,0 5,4 0,4 0,0'));
  });

  test('keeps a ring that surrounds the bbox', () => {
    const ring = buildRing('-9,-9 9,-9 9,9 -9,9 -9,-9');

    expect(simplifyRing(ring, [-1, -1, 1, 1], 0.001)).toEqual(ring);
  });

  test('keeps a ring inside a bbox across the antimeridian', () => {
    const ring = buildRing('-179,0 -178,0 -178,1 -179,1 -179,0');

    expect(simplifyRing(ring, [179, -1, 183, 2], 0.001)).toEqual(ring);
  });
});
