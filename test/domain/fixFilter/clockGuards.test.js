import { range } from 'd3-array';
import { isClockStep } from '../../../src/domain/fixFilter/clockStep';
import { restoreFixFilter } from '../../../src/domain/fixFilter/fixFilter';
import {
  continueFlight,
  createSkewedFix,
  deliverFixes,
  getTime,
  listDeliveries,
} from '../../support/fixDeliveries';
import { createFixAt } from '../../support/fixes';

const HOUR_S = 3600;
const SKEWED_DELIVERIES = listDeliveries(103, 106, { errorS: 600 });

describe('two fixes', () => {
  test.each([
    [10, false],
    [16, true],
  ])('10 s apart whose timestamps are %d s apart show a clock step: %s', (timeS, expected) => {
    const to = createFixAt(10, { t: getTime(timeS) });

    expect(isClockStep(createFixAt(0), to, 10_000)).toBe(expected);
  });

  test.each([
    [100, true],
    [null, false],
  ])('100 m and a second apart at the speed %s can show a clock step: %s', (speedMs, expected) => {
    const to = createFixAt(10, { t: getTime(600) });

    expect(isClockStep(createFixAt(0, { speedMs }), to, 1000)).toBe(expected);
  });
});

describe('a step of the device clock alone', () => {
  test('does not shift the fixes before a recording', () => {
    const deliveries = listDeliveries(110, 113, { deviceErrorS: HOUR_S });

    expect(continueFlight(deliveries, { recordingStartedAt: null }).timesS).toEqual([111, 112]);
  });

  test.each([-HOUR_S, HOUR_S])('by %d s is not reported', (deviceErrorS) => {
    expect(continueFlight(listDeliveries(103, 106, { deviceErrorS })).clockStepCount).toBe(0);
  });
});

test('a step of the device clock with the timestamps is reported while GPS time is ahead', () => {
  const deliveries = listDeliveries(106, 109, { errorS: 600 - HOUR_S, deviceErrorS: -HOUR_S });

  expect(continueFlight([...SKEWED_DELIVERIES, ...deliveries]).clockStepCount).toBe(1);
});

test('a current fix right after one that was 40 s late is no clock step', () => {
  const deliveries = [{ timeS: 143, fixes: [createFixAt(103)] }, ...listDeliveries(144, 145)];

  expect(continueFlight(deliveries).clockStepCount).toBe(0);
});

test.each([0, 600])(
  'fixes at rest that were 20 s late are no new clock while GPS time is %d s ahead',
  (errorS) => {
    const createDelivery = (timeS, delayS) => ({
      timeS: timeS + delayS,
      fixes: [createFixAt(105, { t: getTime(timeS + errorS) })],
    });
    const deliveries = [createDelivery(106, 20), createDelivery(107, 20), createDelivery(128, 0)];

    const { timesS } = continueFlight([...listDeliveries(103, 106, { errorS }), ...deliveries]);

    expect(timesS.at(-1)).toBe(128);
  },
);

describe('a late fix', () => {
  test('does not make a wrong timestamp in the next delivery late too', () => {
    const deliveries = [
      { timeS: 103, fixes: [createFixAt(102)] },
      ...listDeliveries(104, 105, { errorS: -25 }),
    ];

    expect(continueFlight(deliveries).lateTimesS).toEqual([102]);
  });

  test('at the same position, a moment after the newest one, is late and not wrong', () => {
    const deliveries = [{ timeS: 102.1, fixes: [createFixAt(102, { t: getTime(90) })] }];

    expect(continueFlight(deliveries).lateTimesS).toEqual([90]);
  });

  test.each([0, 600])('twice in a row is no new clock while GPS time is %d s ahead', (errorS) => {
    const repeatedDeliveries = [106, 107].map((timeS) => ({
      timeS,
      fixes: [createSkewedFix(timeS - 2, errorS)],
    }));

    const outcome = continueFlight([
      ...listDeliveries(103, 106, { errorS }),
      ...repeatedDeliveries,
    ]);

    expect(outcome.lateTimesS).toEqual([104, 105]);
  });
});

describe('a step of GPS time', () => {
  test('back into the recording, together with a jump of 2 km, does not stop the clock', () => {
    const deliveries = range(103, 106).map((timeS) => ({
      timeS,
      fixes: [createFixAt(timeS + 200, { t: getTime(timeS - 60) })],
    }));

    expect(continueFlight(deliveries).implausibleTimesS).toEqual([104, 105]);
  });

  test('at the start of a batch leaves each fix the time of its measurement', () => {
    const fixes = range(103, 108).map((timeS) => createSkewedFix(timeS, 600));

    expect(continueFlight([{ timeS: 107, fixes }]).timesS).toEqual([104, 105, 106, 107]);
  });

  test('after the restart of a recording without a stored filter keeps the length of the gap', () => {
    const filter = restoreFixFilter({
      fixFilterJson: null,
      lastPointJson: JSON.stringify(createFixAt(102)),
      lastFixAt: getTime(102),
    });

    const { timesS } = deliverFixes(listDeliveries(160, 163, { errorS: 600 }), { filter });

    expect(timesS).toEqual([161, 162]);
  });
});
