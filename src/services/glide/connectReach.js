import { calculateDistance } from '../../domain/geo/sphere';
import { isBehindTerrain } from '../../domain/glide/arrival';
import { calculateReach } from '../../domain/glide/reach';
import { buildReachOutline } from '../../domain/glide/reachOutline';
import { createSlowJob } from '../live/createSlowJob';

/** The pages of the Fly screen whose map shows the reach. */
export const REACH_PAGE_KINDS = ['glide', 'hike'];

const SHOWN_INTERVAL_MILLIS = 4000;
const HIDDEN_INTERVAL_MILLIS = 10_000;

// A pilot who has moved less than this, as at launch, keeps the same reach.
const MIN_DISTANCE_M = 25;
const MIN_ALTITUDE_CHANGE_M = 5;

function* calculateReachSample(glide, isShown) {
  const reach = yield* calculateReach(glide);
  const reachOutline = reach !== null && isShown ? yield* buildReachOutline(reach) : null;
  return { reach, reachOutline };
}

/** Recalculates the reach while the map shows it, or a meter or the last exit needs a detour. */
export function connectReach({ platform, live, flyDisplay }) {
  const job = createSlowJob({ platform, live }, 'reach');
  let lastRun = null;

  function selectDemand({ glide, landingFields, lastExit }) {
    const { isVisible, pageKind } = flyDisplay.store.getState();
    const isShown = isVisible && REACH_PAGE_KINDS.includes(pageKind);
    const arrivals = [glide.arrival, ...landingFields.fields.map(({ arrival }) => arrival)];
    const isNeeded = isShown || (isVisible ? arrivals.some(isBehindTerrain) : lastExit.needsReach);
    return {
      isShown,
      isNeeded: isNeeded && glide.origin !== null,
      intervalMillis: isShown ? SHOWN_INTERVAL_MILLIS : HIDDEN_INTERVAL_MILLIS,
    };
  }

  function hasChanged({ model, origin, terrainRevision }) {
    const previous = lastRun.glide;
    return (
      model !== previous.model ||
      terrainRevision !== previous.terrainRevision ||
      Math.abs(origin.altitudeM - previous.origin.altitudeM) >= MIN_ALTITUDE_CHANGE_M ||
      calculateDistance(origin, previous.origin) >= MIN_DISTANCE_M
    );
  }

  function isDue(glide, { isShown, intervalMillis }) {
    if (lastRun === null || (isShown && !lastRun.isShown)) {
      return true;
    }
    // The first terrain under the pilot gives a reach without waiting for the interval.
    const hasWaited = Math.abs(platform.clock.getTime() - lastRun.t) >= intervalMillis;
    const hasFirstTerrain =
      glide.reach === null && glide.terrainRevision !== lastRun.glide.terrainRevision;
    return !job.isRunning() && (hasWaited || hasFirstTerrain) && hasChanged(glide);
  }

  function updateReach() {
    const state = live.store.getState();
    const { glide } = state;
    const demand = selectDemand(state);
    if (!demand.isNeeded) {
      job.cancelJob();
      lastRun = null;
      if (glide.reach !== null) {
        live.addSample({ type: 'reach', result: null });
      }
    } else if (isDue(glide, demand)) {
      lastRun = { glide, isShown: demand.isShown, t: platform.clock.getTime() };
      live.runEffect(() => job.startJob(calculateReachSample(glide, demand.isShown)));
    }
  }

  live.addEventListener('glideChange', updateReach);
  flyDisplay.store.subscribe(() => live.runEffect(updateReach));
}
