import { createStore } from 'zustand/vanilla';
import { isAirTransport } from '../../config/transportTypes';

/**
 * The permission for warnings with the screen off. `permission` in its store is null until it is
 * known, then 'granted', 'denied' or 'undetermined'.
 */
export function createWarningPermission({ platform, settings, live, airspaceLibrary }) {
  const { appState, logger, notifications } = platform;
  const store = createStore(() => ({ permission: null }));
  let hasRequested = false;

  async function requestPermission() {
    hasRequested = true;
    store.setState({ permission: await notifications.requestPermission() });
  }

  /** Asks once there is airspace to warn of, and never in flight, where a prompt would hide the meters. */
  async function refreshPermission() {
    const permission = await notifications.getPermission();
    store.setState({ permission });
    const isNeeded =
      airspaceLibrary.store.getState().files.length > 0 &&
      isAirTransport(settings.store.getState().transport);
    const canAsk = appState.isActive() && live.store.getState().airspace.isOnGround;
    if (permission === 'undetermined' && isNeeded && canAsk && !hasRequested) {
      await requestPermission();
    }
  }

  const refreshInBackground = () => refreshPermission().catch(logger.logError);

  return {
    store,
    requestPermission,
    async startService() {
      appState.addListener(refreshInBackground);
      airspaceLibrary.store.subscribe(({ files }, previous) => {
        if (files !== previous.files) {
          refreshInBackground();
        }
      });
      // Not awaited: startup must not wait for the answer to a prompt.
      refreshInBackground();
    },
  };
}
