import { isStorageFullError } from '../../utils/isStorageFullError';

// Every fix retries a failed write, so its cost must not grow with the number of pending points.
const MAX_POINTS_PER_WRITE = 60;

/**
 * Writes the flight being recorded, and holds in memory whatever storage refuses, the flight's own row
 * included. It sets `flight` and `writeFailure` in the recorder's store. Calls must not overlap.
 */
export function createFlightWriter({ platform, store, recordingRepository }) {
  const { clock, logger } = platform;
  let pendingPoints = [];
  let isOpeningPending = false;
  let fixFilter = null;

  function reportFailure(flight, error) {
    if (store.getState().writeFailure === null) {
      logger.logError(error);
    }
    // The flight timer starts with the first point, written or not.
    const hasFirstPoint = flight.pointCount === 0 && pendingPoints.length > 0;
    store.setState({
      flight: hasFirstPoint ? { ...flight, startedAt: pendingPoints[0].t, pointCount: 1 } : flight,
      writeFailure: isStorageFullError(error) ? 'storageFull' : 'writeFailed',
    });
  }

  /** Resolves with the error if something is still pending, or else with null. */
  async function writePending(initialFlight) {
    let flight = initialFlight;
    try {
      // Without any point, a write still stores lastFixAt.
      let isWriteDue = !isOpeningPending;
      if (isOpeningPending) {
        flight = await recordingRepository.openFlight(flight, clock.getTime());
        isOpeningPending = false;
      }
      while (isWriteDue || pendingPoints.length > 0) {
        const points = pendingPoints.slice(0, MAX_POINTS_PER_WRITE);
        flight = await recordingRepository.appendPoints(
          flight.id,
          points,
          clock.getTime(),
          fixFilter,
        );
        pendingPoints.splice(0, points.length);
        isWriteDue = false;
      }
      store.setState({ flight, writeFailure: null });
      return null;
    } catch (error) {
      reportFailure(flight, error);
      return error;
    }
  }

  return {
    writePending,
    hasPendingPoints: () => pendingPoints.length > 0,
    isOpeningPending: () => isOpeningPending,

    /** Makes a new or interrupted flight the one being recorded, starting with `points`. */
    openFlight(flight, points) {
      pendingPoints = [...points];
      isOpeningPending = true;
      fixFilter = null;
      return writePending({ ...flight, state: 'recording', endedAt: null });
    },

    addPoints(points, nextFixFilter) {
      pendingPoints.push(...points);
      fixFilter = nextFixFilter;
    },

    discardPending() {
      pendingPoints = [];
      isOpeningPending = false;
    },
  };
}
