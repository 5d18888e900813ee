import { createStore } from 'zustand/vanilla';
import { createEmitter } from '../../utils/createEmitter';

/**
 * The one dialog that the import shows; see FileDialogHost for its types. A takeoff hides it, so that
 * it never covers the instruments, until the flight ends or the pilot asks for a file.
 */
export function createImportDialogs({ recorder, instruments }) {
  const store = createStore(() => ({
    dialog: null,
    isInFlight: false,
    isHidden: false,
    isProgressHidden: false,
  }));
  const landingEvents = createEmitter();

  function updateFlightStatus() {
    const isInFlight =
      recorder.store.getState().flight !== null ||
      Boolean(instruments.store.getState().soaring?.isAirborne);
    if (isInFlight === store.getState().isInFlight) {
      return;
    }
    store.setState({ isInFlight, isHidden: isInFlight });
    if (!isInFlight) {
      landingEvents.emitEvent();
    }
  }

  return {
    store,
    addLandingListener: landingEvents.addListener,
    showProgress: (progress) => store.setState({ dialog: { type: 'progress', ...progress } }),
    showReport(results) {
      const dialog = results.length > 0 ? { type: 'report', results } : null;
      store.setState({ dialog, isProgressHidden: false });
    },

    /** Cancels an open question, for which every later import would otherwise wait. */
    closeDialog() {
      store.getState().dialog?.onAnswer?.(null);
      store.setState({ dialog: null });
    },
    revealDialogs: () => store.setState({ isHidden: false, isProgressHidden: false }),

    /** The import continues. On the ground its questions and its report still appear. */
    hideProgress: () =>
      store.setState(({ isInFlight }) => ({ isHidden: isInFlight, isProgressHidden: true })),

    /** Resolves with what the dialog passes to `onAnswer`, null to cancel, and restores the one before. */
    askQuestion(dialog) {
      const previousDialog = store.getState().dialog;
      return new Promise((resolve) => {
        function onAnswer(answer) {
          store.setState({ dialog: previousDialog });
          resolve(answer);
        }
        store.setState({ dialog: { ...dialog, onAnswer } });
      });
    },

    startService() {
      updateFlightStatus();
      [recorder, instruments].forEach((service) => service.store.subscribe(updateFlightStatus));
    },
  };
}
