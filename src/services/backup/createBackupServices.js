import { createBackupRepository } from '../../database/backupRepository';
import { connectWriteFailover } from './connectWriteFailover';
import { createBackup } from './createBackup';
import { createLogbookExport } from './createLogbookExport';
import { createRescue } from './createRescue';
import { createRestore } from './createRestore';

/** Builds the services that copy all stored data. `persistedStores` are those of BACKUP_ITEMS. */
export function createBackupServices({ airspaceLibrary, recorder, live, ...services }) {
  const dependencies = {
    ...services,
    backupRepository: createBackupRepository(services),
    isFlying: () =>
      recorder.store.getState().flight !== null || live.store.getState().phase.isInFlight,

    /** These two keep their rows in memory. */
    async reloadLibraries() {
      await services.regionCatalog.loadNewRegions();
      await airspaceLibrary.loadFiles();
    },
  };
  const rescue = createRescue(dependencies);
  connectWriteFailover({ ...dependencies, recorder, rescue });
  return {
    backup: createBackup(dependencies),
    logbookExport: createLogbookExport(dependencies),
    rescue,
    restore: createRestore({ ...dependencies, rescue }),
  };
}
