import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import { useStore } from 'zustand';
import Button from '../../components/Button';
import FileProgressBar from '../../components/files/FileProgressBar';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { useRegions } from '../../hooks/useRegions';
import { useFormatter, useTranslator } from '../../hooks/useSettings';

const ICONS = {
  map: 'map-outline',
  airspace: 'layers-outline',
  gps: 'locate-outline',
  background: 'moon-outline',
  qnh: 'speedometer-outline',
  externalAltimeter: 'bluetooth',
  barometer: 'pulse-outline',
  storage: 'server-outline',
};

const TONES = { problem: 'warning', pending: 'mutedForeground', ready: 'accent' };

function describeCheck({ reason, values }, t, formatter) {
  return t(`preflight.reasons.${reason}`, {
    percent: values.percent,
    size: formatter.formatFileSize(values.byteCount).text,
    distance: formatter.formatDistance(values.distanceM).text,
    accuracy: formatter.formatAltitude(values.accuracyM).text,
    pressure: formatter.formatPressure(values.pressureHpa).text,
    time: formatter.formatTime(values.time),
    age:
      values.ageDays > 0
        ? t('preflight.importedDaysAgo', { count: values.ageDays })
        : t('preflight.importedToday'),
  });
}

export default function CheckRow({ check, onRunAction }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const running = useMutation({ mutationFn: async () => onRunAction() });
  const title = t(`preflight.checks.${check.id}`);

  function renderTrailing() {
    if (check.status === 'ready') {
      return <Icon name="checkmark-circle" size={24} tone="success" />;
    }
    if (check.status === 'pending') {
      return <Icon name="time-outline" size={24} tone="mutedForeground" />;
    }
    return (
      <Button
        label={t(`preflight.actions.${check.action}`)}
        isCompact
        disabled={running.isPending}
        onPress={() => running.mutate()}
      />
    );
  }

  return (
    <View role="group" aria-label={`${title}: ${t(`preflight.sections.${check.status}`)}`}>
      <ListRow
        icon={ICONS[check.id]}
        tone={TONES[check.status]}
        title={title}
        subtitle={describeCheck(check, t, formatter)}
        trailing={renderTrailing()}
      />
      {check.reason === 'mapDownloading' && <DownloadProgress label={title} />}
    </View>
  );
}

/** The progress of the running download; an earlier one may precede the area's own. */
function DownloadProgress({ label }) {
  const progress = useStore(useServices().downloadQueue.store, (state) => state.progress);
  const region = useRegions().find(({ id }) => id === progress?.regionId);
  return (
    <View className="px-3.5 pb-3.5">
      <FileProgressBar
        label={label}
        fraction={region ? progress.savedTileCount / region.tileCount : 0}
      />
    </View>
  );
}
