import ListRow from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

export default function RestoreRow() {
  const t = useTranslator();
  const { fileImport } = useServices();
  return (
    <ListRow
      icon="refresh-outline"
      title={t('backup.restore.title')}
      subtitle={t('backup.restore.subtitle')}
      onPress={() => fileImport.pickAndImportFile('backup')}
    />
  );
}
