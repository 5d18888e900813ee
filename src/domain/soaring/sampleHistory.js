import { projectToPlane } from '../geo/localPlane';
import { completeGroundMotion, updateCourse } from '../instruments/groundMotion';

/** Over a longer interval a glider can turn more than 180°, so its turn direction is unknown. */
export const MAX_TURN_INTERVAL_MILLIS = 8000;

// Three slow circles.
const HISTORY_MILLIS = 80_000;

// The vario is a fit over 3 s, so it describes the middle of that window.
const VARIO_LAG_MILLIS = 1500;

/**
 * Returns the samples of the last 80 s, ending with one for `fix`. A sample has the fix's `t`,
 * `lat`, `lon`, `gpsAltM` and `speedMs`, the given `heightM` and `varioMs`, and:
 * - `courseDeg`: the course over ground, which is held at low speed;
 * - `position`: `{ x, y }` in meters east and north of the first fix;
 * - `varioPosition`: the `{ t, x, y }` at which the glider climbed at varioMs;
 * - `pathLengthM`: the ground distance since the first fix.
 */
export function appendSample(history, { fix, heightM, varioMs }) {
  const previous = history.at(-1) ?? null;
  const completedFix = completeGroundMotion(previous, fix, MAX_TURN_INTERVAL_MILLIS);
  const step = projectToPlane(previous ?? fix, fix);
  const { x, y } = previous?.position ?? { x: 0, y: 0 };
  const position = { x: x + step.x, y: y + step.y };
  const sample = {
    t: fix.t,
    lat: fix.lat,
    lon: fix.lon,
    gpsAltM: fix.gpsAltM,
    speedMs: completedFix.speedMs,
    courseDeg: updateCourse(previous?.courseDeg ?? null, completedFix),
    heightM,
    varioMs,
    position,
    varioPosition: findVarioPosition(history, { t: fix.t, position }),
    pathLengthM: (previous?.pathLengthM ?? 0) + Math.hypot(step.x, step.y),
  };
  return selectWindow(history.concat(sample), HISTORY_MILLIS);
}

/** Returns the fewest final samples that span durationMillis, or all of a shorter history. */
export function selectWindow(history, durationMillis) {
  return history.slice(findWindowIndex(history, durationMillis));
}

/** Returns the first sample of `selectWindow`. */
export function findWindowStart(history, durationMillis) {
  return history[findWindowIndex(history, durationMillis)];
}

/** A binary search, because every fix queries several windows. */
function findWindowIndex(history, durationMillis) {
  let endIndex = history.length - 1;
  const startTime = history[endIndex].t - durationMillis;
  let index = 0;
  while (index < endIndex) {
    const middleIndex = (index + endIndex + 1) >> 1;
    if (history[middleIndex].t > startTime) {
      endIndex = middleIndex - 1;
    } else {
      index = middleIndex;
    }
  }
  return index;
}

/** Returns the meters gained between two samples, or null if one of them has no altitude. */
export function calculateHeightChange(first, last) {
  return first.heightM === null || last.heightM === null ? null : last.heightM - first.heightM;
}

function findVarioPosition(history, current) {
  // The vario of a sparse track is the slope between two adjacent points.
  const intervalMillis = current.t - (history.at(-1) ?? current).t;
  const time = current.t - Math.max(VARIO_LAG_MILLIS, intervalMillis / 2);
  const index = history.findLastIndex((sample) => sample.t <= time);
  if (index === -1) {
    return { t: current.t, ...current.position };
  }
  const from = history[index];
  const to = history[index + 1] ?? current;
  const fraction = (time - from.t) / (to.t - from.t);
  return {
    t: time,
    x: from.position.x + (to.position.x - from.position.x) * fraction,
    y: from.position.y + (to.position.y - from.position.y) * fraction,
  };
}
