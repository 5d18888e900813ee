import assert from 'node:assert/strict';
import { measureSpeedSection, measureTask } from '../../../src/domain/task/course';
import { buildXctsk, buildXctskCode } from '../../../src/formats/xctsk/buildXctsk';
import { parseXctsk } from '../../../src/formats/xctsk/parseXctsk';
import { assertClose, assertCoordinate } from '../assertions';

const DISTANCE_TOLERANCE_M = 10;

export function acceptsEntry({ format }) {
  return format === 'task' || format === 'xctsk';
}

/** A QR code has five decimals of a degree, and whole meters. */
function roundPoint(point) {
  const roundAngle = (angleDeg) => Math.round(angleDeg * 1e5) / 1e5;
  const altM = point.altM && Math.round(point.altM);
  return { ...point, lat: roundAngle(point.lat), lon: roundAngle(point.lon), altM };
}

function assertRoundTrips(route) {
  const roundedRoute = { ...route, points: route.points.map(roundPoint) };
  assert.deepEqual(parseXctsk(buildXctsk(route)), route.task ? route : roundedRoute);
  assert.deepEqual(parseXctsk(buildXctskCode(route)), roundedRoute);
}

export function checkEntry({ text, expected }) {
  const route = parseXctsk(text);
  const { points, task } = route;
  assert.equal(points.length, expected.pointCount);
  assert.deepEqual(task && points.map(({ radiusM }) => radiusM), expected.radiiM);
  assert.equal(points[0].name, expected.firstName ?? expected.firstPoint.name);
  if (expected.firstPoint) {
    assertCoordinate('firstPoint', points[0], [expected.firstPoint.lat, expected.firstPoint.lon]);
  } else {
    assert.equal(points.at(-1).name, expected.lastName);
  }
  if (expected.distanceM) {
    assertClose(
      'distanceM',
      measureTask(route).distanceM,
      expected.distanceM,
      DISTANCE_TOLERANCE_M,
    );
  }
  if (expected.speedSectionM) {
    const speedSectionM = measureSpeedSection(route);
    assertClose('speedSectionM', speedSectionM, expected.speedSectionM, DISTANCE_TOLERANCE_M);
  }
  assertRoundTrips(route);
}
