import { clampNumber } from '../../utils/clampNumber';

// A rect is `{ x, y, width, height }` in points, from the top left corner of the Fly screen.

export function getRight(rect) {
  'worklet';
  return rect.x + rect.width;
}

export function getBottom(rect) {
  'worklet';
  return rect.y + rect.height;
}

export function getCenter(rect) {
  'worklet';
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function areRectsEqual(first, second) {
  'worklet';
  return ['x', 'y', 'width', 'height'].every((field) => first[field] === second[field]);
}

export function insetRect(rect, { top = 0, right = 0, bottom = 0, left = 0 }) {
  return {
    x: rect.x + left,
    y: rect.y + top,
    width: rect.width - left - right,
    height: rect.height - top - bottom,
  };
}

/** Returns the distances from the edges of a screen of `size` to those of `rect`. */
export function calculateInsets(rect, size) {
  return {
    top: rect.y,
    right: size.width - getRight(rect),
    bottom: size.height - getBottom(rect),
    left: rect.x,
  };
}

/** Moves `rect` the shortest distance that puts it inside `bounds`. */
export function clampRect(rect, bounds) {
  'worklet';
  return {
    x: clampNumber(rect.x, bounds.x, getRight(bounds) - rect.width),
    y: clampNumber(rect.y, bounds.y, getBottom(bounds) - rect.height),
    width: rect.width,
    height: rect.height,
  };
}

export function calculateOverlapArea(first, second) {
  const width = Math.min(getRight(first), getRight(second)) - Math.max(first.x, second.x);
  const height = Math.min(getBottom(first), getBottom(second)) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}
