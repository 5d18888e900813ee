import { DEPRESSIONS } from '../../config/depressions';
import { containsPosition } from '../geo/bbox';

/** The tiles hold the sea floor, which would overstate the height above ground over water. */
export function clampToSurface(elevationM, position) {
  if (elevationM >= 0) {
    return elevationM;
  }
  const depression = DEPRESSIONS.find(({ bbox }) => containsPosition(bbox, position));
  return Math.max(elevationM, depression?.floorM ?? 0);
}
