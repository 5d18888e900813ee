import { createContext, use } from 'react';
import { useStore } from 'zustand';

/** Holds the store of the surrounding BaseMap. */
export const MapViewContext = createContext(null);

/** Returns the `{ bbox, zoomLevel }` that a layer should fill; see `updateMapView`. */
export function useMapView() {
  return useStore(use(MapViewContext));
}
