import { DEFAULT_MUTED_CATEGORIES } from '../../src/domain/airspace/airspaceClasses';
import { AIRSPACE_STEP } from '../../src/domain/live/airspaceStep';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { buildBoxText, createIndex, createPosition } from './airspace';
import { createFix } from './fixes';

const DEFAULT_INPUTS = {
  timeS: 0,
  hasFix: true,
  x: 5000,
  y: 0,
  gpsAltM: 2000,
  speedMs: 0,
  headingDeg: 90,
  varioMs: 0,
  isInFlight: true,
  groundElevationM: null,
  target: null,
  transport: 'paraglider',
  mutedCategories: DEFAULT_MUTED_CATEGORIES,
  choices: [],
  dayMutes: {},
};

function buildFlightState({ timeS, hasFix, x, y, gpsAltM, speedMs, headingDeg, ...inputs }) {
  const now = TEST_START_TIME + timeS * 1000;
  const fix = createFix({ t: now, ...createPosition(x, y), gpsAltM, speedMs, headingDeg });
  const { altitudeM = gpsAltM, varioMs } = inputs;
  return { now, fix: hasFix ? fix : null, altitudeM, pressureHpa: null, varioMs };
}

/**
 * Runs the airspace step alone among `boxes` (see `buildBoxText`), whose ids are their indexes. Each of
 * `changes` overrides DEFAULT_INPUTS from then on and sends a fix, or else its `sample`. Returns the
 * step's last value with the `events` of the last change.
 */
export function runAirspaceStep(boxes, changes) {
  let inputs = { ...DEFAULT_INPUTS, index: createIndex(boxes.map(buildBoxText).join('')) };
  let state = { airspace: AIRSPACE_STEP.initialValue };
  let previousState = null;
  for (const { sample = { type: 'fix' }, ...change } of changes) {
    inputs = { ...inputs, ...change };
    const { isInFlight, groundElevationM, target, mutedCategories, choices, dayMutes } = inputs;
    const flightState = buildFlightState(inputs);
    previousState = state;
    state = {
      airspace: previousState.airspace,
      flightState,
      groundElevationM,
      phase: { isInFlight },
      navigation: { target },
    };
    state.airspace = AIRSPACE_STEP.update(
      state,
      { ...sample, t: flightState.now },
      {
        airspaceLibrary: { status: 'ready', index: inputs.index },
        airspaceSettings: { mutedCategories, choices, dayMutes },
        settings: { transport: inputs.transport },
        getElevation: inputs.getElevation ?? (() => groundElevationM),
      },
    );
  }
  return { ...state.airspace, events: AIRSPACE_STEP.listEvents(state, previousState) };
}

/** Returns the change with which the pilot acknowledges the alert of `level`. */
export function createAcknowledgement(level, airspaceId = 0) {
  return { sample: { type: 'airspaceAcknowledgement', airspaceId, level } };
}
