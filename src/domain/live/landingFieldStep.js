import { sort } from 'd3-array';
import { calculateBearing, calculateDistance } from '../geo/sphere';
import { calculateArrival } from '../glide/arrival';

// Bounds the cost of a fix. The fields with the best margin in still air are evaluated.
const MAX_FIELD_COUNT = 20;

// With the screen off only the last exit reads the fields, and it looks a minute ahead.
const HIDDEN_INTERVAL_MILLIS = 5000;

/** Without a glide, `fields` is empty. `evaluation` holds the inputs that `fields` came from. */
const NO_FIELDS = { fields: [], evaluation: null };

/** Returns `field` with its distanceM, bearingDeg and `arrival`, which is null without an elevation. */
export function evaluateField(glide, field) {
  return {
    ...field,
    distanceM: calculateDistance(glide.origin, field),
    bearingDeg: calculateBearing(glide.origin, field),
    arrival: calculateArrival(glide, field),
  };
}

function selectCandidates({ glide: { model, origin }, groundElevationM }, fields) {
  const slope = model.sinkMs / model.airspeedMs;
  const calculateNeededAltitude = (field) =>
    (field.elevationM ?? groundElevationM ?? 0) + slope * calculateDistance(origin, field);
  return sort(fields, calculateNeededAltitude).slice(0, MAX_FIELD_COUNT);
}

/** A field that is known to be in reach ranks above one whose terrain could not be checked. */
export function sortByMargin(fields) {
  return sort(
    fields,
    ({ arrival }) => (arrival?.isReachable && arrival.isTerrainChecked ? 0 : 1),
    ({ arrival }) => -(arrival?.heightM ?? -Infinity),
  );
}

/** The landing fields around the pilot, the best first. */
export const LANDING_FIELD_STEP = {
  key: 'landingFields',
  initialValue: NO_FIELDS,
  update(state, sample, { landingFields: { nearbyFields }, flyDisplay }) {
    const { glide, landingFields } = state;
    if (glide.model === null || glide.origin === null || nearbyFields.length === 0) {
      return NO_FIELDS;
    }
    const { evaluation } = landingFields;
    const isCurrent =
      evaluation?.nearbyFields === nearbyFields &&
      (evaluation.glide === glide ||
        (!flyDisplay.isVisible && Math.abs(sample.t - evaluation.t) < HIDDEN_INTERVAL_MILLIS));
    if (isCurrent) {
      return landingFields;
    }
    const fields = selectCandidates(state, nearbyFields).map((field) =>
      evaluateField(glide, field),
    );
    return { fields: sortByMargin(fields), evaluation: { glide, nearbyFields, t: sample.t } };
  },
};
