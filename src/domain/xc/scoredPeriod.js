import { MILLIS_PER_HOUR } from '../../config/units';
import { MIN_GROUND_TIME_MILLIS } from '../soaring/airbornePeriods';
import { COURSE_MARGIN_MILLIS } from '../soaring/flightAnalysis';

// A score stays on display for the retrieve, but not until the next morning.
const EXPIRY_MILLIS = 6 * MILLIS_PER_HOUR;

/**
 * The scored period is the part of the track that is this flight, or null before a launch:
 * `{ startTime, endTime, isInterrupted, flightId }`. endTime is null in the air. isInterrupted says
 * that it ended with the process and not with a landing. flightId is that of its recording, or null.
 */
export function updateScoredPeriod(period, { launch, phase, flightState: { fix } }, flightId) {
  const isOpen = period !== null && period.endTime === null;
  if (isOpen) {
    return phase.isInFlight ? period : { ...period, endTime: fix.t };
  }
  if (launch.status !== 'confirmed') {
    return period !== null && fix.t - period.endTime > EXPIRY_MILLIS ? null : period;
  }
  const isContinued =
    period !== null &&
    (launch.startTime - period.endTime < MIN_GROUND_TIME_MILLIS ||
      (period.isInterrupted && phase.takeoff === null));
  const startTime = isContinued ? period.startTime : launch.startTime - COURSE_MARGIN_MILLIS;
  return { startTime, endTime: null, isInterrupted: false, flightId };
}

/** Returns the period once the stored `points` of the recording flightId have joined the track. */
export function restoreScoredPeriod(period, { phase }, { points, savedPeriod }, flightId) {
  if (savedPeriod?.flightId !== flightId || points.length === 0) {
    return period?.endTime === null ? { ...period, flightId } : period;
  }
  const isInterrupted = savedPeriod.endTime === null || savedPeriod.isInterrupted;
  if (period === null) {
    return { ...savedPeriod, endTime: savedPeriod.endTime ?? points.at(-1).t, isInterrupted };
  }
  const isContinued = isInterrupted && phase.takeoff === null;
  return { ...period, flightId, startTime: isContinued ? savedPeriod.startTime : period.startTime };
}
