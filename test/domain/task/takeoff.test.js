import { measureTask } from '../../../src/domain/task/course';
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
