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

/** Tracks the location permission and services. */
export function createLocationAccess({ platform }) {
  const { location } = platform;
  const store = createStore(() => ({
    problem: 'permissionUndetermined',
    hasBackgroundPermission: false,
    isGpsUncertain: false,
  }));

  async function refreshAccess() {
    const access = await location.getAccess();
    store.setState({
      problem: findLocationProblem(access),
      hasBackgroundPermission: access.hasBackgroundPermission,
      isGpsUncertain: access.isGpsUncertain,
    });
  }

  async function requestForegroundPermission() {
    await location.requestForegroundPermission();
    await refreshAccess();
  }

  return {
    store,
    refreshAccess,
    requestForegroundPermission,

    async requestBackgroundPermission() {
      await location.requestBackgroundPermission();
      await refreshAccess();
    },

    /** Shows the permission prompt if it has not been answered yet, or else the system settings. */
    resolveProblem() {
      const { problem } = store.getState();
      if (problem === 'permissionUndetermined') {
        return requestForegroundPermission();
      }
      const isDeviceSetting = problem === 'servicesOff' || problem === 'noGps';
      return platform.appState.openSystemSettings(isDeviceSetting ? 'location' : 'app');
    },
  };
}
