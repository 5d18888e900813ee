import { createContext, useEffect, useEffectEvent } from 'react';

/** The MapLibre map, or null until its style has loaded. */
export const MapContext = createContext(null);

export const SourceIdContext = createContext(null);

/** Every mounted MapLibre map, oldest first. */
export const mountedMaps = new Set();

export function useMapEvent(map, type, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => map?.on(type, (event) => handleEvent(event)).unsubscribe, [map, type]);
}
