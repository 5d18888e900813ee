import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import UnsavedChangesGuard from '../../../components/overlays/UnsavedChangesGuard';
import ScrollContent from '../../../components/ScrollContent';
import SectionLabel from '../../../components/SectionLabel';
import SegmentedControl from '../../../components/SegmentedControl';
import { useServices } from '../../../context/ServicesContext';
import { findQnhDiscrepancy } from '../../../domain/instruments/qnhPlausibility';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import NoticeCard from '../NoticeCard';
import { ElevationForm, QnhForm } from './entryForms';
import GpsCalibration from './GpsCalibration';
import QnhDiscrepancyDialog from './QnhDiscrepancyDialog';
import QnhStatusCard from './QnhStatusCard';

const METHODS = ['gps', 'elevation', 'qnh'];
const EMPTY_DRAFTS = { elevation: '', qnh: '' };

export default function QnhScreen({ navigation }) {
  const t = useTranslator();
  const { formatPressure } = useFormatter();
  const { live, messages, platform, settings } = useServices();
  const hasPressure = useReadings(({ flightState }) => flightState.pressureHpa !== null);
  const [method, setMethod] = useState('gps');
  const [drafts, setDrafts] = useState(EMPTY_DRAFTS);
  const [discrepancy, setDiscrepancy] = useState(null);

  function saveQnh(qnhHpa) {
    Keyboard.dismiss();
    setDiscrepancy(null);
    setDrafts(EMPTY_DRAFTS);
    platform.haptics.playFeedback('success');
    messages.showMessage('altimeter.qnh.saved', { pressure: formatPressure(qnhHpa).text });
    settings.updateSettings({ qnhHpa, qnhSetAt: platform.clock.getTime() });
  }

  function submitQnh(qnhHpa) {
    const qnhDiscrepancy = findQnhDiscrepancy(qnhHpa, live.store.getState().flightState);
    if (qnhDiscrepancy === null) {
      saveQnh(qnhHpa);
    } else {
      setDiscrepancy({ ...qnhDiscrepancy, qnhHpa });
    }
  }

  function renderMethod() {
    const formProps = {
      text: drafts[method],
      onChangeText: (text) => setDrafts({ ...drafts, [method]: text }),
      onSave: submitQnh,
    };
    if (method === 'qnh') {
      return <QnhForm {...formProps} />;
    }
    if (!hasPressure) {
      return (
        <NoticeCard
          icon="speedometer-outline"
          tone="warning"
          title={t('altimeter.qnh.noBarometerTitle')}
          message={t('altimeter.qnh.noBarometerMessage')}
        >
          <Button
            label={t('altimeter.title')}
            icon="bluetooth"
            variant="secondary"
            onPress={() => navigation.navigate('ExternalAltimeter')}
          />
        </NoticeCard>
      );
    }
    if (method === 'elevation') {
      return <ElevationForm {...formProps} />;
    }
    return <GpsCalibration onSave={saveQnh} onEnterElevation={() => setMethod('elevation')} />;
  }

  // The form comes first, so that the keyboard does not cover it.
  return (
    <>
      <Header title={t('altimeter.qnh.title')} hasBackButton />
      <ScrollContent>
        <SegmentedControl
          label={t('altimeter.qnh.methodLabel')}
          options={METHODS.map((value) => ({ value, label: t(`altimeter.qnh.methods.${value}`) }))}
          value={method}
          onChange={setMethod}
        />
        {renderMethod()}
        <SectionLabel>{t('altimeter.qnh.seaLevelPressure')}</SectionLabel>
        <QnhStatusCard />
      </ScrollContent>
      {discrepancy && (
        <QnhDiscrepancyDialog
          {...discrepancy}
          onConfirm={() => saveQnh(discrepancy.qnhHpa)}
          onClose={() => setDiscrepancy(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={Boolean(drafts[method]?.trim())} />
    </>
  );
}
