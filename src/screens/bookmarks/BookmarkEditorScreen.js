import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Card from '../../components/Card';
import { useCoordinateFields } from '../../components/coordinates/useCoordinateFields';
import FormLayout from '../../components/FormLayout';
import Header from '../../components/Header';
import UnsavedChangesGuard from '../../components/overlays/UnsavedChangesGuard';
import QueryContent from '../../components/QueryContent';
import SegmentedControl from '../../components/SegmentedControl';
import TextField from '../../components/TextField';
import { BOOKMARK_KINDS } from '../../config/bookmarkKinds';
import { useServices } from '../../context/ServicesContext';
import { useBookmark } from '../../hooks/useBookmarks';
import { useTranslator } from '../../hooks/useSettings';
import PhotoSection from './PhotoSection';
import PositionSection from './PositionSection';
import SetSection from './SetSection';
import { usePhotoDraft } from './usePhotoDraft';

const DESCRIPTION_STYLE = { minHeight: 96 };

/** Edits the bookmark `bookmarkId`, or creates one in the set `setId`. */
export default function BookmarkEditorScreen({ route }) {
  const { bookmarkId, setId } = route.params;
  return bookmarkId ? (
    <StoredBookmarkForm bookmarkId={bookmarkId} />
  ) : (
    <NewBookmarkForm setId={setId} />
  );
}

function StoredBookmarkForm({ bookmarkId }) {
  const t = useTranslator();
  const query = useBookmark(bookmarkId);
  const bookmark = query.data;
  if (bookmark) {
    return <BookmarkForm key={bookmark.id} bookmark={bookmark} initialPosition={bookmark} />;
  }
  return (
    <>
      <Header title={t('bookmarks.form.editTitle')} hasBackButton />
      <QueryContent query={query}>{() => null}</QueryContent>
    </>
  );
}

function NewBookmarkForm({ setId }) {
  const { live } = useServices();
  const [initialFix] = useState(() => live.store.getState().flightState.fix);
  const bookmark = { setId, name: '', kind: 'other', description: '', photoNames: [] };
  return <BookmarkForm bookmark={bookmark} initialPosition={initialFix} />;
}

function BookmarkForm({ bookmark, initialPosition }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const { bookmarks, messages } = useServices();
  const [name, setName] = useState(bookmark.name);
  const [kind, setKind] = useState(bookmark.kind);
  const [description, setDescription] = useState(bookmark.description);
  const [setId, setSetId] = useState(bookmark.setId);
  const photos = usePhotoDraft(bookmark.photoNames);
  const coordinates = useCoordinateFields(initialPosition);
  const saveMutation = useMutation({
    mutationFn: () =>
      bookmarks.saveBookmark({
        bookmarkId: bookmark.id,
        setId,
        name,
        kind,
        description,
        photoNames: photos.photoNames,
        ...coordinates.position,
      }),
    onSuccess: () => messages.showMessage('bookmarks.form.saved'),
  });
  // An effect, because the guard must have rendered as inactive before the screen is left.
  useEffect(() => {
    if (saveMutation.isSuccess) {
      navigation.goBack();
    }
  }, [saveMutation.isSuccess, navigation]);

  const hasName = name.trim() !== '';
  const hasChanges =
    name !== bookmark.name ||
    kind !== bookmark.kind ||
    description !== bookmark.description ||
    setId !== bookmark.setId ||
    photos.hasChanges ||
    coordinates.hasChanges;
  const saveButtonProps = {
    disabled: !hasName || coordinates.position === null || photos.pendingSource !== null,
    isBusy: saveMutation.isPending || saveMutation.isSuccess,
    onPress: () => saveMutation.mutate(),
  };

  return (
    <>
      <FormLayout
        title={t(bookmark.id ? 'bookmarks.form.editTitle' : 'bookmarks.form.newTitle')}
        saveButtonProps={saveButtonProps}
      >
        <Card>
          <View className="gap-3 p-3.5">
            <TextField
              label={t('common.name')}
              value={name}
              error={hasChanges && !hasName ? t('common.nameRequired') : null}
              onChangeText={setName}
            />
            <SegmentedControl
              label={t('landingFields.kind')}
              options={BOOKMARK_KINDS.map((value) => ({
                value,
                label: t(`landingFields.kinds.${value}`),
              }))}
              value={kind}
              onChange={setKind}
            />
            <TextField
              multiline
              label={t('bookmarks.form.description')}
              placeholder={t('bookmarks.form.descriptionPlaceholder')}
              value={description}
              contentStyle={DESCRIPTION_STYLE}
              onChangeText={setDescription}
            />
          </View>
        </Card>
        <PhotoSection photos={photos} />
        <PositionSection fields={coordinates} />
        <SetSection setId={setId} onChange={setSetId} />
      </FormLayout>
      <UnsavedChangesGuard hasChanges={hasChanges && !saveMutation.isSuccess} />
    </>
  );
}
