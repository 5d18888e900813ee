import { SOARING_METERS } from '../../../src/components/meters/soaringMeters';
import { INITIAL_LIVE_STATE } from '../../../src/domain/live/updateLiveState';
import { replayTrackPoint } from '../../../src/domain/replay/replayTrackPoint';
import { getFormatter } from '../../../src/i18n/formatter';
import { getTranslator } from '../../../src/i18n/translator';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';

const TAILWIND = { fromDeg: 180, speedMs: 5 };

function replayManeuvers(...maneuvers) {
  return simulateManeuvers(maneuvers, TAILWIND).reduce(replayTrackPoint, INITIAL_LIVE_STATE);
}

const CIRCLING_STATE = replayManeuvers([GLIDE, 40], [CIRCLE, 60]);
const GLIDING_STATE = replayManeuvers([GLIDE, 40], [CIRCLE, 60], [GLIDE, 120]);

function expireFix(state) {
  return { ...state, flightState: { ...state.flightState, fix: null } };
}

function selectValues(type, readings) {
  return SOARING_METERS[type].selectValues(readings, {
    formatter: getFormatter('en', 'metric'),
    t: getTranslator('en'),
  });
}

describe.each([
  ['averageClimb', '+2.0', CIRCLING_STATE],
  ['thermalGain', '+120', CIRCLING_STATE],
  ['wind', '18', CIRCLING_STATE],
  ['glide', '12.0', GLIDING_STATE],
])('the %s meter', (type, expectedValue, state) => {
  test(`shows ${expectedValue}`, () => {
    expect(selectValues(type, state).value).toBe(expectedValue);
  });

  test('shows a dash once the fix has expired', () => {
    expect(selectValues(type, expireFix(state)).value).toBe('—');
  });
});

describe('the wind meter', () => {
  test('names the direction of a fresh estimate', () => {
    expect(selectValues('wind', CIRCLING_STATE).caption).toBe('180°');
  });

  test('names the age of an older estimate', () => {
    expect(selectValues('wind', GLIDING_STATE).caption).toBe('2\u00A0min');
  });

  test('describes the speed, direction and age for a screen reader', () => {
    expect(selectValues('wind', GLIDING_STATE).description).toBe(
      '18\u00A0km/h from 180°, 2\u00A0min ago',
    );
  });

  test('points downwind on a rotated map', () => {
    const readings = { ...CIRCLING_STATE, mapHeadingDeg: 90 };

    expect(selectValues('wind', readings).arrowDeg).toBe(270);
  });
});
