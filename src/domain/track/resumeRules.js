import { MILLIS_PER_HOUR, MILLIS_PER_MINUTE } from '../../config/units';

const MAX_AUTOMATIC_RESUME_MILLIS = 30 * MILLIS_PER_MINUTE;
const MAX_RESUME_MILLIS = 3 * MILLIS_PER_HOUR;

/** After a longer interruption the flight is over, and can only be finished. */
export function canResumeFlight(flight, now) {
  return flight.state !== 'finished' && now - flight.lastFixAt <= MAX_RESUME_MILLIS;
}

/** True if Record or a takeoff with `transport` continues the interrupted flight. */
export function shouldResumeFlight(flight, { now, transport }) {
  return flight.transport === transport && now - flight.lastFixAt <= MAX_AUTOMATIC_RESUME_MILLIS;
}
