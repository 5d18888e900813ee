import { range, sum } from 'd3-array';
import { BUTTON_SIZE } from './flyFrame';

/**
 * Divides the airborne bar, which ends with the menu button, among page buttons of pageWidths.
 * Returns `{ visibleIndexes, hasLockButton }`. The lock is the first to give way to the pages. If
 * they still do not fit, one button stands for the last ones, except for that at shownIndex.
 */
export function dividePageBar({ pageWidths, shownIndex, barWidth, gap }) {
  const switchWidth = barWidth - BUTTON_SIZE - gap;
  const allIndexes = range(pageWidths.length);
  const totalWidth = sum(pageWidths);
  if (totalWidth <= switchWidth) {
    const hasLockButton = totalWidth <= switchWidth - BUTTON_SIZE - gap;
    return { visibleIndexes: allIndexes, hasLockButton };
  }
  let freeWidth = switchWidth - BUTTON_SIZE - pageWidths[shownIndex];
  const visibleIndexes = [];
  for (const index of allIndexes) {
    freeWidth -= index === shownIndex ? 0 : pageWidths[index];
    if (index === shownIndex || freeWidth >= 0) {
      visibleIndexes.push(index);
    }
  }
  return { visibleIndexes, hasLockButton: false };
}
