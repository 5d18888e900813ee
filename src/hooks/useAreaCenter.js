import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { updateAreaCenter } from '../domain/preflight/preflightArea';

/** Returns the pilot's position to within 1 km, or null before the first fix. */
export function useAreaCenter() {
  const { live } = useServices();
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
  return center;
}
