import { useStore } from 'zustand';
import Card from '../../components/Card';
import Header from '../../components/Header';
import ScrollContent from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';
import NoticeCard from '../more/NoticeCard';
import DamagedFileSection from './DamagedFileSection';
import RescueOffer from './RescueOffer';
import RescueResult from './RescueResult';
import RestoreRow from './RestoreRow';
import UnlistedFilesCard from './UnlistedFilesCard';

export default function RescueScreen() {
  const t = useTranslator();
  const { problem, files, unlisted } = useStore(useServices().rescue.store);
  const needsRescue = problem === 'setAside' || problem === 'damaged';
  const result = files.at(-1)?.result;
  return (
    <>
      <Header title={t('backup.rescue.title')} hasBackButton />
      <ScrollContent>
        {needsRescue && <RescueOffer problem={problem} />}
        {!needsRescue && result && <RescueResult {...result} />}
        {problem === 'unlisted' && <UnlistedFilesCard {...unlisted} />}
        {problem === null && !result && (
          <NoticeCard
            icon="checkmark-circle-outline"
            tone="success"
            title={t('backup.rescue.healthy.title')}
            message={t('backup.rescue.healthy.message')}
          />
        )}
        <Card>
          <RestoreRow />
        </Card>
        {files.map((file) => (
          <DamagedFileSection key={file.name} file={file} />
        ))}
      </ScrollContent>
    </>
  );
}
