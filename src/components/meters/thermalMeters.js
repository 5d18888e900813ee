import { selectDayTop } from '../../domain/live/thermalStep';
import { calculateClimbRate } from '../../domain/soaring/averageClimb';
import { calculatePlaneBearing } from '../../domain/soaring/planeBearing';
import { getThermalPlot } from '../../domain/soaring/soaringState';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import ThermalMeter from './ThermalMeter';
import ValueMeter, { VALUE_METER_MIN_SIZE } from './ValueMeter';

const IDLE_VALUES = { description: UNKNOWN_VALUE, trail: null, core: null };

function selectThermalValues({ flightState, soaring, mapHeadingDeg = 0 }, { formatter, t }) {
  if (flightState.fix === null || !soaring.isCircling) {
    return { ...IDLE_VALUES, caption: flightState.fix === null ? '' : t('thermals.notCircling') };
  }
  const { thermalGainM, motion } = soaring;
  const { trail, core } = getThermalPlot(soaring);
  const gain = formatter.formatAltitude(thermalGainM, { showPlusSign: true }).text;
  const averageMs = calculateClimbRate(motion.circling.startSample, motion.history.at(-1));
  const climb = t('thermals.climb', { gain, average: formatter.formatVario(averageMs).value });
  return {
    caption: climb,
    shortCaption: gain,
    description:
      core === null
        ? climb
        : t('soaring.meters.thermalDescription', {
            gain: climb,
            distance: formatter.formatDistance(Math.hypot(core.x, core.y)).text,
            direction: formatter.formatBearing(calculatePlaneBearing(core)),
          }),
    trail,
    core,
    mapHeadingDeg,
    courseDeg: flightState.courseDeg ?? 0,
  };
}

export const THERMAL_METERS = {
  thermal: {
    labelKey: 'soaring.meters.thermal',
    nameKey: 'soaring.meters.thermalName',
    group: 'soaring',
    Renderer: ThermalMeter,
    minSize: { width: 104, height: 104 },
    selectValues: selectThermalValues,
  },
  dayTop: {
    labelKey: 'thermals.dayTop',
    nameKey: 'thermals.dayTopName',
    group: 'soaring',
    Renderer: ValueMeter,
    minSize: VALUE_METER_MIN_SIZE,
    selectValues: (readings, { formatter, t }) => ({
      ...formatter.formatAltitude(selectDayTop(readings)),
      // The altimeter beside it can differ from GPS altitude by hundreds of meters.
      caption: readings.flightState.altitudeSource === 'baro' ? t('meters.sources.gps') : '',
      sizingText: '0000',
    }),
  },
};
