import { MILLIS_PER_HOUR } from '../../config/units';

const QNH_VALIDITY_MILLIS = 12 * MILLIS_PER_HOUR;

/**
 * A QNH is valid for 12 hours. One that was valid at recordingStartedAt stays valid until the
 * recording ends, so that the altimeter does not change its source in flight.
 */
export function isQnhCurrent({ qnhSetAt, now, recordingStartedAt = null }) {
  return qnhSetAt !== null && (recordingStartedAt ?? now) - qnhSetAt <= QNH_VALIDITY_MILLIS;
}

/**
 * The altimeter uses baroAltM only with a current QNH: 1013.25 reads 134 m low on a 1030 hPa day.
 * isCarried says that the barometer has continued gpsAltM through a GPS fault.
 */
export function selectAltitude({ baroAltM, gpsAltM, hasCurrentQnh, isCarried }) {
  if (baroAltM !== null && hasCurrentQnh) {
    return { altitudeM: baroAltM, altitudeSource: 'baro' };
  }
  if (gpsAltM === null) {
    return { altitudeM: null, altitudeSource: null };
  }
  return { altitudeM: gpsAltM, altitudeSource: isCarried ? 'baro' : 'gps' };
}
