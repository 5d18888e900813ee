import { MILLIS_PER_MINUTE } from '../../config/units';
import { calculatePathLength } from '../geo/sphere';
import { measureHeightLoss } from '../soaring/groundVehicle';
import { findHikeLegs } from './hikeLegs';
import { overwriteLegs } from './legList';
import { listTrackSamples, selectTimeRange, thinByTime } from './trackSamples';
import { findVehicleLegs } from './vehicleLegs';

// Long enough to average out GPS noise, and short enough to show a stop.
const SAMPLE_INTERVAL_MILLIS = 10_000;

// Over longer steps, altitude noise no longer adds up to ascent.
const ASCENT_STEP_MILLIS = 3 * MILLIS_PER_MINUTE;

// Traffic lights and fuel stops.
const MAX_DRIVE_STOP_MILLIS = 10 * MILLIS_PER_MINUTE;

/** Returns the points under which `findLegs` can use the terrain's elevation. */
export function selectTerrainPoints(points) {
  return thinByTime(points, SAMPLE_INTERVAL_MILLIS);
}

function listDriveStops(legs) {
  const isStop = ({ kind, startTime, endTime }, index) =>
    kind !== 'flight' &&
    legs[index - 1]?.kind === 'drive' &&
    legs[index + 1]?.kind === 'drive' &&
    endTime - startTime <= MAX_DRIVE_STOP_MILLIS;
  return legs.filter(isStop).map((leg) => ({ ...leg, kind: 'drive' }));
}

function measureLeg(leg, samples) {
  const legSamples = selectTimeRange(samples, leg);
  const steps = thinByTime(legSamples, ASCENT_STEP_MILLIS);
  const ascentM = steps
    .slice(1)
    .reduce((sumM, to, index) => sumM + Math.max(0, -measureHeightLoss([steps[index], to])), 0);
  return { ...leg, distanceM: calculatePathLength(legSamples), ascentM };
}

/**
 * Divides a track into adjoining legs: `{ kind, startTime, endTime, distanceM, ascentM }`, with a
 * kind of LEG_KINDS. `periods` come from `findMovingPeriods`, `elevations` are `{ t, elevationM }`
 * under `selectTerrainPoints`, and legEdits are the pilot's corrections, oldest first.
 */
export function findLegs(points, periods, { transport, elevations = [], legEdits = [] }) {
  const samples = listTrackSamples(points, SAMPLE_INTERVAL_MILLIS, elevations);
  const wholeTrack = { kind: 'rest', startTime: points[0].t, endTime: points.at(-1).t };
  const vehicleLegs = findVehicleLegs({ points, samples, periods }, transport).reduce(
    overwriteLegs,
    [wholeTrack],
  );
  const legs = listDriveStops(vehicleLegs).reduce(overwriteLegs, vehicleLegs);
  const hikes = legs
    .filter((leg) => leg.kind === 'rest')
    .flatMap((leg) => findHikeLegs(samples, leg));
  return [...hikes, ...legEdits].reduce(overwriteLegs, legs).map((leg) => measureLeg(leg, samples));
}
