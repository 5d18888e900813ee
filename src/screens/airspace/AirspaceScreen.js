import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import Header from '../../components/Header';
import ImportButton from '../../components/ImportButton';
import ScrollContent from '../../components/ScrollContent';
import SkeletonList from '../../components/SkeletonList';
import { useServices } from '../../context/ServicesContext';
import { useAirspaceLibrary } from '../../hooks/useAirspace';
import { useTranslator } from '../../hooks/useSettings';
import CategorySections from './CategorySections';
import FileSection from './FileSection';

function AirspaceContent() {
  const t = useTranslator();
  const { airspaceLibrary, fileImport } = useServices();
  const { status, error, files } = useAirspaceLibrary();
  if (status === 'loading') {
    return <SkeletonList />;
  }
  if (status === 'failed') {
    return (
      <ErrorState
        title={t('app.loadFailedTitle')}
        message={t('airspace.loadFailed')}
        error={error}
        onRetry={airspaceLibrary.loadFiles}
      />
    );
  }
  if (files.length === 0) {
    return (
      <EmptyState
        icon="layers-outline"
        title={t('airspace.emptyTitle')}
        message={t('airspace.emptyMessage')}
      >
        <Button
          label={t('airspace.importFile')}
          onPress={() => fileImport.pickAndImportFile('airspace')}
        />
      </EmptyState>
    );
  }
  return (
    <ScrollContent>
      <FileSection files={files} />
      <CategorySections files={files} />
    </ScrollContent>
  );
}

export default function AirspaceScreen() {
  const t = useTranslator();
  return (
    <>
      <Header title={t('airspace.title')} hasBackButton>
        <ImportButton kind="airspace" />
      </Header>
      <AirspaceContent />
    </>
  );
}
