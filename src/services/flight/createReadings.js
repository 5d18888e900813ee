import { createStore } from 'zustand/vanilla';

/**
 * The store that meters and live map layers read. The player fills a store of the same shape from a
 * recorded flight, so both screens use the same components.
 */
export function createReadings(services) {
  const { instruments, recorder, liveTrack, routeGuidance, terrain, airspaceMonitor, compass } =
    services;

  function collectReadings() {
    const flightState = instruments.store.getState();
    const { flight } = recorder.store.getState();
    return {
      flightState,
      track: liveTrack.store.getState(),
      trip: flight && {
        durationMillis: Math.max(0, flightState.now - flight.startedAt),
        distanceM: flight.distanceM,
        maxSpeedMs: flight.maxSpeedMs,
      },
      target: routeGuidance?.store.getState().target ?? null,
      isRouteFinished: routeGuidance?.store.getState().isFinished ?? false,
      groundElevationM: terrain?.store.getState().groundElevationM ?? null,
      deviceHeading: compass?.store.getState().deviceHeading ?? null,
      airspace: airspaceMonitor?.store.getState() ?? null,
    };
  }

  const store = createStore(collectReadings);
  [instruments, recorder, liveTrack, routeGuidance, terrain, airspaceMonitor, compass].forEach(
    (service) => service?.store.subscribe(() => store.setState(collectReadings(), true)),
  );
  return { store };
}
