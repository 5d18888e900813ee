import { useMemo } from 'react';
import { useStore } from 'zustand';
import { isAirTransport } from '../../../config/transportTypes';
import { movePoint } from '../../../domain/route/pointEdits';
import { rateRoute } from '../../../domain/xc/routePlan';
import { useSetting } from '../../../hooks/useSettings';

// Scoring more points than this takes too much of a frame.
const MAX_POINT_COUNT = 30;

/** Returns `rateRoute` of the draft with its dragged point, or null while no point is being placed. */
export function useEditedRating({ route: { points, task }, selectedIndex }, dragStore) {
  const { draggedPoint } = useStore(dragStore);
  const isScored = isAirTransport(useSetting('transport')) && !task;
  const isPlacing = draggedPoint !== null || selectedIndex !== null;
  const isRated = isScored && isPlacing && points.length >= 2 && points.length <= MAX_POINT_COUNT;
  return useMemo(() => {
    if (!isRated) {
      return null;
    }
    return rateRoute(
      draggedPoint ? movePoint(points, draggedPoint.index, draggedPoint.position) : points,
    );
  }, [isRated, points, draggedPoint]);
}
