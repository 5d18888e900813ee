import { range } from 'd3-array';
import { ELEVATION_SOURCE } from '../../config/mapSources';
import { iterateTiles, overlapsTile } from '../../domain/tiles/tileGrid';
import { buildTileUrl } from '../../domain/tiles/urlTemplate';
import { createTileFetcher } from './createTileFetcher';

// Android's HTTP client runs at most five requests per host.
const CONCURRENT_REQUEST_COUNT = 4;
const TILES_PER_STORAGE_CHECK = 100;

/** Saves the tiles that a region lacks. Its files are the only record of what is already saved. */
export function createRegionDownloader({ platform, tileFiles, regionCatalog, mapSources }) {
  const { appState, fileSystem, logger } = platform;
  const tileFetcher = createTileFetcher({ platform, tileFiles });

  async function saveTile({ region, layer, urlTemplate, reusableRegions }, tile, signal) {
    const tileUri = tileFiles.getTileUri(region.id, layer, tile);
    const fileInfo = await fileSystem.getFileInfo(tileUri);
    // Reading every tile is slow, so only the repair of a region that had ended does it.
    const isRepair = region.priorState !== null;
    if (fileInfo?.size > 0 && (!isRepair || (await tileFiles.readImage(tileUri)) !== null)) {
      return { byteCount: fileInfo.size };
    }
    if (fileInfo !== null) {
      // A power loss can leave a moved file without its content, or with part of it.
      await fileSystem.deleteEntry(tileUri);
    }
    const overlappingRegions = reusableRegions.filter(({ bbox }) => overlapsTile(bbox, tile));
    const savedUri = await tileFiles.findTileUri(overlappingRegions, layer, tile);
    const copyResult = savedUri && (await tileFetcher.copyTile(savedUri, tileUri));
    if (copyResult && !copyResult.failure) {
      return copyResult;
    }
    if (urlTemplate === null) {
      return { failure: 'sourceDeleted' };
    }
    return tileFetcher.fetchTile({ url: buildTileUrl(urlTemplate, tile), tileUri, signal });
  }

  /** Resolves with the reason why the layer is incomplete, or null. */
  async function downloadLayer(job) {
    const { region, zooms, totals, signal } = job;
    // The workers share one lazy iterator, so memory does not grow with the region.
    const tiles = iterateTiles(region.bbox, zooms);
    const controller = new AbortController();
    let stopReason = null;
    let hasMissingTiles = false;

    function stopWorkers(reason) {
      stopReason ??= reason;
      controller.abort();
    }

    async function runWorker() {
      for (const tile of tiles) {
        if (signal.aborted || stopReason !== null) {
          return;
        }
        const { failure, byteCount } = await saveTile(job, tile, controller.signal);
        if (failure === 'missingTiles') {
          hasMissingTiles = true;
        } else if (failure) {
          stopWorkers(failure);
        } else {
          totals.savedTileCount += 1;
          totals.bytes += byteCount;
        }
        const isCheckDue = totals.savedTileCount % TILES_PER_STORAGE_CHECK === 0;
        if (isCheckDue && (await tileFetcher.isStorageShort())) {
          stopWorkers('storageFull');
        }
        await tileFiles.yieldIfBusy();
      }
    }

    function handleWorkerError(error) {
      logger.logError(error);
      stopWorkers('writeFailed');
    }

    signal.addEventListener('abort', () => stopWorkers('aborted'));
    await Promise.all(
      range(CONCURRENT_REQUEST_COUNT).map(() => runWorker().catch(handleWorkerError)),
    );
    return stopReason ?? (hasMissingTiles ? 'missingTiles' : null);
  }

  function downloadMap(job) {
    const { zoomRanges, sourceId } = job.region;
    const source = mapSources.getSource(sourceId);
    // A chart expires, so an earlier download of it is never reused.
    const canReuseTiles = source.category !== 'aeronautical';
    return downloadLayer({
      ...job,
      layer: 'map',
      urlTemplate: source.urlTemplate,
      zooms: zoomRanges.flatMap(({ minZoom, maxZoom }) => range(minZoom, maxZoom + 1)),
      reusableRegions: job.otherDownloads.filter(
        (other) => canReuseTiles && other.sourceId === sourceId,
      ),
    });
  }

  function downloadTerrain(job) {
    const { terrainZoom } = job.region;
    return downloadLayer({
      ...job,
      layer: 'terrain',
      urlTemplate: ELEVATION_SOURCE.urlTemplate,
      zooms: terrainZoom === null ? [] : [terrainZoom],
      reusableRegions: job.otherDownloads,
    });
  }

  /** After any other fault of the terrain host, the region finishes without all terrain. */
  function stopsRegion(terrainFault) {
    // In the background it is the system that cuts the connection.
    const isSuspended = terrainFault === 'unreachable' && !appState.isActive();
    return isSuspended || terrainFault === 'timeout' || terrainFault === 'storageFull';
  }

  return {
    /**
     * Resolves with the reason why the download stopped, or null when it is finished; the result is
     * meaningless once `signal` has aborted. Counts each tile in `totals`, `{ savedTileCount, bytes }`.
     */
    async downloadTiles({ region, totals, signal }) {
      const otherDownloads = regionCatalog
        .listRegions()
        .filter(({ id, origin }) => id !== region.id && origin === 'download');
      const job = { region, totals, signal, otherDownloads };

      const mapFault = await downloadMap(job);
      if (mapFault !== null && mapFault !== 'missingTiles') {
        return mapFault;
      }
      const mapTileCount = totals.savedTileCount;
      const terrainFault = await downloadTerrain(job);
      if (stopsRegion(terrainFault)) {
        return terrainFault;
      }
      if (mapFault === null) {
        return null;
      }
      if (mapTileCount === 0) {
        return 'noMapTiles';
      }
      return terrainFault === null ? 'missingTiles' : 'missingTilesAndTerrain';
    },
  };
}
