import { max, min } from 'd3-array';
import { createPilot } from '../airspace/proximity';
import { calculateDestination } from '../geo/sphere';
import { calculateArrival } from '../glide/arrival';
import { listGlideAltitudes } from '../glide/glideModel';
import { buildProfileInSteps, listProfileSamples } from './profile';

// Along the course the view is as long as a glide from this height, so that its scale stays fixed.
const COURSE_HEIGHT_M = 1000;
const COURSE_LENGTH_STEP_M = 2000;
const MAX_TARGET_LENGTH_RATIO = 3;
const MIN_TARGET_DISTANCE_M = 200;

// Terrain and airspace up to this far above the pilot extend the view upward.
const MAX_HEADROOM_M = 700;
const MIN_HEADROOM_M = 100;

const GLIDE_SAMPLE_STEP = 8;
const ELEVATIONS_PER_STEP = 40;

function calculateCourseLength({ airspeedMs, sinkMs }) {
  const lengthM = (COURSE_HEIGHT_M * airspeedMs) / sinkMs;
  return Math.ceil(lengthM / COURSE_LENGTH_STEP_M) * COURSE_LENGTH_STEP_M;
}

/** Returns `{ arrival, hasTarget }`: the way to a target that fits the view, or else a straight one. */
function selectArrival({ glide, navigation: { target } }, courseDeg) {
  const courseLengthM = calculateCourseLength(glide.model);
  const maxLengthM = MAX_TARGET_LENGTH_RATIO * courseLengthM;
  const isTargetAhead = target !== null && target.distanceM >= MIN_TARGET_DISTANCE_M;
  if (isTargetAhead && glide.arrival !== null && glide.arrival.distanceM <= maxLengthM) {
    return { arrival: glide.arrival, hasTarget: true };
  }
  const end = isTargetAhead
    ? calculateDestination(glide.origin, target.bearingDeg, Math.min(target.distanceM, maxLengthM))
    : calculateDestination(glide.origin, courseDeg, courseLengthM);
  return { arrival: calculateArrival(glide, { ...end, elevationM: 0 }), hasTarget: false };
}

/** Returns `{ distanceM, altitudeM }` up to where the glide ends. */
function listGlidePoints({ model, origin }, samples, rangeM) {
  const flownSamples = samples.filter(({ distanceM }) => distanceM <= (rangeM ?? Infinity));
  const points = flownSamples.filter(
    (_sample, index) => index % GLIDE_SAMPLE_STEP === 0 || index === flownSamples.length - 1,
  );
  return listGlideAltitudes(model, origin, points)
    .map((altitudeM, index) => ({ distanceM: points[index].distanceM, altitudeM }))
    .filter(({ altitudeM }) => Number.isFinite(altitudeM));
}

function calculateAltitudeRange({ samples, volumes }, glidePoints, altitudeM) {
  const elevationsM = samples.map(({ elevationM }) => elevationM);
  const limitsM = volumes.flatMap(({ limits }) => [limits[0].floorM, limits[0].ceilingM]);
  const nextLimitM = min(
    limitsM.filter((limitM) => limitM > altitudeM && limitM <= altitudeM + MAX_HEADROOM_M),
  );
  const topM = max([altitudeM + MIN_HEADROOM_M, nextLimitM, ...elevationsM]);
  return [
    min([altitudeM - MIN_HEADROOM_M, glidePoints.at(-1)?.altitudeM, ...elevationsM]),
    Math.min(topM, altitudeM + MAX_HEADROOM_M),
  ];
}

/**
 * Returns the side view of a live state whose glide has a model and an origin: toward the target, or
 * without one along courseDeg. The result is `{ profile, altitudeRangeM, glidePoints, outcome,
 * hasTarget }`; outcome is 'reachable' (the target), 'ends' (within the view), 'continues' or
 * 'unchecked'.
 */
export function* buildSideViewInSteps(state, { courseDeg, getElevation }) {
  const { glide, flightState, airspace } = state;
  const { arrival, hasTarget } = selectArrival(state, courseDeg);
  const samples = listProfileSamples(arrival.path);
  for (const [index, sample] of samples.entries()) {
    if (index % ELEVATIONS_PER_STEP === 0) {
      yield;
    }
    sample.elevationM = getElevation(sample);
  }
  const pilot = createPilot(flightState, getElevation);
  const { rules } = airspace;
  const airspaces =
    rules?.index.listNearBbox(pilot.origin, arrival.distanceM).flatMap(rules.listActiveParts) ?? [];
  const profile = yield* buildProfileInSteps({ path: arrival.path, samples, airspaces, pilot });
  const glidePoints = listGlidePoints(glide, samples, arrival.isReachable ? null : arrival.rangeM);
  return {
    profile,
    altitudeRangeM: calculateAltitudeRange(profile, glidePoints, glide.origin.altitudeM),
    glidePoints,
    hasTarget,
    outcome: selectOutcome(arrival, hasTarget),
  };
}

function selectOutcome({ isReachable, isTerrainChecked, rangeM }, hasTarget) {
  if (hasTarget ? !isReachable : rangeM !== null) {
    return 'ends';
  }
  if (!isTerrainChecked) {
    return 'unchecked';
  }
  return hasTarget ? 'reachable' : 'continues';
}
