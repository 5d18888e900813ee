import { sort } from 'd3-array';
import { foldText } from '../../utils/foldText';
import { calculateDistance } from '../geo/sphere';

function sortByDistance(bookmarks, position) {
  const bookmarksByDistance = new Map();
  bookmarks.forEach((bookmark) => {
    const distanceM = calculateDistance(position, bookmark);
    if (bookmarksByDistance.has(distanceM)) {
      bookmarksByDistance.get(distanceM).push(bookmark);
    } else {
      bookmarksByDistance.set(distanceM, [bookmark]);
    }
  });
  // A typed array needs no comparator, whose calls are most of the cost of a sort on Hermes.
  const distancesM = new Float64Array(Array.from(bookmarksByDistance.keys())).sort();
  return Array.from(distancesM).flatMap((distanceM) => bookmarksByDistance.get(distanceM));
}

/** Returns a copy with the nearest to `position` first, or ordered by name if that is null. */
export function sortBookmarks(bookmarks, position) {
  return position === null
    ? sort(bookmarks, (bookmark) => foldText(bookmark.name))
    : sortByDistance(bookmarks, position);
}

/** Returns `search(query)`: the bookmarks that have each of its words in their name, code or description. */
export function createBookmarkSearch(bookmarks) {
  let texts = null;
  return (query) => {
    const words = foldText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) {
      return bookmarks;
    }
    texts ??= bookmarks.map(({ name, code, description }) =>
      foldText(`${name} ${code ?? ''} ${description}`),
    );
    return bookmarks.filter((_, index) => words.every((word) => texts[index].includes(word)));
  };
}
