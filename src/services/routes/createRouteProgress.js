import { createStore } from 'zustand/vanilla';
import { advanceTargetIndex, isAtPoint } from '../../domain/route/pointAdvance';
import { clampNumber } from '../../utils/clampNumber';

/** The active route and the index of its target, which is `points.length` when it is finished. */
export function createRouteProgress({ messages, routeRepository }) {
  const store = createStore(() => ({ activeRoute: null, targetIndex: 0 }));
  let previousFix = null;
  let pendingLoadCount = 0;

  // Without this, Previous would be undone by the next fix while the pilot is still at that point.
  let isWaitingForExit = false;

  async function loadActiveRoute() {
    pendingLoadCount += 1;
    try {
      const activeRoute = await routeRepository.getActiveRoute();
      store.setState({ activeRoute, targetIndex: activeRoute?.targetIndex ?? 0 });
      isWaitingForExit = false;
    } finally {
      pendingLoadCount -= 1;
    }
  }

  function setTargetIndex(index) {
    const { activeRoute, targetIndex: currentIndex } = store.getState();
    // During a load, the index would refer to points that have just been replaced.
    if (activeRoute === null || pendingLoadCount > 0) {
      return;
    }
    const targetIndex = clampNumber(index, 0, activeRoute.points.length);
    if (targetIndex !== currentIndex) {
      store.setState({ targetIndex });
      routeRepository.saveTargetIndex(activeRoute.id, targetIndex).catch(messages.showError);
    }
  }

  function selectPoint(index) {
    isWaitingForExit = index < store.getState().targetIndex;
    setTargetIndex(index);
  }

  function restartRoute() {
    isWaitingForExit = false;
    previousFix = null;
    setTargetIndex(0);
  }

  /** Returns whether the pilot has reached the target. */
  function applyFix(fix) {
    const { activeRoute, targetIndex } = store.getState();
    const targetPoint = activeRoute?.points[targetIndex];
    const segmentStart = previousFix;
    previousFix = fix;
    if (!targetPoint) {
      return false;
    }
    if (isWaitingForExit) {
      isWaitingForExit = isAtPoint(fix, targetPoint);
      return false;
    }
    setTargetIndex(advanceTargetIndex(activeRoute.points, targetIndex, segmentStart, fix));
    return store.getState().targetIndex > targetIndex;
  }

  return { store, loadActiveRoute, selectPoint, restartRoute, applyFix };
}
