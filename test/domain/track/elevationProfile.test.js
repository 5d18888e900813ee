import { selectProfilePoints } from '../../../src/domain/track/elevationProfile';
import { createFilePoints } from '../../support/flightTracks';

const LONG_TRACK = createFilePoints({
  count: 36_000,
  getChanges: (index) => ({ gpsAltM: { 12_345: 3333, 23_456: 444 }[index] ?? 2000 + (index % 50) }),
});

test('thins a ten-hour track to about 300 points', () => {
  expect(selectProfilePoints(LONG_TRACK).length).toBeLessThanOrEqual(303);
});

test('keeps both ends, the highest and the lowest point', () => {
  const expectedPoints = [0, 12_345, 23_456, 35_999].map((index) => LONG_TRACK[index]);

  expect(selectProfilePoints(LONG_TRACK)).toEqual(expect.arrayContaining(expectedPoints));
});

test('keeps the time order', () => {
  const times = selectProfilePoints(LONG_TRACK).map((point) => point.t);

  expect(times).toEqual([...times].sort((first, second) => first - second));
});

test('omits points without an altitude', () => {
  const [first, second] = createFilePoints({ count: 2 });

  expect(selectProfilePoints([first, { ...second, gpsAltM: null }])).toEqual([first]);
});
