import { METERS_PER_FOOT } from '../../config/units';
import { createPressureReading, PASCALS_PER_HECTOPASCAL } from './pressureReading';

const PRS_PATTERN = /^_?PRS +([\da-f]{1,8})$/i;
// Not anchored at the start: a lost packet leaves the head of an earlier sentence on the line.
const NMEA_PATTERN = /\$([^$*]*)\*([\da-f]{2})$/i;
const DECIMAL_PATTERN = /^ *[+-]?\d+(\.\d*)? *$/;

// LK8EX1 sends volts, or a percentage plus 1000.
const LK8EX1_PERCENT_OFFSET = 1000;
const PTAS1_OFFSET_FEET = 2000;

/** Returns NaN for an empty or absent field, which `Number` would read as 0. */
function parseField(field) {
  return DECIMAL_PATTERN.test(field) ? Number(field) : NaN;
}

function parsePascals(field) {
  return parseField(field) / PASCALS_PER_HECTOPASCAL;
}

function validatePercent(percent) {
  return percent >= 0 && percent <= 100 ? Math.round(percent) : null;
}

// fields[0] is the sentence name.
const FIELD_READERS = new Map(
  Object.entries({
    LK8EX1: (fields) => ({
      pressureHpa: parsePascals(fields[1]),
      standardAltitudeM: parseField(fields[2]),
      batteryPercent: validatePercent(parseField(fields[5]) - LK8EX1_PERCENT_OFFSET),
    }),
    XCTRC: (fields) => ({
      pressureHpa: parseField(fields[17]),
      batteryPercent: validatePercent(parseField(fields[18])),
    }),
    BFV: (fields) => ({ pressureHpa: parsePascals(fields[1]) }),
    BFX: (fields) => ({ pressureHpa: parsePascals(fields[1]) }),
    POV: (fields) => ({
      pressureHpa: parseField(fields.find((_, index) => fields[index - 1] === 'P')),
    }),
    VARIO: (fields) => ({ pressureHpa: parseField(fields[1]) }),
    D: (fields) => ({ pressureHpa: parsePascals(fields[2]) }),
    LXWP0: (fields) => ({ standardAltitudeM: parseField(fields[3]) }),
    PTAS1: (fields) => ({
      standardAltitudeM: (parseField(fields[3]) - PTAS1_OFFSET_FEET) * METERS_PER_FOOT,
    }),
  }),
);

function calculateChecksum(payload) {
  let checksum = 0;
  for (let index = 0; index < payload.length; index += 1) {
    checksum ^= payload.charCodeAt(index);
  }
  return checksum;
}

function parseNmeaSentence(sentence) {
  const match = NMEA_PATTERN.exec(sentence);
  if (match === null || calculateChecksum(match[1]) !== parseInt(match[2], 16)) {
    return null;
  }
  const fields = match[1].split(',');
  const readFields = FIELD_READERS.get(fields[0]);
  return readFields ? createPressureReading(fields[0], readFields(fields)) : null;
}

/** Returns the reading in one line (see `createPressureReading`), or null if it has none. */
export function parsePressureSentence(line) {
  const sentence = line.trim();
  const prsMatch = PRS_PATTERN.exec(sentence);
  if (prsMatch === null) {
    return parseNmeaSentence(sentence);
  }
  const pressureHpa = parseInt(prsMatch[1], 16) / PASCALS_PER_HECTOPASCAL;
  return createPressureReading('PRS', { pressureHpa });
}
