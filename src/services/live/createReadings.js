import { createStore } from 'zustand/vanilla';

/** From its first point on, a flight is timed by its fixes, whose clock can differ from the device's. */
function calculateElapsedTime(flight, { now, fixTimeOffsetMillis }) {
  const offsetMillis = flight.pointCount > 0 ? fixTimeOffsetMillis : 0;
  return Math.max(0, now + offsetMillis - flight.startedAt);
}

/**
 * The store that meters and live map layers read. The player fills a store of the same shape from a
 * recorded flight, so both screens use the same components.
 */
export function createReadings(services) {
  const { instruments, recorder, liveTrack, routeGuidance, terrain, airspaceMonitor, compass } =
    services;
  const sources = [
    instruments,
    recorder,
    liveTrack,
    routeGuidance,
    terrain,
    airspaceMonitor,
    compass,
  ];

  function collectReadings() {
    const flightState = instruments.store.getState();
    const { flight, writeFailure } = recorder.store.getState();
    const { target, isFinished } = routeGuidance.store.getState();
    return {
      flightState,
      track: liveTrack.store.getState(),
      trip: flight && {
        durationMillis: calculateElapsedTime(flight, flightState),
        // The summary covers only the written points.
        distanceM: writeFailure ? null : flight.distanceM,
        maxSpeedMs: writeFailure ? null : flight.maxSpeedMs,
      },
      target,
      isRouteFinished: isFinished,
      groundElevationM: terrain.store.getState().groundElevationM,
      deviceHeading: compass.store.getState().deviceHeading,
      airspace: airspaceMonitor.store.getState(),
    };
  }

  const store = createStore(collectReadings);
  sources.forEach((source) =>
    source.store.subscribe(() => store.setState(collectReadings(), true)),
  );
  return { store };
}
