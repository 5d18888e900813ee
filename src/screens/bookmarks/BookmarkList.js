import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import { BOOKMARK_KIND_STYLES } from '../../components/bookmarks/bookmarkKindStyles';
import PhotoThumbnail from '../../components/bookmarks/PhotoThumbnail';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import SearchField from '../../components/SearchField';
import SectionLabel from '../../components/SectionLabel';
import { createBookmarkSearch, sortBookmarks } from '../../domain/bookmarks/bookmarkList';
import { calculateDistance } from '../../domain/geo/sphere';
import { selectPointElevation } from '../../domain/route/target';
import { useElevations } from '../../hooks/useElevations';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../styles/tokens';
import { useSortPosition } from './useSortPosition';

// In screen heights. Every mounted row updates its distance on each fix.
const WINDOW_SIZE = 5;

const renderBookmark = ({ item }) => <BookmarkCard bookmark={item} />;

export default function BookmarkList({ bookmarks }) {
  const t = useTranslator();
  const { formatCount } = useFormatter();
  const position = useSortPosition(bookmarks.length);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const searchBookmarks = useMemo(() => createBookmarkSearch(bookmarks), [bookmarks]);
  const matches = useMemo(
    () => sortBookmarks(searchBookmarks(deferredQuery), position),
    [searchBookmarks, deferredQuery, position],
  );
  const orderText = position === null ? t('bookmarks.list.byName') : t('bookmarks.list.byDistance');

  return (
    <FlatList
      data={matches}
      renderItem={renderBookmark}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={CONTENT_STYLE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-1.5">
          <SearchField
            label={t('bookmarks.list.search')}
            clearLabel={t('bookmarks.list.clearSearch')}
            value={query}
            onChangeText={setQuery}
          />
          {matches.length > 0 && (
            <SectionLabel>{`${orderText} · ${formatCount(matches.length)}`}</SectionLabel>
          )}
        </View>
      }
      ListEmptyComponent={
        <View className="items-center gap-2 px-5 py-8">
          <Icon name="search-outline" size={36} tone="mutedForeground" />
          <AppText variant="heading">{t('bookmarks.list.noMatchTitle')}</AppText>
          <AppText tone="mutedForeground" className="text-center">
            {t('bookmarks.list.noMatchMessage')}
          </AppText>
        </View>
      }
    />
  );
}

const BookmarkCard = memo(function BookmarkCard({ bookmark }) {
  const { id, name, code, kind, description, photoNames } = bookmark;
  const terrainElevationsM = useElevations(useMemo(() => [bookmark], [bookmark]));
  const elevationM = selectPointElevation(bookmark, terrainElevationsM?.[0] ?? null);
  const navigation = useNavigation();
  const { formatAltitude, formatCoordinates } = useFormatter();
  return (
    <Card>
      <AppPressable
        role="button"
        className="flex-row items-center gap-3.5 p-3 active:bg-control"
        onPress={() => navigation.navigate('BookmarkDetail', { bookmarkId: id })}
      >
        <PhotoThumbnail photoName={photoNames[0]} {...BOOKMARK_KIND_STYLES[kind]} />
        <View className="flex-1 gap-0.5">
          <AppText variant="rowTitle" numberOfLines={2}>
            {code && code !== name ? `${code} · ${name}` : name}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {description || formatCoordinates(bookmark)}
          </AppText>
          <View className="flex-row flex-wrap gap-x-4 pt-1.5">
            <DistanceFigure bookmark={bookmark} />
            {elevationM !== null && (
              <Figure icon="triangle-outline" text={formatAltitude(elevationM).text} />
            )}
            {photoNames.length > 1 && <Figure icon="images-outline" text={photoNames.length} />}
          </View>
        </View>
      </AppPressable>
    </Card>
  );
});

function DistanceFigure({ bookmark }) {
  const { formatDistance } = useFormatter();
  const text = useReadings(
    ({ flightState: { fix } }) => formatDistance(fix && calculateDistance(fix, bookmark)).text,
  );
  return <Figure icon="navigate-outline" text={text} />;
}

function Figure({ icon, text }) {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={15} tone="mutedForeground" />
      <AppText variant="chip" style={TABULAR_FIGURES}>
        {text}
      </AppText>
    </View>
  );
}
