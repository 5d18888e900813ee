import { INITIAL_FLIGHT_STATE, updateFlightState } from '../../src/domain/instruments/flightState';
import { createUnitFormat } from '../../src/i18n/unitFormat';

const INSTRUMENT_CONFIG = { qnhHpa: 1020, hasCurrentQnh: true };

/** A climb on the barometer, as the meters show it in each language. */
export function runCheck() {
  let flightState = INITIAL_FLIGHT_STATE;
  for (let index = 0; index < 20; index += 1) {
    const sample = {
      type: 'pressure',
      source: 'phone',
      t: index * 200,
      pressureHpa: 800 - index * 0.04,
    };
    flightState = updateFlightState(flightState, sample, INSTRUMENT_CONFIG);
  }
  return ['en', 'ru'].map((language) => {
    const { formatAltitude, formatVario } = createUnitFormat(language, 'metric');
    return [formatAltitude(flightState.altitudeM), formatVario(flightState.varioMs)];
  });
}
