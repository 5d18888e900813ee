import { SOARING_METERS } from '../../../src/components/meters/soaringMeters';
import {
  INITIAL_FLIGHT_STATE,
  replayTrackPoint,
} from '../../../src/domain/instruments/flightState';
import { getFormatter } from '../../../src/i18n/formatter';
import { getTranslator } from '../../../src/i18n/translator';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';

const TARGET = { distanceM: 6000, elevationM: 520 };
const TAILWIND = { fromDeg: 180, speedMs: 5 };

function replayManeuvers(...maneuvers) {
  return simulateManeuvers(maneuvers, TAILWIND).reduce(replayTrackPoint, INITIAL_FLIGHT_STATE);
}

const CIRCLING_STATE = replayManeuvers([GLIDE, 40], [CIRCLE, 60]);
// At 1,820 m.
const GLIDING_STATE = replayManeuvers([GLIDE, 40], [CIRCLE, 60], [GLIDE, 120]);

function selectValues(type, readings) {
  return SOARING_METERS[type].selectValues(
    { target: TARGET, ...readings },
    { formatter: getFormatter('en', 'metric'), t: getTranslator('en') },
  );
}

describe.each([
  ['averageClimb', '+2.0', CIRCLING_STATE],
  ['thermalGain', '+120', CIRCLING_STATE],
  ['wind', '18', CIRCLING_STATE],
  ['glide', '12.0', GLIDING_STATE],
  ['requiredGlide', '6.0', GLIDING_STATE],
  ['arrivalHeight', '+800', GLIDING_STATE],
])('the %s meter', (type, expectedValue, flightState) => {
  test(`shows ${expectedValue}`, () => {
    expect(selectValues(type, { flightState }).value).toBe(expectedValue);
  });

  test('shows a dash once the fix has expired', () => {
    expect(selectValues(type, { flightState: { ...flightState, fix: null } }).value).toBe('—');
  });
});

describe('the wind meter', () => {
  test('names the direction of a fresh estimate', () => {
    expect(selectValues('wind', { flightState: CIRCLING_STATE }).caption).toBe('180°');
  });

  test('names the age of an older estimate', () => {
    expect(selectValues('wind', { flightState: GLIDING_STATE }).caption).toBe('2\u00A0min');
  });

  test('describes the speed, direction and age for a screen reader', () => {
    expect(selectValues('wind', { flightState: GLIDING_STATE }).description).toBe(
      '18\u00A0km/h from 180°, 2\u00A0min ago',
    );
  });

  test('points downwind on a rotated map', () => {
    const readings = { flightState: CIRCLING_STATE, mapHeadingDeg: 90 };

    expect(selectValues('wind', readings).arrowDeg).toBe(270);
  });
});

describe('the thermal assistant', () => {
  test.each([
    ['appears while circling', CIRCLING_STATE, true],
    ['is hidden on a glide', GLIDING_STATE, false],
    ['is hidden once the fix has expired', { ...CIRCLING_STATE, fix: null }, false],
  ])('%s', (_behavior, flightState, expected) => {
    expect(SOARING_METERS.thermal.isVisible({ flightState })).toBe(expected);
  });
});
