import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

/** Returns the function for each `action` that `evaluatePreflight` can name. Each receives its check. */
export function usePreflightActions({ area, distantArea }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { formatDate } = useFormatter();
  const services = useServices();
  const { fileImport, locationAccess, messages, platform, regionCatalog } = services;
  const { routeGuidance, tileStore, warningPermission } = services;
  const { appState, clock } = platform;

  function downloadMap({ id }) {
    const { route, bbox } = id === 'routeMap' ? distantArea : area;
    const date = formatDate(clock.getTime());
    const name = route?.name ?? t('preflight.regionName', { date });
    return tileStore.downloadArea({ name, bbox });
  }

  // After one refusal the system no longer shows its prompt.
  async function allowBackground() {
    await locationAccess.requestBackgroundPermission();
    if (!locationAccess.store.getState().hasBackgroundPermission) {
      messages.showMessage('preflight.backgroundRefused', undefined, {
        labelKey: 'settings.title',
        onPress: () => appState.openSystemSettings('app'),
      });
    }
  }

  function allowNotifications() {
    return warningPermission.store.getState().permission === 'undetermined'
      ? warningPermission.requestPermission()
      : appState.openSystemSettings('app');
  }

  // Saved maps are the only large data of the app.
  function freeStorage() {
    return regionCatalog.listRegions().length > 0
      ? navigation.popTo('Tabs', { screen: 'Maps' })
      : appState.openSystemSettings('storage');
  }

  const importAirspace = () => fileImport.pickAndImportFile('airspace');
  const openAirspace = () => navigation.navigate('Airspace');
  const openQnh = () => navigation.navigate('Qnh');

  return {
    downloadMap,
    allowNotifications,
    allowBackground,
    freeStorage,
    importMap: () => fileImport.pickAndImportFile('region'),
    importAirspace,
    importNeighbor: importAirspace,
    updateAirspace: importAirspace,
    openAirspace,
    enableWarnings: openAirspace,
    openBookmarks: () => navigation.navigate('BookmarkSets'),
    openGliders: () => navigation.navigate('Gliders'),
    clearRoute: () => routeGuidance.clearRoute(),
    retryChecks: () =>
      queryClient.refetchQueries({ predicate: ({ state }) => state.error !== null }),
    resolveLocation: locationAccess.resolveProblem,
    enableLocation: locationAccess.resolveProblem,
    openQnh,
    correctQnh: openQnh,
    pairAltimeter: () => navigation.navigate('ExternalAltimeter'),
    openAltimeter: () => navigation.navigate('ExternalAltimeter'),
    enableBluetooth: () => appState.openSystemSettings('bluetooth'),
    allowBluetooth: () => appState.openSystemSettings('app'),
  };
}
