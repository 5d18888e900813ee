import { DEFAULT_LAYOUTS } from '../../config/defaultLayouts';
import { clampNumber } from '../../utils/clampNumber';
import {
  calculateColumnHeight,
  calculateControlRects,
  CREDITS_ROW_HEIGHT,
  MIN_BAR_WIDTH,
} from './flyFrame';
import { getBottom, getRight, insetRect, sliceColumn } from './rects';

const MIN_THERMAL_SIDE = 104;
const MAX_THERMAL_SIDE = 260;

// Each length is a fraction of the meter area, within limits in points.
const TOP_ROW_HEIGHT = { fraction: 0.165, min: 64, max: 136 };
const ROW_HEIGHT = { fraction: 0.126, min: 52, max: 104 };
const COLUMNS_WIDTH = { fraction: 0.43, min: 210, max: 440 };
const BOTTOM_LEFT_HEIGHT = { fraction: 0.4, min: MIN_THERMAL_SIDE, max: MAX_THERMAL_SIDE };

const LEFT_COLUMN_FRACTION = 0.575;
const MAX_HEIGHT_TO_WIDTH_RATIO = 0.65;
const MIN_WIDE_AREA_WIDTH = 600;
const MIN_METER_WIDTH = 88;
const SCALE_SIZE = { width: 104, height: 32 };
const SHORT_BANNER_HEIGHT = 72;

function scaleLength(areaLength, { fraction, min, max }) {
  return Math.round(clampNumber(areaLength * fraction, min, max));
}

function buildRow(types, rect, gap) {
  return types.map((type, index) => ({ type, rect: sliceColumn(rect, index, types.length, gap) }));
}

function buildColumn(types, rect, gap) {
  const maxHeight = Math.max(ROW_HEIGHT.min, rect.width * MAX_HEIGHT_TO_WIDTH_RATIO);
  const height = Math.min((rect.height + gap) / types.length - gap, maxHeight);
  return types.map((type, index) => ({
    type,
    rect: { ...rect, y: rect.y + index * (height + gap), height },
  }));
}

function buildBottomRows(types, { meterArea, gap }, maxTotalHeight) {
  const preferredHeight = scaleLength(meterArea.height, ROW_HEIGHT);
  const fittingHeight = Math.floor(Math.min(preferredHeight, maxTotalHeight / 2 - gap));
  const height = Math.max(fittingHeight, ROW_HEIGHT.min);
  const lastRow = { ...meterArea, y: getBottom(meterArea) - height, height };
  if (fittingHeight < ROW_HEIGHT.min) {
    return [
      { type: types[0], rect: { ...lastRow, width: MIN_METER_WIDTH } },
      { type: 'target', rect: insetRect(lastRow, { left: MIN_METER_WIDTH + gap }) },
    ];
  }
  return [
    ...buildRow(types, { ...lastRow, y: lastRow.y - height - gap }, gap),
    { type: 'target', rect: lastRow },
  ];
}

/** The assistant is left of the position, above the scale and below a one-line banner. */
function buildPortraitThermalWidget(rows, frame) {
  const { banners, credits, position } = calculateControlRects(frame, rows);
  const bottom = credits.y - SCALE_SIZE.height;
  const fittingSide = Math.min(position.x - credits.x, bottom - banners.y - SHORT_BANNER_HEIGHT);
  const side = clampNumber(fittingSide - frame.gap, MIN_THERMAL_SIDE, MAX_THERMAL_SIDE);
  return { type: 'thermal', rect: { x: credits.x, y: bottom - side, width: side, height: side } };
}

function buildPortraitWidgets({ top, bottom, wide, hasThermalAssistant }, frame) {
  const { meterArea, gap } = frame;
  const isWide = meterArea.width >= MIN_WIDE_AREA_WIDTH;
  const topHeight = scaleLength(meterArea.height, TOP_ROW_HEIGHT);
  const minMapHeight = calculateColumnHeight(4, gap) + CREDITS_ROW_HEIGHT;
  const bottomRows = buildBottomRows(
    isWide ? [...bottom, ...wide.bottom] : bottom,
    frame,
    meterArea.height - topHeight - gap - minMapHeight,
  );
  const rows = [
    ...buildRow(isWide ? [...top, ...wide.top] : top, { ...meterArea, height: topHeight }, gap),
    ...bottomRows,
  ];
  return hasThermalAssistant ? [...rows, buildPortraitThermalWidget(rows, frame)] : rows;
}

function buildLandscapeWidgets({ left, bottomLeft, right }, { meterArea, gap }) {
  const maxTotalWidth = meterArea.width - MIN_BAR_WIDTH - 2 * gap;
  const totalWidth = Math.min(scaleLength(meterArea.width, COLUMNS_WIDTH), maxTotalWidth);
  const leftWidth = Math.round(totalWidth * LEFT_COLUMN_FRACTION);
  const rightWidth = totalWidth - leftWidth;
  const height = Math.min(scaleLength(meterArea.height, BOTTOM_LEFT_HEIGHT), leftWidth);
  const leftRect = insetRect({ ...meterArea, width: leftWidth }, { bottom: height + gap });
  const rightRect = { ...meterArea, x: getRight(meterArea) - rightWidth, width: rightWidth };
  const leftColumn = buildColumn(left, leftRect, gap);
  return [
    ...leftColumn,
    { type: bottomLeft, rect: { ...leftRect, y: getBottom(leftColumn.at(-1).rect) + gap, height } },
    ...buildColumn(right, rightRect, gap),
  ];
}

/** Returns the widgets `{ id, type, fallbackTypes, rect }` of a default layout, sized for `frame`. */
export function buildDefaultWidgets(layoutKey, frame) {
  const layout = DEFAULT_LAYOUTS[layoutKey];
  const buildWidgets = frame.isLandscape ? buildLandscapeWidgets : buildPortraitWidgets;
  const widgets = buildWidgets(layout, frame);
  const { credits } = calculateControlRects(frame, widgets);
  const scaleRect = { x: credits.x, y: credits.y - SCALE_SIZE.height, ...SCALE_SIZE };
  return [...widgets, { type: 'scale', rect: scaleRect }].map(({ type, rect }) => ({
    id: type,
    type,
    fallbackTypes: layout.fallbacks[type],
    rect,
  }));
}
