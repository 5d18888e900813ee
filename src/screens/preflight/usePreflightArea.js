import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createPreflightArea, updateAreaCenter } from '../../domain/preflight/preflightArea';
import { useRouteGuidance } from '../../hooks/useRoutes';

/** Returns `{ route, bbox, positions }` of the active route, or else of the position, or else null. */
export function usePreflightArea() {
  const { instruments } = useServices();
  const route = useRouteGuidance((state) => state.activeRoute);
  // An expired fix is not used: it may be from home, before the drive to the launch.
  const [center, setCenter] = useState(() =>
    updateAreaCenter(null, instruments.store.getState().fix),
  );
  useEffect(
    () =>
      instruments.addFixListener(({ fix }) =>
        setCenter((previousCenter) => updateAreaCenter(previousCenter, fix)),
      ),
    [instruments],
  );
  return useMemo(() => {
    const points = route?.points ?? (center && [center]);
    return points && { route, ...createPreflightArea(points) };
  }, [route, center]);
}
