import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { FlatList, View } from 'react-native';
import PhotoThumbnail from '../../components/bookmarks/PhotoThumbnail';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ImportButton from '../../components/ImportButton';
import AddLandingsButton from '../../components/landingFields/AddLandingsButton';
import ListRow from '../../components/ListRow';
import NameDialog from '../../components/overlays/NameDialog';
import QueryContent from '../../components/QueryContent';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useBookmarkSets } from '../../hooks/useBookmarks';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

export default function BookmarkSetsScreen({ navigation }) {
  const t = useTranslator();
  const { bookmarks, fileImport } = useServices();
  const setsQuery = useBookmarkSets();
  const [isNaming, setIsNaming] = useState(false);
  const startNaming = () => setIsNaming(true);
  const importFile = () => fileImport.pickAndImportFile('bookmarks');
  const openSet = (setId) => navigation.navigate('BookmarkSet', { setId });

  async function createSet(name) {
    openSet(await bookmarks.createSet(name));
  }

  function renderSets(sets) {
    if (sets.length === 0) {
      return (
        <EmptyState
          icon="bookmark"
          title={t('bookmarks.sets.emptyTitle')}
          message={t('bookmarks.sets.emptyMessage')}
        >
          <Button label={t('bookmarks.sets.createFirst')} onPress={startNaming} />
          <Button variant="text" label={t('bookmarks.sets.importFirst')} onPress={importFile} />
          <AddLandingsButton variant="text" />
        </EmptyState>
      );
    }
    return (
      <FlatList
        data={sets}
        ListFooterComponent={<AddLandingsButton variant="text" />}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => <SetCard set={item} onPress={() => openSet(item.id)} />}
      />
    );
  }

  return (
    <>
      <Header title={t('bookmarks.title')} hasBackButton>
        <ImportButton kind="bookmarks" />
        <IconButton
          variant="header"
          icon="add"
          label={t('bookmarks.sets.create')}
          onPress={startNaming}
        />
      </Header>
      <QueryContent query={setsQuery}>{renderSets}</QueryContent>
      {isNaming && (
        <NameDialog
          title={t('bookmarks.sets.create')}
          onSave={createSet}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}

function SetCard({ set, onPress }) {
  const t = useTranslator();
  const { formatCount } = useFormatter();
  const { bookmarks } = useServices();
  const visibilityMutation = useMutation({
    mutationFn: () => bookmarks.setSetVisibility(set.id, !set.isVisible),
  });
  const countText = t('bookmarks.count', {
    count: set.bookmarkCount,
    text: formatCount(set.bookmarkCount),
  });
  return (
    <Card>
      <View className="justify-center">
        <ListRow
          leading={<PhotoThumbnail photoName={set.coverPhotoName} icon="bookmarks-outline" />}
          title={set.name}
          subtitle={set.isVisible ? countText : `${countText} · ${t('bookmarks.sets.hidden')}`}
          trailing={<View className="w-7" />}
          onPress={onPress}
        />
        {/* A sibling of the row, because a screen reader cannot reach a control inside a button. */}
        <View className="absolute right-2">
          <IconButton
            role="switch"
            aria-checked={set.isVisible}
            icon={set.isVisible ? 'eye' : 'eye-off-outline'}
            tone={set.isVisible ? 'accent' : 'mutedForeground'}
            label={t('bookmarks.sets.showOnMap', { name: set.name })}
            onPress={() => visibilityMutation.mutate()}
          />
        </View>
      </View>
    </Card>
  );
}
