import { cross, sort, sum } from 'd3-array';
import { calculateOverlapArea, clampRect, getBottom, getCenter, getRight } from './rects';
import { arrangeLayout } from './resolveLayout';
import { centerRect } from './widgetEditing';

// Where there is room, a new widget is this much wider and higher than its minimum.
const EXTRA_SIZE = { width: 24, height: 8 };

// A banner with one button. In less space it would grow upwards, over the meters.
const MIN_BANNER_HEIGHT = 68;

// In square points. Stored fractions do not restore a rect exactly.
const AREA_TOLERANCE = 1;

function listSizes(minSize) {
  const width = minSize.width + EXTRA_SIZE.width;
  const height = minSize.height + EXTRA_SIZE.height;
  return [{ width, height }, minSize];
}

/** Returns the rects of `size` at the edges of the meter area and beside `widgets`, row by row. */
function listAdjacentRects(size, widgets, { meterArea, gap }) {
  const rects = widgets.map(({ rect }) => rect);
  const xs = rects.flatMap((rect) => [getRight(rect) + gap, rect.x - gap - size.width]);
  const ys = rects.flatMap((rect) => [rect.y, getBottom(rect) + gap, rect.y - gap - size.height]);
  return cross(
    sort(new Set([meterArea.y, ...ys, getBottom(meterArea)])),
    sort(new Set([meterArea.x, ...xs, getRight(meterArea)])),
    (y, x) => clampRect({ x, y, ...size }, meterArea),
  );
}

/** The credits and the button bar can move a widget, so the overlap is measured after that. */
function coversWidgets(rect, widgets, frame) {
  const overlapsWidgets = (newRect, others) =>
    others.some((widget) => calculateOverlapArea(newRect, widget.rect) > AREA_TOLERANCE);
  if (overlapsWidgets(rect, widgets)) {
    return true;
  }
  const [newWidget, ...others] = arrangeLayout([{ rect }, ...widgets], frame).widgets;
  return overlapsWidgets(newWidget.rect, others);
}

/** Returns the banners' height, and the area of `widgets` that the controls and the position cover. */
function measureControls(widgets, frame) {
  const layout = arrangeLayout(widgets, frame);
  const { sideViewButton, ...controlRects } = layout.controlRects;
  // The scale is small, and easily moved.
  const meterRects = layout.widgets.filter(({ type }) => type !== 'scale').map(({ rect }) => rect);
  return {
    bannerHeight: controlRects.banners.height,
    coveredArea: sum(cross(meterRects, Object.values(controlRects), calculateOverlapArea)),
  };
}

/**
 * Returns the topmost, leftmost rect for a meter of minSize that covers none of `widgets` and puts no
 * meter under a banner or button, or null if there is none.
 */
export function findFreeRect(minSize, widgets, frame) {
  const before = measureControls(widgets, frame);
  function leavesRoomForControls(rect) {
    const after = measureControls([...widgets, { rect }], frame);
    return (
      after.coveredArea <= before.coveredArea + AREA_TOLERANCE &&
      after.bannerHeight >= Math.min(before.bannerHeight, MIN_BANNER_HEIGHT)
    );
  }
  const candidates = listSizes(minSize).flatMap((size) => listAdjacentRects(size, widgets, frame));
  return (
    candidates.find(
      (rect) => !coversWidgets(rect, widgets, frame) && leavesRoomForControls(rect),
    ) ?? null
  );
}

/** Returns the rect nearest to `point` for a meter of minSize that covers none of `widgets`, or null. */
export function findFreeRectNear(point, minSize, widgets, frame) {
  function calculateOffset(rect) {
    const { x, y } = getCenter(rect);
    return Math.hypot(x - point.x, y - point.y);
  }
  const candidates = listSizes(minSize).flatMap((size) => {
    const centeredRect = centerRect(size, point, frame.meterArea);
    const shiftedRects = listAdjacentRects(size, widgets, frame).flatMap((rect) => [
      rect,
      { ...centeredRect, x: rect.x },
      { ...centeredRect, y: rect.y },
    ]);
    return [centeredRect, ...shiftedRects];
  });
  return (
    sort(candidates, calculateOffset).find((rect) => !coversWidgets(rect, widgets, frame)) ?? null
  );
}

/** Returns the widgets whose rect a meter of minSize can take over. */
export function listReplaceableWidgets(minSize, widgets) {
  return widgets.filter(
    ({ rect }) =>
      Math.round(rect.width) >= minSize.width && Math.round(rect.height) >= minSize.height,
  );
}
