import { STANDARD_PAGES } from '../../config/standardPages';
import { clampNumber } from '../../utils/clampNumber';
import { calculateControlRects } from './controlRects';
import {
  BUTTON_SIZE,
  CHIP_HEIGHT,
  CREDITS_ROW_HEIGHT,
  FULL_BANNER_HEIGHT,
  MIN_BAR_WIDTH,
  TITLE_BANNER_HEIGHT,
} from './flyFrame';
import {
  calculateStackHeight,
  divideLength,
  omitExcessRows,
  resolveRow,
  stackRows,
} from './meterRows';
import { calculateOverlapArea, getBottom, insetRect } from './rects';

// Each height is a fraction of the meter area's longer side, within limits in points.
const ROW_HEIGHTS = {
  main: { fraction: 0.13, min: 60, max: 136 },
  value: { fraction: 0.091, min: 52, max: 96 },
  graph: { fraction: 0.13, min: 56, max: 160 },
  card: { fraction: 0.165, min: 84, max: 140 },
  assistant: { fraction: 0.39, min: 130, max: 400 },
};

const PANEL_WIDTH = { fraction: 0.425, min: MIN_BAR_WIDTH, max: 420 };
const WIDE_PANEL_WIDTH = { fraction: 0.55, min: 424, max: 620 };

// The rows of a panel grow to fill it, up to this multiple of their usual height.
const MAX_PANEL_ROW_SCALE = 1.4;
const MIN_MAP_WIDTH = MIN_BAR_WIDTH;
const MIN_TABLET_WIDTH = 600;
const SCALE_SIZE = { width: 104, height: 32 };

// Each map has a banner with a row of buttons above the position and the credits.
const SMALL_MAP_HEIGHT = TITLE_BANNER_HEIGHT + BUTTON_SIZE + CREDITS_ROW_HEIGHT;
const LANDSCAPE_MAP_HEIGHT = FULL_BANNER_HEIGHT + BUTTON_SIZE + CREDITS_ROW_HEIGHT;

function scaleLength(areaLength, { fraction, min, max }) {
  return Math.round(clampNumber(areaLength * fraction, min, max));
}

/** Returns the rows that fit `area`, each with a `height` of at most maxScale times its usual one. */
function fitRows(rows, area, { frame: { meterArea, gap, isLandscape }, meters, maxScale = 1 }) {
  const isTablet = !isLandscape && area.width >= MIN_TABLET_WIDTH;
  const resolvedRows = rows
    .map((row) => resolveRow(row, { width: area.width, gap, meters, isTablet }))
    .map((row) => ({ ...row, legibleHeight: Math.max(row.minHeight, ROW_HEIGHTS[row.size].min) }));
  const fittingRows = omitExcessRows(resolvedRows, area.height, gap);
  const parts = fittingRows.map(({ size, minHeight }) => ({
    weight: scaleLength(Math.max(meterArea.width, meterArea.height), ROW_HEIGHTS[size]),
    minLength: minHeight,
  }));
  return divideLength(area.height, parts, gap).map((height, index) => {
    const { weight, minLength } = parts[index];
    const maxHeight = Math.max(minLength, maxScale * weight);
    return { ...fittingRows[index], height: Math.floor(Math.min(height, maxHeight)) };
  });
}

function stackAtBottom(rows, area, gap) {
  return stackRows(rows, { ...area, y: getBottom(area) - calculateStackHeight(rows, gap) }, gap);
}

function buildPortraitWidgets(page, frame, meters) {
  const { meterArea, gap } = frame;
  // The compass and the two zoom buttons, above the credits.
  const fullMapHeight = 3 * BUTTON_SIZE + 2 * gap + CREDITS_ROW_HEIGHT;
  const mapHeight = page.hasSmallMap ? SMALL_MAP_HEIGHT : fullMapHeight;
  const rowArea = insetRect(meterArea, { bottom: mapHeight + gap });
  const rows = fitRows(page.rows, rowArea, { frame, meters });
  return [
    ...stackRows(
      rows.filter(({ isAtTop }) => isAtTop),
      meterArea,
      gap,
    ),
    ...stackAtBottom(
      rows.filter(({ isAtTop }) => !isAtTop),
      meterArea,
      gap,
    ),
  ];
}

/** The button bar is at the bottom of a panel that is wide enough, which leaves the map clear. */
function buildLandscapeWidgets(page, frame, meters) {
  const { meterArea, gap } = frame;
  const maxPanelWidth = meterArea.width - MIN_MAP_WIDTH - gap;
  const isWide = 'wideRows' in page && maxPanelWidth >= WIDE_PANEL_WIDTH.min;
  const rows = isWide ? page.wideRows : (page.landscapeRows ?? page.rows);
  const preferredWidth = scaleLength(meterArea.width, isWide ? WIDE_PANEL_WIDTH : PANEL_WIDTH);
  const width = Math.min(preferredWidth, maxPanelWidth);
  const options = { frame, meters, maxScale: MAX_PANEL_ROW_SCALE };
  if (width < MIN_BAR_WIDTH) {
    const panel = { ...meterArea, width };
    return stackRows(fitRows(rows, panel, options), panel, gap);
  }

  const panel = insetRect({ ...meterArea, width }, { bottom: BUTTON_SIZE + gap });
  const footerArea = insetRect(meterArea, {
    left: width + gap,
    top: CHIP_HEIGHT + LANDSCAPE_MAP_HEIGHT + 2 * gap,
  });
  const panelRows = rows.filter(({ isBelowMap }) => !isBelowMap);
  const footerRows = rows.filter(({ isBelowMap }) => isBelowMap);
  return [
    ...stackRows(fitRows(panelRows, panel, options), panel, gap),
    ...stackAtBottom(fitRows(footerRows, footerArea, { frame, meters }), footerArea, gap),
  ];
}

/** Returns the map scale above the credits, or nothing if it would be covered there. */
function buildScaleWidgets(widgets, frame) {
  const { credits, banners, position } = calculateControlRects(frame, widgets);
  const rect = { x: credits.x, y: credits.y - SCALE_SIZE.height, ...SCALE_SIZE };
  const isCovered = [banners, position].some(
    (otherRect) => calculateOverlapArea(rect, otherRect) > 0,
  );
  return isCovered ? [] : [{ type: 'scale', rect }];
}

/**
 * Returns the widgets `{ id, type, rect }` of a standard page, sized for `frame`. `meters` has the
 * `minSize` of each meter type.
 */
export function buildStandardWidgets(pageKind, frame, meters) {
  const page = STANDARD_PAGES[pageKind];
  const buildWidgets = frame.isLandscape ? buildLandscapeWidgets : buildPortraitWidgets;
  const widgets = buildWidgets(page, frame, meters);
  const scaleWidgets = page.hasSmallMap ? [] : buildScaleWidgets(widgets, frame);
  return [...widgets, ...scaleWidgets].map(({ type, rect }) => ({ id: type, type, rect }));
}
