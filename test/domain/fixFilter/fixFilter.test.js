import { range } from 'd3-array';
import { INITIAL_FIX_FILTER, restoreFixFilter } from '../../../src/domain/fixFilter/fixFilter';
import {
  continueFlight,
  createSkewedFix,
  deliverFixes,
  FIRST_DELIVERIES,
  getTime,
  listDeliveries,
} from '../../support/fixDeliveries';
import { createFixAt } from '../../support/fixes';

const HOUR_S = 3600;
const YEAR_S = 365 * 24 * HOUR_S;

describe('GPS time that is off by', () => {
  test.each([-600, -25, 25, 600])('%d s in one fix loses only that fix', (errorS) => {
    const deliveries = [...listDeliveries(103, 104, { errorS }), ...listDeliveries(104, 106)];

    expect(continueFlight(deliveries)).toMatchObject({ timesS: [104, 105], lateTimesS: [] });
  });

  test.each([-600, -25, 25, YEAR_S])('%d s for a while loses one fix at each step', (errorS) => {
    const deliveries = [...listDeliveries(103, 106, { errorS }), ...listDeliveries(106, 109)];

    expect(continueFlight(deliveries).timesS).toEqual([104, 105, 107, 108]);
  });

  test('another amount in each fix is never accepted', () => {
    const deliveries = [600, 700, 800].map((errorS, index) => ({
      timeS: 103 + index,
      fixes: [createSkewedFix(103 + index, errorS)],
    }));

    expect(continueFlight(deliveries).timesS).toEqual([]);
  });

  test.each([-25, 25])(
    '%d s from the middle of a batch keeps the order of the flight',
    (errorS) => {
      const fixes = range(103, 109).map((timeS) =>
        createSkewedFix(timeS, timeS < 106 ? 0 : errorS),
      );

      expect(continueFlight([{ timeS: 108, fixes }]).timesS).toEqual([103, 104, 105, 107, 108]);
    },
  );

  test('-25 s from the start of a batch is accepted with the next batch', () => {
    const deliveries = [103, 106].map((startS) => ({
      timeS: startS + 2,
      fixes: range(startS, startS + 3).map((timeS) => createSkewedFix(timeS, -25)),
    }));

    expect(continueFlight(deliveries).timesS).toEqual([106, 107, 108]);
  });

  test('a year from the first fix on takes the date from the device', () => {
    expect(deliverFixes(listDeliveries(0, 3, { errorS: YEAR_S })).timesS).toEqual([1, 2]);
  });

  test('ten minutes after the phone has slept keeps the length of the gap', () => {
    const deliveries = listDeliveries(160, 163, { errorS: 600 });

    const { timesS } = continueFlight(deliveries.map((delivery) => ({ ...delivery, sleepS: 50 })));

    expect(timesS).toEqual([161, 162]);
  });
});

describe('a device clock', () => {
  const listSteppedDeliveries = (stepS) =>
    listDeliveries(103, 106, { errorS: stepS, deviceErrorS: stepS });

  test.each([-300, 300])('that is %d s off leaves the fixes their GPS time', (deviceErrorS) => {
    const deliveries = listDeliveries(0, 3, { deviceErrorS });

    expect(deliverFixes(deliveries, { recordingStartedAt: null }).timesS).toEqual([1, 2]);
  });

  test.each([-HOUR_S, HOUR_S])(
    'that steps by %d s alone does not shift the track',
    (deviceErrorS) => {
      expect(continueFlight(listDeliveries(103, 106, { deviceErrorS })).timesS.at(-1)).toBe(105);
    },
  );

  test('that steps back with the timestamps leaves a recording continuous', () => {
    expect(continueFlight(listSteppedDeliveries(-HOUR_S)).timesS).toEqual([103, 104, 105]);
  });

  test('that steps back with the timestamps is followed without a recording', () => {
    const { timesS } = continueFlight(listSteppedDeliveries(-HOUR_S), { recordingStartedAt: null });

    expect(timesS[0]).toBe(103 - HOUR_S);
  });

  test.each([-HOUR_S, HOUR_S])(
    'that steps by %d s with the timestamps is reported once',
    (stepS) => {
      expect(continueFlight(listSteppedDeliveries(stepS)).clockStepCount).toBe(1);
    },
  );

  test.each([
    ['a dropout', listDeliveries(200, 202)],
    ['a step of GPS time', listDeliveries(103, 106, { errorS: 600 })],
  ])('is not reported for %s', (_description, deliveries) => {
    expect(continueFlight(deliveries).clockStepCount).toBe(0);
  });
});

describe('a delivery', () => {
  const createDelivery = (timeS, fixTimesS) => ({
    timeS,
    fixes: fixTimesS.map((fixTimeS) => createFixAt(fixTimeS)),
  });

  test('out of order is sorted', () => {
    expect(continueFlight([createDelivery(105, [104, 105, 103])]).timesS).toEqual([103, 104, 105]);
  });

  test('of a fix that was seen already is late', () => {
    expect(continueFlight([createDelivery(103, [102])]).lateTimesS).toEqual([102]);
  });

  test('from earlier in the recording is late as a whole', () => {
    expect(continueFlight([createDelivery(103, [20, 21, 22])]).lateTimesS).toEqual([20, 21, 22]);
  });

  test('of a backlog, fix by fix within a moment, is late as a whole', () => {
    const deliveries = [20, 21, 22].map((timeS, index) =>
      createDelivery(103 + index / 10, [timeS]),
    );

    expect(continueFlight(deliveries).lateTimesS).toEqual([20, 21, 22]);
  });

  test('of an earlier batch, 6 s after the last fix, is late and not a clock step', () => {
    const outcome = continueFlight([createDelivery(108, [96, 97, 98]), createDelivery(109, [109])]);

    expect(outcome).toMatchObject({ lateTimesS: [96, 97, 98], timesS: [109] });
  });

  test('that is delayed by 7 s keeps its time although the device clock is 15 s slow', () => {
    const deliveries = [...listDeliveries(100, 103), createDelivery(111, [103, 104])];

    const { timesS } = deliverFixes(deliveries.map((entry) => ({ ...entry, deviceErrorS: -15 })));

    expect(timesS).toEqual([100, 101, 102, 103, 104]);
  });

  test('from before the recording is dropped', () => {
    expect(continueFlight([createDelivery(103, [-60])]).lateTimesS).toEqual([]);
  });

  test('that is delayed by 20 s keeps its time', () => {
    expect(continueFlight([createDelivery(123, [103])]).timesS).toEqual([103]);
  });

  test('of an inaccurate fix is dropped', () => {
    const fixes = [createFixAt(103, { accuracyM: 2000 })];

    expect(continueFlight([{ timeS: 103, fixes }]).timesS).toEqual([]);
  });

  test('of a position 20 km away is implausible', () => {
    const fixes = [createFixAt(2000, { t: getTime(103) })];

    expect(continueFlight([{ timeS: 103, fixes }]).implausibleTimesS).toEqual([103]);
  });
});

describe('after a restart', () => {
  test('the stored filter measures a gap by the device clock, because the monotonic one restarts', () => {
    const filter = restoreFixFilter({
      fixFilterJson: JSON.stringify(deliverFixes(FIRST_DELIVERIES).filter),
    });
    const deliveries = listDeliveries(160, 163, { errorS: 600 }).map((delivery) => ({
      ...delivery,
      sleepS: -5000,
    }));

    expect(deliverFixes(deliveries, { filter }).timesS).toEqual([161, 162]);
  });

  test('a recording without a stored filter continues after its last point', () => {
    const filter = restoreFixFilter({
      fixFilterJson: null,
      lastPointJson: JSON.stringify(createFixAt(102)),
      lastFixAt: getTime(102),
    });

    const outcome = deliverFixes([{ timeS: 103, fixes: [createFixAt(102), createFixAt(103)] }], {
      filter,
    });

    expect(outcome).toMatchObject({ lateTimesS: [102], timesS: [103] });
  });

  test('a damaged filter is reset', () => {
    const flight = { fixFilterJson: '{"clock":{}}', lastPointJson: null, lastFixAt: null };

    expect(restoreFixFilter(flight)).toEqual(INITIAL_FIX_FILTER);
  });
});

describe('while GPS time is ten minutes ahead', () => {
  const SKEWED = listDeliveries(103, 106, { errorS: 600 });

  test('a late fix gets the same correction', () => {
    const lateDelivery = { timeS: 106, fixes: [createSkewedFix(50, 600)] };

    expect(continueFlight([...SKEWED, lateDelivery]).lateTimesS).toEqual([50]);
  });

  test('its return leaves no correction, although the deliveries were 2 s late', () => {
    const deliveries = listDeliveries(106, 109).map((delivery) => ({
      ...delivery,
      timeS: delivery.timeS + 2,
    }));

    expect(continueFlight([...SKEWED, ...deliveries]).timesS.at(-1)).toBe(108);
  });
});

test('a late batch that ends just behind the pilot stays late', () => {
  const fixes = range(80, 101).map((timeS) => createFixAt(timeS));
  const deliveries = [{ timeS: 110, fixes }];

  expect(continueFlight(deliveries).lateTimesS).toEqual(range(80, 101));
});

test('a wrong timestamp that is delivered twice is not a new clock', () => {
  const fixes = [createSkewedFix(103, 600)];

  expect(
    continueFlight([
      { timeS: 103, fixes },
      { timeS: 104, fixes },
    ]).timesS,
  ).toEqual([]);
});

test('the flight continues when GPS time steps back into the recording after a far move', () => {
  const deliveries = range(103, 106).map((timeS) => ({
    timeS,
    fixes: [createFixAt(timeS + 8, { t: getTime(timeS - 60) })],
  }));

  const { filter } = continueFlight(deliveries);

  expect(filter.clock.last.time).toBe(getTime(105));
});
