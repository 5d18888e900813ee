import { convertRangeToTrim, moveRangeEnd } from '../../../src/domain/logbook/trimRange';

const POINTS = [0, 1000, 2000, 3000, 4000].map((t) => ({ t }));
const RANGE = { startTime: 500, endTime: 3500 };

test.each([
  ['startTime', -9000, 0],
  ['startTime', 9000, 2000],
  ['endTime', -9000, 2000],
  ['endTime', 9000, 4000],
  ['endTime', 2500.4, 2500],
])('%s moved to %d stops at %d', (endName, time, expectedTime) => {
  expect(moveRangeEnd(POINTS, RANGE, endName, time)[endName]).toBe(expectedTime);
});

test('an end at the end of the track is no trim', () => {
  expect(convertRangeToTrim(POINTS, { startTime: 500, endTime: 4000 })).toEqual({
    trimStartTime: 500,
    trimEndTime: null,
  });
});
