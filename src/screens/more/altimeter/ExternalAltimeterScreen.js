import Card from '../../../components/Card';
import Header from '../../../components/Header';
import ListRow from '../../../components/ListRow';
import ScrollContent from '../../../components/ScrollContent';
import SectionLabel from '../../../components/SectionLabel';
import { useExternalAltimeter } from '../../../hooks/useAltimeter';
import { useTranslator } from '../../../hooks/useSettings';
import DeviceSearch from './DeviceSearch';
import PairedDevice from './PairedDevice';
import RecalibrationDialog from './RecalibrationDialog';

const HELP_ICONS = {
  devices: 'hardware-chip-outline',
  stodeus: 'timer-outline',
  sound: 'volume-mute-outline',
};

export default function ExternalAltimeterScreen() {
  const t = useTranslator();
  const isPaired = useExternalAltimeter().status !== 'unpaired';
  // The key resets the scroll position, which may be far down a long device list.
  return (
    <>
      <Header title={t('altimeter.title')} hasBackButton />
      <ScrollContent key={isPaired}>
        {isPaired ? <PairedDevice /> : <DeviceSearch />}
        <SectionLabel>{t('altimeter.help.title')}</SectionLabel>
        <Card>
          {Object.entries(HELP_ICONS).map(([topic, icon]) => (
            <ListRow
              key={topic}
              icon={icon}
              tone="mutedForeground"
              title={t(`altimeter.help.${topic}Title`)}
              subtitle={t(`altimeter.help.${topic}Message`)}
            />
          ))}
        </Card>
      </ScrollContent>
      <RecalibrationDialog isPaired={isPaired} />
    </>
  );
}
