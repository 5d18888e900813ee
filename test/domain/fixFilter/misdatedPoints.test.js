import { range } from 'd3-array';
import { removeMisdatedPoints } from '../../../src/domain/fixFilter/fileTimes';
import { TEST_START_TIME } from '../../fakes/createFakeClock';

const HOUR_MILLIS = 3_600_000;

const createGroup = (startHour, pointCount) =>
  range(pointCount).map((index) => ({
    t: TEST_START_TIME + startHour * HOUR_MILLIS + index * 1000,
  }));

test.each([
  [
    '60 points from an unset clock are removed',
    [
      [-9000, 60],
      [0, 100],
    ],
    100,
  ],
  [
    'a short track outlasts a shorter misdated end',
    [
      [0, 10],
      [9000, 2],
    ],
    10,
  ],
  [
    '61 points of another day stay',
    [
      [0, 100],
      [24, 61],
    ],
    161,
  ],
  [
    'a few points after a rest of 11 hours stay',
    [
      [0, 100],
      [11, 2],
    ],
    102,
  ],
])('%s', (_description, groups, expectedCount) => {
  const points = groups.flatMap((group) => createGroup(...group));

  expect(removeMisdatedPoints(points)).toHaveLength(expectedCount);
});
