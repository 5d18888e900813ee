import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';

const move = (airspeedMs, climbMs, turnRateDegS = 0) => ({ airspeedMs, climbMs, turnRateDegS });

const repeat = (maneuvers, count) => new Array(count).fill(maneuvers).flat();

function listHairpins(climbMs) {
  const leg = [move(14, climbMs), 25];
  return repeat([leg, [move(6, climbMs / 2, 18), 10], leg, [move(6, climbMs / 2, -18), 10]], 4);
}

const RIDGE_BEATS = repeat(
  [
    [move(8, 0.1), 25],
    [move(8, 0, 18), 10],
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
  ['a climb into strong wind', [[move(0.5, 0.9), 30]], null],
  ['a balloon', [[move(1, 2), 30]], null],
  ['a tow', [[move(30, 4), 30]], null],
  ['ridge soaring 150 m above the terrain', RIDGE_BEATS, 150],
  ['level flight 600 m above the terrain', [[move(10, 0), 30]], 600],
])('confirms %s', (_, maneuvers, heightM) => {
  expect(isConfirmed(maneuvers, heightM)).toBe(true);
});

test.each([
  ['a motorway', [[move(33, 0), 200]], null],
  ['a motorway that descends 6%', [[move(30, -1.8), 200]], null],
  [
    'a roundabout',
    [
      [move(12, 0), 30],
      [move(6, 0, 20), 36],
    ],
    null,
  ],
  ['a mountain road uphill', listHairpins(1.5), null],
  ['a mountain road downhill', listHairpins(-1.2), null],
  ['a road as steep as a glide on known terrain', [[GLIDE, 200]], 5],
  ['a cable car uphill', [[move(6, 2.5), 300]], null],
  ['a cable car downhill', [[move(10, -4), 300]], null],
  ['a cable car 250 m above the terrain', [[move(10, 3), 300]], 250],
  ['a chairlift', [[move(2.3, 0.9), 300]], 10],
])('does not confirm %s', (_, maneuvers, heightM) => {
  expect(isConfirmed(maneuvers, heightM)).toBe(false);
});
