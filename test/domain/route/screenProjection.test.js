import { offsetPosition } from '../../../src/domain/route/screenProjection';

test('wraps a position that is dragged across the antimeridian', () => {
  // At zoom 0, 128 points are a quarter of the world.
  expect(offsetPosition({ lat: 0, lon: 135 }, { x: 128, y: 0 }, 0)).toEqual({ lat: 0, lon: -135 });
});
