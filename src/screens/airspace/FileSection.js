import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import AirspaceListSheet from '../../components/airspace/AirspaceListSheet';
import { joinDetails } from '../../i18n/airspaceText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ActionSheet from '../../components/overlays/ActionSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import SectionLabel from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

function IncompleteSheet({ fileId, onClose }) {
  const t = useTranslator();
  const { airspaceLibrary } = useServices();
  const { data: items } = useQuery({
    queryKey: ['airspaces', 'incomplete', fileId],
    queryFn: async () =>
      (await airspaceLibrary.listFileAirspaces(fileId))
        .filter((airspace) => airspace.isIncomplete)
        .map((airspace) => ({ airspace })),
  });
  return (
    items && (
      <AirspaceListSheet
        title={t('airspace.files.incompleteTitle')}
        message={t('airspace.files.incompleteMessage')}
        items={items}
        onClose={onClose}
      />
    )
  );
}

function FileRow({ file }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { airspaceLibrary, messages } = useServices();
  const [overlay, setOverlay] = useState(null);
  const closeOverlay = () => setOverlay(null);
  const incompleteText =
    file.incompleteCount > 0 &&
    t('airspace.files.incompleteCount', { count: file.incompleteCount });

  async function deleteFile() {
    await airspaceLibrary.deleteFile(file.id);
    messages.showMessage('airspace.files.deleted');
  }

  const actions = [
    {
      icon: 'map-outline',
      title: t('airspace.files.showOnMap'),
      onPress: () => navigation.navigate('AirspaceMap', { fileName: file.fileName }),
    },
    incompleteText && {
      icon: 'alert-circle-outline',
      tone: 'warning',
      title: t('airspace.files.incompleteTitle'),
      onPress: () => setOverlay('incomplete'),
    },
    {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('common.delete'),
      onPress: () => setOverlay('delete'),
    },
  ].filter(Boolean);

  const countText = joinDetails([
    t('airspace.count', { count: file.airspaceCount }),
    incompleteText,
    file.damagedCount > 0 && t('airspace.files.damagedCount', { count: file.damagedCount }),
    file.isPartial === 1 && t('airspace.files.partial'),
  ]);
  const dateText = t('airspace.files.importedOn', { date: formatter.formatDate(file.importedAt) });
  return (
    <>
      <ListRow
        icon="layers-outline"
        tone={file.isDamaged ? 'warning' : undefined}
        title={file.fileName}
        subtitle={`${countText}\n${dateText}`}
        trailing={<Icon name="ellipsis-horizontal" tone="mutedForeground" />}
        onPress={() => setOverlay('actions')}
      />
      {overlay === 'actions' && (
        <ActionSheet title={file.fileName} actions={actions} onClose={closeOverlay} />
      )}
      {overlay === 'incomplete' && <IncompleteSheet fileId={file.id} onClose={closeOverlay} />}
      {overlay === 'delete' && (
        <ConfirmDialog
          title={t('airspace.files.deleteTitle')}
          message={t('airspace.files.deleteMessage', { fileName: file.fileName })}
          onConfirm={deleteFile}
          onClose={closeOverlay}
        />
      )}
    </>
  );
}

export default function FileSection({ files }) {
  const t = useTranslator();
  return (
    <>
      <SectionLabel>{t('airspace.files.title')}</SectionLabel>
      <Card>
        {files.map((file) => (
          <FileRow key={file.id} file={file} />
        ))}
      </Card>
    </>
  );
}
