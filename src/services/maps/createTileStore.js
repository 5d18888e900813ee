import { DEFAULT_MAP_SOURCE_ID } from '../../config/mapSources';
import { containsBbox, padBbox } from '../../domain/geo/bbox';
import {
  clampZooms,
  DEFAULT_ZOOMS,
  findRefusal,
  fitSelection,
  MIN_NAVIGATION_ZOOM,
  planRegion,
} from '../../domain/tiles/regionPlan';
import { hasRegionEnded, isRegionActive } from './createRegionCatalog';
import { measureSavedFractions } from './measureSavedFractions';

// Keeps an area around the pilot covered after the walk to the launch.
const AREA_MARGIN_M = 2000;

const MISSING_MAP_REASONS = ['missingTiles', 'missingTilesAndTerrain', 'noMapTiles'];

/** The operations on offline regions. A selection is `{ sourceId, bbox, minZoom, maxZoom }`. */
export function createTileStore(services) {
  const { platform, messages, connectivity, downloadQueue, mapSources, regionCatalog, tileFiles } =
    services;
  const { clock, fileSystem } = platform;

  /** Returns the selection's plan, with `tileCount` and `bytes`; null outside the source's bounds. */
  function estimateRegion(selection) {
    return planRegion(mapSources.getSource(selection.sourceId), selection);
  }

  /** Queues a named selection and resolves with its id. A refusal shows its cause and gives null. */
  async function downloadRegion({ name, ...selection }) {
    const source = mapSources.getSource(selection.sourceId);
    const plan = estimateRegion(selection);
    const freeBytes = await fileSystem.getFreeBytes();
    const refusal = findRefusal(plan, { ...connectivity.store.getState(), freeBytes });
    if (refusal !== null) {
      messages.showMessage(`maps.refusals.${refusal}`);
      return null;
    }
    const { mapBytes, terrainBytes, ...plannedFields } = plan;
    const id = platform.createUuid();
    await regionCatalog.addRegion({
      ...plannedFields,
      id,
      name,
      origin: 'download',
      createdAt: clock.getTime(),
      sourceId: source.id,
      sourceName: source.name,
      attribution: source.attribution,
      tileSize: source.tileSize,
      savedTileCount: 0,
      bytes: 0,
      state: 'queued',
      stopReason: null,
    });
    await downloadQueue.enqueueRegion(id);
    return id;
  }

  /** Continues a paused or failed region, or completes the terrain of a finished one. */
  async function resumeDownload(regionId) {
    if (!connectivity.store.getState().isConnected) {
      messages.showMessage('maps.waitingForNetwork');
    }
    const region = regionCatalog.getRegion(regionId);
    if (hasRegionEnded(region) && region.savedTileCount > 0) {
      const priorFields = { priorState: region.state, priorStopReason: region.stopReason };
      await regionCatalog.updateDownloadState(regionId, priorFields);
    }
    await downloadQueue.enqueueRegion(regionId);
  }

  async function deleteRegion(regionId) {
    await downloadQueue.pauseRegion(regionId, 'user');
    await regionCatalog.deleteRegion(regionId);
  }

  /** A first download is deleted. A region that was being completed returns to what it was. */
  async function cancelDownload(regionId) {
    const { priorState, priorStopReason } = regionCatalog.getRegion(regionId);
    if (priorState === null) {
      await deleteRegion(regionId);
      return;
    }
    await downloadQueue.pauseRegion(regionId, 'user');
    if (!hasRegionEnded(regionCatalog.getRegion(regionId))) {
      const changes = { state: priorState, stopReason: priorStopReason };
      await regionCatalog.updateDownloadState(regionId, changes);
    }
  }

  function canSupplyArea(source, bbox) {
    // A national source has no tiles beyond the border, even within its bounds.
    const hasMissingTiles = regionCatalog
      .listRegions()
      .some(
        (region) =>
          region.sourceId === source.id &&
          MISSING_MAP_REASONS.includes(region.stopReason) &&
          containsBbox(region.bbox, bbox),
      );
    return (
      source.urlTemplate !== null &&
      source.maxZoom >= MIN_NAVIGATION_ZOOM &&
      containsBbox(source.bounds, bbox) &&
      !hasMissingTiles
    );
  }

  /** Selects bbox in the Fly screen's source, or in the default one if that cannot supply it. */
  async function selectArea(bbox) {
    const { selectedSource } = mapSources.store.getState();
    const source = canSupplyArea(selectedSource, bbox)
      ? selectedSource
      : mapSources.getSource(DEFAULT_MAP_SOURCE_ID);
    const selection = {
      sourceId: source.id,
      bbox: padBbox(bbox, AREA_MARGIN_M),
      ...clampZooms(source, DEFAULT_ZOOMS),
    };
    return fitSelection(source, selection, await fileSystem.getFreeBytes()) ?? selection;
  }

  /** Returns a download that will cover bbox once it is complete, or undefined. */
  function findIncompleteDownload({ sourceId, maxZoom }, bbox) {
    return regionCatalog
      .listRegions()
      .findLast(
        (region) =>
          region.origin === 'download' &&
          region.sourceId === sourceId &&
          region.savedTileCount < region.tileCount &&
          region.maxZoom >= Math.min(maxZoom, MIN_NAVIGATION_ZOOM) &&
          containsBbox(region.bbox, bbox),
      );
  }

  return {
    estimateRegion,
    downloadRegion,
    pauseDownload: (regionId) => downloadQueue.pauseRegion(regionId, 'user'),
    resumeDownload,
    cancelDownload,
    deleteRegion,

    /**
     * Resolves with the bytes of the source's saved tile `{ z, x, y }`, or null. Maps read the files by
     * URL instead; this read, which is independent of their layout, checks the data of earlier releases.
     */
    async readTile(sourceId, tile) {
      const regions = regionCatalog.listRegions().filter((region) => region.sourceId === sourceId);
      const tileUri = await tileFiles.findTileUri(regions, 'map', tile);
      return tileUri && tileFiles.readImage(tileUri);
    },

    /**
     * Resolves with `{ mapFraction, terrainFraction, missingBytes, isDownloading }` for bbox.
     * Regions of every source count, because maps draw them all.
     */
    async measureCoverage(bbox) {
      const { mapFraction, terrainFraction } = await measureSavedFractions(services, bbox);
      const selection = await selectArea(bbox);
      const plan = estimateRegion(selection);
      const region = findIncompleteDownload(selection, bbox);
      return {
        mapFraction,
        terrainFraction,
        missingBytes:
          plan &&
          Math.round(plan.mapBytes * (1 - mapFraction) + plan.terrainBytes * (1 - terrainFraction)),
        isDownloading: region !== undefined && isRegionActive(region),
      };
    },

    /** Like `downloadRegion`, choosing the source and zooms. It continues a download that has bbox. */
    async downloadArea({ name, bbox }) {
      const selection = await selectArea(bbox);
      const region = findIncompleteDownload(selection, bbox);
      if (region === undefined) {
        return downloadRegion({ name, ...selection });
      }
      await resumeDownload(region.id);
      return region.id;
    },
  };
}
