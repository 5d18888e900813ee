import { calculateHeightChange, selectWindow } from './sampleHistory';

const MAX_GLIDE_RATIO = 200;

const WINDOW_MILLIS = 30_000;
const MIN_SPAN_MILLIS = 10_000;

/**
 * Returns the ground distance per height lost over the last 30 s, or since glideStartTime if that
 * is later. Returns null in a climb or in level flight.
 */
export function calculateGlideRatio(history, glideStartTime) {
  const last = history.at(-1);
  // A window that begins with a dropout would describe another part of the flight.
  const minTime = Math.max(glideStartTime, last.t - 2 * WINDOW_MILLIS);
  const first = selectWindow(history, WINDOW_MILLIS).find((sample) => sample.t >= minTime);
  const heightChangeM = calculateHeightChange(first, last);
  if (last.t - first.t < MIN_SPAN_MILLIS || heightChangeM === null) {
    return null;
  }
  const distanceM = last.pathLengthM - first.pathLengthM;
  const heightLossM = -heightChangeM;
  return heightLossM > distanceM / MAX_GLIDE_RATIO ? distanceM / heightLossM : null;
}
