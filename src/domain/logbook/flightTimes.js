/** Returns the time of the flight's last point. A flight that is being recorded has no endedAt yet. */
export function getEndTime({ startedAt, endedAt, lastPointJson }) {
  return endedAt ?? JSON.parse(lastPointJson ?? null)?.t ?? startedAt;
}

export function getDurationMillis(flight) {
  return getEndTime(flight) - flight.startedAt;
}
