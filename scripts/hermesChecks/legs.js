import { analyzeFlightInSteps } from '../../src/domain/soaring/flightAnalysis';
import { runSteps } from '../../src/utils/runSteps';
import { GLIDE, simulateManeuvers, STAND } from '../../test/simulator/simulateManeuvers';

const HIGHWAY = { ...STAND, airspeedMs: 22 };

/** The legs of a flight and its retrieve, which only the median speed tells apart. */
export function runCheck() {
  const points = simulateManeuvers([
    [GLIDE, 840],
    [STAND, 20],
    [HIGHWAY, 1800],
  ]);
  return runSteps(analyzeFlightInSteps(points)).legs.map((leg) => leg.kind);
}
