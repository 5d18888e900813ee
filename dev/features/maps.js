import { DEFAULT_MAP_SOURCE_ID } from '../../src/config/mapSources';
import { isRegionActive } from '../../src/services/maps/createRegionCatalog';
import { isTerrainUrl, TILE_HOST_FAULTS } from '../../test/fakes/createFakeTileHost';

// The first region lies under the simulated flight.
const SAMPLE_REGIONS = [
  { name: 'Karwendel', bbox: [11.27, 47.24, 11.68, 47.5], minZoom: 8, maxZoom: 12 },
  { name: 'Walchensee', bbox: [11.26, 47.53, 11.42, 47.63], minZoom: 8, maxZoom: 13 },
];

const hostFaults = { map: 'none', terrain: 'none' };

function waitForDownloads({ regionCatalog }) {
  return new Promise((resolve) => {
    const unsubscribe = regionCatalog.store.subscribe(resolveIfIdle);
    function resolveIfIdle() {
      if (!regionCatalog.listRegions().some(isRegionActive)) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfIdle();
  });
}

function createFaultControl(label, hostName) {
  return {
    label,
    options: ['none', ...TILE_HOST_FAULTS],
    getValue: () => hostFaults[hostName],
    setValue({ platform }, fault) {
      hostFaults[hostName] = fault;
      platform.tileHost.setFaultSelector(
        (url) => hostFaults[isTerrainUrl(url) ? 'terrain' : 'map'],
      );
    },
  };
}

export default {
  async extendPlatform({ network, tileHost }, { fetchTile, savedState }) {
    tileHost.setTileLoader(fetchTile);
    await network.setConnected(savedState?.isConnected ?? true);
  },

  exportState: ({ network }) => network.exportState(),

  async loadSampleData(services) {
    const { messages, platform, regionCatalog, tileStore } = services;
    const savedNames = regionCatalog.listRegions().map((region) => region.name);
    for (const region of SAMPLE_REGIONS.filter(({ name }) => !savedNames.includes(name))) {
      await tileStore.downloadRegion({ ...region, sourceId: DEFAULT_MAP_SOURCE_ID });
    }
    await waitForDownloads(services);
    await platform.clock.yieldToEventLoop();
    messages.dismissMessage();
  },

  controls: [
    {
      label: 'Network',
      getValue: ({ platform }) => platform.network.isConnected(),
      setValue: ({ platform }, isConnected) => platform.network.setConnected(isConnected),
    },
    createFaultControl('Map host fault', 'map'),
    createFaultControl('Terrain host fault', 'terrain'),
  ],
};
