import { clampNumber } from '../../utils/clampNumber';
import { clampRect, getBottom, getRight } from './rects';

// The functions marked 'worklet' run on the UI thread during a drag. Each must follow its callees.

export const GRID_SIZE = 8;

const GUIDE_SNAP_DISTANCE = 6;

/**
 * Returns the coordinates at which a widget's start and end edges align with otherRects or are `gap`
 * from them. They attract an edge before the grid does, since default widgets are not on the grid.
 */
export function buildSnapGuides(otherRects, { meterArea, gap }) {
  function buildAxisGuides(axis, length) {
    const origin = meterArea[axis];
    const limit = origin + meterArea[length];
    const starts = otherRects.map((rect) => rect[axis]);
    const ends = otherRects.map((rect) => rect[axis] + rect[length]);
    return {
      origin,
      limit,
      starts: [origin, ...starts, ...ends.map((end) => end + gap)],
      ends: [limit, ...ends, ...starts.map((start) => start - gap)],
    };
  }
  return { x: buildAxisGuides('x', 'width'), y: buildAxisGuides('y', 'height') };
}

function snapCoordinate(value, guideValues, gridOrigin) {
  'worklet';
  let snappedValue = gridOrigin + Math.round((value - gridOrigin) / GRID_SIZE) * GRID_SIZE;
  let minDistance = GUIDE_SNAP_DISTANCE;
  for (const guideValue of guideValues) {
    if (Math.abs(guideValue - value) <= minDistance) {
      minDistance = Math.abs(guideValue - value);
      snappedValue = guideValue;
    }
  }
  return snappedValue;
}

function moveSpan(start, length, { origin, limit, starts, ends }) {
  'worklet';
  const guideValues = starts.concat(ends.map((end) => end - length));
  return clampNumber(snapCoordinate(start, guideValues, origin), origin, limit - length);
}

/** Returns `rect` moved by the drag's translation, snapped and inside the meter area. */
export function moveRect(rect, { translationX, translationY }, guides) {
  'worklet';
  return {
    x: moveSpan(rect.x + translationX, rect.width, guides.x),
    y: moveSpan(rect.y + translationY, rect.height, guides.y),
    width: rect.width,
    height: rect.height,
  };
}

function resizeSpan({ start, end, minLength }, isEndMoved, translation, axisGuides) {
  'worklet';
  const { origin, limit, starts, ends } = axisGuides;
  if (isEndMoved) {
    const snappedEnd = snapCoordinate(end + translation, ends, origin);
    return { start, length: clampNumber(snappedEnd, start + minLength, limit) - start };
  }
  const snappedStart = snapCoordinate(start + translation, starts, origin);
  const nextStart = clampNumber(snappedStart, origin, end - minLength);
  return { start: nextStart, length: end - nextStart };
}

/** Returns `rect` with its corner `{ isRight, isBottom }` moved by the drag's translation. */
export function resizeRect(rect, { translationX, translationY }, { corner, minSize, guides }) {
  'worklet';
  const xSpan = { start: rect.x, end: getRight(rect), minLength: minSize.width };
  const ySpan = { start: rect.y, end: getBottom(rect), minLength: minSize.height };
  const horizontal = resizeSpan(xSpan, corner.isRight, translationX, guides.x);
  const vertical = resizeSpan(ySpan, corner.isBottom, translationY, guides.y);
  return {
    x: horizontal.start,
    y: vertical.start,
    width: horizontal.length,
    height: vertical.length,
  };
}

export function centerRect(size, point, meterArea) {
  const rect = { x: point.x - size.width / 2, y: point.y - size.height / 2, ...size };
  return clampRect(rect, meterArea);
}
