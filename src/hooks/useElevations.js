import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTileRevision } from './useRegions';

/**
 * Returns the ground elevation in meters under each position, with null where no terrain is saved.
 * Returns null while loading. `positions` must keep its identity between renders. isCoarse is that
 * of `terrain.loadElevations`.
 */
export function useElevations(positions, { isCoarse = false } = {}) {
  const { terrain } = useServices();
  const tileRevision = useTileRevision();
  const [result, setResult] = useState(null);

  // This is not a query, because a query key would serialize every position on each render.
  useEffect(() => {
    let isCurrent = true;
    terrain
      .loadElevations(positions, { isCoarse })
      .catch(() => positions.map(() => null))
      .then((elevationsM) => isCurrent && setResult({ positions, elevationsM }));
    return () => {
      isCurrent = false;
    };
  }, [terrain, positions, isCoarse, tileRevision]);

  return result?.positions === positions ? result.elevationsM : null;
}
