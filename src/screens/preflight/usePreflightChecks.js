import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { isAirTransport } from '../../config/transportTypes';
import { useServices } from '../../context/ServicesContext';
import { evaluatePreflight } from '../../domain/preflight/preflightChecks';
import { useBluetoothState, useExternalAltimeter, useQnh } from '../../hooks/useAltimeter';
import { useReadings } from '../../hooks/useReadings';
import { useFreeBytes, useIsConnected } from '../../hooks/useRegions';
import { useSetting } from '../../hooks/useSettings';

/** Measures `input` again after each change of `entity`. Returns null without an input. */
function useCoverage(entity, input, measureCoverage) {
  const { data, isError } = useQuery({
    queryKey: [entity, 'coverage', input],
    queryFn: () => measureCoverage(input),
    enabled: input !== undefined,
    // A cached result could show a deleted map as ready until the new one arrives.
    gcTime: 0,
  });
  return input === undefined ? null : { data, isError };
}

/** Returns the live result of `evaluatePreflight` for `area`, which may be null. */
export function usePreflightChecks(area) {
  const { airspaceLibrary, locationAccess, platform, tileStore } = useServices();
  const { problem, hasBackgroundPermission } = useStore(locationAccess.store);
  return evaluatePreflight({
    now: platform.clock.getTime(),
    isAir: isAirTransport(useSetting('transport')),
    isOnline: useIsConnected(),
    mapCoverage: useCoverage('regions', area?.bbox, tileStore.measureCoverage),
    airspaceCoverage: useCoverage('airspaces', area?.positions, airspaceLibrary.measureCoverage),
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
