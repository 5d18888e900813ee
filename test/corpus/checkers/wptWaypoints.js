import assert from 'node:assert/strict';
import { isWpt, parseWpt } from '../../../src/formats/wpt/parseWpt';
import { assertClose, assertCoordinate } from '../assertions';

export function acceptsEntry({ format }) {
  return format === 'wpt';
}

function assertWaypoint(label, waypoint, { code, lat, lon, altM }) {
  assert.equal(waypoint.code, code);
  assertCoordinate(label, waypoint, [lat, lon], 2e-5);
  if (altM === null) {
    assert.equal(waypoint.altM, null);
  } else {
    assertClose(`${label} altM`, waypoint.altM, altM, 1);
  }
}

export function checkEntry({ text, expected }) {
  const { waypoints, skippedNames } = parseWpt(text);
  assert.ok(isWpt(text), 'isWpt is false');
  assert.deepEqual(skippedNames, []);
  assert.equal(waypoints.length, expected.pointCount);
  assertWaypoint('firstPoint', waypoints[0], expected.firstPoint);
  assertWaypoint('lastPoint', waypoints.at(-1), expected.lastPoint);
}
