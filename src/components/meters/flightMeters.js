import { selectCompassHeading } from '../../domain/instruments/heading';
import { selectHeightAboveGround } from '../../domain/live/instrumentSteps';
import BarometricMeter from './BarometricMeter';
import CompassMeter from './CompassMeter';
import { DIAL_METER_MIN_SIZE } from './DialMeter';
import ElevationMeter from './ElevationMeter';
import ScaleMeter from './ScaleMeter';
import SpeedometerMeter from './SpeedometerMeter';
import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';
import VarioMeter, { calculateBarLevel } from './VarioMeter';

const VALUE_METER = { Renderer: ValueMeter, minSize: VALUE_METER_MIN_SIZE };
const CAPTIONED_MIN_SIZE = { width: 120, height: 52 };

// The digits of the vario and the altimeter keep their size up to these values, in any unit.
const SIZING_CLIMB_MS = 5;
const SIZING_ALTITUDE_M = 9000;

/** On the ground, the errors of GPS and terrain would give a negative height half of the time. */
function selectShownHeight(readings) {
  const heightM = selectHeightAboveGround(readings);
  return heightM === null ? null : Math.max(heightM, 0);
}

/** The height above ground takes the corner, so the label names the altimeter's source. */
function selectFlightAltitudeValues(readings, { formatter, t }) {
  const { altitudeM, altitudeSource } = readings.flightState;
  const { value, unit } = formatter.formatAltitude(altitudeM);
  const heightM = selectShownHeight(readings);
  const height = formatter.formatAltitude(heightM);
  const heightDescription = heightM === null ? '' : t('meters.aboveGroundDescription', height);
  return {
    value,
    unit,
    label: t(altitudeSource === null ? 'meters.altitude' : `meters.sourceLabels.${altitudeSource}`),
    caption: t('meters.aboveGroundCaption', height),
    description: `${t('meters.altitude')}: ${value} ${unit}${heightDescription}`,
    sizingText: formatter.formatAltitude(SIZING_ALTITUDE_M).value,
  };
}

export const FLIGHT_METERS = {
  vario: {
    Renderer: VarioMeter,
    minSize: CAPTIONED_MIN_SIZE,
    labelKey: 'meters.vario',
    nameKey: 'meters.names.vario',
    group: 'altitude',
    selectValues({ flightState: { varioMs, fix }, soaring }, { formatter, t }) {
      const hasAverage = fix !== null && soaring.averageClimbMs !== null;
      return {
        ...formatter.formatVario(varioMs),
        barLevel: calculateBarLevel(varioMs),
        caption: hasAverage
          ? t('meters.averageCaption', formatter.formatVario(soaring.averageClimbMs))
          : '',
        sizingText: formatter.formatVario(SIZING_CLIMB_MS).value,
      };
    },
  },
  altitude: {
    ...VALUE_METER,
    labelKey: 'meters.altitude',
    nameKey: 'meters.names.altitude',
    group: 'altitude',
    selectValues: ({ flightState: { altitudeM, altitudeSource } }, { formatter, t }) => ({
      ...formatter.formatAltitude(altitudeM),
      caption: altitudeSource === null ? '' : t(`meters.sources.${altitudeSource}`),
      sizingText: formatter.formatAltitude(SIZING_ALTITUDE_M).value,
    }),
  },
  flightAltitude: {
    Renderer: ValueMeter,
    minSize: { ...CAPTIONED_MIN_SIZE, width: 112 },
    labelKey: 'meters.altitude',
    nameKey: 'meters.names.flightAltitude',
    group: 'altitude',
    selectValues: selectFlightAltitudeValues,
  },
  elevationGraph: {
    Renderer: ElevationMeter,
    minSize: { width: 120, height: 60 },
    labelKey: 'meters.elevationGraph',
    group: 'altitude',
    selectValues: ({ track }) => ({ chunks: track.chunks }),
  },
  aboveGround: {
    ...VALUE_METER,
    labelKey: 'meters.aboveGround',
    group: 'altitude',
    selectValues: (readings, { formatter }) => ({
      ...formatter.formatAltitude(selectShownHeight(readings)),
      sizingText: '0000',
    }),
  },
  baroAltitude: {
    Renderer: BarometricMeter,
    minSize: CAPTIONED_MIN_SIZE,
    labelKey: 'meters.baroAltitude',
    nameKey: 'meters.names.baroAltitude',
    group: 'altitude',
    selectValues: ({ flightState }, { formatter }) => ({
      ...formatter.formatAltitude(flightState.baroAltM),
      sizingText: '0000',
    }),
  },
  speedometer: {
    Renderer: SpeedometerMeter,
    minSize: DIAL_METER_MIN_SIZE,
    labelKey: 'meters.speed',
    nameKey: 'meters.names.speedometer',
    group: 'speed',
    selectValues({ flightState }, { formatter }) {
      const speedMs = flightState.fix?.speedMs ?? null;
      return { ...formatter.formatSpeed(speedMs), speedMs };
    },
  },
  compass: {
    Renderer: CompassMeter,
    minSize: VALUE_METER_MIN_SIZE,
    labelKey: 'meters.compass',
    group: 'speed',
    selectValues(readings, { formatter, t, compassMode }) {
      const headingDeg = selectCompassHeading(readings, compassMode);
      return {
        value: formatter.formatBearing(headingDeg),
        headingDeg: headingDeg === null ? null : Math.round(headingDeg),
        caption: t(`meters.compassModes.${compassMode}`),
      };
    },
  },
  speed: {
    ...VALUE_METER,
    labelKey: 'meters.speed',
    nameKey: 'meters.names.speed',
    group: 'speed',
    selectValues: ({ flightState }, { formatter }) => ({
      ...formatter.formatSpeed(flightState.fix?.speedMs),
      sizingText: '00',
    }),
  },
  maxSpeed: {
    ...VALUE_METER,
    labelKey: 'meters.maxSpeed',
    nameKey: 'meters.names.maxSpeed',
    group: 'speed',
    selectValues: ({ trip }, { formatter }) => ({
      ...formatter.formatSpeed(trip?.maxSpeedMs),
      sizingText: '00',
    }),
  },
  scale: {
    Renderer: ScaleMeter,
    minSize: { width: 96, height: 32 },
    labelKey: 'meters.scale',
    group: 'navigation',
    // Only the readings of a screen with a camera have metersPerPoint.
    selectValues: ({ metersPerPoint = null }) => ({ metersPerPoint }),
  },
  distance: {
    ...VALUE_METER,
    labelKey: 'meters.distance',
    nameKey: 'meters.names.distance',
    group: 'trip',
    selectValues: ({ trip }, { formatter }) => ({
      ...formatter.formatDistance(trip?.distanceM),
      sizingText: '00.0',
    }),
  },
  duration: {
    ...VALUE_METER,
    labelKey: 'meters.duration',
    nameKey: 'meters.names.duration',
    group: 'trip',
    selectValues: ({ trip }, { formatter }) => ({
      value: formatter.formatElapsedTime(trip?.durationMillis),
      sizingText: '0:00:00',
    }),
  },
  clock: {
    ...VALUE_METER,
    labelKey: 'meters.clock',
    group: 'trip',
    selectValues: ({ flightState }, { formatter }) => ({
      value: formatter.formatTime(flightState.now),
    }),
  },
};
