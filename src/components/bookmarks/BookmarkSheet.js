import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { useBookmark } from '../../hooks/useBookmarks';
import { useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import BottomSheet from '../overlays/BottomSheet';
import BookmarkStats from './BookmarkStats';
import GoToButton from './GoToButton';
import PhotoGallery from './PhotoGallery';

// Of the screen's longer side, so that the sheet leaves the top meters visible.
const GALLERY_HEIGHT_FRACTION = 0.12;

/** A bookmark over the Fly screen. */
export default function BookmarkSheet({ bookmarkId, onClose }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { width, height } = useWindowDimensions();
  const { data: bookmark } = useBookmark(bookmarkId);
  if (!bookmark) {
    return null;
  }

  function openDetail() {
    onClose();
    navigation.navigate('BookmarkDetail', { bookmarkId });
  }

  return (
    <BottomSheet
      title={bookmark.name}
      hasScrim={false}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('bookmarks.details')} onPress={openDetail} />
          <GoToButton bookmark={bookmark} onStart={onClose} />
        </ButtonRow>
      }
    >
      <Card>
        <BookmarkStats bookmark={bookmark} />
      </Card>
      {bookmark.description !== '' && (
        <AppText numberOfLines={3} className="px-1">
          {bookmark.description}
        </AppText>
      )}
      {bookmark.photoNames.length > 0 && (
        <PhotoGallery
          photoNames={bookmark.photoNames}
          height={Math.round(Math.max(width, height) * GALLERY_HEIGHT_FRACTION)}
        />
      )}
    </BottomSheet>
  );
}
