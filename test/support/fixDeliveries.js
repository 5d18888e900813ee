import { range } from 'd3-array';
import { filterFixes, INITIAL_FIX_FILTER } from '../../src/domain/fixFilter/fixFilter';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { createFixAt } from './fixes';

export const getTime = (timeS) => TEST_START_TIME + timeS * 1000;

/** Returns the fix that is measured at timeS, with a timestamp that is errorS ahead. */
export const createSkewedFix = (timeS, errorS) =>
  createFixAt(timeS, { t: getTime(timeS + errorS) });

/** Returns one delivery for each second from startS to before endS. */
export function listDeliveries(startS, endS, { errorS = 0, deviceErrorS = 0 } = {}) {
  return range(startS, endS).map((timeS) => ({
    timeS,
    deviceErrorS,
    fixes: [createSkewedFix(timeS, errorS)],
  }));
}

/** Returns the outcome of `deliveries`, each `{ timeS, fixes }`; deviceErrorS and sleepS shift its clocks. */
export function deliverFixes(deliveries, options = {}) {
  const { recordingStartedAt = TEST_START_TIME } = options;
  let { filter = INITIAL_FIX_FILTER } = options;
  const results = [];
  let clockStepCount = 0;
  for (const { timeS, fixes, deviceErrorS = 0, sleepS = 0 } of deliveries) {
    const outcome = filterFixes(filter, fixes, {
      now: getTime(timeS + deviceErrorS),
      monotonicTime: (timeS - sleepS) * 1000,
      recordingStartedAt,
    });
    filter = outcome.filter;
    results.push(...outcome.results);
    clockStepCount += Number(outcome.hasDeviceClockStepped);
  }
  const listTimes = (expectedStatus) =>
    results
      .filter(({ status }) => status === expectedStatus)
      .map(({ fix }) => (fix.t - TEST_START_TIME) / 1000);
  return {
    filter,
    clockStepCount,
    timesS: listTimes('plausible'),
    lateTimesS: listTimes('late'),
    implausibleTimesS: listTimes('implausible'),
  };
}

export const FIRST_DELIVERIES = listDeliveries(100, 103);

/** Returns the outcome of `deliveries` after three regular fixes, which end at 102 s. */
export const continueFlight = (deliveries, options) =>
  deliverFixes(deliveries, { ...options, filter: deliverFixes(FIRST_DELIVERIES).filter });
