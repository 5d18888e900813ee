import { sort } from 'd3-array';
import { sortBookmarks } from './bookmarkList';

// A label is a native view, because text in a map layer needs glyphs from the network.
const MAX_LABEL_COUNT = 8;

/**
 * Returns the bookmarks nearest to `position`, in the order of their ids: iOS hides a MarkerView
 * that changes its index among its siblings until the map next moves.
 */
export function selectLabeledBookmarks(bookmarks, position) {
  return sort(sortBookmarks(bookmarks, position).slice(0, MAX_LABEL_COUNT), ({ id }) => id);
}
