import { useMemo } from 'react';
import { selectPointElevation } from '../../../domain/route/target';
import { useElevations } from '../../../hooks/useElevations';

/** Returns the elevation in meters that guidance would use for `point`, or null. */
export function usePointElevation(point) {
  const positions = useMemo(() => [point], [point]);
  return selectPointElevation(point, useElevations(positions)?.[0]);
}
