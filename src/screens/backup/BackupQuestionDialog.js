import { useStore } from 'zustand';
import AppDialog from '../../components/overlays/AppDialog';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

/** Asks whether the exported backup has left the app. Closing the dialog answers no. */
export default function BackupQuestionDialog() {
  const t = useTranslator();
  const { backup } = useServices();
  const { unconfirmedBackup } = useStore(backup.questionStore);
  if (unconfirmedBackup === null) {
    return null;
  }
  const textKey = `backup.questions.${unconfirmedBackup.outcome}`;
  return (
    <AppDialog
      icon="shield-outline"
      tone="warning"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      onClose={backup.dismissQuestion}
      actions={[
        { label: t(`${textKey}.deny`), variant: 'secondary', onPress: backup.dismissQuestion },
        { label: t(`${textKey}.confirm`), variant: 'secondary', onPress: backup.confirmBackup },
      ]}
    />
  );
}
