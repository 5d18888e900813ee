import { useState } from 'react';
import { Keyboard } from 'react-native';
import Button from '../../../components/Button';
import Header from '../../../components/Header';
import UnsavedChangesGuard from '../../../components/overlays/UnsavedChangesGuard';
import ScrollContent from '../../../components/ScrollContent';
import SectionLabel from '../../../components/SectionLabel';
import SegmentedControl from '../../../components/SegmentedControl';
import { useServices } from '../../../context/ServicesContext';
import { findQnhDoubt } from '../../../domain/instruments/qnhPlausibility';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import NoticeCard from '../NoticeCard';
import { ElevationForm, QnhForm } from './entryForms';
import GpsCalibration from './GpsCalibration';
import QnhDoubtDialog from './QnhDoubtDialog';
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
  const [doubt, setDoubt] = useState(null);

  function saveQnh(qnhHpa) {
    Keyboard.dismiss();
    setDoubt(null);
    setDrafts(EMPTY_DRAFTS);
    platform.haptics.playFeedback('success');
    messages.showMessage('altimeter.qnh.saved', { pressure: formatPressure(qnhHpa).text });
    settings.updateSettings({ qnhHpa, qnhSetAt: platform.clock.getTime() });
  }

  function submitQnh(qnhHpa) {
    const qnhDoubt = findQnhDoubt(qnhHpa, live.store.getState().flightState);
    if (qnhDoubt === null) {
      saveQnh(qnhHpa);
    } else {
      setDoubt({ ...qnhDoubt, qnhHpa });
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
      {doubt && (
        <QnhDoubtDialog
          {...doubt}
          onConfirm={() => saveQnh(doubt.qnhHpa)}
          onClose={() => setDoubt(null)}
        />
      )}
      <UnsavedChangesGuard hasChanges={Boolean(drafts[method]?.trim())} />
    </>
  );
}
