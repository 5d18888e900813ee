import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';

const VALUE_METER = { Renderer: ValueMeter, minSize: VALUE_METER_MIN_SIZE };

export const FLIGHT_METERS = {
  vario: {
    ...VALUE_METER,
    labelKey: 'meters.vario',
    group: 'altitude',
    selectValues: ({ flightState }, { formatter }) => ({
      ...formatter.formatVario(flightState.varioMs),
      sizingText: '+0.0',
    }),
  },
  altitude: {
    ...VALUE_METER,
    labelKey: 'meters.altitude',
    group: 'altitude',
    selectValues: ({ flightState: { altitudeM, altitudeSource } }, { formatter, t }) => ({
      ...formatter.formatAltitude(altitudeM),
      caption: altitudeSource === null ? '' : t(`meters.sources.${altitudeSource}`),
      sizingText: '0000',
    }),
  },
  speed: {
    ...VALUE_METER,
    labelKey: 'meters.speed',
    group: 'speed',
    selectValues: ({ flightState }, { formatter }) => ({
      ...formatter.formatSpeed(flightState.fix?.speedMs),
      sizingText: '00',
    }),
  },
  distance: {
    ...VALUE_METER,
    labelKey: 'meters.distance',
    group: 'trip',
    selectValues: ({ trip }, { formatter }) => formatter.formatDistance(trip?.distanceM),
  },
  duration: {
    ...VALUE_METER,
    labelKey: 'meters.duration',
    group: 'trip',
    selectValues: ({ trip }, { formatter }) => ({
      value: formatter.formatElapsedTime(trip?.durationMillis),
      sizingText: '0:00:00',
    }),
  },
};
