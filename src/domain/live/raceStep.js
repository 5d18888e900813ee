import { calculatePathArrival, MAX_TERRAIN_RELEVANT_DEFICIT_M } from '../glide/arrival';
import { selectContactElevation } from '../task/contactElevation';
import { calculateGeodesic, convertToVector } from '../task/earthModel';

/** Returns `{ distanceM, arrival }` along the remaining line, or null for a point that is behind. */
function measureLeg({ navigation, glide }, pointIndex, getElevation) {
  const { activeRoute, targetIndex } = navigation.progress;
  const { contacts, distancesM } = navigation.task;
  const offset = pointIndex - targetIndex;
  if (offset < 0) {
    return null;
  }
  const contact = contacts[offset];
  const elevationM = selectContactElevation(activeRoute, pointIndex, getElevation(contact));
  const points = [...contacts.slice(0, offset), { ...contact, elevationM }];
  const flatArrival = calculatePathArrival({ ...glide, terrain: null, reach: null }, points);
  const isFarTooLow = flatArrival?.climbNeededM > MAX_TERRAIN_RELEVANT_DEFICIT_M;
  return {
    distanceM: distancesM[offset],
    arrival: isFarTooLow ? flatArrival : calculatePathArrival(glide, points),
  };
}

/** Counts a tailwind in full: a cautious estimate would send the pilot across the start early. */
function calculateStartGlide({ model, origin }, contacts) {
  const glide = { model: model && { ...model, tailwindShare: 1 }, origin };
  const points = contacts.map((contact) => ({ ...contact, elevationM: 0 }));
  const arrival = calculatePathArrival(glide, points);
  return { durationS: arrival?.durationS ?? null, altitudeM: arrival?.heightM ?? null };
}

/** Adds the pilot's side of the cylinder, and the durationS and altitudeM of the glide to it, or null. */
function measureStart(state, getElevation) {
  const { navigation, glide, flightState } = state;
  const { race, targetIndex } = navigation.progress;
  const { earth, circles, startIndex } = race.course;
  const leg = startIndex === null ? null : measureLeg(state, startIndex, getElevation);
  if (leg === null) {
    return null;
  }
  const { center, radiusM } = circles[startIndex];
  const contacts = navigation.task.contacts.slice(0, startIndex - targetIndex + 1);
  return {
    ...leg,
    isInside: calculateGeodesic(center, convertToVector(earth, flightState.fix)) < radiusM,
    ...calculateStartGlide(glide, contacts),
  };
}

const INITIAL_RACE = { gpsOffsetMillis: 0, task: null, start: null, ess: null, goal: null };

/**
 * The glide to the `start`, to `ess` and to the `goal` of the active task; each is null without a fix
 * and once it is behind. gpsOffsetMillis turns device time into GPS time. Unlike the flight timer's
 * offset it follows every fix, so that a countdown is never ahead of the gate.
 */
export const RACE_STEP = {
  key: 'race',
  initialValue: INITIAL_RACE,
  update(state, sample, { getElevation }) {
    const { race, navigation, flightState } = state;
    const { task } = navigation;
    if (task === race.task && (task === null || sample.type !== 'fix')) {
      return race;
    }
    const gpsOffsetMillis = sample.type === 'fix' ? sample.fix.t - sample.t : race.gpsOffsetMillis;
    if (task === null || flightState.fix === null) {
      return { ...INITIAL_RACE, gpsOffsetMillis, task };
    }
    const { essIndex, goalIndex } = navigation.progress.race.course;
    const goal = measureLeg(state, goalIndex, getElevation);
    const ess = essIndex === goalIndex ? goal : measureLeg(state, essIndex, getElevation);
    return { gpsOffsetMillis, task, start: measureStart(state, getElevation), ess, goal };
  },
};

/** Returns the GPS time, or null before the first sample. */
export function selectGpsTime({ flightState: { now }, race }) {
  return now === null ? null : now + race.gpsOffsetMillis;
}
