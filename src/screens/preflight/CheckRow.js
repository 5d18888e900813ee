import { useMutation } from '@tanstack/react-query';
import { useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import DownloadProgress from './DownloadProgress';

const ICONS = {
  map: 'map-outline',
  airspace: 'layers-outline',
  route: 'trail-sign-outline',
  routeMap: 'map-outline',
  routeAirspace: 'layers-outline',
  notifications: 'notifications-outline',
  glider: 'paper-plane-outline',
  landingFields: 'flag-outline',
  battery: 'battery-half-outline',
  gps: 'locate-outline',
  background: 'moon-outline',
  qnh: 'speedometer-outline',
  externalAltimeter: 'bluetooth',
  barometer: 'pulse-outline',
  storage: 'server-outline',
};

// Row widths at the default text size. Below the first, a button takes the icon's space; below the
// second, it moves under the text.
const MIN_ICON_ROW_WIDTH = 310;
const MIN_INLINE_ROW_WIDTH = 260;

const BUTTON_STYLE = { minWidth: 84 };
const TONES = {
  problem: 'warning',
  pending: 'mutedForeground',
  note: 'mutedForeground',
  ready: 'accent',
};
const STATUS_ICONS = {
  ready: { name: 'checkmark-circle', tone: 'success' },
  problem: { name: 'alert-circle', tone: 'warning' },
  pending: { name: 'time-outline', tone: 'mutedForeground' },
};

function describeCheck({ reason, values }, t, formatter) {
  return t(`preflight.reasons.${reason}`, {
    name: values.name,
    count: values.count,
    percent: values.percent,
    distance: formatter.formatDistance(values.distanceM).text,
    error: formatter.formatAltitude(values.errorM).text,
    glideRatio: formatter.formatNumber(values.glideRatio, 1),
    classes: values.categories?.map((category) => t(`airspace.categories.${category}`)).join(', '),
    size: formatter.formatFileSize(values.byteCount).text,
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
  const actionMutation = useMutation({ mutationFn: async () => onRunAction(check) });
  const title = t(`preflight.checks.${check.id}`);
  const [size, handleLayout] = useLayoutSize();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const rowWidth = (size?.width ?? windowWidth) / fontScale;

  const button = check.action && (
    <Button
      label={t(`preflight.actions.${check.action}`)}
      variant={check.status === 'note' ? 'secondary' : 'primary'}
      isCompact
      style={BUTTON_STYLE}
      disabled={actionMutation.isPending}
      onPress={() => actionMutation.mutate()}
    />
  );
  const hasInlineButton = button !== null && rowWidth >= MIN_INLINE_ROW_WIDTH;
  const hasIcon = !hasInlineButton || rowWidth >= MIN_ICON_ROW_WIDTH;
  const statusIcon = button === null && <Icon size={24} {...STATUS_ICONS[check.status]} />;

  return (
    <View
      role="group"
      aria-label={`${title}: ${t(`preflight.sections.${check.status}`)}`}
      onLayout={handleLayout}
    >
      <ListRow
        icon={hasIcon ? ICONS[check.id] : null}
        tone={TONES[check.status]}
        title={title}
        subtitle={describeCheck(check, t, formatter)}
        trailing={hasInlineButton ? button : statusIcon}
      />
      {button !== null && !hasInlineButton && <View className="px-3.5 pb-3">{button}</View>}
      {check.reason === 'mapDownloading' && <DownloadProgress label={title} />}
    </View>
  );
}
