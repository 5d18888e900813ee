import { calculateControlRects, calculateFlyFrame } from '../../../src/domain/layout/flyFrame';

// Its meter area spans y = 48 to 728.
const FRAME = calculateFlyFrame({
  size: { width: 400, height: 800 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  isLandscape: false,
});

function createRow(y, height = 100) {
  return { x: 12, y, width: 376, height };
}

test('puts the banners below two rows of meters at the top', () => {
  const { banners } = calculateControlRects(FRAME, [createRow(156), createRow(48)]);

  expect(banners.y).toBe(264);
});

test('puts the credits above the meters at the bottom', () => {
  const { credits } = calculateControlRects(FRAME, [createRow(628)]);

  expect(credits.y + credits.height).toBe(620);
});

test('does not move the controls for a meter in the middle of the map', () => {
  expect(calculateControlRects(FRAME, [createRow(300)])).toEqual(calculateControlRects(FRAME, []));
});

test('keeps room for the buttons when meters fill the screen', () => {
  const rows = [48, 156, 264, 372, 480, 588].map((y) => createRow(y));

  const { buttonColumn } = calculateControlRects(FRAME, rows);

  expect(buttonColumn.height).toBeGreaterThanOrEqual(3 * 52 + 2 * 8);
});
