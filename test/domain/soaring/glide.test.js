import {
  calculateArrivalHeight,
  calculateRequiredGlideRatio,
} from '../../../src/domain/soaring/finalGlide';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { flyManeuvers, replaySoaringStates } from '../../support/soaring';

const TARGET = { distanceM: 6000, elevationM: 700 };

function createState(target, { gpsAltM = 2000, glideRatio = 8 } = {}) {
  return { flightState: { fix: { gpsAltM } }, soaring: { glideRatio }, navigation: { target } };
}

describe('glide ratio', () => {
  test('is the ground distance per height lost', () => {
    expect(flyManeuvers([[GLIDE, 60]]).glideRatio).toBeCloseTo(8);
  });

  test('shows a strong headwind', () => {
    expect(flyManeuvers([[GLIDE, 60]], { fromDeg: 0, speedMs: 7.5 }).glideRatio).toBeCloseTo(2);
  });

  test('leaves out the thermal before the glide', () => {
    expect(
      flyManeuvers([
        [CIRCLE, 60],
        [GLIDE, 20],
      ]).glideRatio,
    ).toBeCloseTo(8);
  });

  test.each([
    ['in a climb', { ...GLIDE, climbMs: 0.5 }],
    ['above 200', { ...GLIDE, climbMs: -0.04 }],
    ['while circling down', { ...CIRCLE, climbMs: -2 }],
    ['while walking downhill', { ...STAND, airspeedMs: 1.3, climbMs: -0.3 }],
  ])('is null %s', (_situation, maneuver) => {
    expect(flyManeuvers([[maneuver, 60]]).glideRatio).toBeNull();
  });

  test('is null right after a long dropout', () => {
    const points = simulateManeuvers([[GLIDE, 300]]);

    expect(replaySoaringStates([...points.slice(0, 60), points[299]]).at(-1).glideRatio).toBeNull();
  });
});

describe('arrival height', () => {
  test('is the height above the target at the current glide ratio', () => {
    expect(calculateArrivalHeight(createState(TARGET))).toBe(550);
  });

  test('is negative when the glide ends short', () => {
    expect(calculateArrivalHeight(createState({ ...TARGET, distanceM: 16_000 }))).toBe(-700);
  });

  test('is null without a glide ratio', () => {
    expect(calculateArrivalHeight(createState(TARGET, { glideRatio: null }))).toBeNull();
  });
});

describe('required glide ratio', () => {
  test('keeps 300 m above the target', () => {
    expect(calculateRequiredGlideRatio(createState(TARGET))).toBe(6);
  });

  test('is null below that height', () => {
    expect(calculateRequiredGlideRatio(createState({ ...TARGET, elevationM: 1750 }))).toBeNull();
  });
});

describe.each([calculateArrivalHeight, calculateRequiredGlideRatio])('%p', (calculateValue) => {
  test.each([
    ['a target', createState(null)],
    ["the target's elevation", createState({ ...TARGET, elevationM: null })],
    ['a current fix', { ...createState(TARGET), flightState: { fix: null } }],
    ['a GPS altitude', createState(TARGET, { gpsAltM: null })],
  ])('is null without %s', (_missingValue, state) => {
    expect(calculateValue(state)).toBeNull();
  });
});
