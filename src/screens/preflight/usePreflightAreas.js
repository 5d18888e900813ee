import { useMemo } from 'react';
import { selectPreflightAreas } from '../../domain/preflight/preflightArea';
import { useAreaCenter } from '../../hooks/useAreaCenter';
import { useRouteGuidance } from '../../hooks/useRoutes';

/** Returns the live result of `selectPreflightAreas`. */
export function usePreflightAreas() {
  const route = useRouteGuidance((state) => state.activeRoute);
  const center = useAreaCenter();
  return useMemo(() => selectPreflightAreas(center, route), [center, route]);
}
