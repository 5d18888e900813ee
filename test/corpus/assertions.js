import assert from 'node:assert/strict';

export function assertClose(label, actual, expected, tolerance) {
  assert.ok(
    typeof actual === 'number' && Math.abs(actual - expected) <= tolerance,
    `${label} is ${actual}, expected ${expected} within ${tolerance}`,
  );
}

/** Compares a `{ lat, lon }` point with a corpus coordinate, which is `[lat, lon]`. */
export function assertCoordinate(label, point, [lat, lon], toleranceDeg = 1e-6) {
  assertClose(`${label} latitude`, point.lat, lat, toleranceDeg);
  assertClose(`${label} longitude`, point.lon, lon, toleranceDeg);
}
