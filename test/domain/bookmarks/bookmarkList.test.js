import { createBookmarkSearch, sortBookmarks } from '../../../src/domain/bookmarks/bookmarkList';

const BOOKMARKS = [
  { name: 'Юца', description: 'Южный старт', lat: 43.96, lon: 43.01 },
  { name: 'Kössen', description: 'North launch', lat: 47.63, lon: 12.43 },
  { name: 'annecy', description: 'West launch', lat: 45.81, lon: 6.25 },
];

const listNames = (bookmarks) => bookmarks.map(({ name }) => name);

test('sorts by distance from a position', () => {
  expect(listNames(sortBookmarks(BOOKMARKS, { lat: 47, lon: 12 }))).toEqual([
    'Kössen',
    'annecy',
    'Юца',
  ]);
});

test('sorts by name without a position', () => {
  expect(listNames(sortBookmarks(BOOKMARKS, null))).toEqual(['annecy', 'Kössen', 'Юца']);
});

test.each([
  ['kossen', ['Kössen']],
  ['ЮЖНЫЙ', ['Юца']],
  ['launch  ann', ['annecy']],
  ['.*', []],
  [' ', ['Юца', 'Kössen', 'annecy']],
])('the search "%s" finds %j', (query, expected) => {
  expect(listNames(createBookmarkSearch(BOOKMARKS)(query))).toEqual(expected);
});

test('keeps the order of bookmarks at the same position', () => {
  const bookmarks = [...BOOKMARKS, { ...BOOKMARKS[1], name: 'Top landing' }];

  expect(listNames(sortBookmarks(bookmarks, { lat: 47, lon: 12 }))).toEqual([
    'Kössen',
    'Top landing',
    'annecy',
    'Юца',
  ]);
});
