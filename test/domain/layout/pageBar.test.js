import { dividePageBar } from '../../../src/domain/layout/pageBar';

// The bar of a 320 pt screen: 246 pt beside the menu, and 188 pt beside the lock too.
function divideSmallBar(pageWidths, shownIndex = 0) {
  return dividePageBar({ pageWidths, shownIndex, barWidth: 304, gap: 6 });
}

test('keeps the lock beside pages that fit', () => {
  expect(divideSmallBar([52, 84, 52])).toEqual({ visibleIndexes: [0, 1, 2], hasLockButton: true });
});

test("gives the lock's space to a fourth page", () => {
  expect(divideSmallBar([52, 84, 52, 52])).toEqual({
    visibleIndexes: [0, 1, 2, 3],
    hasLockButton: false,
  });
});

test('leaves 52 pt for the button that stands for the hidden pages', () => {
  expect(divideSmallBar([52, 52, 52, 52, 52]).visibleIndexes).toEqual([0, 1, 2]);
});

test('never hides the shown page', () => {
  expect(divideSmallBar([52, 52, 52, 52, 52], 4).visibleIndexes).toEqual([0, 1, 4]);
});
