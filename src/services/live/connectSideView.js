import { buildSideViewInSteps } from '../../domain/sideView/sideView';
import { createSlowJob } from './createSlowJob';

const REFRESH_INTERVAL_MILLIS = 2000;

/** Keeps the side view current while a page shows it. */
export function connectSideView({ platform, live, terrain, flyDisplay }) {
  const job = createSlowJob({ platform, live }, 'sideView');
  let lastBuild = null;

  function isShown() {
    const { isVisible, meterTypes } = flyDisplay.store.getState();
    return isVisible && meterTypes.includes('sideView');
  }

  function refreshSideView() {
    const state = live.store.getState();
    const { glide, flightState, soaring, navigation } = state;
    if (!isShown() || glide.model === null || glide.origin === null) {
      return;
    }
    const time = platform.clock.getMonotonicTime();
    const status = glide.arrival?.status;
    const isCurrent =
      state.sideView !== null &&
      lastBuild.status === status &&
      lastBuild.terrainRevision === glide.terrainRevision &&
      lastBuild.targetPoint === navigation.targetPoint &&
      time - lastBuild.time < REFRESH_INTERVAL_MILLIS;
    if (isCurrent || job.isRunning()) {
      return;
    }
    // While circling, the view keeps the direction in which the pilot arrived.
    const heldCourseDeg = soaring.isCircling ? lastBuild?.courseDeg : null;
    const courseDeg = heldCourseDeg ?? flightState.courseDeg ?? 0;
    lastBuild = {
      time,
      status,
      terrainRevision: glide.terrainRevision,
      targetPoint: navigation.targetPoint,
      courseDeg,
    };
    live.runEffect(() => buildSideView(state, courseDeg));
  }

  async function buildSideView(state, courseDeg) {
    await job.startJob(
      buildSideViewInSteps(state, { courseDeg, getElevation: terrain.getElevation }),
    );
    // The arrival can have changed meanwhile.
    if (live.store.getState().glide !== state.glide) {
      refreshSideView();
    }
  }

  live.addEventListener('glideChange', refreshSideView);
  flyDisplay.store.subscribe(() => {
    // A view that was hidden would otherwise return with the terrain of another position.
    if (!isShown() && live.store.getState().sideView !== null) {
      job.cancelJob();
      live.addSample({ type: 'sideView', result: null });
    }
    live.runEffect(refreshSideView);
  });
}
