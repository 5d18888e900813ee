import { MILLIS_PER_HOUR, MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';
import { findSunsetTime } from '../../domain/geo/solarTime';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';

const TRIP_METER = { group: 'trip', Renderer: ValueMeter, minSize: VALUE_METER_MIN_SIZE };
const SECONDS_PER_HOUR = MILLIS_PER_HOUR / MILLIS_PER_SECOND;

function selectSunsetValues({ flightState: { now, lastFix } }, { formatter, t }) {
  const sunsetTime = lastFix && findSunsetTime(now, lastFix);
  if (sunsetTime === null) {
    return { value: UNKNOWN_VALUE };
  }
  const caption = formatter.formatTime(sunsetTime);
  if (sunsetTime <= now) {
    return { value: t('meters.afterSunset'), caption };
  }
  const remainingMillis = Math.max(sunsetTime - now, MILLIS_PER_MINUTE);
  return { ...formatter.formatDuration(remainingMillis), caption, sizingText: '0:00' };
}

function selectAscentRateValues({ hike, flightState }, { formatter, t }) {
  const climbMs = flightState.fix === null ? null : (hike?.climbMs ?? null);
  const { value, unit } = formatter.formatAltitude(climbMs && climbMs * SECONDS_PER_HOUR);
  return { value, unit: `${unit}/${t('units.h')}`, sizingText: '000' };
}

export const TRIP_METERS = {
  ascent: {
    ...TRIP_METER,
    labelKey: 'meters.ascent',
    nameKey: 'meters.names.ascent',
    selectValues: ({ hike }, { formatter }) => ({
      ...formatter.formatAltitude(hike?.ascentM),
      sizingText: '0000',
    }),
  },
  ascentRate: {
    ...TRIP_METER,
    labelKey: 'meters.ascentRate',
    nameKey: 'meters.names.ascentRate',
    selectValues: selectAscentRateValues,
  },
  sunset: {
    ...TRIP_METER,
    labelKey: 'meters.sunset',
    nameKey: 'meters.names.sunset',
    selectValues: selectSunsetValues,
  },
  battery: {
    ...TRIP_METER,
    labelKey: 'meters.battery',
    nameKey: 'meters.names.battery',
    // Only the readings of the Fly screen have `battery`.
    selectValues: ({ battery }, { formatter, t }) => ({
      value: formatter.formatNumber(battery?.levelPercent),
      unit: '%',
      caption: battery?.isCharging ? t('meters.charging') : '',
      sizingText: '100',
    }),
  },
};
