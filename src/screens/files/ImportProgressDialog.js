import { View } from 'react-native';
import AppText from '../../components/AppText';
import FileProgressBar from '../../components/files/FileProgressBar';
import AppDialog from '../../components/overlays/AppDialog';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

export default function ImportProgressDialog({
  fileName,
  fileNumber,
  fileCount,
  fraction,
  isInFlight,
}) {
  const t = useTranslator();
  const { importDialogs } = useServices();
  // A pilot who starts an import in flight must be able to get back to the instruments.
  const hideAction = {
    label: t('files.progress.hide'),
    variant: 'secondary',
    onPress: importDialogs.hideDialogs,
  };
  return (
    <AppDialog
      icon="download-outline"
      title={t('files.progress.title')}
      actions={isInFlight ? [hideAction] : undefined}
    >
      <View className="gap-2.5 pb-1">
        <AppText variant="rowTitle" numberOfLines={2}>
          {fileName}
        </AppText>
        <FileProgressBar label={t('files.progress.title')} fraction={fraction} />
        {fileCount > 1 && (
          <AppText variant="secondary">
            {t('files.progress.position', { fileNumber, fileCount })}
          </AppText>
        )}
      </View>
    </AppDialog>
  );
}
