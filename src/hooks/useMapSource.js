import { DEFAULT_MAP_SOURCE_ID, MAP_SOURCES } from '../config/mapSources';

export function useMapSource(sourceId = DEFAULT_MAP_SOURCE_ID) {
  return MAP_SOURCES.find((source) => source.id === sourceId);
}
