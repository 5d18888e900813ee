import { max, sort } from 'd3-array';
import { calculateSolarDays } from '../geo/solarTime';
import { describeThermal, mergeThermal } from '../soaring/thermal';

const NO_THERMALS = { list: [], circling: null, endedThermal: null };

/** The solar day does not end during a flight, whatever the phone's time zone is. */
function isSameDay({ startTime, lon }, time) {
  return (
    Math.floor(calculateSolarDays(startTime, lon)) === Math.floor(calculateSolarDays(time, lon))
  );
}

function applyFix(thermals, { soaring, phase, flightState: { fix } }) {
  const circling = soaring.isCircling && phase.isInFlight ? soaring.motion.circling : null;
  const hasEnded = circling === null && thermals.circling !== null;
  const endedThermal = hasEnded ? describeThermal(thermals.circling) : null;
  if (endedThermal !== null) {
    return { list: mergeThermal(thermals.list, endedThermal), circling, endedThermal };
  }
  const isOutdated = thermals.list.length > 0 && !isSameDay(thermals.list[0], fix.t);
  const list = isOutdated ? thermals.list.filter((item) => isSameDay(item, fix.t)) : thermals.list;
  return { list, circling, endedThermal };
}

function addStoredThermals(thermals, sample) {
  const storedList = sample.thermals.filter((thermal) => isSameDay(thermal, sample.t));
  const list = sort(thermals.list.reduce(mergeThermal, storedList), ({ startTime }) => startTime);
  return { ...thermals, list, endedThermal: null };
}

/** `list` holds the day's thermals, oldest first. Each one that ends is a 'thermal' event. */
export const THERMAL_STEP = {
  key: 'thermals',
  initialValue: NO_THERMALS,
  sampleTypes: ['fix', 'storedThermals'],
  update: (state, sample) =>
    sample.type === 'fix'
      ? applyFix(state.thermals, state)
      : addStoredThermals(state.thermals, sample),
  listEvents: ({ thermals: { endedThermal } }) =>
    endedThermal === null ? [] : [{ type: 'thermal', thermal: endedThermal }],
  getFailedValue: ({ list }) => ({ ...NO_THERMALS, list }),
};

/** Returns the GPS altitude of the day's highest climb, including the current one, or null. */
export function selectDayTop({ thermals: { list, circling } }) {
  const currentThermal = circling && describeThermal(circling);
  return max([...list, currentThermal], (thermal) => thermal?.topAltM) ?? null;
}
