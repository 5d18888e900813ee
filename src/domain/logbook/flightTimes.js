import { parseStoredPoint } from '../track/storedPoint';

/** Returns the time of the flight's last point. A flight that is being recorded has no endedAt yet. */
export function getEndTime({ startedAt, endedAt, lastPointJson }) {
  return endedAt ?? parseStoredPoint(lastPointJson)?.t ?? startedAt;
}

/** Returns the `{ startTime, endTime }` of the part that the pilot has not trimmed off. */
export function getTrimmedRange(flight) {
  return {
    startTime: flight.trimStartTime ?? flight.startedAt,
    endTime: flight.trimEndTime ?? getEndTime(flight),
  };
}

export function getDurationMillis(flight) {
  const { startTime, endTime } = getTrimmedRange(flight);
  return endTime - startTime;
}
