import { INITIAL_HIKE, isHikeSampleDue, updateHike } from '../instruments/hike';

/** The walking of the current recording, or null without one. A restart reads it from the track. */
export const HIKE_STEP = {
  key: 'hike',
  initialValue: null,
  sampleTypes: ['fix', 'recorder', 'storedTrack'],
  update({ hike, flightState, phase }, sample, { recorder }) {
    if (recorder.flight === null) {
      return null;
    }
    if (sample.type === 'storedTrack') {
      return sample.hike;
    }
    const currentHike = hike ?? INITIAL_HIKE;
    const { fix } = flightState;
    return sample.type === 'fix' && fix !== null && isHikeSampleDue(currentHike, fix.t)
      ? updateHike(currentHike, flightState, phase.isInFlight)
      : currentHike;
  },
};
