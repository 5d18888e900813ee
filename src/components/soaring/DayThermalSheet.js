import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { calculateBearing, calculateDistance } from '../../domain/geo/sphere';
import { useLiveState } from '../../hooks/useLiveState';
import { useFormatter, useSetting, useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import BottomSheet from '../overlays/BottomSheet';
import SectionLabel from '../SectionLabel';
import SwitchRow from '../SwitchRow';

/** The day's thermals, newest first, or only those of startTimes; and the thermal map's switch. */
export default function DayThermalSheet({ startTimes, onClose }) {
  const t = useTranslator();
  const { updateSettings } = useServices().settings;
  const isMapShown = useSetting('thermalMap');
  const thermals = useLiveState((state) => state.thermals.list)
    .filter(({ startTime }) => startTimes?.includes(startTime) ?? true)
    .reverse();
  return (
    <BottomSheet title={t('thermals.title')} hasScrim={false} onClose={onClose}>
      {!startTimes && (
        <>
          <Card>
            <SwitchRow
              icon="flame-outline"
              title={t('thermals.map')}
              subtitle={t('thermals.mapHint')}
              value={isMapShown}
              onChange={(thermalMap) => updateSettings({ thermalMap })}
            />
          </Card>
          <SectionLabel>{t('thermals.today')}</SectionLabel>
        </>
      )}
      {thermals.length === 0 ? (
        <AppText tone="mutedForeground">{t('thermals.empty')}</AppText>
      ) : (
        <Card>
          {thermals.map((thermal) => (
            <ThermalRow key={thermal.startTime} thermal={thermal} onGoTo={onClose} />
          ))}
        </Card>
      )}
    </BottomSheet>
  );
}

function ThermalRow({ thermal, onGoTo }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { goTo } = useServices();
  const { lat, lon } = thermal;
  const climb = formatter.formatVario(thermal.averageClimbMs);
  const gain = formatter.formatAltitude(thermal.gainM, { showPlusSign: true }).text;
  const time = formatter.formatTime(thermal.startTime);
  const positionText = useLiveState(
    ({ flightState: { fix } }) =>
      fix &&
      t('thermals.rowPosition', {
        distance: formatter.formatDistance(calculateDistance(fix, thermal)).text,
        bearing: formatter.formatBearing(calculateBearing(fix, thermal)),
      }),
  );

  function startGoTo() {
    goTo.setDestination({ name: t('thermals.name', { climb: climb.value }), lat, lon, altM: null });
    onGoTo();
  }

  return (
    <View className="flex-row items-center gap-2 py-2 pl-3.5 pr-2">
      <View className="flex-1 gap-0.5">
        <AppText variant="rowTitle">{t('thermals.row', { climb: climb.text, gain })}</AppText>
        <AppText variant="secondary">
          {t('thermals.rowDetails', {
            time,
            altitude: formatter.formatAltitude(thermal.topAltM).text,
          })}
        </AppText>
        {positionText && <AppText variant="secondary">{positionText}</AppText>}
      </View>
      <Button
        label={t('thermals.goTo')}
        aria-label={t('thermals.goToLabel', { time })}
        onPress={startGoTo}
      />
    </View>
  );
}
