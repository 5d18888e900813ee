import { MILLIS_PER_SECOND } from '../../config/units';
import { parseStoredJson } from '../../utils/parseStoredJson';
import { isFixAccurate, sortByTime } from '../track/loggingRules';
import { parseStoredPoint } from '../track/storedPoint';
import { isClockStep } from './clockStep';
import { INITIAL_FIX_CLOCK, updateFixClock } from './fixClock';
import { EMPTY_JUMP_FILTER, updateJumpFilter } from './jumpFilter';
import { POSITION_RULE } from './jumpRules';

const FIX_INTERVAL_MILLIS = MILLIS_PER_SECOND;

/** The times and positions of recent live fixes. It is plain JSON, so that a recording can store it. */
export const INITIAL_FIX_FILTER = { clock: INITIAL_FIX_CLOCK, position: EMPTY_JUMP_FILTER };

/** Returns the filter with which a stored recording continues in another process. */
export function restoreFixFilter({ fixFilterJson, lastPointJson, lastFixAt }) {
  const storedFilter = parseStoredJson(
    fixFilterJson,
    null,
    ({ clock, position }) => clock && position,
  );
  if (storedFilter !== null) {
    const { clock, position } = storedFilter;
    const last = clock.last && { ...clock.last, monotonicTime: null };
    return { clock: { ...clock, last }, position };
  }
  // Release 1.0 stored no filter.
  const fix = parseStoredPoint(lastPointJson);
  if (fix === null) {
    return INITIAL_FIX_FILTER;
  }
  const deviceTimes = { deliveredAt: lastFixAt, measuredAt: lastFixAt, monotonicTime: null };
  const last = { fix, time: fix.t, ...deviceTimes };
  return { ...INITIAL_FIX_FILTER, clock: { ...INITIAL_FIX_CLOCK, last } };
}

/** Returns `{ fix, ageMillis }` for each fix in the order of measurement. The newest has the age 0. */
function orderBatch(batch) {
  const hasStepBefore = (fixes, index) =>
    index > 0 && isClockStep(fixes[index - 1], fixes[index], FIX_INTERVAL_MILLIS);
  // Across a clock step, only the order of delivery tells which fix is the newer one.
  const fixes = batch.some((_, index) => hasStepBefore(batch, index)) ? batch : sortByTime(batch);
  const entries = fixes.map((fix) => ({ fix, ageMillis: 0 }));
  for (let index = fixes.length - 1; index > 0; index -= 1) {
    const intervalMillis = hasStepBefore(fixes, index)
      ? FIX_INTERVAL_MILLIS
      : Math.max(0, fixes[index].t - fixes[index - 1].t);
    entries[index - 1].ageMillis = entries[index].ageMillis + intervalMillis;
  }
  return entries;
}

/**
 * Filters a batch that arrived at the device time `now`. recordingStartedAt is null without a recording.
 * Returns `{ filter, results, hasDeviceClockStepped }`. Each result is `{ fix, status }` with a
 * corrected time and the status 'plausible', 'implausible' (its position) or 'late'. An inaccurate
 * fix, and a single one with an impossible time, has no result.
 */
export function filterFixes(filter, batch, { now, monotonicTime, recordingStartedAt }) {
  let { clock, position } = filter;
  let hasDeviceClockStepped = false;
  const results = [];
  for (const { fix, ageMillis } of orderBatch(batch.filter(isFixAccurate))) {
    // A recording stores the filter with every batch, so it keeps only the fields that it reads.
    const sample = { t: fix.t, lat: fix.lat, lon: fix.lon, speedMs: fix.speedMs };
    const timing = updateFixClock(clock, sample, {
      deliveredAt: now,
      measuredAt: now - ageMillis,
      monotonicTime: monotonicTime - ageMillis,
      // A late batch can be from any part of the recording.
      maxAgeMillis: Math.max(0, now - (recordingStartedAt ?? now)),
      isRecording: recordingStartedAt !== null,
    });
    clock = timing.clock;
    hasDeviceClockStepped ||= timing.hasDeviceClockStepped;
    const timedFix = timing.time === fix.t ? fix : { ...fix, t: timing.time };
    if (timing.status === 'late') {
      results.push({ fix: timedFix, status: 'late' });
    } else if (timing.status === 'current') {
      position = updateJumpFilter(position, { ...sample, t: timing.time }, POSITION_RULE);
      results.push({ fix: timedFix, status: position.isPlausible ? 'plausible' : 'implausible' });
    }
  }
  return { filter: { clock, position }, results, hasDeviceClockStepped };
}
