import { calculateFlyFrame } from '../../../src/domain/layout/flyFrame';
import {
  findFreeRect,
  findFreeRectNear,
  listReplaceableWidgets,
} from '../../../src/domain/layout/widgetPlacement';

// Its meter area spans x = 12 to 388 and y = 48 to 728, and its gap is 8.
const FRAME = calculateFlyFrame({
  size: { width: 400, height: 800 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  isLandscape: false,
});
const MIN_SIZE = { width: 88, height: 52 };

function createRow(y, width = 376) {
  return { type: 'speed', rect: { x: 12, y, width, height: 100 } };
}

const LOWER_ROWS = [156, 264, 372, 480].map((y) => createRow(y));

test('gives a new meter more than its minimum size on an empty page', () => {
  expect(findFreeRect(MIN_SIZE, [], FRAME)).toEqual({ x: 12, y: 48, width: 112, height: 60 });
});

test('shrinks a new meter to fit the only gap', () => {
  const widgets = [createRow(48, 280), ...LOWER_ROWS];

  expect(findFreeRect(MIN_SIZE, widgets, FRAME)).toEqual({ x: 300, y: 48, ...MIN_SIZE });
});

test('finds no rect where only the space of the banners is left', () => {
  expect(findFreeRect(MIN_SIZE, [createRow(48), ...LOWER_ROWS], FRAME)).toBeNull();
});

test('centers a new meter on a point in free space', () => {
  expect(findFreeRectNear({ x: 200, y: 400 }, MIN_SIZE, [], FRAME)).toEqual({
    x: 144,
    y: 370,
    width: 112,
    height: 60,
  });
});

test('moves a new meter off the widget beside the point', () => {
  expect(findFreeRectNear({ x: 200, y: 150 }, MIN_SIZE, [createRow(48)], FRAME).y).toBe(156);
});

test('offers only the widgets that are large enough for replacement', () => {
  const wideRow = createRow(48, 88);

  expect(listReplaceableWidgets(MIN_SIZE, [wideRow, createRow(156, 87)])).toEqual([wideRow]);
});
