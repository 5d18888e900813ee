import { calculateDestination } from '../../../src/domain/geo/sphere';
import { CIRCLE, GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { createFix } from '../../support/fixes';
import { createTerrainFromFunction } from '../../support/glide';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';

// The glider starts here, heading north.
const START = createFix();
const AWAY = [[GLIDE, 400]];

function createField(name, bearingDeg, distanceM, depthM = 800) {
  const position = calculateDestination(START, bearingDeg, distanceM);
  return { id: name, name, ...position, elevationM: START.gpsAltM - depthM };
}

const BEHIND = createField('Behind', 180, 1500);

function flyPastFields(maneuvers, nearbyFields, overrides) {
  const context = createLiveContext({
    landingFields: { nearbyFields },
    flyDisplay: { isVisible: true },
    ...overrides,
  });
  return listLiveStates(simulateManeuvers(maneuvers).flatMap(listPointSamples), context);
}

/** Returns the time in seconds and the field's name of each alert. */
function listAlerts(states) {
  return states.flatMap(({ lastExit: { alert } }, timeS) =>
    alert && !states[timeS - 1].lastExit.alert ? [{ timeS, name: alert.field.name }] : [],
  );
}

function measureWarningTime(states) {
  const lossTimeS = states.findIndex((state) => !state.landingFields.fields[0].arrival.isReachable);
  return lossTimeS - listAlerts(states)[0].timeS;
}

test('alerts once while the pilot glides away from the only field', () => {
  expect(listAlerts(flyPastFields(AWAY, [BEHIND]))).toMatchObject([{ name: 'Behind' }]);
});

// The arrival height is about 0 after the glide, and 72 or 240 m after the circles.
test.each([
  [1, 'barely', 0.3],
  [2, 'well', 1],
])('alerts %i time(s) if a climb brings the field %s into reach again', (count, _, climbMs) => {
  const maneuvers = [[GLIDE, 240], [{ ...CIRCLE, climbMs }, 240], ...AWAY];

  expect(listAlerts(flyPastFields(maneuvers, [BEHIND]))).toHaveLength(count);
});

test.each([true, false])('warns about a minute ahead when isVisible is %s', (isVisible) => {
  const states = flyPastFields(AWAY, [BEHIND], { flyDisplay: { isVisible } });

  expect(measureWarningTime(states)).toBeCloseTo(58, -1);
});

test('raises no alert while another field remains in reach', () => {
  expect(listAlerts(flyPastFields(AWAY, [BEHIND, createField('Ahead', 0, 5500)]))).toEqual([]);
});

test('raises no alert when no field was in reach', () => {
  expect(listAlerts(flyPastFields(AWAY, [createField('Far', 180, 9000)]))).toEqual([]);
});

test('raises no alert while the pilot circles down over the field', () => {
  const maneuvers = [
    [GLIDE, 40],
    [{ ...CIRCLE, climbMs: -2 }, 120],
  ];

  expect(listAlerts(flyPastFields(maneuvers, [createField('Below', 0, 700, 300)]))).toEqual([]);
});

test('raises no alert on the final approach to a plateau above the field', () => {
  const getElevation = ({ lat }) => (lat > START.lat ? START.gpsAltM - 70 : BEHIND.elevationM);
  const terrain = createTerrainFromFunction(getElevation);

  expect(listAlerts(flyPastFields([[GLIDE, 55]], [BEHIND], { terrain }))).toEqual([]);
});

test('warns before the pilot crosses a ridge that cuts the field off', () => {
  const ridge = calculateDestination(START, 0, 1200);
  const getElevation = ({ lat }) =>
    START.gpsAltM - (Math.abs(lat - ridge.lat) < 0.001 ? 220 : 1200);
  const terrain = createTerrainFromFunction(getElevation);

  const states = flyPastFields([[GLIDE, 200]], [createField('Valley', 180, 1500, 1200)], {
    terrain,
  });

  expect(listAlerts(states)[0].timeS).toBeLessThan(120);
});
