import { MILLIS_PER_SECOND } from '../../config/units';

// 3 s, plus 50 ms so that timestamp jitter does not drop the oldest of four 1 Hz samples.
const WINDOW_MILLIS = 3050;

// A fit over a shorter span, such as one burst of Bluetooth packets, amplifies noise.
const MIN_SPAN_MILLIS = 950;

/**
 * Returns the window with `sample` (`{ t, altitudeM }`) added and samples older than 3 s removed.
 * The previous sample stays if it is at most maxGapMillis old, so that sparse tracks have a slope.
 */
export function appendVarioSample(window, sample, maxGapMillis = WINDOW_MILLIS) {
  const previous = window[window.length - 1];
  if (!previous || sample.t < previous.t || sample.t - previous.t > maxGapMillis) {
    return [sample];
  }
  const nextWindow = window.filter(
    (entry) => entry === previous || sample.t - entry.t <= WINDOW_MILLIS,
  );
  nextWindow.push(sample);
  return nextWindow;
}

/** Returns the least-squares slope of the window in m/s, or null when it spans less than 1 s. */
export function calculateVerticalSpeed(window) {
  const count = window.length;
  if (count < 2 || window[count - 1].t - window[0].t < MIN_SPAN_MILLIS) {
    return null;
  }
  let timeSum = 0;
  let heightSum = 0;
  let timeSquareSum = 0;
  let productSum = 0;
  for (const sample of window) {
    const timeS = (sample.t - window[0].t) / MILLIS_PER_SECOND;
    const heightM = sample.altitudeM - window[0].altitudeM;
    timeSum += timeS;
    heightSum += heightM;
    timeSquareSum += timeS * timeS;
    productSum += timeS * heightM;
  }
  return (count * productSum - timeSum * heightSum) / (count * timeSquareSum - timeSum * timeSum);
}
