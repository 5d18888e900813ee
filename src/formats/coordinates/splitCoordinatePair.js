import { range } from 'd3-array';
import { normalizeCoordinateText, parseLatitude, parseLongitude } from './parseCoordinate';

const MAX_PAIR_LENGTH = 80;
const HEMISPHERE_PATTERN = /[NSEW]/;
const BRACKETS_PATTERN = /^[([] ?| ?[)\]]$/g;
const SEPARATOR_PATTERN = /^ ?[,;/]? ?/;

// A space also separates minutes from degrees, and a comma without a space can be a decimal comma.
const EXPLICIT_SEPARATOR_PATTERN = /[;/]|, /;

// "47 60" and "47 18 30 5" are more likely one mistyped coordinate than a pair.
const AMBIGUOUS_NOTATIONS = ['0', '0 0'];

/** Returns the form of a coordinate without its values: `0°0.0'` for `-47°18.5'`. */
function getNotation(text) {
  return text.replace(/[+-]?\d+/g, '0');
}

function hasSameNotation(firstText, secondText) {
  const notation = getNotation(firstText);
  return notation === getNotation(secondText) && !AMBIGUOUS_NOTATIONS.includes(notation);
}

/** Returns the ways to read `text` as a pair whose first coordinate ends before endIndex. */
function listCandidatePairs(text, endIndex) {
  const [separator] = SEPARATOR_PATTERN.exec(text.slice(endIndex));
  const firstText = text.slice(0, endIndex);
  const secondText = text.slice(endIndex + separator.length);
  if (/[ ,]$/.test(firstText)) {
    return [];
  }
  const pair = { lat: firstText, lon: secondText };
  if (HEMISPHERE_PATTERN.test(firstText) && HEMISPHERE_PATTERN.test(secondText)) {
    return [pair, { lat: secondText, lon: firstText }];
  }
  if (HEMISPHERE_PATTERN.test(text) || separator === '') {
    return [];
  }
  const isPair =
    EXPLICIT_SEPARATOR_PATTERN.test(separator) || hasSameNotation(firstText, secondText);
  return isPair ? [pair] : [];
}

/**
 * Returns the texts `{ lat, lon }` of a pair such as "47.305, 11.377". Latitude is first unless
 * hemisphere letters say otherwise. Returns null unless there is exactly one valid reading.
 */
export function splitCoordinatePair(pairText) {
  const text = normalizeCoordinateText(pairText).replace(BRACKETS_PATTERN, '');
  if (text.length > MAX_PAIR_LENGTH) {
    return null;
  }
  const validPairs = range(1, text.length)
    .flatMap((endIndex) => listCandidatePairs(text, endIndex))
    .filter(({ lat, lon }) => parseLatitude(lat) !== null && parseLongitude(lon) !== null);
  return validPairs.length === 1 ? validPairs[0] : null;
}
