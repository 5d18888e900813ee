import { sort } from 'd3-array';
import { RADIANS_PER_DEGREE } from '../geo/angles';
import { createPlaneProjection } from '../geo/localPlane';

// An annotation is `{ id, lat, lon, priority, markerSize, labelSizes, sides }`: a round marker on a
// position (markerSize is 0 without one), and a label on one of `sides` of it. labelSizes has the
// `{ width, height }` of each form of the label, the fullest first. Lengths are in screen points.

/** The lower number keeps its position. A landing field adds its rank, which is below 100. */
export const LABEL_PRIORITIES = {
  fixedMarker: 0,
  target: 1,
  landingField: 100,
  airspace: 200,
  triangle: 300,
  thermal: 400,
  bookmark: 500,
};

export const ALL_SIDES = ['below', 'above', 'right', 'left'];

const ARROW_SIZE = 36;

// Between two labels. It also absorbs the rounding of the map's heading.
const SPACING = 3;

// From a position to its label: the least that clears a dot, and what clears the pilot's arrow.
const MIN_OFFSET = 10;
const FAR_OFFSET = 30;

// A label would rather displace a less important marker than lie under a meter or a button.
const DISPLACING_COST = 1;
const COVERED_COST = 2;

const DIRECTIONS = {
  center: { x: 0, y: 0 },
  below: { x: 0, y: 1 },
  above: { x: 0, y: -1 },
  right: { x: 1, y: 0 },
  left: { x: -1, y: 0 },
};

/** Returns a function from a position to points rightwards and downwards of `origin`. */
function createScreenProjection({ origin, metersPerPoint, headingDeg }) {
  const projectToPlane = createPlaneProjection(origin);
  const sine = Math.sin(headingDeg * RADIANS_PER_DEGREE) / metersPerPoint;
  const cosine = Math.cos(headingDeg * RADIANS_PER_DEGREE) / metersPerPoint;
  return (position) => {
    const { x, y } = projectToPlane(position);
    return { x: x * cosine - y * sine, y: -x * sine - y * cosine };
  };
}

function createBox(x, y, width, height) {
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 };
}

// The innermost loop, so it calls nothing.
function overlapsAny({ left, right, top, bottom }, boxes) {
  for (let index = 0; index < boxes.length; index += 1) {
    const box = boxes[index];
    if (left < box.right && right > box.left && top < box.bottom && bottom > box.top) {
      return true;
    }
  }
  return false;
}

export function calculateLabelOffset(markerSize) {
  return Math.max(MIN_OFFSET, markerSize / 2 + SPACING);
}

/** Returns `{ side, offset }` in the order of preference. A label keeps its side while it can. */
function listSlots({ sides, markerSize }, previousSide) {
  const orderedSides = sides.includes(previousSide)
    ? [previousSide, ...sides.filter((side) => side !== previousSide)]
    : sides;
  const offsets = markerSize > 0 ? [calculateLabelOffset(markerSize), FAR_OFFSET] : [MIN_OFFSET];
  return offsets.flatMap((offset) => orderedSides.map((side) => ({ side, offset })));
}

function calculateSlotCost(box, { coveredBoxes, markerBoxes }) {
  if (overlapsAny(box, coveredBoxes)) {
    return COVERED_COST;
  }
  return overlapsAny(box, markerBoxes) ? DISPLACING_COST : 0;
}

/** Returns the first `{ sizeIndex, side, offset, box }` of least cost that is clear of occupiedBoxes, or null. */
function findLabelSlot({ point, labelSizes }, slots, obstacles) {
  let bestSlot = null;
  let minCost = Infinity;
  for (let sizeIndex = 0; sizeIndex < labelSizes.length; sizeIndex += 1) {
    const { width, height } = labelSizes[sizeIndex];
    for (const { side, offset } of slots) {
      const x = point.x + DIRECTIONS[side].x * (offset + width / 2);
      const y = point.y + DIRECTIONS[side].y * (offset + height / 2);
      const box = createBox(x, y, width + SPACING, height + SPACING);
      const cost = overlapsAny(box, obstacles.occupiedBoxes)
        ? Infinity
        : calculateSlotCost(box, obstacles);
      if (cost < minCost) {
        bestSlot = { sizeIndex, side, offset, box };
        minCost = cost;
      }
      if (cost === 0) {
        return bestSlot;
      }
    }
  }
  return bestSlot;
}

/** Returns the box of the pilot's arrow, and those of rects that are given relative to the pilot. */
function createPilotBoxes({ x, y }, coveredRects) {
  return {
    arrowBoxes: [createBox(x, y, ARROW_SIZE, ARROW_SIZE)],
    coveredBoxes: coveredRects.map((rect) => ({
      left: x + rect.x,
      right: x + rect.x + rect.width,
      top: y + rect.y,
      bottom: y + rect.y + rect.height,
    })),
  };
}

/**
 * Returns `{ isMarkerVisible, isOverPilot, sizeIndex, side, offset }` by id; `side` is null for a label
 * that is left out. No label overlaps another, a visible marker or the pilot's arrow. Where it can, a
 * label also avoids less important markers, and coveredRects, which are relative to pilotPosition.
 * A label goes with its marker, so that it is never read as that of the marker which displaced it.
 */
export function placeLabels(annotations, view, previousPlacements = {}) {
  const { pilotPosition, coveredRects } = view;
  const projectToScreen = createScreenProjection(view);
  const { arrowBoxes, coveredBoxes } = pilotPosition
    ? createPilotBoxes(projectToScreen(pilotPosition), coveredRects)
    : { arrowBoxes: [], coveredBoxes: [] };
  const items = sort(annotations, ({ priority }) => priority).map((annotation) => {
    const { markerSize, labelSizes } = annotation;
    const point = projectToScreen(annotation);
    const markerBox = markerSize > 0 ? createBox(point.x, point.y, markerSize, markerSize) : null;
    return { annotation, point, labelSizes, markerBox };
  });
  const markerBoxes = items.map(({ markerBox }) => markerBox).filter(Boolean);
  const obstacles = { occupiedBoxes: [...arrowBoxes], coveredBoxes, markerBoxes };
  const fixedBoxes = [];
  const movableBoxes = [];
  const placements = {};

  for (const item of items) {
    const { annotation, markerBox } = item;
    const { id, priority } = annotation;
    const isFixed = priority === LABEL_PRIORITIES.fixedMarker;
    const isDisplaced = markerBox !== null && !isFixed && overlapsAny(markerBox, movableBoxes);
    // A field under the target's badge keeps its label.
    const isMarkerVisible =
      markerBox !== null && !isDisplaced && (isFixed || !overlapsAny(markerBox, fixedBoxes));
    const slots = isDisplaced ? [] : listSlots(annotation, previousPlacements[id]?.side);
    const slot = findLabelSlot(item, slots, obstacles);
    const boxes = [isMarkerVisible && markerBox, slot?.box].filter(Boolean);
    obstacles.occupiedBoxes.push(...boxes);
    (isFixed ? fixedBoxes : movableBoxes).push(...boxes);
    placements[id] = {
      isMarkerVisible,
      isOverPilot: isMarkerVisible && overlapsAny(markerBox, arrowBoxes),
      sizeIndex: slot?.sizeIndex ?? 0,
      side: slot?.side ?? null,
      offset: slot?.offset ?? 0,
    };
  }
  return placements;
}
