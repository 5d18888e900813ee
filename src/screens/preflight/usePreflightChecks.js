import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isAirTransport } from '../../config/transportTypes';
import { useServices } from '../../context/ServicesContext';
import { evaluatePreflight } from '../../domain/preflight/preflightChecks';
import { useBluetoothState, useExternalAltimeter, useQnh } from '../../hooks/useAltimeter';
import { useReadings } from '../../hooks/useReadings';
import { useFreeBytes, useIsConnected } from '../../hooks/useRegions';
import { useSetting } from '../../hooks/useSettings';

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

/** Returns the live result of `evaluatePreflight` for `area`, which may be null. */
export function usePreflightChecks(area) {
  const { airspaceLibrary, locationAccess, platform, tileStore } = useServices();
  const { problem, hasBackgroundPermission } = useStore(locationAccess.store);
  return evaluatePreflight({
    now: platform.clock.getTime(),
    isAir: isAirTransport(useSetting('transport')),
    isOnline: useIsConnected(),
    mapCoverage: useCoverage('regions', area, () => tileStore.measureCoverage(area.bbox)),
    airspaceCoverage: useCoverage('airspaces', area, () =>
      airspaceLibrary.measureCoverage(area.positions),
    ),
    locationProblem: problem,
    hasBackgroundPermission,
    fix: useReadings(({ flightState }) => flightState.fix),
    hasPressure: useReadings(({ flightState }) => flightState.pressureHpa !== null),
    qnh: useQnh(),
    externalAltimeter: useExternalAltimeter(),
    bluetoothState: useBluetoothState(),
    freeBytes: useFreeBytes(),
  });
}
