import { isQnhCurrent } from '../instruments/altimeter';
import { INITIAL_FLIGHT_STATE, updateFlightState } from '../instruments/flightState';
import { INITIAL_SOARING_STATE, updateSoaringState } from '../soaring/soaringState';

export const INSTRUMENT_STEP = {
  key: 'flightState',
  initialValue: INITIAL_FLIGHT_STATE,
  sampleTypes: ['fix', 'pressure', 'tick'],
  update({ flightState }, sample, { settings: { qnhHpa, qnhSetAt }, recorder }) {
    const recordingStartedAt = recorder.flight?.startedAt;
    const hasCurrentQnh = isQnhCurrent({ qnhSetAt, now: sample.t, recordingStartedAt });
    return updateFlightState(flightState, sample, { qnhHpa, hasCurrentQnh });
  },
  listEvents: (_state, _previousState, sample) => (sample.type === 'fix' ? [{ type: 'fix' }] : []),
};

export const HEADING_STEP = {
  key: 'deviceHeading',
  initialValue: null,
  sampleTypes: ['compass'],
  update: (_state, _sample, { compass }) => compass.deviceHeading,
};

export const TERRAIN_STEP = {
  key: 'groundElevationM',
  initialValue: null,
  update({ flightState: { fix }, groundElevationM }, sample, { getElevation }) {
    if (fix === null) {
      return null;
    }
    return sample.type === 'fix' || sample.type === 'terrain'
      ? getElevation(fix)
      : groundElevationM;
  },
};

export const SOARING_STEP = {
  key: 'soaring',
  initialValue: INITIAL_SOARING_STATE,
  sampleTypes: ['fix'],
  update: ({ soaring, flightState }) => updateSoaringState(soaring, flightState),
};

/** Returns the GPS height above the terrain, or null if either is unknown. */
export function selectHeightAboveGround({ flightState, groundElevationM }) {
  const gpsAltM = flightState.fix?.gpsAltM ?? null;
  return gpsAltM === null || groundElevationM === null ? null : gpsAltM - groundElevationM;
}
