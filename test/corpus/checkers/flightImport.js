import assert from 'node:assert/strict';
import { max } from 'd3-array';
import { cleanTrack } from '../../../src/domain/logbook/cleanTrack';
import { deriveMotion } from '../../../src/domain/logbook/deriveMotion';
import { summarizeTrack } from '../../../src/domain/track/trackSummary';
import { parseIgc } from '../../../src/formats/igc/parseIgc';

// The corpus holds paraglider flights: 110 km/h needs a strong tailwind, and 20 m/s a spiral dive.
const MAX_SPEED_MS = 110 / 3.6;
const MAX_VERTICAL_SPEED_MS = 20;
const MIN_KEPT_FRACTION = 0.999;

export function acceptsEntry({ format, file }) {
  return format === 'igc' && !file.startsWith('cases/');
}

export function checkEntry({ text, expected }) {
  const points = deriveMotion(cleanTrack(parseIgc(text).points).points);
  const { maxSpeedMs, maxAltM, pointCount } = summarizeTrack(points);
  const maxVarioMs = max(points, (point) => Math.abs(point.varioMs));

  assert.ok(pointCount >= expected.fixCount * MIN_KEPT_FRACTION, `pointCount is ${pointCount}`);
  assert.ok(maxSpeedMs < MAX_SPEED_MS, `maxSpeedMs is ${maxSpeedMs}`);
  assert.ok(maxVarioMs < MAX_VERTICAL_SPEED_MS, `maxVarioMs is ${maxVarioMs}`);
  assert.equal(maxAltM, expected.maxGpsAltM);
}
