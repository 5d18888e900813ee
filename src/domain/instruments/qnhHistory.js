import { isQnhCurrent } from './altimeter';
import { calculateBarometricAltitude } from './atmosphere';

// A track does not store whether its QNH was current. The history of `{ qnhHpa, qnhSetAt }`, with a
// null qnhHpa where the pilot cleared it, tells what the altimeter read.

const MAX_ENTRY_COUNT = 1000;

export function appendQnhEntry(history, entry) {
  return [...history, entry].slice(-MAX_ENTRY_COUNT);
}

/** Returns a function from a track point to the altimeter reading there, for a flight from startedAt. */
export function createAltimeterReplay(history, startedAt) {
  const entries = history.filter(({ qnhSetAt }) => isQnhCurrent({ qnhSetAt, now: startedAt }));
  return ({ t, pressureHpa, gpsAltM }) => {
    const nextIndex = entries.findIndex(({ qnhSetAt }) => qnhSetAt > t);
    const qnhHpa = entries[(nextIndex === -1 ? entries.length : nextIndex) - 1]?.qnhHpa ?? null;
    return qnhHpa === null || pressureHpa === null
      ? gpsAltM
      : calculateBarometricAltitude(pressureHpa, qnhHpa);
  };
}
