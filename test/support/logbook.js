import { GLIDE, simulateManeuvers, STAND } from '../simulator/simulateManeuvers';

export const WAIT = [STAND, 300];
/** 10 minutes and 6 km, from 1,900 m. */
export const DIRECT_DESCENT = [GLIDE, 600];
export const RETRIEVE = [{ ...STAND, airspeedMs: 22 }, 600];

/** Returns the points of `maneuvers`, moved by offsetDays. */
export function simulateDay(maneuvers, offsetDays = 0) {
  return simulateManeuvers(maneuvers).map((point) => ({
    ...point,
    t: point.t + offsetDays * 86_400_000,
  }));
}

/** Imports a `{ points, name, site, wing }` track, waits for its analysis and resolves with its id. */
export async function addFlight({ flightImport, flightAnalyzer }, track) {
  const [report] = await flightImport.importFlights([{ name: 'Flight', ...track }]);
  await flightAnalyzer.analyzePendingFlights();
  return report.destination.params.flightId;
}

export async function listFlights({ flightRepository }, filter) {
  return (await flightRepository.listFlightPage(null, filter)).flights;
}
