import { convertEllipsoidHeight } from '../domain/geo/geoid';

function convertAltitude({ latitude, longitude, altitude, altitudeAccuracy = null }, source) {
  // Android reports each absent value as 0, and some devices give an altitude without an accuracy.
  const isAccuracyAbsent =
    altitudeAccuracy === null || (source.os === 'android' && altitudeAccuracy === 0);
  const hasAltitude = isAccuracyAbsent ? altitude !== 0 : altitudeAccuracy > 0;
  if (!hasAltitude) {
    return null;
  }
  // In expo-location 57 every other stream reports the height above the WGS 84 ellipsoid.
  const isAboveSeaLevel = source.os === 'ios' && source.stream === 'watcher';
  return isAboveSeaLevel
    ? altitude
    : convertEllipsoidHeight({ lat: latitude, lon: longitude }, altitude);
}

/** An absent speed or heading is negative on iOS and 0 on Android. */
function convertMotion({ speed, heading }, { os }) {
  if (os === 'ios') {
    return { speedMs: speed >= 0 ? speed : null, headingDeg: heading >= 0 ? heading : null };
  }
  // A receiver that reports a heading has also measured the speed.
  return {
    speedMs: speed > 0 || heading > 0 ? speed : null,
    headingDeg: heading > 0 ? heading : null,
  };
}

/**
 * Converts a location of expo-location to a fix, or to null if its position is invalid.
 * `source` is `{ os, stream }`, with stream 'watcher' or 'task'.
 */
export function convertLocation({ coords, timestamp, mocked }, source) {
  if (coords.accuracy <= 0) {
    return null;
  }
  return {
    t: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    gpsAltM: convertAltitude(coords, source),
    ...convertMotion(coords, source),
    accuracyM: coords.accuracy,
    // Only Android reports a mock location provider.
    ...(mocked && { isMock: true }),
  };
}
