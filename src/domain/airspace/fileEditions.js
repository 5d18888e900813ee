import { group } from 'd3-array';
import { createAirspaceKey, createReference, matchesReference } from './airspaceReference';

// A new edition changes a few percent of a file. A neighboring country's file shares only its border.
const MIN_SHARED_RATIO = 0.6;
const MAX_SAMPLE_COUNT = 50;

export function selectSamples(airspaces) {
  const stride = Math.ceil(airspaces.length / MAX_SAMPLE_COUNT);
  return airspaces.filter((_, index) => index % stride === 0);
}

/** Returns whether the prepared newAirspaces repeat most of oldAirspaces. */
export function isLaterEdition(newAirspaces, oldAirspaces) {
  const airspacesByKey = group(newAirspaces, createAirspaceKey);
  const references = selectSamples(oldAirspaces).map(createReference);
  const repeatedReferences = references.filter((reference) =>
    airspacesByKey.get(reference.key)?.some((airspace) => matchesReference(reference, airspace)),
  );
  return repeatedReferences.length / references.length >= MIN_SHARED_RATIO;
}
