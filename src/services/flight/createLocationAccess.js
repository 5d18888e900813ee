import { createStore } from 'zustand/vanilla';

/** Returns what prevents navigation and recording, or null when nothing does. */
function findLocationProblem(access) {
  if (!access.areServicesEnabled) {
    return 'servicesOff';
  }
  if (!access.hasGps) {
    return 'noGps';
  }
  if (access.permission !== 'granted') {
    return access.permission === 'denied' ? 'permissionDenied' : 'permissionUndetermined';
  }
  return access.isPrecise ? null : 'approximate';
}

/** Tracks the location permission and services. `problem` is 'unknown' until the first check. */
export function createLocationAccess({ platform }) {
  const { location } = platform;
  const store = createStore(() => ({ problem: 'unknown', hasBackgroundPermission: false }));

  async function refreshAccess() {
    const access = await location.getAccess();
    store.setState({
      problem: findLocationProblem(access),
      hasBackgroundPermission: access.hasBackgroundPermission,
    });
  }

  return {
    store,
    refreshAccess,

    async requestForegroundPermission() {
      await location.requestForegroundPermission();
      await refreshAccess();
    },

    async requestBackgroundPermission() {
      await location.requestBackgroundPermission();
      await refreshAccess();
    },

    openSystemSettings: () => platform.appState.openSystemSettings(),
  };
}
