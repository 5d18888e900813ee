import { normalizeBearing } from '../../domain/geo/angles';
import { selectForwardDirection } from '../../domain/route/target';
import { calculateArrivalHeight } from '../../domain/soaring/finalGlide';
import { formatTimeToTarget } from '../routes/formatTimeToTarget';
import { getPointName } from '../routes/getPointName';
import TargetMeter from './TargetMeter';
import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';

function formatTargetName(target, t) {
  const { name, pointNumber } = target;
  if (pointNumber === null) {
    return name;
  }
  return name ? `${pointNumber} · ${name}` : getPointName(target, pointNumber, t);
}

function calculateArrowAngle({ flightState, deviceHeading, navigation: { target } }) {
  const forwardDeg = selectForwardDirection(flightState, deviceHeading);
  const bearingDeg = target?.bearingDeg ?? null;
  if (forwardDeg === null || bearingDeg === null) {
    return null;
  }
  return Math.round(normalizeBearing(bearingDeg - forwardDeg));
}

function selectTargetValues(readings, { formatter, t }) {
  const { target, isFinished } = readings.navigation;
  const distance = formatter.formatDistance(target?.distanceM);
  const time = formatTimeToTarget(target, formatter);
  const arrivalHeightM = calculateArrivalHeight(readings);
  const arrival = formatter.formatAltitude(arrivalHeightM, { showPlusSign: true });
  return {
    name: target && formatTargetName(target, t),
    isFinished,
    arrowDeg: calculateArrowAngle(readings),
    distanceValue: distance.value,
    distanceUnit: distance.unit,
    timeValue: time.value,
    timeUnit: time.unit,
    arrivalValue: arrival.value,
    arrivalUnit: arrival.unit,
  };
}

/** formatQuantity receives the target, which may be null, and the formatter. */
function createValueMeter({ labelKey, nameKey, formatQuantity }) {
  return {
    labelKey,
    nameKey,
    group: 'navigation',
    sheetName: 'route',
    Renderer: ValueMeter,
    minSize: VALUE_METER_MIN_SIZE,
    selectValues: ({ navigation: { target, isFinished } }, { formatter, t }) =>
      isFinished
        ? { value: t('routes.meters.finished') }
        : { ...formatQuantity(target, formatter), sizingText: '0.0' },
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
    formatQuantity: (target, formatter) => formatter.formatDistance(target?.distanceM),
  }),
  targetTime: createValueMeter({
    labelKey: 'routes.meters.timeName',
    formatQuantity: formatTimeToTarget,
  }),
};
