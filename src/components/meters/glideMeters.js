import { getLeaveAltitude } from '../../domain/live/glideSteps';
import { describeArrival } from './describeArrival';
import { formatGlideRatio } from './soaringMeters';
import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';
import WindProfileMeter from './WindProfileMeter';

const GLIDE_METER = {
  group: 'soaring',
  needsGlider: true,
  Renderer: ValueMeter,
  minSize: VALUE_METER_MIN_SIZE,
};

// The wind profile marks the pilot's row, which needs no finer altitude than this.
const ALTITUDE_STEP_M = 25;

/** The limit is on the altimeter's scale and leaveAltitudeM on that of GPS, so climbs are compared. */
function exceedsClimbLimit(leaveAltitudeM, { airspace, flightState, glide }) {
  if (airspace.status !== 'active' || airspace.climbLimit.status !== 'limited') {
    return false;
  }
  const neededClimbM = leaveAltitudeM - glide.origin.altitudeM;
  return neededClimbM > airspace.climbLimit.altitudeM - flightState.altitudeM;
}

function selectLeaveAltitude(readings, { formatter, t }) {
  const { arrival } = readings.glide;
  const leaveAltitudeM = getLeaveAltitude(readings.glide);
  if (leaveAltitudeM === null) {
    const { value, unit, tone } = describeArrival(arrival, { formatter, t });
    return { value, unit, tone, sizingText: '0000' };
  }
  const { value, unit } = formatter.formatEstimatedAltitude(leaveAltitudeM, Math.ceil);
  const reachableTone = arrival.isTerrainChecked ? 'success' : 'foreground';
  const climbTone = exceedsClimbLimit(leaveAltitudeM, readings) ? 'danger' : 'accent';
  return {
    ...(!arrival.isTerrainChecked && { label: t('glide.meters.leaveUnchecked') }),
    value,
    unit,
    tone: arrival.isReachable ? reachableTone : climbTone,
    sizingText: '0000',
  };
}

function selectWindProfile({ flightState: { fix }, wind, glide, mapHeadingDeg = 0 }) {
  const altitudeM = fix?.gpsAltM ?? null;
  return {
    bands: wind.bands,
    altitudeM: altitudeM && Math.round(altitudeM / ALTITUDE_STEP_M) * ALTITUDE_STEP_M,
    airspeedMs: glide.model?.airspeedMs ?? null,
    mapHeadingDeg,
  };
}

export const GLIDE_METERS = {
  arrivalHeight: {
    ...GLIDE_METER,
    labelKey: 'glide.arrival.title',
    nameKey: 'soaring.meters.arrivalHeightName',
    selectValues: ({ glide }, options) => ({
      ...describeArrival(glide.arrival, options),
      sizingText: '+000',
    }),
  },
  requiredGlide: {
    ...GLIDE_METER,
    labelKey: 'soaring.meters.requiredGlide',
    nameKey: 'soaring.meters.requiredGlideName',
    selectValues: ({ glide: { arrival } }, options) => ({
      ...formatGlideRatio(arrival?.requiredGlideRatio ?? null, options.formatter),
      tone: describeArrival(arrival, options).tone,
    }),
  },
  leaveAltitude: {
    ...GLIDE_METER,
    labelKey: 'glide.meters.leaveAltitude',
    nameKey: 'glide.meters.leaveAltitudeName',
    selectValues: selectLeaveAltitude,
  },
  windProfile: {
    ...GLIDE_METER,
    labelKey: 'soaring.meters.wind',
    nameKey: 'glide.meters.windProfileName',
    needsGlider: false,
    Renderer: WindProfileMeter,
    minSize: { width: 88, height: 104 },
    selectValues: selectWindProfile,
  },
};
