import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import CoordinateFields from '../../components/coordinates/CoordinateFields';
import SectionLabel from '../../components/SectionLabel';
import { useServices } from '../../context/ServicesContext';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useReadings } from '../../hooks/useReadings';
import { useTranslator } from '../../hooks/useSettings';
import PositionPicker from './PositionPicker';

/** `fields` is the result of `useCoordinateFields`. */
export default function PositionSection({ fields }) {
  const t = useTranslator();
  const { live } = useServices();
  const hasMap = useMapComponents() !== null;
  const hasFix = useReadings(({ flightState }) => flightState.fix !== null);
  const [isPicking, setIsPicking] = useState(false);

  function startPicking() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <>
      <SectionLabel>{t('bookmarks.position.title')}</SectionLabel>
      <Card>
        <View className="gap-3 p-3.5">
          <ButtonRow>
            <Button
              isCompact
              variant="secondary"
              icon="locate-outline"
              label={t('bookmarks.position.current')}
              disabled={!hasFix}
              onPress={() => fields.setPosition(live.store.getState().flightState.lastFix)}
            />
            {hasMap && (
              <Button
                isCompact
                variant="secondary"
                icon="map-outline"
                label={t('bookmarks.position.pick')}
                onPress={startPicking}
              />
            )}
          </ButtonRow>
          {!hasFix && (
            <AppText
              variant="secondary"
              tone={fields.position === null ? 'warning' : 'mutedForeground'}
            >
              {t('bookmarks.position.noFix')}
            </AppText>
          )}
          <CoordinateFields fields={fields} />
        </View>
      </Card>
      {isPicking && (
        <PositionPicker
          initialPosition={fields.position}
          onPick={fields.setPosition}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
