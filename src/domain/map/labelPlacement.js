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

// On the line to a distant label, outside the largest marker.
const LEADER_PROBE_OFFSET = 22;

// Under meters and buttons, in square points: a corner or an edge. A half-hidden number is misread.
const MAX_COVERED_AREA = 160;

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
function listSlots({ sides, markerSize, priority }, previousSide) {
  const orderedSides = sides.includes(previousSide)
    ? [previousSide, ...sides.filter((side) => side !== previousSide)]
    : sides;
  // Without a marker and its line, only the target's label is recognized at a distance.
  const canBeDistant = markerSize > 0 || priority === LABEL_PRIORITIES.target;
  const nearOffset = calculateLabelOffset(markerSize);
  const offsets = canBeDistant ? [nearOffset, FAR_OFFSET] : [nearOffset];
  return offsets.flatMap((offset) => orderedSides.map((side) => ({ side, offset })));
}

function calculateCoveredArea(box, coveredBoxes) {
  let area = 0;
  for (const { left, right, top, bottom } of coveredBoxes) {
    if (box.left < right && box.right > left && box.top < bottom && box.bottom > top) {
      const width = Math.min(box.right, right) - Math.max(box.left, left);
      const height = Math.min(box.bottom, bottom) - Math.max(box.top, top);
      area += width * height;
    }
  }
  return area;
}

/** The line to a distant label must not cross another marker, whose label it would seem to be. */
function crossesMarker(point, { side, offset }, markerBoxes) {
  const { x, y } = DIRECTIONS[side];
  const probeBox = createBox(
    point.x + x * LEADER_PROBE_OFFSET,
    point.y + y * LEADER_PROBE_OFFSET,
    SPACING,
    SPACING,
  );
  return offset === FAR_OFFSET && overlapsAny(probeBox, markerBoxes);
}

/**
 * Returns the first `{ sizeIndex, side, offset, box }` that is neither occupied nor covered, or null.
 * It displaces a less important marker only if every other slot does too.
 */
function findLabelSlot({ point, labelSizes }, slots, { occupiedBoxes, coveredBoxes, markerBoxes }) {
  let displacingSlot = null;
  for (let sizeIndex = 0; sizeIndex < labelSizes.length; sizeIndex += 1) {
    const { width, height } = labelSizes[sizeIndex];
    for (const { side, offset } of slots) {
      const x = point.x + DIRECTIONS[side].x * (offset + width / 2);
      const y = point.y + DIRECTIONS[side].y * (offset + height / 2);
      const box = createBox(x, y, width + SPACING, height + SPACING);
      if (
        calculateCoveredArea(box, coveredBoxes) > MAX_COVERED_AREA ||
        overlapsAny(box, occupiedBoxes)
      ) {
        continue;
      }
      if (!overlapsAny(box, markerBoxes)) {
        return { sizeIndex, side, offset, box };
      }
      displacingSlot ??= { sizeIndex, side, offset, box };
    }
  }
  return displacingSlot;
}

/** Returns the boxes of the pilot's position and arrow, and those of rects that are given relative to the pilot. */
function createPilotBoxes({ x, y }, coveredRects) {
  return {
    positionBoxes: [createBox(x, y, 0, 0)],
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
 * that is left out. No label overlaps another, a visible marker or the pilot's arrow, or lies under
 * coveredRects, which are relative to pilotPosition.
 * A label goes with its marker, so that it is never read as that of the marker which displaced it.
 */
export function placeLabels(annotations, view, previousPlacements = {}) {
  const { pilotPosition, coveredRects } = view;
  const projectToScreen = createScreenProjection(view);
  const { positionBoxes, arrowBoxes, coveredBoxes } = pilotPosition
    ? createPilotBoxes(projectToScreen(pilotPosition), coveredRects)
    : { positionBoxes: [], arrowBoxes: [], coveredBoxes: [] };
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
    const clearSlots = slots.filter((other) => !crossesMarker(item.point, other, markerBoxes));
    const slot = findLabelSlot(item, clearSlots, obstacles);
    const boxes = [isMarkerVisible && markerBox, slot?.box].filter(Boolean);
    obstacles.occupiedBoxes.push(...boxes);
    (isFixed ? fixedBoxes : movableBoxes).push(...boxes);
    placements[id] = {
      isMarkerVisible,
      isOverPilot: isMarkerVisible && overlapsAny(markerBox, positionBoxes),
      sizeIndex: slot?.sizeIndex ?? 0,
      side: slot?.side ?? null,
      offset: slot?.offset ?? 0,
    };
  }
  return placements;
}
