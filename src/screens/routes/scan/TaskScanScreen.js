import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Header from '../../../components/Header';
import { useServices } from '../../../context/ServicesContext';
import { useIsLandscape } from '../../../hooks/useIsLandscape';
import { useTranslator } from '../../../hooks/useSettings';
import { describeError } from '../../../services/describeError';
import PasteDialog from './PasteDialog';
import Viewfinder from './Viewfinder';

/** Adds a task from a QR code, from pasted text or by typing it. */
export default function TaskScanScreen({ navigation }) {
  const t = useTranslator();
  const { platform, messages, routeImport } = useServices();
  const isLandscape = useIsLandscape();
  const [isPasting, setIsPasting] = useState(false);
  const importMutation = useMutation({
    mutationFn: (text) => routeImport.importTaskText(text),
    onSuccess({ summary, destination }) {
      platform.haptics.playFeedback('success');
      messages.showMessage(summary.key, summary.values);
      navigation.replace(destination.name, destination.params);
    },
    meta: { showsOwnError: true },
  });
  const isBusy = importMutation.isPending || importMutation.isSuccess;
  const cause = importMutation.isError ? describeError(importMutation.error) : null;
  const errorText = cause && t(cause.key, cause.values);

  function importText(text) {
    if (!isBusy) {
      importMutation.mutate(text);
    }
  }

  function showPasteDialog(isVisible) {
    importMutation.reset();
    setIsPasting(isVisible);
  }

  return (
    <>
      <Header title={t('tasks.scan.title')} hasBackButton />
      <View
        className={`w-full max-w-content flex-1 gap-3 self-center px-4 pb-3 ${isLandscape ? 'flex-row' : 'flex-col'}`}
      >
        <View className="flex-1 gap-3">
          <Viewfinder onScan={(text) => !isPasting && importText(text)} />
        </View>
        <View className={`justify-center gap-3 ${isLandscape ? 'w-[220px]' : 'w-full'}`}>
          {errorText && !isPasting && <Banner title={errorText} />}
          <ButtonRow>
            <Button
              label={t('tasks.scan.paste')}
              icon="clipboard-outline"
              variant="secondary"
              onPress={() => showPasteDialog(true)}
            />
            <Button
              label={t('tasks.scan.type')}
              icon="create-outline"
              variant="secondary"
              onPress={() => navigation.replace('RouteEditor', { isTask: true })}
            />
          </ButtonRow>
        </View>
      </View>
      {isPasting && !importMutation.isSuccess && (
        <PasteDialog
          error={errorText}
          isBusy={isBusy}
          onSubmit={importText}
          onClose={() => showPasteDialog(false)}
        />
      )}
    </>
  );
}
