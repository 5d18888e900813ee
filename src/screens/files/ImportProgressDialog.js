import { View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import FileProgressBar from '../../components/files/FileProgressBar';
import AppDialog from '../../components/overlays/AppDialog';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

export default function ImportProgressDialog({ fileName, fileNumber, fileCount, fraction }) {
  const t = useTranslator();
  const { fileImport, restore } = useServices();
  const isRestoring = useStore(restore.store, (state) => state.isRestoring);
  const title = t(isRestoring ? 'backup.restore.progress' : 'files.progress.title');
  const actions = [
    { label: t('common.cancel'), variant: 'secondary', onPress: fileImport.cancelImport },
    // A whole logbook takes minutes, which must not keep a pilot from the instruments. A restore
    // holds the database, for which every other screen would wait.
    !isRestoring && {
      label: t('files.progress.hide'),
      variant: 'secondary',
      onPress: fileImport.hideProgress,
    },
  ].filter(Boolean);
  return (
    <AppDialog icon="download-outline" title={title} actions={actions}>
      <View className="gap-2.5 pb-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {fileName}
        </AppText>
        <FileProgressBar label={title} fraction={fraction} />
        {fileCount > 1 && (
          <AppText variant="secondary">
            {t('files.progress.position', { fileNumber, fileCount })}
          </AppText>
        )}
      </View>
    </AppDialog>
  );
}
