import { RESERVED_BYTES } from '../../domain/tiles/regionPlan';
import { detectImageFormat } from '../../domain/tiles/tileImage';
import { isStorageFullError } from '../../utils/isStorageFullError';

const HTTP_OK = 200;
const FAILURES_BY_STATUS = {
  204: 'missingTiles',
  404: 'missingTiles',
  410: 'missingTiles',
  429: 'rateLimited',
};
const MAX_RETRY_COUNT = 3;

// iOS translates its error messages, so a timeout is recognized by the time that it took.
const MIN_TIMEOUT_MILLIS = 5000;

// The first delay, which doubles with each retry. A border region can lack thousands of tiles.
const RETRY_DELAYS_MILLIS = {
  missingTiles: 100,
  refused: 1000,
  notImage: 1000,
  unreachable: 1000,
  timeout: 1000,
  rateLimited: 5000,
};

/** Saves single tiles. A result is `{ byteCount }`, or `{ failure }` with 'timeout' or a region's stop reason. */
export function createTileFetcher({ platform, tileFiles }) {
  const { clock, downloads, fileSystem, logger } = platform;
  let responseCount = 0;

  /** Resolves after delayMillis, or as soon as `signal` aborts. */
  function waitForDelay(delayMillis, signal) {
    return new Promise((resolve) => {
      const cancelTimeout = clock.startTimeout(finishWaiting, delayMillis);
      function finishWaiting() {
        cancelTimeout();
        signal.removeEventListener('abort', finishWaiting);
        resolve();
      }
      signal.addEventListener('abort', finishWaiting);
    });
  }

  async function isStorageShort() {
    return (await fileSystem.getFreeBytes()) < RESERVED_BYTES;
  }

  async function describeError(error, defaultFailure) {
    // iOS translates its error messages, so the free space is checked too.
    const isFull = isStorageFullError(error) || (await isStorageShort());
    return { failure: isFull ? 'storageFull' : defaultFailure };
  }

  async function moveIfImage(temporaryUri, tileUri) {
    const bytes = await fileSystem.readBytes(temporaryUri);
    if (detectImageFormat(bytes) === null) {
      // Some hosts answer with an empty body where they have no tile.
      return { failure: bytes.length === 0 ? 'missingTiles' : 'notImage' };
    }
    await fileSystem.moveFile(temporaryUri, tileUri);
    return { byteCount: bytes.length };
  }

  /** Runs transferFile(temporaryUri), and deletes that file unless it has become a tile. */
  async function runTransfer(transferFile) {
    const temporaryUri = tileFiles.createTemporaryUri();
    const result = await transferFile(temporaryUri).catch((error) => {
      logger.logError(error);
      return describeError(error, 'writeFailed');
    });
    if (result.failure) {
      await fileSystem.deleteEntry(temporaryUri);
    }
    return result;
  }

  function requestTile({ url, tileUri, signal }) {
    function handleResponse({ status }, fileUri) {
      responseCount += 1;
      return status === HTTP_OK
        ? moveIfImage(fileUri, tileUri)
        : { failure: FAILURES_BY_STATUS[status] ?? 'refused' };
    }

    const startTime = clock.getMonotonicTime();
    function handleError(error) {
      const isTimeout = clock.getMonotonicTime() - startTime >= MIN_TIMEOUT_MILLIS;
      return describeError(error, isTimeout ? 'timeout' : 'unreachable');
    }

    return runTransfer((fileUri) =>
      downloads
        .downloadFile({ url, fileUri, signal })
        .then((response) => handleResponse(response, fileUri), handleError),
    );
  }

  return {
    isStorageShort,

    copyTile: (sourceUri, tileUri) =>
      runTransfer(async (temporaryUri) => {
        await fileSystem.copyFile(sourceUri, temporaryUri);
        return moveIfImage(temporaryUri, tileUri);
      }),

    /** Downloads `{ url, tileUri, signal }` and retries a failure three times, with backoff. */
    async fetchTile(request) {
      const { signal } = request;
      let retryCount = 0;
      while (true) {
        const previousResponseCount = responseCount;
        const result = await requestTile(request);
        const delayMillis = RETRY_DELAYS_MILLIS[result.failure];
        // A host that answers other requests meanwhile is slow, which does not count as a retry.
        const isHostSlow =
          ['unreachable', 'timeout'].includes(result.failure) &&
          responseCount > previousResponseCount;
        const canRetry = delayMillis !== undefined && (isHostSlow || retryCount < MAX_RETRY_COUNT);
        if (!canRetry || signal.aborted) {
          return result;
        }
        await waitForDelay(delayMillis * 2 ** retryCount, signal);
        retryCount += isHostSlow ? 0 : 1;
      }
    },
  };
}
