import { max, sort } from 'd3-array';
import { FlatList, View } from 'react-native';
import { getClimbBandIndex } from '../../domain/instruments/climbBand';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { CLIMB_COLORS, TABULAR_FIGURES } from '../../styles/tokens';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import BottomSheet from '../overlays/BottomSheet';
import { CONTENT_STYLE } from '../ScrollContent';
import StatGrid from '../StatGrid';

function listStats(summary, { thermals, glides }, t, formatter) {
  const climbStats = [
    { label: t('soaring.thermals.gain'), ...formatter.formatAltitude(summary.gainM) },
    { label: t('soaring.thermals.time'), ...formatter.formatDuration(summary.circlingMillis) },
    { label: t('soaring.thermals.average'), ...formatter.formatVario(summary.averageClimbMs) },
  ];
  const glideStats = [
    { label: t('logbook.soaring.gliding'), ...formatter.formatDistance(summary.glideDistanceM) },
    { label: t('logbook.soaring.ratio'), value: formatRatio(summary.glideRatio, formatter) },
    { label: t('logbook.soaring.speed'), ...formatter.formatSpeed(summary.glideSpeedMs) },
  ];
  return [...(thermals.length > 0 ? climbStats : []), ...(glides.length > 0 ? glideStats : [])];
}

function formatRatio(ratio, { formatNumber }) {
  return ratio === null ? formatNumber(null) : `${formatNumber(ratio, 1)}:1`;
}

/** Thermals and glides in the order flown. `summary` is that of `summarizeClimbsAndGlides`. */
export default function ThermalListSheet({ thermals, glides, summary, onSelect, onClose }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const maxClimbMs = max(thermals, (thermal) => thermal.averageClimbMs);
  const renderItem = ({ item }) =>
    thermals.includes(item) ? (
      <ThermalCard thermal={item} maxClimbMs={maxClimbMs} onPress={() => onSelect(item)} />
    ) : (
      <GlideCard glide={item} onPress={() => onSelect(item)} />
    );
  return (
    <BottomSheet title={t('logbook.soaring.title')} isScrollable={false} onClose={onClose}>
      <FlatList
        data={sort([...thermals, ...glides], (item) => item.startTime)}
        keyExtractor={(item) => String(item.startTime)}
        contentContainerStyle={CONTENT_STYLE}
        ListHeaderComponent={
          <View className="px-1 pb-1">
            <StatGrid stats={listStats(summary, { thermals, glides }, t, formatter)} />
          </View>
        }
        renderItem={renderItem}
      />
    </BottomSheet>
  );
}

function GlideCard({ glide, onPress }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { startTime, distanceM, lossM, ratio, speedMs } = glide;
  const heightChange = formatter.formatAltitude(-lossM, { showPlusSign: true }).text;
  return (
    <Card>
      <ListRow
        icon="trending-down"
        tone="info"
        title={`${formatter.formatDistance(distanceM).text} · ${heightChange}`}
        subtitle={`${formatter.formatTime(startTime)} · ${formatter.formatSpeed(speedMs).text}`}
        trailing={
          <AppText variant="rowTitle" tone="info" style={TABULAR_FIGURES}>
            {formatRatio(ratio, formatter)}
          </AppText>
        }
        accessibilityHint={t('logbook.soaring.openPlayer')}
        onPress={onPress}
      />
    </Card>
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
        icon="trending-up"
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
