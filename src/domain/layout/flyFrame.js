import { insetRect } from './rects';

export const BUTTON_SIZE = 52;
export const CHIP_HEIGHT = 28;
export const CREDITS_ROW_HEIGHT = 30;
export const MIN_BAR_WIDTH = 304;

// A banner with a row of buttons: below its title, and below its title and message.
export const TITLE_BANNER_HEIGHT = 92;
export const FULL_BANNER_HEIGHT = 112;

const COMPACT_SIDE_LENGTH = 360;
const INSET_MARGIN = 4;

/**
 * Returns the geometry that depends only on the screen. Widgets are stored as fractions of meterArea,
 * which in portrait excludes the status chips and the button bar.
 */
export function calculateFlyFrame({ size, insets, isLandscape }) {
  const isCompact = Math.min(size.width, size.height) < COMPACT_SIDE_LENGTH;
  const margin = isCompact ? 8 : 12;
  const gap = isCompact ? 6 : 8;
  const margins = Object.fromEntries(
    Object.entries(insets).map(([side, inset]) => [side, Math.max(margin, inset + INSET_MARGIN)]),
  );
  const safeArea = insetRect({ x: 0, y: 0, ...size }, margins);
  const meterArea = isLandscape
    ? safeArea
    : insetRect(safeArea, { top: CHIP_HEIGHT + gap, bottom: BUTTON_SIZE + gap });
  return { size, isLandscape, gap, safeArea, meterArea };
}
