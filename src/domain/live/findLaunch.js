import { MILLIS_PER_MINUTE } from '../../config/units';
import { MIN_FLYING_SPEED_MS } from '../soaring/flightPhase';

const LAUNCH_RUN_MILLIS = 2 * MILLIS_PER_MINUTE;

/**
 * Returns the point at which the current flight left the ground, or null if that is unknown. After a
 * restart in the air it comes from the recording, provided that this began on the ground.
 */
export function findLaunch({ phase, xc: { period }, track }) {
  if (phase.takeoff !== null || !phase.isInFlight || period === null) {
    return phase.takeoff;
  }
  const points = track.chunks.flat().concat(track.livePoints);
  const wasOnGround = points.some(
    ({ t, speedMs }) =>
      t < period.startTime &&
      t >= period.startTime - LAUNCH_RUN_MILLIS &&
      speedMs !== null &&
      speedMs < MIN_FLYING_SPEED_MS,
  );
  return (wasOnGround && points.find(({ t }) => t >= period.startTime)) || null;
}
