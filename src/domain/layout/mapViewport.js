import { min, sort } from 'd3-array';
import { BUTTON_SIZE, CHIP_HEIGHT } from './flyFrame';
import { calculateOverlapArea, getBottom, insetRect } from './rects';

// A meter this close to an edge, or to a meter at the edge, moves the controls inwards.
const MAX_DOCKING_DISTANCE = 20;

// Five buttons side by side.
const MIN_VIEWPORT_WIDTH = 292;

// Less than a standard page leaves, because a layout that was edited in the air shrinks above the tabs.
const MIN_VIEWPORT_HEIGHT = 120;

// In landscape the viewport also holds the chips, and can hold the button bar.
const MIN_LANDSCAPE_VIEWPORT_HEIGHT = MIN_VIEWPORT_HEIGHT + CHIP_HEIGHT + BUTTON_SIZE;

/** Returns the part of `area` between the widgets that are docked at the two ends of `axis`. */
function excludeDockedWidgets(area, widgets, { axis, length, minLength, gap }) {
  const spans = widgets.map(({ rect }) => ({
    start: rect[axis] - gap,
    end: rect[axis] + rect[length] + gap,
  }));
  let start = area[axis];
  let end = start + area[length];
  // Outermost first, so that an inner row at one end never takes the space of the other end's row.
  const sortedSpans = sort(spans, (span) => Math.min(span.start - start, end - span.end));
  for (const span of sortedSpans) {
    if (span.start + gap - start <= MAX_DOCKING_DISTANCE && end - span.end >= minLength) {
      start = Math.max(start, span.end);
    } else if (end - span.end + gap <= MAX_DOCKING_DISTANCE && span.start - start >= minLength) {
      end = Math.min(end, span.start);
    }
  }
  return { ...area, [axis]: start, [length]: end - start };
}

/** A footer is a wide meter below the map of a landscape screen. */
function isFooter({ rect }, meterArea) {
  return (
    rect.width >= MIN_VIEWPORT_WIDTH &&
    rect.x - meterArea.x > MAX_DOCKING_DISTANCE &&
    rect.y - meterArea.y >= MIN_VIEWPORT_HEIGHT &&
    getBottom(meterArea) - getBottom(rect) <= MAX_DOCKING_DISTANCE
  );
}

/** Returns the part of the meter area that the docked widgets leave to the map and its controls. */
export function calculateMapViewport({ meterArea, isLandscape, gap }, widgets) {
  if (!isLandscape) {
    const direction = { axis: 'y', length: 'height', minLength: MIN_VIEWPORT_HEIGHT, gap };
    return excludeDockedWidgets(meterArea, widgets, direction);
  }
  const footers = widgets.filter((widget) => isFooter(widget, meterArea));
  // The scale is on the map beside a column of meters, and is no part of that column.
  const columnWidgets = widgets.filter(
    (widget) => widget.type !== 'scale' && !footers.includes(widget),
  );
  const direction = { axis: 'x', length: 'width', minLength: MIN_VIEWPORT_WIDTH, gap };
  const bottom = min(footers, ({ rect }) => rect.y - gap) ?? getBottom(meterArea);
  const areaBetweenColumns = insetRect(excludeDockedWidgets(meterArea, columnWidgets, direction), {
    bottom: getBottom(meterArea) - bottom,
  });
  // A meter that is too wide for a column, or far from both sides, can still be at the top or bottom.
  const rowWidgets = columnWidgets.filter(
    ({ rect }) => calculateOverlapArea(rect, areaBetweenColumns) > 0,
  );
  return excludeDockedWidgets(areaBetweenColumns, rowWidgets, {
    axis: 'y',
    length: 'height',
    minLength: MIN_LANDSCAPE_VIEWPORT_HEIGHT,
    gap,
  });
}
