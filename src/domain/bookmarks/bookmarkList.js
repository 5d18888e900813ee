import { sort } from 'd3-array';
import { foldText } from '../../utils/foldText';
import { calculateDistance } from '../geo/sphere';

/** Returns a copy with the nearest to `position` first, or ordered by name if that is null. */
export function sortBookmarks(bookmarks, position) {
  return sort(bookmarks, (bookmark) =>
    position === null ? foldText(bookmark.name) : calculateDistance(position, bookmark),
  );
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
