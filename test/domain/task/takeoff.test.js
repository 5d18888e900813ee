import { measureTask } from '../../../src/domain/task/course';
import { findOutlineRange } from '../../../src/domain/task/outlines';
import { getPointKind, isEnterStart } from '../../../src/domain/task/taskModel';
import { createTask } from '../../support/tasks';

const WIDE_TAKEOFF_TASK = createTask([
  [0, 0, 5000],
  [1000, 0, 400],
]);

test('the only point of a new task is its takeoff', () => {
  expect(getPointKind([{ role: null }], 0)).toBe('takeoff');
});

test('a takeoff that encloses the next point is no enter start', () => {
  expect(isEnterStart(WIDE_TAKEOFF_TASK.points)).toBe(false);
});

test('the radius of the takeoff adds no distance', () => {
  expect(measureTask(WIDE_TAKEOFF_TASK).distanceM).toBeCloseTo(600, 0);
});

test('the outlines of a short task begin at its takeoff', () => {
  expect(findOutlineRange(WIDE_TAKEOFF_TASK.points, 2)).toEqual({ firstIndex: 0, endIndex: 2 });
});

test('a goal one degree north of a takeoff on the equator is 110,574 m away', () => {
  const points = [0, 1].map((lat) => ({ lat, lon: 0, radiusM: 0, role: null }));

  expect(measureTask({ ...WIDE_TAKEOFF_TASK, points }).distanceM).toBeCloseTo(110_574.4, 0);
});
