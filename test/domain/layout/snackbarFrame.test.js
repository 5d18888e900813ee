import { calculateSnackbarFrame } from '../../../src/domain/layout/snackbarFrame';

const LANDSCAPE_PHONE = {
  windowSize: { width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
  isLandscape: true,
};

test('ends left of a 380 pt side panel in landscape', () => {
  const { left, width } = calculateSnackbarFrame({ ...LANDSCAPE_PHONE, isOnFly: false });

  expect(left + width).toBeLessThan(844 - 47 - 380);
});

test("is above the tabs and Fly's button bar in landscape", () => {
  const { bottom } = calculateSnackbarFrame({ ...LANDSCAPE_PHONE, isOnFly: true });

  expect(bottom).toBeGreaterThan(21 + 45 + 12 + 52);
});

test('is above the tabs in landscape', () => {
  const { bottom } = calculateSnackbarFrame({ ...LANDSCAPE_PHONE, hasTabBar: true });

  expect(bottom).toBeGreaterThan(21 + 45);
});

test('is at the bottom edge of a landscape screen without tabs', () => {
  const { bottom } = calculateSnackbarFrame({ ...LANDSCAPE_PHONE, hasTabBar: false });

  expect(bottom).toBe(21 + 12);
});
