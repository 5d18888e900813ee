import { findQnhDiscrepancy } from '../../../src/domain/instruments/qnhPlausibility';

// 1025 × (1 − 1900 / 44330) ^ (1 / 0.1903)
const LAUNCH = { pressureHpa: 814.24, fix: { gpsAltM: 1900, accuracyM: 4 } };

test('1052 for 1025 is implausible, with its error', () => {
  expect(findQnhDiscrepancy(1052, LAUNCH)).toEqual({ errorM: expect.closeTo(210, -1) });
});

test.each([1025, 1012])(
  '%d, as a valley station reports on a normal or a hot day, passes',
  (qnhHpa) => {
    expect(findQnhDiscrepancy(qnhHpa, LAUNCH)).toBeNull();
  },
);

test.each([
  [1025, null],
  [1052, { errorM: null }],
])('without a fix, %d gives %j', (qnhHpa, expected) => {
  expect(findQnhDiscrepancy(qnhHpa, { ...LAUNCH, fix: null })).toEqual(expected);
});
