import { analyzeFlightInSteps } from '../../src/domain/soaring/flightAnalysis';
import { getThermalPlot } from '../../src/domain/soaring/soaringState';
import { runSteps } from '../../src/utils/runSteps';
import { simulateFlight } from '../../test/simulator/simulateFlight';
import { replaySoaringStates } from '../../test/support/soaring';

/** The instruments in a thermal and on a glide, and the analysis of that flight. */
export function runCheck() {
  const { points } = simulateFlight({ durationS: 900 });
  const states = replaySoaringStates(points);
  const { wind, thermalGainM, averageClimbMs } = states[200];
  const { core } = getThermalPlot(states[200]);
  const { xcType, xcScore, airtimeMillis, thermals } = runSteps(analyzeFlightInSteps(points));
  const values = [
    wind.fromDeg,
    wind.speedMs,
    core.x,
    core.y,
    thermalGainM,
    averageClimbMs,
    states.at(-1).glideRatio,
    xcScore,
  ];
  // The engines' trigonometric functions differ in the last bit, which the simulation accumulates.
  return [xcType, airtimeMillis, thermals.length, ...values.map((value) => value.toFixed(3))];
}
