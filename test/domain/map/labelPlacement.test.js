import fc from 'fast-check';
import { unprojectFromPlane } from '../../../src/domain/geo/localPlane';
import { calculateOverlapArea } from '../../../src/domain/layout/rects';
import { ALL_SIDES, LABEL_PRIORITIES, placeLabels } from '../../../src/domain/map/labelPlacement';

const ORIGIN = { lat: 47, lon: 11 };
const VIEW = {
  origin: ORIGIN,
  metersPerPoint: 10,
  headingDeg: 0,
  pilotPosition: null,
  coveredRects: [],
};
const PILOT_VIEW = { ...VIEW, pilotPosition: ORIGIN };
const HEIGHT_SIZE = { width: 50, height: 20 };
const FULL_SIZE = { width: 150, height: 20 };

/** x and y are in points, rightwards and downwards of ORIGIN with north up. */
function createField(id, x, y, fields) {
  return {
    id,
    ...unprojectFromPlane(ORIGIN, { x: 10 * x, y: -10 * y }),
    priority: LABEL_PRIORITIES.landingField,
    markerSize: 22,
    labelSizes: [HEIGHT_SIZE],
    sides: ALL_SIDES,
    ...fields,
  };
}

const AS_TARGET = { priority: LABEL_PRIORITIES.target };
const AS_BADGE = { priority: LABEL_PRIORITIES.fixedMarker, markerSize: 30, labelSizes: [] };

test('puts a lone label below its marker', () => {
  expect(placeLabels([createField('a', 0, 0)], VIEW).a).toMatchObject({
    side: 'below',
    offset: 14,
  });
});

test('moves the less important of two labels', () => {
  const { a, b } = placeLabels([createField('a', 0, 0), createField('b', 45, 0, AS_TARGET)], VIEW);

  expect([a.side, b.side]).toEqual(['above', 'below']);
});

test("moves a label off the pilot's arrow", () => {
  expect(placeLabels([createField('a', 0, -35)], PILOT_VIEW).a.side).toBe('above');
});

test('follows the rotation of the map', () => {
  const fieldToTheEast = createField('a', 35, 0);

  expect(placeLabels([fieldToTheEast], { ...PILOT_VIEW, headingDeg: 90 }).a.side).toBe('above');
});

test('keeps the label of a field directly below the pilot, further out', () => {
  expect(placeLabels([createField('a', 0, 0)], PILOT_VIEW).a).toMatchObject({
    side: 'below',
    offset: 30,
    isOverPilot: true,
  });
});

test("keeps the target's label when the pilot is at its position", () => {
  const target = createField('a', 0, 0, { ...AS_TARGET, markerSize: 0 });

  expect(placeLabels([target], PILOT_VIEW).a).toMatchObject({ side: 'below', offset: 30 });
});

test("does not fade a marker that only touches the pilot's arrow", () => {
  expect(placeLabels([createField('a', 20, 0, AS_BADGE)], PILOT_VIEW).a.isOverPilot).toBe(false);
});

test('moves a label out from under a meter', () => {
  const coveredRects = [{ x: -200, y: 115, width: 400, height: 100 }];

  expect(placeLabels([createField('a', 0, 100)], { ...PILOT_VIEW, coveredRects }).a.side).toBe(
    'above',
  );
});

test('leaves out a label that a meter would half hide on every side', () => {
  const coveredRects = [{ x: -200, y: 60, width: 400, height: 200 }];

  expect(
    placeLabels([createField('a', 0, 100)], { ...PILOT_VIEW, coveredRects }).a.side,
  ).toBeNull();
});

test('takes the shorter form of a label where the full one has no room', () => {
  const field = createField('a', 0, 0, { labelSizes: [FULL_SIZE, HEIGHT_SIZE], sides: ['below'] });

  expect(placeLabels([field, createField('badge', 60, 32, AS_BADGE)], VIEW).a.sizeIndex).toBe(1);
});

test('draws no line to a label across another field', () => {
  const field = createField('a', 0, 0, { ...AS_TARGET, sides: ['below'] });

  const { a } = placeLabels([field, createField('b', 0, 17, { labelSizes: [] })], VIEW);

  expect(a.offset).toBe(14);
});

test('leaves out a field, with its label, that a more important one covers', () => {
  const { a } = placeLabels([createField('a', 5, 0), createField('b', 0, 0, AS_TARGET)], VIEW);

  expect(a).toMatchObject({ isMarkerVisible: false, side: null });
});

test("keeps the label of a field under the target's badge", () => {
  const { a } = placeLabels([createField('a', 0, 0), createField('badge', 0, 0, AS_BADGE)], VIEW);

  expect(a).toMatchObject({ isMarkerVisible: false, side: 'below' });
});

test('keeps the previous side while it is free', () => {
  expect(placeLabels([createField('a', 0, 0)], VIEW, { a: { side: 'left' } }).a.side).toBe('left');
});

test('never lets two labels overlap', () => {
  const coordinate = fc.integer({ min: -100, max: 100 });
  function getLabelRect([x, y], { side, offset }) {
    const corners = {
      below: { x: x - 25, y: y + offset },
      above: { x: x - 25, y: y - offset - 20 },
      right: { x: x + offset, y: y - 10 },
      left: { x: x - offset - 50, y: y - 10 },
    };
    return side && { ...corners[side], ...HEIGHT_SIZE };
  }

  fc.assert(
    fc.property(
      fc.array(fc.tuple(coordinate, coordinate), { minLength: 20, maxLength: 20 }),
      (points) => {
        const placements = placeLabels(
          points.map(([x, y], index) => createField(index, x, y)),
          PILOT_VIEW,
        );
        const rects = points
          .map((point, index) => getLabelRect(point, placements[index]))
          .filter(Boolean);
        const overlapAreas = rects.flatMap((rect, index) =>
          rects.slice(index + 1).map((other) => calculateOverlapArea(rect, other)),
        );

        expect(overlapAreas.filter((area) => area > 0)).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
