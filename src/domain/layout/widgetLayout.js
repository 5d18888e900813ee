import { clampNumber } from '../../utils/clampNumber';
import { clampRect } from './rects';

export function getLayoutKey(category, isLandscape) {
  return `${category}${isLandscape ? 'Landscape' : 'Portrait'}`;
}

/** Replaces a widget's `rect` by `x`, `y`, `w` and `h`, which are fractions of meterArea. */
export function serializeWidget({ rect, ...widget }, meterArea) {
  return {
    ...widget,
    x: clampNumber((rect.x - meterArea.x) / meterArea.width, 0, 1),
    y: clampNumber((rect.y - meterArea.y) / meterArea.height, 0, 1),
    w: Math.min(rect.width / meterArea.width, 1),
    h: Math.min(rect.height / meterArea.height, 1),
  };
}

/** The inverse of `serializeWidget`. In a smaller meterArea the widget still has its minSize. */
export function deserializeWidget({ x, y, w, h, ...widget }, meterArea, minSize) {
  const rect = {
    x: meterArea.x + x * meterArea.width,
    y: meterArea.y + y * meterArea.height,
    width: Math.max(w * meterArea.width, minSize.width),
    height: Math.max(h * meterArea.height, minSize.height),
  };
  return { ...widget, rect: clampRect(rect, meterArea) };
}
