import {
  advanceProgress,
  applyTakeoff,
  keepPassedPoint,
  loadRoute,
  NO_PROGRESS,
} from '../../../src/domain/route/routeProgress';
import { createFixAt, LAUNCH_POSITION } from '../../support/fixes';
import { createPointAt } from '../../support/routes';

function startRoute(firstPoint) {
  const points = [firstPoint, createPointAt(9000)];
  return loadRoute(NO_PROGRESS, { id: 'route', points, task: null, targetIndex: 0 });
}

/** The flight goes north at 10 m/s. */
function flyRoute(progress, timesS) {
  return timesS.reduce(
    (current, timeS) => advanceProgress(current, createFixAt(timeS), true),
    progress,
  );
}

test.each([
  [143, 1],
  [1100, 0],
])('after a takeoff %d m from the first point, the target index is %d', (eastM, expected) => {
  expect(applyTakeoff(startRoute(createPointAt(0, eastM)), LAUNCH_POSITION).targetIndex).toBe(
    expected,
  );
});

test('reaches a point within its own radius', () => {
  const progress = startRoute(createPointAt(2000, 0, { radiusM: 500 }));

  expect(flyRoute(progress, [0, 151]).targetIndex).toBe(1);
});

test.each([
  [600, true],
  [1200, false],
])('a point left %d m to the side is passed: %s', (eastM, expected) => {
  expect(flyRoute(startRoute(createPointAt(2000, eastM)), [100, 200, 300]).hasPassed).toBe(
    expected,
  );
});

test('does not offer a point again that the pilot has kept', () => {
  const progress = flyRoute(startRoute(createPointAt(2000, 200)), [200, 240]);

  expect(flyRoute(keepPassedPoint(progress), [250, 280, 320]).hasPassed).toBe(false);
});
