import { calculateArrival } from '../glide/arrival';
import { restoreScoredPeriod, updateScoredPeriod } from '../xc/scoredPeriod';

/**
 * `period` is that of `updateScoredPeriod`. `score` is the result of `scoreFlight` over it, with the
 * time `t` up to which it counts. `triangle` and `move` are those of `findAdvice`, while the screen
 * shows them, and `arrival` is the glide to that move.
 */
const INITIAL_XC = {
  period: null,
  score: null,
  triangle: null,
  move: null,
  moveElevationM: null,
  arrival: null,
};

function updatePeriod(state, sample, { recorder }) {
  const { period } = state.xc;
  const flightId = recorder.flight?.id ?? null;
  if (sample.type === 'storedTrack') {
    return restoreScoredPeriod(period, state, sample, flightId);
  }
  const isFix = sample.type === 'fix' && state.flightState.fix !== null;
  return isFix ? updateScoredPeriod(period, state, flightId) : period;
}

function applySample(state, sample, context) {
  const { xc } = state;
  const period = updatePeriod(state, sample, context);
  if (period !== xc.period) {
    const isSameFlight = period?.startTime === xc.period?.startTime;
    return { ...INITIAL_XC, period, score: isSameFlight ? xc.score : null };
  }
  if (sample.type === 'xcScore') {
    return { ...INITIAL_XC, period, moveElevationM: xc.moveElevationM, ...sample.result };
  }
  const isMoveElevation = sample.type === 'moveElevation' && sample.move === xc.move;
  return isMoveElevation ? { ...xc, moveElevationM: sample.elevationM } : xc;
}

export const XC_STEP = {
  key: 'xc',
  initialValue: INITIAL_XC,
  sampleTypes: ['fix', 'terrain', 'storedTrack', 'xcScore', 'moveElevation'],
  update(state, sample, context) {
    const xc = applySample(state, sample, context);
    const hasNewGlide = sample.type === 'fix' || sample.type === 'terrain';
    if (xc.move === null || (xc === state.xc && !hasNewGlide)) {
      return xc;
    }
    const { lat, lon } = xc.move;
    return {
      ...xc,
      arrival: calculateArrival(state.glide, { lat, lon, elevationM: xc.moveElevationM }),
    };
  },
  listEvents: ({ xc }, { xc: previous }) =>
    [
      xc.period !== previous.period && { type: 'scoredPeriodChange' },
      xc.move !== null && xc.move !== previous.move && { type: 'moveChange' },
    ].filter(Boolean),
  getFailedValue: ({ period }) => ({ ...INITIAL_XC, period }),
};
