import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

/** Returns the function for each `action` that `evaluatePreflight` can name. */
export function usePreflightActions(area) {
  const t = useTranslator();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { formatDate } = useFormatter();
  const { fileImport, locationAccess, messages, platform, regionCatalog, tileStore } =
    useServices();
  const { appState, clock } = platform;

  function downloadMap() {
    const date = formatDate(clock.getTime());
    const name = area.route?.name ?? t('preflight.regionName', { date });
    return tileStore.downloadArea({ name, bbox: area.bbox });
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

  // Saved maps are the only large data of the app.
  function freeStorage() {
    return regionCatalog.listRegions().length > 0
      ? navigation.popTo('Tabs', { screen: 'Maps' })
      : appState.openSystemSettings('storage');
  }

  return {
    downloadMap,
    allowBackground,
    freeStorage,
    importMap: () => fileImport.pickAndImportFile('region'),
    importAirspace: () => fileImport.pickAndImportFile('airspace'),
    openAirspace: () => navigation.navigate('Airspace'),
    retryChecks: () =>
      queryClient.refetchQueries({ predicate: ({ state }) => state.error !== null }),
    resolveLocation: locationAccess.resolveProblem,
    enableLocation: locationAccess.resolveProblem,
    openQnh: () => navigation.navigate('Qnh'),
    pairAltimeter: () => navigation.navigate('ExternalAltimeter'),
    openAltimeter: () => navigation.navigate('ExternalAltimeter'),
    enableBluetooth: () => appState.openSystemSettings('bluetooth'),
    allowBluetooth: () => appState.openSystemSettings('app'),
  };
}
