import { clampToSurface } from '../../../src/domain/terrain/clampToSurface';

test.each([
  ['the sea off Ölüdeniz', -900, { lat: 36.45, lon: 29 }, 0],
  ['the Caspian shore', -20, { lat: 43, lon: 47.5 }, -20],
  ['the Caspian Sea', -600, { lat: 42, lon: 49.5 }, -28],
  ['the Dead Sea shore', -400, { lat: 31.45, lon: 35.39 }, -400],
])('gives the surface of %s', (_, elevationM, position, expectedM) => {
  expect(clampToSurface(elevationM, position)).toBe(expectedM);
});
