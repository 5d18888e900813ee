import { INITIAL_LIVE_STATE, updateLiveState } from '../../src/domain/live/updateLiveState';
import { TEST_START_TIME } from '../fakes/createFakeClock';

/** The steps' context on a phone with default settings and no stored data. */
export function createLiveContext(overrides) {
  return {
    settings: { transport: 'paraglider', qnhHpa: 1013.25, qnhSetAt: null },
    recorder: { flight: null, writeFailure: null },
    compass: { deviceHeading: null },
    flyDisplay: { isVisible: false },
    landingFields: { nearbyFields: [] },
    goTo: { destination: null },
    airspaceLibrary: { status: 'loading' },
    gliders: { gliders: [], selectedIds: {} },
    terrain: null,
    getElevation: () => null,
    ...overrides,
  };
}

/** Returns the samples that the sensors deliver at a track point. */
export function listPointSamples(fix) {
  const { t, pressureHpa = null } = fix;
  return [
    { type: 'pressure', source: 'phone', t, pressureHpa },
    { type: 'fix', stream: 'task', t, fix },
  ];
}

/** Like `updateLiveState`, but throws the error of a failed step. */
function applySample(state, sample, context) {
  const result = updateLiveState(state, sample, context);
  const failure = result.events.find(({ type }) => type === 'stepFailure');
  if (failure) {
    throw failure.error;
  }
  return result;
}

/** Returns the live state after each fix among `samples`. */
export function listLiveStates(samples, context = createLiveContext()) {
  let state = INITIAL_LIVE_STATE;
  return samples.flatMap((sample) => {
    state = applySample(state, sample, context).state;
    return sample.type === 'fix' ? [state] : [];
  });
}

/**
 * Returns the `{ state, events }` of the last of `samples`. A sample without `t` has the time of the
 * one before it, and its `context` overrides those fields from then on.
 */
export function runLiveSamples(samples, overrides) {
  let result = { state: INITIAL_LIVE_STATE, events: [] };
  let context = createLiveContext(overrides);
  let t = TEST_START_TIME;
  for (const { context: changes, ...sample } of samples) {
    context = { ...context, ...changes };
    t = sample.t ?? t;
    result = applySample(result.state, { ...sample, t }, context);
  }
  return result;
}
