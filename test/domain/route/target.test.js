import {
  measureTarget,
  selectForwardDirection,
  selectPointElevation,
} from '../../../src/domain/route/target';
import { createFix } from '../../support/fixes';
import { createPointAt } from '../../support/routes';

test.each([
  [10, 500],
  [1, 5000],
])('at %d m/s a target 5 km away takes %d s', (speedMs, expectedTimeS) => {
  const { timeToTargetS } = measureTarget(createFix({ speedMs }), createPointAt(5000));

  expect(timeToTargetS).toBeCloseTo(expectedTimeS);
});

test.each([0.99, null])('has no time to target at a speed of %p', (speedMs) => {
  expect(measureTarget(createFix({ speedMs }), createPointAt(5000)).timeToTargetS).toBeNull();
});

test('measures the short way across the antimeridian', () => {
  const target = measureTarget(createFix({ lat: 0, lon: 179.5 }), { lat: 0, lon: -179.5 });

  expect(target).toMatchObject({ distanceM: expect.closeTo(111_195, 0), bearingDeg: 90 });
});

test.each([
  [2299, 2210, 2299],
  [500, 2210, 2210],
  [null, 2210, 2210],
  [2299, null, 2299],
  [null, 0, 0],
  [0, null, null],
  [null, null, null],
])('with altM %p and terrain at %p the elevation is %p', (altM, terrainM, expectedM) => {
  expect(selectPointElevation({ altM }, terrainM)).toBe(expectedM);
});

test.each([
  ['the course while moving', 10, { trueDeg: 200 }, 90],
  ['the compass at rest', 0, { trueDeg: 200 }, 200],
  ['unknown at rest without a compass', 0, null, null],
])('the forward direction is %s', (_title, speedMs, deviceHeading, expectedDeg) => {
  const flightState = { fix: createFix({ speedMs }), courseDeg: 90 };

  expect(selectForwardDirection(flightState, deviceHeading)).toBe(expectedDeg);
});
