import { measureEnvelope } from '../../domain/glide/reachGrid';
import { calculateDistance } from '../../domain/geo/sphere';
import { clampNumber } from '../../utils/clampNumber';

// Tiles are decoded this far beyond the glide's range, so that they are ready before they are needed.
const LOOKAHEAD_M = 3000;
const MIN_FLYING_RADIUS_M = 12_000;
const MAX_RADIUS_M = 45_000;

// The tiles are chosen again after this change of position, or this climb.
const RELOAD_DISTANCE_M = 1000;
const RELOAD_CLIMB_M = 100;

function calculateRadius({ glide, phase }) {
  if (glide.origin === null) {
    return phase.isInFlight ? MIN_FLYING_RADIUS_M : LOOKAHEAD_M;
  }
  const radiusM = measureEnvelope(glide, 0).rangeM + LOOKAHEAD_M;
  return clampNumber(radiusM, MIN_FLYING_RADIUS_M, MAX_RADIUS_M);
}

/** Keeps the terrain within the pilot's reach, and on the way to the target, decoded. */
export function connectTerrainLoader({ live, terrain, regionCatalog }) {
  let loadedFrom = null;
  let isLoading = false;

  function isLoaded({ flightState: { fix }, navigation, glide }) {
    return (
      loadedFrom !== null &&
      loadedFrom.targetPoint === navigation.targetPoint &&
      loadedFrom.tileRevision === regionCatalog.store.getState().tileRevision &&
      loadedFrom.glider === glide.inputs.glider &&
      fix.gpsAltM - loadedFrom.fix.gpsAltM < RELOAD_CLIMB_M &&
      calculateDistance(loadedFrom.fix, fix) < RELOAD_DISTANCE_M
    );
  }

  const publishTerrain = () => live.addSample({ type: 'terrain' });

  function refreshTerrain() {
    const state = live.store.getState();
    const isDue = state.flightState.fix !== null && !isLoading && !isLoaded(state);
    return isDue ? loadTerrain(state) : null;
  }

  async function loadTerrain(state) {
    const { fix } = state.flightState;
    isLoading = true;
    try {
      await regionCatalog.loadRegions();
      const { targetPoint, target } = state.navigation;
      const { tileRevision } = regionCatalog.store.getState();
      const area = {
        radiusM: calculateRadius(state),
        target: state.glide.model === null ? null : target,
      };
      await terrain.retainTiles(fix, area, publishTerrain);
      loadedFrom = { fix, targetPoint, tileRevision, glider: state.glide.inputs.glider };
    } finally {
      isLoading = false;
    }
    await refreshTerrain();
  }

  live.addEventListener('fix', refreshTerrain);
  live.addEventListener('targetChange', refreshTerrain);
  regionCatalog.store.subscribe(({ tileRevision }, previous) => {
    if (tileRevision !== previous.tileRevision && loadedFrom !== null) {
      publishTerrain();
      live.runEffect(refreshTerrain);
    }
  });
}
