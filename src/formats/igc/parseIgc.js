import IGCParser from 'igc-parser';
import { calculatePressure } from '../../domain/instruments/atmosphere';
import { createTrackPoint } from '../../domain/track/trackPoint';
import { FormatError } from '../FormatError';

/**
 * Returns `{ points }` in file order, without damaged records. `baroAltM` is the pressure altitude,
 * which IGC refers to 1013.25 hPa.
 */
export function parseIgc(text) {
  const points = readFixes(text).filter(isFixInRange).map(convertFix);
  if (points.length === 0) {
    throw new FormatError('invalidIgc', 'The IGC text has no readable B record');
  }
  return { points };
}

function readFixes(text) {
  try {
    // igc-parser splits lines only at LF.
    return IGCParser.parse(text.replace(/\r(?!\n)/g, '\n'), { lenient: true }).fixes;
  } catch (error) {
    throw new FormatError('invalidIgc', error.message);
  }
}

function isFixInRange({ timestamp, latitude, longitude }) {
  return Number.isFinite(timestamp) && Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
}

function convertFix({ timestamp, latitude, longitude, valid, gpsAltitude, pressureAltitude }) {
  return createTrackPoint(
    // The validity flag V marks a two-dimensional fix, whose GPS altitude is not a measurement.
    { t: timestamp, lat: latitude, lon: longitude, gpsAltM: valid ? gpsAltitude : null },
    {
      baroAltM: pressureAltitude,
      pressureHpa: pressureAltitude === null ? null : calculatePressure(pressureAltitude),
    },
  );
}
