import BookmarkDetailScreen from './BookmarkDetailScreen';
import BookmarkEditorScreen from './BookmarkEditorScreen';
import BookmarkSetScreen from './BookmarkSetScreen';
import BookmarkSetsScreen from './BookmarkSetsScreen';

export const BOOKMARK_SCREENS = [
  { name: 'BookmarkSets', component: BookmarkSetsScreen },
  { name: 'BookmarkSet', component: BookmarkSetScreen },
  { name: 'BookmarkDetail', component: BookmarkDetailScreen },
  { name: 'BookmarkEditor', component: BookmarkEditorScreen },
];
