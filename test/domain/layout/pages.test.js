import {
  isValidPageList,
  listOfferedPages,
  listStandardPages,
  movePageUp,
  selectShownPage,
} from '../../../src/domain/layout/pages';

const PAGES = listStandardPages('air');
const CLIMB = { kind: 'thermal', startTime: 1000 };

function listIds(pages) {
  return pages.map(({ id }) => id);
}

function listOffered(conditions, pages = PAGES) {
  return listOfferedPages(pages, { hasTask: false, isOnFoot: false, ...conditions });
}

test.each([
  [{}, ['glide', 'thermal', 'xc']],
  [{ hasTask: true }, ['glide', 'thermal', 'race']],
  [{ isOnFoot: true }, ['glide', 'thermal', 'xc', 'hike']],
])('with %j offers %j', (conditions, expectedIds) => {
  expect(listIds(listOffered(conditions))).toEqual(expectedIds);
});

test('keeps XC during a task if Race was deleted', () => {
  expect(listIds(listOffered({ hasTask: true }, PAGES.slice(0, 3)))).toContain('xc');
});

test.each([
  ['the first page without a choice', null, null, null, 'glide'],
  ['Thermal while circling', 'xc', null, CLIMB, 'thermal'],
  ['the chosen page afterwards', 'xc', null, null, 'xc'],
  ['a page that was chosen in this climb', 'xc', 1000, CLIMB, 'xc'],
  ['Thermal again in the next climb', 'xc', 500, CLIMB, 'thermal'],
  ['XC once the task of the chosen Race page has ended', 'race', null, null, 'xc'],
  ['the first page if the chosen one was deleted', 'deleted', null, null, 'glide'],
])('shows %s', (_behavior, pageId, activityStartTime, activity, expectedId) => {
  expect(selectShownPage(listOffered(), { pageId, activityStartTime }, activity).id).toBe(
    expectedId,
  );
});

test('refuses a list in which no page is always offered', () => {
  expect(isValidPageList(PAGES.slice(3))).toBe(false);
});

test('moves a page before its predecessor', () => {
  expect(listIds(movePageUp(PAGES, 2))).toEqual(['glide', 'xc', 'thermal', 'race', 'hike']);
});
