import { clampNumber } from '../../utils/clampNumber';
import { findPointIndex } from '../track/trackInterpolation';

/** Returns `range` with its 'startTime' or 'endTime' as near to `time` as keeps two points in it. */
export function moveRangeEnd(points, range, endName, time) {
  const lastIndex = findPointIndex(points, range.endTime);
  const firstIndex = points.findIndex((point) => point.t >= range.startTime);
  const [minTime, maxTime] =
    endName === 'startTime'
      ? [points[0].t, points[Math.max(0, lastIndex - 1)].t]
      : [(points[firstIndex + 1] ?? points.at(-1)).t, points.at(-1).t];
  return { ...range, [endName]: clampNumber(Math.round(time), minTime, maxTime) };
}

/** Returns the flight's `{ trimStartTime, trimEndTime }`, with null for an end that is not trimmed. */
export function convertRangeToTrim(points, { startTime, endTime }) {
  return {
    trimStartTime: startTime > points[0].t ? startTime : null,
    trimEndTime: endTime < points.at(-1).t ? endTime : null,
  };
}
