import assert from 'node:assert/strict';
import { calculateDistance } from '../../../src/domain/geo/sphere';
import { convertLocation } from '../../../src/platform/convertLocation';
import { assertClose } from '../assertions';

export function acceptsEntry({ file }) {
  return file.endsWith('/unknown-speed-and-heading.json');
}

export function checkEntry({ text, expected }) {
  const { location, target } = JSON.parse(text);
  const fix = convertLocation(location, { os: 'ios', stream: 'watcher' });
  const distanceM = calculateDistance(fix, { lat: target[0], lon: target[1] });
  assert.equal(fix.speedMs, expected.speedMs);
  assert.equal(fix.headingDeg, expected.headingDeg);
  assertClose('distanceToTargetM', distanceM, expected.distanceToTargetM, 0.05);
}
