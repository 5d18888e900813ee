import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ExportSheet from '../../components/files/ExportSheet';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ActionSheet from '../../components/overlays/ActionSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import NameDialog from '../../components/overlays/NameDialog';
import QueryContent from '../../components/QueryContent';
import { useServices } from '../../context/ServicesContext';
import { useBookmarkSet } from '../../hooks/useBookmarks';
import { useTranslator } from '../../hooks/useSettings';
import BookmarkList from './BookmarkList';
import SetKindSheet from './SetKindSheet';

export default function BookmarkSetScreen({ navigation, route }) {
  const { setId } = route.params;
  const t = useTranslator();
  const { bookmarks, messages } = useServices();
  const setQuery = useBookmarkSet(setId);
  const set = setQuery.data;
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const addBookmark = () => navigation.navigate('BookmarkEditor', { setId });

  async function deleteSet() {
    await bookmarks.deleteSet(setId);
    messages.showMessage('bookmarks.sets.deleted');
    navigation.goBack();
  }

  function listMenuActions() {
    const actions = [
      {
        icon: 'share-outline',
        title: t('bookmarks.share.title'),
        onPress: () => setOverlay('share'),
      },
      {
        icon: 'flag-outline',
        title: t('landingFields.setKind.title'),
        onPress: () => setOverlay('kind'),
      },
      { icon: 'create-outline', title: t('common.rename'), onPress: () => setOverlay('rename') },
      {
        icon: 'trash-outline',
        tone: 'danger',
        title: t('common.delete'),
        onPress: () => setOverlay('delete'),
      },
    ];
    // An empty set cannot be shared, because its import would be refused.
    return set.bookmarks.length > 0 ? actions : actions.slice(2);
  }

  function renderContent() {
    if (set.bookmarks.length > 0) {
      return <BookmarkList bookmarks={set.bookmarks} />;
    }
    return (
      <EmptyState
        icon="location"
        title={t('bookmarks.list.emptyTitle')}
        message={t('bookmarks.list.emptyMessage')}
      >
        <Button label={t('bookmarks.list.addFirst')} onPress={addBookmark} />
      </EmptyState>
    );
  }

  if (set === null) {
    return null;
  }
  return (
    <>
      <Header title={set?.name ?? t('bookmarks.title')} hasBackButton>
        <IconButton
          variant="header"
          icon="add"
          label={t('bookmarks.form.newTitle')}
          onPress={addBookmark}
        />
        <IconButton
          variant="header"
          icon="ellipsis-horizontal"
          label={t('common.moreActions')}
          disabled={!set}
          onPress={() => setOverlay('menu')}
        />
      </Header>
      <QueryContent query={setQuery}>{renderContent}</QueryContent>
      {overlay === 'menu' && (
        <ActionSheet title={set.name} actions={listMenuActions()} onClose={closeOverlay} />
      )}
      {overlay === 'share' && <ShareSheet set={set} onClose={closeOverlay} />}
      {overlay === 'kind' && <SetKindSheet setId={setId} onClose={closeOverlay} />}
      {overlay === 'rename' && (
        <NameDialog
          title={t('bookmarks.sets.rename')}
          initialName={set.name}
          onSave={(name) => bookmarks.renameSet(setId, name)}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t('bookmarks.sets.deleteTitle')}
          message={t('bookmarks.sets.deleteMessage', { name: set.name })}
          onConfirm={deleteSet}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

function ShareSheet({ set, onClose }) {
  const t = useTranslator();
  const { bookmarkExport } = useServices();
  const formats = [
    {
      extension: 'zip',
      title: t('bookmarks.share.zipTitle'),
      subtitle: t('bookmarks.share.zipSubtitle'),
      writeFile: (fileUri, reportProgress) =>
        bookmarkExport.writeSetArchive(set.id, fileUri, reportProgress),
    },
    {
      extension: 'gpx',
      title: t('bookmarks.share.gpxTitle'),
      subtitle: t('bookmarks.share.gpxSubtitle'),
      writeFile: (fileUri) => bookmarkExport.writeSetGpx(set.id, fileUri),
    },
  ];
  return (
    <ExportSheet
      title={t('bookmarks.share.title')}
      fileName={set.name}
      formats={formats}
      onClose={onClose}
    />
  );
}
