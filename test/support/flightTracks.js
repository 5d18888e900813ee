import { createTrackPoint } from '../../src/domain/track/trackPoint';
import { createFixAt } from './fixes';

/**
 * Returns points as a file has them, without speed, course or vario: due north at 10 m/s, climbing
 * at 2 m/s from 1,900 m. `getChanges(index)` returns the fields to replace in a point.
 */
export function createFilePoints({ count = 200, intervalS = 1, getChanges } = {}) {
  return Array.from({ length: count }, (_, index) => {
    const timeS = index * intervalS;
    const { t, lat, lon } = createFixAt(timeS);
    return createTrackPoint({ t, lat, lon, gpsAltM: 1900 + 2 * timeS });
  }).map((point, index) => ({ ...point, ...getChanges?.(index, point) }));
}
