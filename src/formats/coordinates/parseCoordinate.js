// A packed angle, as in NOTAMs and waypoint files, has fixed-width degrees, minutes and optional seconds.
const AXES = {
  lat: {
    maxDeg: 90,
    hemispheres: ['N', 'S'],
    packedPattern: /^(\d{2})(\d{2})?(\d{2}(?:[.,]\d+)?)$/,
  },
  lon: {
    maxDeg: 180,
    hemispheres: ['E', 'W'],
    packedPattern: /^(\d{3})(\d{2})?(\d{2}(?:[.,]\d+)?)$/,
  },
};
const NEGATIVE_HEMISPHERES = ['S', 'W'];

// Applied in order to upper-case text. Keyboards and word processors substitute these characters.
const REPLACEMENTS = [
  [/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, ''],
  [/\s+/g, ' '],
  [/[−–—‐‑]/g, '-'],
  // Phone keyboards add a space after a comma, and nobody gives a position in whole degrees.
  [/^ ?([+-]?\d+) ?([.,]) (\d+) ?$/, '$1$2$3'],
  [/[º˚*]/g, '°'],
  [/[′’‘´`ʹ]/g, "'"],
  [/[″”“„«»ʺ]|''/g, '"'],
  [/(\d) ?D/g, '$1°'],
  [/(\d) ?M ?([\d.,]+) ?S/g, `$1'$2"`],
  [/(\d) ?M/g, "$1'"],
  [/С\.?( ?Ш\.?)?/g, 'N'],
  [/Ю\.?( ?Ш\.?)?/g, 'S'],
  [/В\.?( ?Д\.?)?/g, 'E'],
  [/З\.?( ?Д\.?)?/g, 'W'],
];

const COORDINATE_PATTERN = /^([NSEW]?) ?([+-]?) ?(\d[^NSEW]*?) ?([NSEW]?)$/;

// In 33d30m15S, unlike in 33d30m15s, the last letter can stand for seconds or for south.
const SECONDS_OR_SOUTH_PATTERN = /[Mm][\s\d.,]*\d\s*S/;

// Only the last number may have a fraction. Degrees have at most three digits, so that the packed
// form 00130 (1°30′) is not read as 130°.
const FRACTION = '(?:[.,]\\d*)?';
const DEGREES = '(\\d{1,3})(?: ?[°:] ?| )';
const MINUTES = "(\\d{1,2})(?: ?[':] ?| )";
const ANGLE_PATTERNS = [
  new RegExp(`^(\\d{1,3}${FRACTION}) ?°?$`),
  new RegExp(`^${DEGREES}(\\d{1,2}${FRACTION}) ?'?$`),
  new RegExp(`^${DEGREES}${MINUTES}(\\d{1,2}${FRACTION}) ?"?$`),
];

/** Returns `text` with single spaces, ASCII signs and quotes, and Latin hemisphere letters. */
export function normalizeCoordinateText(text) {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  ).trim();
}

/** Returns `[degrees, minutes?, seconds?]`, or undefined if angleText is not an unsigned angle. */
function parseAngleParts(angleText, patterns) {
  return patterns
    .map((pattern) => pattern.exec(angleText))
    .find(Boolean)
    ?.slice(1)
    .filter(Boolean)
    .map((part) => Number(part.replace(',', '.')));
}

function createFailure(errorCode) {
  return { angleDeg: null, errorCode };
}

/**
 * Reads decimal degrees, degrees and minutes, or degrees, minutes and seconds on `axis`, which is
 * 'lat' or 'lon'. Returns `{ angleDeg, errorCode }`, one of which is null.
 */
export function parseCoordinate(text, axis) {
  const [, prefix, sign, angleText = '', suffix] =
    COORDINATE_PATTERN.exec(normalizeCoordinateText(text)) ?? [];
  const { maxDeg, hemispheres, packedPattern } = AXES[axis];
  const hemisphere = prefix || suffix;
  // Without a hemisphere, 4730 is more likely 47.30 with a missing point.
  const patterns = hemisphere ? [...ANGLE_PATTERNS, packedPattern] : ANGLE_PATTERNS;
  const angleParts = parseAngleParts(angleText, patterns);
  if (!angleParts || (prefix && suffix)) {
    return createFailure('notation');
  }
  if (hemisphere && !hemispheres.includes(hemisphere)) {
    return createFailure('hemisphere');
  }
  if (hemisphere && sign) {
    return createFailure('signAndHemisphere');
  }
  if (axis === 'lat' && !hemisphere && !sign && SECONDS_OR_SOUTH_PATTERN.test(text)) {
    return createFailure('secondsOrSouth');
  }
  const [degrees, minutes = 0, seconds = 0] = angleParts;
  if (minutes >= 60 || seconds >= 60) {
    return createFailure('minutes');
  }
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  if (magnitudeDeg > maxDeg) {
    return createFailure('range');
  }
  // The sign belongs to the whole angle: -0°45′ is -0.75°.
  const isNegative = sign === '-' || NEGATIVE_HEMISPHERES.includes(hemisphere);
  const angleDeg = isNegative && magnitudeDeg > 0 ? -magnitudeDeg : magnitudeDeg;
  return { angleDeg, errorCode: null };
}

/** Returns degrees, or null if `text` is invalid. */
export function parseLatitude(text) {
  return parseCoordinate(text, 'lat').angleDeg;
}

/** Returns degrees, or null if `text` is invalid. */
export function parseLongitude(text) {
  return parseCoordinate(text, 'lon').angleDeg;
}
