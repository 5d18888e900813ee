import { useServices } from '../context/ServicesContext';

/** Returns the Mapbox components, or null in a build without a token. */
export function useMapComponents() {
  return useServices().platform.mapComponents;
}
