import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import { BOOKMARK_KIND_STYLES } from '../../components/bookmarks/bookmarkKindStyles';
import BookmarkStats from '../../components/bookmarks/BookmarkStats';
import GoToButton from '../../components/bookmarks/GoToButton';
import PhotoGallery from '../../components/bookmarks/PhotoGallery';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import BaseMap from '../../components/map/BaseMap';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import QueryContent from '../../components/QueryContent';
import ScreenFooter from '../../components/ScreenFooter';
import ScrollContent from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useBookmark } from '../../hooks/useBookmarks';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import PinMarker from './PinMarker';

const GALLERY_HEIGHT_FRACTION = 0.26;

// The map shows about a kilometer around the bookmark.
const MAP_MARGIN_DEG = 0.008;

export default function BookmarkDetailScreen({ navigation, route }) {
  const { bookmarkId } = route.params;
  const t = useTranslator();
  const { bookmarks, messages } = useServices();
  const bookmarkQuery = useBookmark(bookmarkId);
  const bookmark = bookmarkQuery.data;
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteBookmark() {
    await bookmarks.deleteBookmark(bookmarkId);
    messages.showMessage('bookmarks.deleted');
    navigation.goBack();
  }

  if (bookmark === null) {
    return null;
  }
  return (
    <>
      <Header title={bookmark?.name ?? ''} hasBackButton>
        <IconButton
          variant="header"
          icon="trash-outline"
          tone="danger"
          label={t('bookmarks.delete')}
          disabled={!bookmark}
          onPress={() => setIsDeleting(true)}
        />
      </Header>
      <QueryContent query={bookmarkQuery}>
        {() => <BookmarkContent bookmark={bookmark} />}
      </QueryContent>
      {bookmark && (
        <ScreenFooter>
          <Button
            variant="secondary"
            label={t('common.edit')}
            onPress={() => navigation.navigate('BookmarkEditor', { bookmarkId })}
          />
          <GoToButton
            bookmark={bookmark}
            onStart={() => navigation.popTo('Tabs', { screen: 'Fly' })}
          />
        </ScreenFooter>
      )}
      {isDeleting && (
        <ConfirmDialog
          title={t('bookmarks.deleteTitle')}
          message={t('bookmarks.deleteMessage', { name: bookmark.name })}
          onConfirm={deleteBookmark}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}

function BookmarkContent({ bookmark }) {
  const { lat, lon, description, photoNames, setName, code, kind } = bookmark;
  const t = useTranslator();
  const { formatCoordinates } = useFormatter();
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_FRACTION);
  return (
    <ScrollContent>
      {photoNames.length > 0 && <PhotoGallery photoNames={photoNames} height={galleryHeight} />}
      <Card>
        <BookmarkStats bookmark={bookmark} />
        {description !== '' && (
          <AppText selectable className="p-3.5">
            {description}
          </AppText>
        )}
      </Card>
      <Card>
        <View className="h-[180px]">
          {/* The map takes no gestures, so that the screen scrolls over it. */}
          <BaseMap
            bbox={[lon, lat - MAP_MARGIN_DEG, lon, lat + MAP_MARGIN_DEG]}
            scrollEnabled={false}
            zoomEnabled={false}
          >
            <PinMarker position={bookmark} />
          </BaseMap>
        </View>
        <ListRow
          {...BOOKMARK_KIND_STYLES[kind]}
          title={formatCoordinates(bookmark)}
          subtitle={[kind !== 'other' && t(`landingFields.kinds.${kind}`), code, setName]
            .filter(Boolean)
            .join(' · ')}
        />
      </Card>
    </ScrollContent>
  );
}
