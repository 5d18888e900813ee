import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import BottomSheet from '../../../components/overlays/BottomSheet';
import QueryContent from '../../../components/QueryContent';
import { getPointName } from '../../../components/routes/getPointName';
import TextField from '../../../components/TextField';
import { useServices } from '../../../context/ServicesContext';
import { createBookmarkSearch } from '../../../domain/bookmarks/bookmarkList';
import { convertBookmarkToPoint } from '../../../domain/route/pointEdits';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import PointSettings from './PointSettings';

// The sheet keeps its height, so that the field keeps its position while the matches change.
const CONTENT_STYLE = { height: 520 };

/** Appends bookmarks to the draft, one after another, each with its radius and role. */
export default function BookmarkPicker({ draft, onAddPoint, onClose }) {
  const t = useTranslator();
  const { bookmarkRepository } = useServices();
  const query = useQuery({
    queryKey: ['bookmarks', 'all'],
    queryFn: bookmarkRepository.listAllBookmarks,
  });
  return (
    <BottomSheet title={t('tasks.editor.addBookmarks')} isScrollable={false} onClose={onClose}>
      <View className="shrink grow" style={CONTENT_STYLE}>
        <QueryContent query={query}>
          {(bookmarks) =>
            bookmarks.length === 0 ? (
              <NoBookmarks />
            ) : (
              <BookmarkSearch bookmarks={bookmarks} draft={draft} onAddPoint={onAddPoint} />
            )
          }
        </QueryContent>
      </View>
    </BottomSheet>
  );
}

function NoBookmarks() {
  const t = useTranslator();
  const { fileImport } = useServices();
  return (
    <View className="grow justify-center gap-4 px-8">
      <AppText tone="mutedForeground" className="text-center">
        {t('tasks.editor.noBookmarks')}
      </AppText>
      <Button
        label={t('tasks.editor.importWaypoints')}
        onPress={() => fileImport.pickAndImportFile('bookmarks')}
      />
    </View>
  );
}

function BookmarkSearch({ bookmarks, draft, onAddPoint }) {
  const t = useTranslator();
  const { formatAltitude } = useFormatter();
  const [text, setText] = useState('');
  const [addedIndex, setAddedIndex] = useState(-1);
  const hasAdded = addedIndex === draft.selectedIndex;
  const searchBookmarks = useMemo(() => createBookmarkSearch(bookmarks), [bookmarks]);
  const matches = useMemo(() => {
    const hasCode = ({ code }) => code?.toLowerCase() === text.trim().toLowerCase();
    const found = searchBookmarks(text);
    return [...found.filter(hasCode), ...found.filter((bookmark) => !hasCode(bookmark))];
  }, [searchBookmarks, text]);

  function addBookmark(bookmark) {
    onAddPoint(convertBookmarkToPoint(bookmark));
    setText('');
    setAddedIndex(draft.route.points.length);
  }

  return (
    <>
      <View className="px-4 pb-2">
        <TextField
          label={t('tasks.editor.search')}
          value={text}
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={setText}
          onSubmitEditing={() => text !== '' && matches.length > 0 && addBookmark(matches[0])}
        />
      </View>
      <FlatList
        // A new list starts at its top, where the settings of the added point are.
        key={draft.route.points.length}
        data={matches}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={hasAdded && text === '' ? <AddedPoint draft={draft} /> : null}
        ListEmptyComponent={
          <AppText tone="mutedForeground" className="px-5 py-4 text-center">
            {t('tasks.editor.noMatch')}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            icon="bookmark-outline"
            title={getPointName(convertBookmarkToPoint(item), 0, t)}
            subtitle={[item.altM !== null && formatAltitude(item.altM).text, item.setName]
              .filter(Boolean)
              .join(' · ')}
            trailing={<Icon name="add" size={24} tone="accent" />}
            onPress={() => addBookmark(item)}
          />
        )}
      />
    </>
  );
}

function AddedPoint({ draft }) {
  const t = useTranslator();
  const number = draft.selectedIndex + 1;
  const name = getPointName(draft.route.points[draft.selectedIndex], number, t);
  return (
    <View className="gap-2 px-4 pb-2 pt-1">
      <AppText role="status" variant="chip" tone="success" numberOfLines={1}>
        {t('tasks.editor.added', { number, name })}
      </AppText>
      <PointSettings draft={draft} isAppending />
    </View>
  );
}
