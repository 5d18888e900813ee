import { createStore } from 'zustand/vanilla';
import { MILLIS_PER_MINUTE } from '../../config/units';

const PRE_TAKEOFF_MILLIS = 2 * MILLIS_PER_MINUTE;

/**
 * Starts the recording at a launch, or else reminds the pilot of it, and suggests Stop after a landing.
 * Its store's `prompt` is 'takeoff', 'landing' or null. It never stops a recording.
 */
export function createFlightPhase({ platform, messages, settings, live, recorder }) {
  const store = createStore(() => ({ prompt: null }));
  const isRecording = () => recorder.store.getState().flight !== null;
  const isAutomatic = () => settings.store.getState().recordOnTakeoff;
  const dismissPrompt = () => store.setState({ prompt: null });

  /** In the air, the recording begins two minutes before the takeoff. */
  function startRecording() {
    const { startTime } = live.store.getState().launch;
    return recorder.startRecording(
      startTime === null ? {} : { fromTime: startTime - PRE_TAKEOFF_MILLIS },
    );
  }

  function showReminder() {
    if (!isRecording()) {
      store.setState({ prompt: 'takeoff' });
      platform.haptics.playFeedback('warning');
    }
  }

  function handleTakeoff() {
    dismissPrompt();
    if (!isAutomatic()) {
      showReminder();
    }
  }

  async function handleConfirmedLaunch() {
    if (!isAutomatic() || isRecording()) {
      return;
    }
    try {
      await startRecording();
    } catch (error) {
      messages.showError(error);
      showReminder();
    }
  }

  return {
    store,
    dismissPrompt,
    startRecording,

    startService() {
      live.addEventListener('takeoff', handleTakeoff);
      live.addEventListener('launchConfirmed', handleConfirmedLaunch);
      live.addEventListener('launchUnconfirmed', () => {
        if (isAutomatic()) {
          showReminder();
        }
      });
      live.addEventListener('landing', () =>
        store.setState({ prompt: isRecording() ? 'landing' : null }),
      );
      recorder.store.subscribe(({ flight }, previous) => {
        if (flight?.id !== previous.flight?.id) {
          dismissPrompt();
        }
      });
    },
  };
}
