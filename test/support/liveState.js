import { INITIAL_LIVE_STATE, updateLiveState } from '../../src/domain/live/updateLiveState';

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

/** Returns the live state after each fix among `samples`. Throws the error of a failed step. */
export function listLiveStates(samples, context = createLiveContext()) {
  let state = INITIAL_LIVE_STATE;
  return samples.flatMap((sample) => {
    const result = updateLiveState(state, sample, context);
    const failure = result.events.find(({ type }) => type === 'stepFailure');
    if (failure) {
      throw failure.error;
    }
    state = result.state;
    return sample.type === 'fix' ? [state] : [];
  });
}
