import { resolveLimits } from '../../../src/domain/airspace/altitudeLimits';
import { updateMotion } from '../../../src/domain/airspace/motion';
import { containsPosition, createOutline } from '../../../src/domain/airspace/outline';
import { calculateFirstState } from '../../support/airspace';
import { createFixAt } from '../../support/fixes';

test.each([
  [11.005, false],
  [11.015, true],
])('at exactly the latitude of two vertices, longitude %d is inside: %s', (lon, expected) => {
  const arrowhead = createOutline([
    [47.01, 11],
    [47, 11.02],
    [46.99, 11],
    [47, 11.01],
  ]);

  expect(containsPosition(arrowhead, { lat: 47, lon })).toBe(expected);
});

test('an airspace whose floor equals its ceiling has assumed limits', () => {
  expect(resolveLimits({ floor: 'FL95', ceiling: 'FL95' }).isAssumed).toBe(true);
});

test('a floor limits the climb although the ceiling above it is unknown', () => {
  const { climbLimit } = calculateFirstState([{ floor: '2500m', ceiling: '3000m AGL' }], {});

  expect(climbLimit).toEqual({ status: 'limited', altitudeM: 2400 });
});

test('measuring the same fix again keeps the average motion', () => {
  const flightState = { fix: createFixAt(1, { headingDeg: 90 }), varioMs: 0 };
  const motion = updateMotion(updateMotion(null, { fix: createFixAt(0), varioMs: 0 }), flightState);

  expect(updateMotion(motion, flightState)).toEqual(motion);
});
