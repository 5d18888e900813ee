import { replayHikeInSteps } from '../../../src/domain/instruments/hike';
import { runSteps } from '../../../src/utils/runSteps';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';

// 720 m/h.
const WALK_UP = { ...STAND, airspeedMs: 1, climbMs: 0.2 };
const RECORDER = { flight: { transport: 'paraglider', startedAt: 0 }, writeFailure: null };

function applySamples(samples, recorder = RECORDER) {
  return listLiveStates(samples, createLiveContext({ recorder })).at(-1).hike;
}

function recordHike(...maneuvers) {
  return applySamples(simulateManeuvers(maneuvers).flatMap(listPointSamples));
}

test('is on foot after three minutes of walking', () => {
  expect(recordHike([WALK_UP, 180]).isOnFoot).toBe(true);
});

test('is not on foot after a few steps at the launch', () => {
  expect(recordHike([WALK_UP, 40], [STAND, 300]).isOnFoot).toBe(false);
});

test('is no longer on foot after the takeoff', () => {
  expect(recordHike([WALK_UP, 180], [GLIDE, 30]).isOnFoot).toBe(false);
});

test('measures the ascent per hour', () => {
  expect(recordHike([WALK_UP, 400]).climbMs * 3600).toBeCloseTo(720, 0);
});

test('adds only the ascent on foot', () => {
  const descent = [{ ...WALK_UP, climbMs: -0.2 }, 150];

  const hike = recordHike([WALK_UP, 301], descent, [WALK_UP, 150], [CIRCLE, 120]);

  expect(hike.ascentM).toBeCloseTo(60 + 30, 0);
});

test('restores the ascent from the stored track', () => {
  const points = simulateManeuvers([[WALK_UP, 301]]);
  const sample = { type: 'storedTrack', points, hike: runSteps(replayHikeInSteps(points)) };

  const hike = applySamples([sample, ...listPointSamples(points.at(-1))]);

  expect(hike.ascentM).toBeCloseTo(60, 0);
});

test('has no hike without a recording', () => {
  const samples = simulateManeuvers([[WALK_UP, 180]]).flatMap(listPointSamples);

  expect(applySamples(samples, { flight: null })).toBeNull();
});
