import {
  calculateMagneticHeading,
  selectCompassHeading,
  selectMapHeading,
} from '../../../src/domain/instruments/heading';
import { createFix } from '../../support/fixes';

const UP = { x: 0, y: 0, z: 1 };

function createReadings({ speedMs = 10, isCircling = false, trueDeg = 104 } = {}) {
  return {
    flightState: {
      fix: createFix({ headingDeg: 80, speedMs }),
      courseDeg: 80,
    },
    soaring: { isCircling },
    deviceHeading: { magneticDeg: 100, trueDeg },
  };
}

test.each([
  [0, { x: 0, y: 20, z: -40 }],
  [90, { x: -20, y: 0, z: -40 }],
  [225, { x: 10, y: -10, z: -40 }],
])('reads %d° from the field of a level device', (expectedDeg, fieldVector) => {
  expect(calculateMagneticHeading(fieldVector, UP)).toBeCloseTo(expectedDeg);
});

test('reads 90° from a device that faces east with its top raised by 30°', () => {
  const upVector = { x: 0, y: 4.905, z: 8.496 };

  expect(calculateMagneticHeading({ x: -20, y: -20, z: -34.64 }, upVector)).toBeCloseTo(90, 1);
});

test('has no heading without a field', () => {
  expect(calculateMagneticHeading({ x: 0, y: 0, z: 0 }, UP)).toBeNull();
});

test.each([
  ['gps', 80],
  ['magnetic', 100],
  ['true', 104],
])('shows the %s heading', (compassMode, expectedDeg) => {
  expect(selectCompassHeading(createReadings(), compassMode)).toBe(expectedDeg);
});

test('has no GPS heading while standing still', () => {
  expect(selectCompassHeading(createReadings({ speedMs: 0.3 }), 'gps')).toBeNull();
});

test('has no true heading while the declination is unknown', () => {
  expect(selectCompassHeading(createReadings({ trueDeg: null }), 'true')).toBeNull();
});

test('rotates the map by the true heading in magnetic mode', () => {
  expect(selectMapHeading(createReadings(), 'magnetic')).toBe(104);
});

test('rotates the map by the course while circling', () => {
  expect(selectMapHeading(createReadings({ isCircling: true }), 'true')).toBe(80);
});
