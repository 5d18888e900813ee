import ExportSheet from '../../components/files/ExportSheet';
import ActionSheet from '../../components/overlays/ActionSheet';
import ConfirmDialog from '../../components/overlays/ConfirmDialog';
import NameDialog from '../../components/overlays/NameDialog';
import { useServices } from '../../context/ServicesContext';
import { useMapSource } from '../../hooks/useMapSource';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { isTerrainMissing } from './regionText';

function RegionMenu({ region, onOpenDialog, onClose }) {
  const t = useTranslator();
  const { mapSources, tileStore } = useServices();
  const flySource = useMapSource();
  const actions = [
    ![null, flySource.id].includes(region.sourceId) && {
      icon: 'layers-outline',
      title: t('maps.showOnFly'),
      subtitle: region.sourceName,
      onPress: () => mapSources.selectSource(region.sourceId),
    },
    region.state === 'done' &&
      region.origin === 'download' &&
      isTerrainMissing(region) && {
        icon: 'cloud-download-outline',
        title: t('maps.downloadTerrain'),
        onPress: () => tileStore.resumeDownload(region.id),
      },
    { icon: 'create-outline', title: t('common.rename'), onPress: () => onOpenDialog('rename') },
    region.savedTileCount > 0 &&
      region.stopReason !== 'noMapTiles' && {
        icon: 'share-outline',
        title: t('common.export'),
        onPress: () => onOpenDialog('export'),
      },
    {
      icon: 'trash-outline',
      tone: 'danger',
      title: t('common.delete'),
      onPress: () => onOpenDialog('delete'),
    },
  ];
  return <ActionSheet title={region.name} actions={actions.filter(Boolean)} onClose={onClose} />;
}

function RenameDialog({ region, onClose }) {
  const t = useTranslator();
  const { messages, regionCatalog } = useServices();

  async function renameRegion(name) {
    await regionCatalog.renameRegion(region.id, name);
    messages.showMessage('maps.regionRenamed');
  }

  return (
    <NameDialog
      title={t('maps.renameTitle')}
      initialName={region.name}
      onSave={renameRegion}
      onClose={onClose}
    />
  );
}

function RegionExportSheet({ region, onClose }) {
  const t = useTranslator();
  const { formatFileSize } = useFormatter();
  const { regionPackages } = useServices();
  const format = {
    extension: 'mbtiles',
    title: 'MBTiles',
    subtitle: t('maps.exportFormat', { size: formatFileSize(region.bytes).text }),
    writeFile: (fileUri, reportProgress) =>
      regionPackages.exportPackage({ regionId: region.id, fileUri, reportProgress }),
  };
  return (
    <ExportSheet
      title={t('maps.exportTitle')}
      fileName={region.name}
      formats={[format]}
      onClose={onClose}
    />
  );
}

function DeleteDialog({ region, onClose }) {
  const t = useTranslator();
  const { messages, tileStore } = useServices();

  async function deleteRegion() {
    await tileStore.deleteRegion(region.id);
    messages.showMessage('maps.regionDeleted');
  }

  return (
    <ConfirmDialog
      title={t('maps.deleteTitle')}
      message={t('maps.deleteMessage', { name: region.name })}
      onConfirm={deleteRegion}
      onClose={onClose}
    />
  );
}

function CancelDialog({ region, onClose }) {
  const t = useTranslator();
  const { tileStore } = useServices();
  return (
    <ConfirmDialog
      icon="close-circle-outline"
      title={t('maps.cancelTitle')}
      message={t(region.priorState === null ? 'maps.cancelMessage' : 'maps.cancelRepairMessage', {
        name: region.name,
      })}
      confirmLabel={t('maps.cancelConfirm')}
      cancelLabel={t('maps.cancelKeep')}
      onConfirm={() => tileStore.cancelDownload(region.id)}
      onClose={onClose}
    />
  );
}

const DIALOGS = {
  menu: RegionMenu,
  rename: RenameDialog,
  export: RegionExportSheet,
  delete: DeleteDialog,
  cancel: CancelDialog,
};

/** Shows the region's dialog with dialogName. onChange receives the next name, or null to close. */
export default function RegionDialogs({ region, dialogName, onChange }) {
  const Dialog = DIALOGS[dialogName];
  return Dialog ? (
    <Dialog region={region} onOpenDialog={onChange} onClose={() => onChange(null)} />
  ) : null;
}
