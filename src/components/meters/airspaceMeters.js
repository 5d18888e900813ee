import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import { getAirspaceName } from '../../i18n/airspaceText';
import AirspaceMeter from './AirspaceMeter';

function describeInactiveState(airspace, t) {
  return {
    value: UNKNOWN_VALUE,
    note: t(`airspace.meters.status.${airspace.status}`),
  };
}

function selectNearestValues({ airspace }, { formatter, t }) {
  if (airspace.status !== 'active') {
    return describeInactiveState(airspace, t);
  }
  if (airspace.nearest === null) {
    const noteKey = airspace.isNearBorder ? 'nearBorder' : 'noneNearby';
    return { value: t('airspace.meters.far'), note: t(`airspace.meters.${noteKey}`) };
  }

  const { horizontalM, verticalM, separationM, direction, uncertainty } = airspace.nearest;
  const note = getAirspaceName(airspace.nearest.airspace, t);
  if (separationM === 0) {
    const value =
      uncertainty === null ? t('airspace.meters.inside') : t('airspace.meters.possiblyInside');
    return { value, note, isAlarming: true };
  }
  const height = formatter.formatAltitude(verticalM);
  const arrow = direction === 'above' ? '↑' : '↓';
  if (horizontalM === 0) {
    return { value: arrow + height.value, unit: height.unit, sizingText: 'M0000', note };
  }
  const { value, unit } = formatter.formatDistance(horizontalM);
  return {
    value,
    unit,
    sizingText: '000',
    note: verticalM > 0 ? `${arrow}${height.text} · ${note}` : note,
  };
}

function selectClimbLimitValues({ airspace, flightState }, { formatter, t }) {
  if (airspace.status !== 'active') {
    return describeInactiveState(airspace, t);
  }
  const { status, altitudeM } = airspace.climbLimit;
  if (status === 'limited') {
    const { value, unit } = formatter.formatAltitude(altitudeM);
    return { value, unit, sizingText: '0000', isAlarming: flightState.altitudeM > altitudeM };
  }
  const note = t(`airspace.meters.climbStatus.${status}`);
  if (status !== 'unlimited') {
    return { value: UNKNOWN_VALUE, note };
  }
  return {
    value: t('airspace.meters.noLimit'),
    note: airspace.isNearBorder ? t('airspace.meters.nearBorder') : note,
  };
}

const AIRSPACE_METER = { Renderer: AirspaceMeter, minSize: { width: 128, height: 66 } };

export const AIRSPACE_METERS = {
  nearestAirspace: {
    ...AIRSPACE_METER,
    labelKey: 'airspace.meters.nearest',
    nameKey: 'airspace.meters.nearestName',
    group: 'navigation',
    selectValues: selectNearestValues,
  },
  climbLimit: {
    ...AIRSPACE_METER,
    labelKey: 'airspace.meters.climbLimit',
    group: 'soaring',
    minSize: { width: 88, height: 52 },
    selectValues: selectClimbLimitValues,
  },
};
