import { MILLIS_PER_MINUTE } from '../../config/units';
import { normalizeBearing } from '../../domain/geo/angles';
import { INITIAL_SOARING_STATE } from '../../domain/soaring/soaringState';
import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';
import WindMeter from './WindMeter';

const SOARING_METER = { group: 'soaring', Renderer: ValueMeter, minSize: VALUE_METER_MIN_SIZE };
const WITH_SIGN = { showPlusSign: true };
const MAX_FRACTIONAL_GLIDE_RATIO = 19.95;

export const SOARING_METERS = {
  wind: {
    ...SOARING_METER,
    labelKey: 'soaring.meters.wind',
    Renderer: WindMeter,
    selectValues: selectWindValues,
  },
  averageClimb: {
    ...SOARING_METER,
    labelKey: 'soaring.meters.averageClimb',
    nameKey: 'soaring.meters.averageClimbName',
    selectValues: (readings, { formatter }) => ({
      ...formatter.formatVario(selectCurrentSoaring(readings).averageClimbMs),
      sizingText: '+0.0',
    }),
  },
  thermalGain: {
    ...SOARING_METER,
    labelKey: 'soaring.meters.thermalGain',
    nameKey: 'soaring.meters.thermalGainName',
    selectValues: (readings, { formatter }) =>
      formatHeightChange(selectCurrentSoaring(readings).thermalGainM, formatter),
  },
  glide: {
    ...SOARING_METER,
    labelKey: 'soaring.meters.glide',
    nameKey: 'soaring.meters.glideName',
    selectValues: (readings, { formatter }) =>
      formatGlideRatio(selectCurrentSoaring(readings).glideRatio, formatter),
  },
};

/** Every soaring value is unknown once the fix has expired. */
function selectCurrentSoaring({ flightState, soaring }) {
  return flightState.fix === null ? INITIAL_SOARING_STATE : soaring;
}

function formatHeightChange(heightM, formatter) {
  return { ...formatter.formatAltitude(heightM, WITH_SIGN), sizingText: '+000' };
}

export function formatGlideRatio(glideRatio, formatter) {
  const decimalCount = glideRatio < MAX_FRACTIONAL_GLIDE_RATIO ? 1 : 0;
  return {
    value: formatter.formatNumber(glideRatio, decimalCount),
    unit: ':1',
    sizingText: '00.0',
  };
}

/** The caption is the direction of a fresh estimate, and the age of an older one. */
function selectWindValues(readings, { formatter, t }) {
  const { flightState, mapHeadingDeg = 0 } = readings;
  const wind = flightState.fix === null ? null : readings.wind.current;
  const { value, unit, text: speed } = formatter.formatSpeed(wind?.speedMs);
  if (wind === null) {
    return { value, unit, arrowDeg: null, description: speed };
  }
  const direction = formatter.formatBearing(wind.fromDeg);
  const ageMillis = flightState.fix.t - wind.measuredAt;
  const age = formatter.formatDuration(ageMillis).text;
  return {
    value,
    unit,
    arrowDeg: normalizeBearing(Math.round(wind.fromDeg) + 180 - mapHeadingDeg),
    caption: ageMillis < MILLIS_PER_MINUTE ? direction : age,
    description: t('soaring.meters.windDescription', { speed, direction, age }),
  };
}
