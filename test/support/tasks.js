import { Geodesic } from 'geographiclib-geodesic';
import { DEFAULT_TASK } from '../../src/domain/task/taskModel';
import { LAUNCH_POSITION } from './fixes';

/** Returns the position northM and eastM from the launch, on the WGS84 ellipsoid. */
export function createPositionAt(northM, eastM = 0) {
  const { lat, lon } = LAUNCH_POSITION;
  const bearingDeg = (Math.atan2(eastM, northM) * 180) / Math.PI;
  const { lat2, lon2 } = Geodesic.WGS84.Direct(lat, lon, bearingDeg, Math.hypot(northM, eastM));
  return { lat: lat2, lon: lon2 };
}

/** Each of `points` is `[northM, eastM, radiusM, role]`; they are named P1, P2 and so on. */
export function createTask(points, task = {}) {
  return {
    name: 'Task 1',
    points: points.map(([northM, eastM, radiusM, role = null], index) => ({
      name: `P${index + 1}`,
      description: '',
      ...createPositionAt(northM, eastM),
      altM: 1000,
      radiusM,
      role,
    })),
    task: { ...DEFAULT_TASK, ...task },
  };
}

/** Due north: the start's edge at 1 km, a turnpoint's at 4 km, ESS at 8 km and goal at 9.6 km. */
export function createStraightTask(task) {
  const points = [
    [0, 0, 400],
    [0, 0, 1000, 'start'],
    [5000, 0, 1000],
    [10_000, 0, 2000, 'ess'],
    [10_000, 0, 400],
  ];
  return createTask(points, task);
}

/** Returns a `{ t, lat, lon }` for each second of a flight at 10 m/s through `[northM, eastM]` corners. */
export function flyCorners(startTime, corners) {
  const positions = corners.slice(1).flatMap(([toNorthM, toEastM = 0], index) => {
    const [northM, eastM = 0] = corners[index];
    const stepCount = Math.round(Math.hypot(toNorthM - northM, toEastM - eastM) / 10);
    return Array.from({ length: stepCount }, (_, step) => {
      const fraction = (step + 1) / stepCount;
      return [northM + fraction * (toNorthM - northM), eastM + fraction * (toEastM - eastM)];
    });
  });
  return [corners[0], ...positions].map((position, index) => ({
    t: startTime + index * 1000,
    ...createPositionAt(...position),
  }));
}
