import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isAirTransport } from '../../config/transportTypes';
import { useServices } from '../../context/ServicesContext';
import { containsPosition, getBboxCenter } from '../../domain/geo/bbox';
import { selectActiveGlider } from '../../domain/glide/glider';
import { evaluatePreflight } from '../../domain/preflight/preflightChecks';
import { useAirspaceLibrary, useAirspaceSetting } from '../../hooks/useAirspace';
import { useBluetoothState, useExternalAltimeter, useQnh } from '../../hooks/useAltimeter';
import { useReadings } from '../../hooks/useReadings';
import { useFreeBytes, useIsConnected } from '../../hooks/useRegions';
import { useSetting } from '../../hooks/useSettings';

const MAX_FIELD_COUNT = 1000;
const BATTERY_INTERVAL_MILLIS = 10_000;
const UNKNOWN_BATTERY = { levelPercent: null, isCharging: false };

/** Runs queryFn again when the area or `entity` changes. Returns null without an area. */
function useCoverage(entity, area, queryFn) {
  const { data, isError } = useQuery({
    queryKey: [entity, 'coverage', area?.bbox, area?.route?.distanceM],
    queryFn,
    enabled: area !== null,
    // A cached result could show a deleted map as ready until the new one arrives.
    gcTime: 0,
  });
  return area && { data, isError };
}

function useAreaCoverage(area) {
  const { airspaceLibrary, tileStore } = useServices();
  return {
    mapCoverage: useCoverage('regions', area, () => tileStore.measureCoverage(area.bbox)),
    airspaceCoverage: useCoverage('airspaces', area, () => airspaceLibrary.measureCoverage(area)),
  };
}

function useLandingFieldCount(area) {
  const { bookmarkRepository } = useServices();
  return useCoverage('bookmarks', area, async () => {
    const fields = await bookmarkRepository.listNearestFields(
      getBboxCenter(area.bbox),
      MAX_FIELD_COUNT,
    );
    return fields.filter((field) => containsPosition(area.bbox, field)).length;
  });
}

function useBattery() {
  const { battery } = useServices().platform;
  const { data } = useQuery({
    queryKey: ['battery'],
    queryFn: () => battery.getStatus(),
    refetchInterval: BATTERY_INTERVAL_MILLIS,
    gcTime: 0,
  });
  return data ?? UNKNOWN_BATTERY;
}

/** Returns the live result of `evaluatePreflight` for the areas of `usePreflightAreas`. */
export function usePreflightChecks({ area, distantArea }) {
  const { gliders, locationAccess, platform, warningPermission } = useServices();
  const { problem, hasBackgroundPermission } = useStore(locationAccess.store);
  const transport = useSetting('transport');
  const distantCoverage = useAreaCoverage(distantArea);
  return evaluatePreflight({
    now: platform.clock.getTime(),
    isAir: isAirTransport(transport),
    isOnline: useIsConnected(),
    ...useAreaCoverage(area),
    distantRoute: distantArea && {
      name: distantArea.route.name,
      distanceM: distantArea.distanceM,
      ...distantCoverage,
    },
    hasAirspace: useAirspaceLibrary().files.length > 0,
    mutedCategories: useAirspaceSetting('mutedCategories'),
    notificationPermission: useStore(warningPermission.store).permission,
    landingFieldCount: useLandingFieldCount(area),
    glider: selectActiveGlider(useStore(gliders.store), transport),
    locationProblem: problem,
    hasBackgroundPermission,
    ...useReadings(({ flightState: { fix, pressureHpa } }) => ({ fix, pressureHpa })),
    qnh: useQnh(),
    externalAltimeter: useExternalAltimeter(),
    bluetoothState: useBluetoothState(),
    battery: useBattery(),
    freeBytes: useFreeBytes(),
  });
}
