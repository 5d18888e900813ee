import { greatest } from 'd3-array';
import { BUTTON_SIZE, CHIP_HEIGHT, CREDITS_ROW_HEIGHT, MIN_BAR_WIDTH } from './flyFrame';
import { calculateMapViewport } from './mapViewport';
import { calculateOverlapArea, getBottom, getRight, insetRect } from './rects';

const POSITION_RADIUS = 22;
const MAX_BAR_WIDTH = 440;
const MAX_BANNER_WIDTH = 480;

// The position is below the middle of the map, and lower still if a tall banner needs the space.
const POSITION_HEIGHT_FRACTION = 0.6;
const TALL_BANNER_HEIGHT = 124;

// Stored fractions do not restore a rect exactly.
const LENGTH_TOLERANCE = 0.5;

function placeBarAtBottom(area) {
  const width = Math.min(area.width, MAX_BAR_WIDTH);
  const x = area.x + (area.width - width) / 2;
  return { x, y: getBottom(area) - BUTTON_SIZE, width, height: BUTTON_SIZE };
}

/** Returns the bar's rect below the meters at the left of a landscape screen, if that is free. */
function findPanelBar({ safeArea, gap }, viewport, widgets) {
  const rect = placeBarAtBottom({ ...safeArea, width: viewport.x - gap - safeArea.x });
  const isFree = widgets.every((widget) => calculateOverlapArea(widget.rect, rect) === 0);
  return isFree && rect.width >= MIN_BAR_WIDTH - LENGTH_TOLERANCE ? rect : null;
}

/** Returns the rects of the chips, the button bar, the map below the chips and its right-hand edge. */
function divideScreen(frame, widgets) {
  const { isLandscape, gap, safeArea } = frame;
  const viewport = calculateMapViewport(frame, widgets);
  if (!isLandscape) {
    const chips = { ...safeArea, height: CHIP_HEIGHT };
    return {
      chips,
      buttonBar: placeBarAtBottom(safeArea),
      mapArea: viewport,
      columnTop: viewport.y,
    };
  }
  const panelBar = findPanelBar(frame, viewport, widgets);
  const bottom = panelBar === null ? BUTTON_SIZE + gap : 0;
  return {
    chips: { ...viewport, width: viewport.width - BUTTON_SIZE - gap, height: CHIP_HEIGHT },
    buttonBar: panelBar ?? placeBarAtBottom(viewport),
    mapArea: insetRect(viewport, { top: CHIP_HEIGHT + gap, bottom }),
    columnTop: viewport.y,
  };
}

function countButtonSlots(height, gap) {
  return Math.floor((height + gap + LENGTH_TOLERANCE) / (BUTTON_SIZE + gap));
}

/**
 * Places the map's buttons along `column`. extraButton is the menu, or in the air Follow. A map that
 * is too short for zoomButtons still zooms by a pinch.
 */
function placeMapButtons(column, gap) {
  const step = BUTTON_SIZE + gap;
  const slotCount = countButtonSlots(column.height, gap);
  const compassButton = { ...column, height: BUTTON_SIZE };
  const lastSlot = { ...compassButton, y: getBottom(column) - BUTTON_SIZE };
  const zoomButtons = { ...lastSlot, y: lastSlot.y - step, height: step + BUTTON_SIZE };
  const sideSlot = { ...lastSlot, x: column.x - step };
  const secondSlot = { ...compassButton, y: column.y + step };
  if (slotCount < 3) {
    return { compassButton, extraButton: secondSlot, sideViewButton: sideSlot };
  }
  return slotCount === 3
    ? {
        compassButton,
        zoomButtons,
        extraButton: sideSlot,
        sideViewButton: { ...sideSlot, x: sideSlot.x - step },
      }
    : { compassButton, zoomButtons, extraButton: secondSlot, sideViewButton: sideSlot };
}

/** Returns the rects of everything but the meters, in the space that `widgets` leave free. */
export function calculateControlRects(frame, widgets) {
  const { gap } = frame;
  const { chips, buttonBar, mapArea, columnTop } = divideScreen(frame, widgets);
  const columnWidth = BUTTON_SIZE + gap;
  const creditsTop = getBottom(mapArea) - CREDITS_ROW_HEIGHT;
  const openHeight = creditsTop - mapArea.y;
  const bannerHeight = Math.min(
    Math.max(openHeight * POSITION_HEIGHT_FRACTION - POSITION_RADIUS, TALL_BANNER_HEIGHT),
    openHeight - BUTTON_SIZE,
  );
  const column = {
    x: getRight(mapArea) - BUTTON_SIZE,
    y: columnTop,
    width: BUTTON_SIZE,
    height: creditsTop - columnTop,
  };

  return {
    chips,
    buttonBar,
    ...placeMapButtons(column, gap),
    banners: {
      ...mapArea,
      width: Math.min(mapArea.width - columnWidth, MAX_BANNER_WIDTH),
      height: bannerHeight,
    },
    position: {
      x: mapArea.x + mapArea.width / 2 - POSITION_RADIUS,
      y: mapArea.y + bannerHeight,
      width: 2 * POSITION_RADIUS,
      height: 2 * POSITION_RADIUS,
    },
    credits: insetRect(mapArea, { top: openHeight }),
  };
}

function centerPositionBeside({ position, credits, compassButton }, meterRect) {
  const mapRow = { ...position, x: credits.x, width: compassButton.x - credits.x };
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

/** Moves the position beside, and ends the banners above, a meter that floats on the map. */
export function avoidFloatingMeter(controlRects, meterRect) {
  const { banners } = controlRects;
  const isUnderBanners = calculateOverlapArea(banners, meterRect) > 0;
  return {
    ...controlRects,
    position: centerPositionBeside(controlRects, meterRect),
    banners: isUnderBanners
      ? { ...banners, height: Math.max(0, meterRect.y - banners.y) }
      : banners,
  };
}
