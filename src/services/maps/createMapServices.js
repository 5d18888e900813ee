import { createConnectivity } from './createConnectivity';
import { createDownloadQueue } from './createDownloadQueue';
import { createMapSources } from './createMapSources';
import { createPackageExport } from './createPackageExport';
import { createPackageImport } from './createPackageImport';
import { createRegionCatalog } from './createRegionCatalog';
import { createTerrain } from './createTerrain';
import { createTileFiles } from './createTileFiles';
import { createTileStore } from './createTileStore';

export function createMapServices(services) {
  const connectivity = createConnectivity(services);
  const tileFiles = createTileFiles(services);
  const regionCatalog = createRegionCatalog({ ...services, tileFiles });
  const mapSources = createMapSources({ ...services, regionCatalog });
  const dependencies = { ...services, connectivity, tileFiles, regionCatalog, mapSources };
  const downloadQueue = createDownloadQueue(dependencies);

  // Services start in this order, and the queue needs those before it.
  return {
    connectivity,
    tileFiles,
    regionCatalog,
    mapSources,
    downloadQueue,
    tileStore: createTileStore({ ...dependencies, downloadQueue }),
    regionPackages: { ...createPackageImport(dependencies), ...createPackageExport(dependencies) },
    terrain: createTerrain(dependencies),
  };
}
