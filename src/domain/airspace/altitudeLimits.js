import { METERS_PER_FOOT } from '../../config/units';

const GROUND_LIMIT = { altitudeM: 0, reference: 'AGL' };
const UNLIMITED_LIMIT = { altitudeM: Infinity, reference: 'MSL' };
const FEET_PER_FLIGHT_LEVEL = 100;

export const METERS_PER_FLIGHT_LEVEL = FEET_PER_FLIGHT_LEVEL * METERS_PER_FOOT;

// Just above FL 999. A higher number is a typing error.
const MAX_ALTITUDE_M = 31_000;

const GROUND_WORDS = 'AGL|AGND|ASFC|AAL|GND|GROUND|SFC|SRFC|SURFACE';
const REFERENCE = `(?:(${GROUND_WORDS})|(STD)|AMSL|MSL|ASL|ALT|QNH)`;
const UNIT = `(?:(M|METERS?|METRES?)|FT|FEET|F|')`;

// A remark may follow an explicit reference. One with digits could be a second limit.
const REMARK = String.raw`(?:[\s,/][^\d|]*)?`;

const GROUND_PATTERN = new RegExp(`^(?:${GROUND_WORDS})${REMARK}$`);
const GROUND_WORD_PATTERN = new RegExp(GROUND_WORDS);
const FLIGHT_LEVEL_PATTERN = new RegExp(String.raw`^(?:FL ?(\d{1,3})|(\d{1,3}) ?FL)${REMARK}$`);
const HEIGHT_PATTERN = new RegExp(
  String.raw`^(-?\d+(?:[.,]\d+)?) ?${UNIT}?\.? ?(?:${REFERENCE}${REMARK})?$`,
);
const DIGIT_GROUP_PATTERN = /^(\d{1,2})[ ,'](\d{3})(?!\d)/;

// 1.500 is 1500 in a German file and 1.5 in an English one.
const AMBIGUOUS_NUMBER_PATTERN = /^[1-9]\d?\.\d{3}(?!\d)/;

function normalizeLimitText(text) {
  return text
    .toUpperCase()
    .replace(/\(([^()]*)\)/g, (_, remark) => (GROUND_WORD_PATTERN.test(remark) ? ` ${remark}` : ''))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(DIGIT_GROUP_PATTERN, '$1$2');
}

function parseHeight(text) {
  const match = HEIGHT_PATTERN.exec(text);
  if (match === null || AMBIGUOUS_NUMBER_PATTERN.test(text)) {
    return null;
  }
  const [, numberText, meterUnit, groundWord, standardWord] = match;
  const altitudeM = Number(numberText.replace(',', '.')) * (meterUnit ? 1 : METERS_PER_FOOT);
  const reference = groundWord ? 'AGL' : (standardWord ?? 'MSL');
  return Math.abs(altitudeM) <= MAX_ALTITUDE_M ? { altitudeM, reference } : null;
}

/**
 * Returns `{ altitudeM, reference }` with reference 'MSL', 'AGL' or 'STD' (a flight level), or null
 * if `text` is unreadable. A bare number is feet above sea level; "unlimited" is Infinity.
 */
export function parseAltitudeLimit(text) {
  const limitText = normalizeLimitText(text);
  if (GROUND_PATTERN.test(limitText)) {
    return GROUND_LIMIT;
  }
  if (limitText.startsWith('UNL')) {
    return UNLIMITED_LIMIT;
  }
  if (limitText === 'MSL') {
    return { altitudeM: 0, reference: 'MSL' };
  }
  const levelMatch = FLIGHT_LEVEL_PATTERN.exec(limitText);
  if (levelMatch === null) {
    return parseHeight(limitText);
  }
  const altitudeFt = Number(levelMatch[1] ?? levelMatch[2]) * FEET_PER_FLIGHT_LEVEL;
  return { altitudeM: altitudeFt * METERS_PER_FOOT, reference: 'STD' };
}

/** Files also write a floor at the surface as 0 ft above sea level or as FL 0. */
export function isGroundLimit(limit) {
  return limit.altitudeM <= 0;
}

export function dependsOnTerrain({ floorLimit, ceilingLimit }) {
  return [floorLimit, ceilingLimit].some(
    (limit) => limit.reference === 'AGL' && !isGroundLimit(limit),
  );
}

/** Returns the altitude of a limit over terrain at elevationM. Unknown terrain counts as sea level. */
export function estimateLimitAltitude(limit, elevationM) {
  const followsTerrain = limit.reference === 'AGL' && !isGroundLimit(limit);
  return limit.altitudeM + (followsTerrain ? (elevationM ?? 0) : 0);
}

/**
 * Returns the limits that apply to an airspace. An unreadable floor is the ground and an unreadable
 * ceiling unlimited. So are limits that enclose nothing, with which the airspace could never warn.
 */
export function resolveLimits({ floor, ceiling }) {
  const floorLimit = parseAltitudeLimit(floor);
  const ceilingLimit = parseAltitudeLimit(ceiling);
  const limits = {
    floorLimit: floorLimit ?? GROUND_LIMIT,
    ceilingLimit: ceilingLimit ?? UNLIMITED_LIMIT,
    isAssumed: floorLimit === null || ceilingLimit === null,
  };
  return enclosesHeight(limits)
    ? limits
    : { floorLimit: GROUND_LIMIT, ceilingLimit: UNLIMITED_LIMIT, isAssumed: true };
}

function enclosesHeight({ floorLimit, ceilingLimit }) {
  if (isGroundLimit(ceilingLimit) || floorLimit.altitudeM === Infinity) {
    return false;
  }
  // High terrain can lift a ceiling above ground over any floor that is fixed.
  const canBeLifted = ceilingLimit.reference === 'AGL' && floorLimit.reference !== 'AGL';
  return canBeLifted || ceilingLimit.altitudeM > floorLimit.altitudeM;
}
