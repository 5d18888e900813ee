// Each side of the bbox may move by this share of its size between two editions of a file.
const MAX_SHIFT_RATIO = 0.25;

// Many files write the frequency into the name, and change it more often than the airspace.
const FREQUENCY_OR_SPACE_PATTERN = /\b1[1-3]\d[.,]\d{1,3}|\s/g;

/** The floor is part of the key: the sectors of one TMA often differ in nothing else. */
export function createAirspaceKey({ category, name, floorLimit }) {
  const normalizedName = name.toUpperCase().replace(FREQUENCY_OR_SPACE_PATTERN, '');
  return [category, normalizedName, Math.round(floorLimit.altitudeM), floorLimit.reference].join(
    '|',
  );
}

/** Returns `{ key, bbox }`, which finds `airspace` again in a later edition of its file. */
export function createReference(airspace) {
  return { key: createAirspaceKey(airspace), bbox: airspace.outline.bbox };
}

function isSimilarBbox(first, second) {
  const lonShiftDeg = (first[2] - first[0]) * MAX_SHIFT_RATIO;
  const latShiftDeg = (first[3] - first[1]) * MAX_SHIFT_RATIO;
  return (
    Math.abs(first[0] - second[0]) <= lonShiftDeg &&
    Math.abs(first[1] - second[1]) <= latShiftDeg &&
    Math.abs(first[2] - second[2]) <= lonShiftDeg &&
    Math.abs(first[3] - second[3]) <= latShiftDeg
  );
}

export function matchesReference(reference, airspace) {
  return (
    isSimilarBbox(reference.bbox, airspace.outline.bbox) &&
    reference.key === createAirspaceKey(airspace)
  );
}

/** Returns several airspaces if files overlap, and none if the airspace was withdrawn or changed. */
export function resolveReference(index, reference) {
  return index.airspaces.filter((airspace) => matchesReference(reference, airspace));
}
