import assert from 'node:assert/strict';
import { extent, max, pairs } from 'd3-array';
import { parseIgc } from '../../../src/formats/igc/parseIgc';
import { assertCoordinate } from '../assertions';

// A thousandth of a minute is 1.7e-5 degrees.
const TOLERANCE_DEG = 2e-5;

export function acceptsEntry({ format }) {
  return format === 'igc';
}

export function checkEntry({ text, expected }) {
  const { points } = parseIgc(text);
  const intervalsS = pairs(points, (previous, point) => (point.t - previous.t) / 1000);
  const [minPressureAltM = null, maxPressureAltM = null] = extent(
    points,
    (point) => point.baroAltM,
  );
  const actual = {
    fixCount: points.length,
    startTime: new Date(points[0].t).toISOString(),
    endTime: new Date(points.at(-1).t).toISOString(),
    maxGpsAltM: max(points, (point) => point.gpsAltM),
    minPressureAltM,
    maxPressureAltM,
    invalidFixCount: points.filter((point) => point.gpsAltM === null).length,
    nonIncreasingTimeCount: intervalsS.filter((intervalS) => intervalS <= 0).length,
    maxIntervalS: max(intervalsS),
  };
  for (const name of Object.keys(actual).filter((key) => key in expected)) {
    assert.equal(
      actual[name],
      expected[name],
      `${name} is ${actual[name]}, expected ${expected[name]}`,
    );
  }
  assertCoordinate('firstCoordinate', points[0], expected.firstCoordinate, TOLERANCE_DEG);
  if (expected.lastCoordinate) {
    assertCoordinate('lastCoordinate', points.at(-1), expected.lastCoordinate, TOLERANCE_DEG);
  }
}
