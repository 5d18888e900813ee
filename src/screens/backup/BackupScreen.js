import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ExportSheet from '../../components/files/ExportSheet';
import Header from '../../components/Header';
import ListRow from '../../components/ListRow';
import ScrollContent from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import NoticeCard from '../more/NoticeCard';
import BackupQuestionDialog from './BackupQuestionDialog';
import CountGrid from './CountGrid';
import RescueCard from './RescueCard';
import RestoreRow from './RestoreRow';
import { useLastBackup } from './useLastBackup';

const COUNTED_KINDS = ['flights', 'routes', 'bookmarks'];

export default function BackupScreen({ navigation }) {
  const t = useTranslator();
  const { backup, logbookExport } = useServices();
  const { hasBackup, text } = useLastBackup();
  const [sheet, setSheet] = useState(null);
  const { data: counts } = useQuery({
    queryKey: ['flights', 'backupCounts'],
    queryFn: backup.countItems,
    staleTime: 0,
  });
  const hasFlights = counts?.flights !== 0;

  function openSheet(service, title, formatRow) {
    const { name, format } = service.createExport();
    setSheet({ title, fileName: name, formats: [{ ...format, ...formatRow }] });
  }

  const openBackupSheet = () =>
    openSheet(backup, t('backup.action'), {
      icon: 'archive-outline',
      title: t('backup.format.title'),
      subtitle: t('backup.format.subtitle'),
    });

  const openFlightsSheet = () =>
    openSheet(logbookExport, t('backup.flights.title'), {
      icon: 'documents-outline',
      title: t('backup.flights.format.title'),
      subtitle: t('backup.flights.format.subtitle'),
    });

  return (
    <>
      <Header title={t('backup.title')} hasBackButton />
      <ScrollContent>
        <RescueCard />
        <NoticeCard
          icon={hasBackup ? 'shield-checkmark-outline' : 'shield-outline'}
          tone={hasBackup ? 'success' : 'warning'}
          title={text}
          message={t('backup.explanation')}
        >
          <CountGrid kinds={COUNTED_KINDS} counts={counts} />
          <Button icon="archive-outline" label={t('backup.action')} onPress={openBackupSheet} />
        </NoticeCard>
        <Card>
          <RestoreRow />
          <ListRow
            icon="documents-outline"
            tone={hasFlights ? 'accent' : 'mutedForeground'}
            title={t('backup.flights.title')}
            subtitle={t(hasFlights ? 'backup.flights.subtitle' : 'backup.flights.empty')}
            onPress={hasFlights ? openFlightsSheet : undefined}
          />
        </Card>
        <Card>
          <ListRow
            icon="map-outline"
            tone="info"
            title={t('backup.maps.title')}
            subtitle={t('backup.maps.subtitle')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Maps' })}
          />
        </Card>
      </ScrollContent>
      {sheet && <ExportSheet {...sheet} onClose={() => setSheet(null)} />}
      <BackupQuestionDialog />
    </>
  );
}
