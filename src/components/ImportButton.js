import { useServices } from '../context/ServicesContext';
import { useTranslator } from '../hooks/useSettings';
import IconButton from './IconButton';

/** The header button that opens the file picker. `kind` is that of `pickAndImportFile`. */
export default function ImportButton({ kind, label }) {
  const t = useTranslator();
  const { fileImport } = useServices();
  return (
    <IconButton
      variant="header"
      icon="download-outline"
      label={label ?? t('common.importFile')}
      onPress={() => fileImport.pickAndImportFile(kind)}
    />
  );
}
