import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';

const createManeuver = (airspeedMs, climbMs, turnRateDegS = 0) => ({
  airspeedMs,
  climbMs,
  turnRateDegS,
});

const repeatManeuvers = (maneuvers, count) => new Array(count).fill(maneuvers).flat();

function listHairpins(climbMs) {
  const leg = [createManeuver(14, climbMs), 25];
  return repeatManeuvers(
    [leg, [createManeuver(6, climbMs / 2, 18), 10], leg, [createManeuver(6, climbMs / 2, -18), 10]],
    4,
  );
}

const RIDGE_BEATS = repeatManeuvers(
  [
    [createManeuver(8, 0.1), 25],
    [createManeuver(8, 0, 18), 10],
  ],
  4,
);

/** heightM is the constant height above the terrain, or null without terrain. */
function isConfirmed(maneuvers, heightM) {
  const points = simulateManeuvers([[STAND, 20], ...maneuvers]);
  const getElevation = ({ gpsAltM }) => (heightM === null ? null : gpsAltM - heightM);
  const states = listLiveStates(
    points.flatMap(listPointSamples),
    createLiveContext({ getElevation }),
  );
  return states.some(({ launch }) => launch.status === 'confirmed');
}

test.each([
  ['a glide from the launch', [[GLIDE, 30]], null],
  ['a glide 60 m above the terrain', [[GLIDE, 30]], 60],
  ['a thermal', [[CIRCLE, 40]], null],
  ['a climb into strong wind', [[createManeuver(0.5, 0.9), 30]], null],
  ['a balloon', [[createManeuver(1, 2), 30]], null],
  ['a tow', [[createManeuver(30, 4), 30]], null],
  ['ridge soaring 150 m above the terrain', RIDGE_BEATS, 150],
  ['level flight 600 m above the terrain', [[createManeuver(10, 0), 30]], 600],
])('confirms %s', (_, maneuvers, heightM) => {
  expect(isConfirmed(maneuvers, heightM)).toBe(true);
});

test.each([
  ['a motorway', [[createManeuver(33, 0), 200]], null],
  ['a motorway that descends 6%', [[createManeuver(30, -1.8), 200]], null],
  [
    'a roundabout',
    [
      [createManeuver(12, 0), 30],
      [createManeuver(6, 0, 20), 36],
    ],
    null,
  ],
  ['a mountain road uphill', listHairpins(1.5), null],
  ['a mountain road downhill', listHairpins(-1.2), null],
  ['a road as steep as a glide on known terrain', [[GLIDE, 200]], 5],
  ['a cable car uphill', [[createManeuver(6, 2.5), 300]], null],
  ['a cable car downhill', [[createManeuver(10, -4), 300]], null],
  ['a cable car 250 m above the terrain', [[createManeuver(10, 3), 300]], 250],
  ['a chairlift', [[createManeuver(2.3, 0.9), 300]], 10],
])('does not confirm %s', (_, maneuvers, heightM) => {
  expect(isConfirmed(maneuvers, heightM)).toBe(false);
});
