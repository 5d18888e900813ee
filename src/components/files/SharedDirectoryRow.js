import { useMutation, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import ListRow from '../ListRow';

/** A row for a Card. It explains the shared directory, and on Android a tap chooses it. */
export default function SharedDirectoryRow() {
  const t = useTranslator();
  const { sharedStorage } = useServices().platform;
  if (sharedStorage.fixedDirectoryUri === null) {
    return <PickedDirectoryRow />;
  }
  return (
    <ListRow
      icon="folder-open-outline"
      title={t('files.sharedDirectory.title')}
      subtitle={t('files.sharedDirectory.fixed')}
    />
  );
}

function PickedDirectoryRow() {
  const t = useTranslator();
  const { sharedDirectory, fileImport } = useServices();
  const directory = useStore(sharedDirectory.store, (state) => state.pickedDirectory);
  const uriQuery = useQuery({
    queryKey: ['sharedDirectory', directory],
    queryFn: sharedDirectory.findDirectoryUri,
    // Other apps can delete the directory at any time.
    staleTime: 0,
  });
  const pickMutation = useMutation({
    mutationFn: sharedDirectory.pickDirectory,
    onSuccess() {
      uriQuery.refetch();
      fileImport.scanSharedDirectory();
    },
  });
  const isUnavailable = directory !== null && uriQuery.data === null;

  function getSubtitle() {
    if (directory === null) {
      return t('files.sharedDirectory.notChosen');
    }
    return isUnavailable
      ? t('files.sharedDirectory.unavailable', directory)
      : t('files.sharedDirectory.chosen', directory);
  }

  return (
    <ListRow
      icon="folder-open-outline"
      tone={isUnavailable ? 'warning' : 'accent'}
      title={t('files.sharedDirectory.title')}
      subtitle={getSubtitle()}
      disabled={pickMutation.isPending}
      onPress={() => pickMutation.mutate()}
    />
  );
}
