import { selectLabeledBookmarks } from '../../../src/domain/bookmarks/selectLabeledBookmarks';

const BOOKMARKS = [...'abcdefghij'].map((id, index) => ({ id, lat: 47, lon: 11 + index / 100 }));

test('returns the eight nearest bookmarks in the order of their ids', () => {
  const bookmarks = selectLabeledBookmarks(BOOKMARKS, { lat: 47, lon: 12 });

  expect(bookmarks.map(({ id }) => id).join('')).toBe('cdefghij');
});
