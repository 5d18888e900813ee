import { isAirTransport } from '../../config/transportTypes';

/**
 * True if the headline is the airtime and the XC distance, which are unknown until the analysis.
 * An open recording, and one without a takeoff, show their duration and length.
 */
export function hasFlightFigures({ transport, state }, analysis) {
  return isAirTransport(transport) && state === 'finished' && analysis?.airtimeMillis !== 0;
}

export function getMaxAltitudeName({ altitudeSource }) {
  return altitudeSource === 'pressure' ? 'maxPressureAltitude' : 'maxAltitude';
}
