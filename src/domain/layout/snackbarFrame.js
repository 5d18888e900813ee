import { clampNumber } from '../../utils/clampNumber';

const MARGIN = 12;
const MIN_WIDTH = 240;
const MAX_WIDTH = 480;

// The buttons of an empty state begin this far left of the window's middle.
const CENTER_CLEARANCE = 48;
const SIDE_PANEL_WIDTH = 380;

// Above the tab bar and Fly's button bar, or above a screen's action buttons.
const PORTRAIT_OFFSET = 132;
const LANDSCAPE_FLY_OFFSET = 117;
const LANDSCAPE_TAB_OFFSET = 57;

function getLandscapeOffset(hasTabBar, isOnFly) {
  if (isOnFly) {
    return LANDSCAPE_FLY_OFFSET;
  }
  return hasTabBar ? LANDSCAPE_TAB_OFFSET : MARGIN;
}

/**
 * Returns the snackbar's `{ left, bottom, width }` in the window. In landscape it is at the left,
 * because side panels, empty states, rows and dialogs have their main action at the right.
 */
export function calculateSnackbarFrame({ windowSize, insets, isLandscape, hasTabBar, isOnFly }) {
  if (!isLandscape) {
    const width = Math.min(windowSize.width - 2 * MARGIN, MAX_WIDTH);
    return { left: (windowSize.width - width) / 2, bottom: insets.bottom + PORTRAIT_OFFSET, width };
  }
  const left = insets.left + MARGIN;
  const rightEdge = Math.min(
    windowSize.width - insets.right - SIDE_PANEL_WIDTH - MARGIN,
    windowSize.width / 2 - CENTER_CLEARANCE,
  );
  return {
    left,
    bottom: insets.bottom + getLandscapeOffset(hasTabBar, isOnFly),
    width: clampNumber(rightEdge - left, MIN_WIDTH, MAX_WIDTH),
  };
}
