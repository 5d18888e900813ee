import { AIRSPACE_STEP } from './airspaceStep';
import { DAY_GLIDE_STEP, GLIDE_STEP, WIND_STEP } from './glideSteps';
import { HIKE_STEP } from './hikeStep';
import { HEADING_STEP, INSTRUMENT_STEP, SOARING_STEP, TERRAIN_STEP } from './instrumentSteps';
import { LANDING_FIELD_STEP } from './landingFieldStep';
import { LAST_EXIT_STEP } from './lastExitStep';
import { LAUNCH_STEP } from './launchStep';
import { NAVIGATION_STEP } from './navigationStep';
import { PHASE_STEP } from './phaseStep';
import { SIDE_VIEW_STEP } from './sideViewStep';
import { RACE_STEP } from './raceStep';
import { THERMAL_STEP } from './thermalStep';
import { TRACK_STEP, TRIP_STEP } from './trackSteps';
import { XC_STEP } from './xcStep';

/**
 * The steps in their order; each sees the new values of those before it. A step has:
 * - `key`, the field of the state that it owns, and that field's `initialValue`;
 * - `update(state, sample, context)`, which returns the field's next value;
 * - optionally `sampleTypes`, if only those samples can change the field;
 * - optionally `listEvents(state, previousState, sample)`, called when the value has changed;
 * - optionally `getFailedValue(value)`, if an exception must not reset the field to initialValue.
 */
const LIVE_STEPS = [
  INSTRUMENT_STEP,
  HEADING_STEP,
  TERRAIN_STEP,
  SOARING_STEP,
  PHASE_STEP,
  LAUNCH_STEP,
  WIND_STEP,
  DAY_GLIDE_STEP,
  NAVIGATION_STEP,
  GLIDE_STEP,
  LANDING_FIELD_STEP,
  LAST_EXIT_STEP,
  RACE_STEP,
  AIRSPACE_STEP,
  SIDE_VIEW_STEP,
  TRACK_STEP,
  TRIP_STEP,
  THERMAL_STEP,
  XC_STEP,
  HIKE_STEP,
];

/** `failedSteps` maps the key of each failed step to the type of the sample on which it threw. */
export const INITIAL_LIVE_STATE = {
  ...Object.fromEntries(LIVE_STEPS.map(({ key, initialValue }) => [key, initialValue])),
  failedSteps: {},
};

const stepsBySampleType = {};

function listSteps(type) {
  stepsBySampleType[type] ??= LIVE_STEPS.filter((step) => step.sampleTypes?.includes(type) ?? true);
  return stepsBySampleType[type];
}

/**
 * Applies one sample `{ type, t }`, where `t` is its device time, and returns `{ state, events }`.
 * `context` holds what the steps read besides the state; see `createLivePipeline`.
 */
export function updateLiveState(previousState, sample, context) {
  const state = { ...previousState };
  const events = [];
  for (const step of listSteps(sample.type)) {
    const { key } = step;
    const failedType = state.failedSteps[key];
    try {
      const value = step.update(state, sample, context);
      if (value !== state[key]) {
        state[key] = value;
        step.listEvents?.(state, previousState, sample).forEach((event) => events.push(event));
      }
      // A step can ignore a sample, so success on another type does not show a recovery.
      if (failedType !== undefined && (sample.type === failedType || sample.type === 'fix')) {
        const { [key]: _failedType, ...failedSteps } = state.failedSteps;
        state.failedSteps = failedSteps;
      }
    } catch (error) {
      if (failedType === undefined) {
        events.push({ type: 'stepFailure', key, error });
      }
      state[key] = step.getFailedValue?.(previousState[key]) ?? step.initialValue;
      state.failedSteps = { ...state.failedSteps, [key]: sample.type };
    }
  }
  return { state, events };
}
