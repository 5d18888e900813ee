import { max, sum } from 'd3-array';
import { FlatList, View } from 'react-native';
import { MILLIS_PER_SECOND } from '../../config/units';
import { getClimbBandIndex } from '../../domain/instruments/climbBand';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { CLIMB_COLORS, TABULAR_FIGURES } from '../../styles/tokens';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import BottomSheet from '../overlays/BottomSheet';
import { CONTENT_STYLE } from '../ScrollContent';
import StatGrid from '../StatGrid';

/** gainM is the sum over all thermals. */
export default function ThermalListSheet({ thermals, gainM, onSelect, onClose }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const durationMillis = sum(thermals, (thermal) => thermal.durationMillis);
  const averageClimbMs = (gainM * MILLIS_PER_SECOND) / durationMillis;
  const maxClimbMs = max(thermals, (thermal) => thermal.averageClimbMs);
  const stats = [
    { label: t('soaring.thermals.gain'), ...formatter.formatAltitude(gainM) },
    { label: t('soaring.thermals.time'), ...formatter.formatDuration(durationMillis) },
    { label: t('soaring.thermals.average'), ...formatter.formatVario(averageClimbMs) },
  ];
  return (
    <BottomSheet title={t('soaring.thermals.title')} isScrollable={false} onClose={onClose}>
      <FlatList
        data={thermals}
        keyExtractor={(thermal) => String(thermal.startTime)}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <View className="px-1 pb-1">
            <StatGrid stats={stats} />
          </View>
        }
        renderItem={({ item }) => (
          <ThermalCard thermal={item} maxClimbMs={maxClimbMs} onPress={() => onSelect(item)} />
        )}
      />
    </BottomSheet>
  );
}

function ThermalCard({ thermal, maxClimbMs, onPress }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { startTime, durationMillis, gainM, averageClimbMs, topAltM } = thermal;
  const barStyle = {
    width: `${(100 * averageClimbMs) / maxClimbMs}%`,
    backgroundColor: CLIMB_COLORS[getClimbBandIndex(averageClimbMs)],
  };
  return (
    <Card>
      <ListRow
        icon="play"
        title={t('soaring.thermals.row', {
          gain: formatter.formatAltitude(gainM, { showPlusSign: true }).text,
          duration: formatter.formatDuration(durationMillis).text,
        })}
        subtitle={t('soaring.thermals.rowDetails', {
          time: formatter.formatTime(startTime),
          altitude: formatter.formatAltitude(topAltM).text,
        })}
        trailing={
          <View className="min-w-[60px] gap-1.5">
            <AppText variant="rowTitle" className="text-right" style={TABULAR_FIGURES}>
              {formatter.formatVario(averageClimbMs).text}
            </AppText>
            <View className="h-1 rounded-full bg-control">
              <View className="h-1 rounded-full" style={barStyle} />
            </View>
          </View>
        }
        accessibilityHint={t('soaring.thermals.openPlayer')}
        onPress={onPress}
      />
    </Card>
  );
}
