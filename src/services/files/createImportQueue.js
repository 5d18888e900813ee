import pLimit from 'p-limit';
import { createEmitter } from '../../utils/createEmitter';
import { createImportOperation } from './createImportOperation';
import { ImportInterruption } from './ImportInterruption';

/**
 * Runs import jobs one at a time, and keeps them from the instruments: a takeoff hides the dialogs and
 * suspends every job until the landing. Only a job that the pilot requests in flight runs in flight.
 */
export function createImportQueue({ clock, importDialogs }) {
  const enqueueJob = pLimit(1);
  const landingEvents = createEmitter();
  let isInFlight = false;
  let operation = null;

  function interruptJob(reason) {
    operation?.interrupt(reason);
    importDialogs.interruptQuestion(reason);
  }

  function waitForLanding() {
    return new Promise((resolve) => {
      const removeListener = landingEvents.addListener(() => {
        removeListener();
        resolve();
      });
    });
  }

  async function attemptJob(job, { progress, canRunInFlight }) {
    if (isInFlight && !canRunInFlight) {
      return 'takeoff';
    }
    const showProgress = (fraction) => importDialogs.showProgress({ ...progress, fraction });
    operation = createImportOperation(clock, showProgress);
    showProgress(null);
    try {
      await job.runImport(operation);
      return 'finished';
    } catch (error) {
      if (error instanceof ImportInterruption) {
        return error.reason;
      }
      throw error;
    } finally {
      operation = null;
    }
  }

  return {
    isInFlight: () => isInFlight,
    addLandingListener: landingEvents.addListener,
    cancelJob: () => interruptJob('cancelled'),

    /** Resolves with 'finished', or with the reason of an interruption by the user. */
    async runJob(job, options) {
      let outcome = await enqueueJob(() => attemptJob(job, options));
      while (outcome === 'takeoff') {
        if (isInFlight) {
          importDialogs.showProgress(null);
          await waitForLanding();
        }
        outcome = await enqueueJob(() => attemptJob(job, options));
      }
      return outcome;
    },

    setInFlight(isNowInFlight) {
      if (isNowInFlight === isInFlight) {
        return;
      }
      isInFlight = isNowInFlight;
      if (isInFlight) {
        importDialogs.hideDialogs();
        interruptJob('takeoff');
      } else {
        importDialogs.revealDialogs();
        landingEvents.emitEvent();
      }
    },
  };
}
