import { createStore } from 'zustand/vanilla';

/**
 * Reminds the pilot to record after a takeoff, and suggests Stop after a landing. Its store's
 * `prompt` is 'takeoff', 'landing' or null. It never starts or stops a recording.
 */
export function createFlightPhase({ platform, live, recorder }) {
  const store = createStore(() => ({ prompt: null }));
  const isRecording = () => recorder.store.getState().flight !== null;
  const dismissPrompt = () => store.setState({ prompt: null });

  function handleTakeoff() {
    store.setState({ prompt: isRecording() ? null : 'takeoff' });
    if (!isRecording()) {
      platform.haptics.playFeedback('warning');
    }
  }

  return {
    store,
    dismissPrompt,

    startService() {
      live.addEventListener('takeoff', handleTakeoff);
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
