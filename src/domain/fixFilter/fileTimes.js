import { greatest, rollup, sum } from 'd3-array';
import { MILLIS_PER_DAY, MILLIS_PER_HOUR } from '../../config/units';
import { CLOCK_TOLERANCE_MILLIS, isClockStep } from './clockStep';

// A smaller step back can be two swapped points.
const MIN_STEP_INTERVAL_COUNT = 3;

// A shorter step forward can be a rest, during which the logger was switched off.
const MAX_REST_MILLIS = 30 * MILLIS_PER_DAY;

// A logger whose clock is not set yet writes a few points with dates such as 1970.
const MIN_DATE_ERROR_MILLIS = 12 * MILLIS_PER_HOUR;
const MAX_MISDATED_POINT_COUNT = 60;

const POINTS_PER_STEP = 1000;

/** Returns by how much the clock stepped before the point at `index`, or 0. */
function measureClockStep(points, index, offsetMillis) {
  const previous = points[index - 1];
  const point = points[index];
  const usualMillis = previous.t - points[index - 2].t;
  const stepMillis = point.t - previous.t - usualMillis;
  const isBackward = point.t < previous.t - MIN_STEP_INTERVAL_COUNT * usualMillis;
  const isReturn =
    offsetMillis !== 0 && Math.abs(stepMillis - offsetMillis) <= CLOCK_TOLERANCE_MILLIS;
  if (!isBackward && !isReturn && stepMillis <= MAX_REST_MILLIS) {
    return 0;
  }
  // Some files contain their track twice.
  const isInSequence = usualMillis > 0 && point.t !== points[0].t;
  const nextMillis = points[index + 1]?.t - point.t;
  const isRegular = nextMillis > 0 && Math.abs(nextMillis - usualMillis) <= CLOCK_TOLERANCE_MILLIS;
  if (!isInSequence || !isRegular || !isClockStep(previous, point, usualMillis)) {
    return 0;
  }
  return isReturn ? offsetMillis : stepMillis;
}

/** A generator that returns points in file order without the steps of their clock. Most keep their time. */
export function* removeClockSteps(points) {
  const sections = [{ startIndex: 0, offsetMillis: 0 }];
  for (let index = 2; index < points.length; index += 1) {
    const { offsetMillis } = sections[sections.length - 1];
    const stepMillis = measureClockStep(points, index, offsetMillis);
    if (stepMillis !== 0) {
      sections.push({ startIndex: index, offsetMillis: offsetMillis - stepMillis });
    }
    if (index % POINTS_PER_STEP === 0) {
      yield;
    }
  }
  if (sections.length === 1) {
    return points;
  }
  const parts = sections.map(({ startIndex, offsetMillis }, index) => ({
    offsetMillis,
    points: points.slice(startIndex, sections[index + 1]?.startIndex),
  }));
  const pointCounts = rollup(
    parts,
    (group) => sum(group, (part) => part.points.length),
    (part) => part.offsetMillis,
  );
  const [baseMillis] = greatest(pointCounts, ([, pointCount]) => pointCount);
  return parts.flatMap((part) =>
    part.points.map((point) => ({ ...point, t: point.t + part.offsetMillis - baseMillis })),
  );
}

/** Returns points in time order without the short groups that have another date than the rest. */
export function removeMisdatedPoints(points) {
  const groups = [];
  let startIndex = 0;
  for (let index = 1; index <= points.length; index += 1) {
    if (index === points.length || points[index].t - points[index - 1].t > MIN_DATE_ERROR_MILLIS) {
      groups.push(points.slice(startIndex, index));
      startIndex = index;
    }
  }
  if (groups.length === 1) {
    return points;
  }
  const longestGroup = greatest(groups, (group) => group.length);
  return groups
    .filter((group) => group === longestGroup || group.length > MAX_MISDATED_POINT_COUNT)
    .flat();
}
