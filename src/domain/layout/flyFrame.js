import { greatest, sort } from 'd3-array';
import { calculateOverlapArea, getBottom, getRight, insetRect } from './rects';

export const BUTTON_SIZE = 52;
export const CREDITS_ROW_HEIGHT = 30;
export const MIN_BAR_WIDTH = 304;
const POSITION_RADIUS = 22;

const CHIP_HEIGHT = 28;
const MAX_BAR_WIDTH = 440;
const MAX_BANNER_WIDTH = 480;
const COMPACT_SIDE_LENGTH = 360;
const INSET_MARGIN = 4;

// The position is below the middle of the map, and lower still if a tall banner needs the space.
const POSITION_HEIGHT_FRACTION = 0.6;
const TALL_BANNER_HEIGHT = 124;

// A meter this close to an edge, or to a meter at the edge, moves the controls inwards.
const MAX_DOCKING_DISTANCE = 20;

// Five buttons side by side, and three above the credits.
const MIN_VIEWPORT_LENGTHS = { width: 292, height: 200 };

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
  const meterArea = isLandscape ? safeArea : excludeBars(safeArea, gap);
  return { size, isLandscape, gap, safeArea, meterArea };
}

function excludeBars(rect, gap) {
  return insetRect(rect, { top: CHIP_HEIGHT + gap, bottom: BUTTON_SIZE + gap });
}

export function calculateColumnHeight(buttonCount, gap) {
  return buttonCount * (BUTTON_SIZE + gap) - gap;
}

/** Returns the part of the meter area between the meters that are docked at its two ends. */
function calculateViewport({ meterArea, isLandscape, gap }, widgets) {
  const [axis, length] = isLandscape ? ['x', 'width'] : ['y', 'height'];
  const spans = widgets
    // In landscape the scale is on the map beside a column of meters, and is no part of that column.
    .filter(({ type }) => !isLandscape || type !== 'scale')
    .map(({ rect }) => ({ start: rect[axis] - gap, end: rect[axis] + rect[length] + gap }));
  let start = meterArea[axis];
  let end = start + meterArea[length];
  const minLength = MIN_VIEWPORT_LENGTHS[length];
  // Outermost first, so that an inner row at one end never takes the space of the other end's row.
  const sortedSpans = sort(spans, (span) => Math.min(span.start - start, end - span.end));
  for (const span of sortedSpans) {
    if (span.start + gap - start <= MAX_DOCKING_DISTANCE && end - span.end >= minLength) {
      start = Math.max(start, span.end);
    } else if (end - span.end + gap <= MAX_DOCKING_DISTANCE && span.start - start >= minLength) {
      end = Math.min(end, span.start);
    }
  }
  return { ...meterArea, [axis]: start, [length]: end - start };
}

/** Returns the rects of everything but the meters, in the space that `widgets` leave free. */
export function calculateControlRects(frame, widgets) {
  const { isLandscape, gap, safeArea } = frame;
  const viewport = calculateViewport(frame, widgets);
  const barArea = isLandscape ? viewport : safeArea;
  const mapArea = isLandscape ? excludeBars(viewport, gap) : viewport;
  const columnWidth = BUTTON_SIZE + gap;
  const barWidth = Math.min(barArea.width, MAX_BAR_WIDTH);

  const creditsTop = getBottom(mapArea) - CREDITS_ROW_HEIGHT;
  const isColumnBesideCredits =
    mapArea.width - columnWidth > MIN_BAR_WIDTH + gap ||
    creditsTop - viewport.y < calculateColumnHeight(3, gap);
  const columnBottom = isColumnBesideCredits ? getBottom(mapArea) : creditsTop;

  const openHeight = creditsTop - mapArea.y;
  const bannerHeight = Math.min(
    Math.max(openHeight * POSITION_HEIGHT_FRACTION - POSITION_RADIUS, TALL_BANNER_HEIGHT),
    openHeight - 2 * POSITION_RADIUS,
  );

  return {
    chips: {
      ...insetRect(barArea, { right: isLandscape ? columnWidth : 0 }),
      height: CHIP_HEIGHT,
    },
    banners: {
      ...mapArea,
      width: Math.min(mapArea.width - columnWidth, MAX_BANNER_WIDTH),
      height: bannerHeight,
    },
    buttonColumn: {
      x: getRight(viewport) - BUTTON_SIZE,
      y: viewport.y,
      width: BUTTON_SIZE,
      height: columnBottom - viewport.y,
    },
    position: {
      x: mapArea.x + mapArea.width / 2 - POSITION_RADIUS,
      y: mapArea.y + bannerHeight,
      width: 2 * POSITION_RADIUS,
      height: 2 * POSITION_RADIUS,
    },
    credits: insetRect(mapArea, {
      top: openHeight,
      right: isColumnBesideCredits ? columnWidth : 0,
    }),
    buttonBar: {
      x: barArea.x + (barArea.width - barWidth) / 2,
      y: getBottom(barArea) - BUTTON_SIZE,
      width: barWidth,
      height: BUTTON_SIZE,
    },
  };
}

/** Returns the position's rect, centered in the map beside meterRect if the two are level. */
export function centerPositionBesideMeter({ position, credits, buttonColumn }, meterRect) {
  const mapRow = { ...position, x: credits.x, width: buttonColumn.x - credits.x };
  const freeSpans = [
    { start: mapRow.x, end: meterRect.x },
    { start: getRight(meterRect), end: getRight(mapRow) },
  ];
  const { start, end } = greatest(freeSpans, (span) => span.end - span.start);
  if (calculateOverlapArea(mapRow, meterRect) === 0 || end - start < position.width) {
    return position;
  }
  return { ...position, x: (start + end - position.width) / 2 };
}
