import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { FlatList, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import AppDialog from '../../components/overlays/AppDialog';
import BottomSheet from '../../components/overlays/BottomSheet';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import ImportResultText from './ImportResultText';

const SUCCESS_ICON = { name: 'checkmark-circle-outline', tone: 'success' };
const FAILURE_ICON = { name: 'alert-circle-outline', tone: 'danger' };

function createNavigationAction({ name, params }) {
  if (name === 'Tabs') {
    return StackActions.popTo(name, params);
  }
  // An item gets a new screen, because an open one of the same name can hold unsaved edits.
  return params ? StackActions.push(name, params) : CommonActions.navigate(name);
}

export default function ImportReport({ results }) {
  const { closeDialog } = useServices().importDialogs;
  const navigation = useNavigation();

  function showResult({ report }) {
    closeDialog();
    navigation.dispatch(createNavigationAction(report.destination));
  }

  return results.length === 1 ? (
    <SingleReport result={results[0]} onShow={showResult} onClose={closeDialog} />
  ) : (
    <BatchReport results={results} onShow={showResult} onClose={closeDialog} />
  );
}

function SingleReport({ result, onShow, onClose }) {
  const t = useTranslator();
  const icon = result.failure ? FAILURE_ICON : SUCCESS_ICON;
  return (
    <AppDialog
      icon={icon.name}
      tone={icon.tone}
      title={t(
        result.failure
          ? 'files.report.failed'
          : (result.report.titleKey ?? 'files.report.imported'),
      )}
      onClose={onClose}
      actions={
        result.failure
          ? [{ label: t('common.ok'), onPress: onClose }]
          : [
              { label: t('common.done'), variant: 'secondary', onPress: onClose },
              { label: t('files.report.show'), onPress: () => onShow(result) },
            ]
      }
    >
      <ImportResultText result={result} />
    </AppDialog>
  );
}

function BatchReport({ results, onShow, onClose }) {
  const t = useTranslator();
  const failures = results.filter((result) => result.failure);
  const successes = results.filter((result) => result.report);
  return (
    <BottomSheet
      title={t('files.report.batch', { doneCount: successes.length, totalCount: results.length })}
      isScrollable={false}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <FlatList
        data={[...failures, ...successes]}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => (
          <Card>
            <View className="flex-row gap-3 p-3.5">
              <IconTile {...(item.failure ? FAILURE_ICON : SUCCESS_ICON)} />
              <View className="flex-1 gap-1">
                {item.failure && <AppText variant="rowTitle">{t('files.report.failed')}</AppText>}
                <ImportResultText result={item} />
              </View>
              {item.report && (
                <View className="-my-0.5 -mr-2">
                  <IconButton
                    icon="chevron-forward"
                    tone="mutedForeground"
                    label={t('files.report.show')}
                    onPress={() => onShow(item)}
                  />
                </View>
              )}
            </View>
          </Card>
        )}
      />
    </BottomSheet>
  );
}
