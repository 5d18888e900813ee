import { calculateBearing } from '../../domain/geo/sphere';
import { formatLiveTimeToTarget } from '../routes/formatTimeToTarget';
import { getPointName } from '../routes/getPointName';
import { calculateArrowAngle } from './calculateArrowAngle';
import { describeArrival } from './describeArrival';
import TargetMeter from './TargetMeter';
import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';

function formatTargetName(target, t) {
  const { name, pointNumber } = target;
  if (pointNumber === null) {
    return name;
  }
  return name ? `${pointNumber} · ${name}` : getPointName(target, pointNumber, t);
}

function selectTargetValues(readings, { formatter, t }) {
  const { target, isFinished } = readings.navigation;
  const distance = formatter.formatDistance(target?.distanceM);
  const time = formatLiveTimeToTarget(readings, formatter);
  const { model, arrival } = readings.glide;
  const arrivalColumn = describeArrival(arrival, { formatter, t });
  // A detour is flown towards its first turn.
  const bearingDeg = arrival?.isDetour ? calculateBearing(...arrival.path) : target?.bearingDeg;
  return {
    name: target && formatTargetName(target, t),
    isFinished,
    arrowDeg: calculateArrowAngle(readings, bearingDeg),
    distanceValue: distance.value,
    distanceUnit: distance.unit,
    timeValue: time.value,
    timeUnit: time.unit,
    arrivalLabel: model === null ? null : arrivalColumn.label,
    arrivalValue: arrivalColumn.value,
    arrivalUnit: arrivalColumn.unit,
    arrivalTone: arrivalColumn.tone,
  };
}

/** formatQuantity receives the readings and the formatter. */
function createValueMeter({ labelKey, nameKey, formatQuantity }) {
  return {
    labelKey,
    nameKey,
    group: 'navigation',
    sheetName: 'route',
    Renderer: ValueMeter,
    minSize: VALUE_METER_MIN_SIZE,
    selectValues: (readings, { formatter, t }) =>
      readings.navigation.isFinished
        ? { value: t('routes.meters.finished') }
        : { ...formatQuantity(readings, formatter), sizingText: '0.0' },
  };
}

export const TARGET_METERS = {
  target: {
    labelKey: 'routes.meters.target',
    group: 'navigation',
    sheetName: 'route',
    Renderer: TargetMeter,
    minSize: { width: 140, height: VALUE_METER_MIN_SIZE.height },
    selectValues: selectTargetValues,
  },
  targetDistance: createValueMeter({
    labelKey: 'routes.meters.distance',
    nameKey: 'routes.meters.distanceName',
    formatQuantity: ({ navigation }, formatter) =>
      formatter.formatDistance(navigation.target?.distanceM),
  }),
  targetTime: createValueMeter({
    labelKey: 'routes.meters.timeName',
    formatQuantity: formatLiveTimeToTarget,
  }),
};
