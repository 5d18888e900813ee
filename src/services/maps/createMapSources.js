import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_MAP_SOURCE_ID, MAP_SOURCES, WORLD_BOUNDS } from '../../config/mapSources';
import { CUSTOM_SOURCE_SCHEMA } from '../../domain/tiles/customSourceSchema';
import { createPersistedStore } from '../settings/createPersistedStore';

const TYPICAL_TILE_KB_BY_SIZE = { 256: 35, 512: 100 };

const PREFERENCES = {
  key: 'mapSources',
  fields: {
    selectedSourceId: { schema: v.string(), defaultValue: DEFAULT_MAP_SOURCE_ID },
    offeredRegionId: { schema: v.nullable(v.string()), defaultValue: null },
    customSources: { schema: v.record(v.string(), CUSTOM_SOURCE_SCHEMA), defaultValue: {} },
  },
};

function describeCustomSource([id, fields]) {
  return {
    ...fields,
    id,
    category: 'custom',
    bounds: WORLD_BOUNDS,
    typicalTileKb: TYPICAL_TILE_KB_BY_SIZE[fields.tileSize],
    attribution: fields.attribution || fields.name,
  };
}

/** A package from another program, or a region of a deleted custom source, has no host. */
function describeSavedSource({ sourceId, sourceName, attribution, bbox }) {
  return {
    id: sourceId,
    name: sourceName,
    category: 'saved',
    urlTemplate: null,
    bounds: bbox,
    attribution,
  };
}

/**
 * The built-in, custom and saved-only map sources. Its store holds `sources`, the `selectedSource`
 * that maps show, and `offeredRegion`: a new region of another source, to which the user may switch.
 */
export function createMapSources({ platform, messages, regionCatalog }) {
  const preferences = createPersistedStore({ platform, messages }, PREFERENCES);
  const year = new Date(platform.clock.getTime()).getFullYear();
  const builtInSources = MAP_SOURCES.map((source) => ({
    ...source,
    attribution: source.attribution.replace('{year}', year),
  }));

  function collectState() {
    const { customSources, selectedSourceId, offeredRegionId } = preferences.store.getState();
    const sources = [...Object.entries(customSources).map(describeCustomSource), ...builtInSources];
    const findSource = (sourceId) => sources.find((source) => source.id === sourceId);
    for (const region of regionCatalog.listRegions()) {
      if (region.sourceId !== null && !findSource(region.sourceId)) {
        sources.unshift(describeSavedSource(region));
      }
    }
    const selectedSource = findSource(selectedSourceId) ?? findSource(DEFAULT_MAP_SOURCE_ID);
    return { sources, selectedSource, offeredRegion: regionCatalog.getRegion(offeredRegionId) };
  }

  const store = createStore(collectState);
  [preferences, regionCatalog].forEach((dependency) =>
    dependency.store.subscribe(() => store.setState(collectState())),
  );

  async function saveCustomSource(sourceId, input) {
    const { customSources } = preferences.store.getState();
    await preferences.updateValues({
      customSources: { ...customSources, [sourceId]: v.parse(CUSTOM_SOURCE_SCHEMA, input) },
    });
    return sourceId;
  }

  return {
    store,
    persistedStore: preferences,
    startService: preferences.loadValues,
    getSource: (sourceId) => store.getState().sources.find((source) => source.id === sourceId),

    selectSource: (sourceId) =>
      preferences.updateValues({ selectedSourceId: sourceId, offeredRegionId: null }),

    /** Offers the source of a finished region, unless maps show it already. */
    async offerRegionSource({ id, sourceId }) {
      if (sourceId !== null && sourceId !== store.getState().selectedSource.id) {
        await preferences.updateValues({ offeredRegionId: id });
      }
    },

    dismissOffer: () => preferences.updateValues({ offeredRegionId: null }),

    /** Resolves with the new source's id. Rejects if `input` fails CUSTOM_SOURCE_SCHEMA. */
    addCustomSource: (input) => saveCustomSource(platform.createUuid(), input),
    updateCustomSource: saveCustomSource,

    /** Returns the fields of a custom source as the user entered them. */
    getCustomSourceInput: (sourceId) => preferences.store.getState().customSources[sourceId],

    /** Regions that were saved from the source stay usable. */
    deleteCustomSource(sourceId) {
      const { [sourceId]: deletedSource, ...customSources } =
        preferences.store.getState().customSources;
      return preferences.updateValues({ customSources });
    },
  };
}
