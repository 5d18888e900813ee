import { MILLIS_PER_SECOND } from '../../config/units';
import { calculateDistance } from '../geo/sphere';

export function calculateIntervalS(from, to) {
  return (to.t - from.t) / MILLIS_PER_SECOND;
}

export function calculateStepSpeed(from, to) {
  return calculateDistance(from, to) / calculateIntervalS(from, to);
}
