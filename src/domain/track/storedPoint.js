import { parseStoredJson } from '../../utils/parseStoredJson';

export const POINT_FIELDS = [
  't',
  'lat',
  'lon',
  'gpsAltM',
  'baroAltM',
  'pressureHpa',
  'speedMs',
  'headingDeg',
  'accuracyM',
  'varioMs',
];

function hasTimeAndPosition({ t, lat, lon }) {
  return Number.isFinite(t) && Number.isFinite(lat) && Number.isFinite(lon);
}

/** Returns the track point in a JSON column of a flight, or null if it is absent or damaged. */
export function parseStoredPoint(text) {
  return parseStoredJson(text, null, hasTimeAndPosition);
}
