import { greatest, max, rollups, sort, sum } from 'd3-array';

const FAI_TYPES = ['fai', 'closedFai'];

export function isFaiTriangle(xcType) {
  return FAI_TYPES.includes(xcType);
}

const BEST_VALUES = {
  xcDistance: (flight) => flight.xcDistanceM,
  faiTriangle: (flight) => (isFaiTriangle(flight.xcType) ? flight.xcDistanceM : null),
  xcScore: (flight) => flight.xcScore,
  airtime: (flight) => flight.airtimeMillis,
  // Pressure altitude can be hundreds of meters above the true one.
  maxAltitude: (flight) => (flight.altitudeSource === 'gps' ? flight.maxAltM : null),
  bestClimb: (flight) => flight.bestClimbMs,
};

export function getYear(flight) {
  return new Date(flight.startedAt).getFullYear();
}

function calculateTotals(flights) {
  return {
    flightCount: flights.length,
    airtimeMillis: sum(flights, (flight) => flight.airtimeMillis),
    xcDistanceM: sum(flights, (flight) => flight.xcDistanceM),
    maxXcDistanceM: max(flights, (flight) => flight.xcDistanceM) ?? null,
  };
}

/** Returns the totals for each value of getKey, by descending airtime. The key null comes last. */
function listTotals(flights, getKey) {
  const totals = rollups(flights, calculateTotals, getKey).map(([key, values]) => ({
    key,
    ...values,
  }));
  return sort(
    totals,
    ({ key }) => key === null,
    ({ airtimeMillis }) => -airtimeMillis,
  );
}

function listBests(flights) {
  return Object.entries(BEST_VALUES).flatMap(([name, getValue]) => {
    const candidates = flights.filter((flight) => getValue(flight) !== null);
    const flight = greatest(candidates, getValue);
    return flight ? [{ name, value: getValue(flight), flight }] : [];
  });
}

/**
 * Returns the `totals` of the rows of `listFlownFlights`, the totals by `year`, `wing` and `site`, and
 * the personal `bests` as `{ name, value, flight }`.
 */
export function calculateStatistics(flights) {
  return {
    totals: calculateTotals(flights),
    year: sort(listTotals(flights, getYear), ({ key }) => -key),
    wing: listTotals(flights, (flight) => flight.wing),
    site: listTotals(flights, (flight) => flight.site),
    bests: listBests(flights),
  };
}
