import { isQnhCurrent } from '../../../src/domain/instruments/altimeter';
import {
  calculateBarometricAltitude,
  calculateQnh,
} from '../../../src/domain/instruments/atmosphere';

const HOUR_MILLIS = 3_600_000;

test('845.59 hPa is 1,500 m in the standard atmosphere', () => {
  expect(calculateBarometricAltitude(845.59, 1013.25)).toBeCloseTo(1500, 0);
});

test('the altitude is zero where the pressure equals the QNH', () => {
  expect(calculateBarometricAltitude(1030, 1030)).toBe(0);
});

test('845.59 hPa at a known 1,500 m gives the standard QNH', () => {
  expect(calculateQnh(845.59, 1500)).toBeCloseTo(1013.25, 1);
});

test('a QNH expires after 12 hours', () => {
  expect(isQnhCurrent({ qnhSetAt: 0, now: 12 * HOUR_MILLIS + 1 })).toBe(false);
});

test('a QNH does not expire during a recording', () => {
  const times = { qnhSetAt: 0, recordingStartedAt: 11 * HOUR_MILLIS, now: 20 * HOUR_MILLIS };

  expect(isQnhCurrent(times)).toBe(true);
});

test('starting a recording does not renew an expired QNH', () => {
  const times = { qnhSetAt: 0, recordingStartedAt: 13 * HOUR_MILLIS, now: 14 * HOUR_MILLIS };

  expect(isQnhCurrent(times)).toBe(false);
});
