import BookmarkSheet from '../../components/bookmarks/BookmarkSheet';
import RouteControlSheet from '../../components/routes/RouteControlSheet';
import FlyMenu from './controls/FlyMenu';

/** The open sheet: `{ name: 'menu' }`, `{ name: 'route' }` or `{ name: 'bookmark', bookmarkId }`. */
export default function FlySheets({ sheet, onEnterMode, onOpenSheet }) {
  const closeSheet = () => onOpenSheet(null);
  if (sheet.name === 'route') {
    return <RouteControlSheet onClose={closeSheet} />;
  }
  if (sheet.name === 'bookmark') {
    return <BookmarkSheet bookmarkId={sheet.bookmarkId} onClose={closeSheet} />;
  }
  return <FlyMenu onEnterMode={onEnterMode} onOpenSheet={onOpenSheet} onClose={closeSheet} />;
}
