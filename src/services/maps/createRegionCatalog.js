import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { createDisposableFileRepository } from '../../database/disposableFileRepository';
import { createRegionRepository } from '../../database/regionRepository';
import { memoizeSuccess } from '../../utils/memoizeSuccess';

const REGION_ID_SCHEMA = v.pipe(v.string(), v.uuid());

export function isRegionActive(region) {
  return region.state === 'queued' || region.state === 'downloading';
}

export function hasRegionEnded(region) {
  return region.state === 'done' || region.state === 'failed';
}

function describeSavedTiles(regions) {
  return regions
    .map((region) => [region.id, region.savedTileCount, region.state === 'done'])
    .join();
}

/**
 * The saved regions, held in memory because maps and terrain read them synchronously.
 * `tileRevision` in its store increases whenever the set of saved tiles has changed.
 */
export function createRegionCatalog({
  platform,
  database,
  dataChanges,
  backgroundTasks,
  tileFiles,
}) {
  const repository = createRegionRepository({ database });
  const disposableFiles = createDisposableFileRepository({ database }, 'region');
  const store = createStore(() => ({ regions: [], tileRevision: 0 }));

  const listRegions = () => store.getState().regions;
  const getRegion = (regionId) => listRegions().find((region) => region.id === regionId) ?? null;

  function setRegions(regions) {
    const { tileRevision } = store.getState();
    const hasSameTiles = describeSavedTiles(regions) === describeSavedTiles(listRegions());
    store.setState({ regions, tileRevision: hasSameTiles ? tileRevision : tileRevision + 1 });
    dataChanges.emitEvent('regions');
  }

  function applyChanges(regionId, changes) {
    setRegions(
      listRegions().map((region) => (region.id === regionId ? { ...region, ...changes } : region)),
    );
  }

  // The UI or the location task can ask first.
  const loadRegions = memoizeSuccess(async () => setRegions(await repository.listRegions()));

  /**
   * Stores download progress without publishing it. A failed write, as on a full disk, loses nothing:
   * the next launch finds the region unfinished, and resuming counts its files again.
   */
  function storeCheckpoint(regionId, changes) {
    return repository.updateRegion(regionId, changes).catch(platform.logger.logError);
  }

  function updateDownloadState(regionId, changes) {
    applyChanges(regionId, changes);
    return storeCheckpoint(regionId, changes);
  }

  /** On iOS the user can put directories of their own among the regions, which must stay. */
  const isUnlisted = (name) => v.is(REGION_ID_SCHEMA, name) && getRegion(name) === null;

  async function deleteUnlistedFiles(regionIds) {
    for (const regionId of regionIds.filter(isUnlisted)) {
      await tileFiles.deleteRegionFiles(regionId);
    }
  }

  return {
    store,
    loadRegions,
    listRegions,
    getRegion,
    storeCheckpoint,
    updateDownloadState,
    deleteUnlistedFiles,

    /** Resolves with the ids of the tile directories of which the database knows nothing. */
    listUnlistedIds: async () =>
      disposableFiles.selectUnmarkedNames((await tileFiles.listRegionIds()).filter(isUnlisted)),

    /** Adds the regions that a restore or a rescue has stored. The others can have newer progress. */
    async loadNewRegions() {
      const regions = await repository.listRegions();
      setRegions(regions.map((region) => getRegion(region.id) ?? region));
    },

    /** Lets the next launch delete the tiles of regionId, unless `addRegion` follows. */
    reserveRegion: (regionId) => disposableFiles.markFiles([regionId]),

    /** Records that lostTileCount tiles were damaged. An unfinished download replaces them anyway. */
    async markDamaged(regionId, lostTileCount) {
      const region = getRegion(regionId);
      if (region !== null && hasRegionEnded(region)) {
        const savedTileCount = Math.max(region.savedTileCount - lostTileCount, 0);
        const stopReason = region.origin === 'package' ? 'damagedPackage' : 'damaged';
        await updateDownloadState(regionId, { state: 'failed', stopReason, savedTileCount });
      }
    },

    /** Repairs what a kill, or a deletion in the iOS Files app, has left. */
    async startService() {
      await loadRegions();
      await tileFiles.deleteTemporaryFiles();
      const directoryNames = await tileFiles.listRegionIds();
      for (const region of listRegions()) {
        if (isRegionActive(region)) {
          await updateDownloadState(region.id, { state: 'paused', stopReason: 'interrupted' });
        } else if (region.savedTileCount > 0 && !directoryNames.includes(region.id)) {
          const changes = {
            state: 'failed',
            stopReason: 'filesMissing',
            savedTileCount: 0,
            bytes: 0,
          };
          await updateDownloadState(region.id, changes);
        }
      }
      // Not awaited: a large directory takes seconds to delete.
      backgroundTasks.addTask(disposableFiles.purgeFiles(deleteUnlistedFiles));
    },

    async addRegion(region) {
      await repository.insertRegion(region);
      setRegions([...listRegions(), { priorState: null, priorStopReason: null, ...region }]);
    },

    async renameRegion(regionId, name) {
      await repository.updateRegion(regionId, { name });
      applyChanges(regionId, { name });
    },

    /** The row goes first, so that a kill leaves files to clean up and never a region with holes. */
    async deleteRegion(regionId) {
      await repository.deleteRegion(regionId);
      setRegions(listRegions().filter((region) => region.id !== regionId));
      await tileFiles.deleteRegionFiles(regionId);
    },
  };
}
