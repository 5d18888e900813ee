import {
  buildSnapGuides,
  centerRect,
  moveRect,
  resizeRect,
} from '../../../src/domain/layout/widgetEditing';
import { deserializeWidget, serializeWidget } from '../../../src/domain/layout/widgetLayout';

const FRAME = { meterArea: { x: 10, y: 20, width: 400, height: 600 }, gap: 8 };
const RECT = { x: 50, y: 100, width: 120, height: 80 };
const MIN_SIZE = { width: 88, height: 52 };
const GUIDES = buildSnapGuides([], FRAME);

function dragCorner(isEnd, translationX, translationY) {
  const corner = { isRight: isEnd, isBottom: isEnd };
  return resizeRect(
    RECT,
    { translationX, translationY },
    { corner, minSize: MIN_SIZE, guides: GUIDES },
  );
}

test('snaps a moved widget to the 8 pt grid', () => {
  const rect = moveRect(RECT, { translationX: 19, translationY: 29 }, GUIDES);

  expect(rect).toEqual({ ...RECT, x: 66, y: 132 });
});

test('snaps a moved widget beside a neighbor that is off the grid', () => {
  const guides = buildSnapGuides([{ x: 10, y: 203, width: 99, height: 60 }], FRAME);

  const rect = moveRect(RECT, { translationX: 70, translationY: 100 }, guides);

  expect(rect).toMatchObject({ x: 117, y: 203 });
});

test('keeps a moved widget inside the meter area', () => {
  const rect = moveRect(RECT, { translationX: 900, translationY: -900 }, GUIDES);

  expect(rect).toEqual({ ...RECT, x: 290, y: 20 });
});

test('holds the opposite corner while resizing', () => {
  expect(dragCorner(false, -16, -24)).toEqual({ x: 34, y: 76, width: 136, height: 104 });
});

test('does not resize below the minimum size', () => {
  expect(dragCorner(true, -500, -500)).toEqual({ x: 50, y: 100, ...MIN_SIZE });
});

test('does not resize past the meter area', () => {
  expect(dragCorner(true, 900, 900)).toEqual({ x: 50, y: 100, width: 360, height: 520 });
});

test('keeps a widget added at the edge inside the meter area', () => {
  expect(centerRect(MIN_SIZE, { x: 0, y: 0 }, FRAME.meterArea)).toEqual({
    x: 10,
    y: 20,
    ...MIN_SIZE,
  });
});

test('stores a widget as fractions of the meter area', () => {
  const rect = { x: 110, y: 320, width: 200, height: 60 };

  const stored = serializeWidget({ id: 'a', type: 'vario', rect }, FRAME.meterArea);

  expect(stored).toEqual({ id: 'a', type: 'vario', x: 0.25, y: 0.5, w: 0.5, h: 0.1 });
});

test('restores a widget at no less than its minimum size, inside the meter area', () => {
  const { rect } = deserializeWidget({ x: 0.9, y: 0, w: 0.1, h: 0.01 }, FRAME.meterArea, MIN_SIZE);

  expect(rect).toEqual({ x: 322, y: 20, ...MIN_SIZE });
});
