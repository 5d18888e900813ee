const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const SEPARATOR = String.raw`[\s:°º'"′″’”\uFFFD]`;
const ANGLE = `${NUMBER}(?:${SEPARATOR}+${NUMBER})?(?:${SEPARATOR}+${NUMBER})?${SEPARATOR}*`;

// Both patterns capture three latitude parts, three longitude parts and the two hemispheres.
const SUFFIX_PATTERN = new RegExp(String.raw`^[\s,]*${ANGLE}([NS])[\s,]*${ANGLE}([EW])`, 'i');
const PREFIX_PATTERN = new RegExp(String.raw`^[\s,]*([NS])\s*${ANGLE},?\s*([EW])\s*${ANGLE}`, 'i');

// Aeronautical publications write 46°30'15" as 463015.
const COMPACT_LATITUDE_PATTERN = /^(\d\d)(\d\d(?:[.,]\d+$)?)(\d\d(?:[.,]\d+)?)?$/;
const COMPACT_LONGITUDE_PATTERN = /^(\d\d\d)(\d\d(?:[.,]\d+$)?)(\d\d(?:[.,]\d+)?)?$/;

export function parseDecimal(text) {
  return Number(text) || Number(text.replace(',', '.'));
}

/** Returns NaN if a part is out of range. 60 is valid, because generators round 59.6 up to it. */
function convertToDegrees(degreesText, minutesText = '0', secondsText = '0') {
  const minutes = parseDecimal(minutesText);
  const seconds = parseDecimal(secondsText);
  if (minutes > 60 || seconds > 60) {
    return NaN;
  }
  return parseDecimal(degreesText) + minutes / 60 + seconds / 3600;
}

function readAngle(match, groupIndex, compactPattern) {
  const compactMatch = !match[groupIndex + 1] && compactPattern.exec(match[groupIndex]);
  return compactMatch
    ? convertToDegrees(compactMatch[1], compactMatch[2], compactMatch[3])
    : convertToDegrees(match[groupIndex], match[groupIndex + 1], match[groupIndex + 2]);
}

function matchPosition(text) {
  const suffixMatch = SUFFIX_PATTERN.exec(text);
  const match = suffixMatch ?? PREFIX_PATTERN.exec(text);
  if (match === null) {
    return null;
  }
  const lat = readAngle(match, suffixMatch ? 1 : 2, COMPACT_LATITUDE_PATTERN);
  const lon = readAngle(match, suffixMatch ? 5 : 6, COMPACT_LONGITUDE_PATTERN);
  if (!(lat <= 90 && lon <= 180)) {
    return null;
  }
  const isSouth = match[suffixMatch ? 4 : 1].toUpperCase() === 'S';
  const isWest = match[suffixMatch ? 8 : 5].toUpperCase() === 'W';
  return { lat: isSouth ? -lat : lat, lon: isWest ? -lon : lon, textLength: match[0].length };
}

/**
 * Returns the `{ lat, lon }` positions at the start of `text`. What follows them is ignored, because
 * real files append point labels and elevations.
 */
export function parsePositions(text) {
  const positions = [];
  let remainingText = text;
  while (remainingText !== '') {
    const position = matchPosition(remainingText);
    if (position === null) {
      break;
    }
    positions.push(position);
    remainingText = remainingText.slice(position.textLength);
  }
  return positions;
}
