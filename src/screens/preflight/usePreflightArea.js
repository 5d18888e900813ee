import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { createPreflightArea, updateAreaCenter } from '../../domain/preflight/preflightArea';
import { useRouteGuidance } from '../../hooks/useRoutes';

/** Returns `{ route, bbox, positions }` of the active route, or else of the position, or else null. */
export function usePreflightArea() {
  const { live } = useServices();
  const route = useRouteGuidance((state) => state.activeRoute);
  // An expired fix is not used: it may be from home, before the drive to the launch.
  const [center, setCenter] = useState(() =>
    updateAreaCenter(null, live.store.getState().flightState.fix),
  );
  useEffect(
    () =>
      live.addEventListener('fix', (_event, { flightState: { fix } }) =>
        setCenter((previousCenter) => updateAreaCenter(previousCenter, fix)),
      ),
    [live],
  );
  return useMemo(() => {
    const points = route?.points ?? (center && [center]);
    return points && { route, ...createPreflightArea(points) };
  }, [route, center]);
}
