import { createMapTile, createTerrainTile } from './tileImages';

export const FIXTURE_ELEVATION_M = 600;

export const TILE_HOST_FAULTS = [
  'slow',
  'timeout',
  'unreachable',
  'reset',
  'truncated',
  'html',
  204,
  404,
  429,
  500,
];

const SLOW_RESPONSE_MILLIS = 2000;
const TIMEOUT_MILLIS = 10_000;
const ERROR_PAGE = '<!DOCTYPE html><title>Too many requests</title>';

export function isTerrainUrl(url) {
  return url.includes('/terrarium/');
}

function createFixtureTile(url) {
  return isTerrainUrl(url) ? createTerrainTile(() => FIXTURE_ELEVATION_M) : createMapTile(url);
}

/** A fake of every tile host. It serves fixture tiles and fails on demand. */
export function createFakeTileHost({ clock, network }) {
  let loadTile = createFixtureTile;
  let selectFault = () => null;

  function waitForResponse(delayMillis, signal) {
    return new Promise((resolve, reject) => {
      const abortRequest = () => reject(new Error('The operation was aborted.'));
      signal.addEventListener('abort', abortRequest);
      clock.startTimeout(() => {
        signal.removeEventListener('abort', abortRequest);
        resolve();
      }, delayMillis);
      if (signal.aborted) {
        abortRequest();
      }
    });
  }

  return {
    /** Resolves with `{ status, bytes, isReset }`, or rejects as the phone's HTTP client does. */
    async requestTile(url, signal) {
      const fault = selectFault(url);
      if (fault === 'unreachable' || !(await network.isConnected())) {
        throw new Error(`java.net.UnknownHostException: Unable to resolve the host of ${url}`);
      }
      if (fault === 'timeout') {
        await waitForResponse(TIMEOUT_MILLIS, signal);
        throw new Error('java.net.SocketTimeoutException: timeout');
      }
      if (fault === 'slow') {
        await waitForResponse(SLOW_RESPONSE_MILLIS, signal);
      }
      if (typeof fault === 'number') {
        return { status: fault };
      }
      if (fault === 'html') {
        return { status: 200, bytes: new TextEncoder().encode(ERROR_PAGE) };
      }
      const bytes = await loadTile(url, signal);
      const isPartial = fault === 'reset' || fault === 'truncated';
      return {
        status: 200,
        bytes: isPartial ? bytes.slice(0, bytes.length / 2) : bytes,
        isReset: fault === 'reset',
      };
    },

    /** Applies one of TILE_HOST_FAULTS, or null for none, to each URL that isAffected accepts. */
    setFault(fault, isAffected = () => true) {
      selectFault = (url) => (isAffected(url) ? fault : null);
    },

    /** `selector(url)` returns the fault of each request. */
    setFaultSelector(selector) {
      selectFault = selector;
    },

    /** `loader(url, signal)` returns the bytes of a tile. */
    setTileLoader(loader) {
      loadTile = loader;
    },
  };
}
