import { useQuery } from '@tanstack/react-query';
import { sum } from 'd3-array';
import { useState } from 'react';
import { SectionList } from 'react-native';
import Button from '../../components/Button';
import { EmptyContent } from '../../components/EmptyState';
import Header from '../../components/Header';
import IconButton from '../../components/IconButton';
import ImportButton from '../../components/ImportButton';
import QueryContent from '../../components/QueryContent';
import { CONTENT_STYLE } from '../../components/ScrollContent';
import SectionLabel from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { useRegions } from '../../hooks/useRegions';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import MapsListHeader from './MapsListHeader';
import RegionCard from './RegionCard';
import RegionDialogs from './RegionDialogs';

/** Downloads are in the order of the queue, and saved regions newest first. */
function groupRegions(regions, t, { formatFileSize }) {
  const filterByState = (...states) => regions.filter(({ state }) => states.includes(state));
  const size = formatFileSize(sum(filterByState('done'), ({ bytes }) => bytes)).text;
  return [
    { key: 'downloading', data: filterByState('queued', 'downloading', 'paused') },
    { key: 'failed', data: filterByState('failed') },
    { key: 'saved', data: filterByState('done').reverse() },
  ]
    .filter(({ data }) => data.length > 0)
    .map((section) => ({ ...section, title: t(`maps.sections.${section.key}`, { size }) }));
}

export default function MapsScreen({ navigation }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { fileImport, regionCatalog } = useServices();
  const regions = useRegions();
  const catalogQuery = useQuery({
    queryKey: ['regionCatalog'],
    queryFn: () => regionCatalog.loadRegions().then(() => true),
  });
  const [dialog, setDialog] = useState(null);
  const dialogRegion = regions.find(({ id }) => id === dialog?.regionId);

  // A long deletion reports its end late, when the dialog of another region may be open.
  function changeDialog(name) {
    setDialog((current) => (current.regionId === dialog.regionId ? { ...current, name } : current));
  }

  const openSelection = () => navigation.navigate('RegionSelection');
  const importPackage = () => fileImport.pickAndImportFile('region');

  return (
    <>
      <Header title={t('app.tabs.Maps')}>
        <ImportButton kind="region" label={t('maps.importPackage')} />
        <IconButton
          variant="header"
          icon="add"
          label={t('maps.newRegion')}
          onPress={openSelection}
        />
      </Header>
      <QueryContent query={catalogQuery}>
        {() => (
          <SectionList
            sections={groupRegions(regions, t, formatter)}
            keyExtractor={(region) => region.id}
            contentContainerStyle={CONTENT_STYLE}
            stickySectionHeadersEnabled={false}
            ListHeaderComponent={MapsListHeader}
            renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
            renderItem={({ item: region }) => (
              <RegionCard
                region={region}
                onOpenDialog={(name) => setDialog({ regionId: region.id, name })}
              />
            )}
            ListEmptyComponent={
              <EmptyContent
                icon="map-outline"
                title={t('maps.emptyTitle')}
                message={t('maps.emptyMessage')}
              >
                <Button
                  icon="cloud-download-outline"
                  label={t('maps.addRegion')}
                  onPress={openSelection}
                />
                <Button variant="text" label={t('common.importFile')} onPress={importPackage} />
              </EmptyContent>
            }
          />
        )}
      </QueryContent>
      {dialogRegion && (
        <RegionDialogs region={dialogRegion} dialogName={dialog.name} onChange={changeDialog} />
      )}
    </>
  );
}
