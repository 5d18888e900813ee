import { avoidFloatingMeter, calculateControlRects } from '../../../src/domain/layout/controlRects';
import { calculateFlyFrame } from '../../../src/domain/layout/flyFrame';
import { arrangeLayout } from '../../../src/domain/layout/resolveLayout';

// Its meter area spans y = 48 to 728.
const FRAME = calculateFlyFrame({
  size: { width: 400, height: 800 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  isLandscape: false,
});

function createRow(y, type = 'speed') {
  return { type, rect: { x: 12, y, width: 376, height: 100 } };
}

test('puts the banners below two rows of meters at the top', () => {
  const { banners } = calculateControlRects(FRAME, [createRow(156), createRow(48)]);

  expect(banners.y).toBe(264);
});

test.each(['speed', 'thermal'])('puts the credits above a %s meter at the bottom', (type) => {
  const { credits } = calculateControlRects(FRAME, [createRow(628, type)]);

  expect(credits.y + credits.height).toBe(620);
});

test('keeps the credits above the bottom row when rows at the top leave little space', () => {
  const rows = [48, 156, 264, 372, 628].map((y) => createRow(y));

  const { credits } = calculateControlRects(FRAME, rows);

  expect(credits.y + credits.height).toBe(620);
});

test('does not move the controls for a meter in the middle of the map', () => {
  expect(calculateControlRects(FRAME, [createRow(300)])).toEqual(calculateControlRects(FRAME, []));
});

test('keeps room for a banner when meters fill the screen', () => {
  const rows = [48, 156, 264, 372, 480, 588].map((y) => createRow(y));

  const { banners } = calculateControlRects(FRAME, rows);

  expect(banners.height).toBeGreaterThanOrEqual(68);
});

describe('the position, on a map that spans x = 12 to 336', () => {
  const controlRects = calculateControlRects(FRAME, []);
  const { y } = controlRects.position;

  test.each([
    ['moves right of a meter at the left', { x: 12, y, width: 150 }, 249],
    ['moves left of a meter at the right', { x: 186, y, width: 150 }, 99],
    ['ignores a meter that is not level with it', { x: 12, y: 48, width: 150 }, 200],
    ['ignores a meter that leaves no space', { x: 12, y, width: 376 }, 200],
  ])('%s', (_behavior, meterRect, expectedCenterX) => {
    const { x, width } = avoidFloatingMeter(controlRects, { ...meterRect, height: 150 }).position;

    expect(x + width / 2).toBe(expectedCenterX);
  });
});

test('ends the banners above a floating assistant', () => {
  const assistantRect = { x: 12, y: 200, width: 150, height: 150 };

  const { banners } = avoidFloatingMeter(calculateControlRects(FRAME, []), assistantRect);

  expect(banners.y + banners.height).toBe(200);
});

test('moves a meter that covers the map credits above them', () => {
  const { widgets } = arrangeLayout([createRow(604)], FRAME);

  expect(widgets[0].rect.y).toBe(728 - 30 - 100);
});

describe('in landscape, where the meter area spans x = 12 to 788 and y = 12 to 388', () => {
  const frame = calculateFlyFrame({
    size: { width: 800, height: 400 },
    insets: { top: 0, right: 0, bottom: 0, left: 0 },
    isLandscape: true,
  });

  test.each([
    ['spans the screen', { x: 12, width: 776 }],
    ['is too wide for a column', { x: 12, width: 600 }],
    ['is far from both sides', { x: 200, width: 300 }],
  ])('puts the chips below a meter at the top that %s', (_description, span) => {
    const widget = { type: 'target', rect: { ...span, y: 12, height: 60 } };

    expect(calculateControlRects(frame, [widget]).chips.y).toBe(80);
  });

  test('puts the button bar above a meter that spans the bottom', () => {
    const widget = { type: 'target', rect: { x: 12, y: 328, width: 776, height: 60 } };

    const { buttonBar } = calculateControlRects(frame, [widget]);

    expect(buttonBar.y + buttonBar.height).toBe(320);
  });
});
