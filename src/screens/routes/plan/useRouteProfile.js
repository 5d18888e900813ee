import { useQuery } from '@tanstack/react-query';
import { max } from 'd3-array';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../context/ServicesContext';
import { listRouteCrossings } from '../../../domain/airspace/routeCrossings';
import { buildProfileInSteps, listProfileSamples } from '../../../domain/sideView/profile';
import { useAirspaceLibrary, useAirspaceRules } from '../../../hooks/useAirspace';
import { useElevations } from '../../../hooks/useElevations';
import { useTileRevision } from '../../../hooks/useRegions';
import { runSteps } from '../../../utils/runSteps';

// Until the pilot sets an altitude, the route is flown this far above its highest terrain.
const DEFAULT_CLEARANCE_M = 400;
const MIN_DEFAULT_ALTITUDE_M = 1500;
const ALTITUDE_STEP_M = 100;

function estimateCruiseAltitude(elevationsM) {
  const altitudeM = Math.max(MIN_DEFAULT_ALTITUDE_M, (max(elevationsM) ?? 0) + DEFAULT_CLEARANCE_M);
  return Math.ceil(altitudeM / ALTITUDE_STEP_M) * ALTITUDE_STEP_M;
}

function useFieldGaps(samples, altitudeM) {
  const { gliders, routePlanner } = useServices();
  const glider = gliders.getActiveGlider();
  const tileRevision = useTileRevision();
  const isEnabled = glider !== null && altitudeM !== null;
  const { data = null } = useQuery({
    queryKey: ['bookmarks', 'fieldGaps', samples, altitudeM, glider, tileRevision],
    queryFn: ({ signal }) => routePlanner.listFieldGaps(samples, { glider, altitudeM, signal }),
    enabled: isEnabled,
    gcTime: 0,
  });
  return data;
}

/**
 * Returns the `profile` along `points`, the altitudeM at which it is flown, and the `gaps` of
 * `listFieldGaps`. Each is null while it loads, and `gaps` also if the transport does not glide.
 */
export function useRouteProfile(points) {
  const { index } = useAirspaceLibrary();
  const rules = useAirspaceRules();
  const typedAltitudeM = useStore(useServices().savedXc.store, (values) => values.cruiseAltitudeM);
  const samples = useMemo(() => listProfileSamples(points), [points]);
  const elevationsM = useElevations(samples, { isCoarse: true });
  const profile = useMemo(() => {
    if (elevationsM === null) {
      return null;
    }
    const airspaces = listRouteCrossings(index, points).flatMap(
      ({ airspace }) => rules?.listActiveParts(airspace) ?? [],
    );
    const groundSamples = samples.map((sample, sampleIndex) => ({
      ...sample,
      elevationM: elevationsM[sampleIndex],
    }));
    return runSteps(buildProfileInSteps({ path: points, samples: groundSamples, airspaces }));
  }, [points, samples, elevationsM, index, rules]);
  const altitudeM = typedAltitudeM ?? (elevationsM && estimateCruiseAltitude(elevationsM));
  return { profile, altitudeM, typedAltitudeM, gaps: useFieldGaps(samples, altitudeM) };
}
