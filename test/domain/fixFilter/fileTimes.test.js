import { range } from 'd3-array';
import { removeClockSteps } from '../../../src/domain/fixFilter/fileTimes';
import { runSteps } from '../../../src/utils/runSteps';
import { createFixAt } from '../../support/fixes';

const POINTS = range(1900).map((timeS) => createFixAt(timeS));

function shiftTimes(stepS, fromIndex, toIndex) {
  return POINTS.map((point, index) =>
    index >= fromIndex && index < toIndex ? { ...point, t: point.t + stepS * 1000 } : point,
  );
}

test.each([
  ['2 minutes early for five minutes', -120, 1200, 1500],
  ['19 minutes early from then on', -1140, 1200, 1900],
  ['25 s early from then on', -25, 1200, 1900],
  ['a year ahead for the first two minutes', 365 * 86_400, 0, 120],
])('corrects times that are %s', (name, stepS, fromIndex, toIndex) => {
  expect(runSteps(removeClockSteps(shiftTimes(stepS, fromIndex, toIndex)))).toEqual(POINTS);
});

test('keeps a rest during which the logger was off', () => {
  const points = shiftTimes(3600, 1200, 1900);

  expect(runSteps(removeClockSteps(points))).toEqual(points);
});

test('keeps the times of segments that are out of order', () => {
  const points = [...POINTS.slice(1000), ...POINTS.slice(0, 1000)];

  expect(runSteps(removeClockSteps(points))).toEqual(points);
});
