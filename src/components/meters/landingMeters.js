import { calculateBearing } from '../../domain/geo/sphere';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import BestLandingMeter from '../landingFields/BestLandingMeter';
import SideViewMeter from '../sideView/SideViewMeter';
import { calculateArrowAngle } from './calculateArrowAngle';
import { describeArrival } from './describeArrival';

function selectBestLandingValues(readings, { formatter, t }) {
  const [field] = readings.landingFields.fields;
  if (field === undefined) {
    return { name: null, value: UNKNOWN_VALUE };
  }
  const { name, arrival, bearingDeg, distanceM } = field;
  const { label, value, unit, tone } = describeArrival(arrival, { formatter, t });
  const distance = formatter.formatDistance(distanceM);
  return {
    name,
    arrowDeg: calculateArrowAngle(
      readings,
      arrival?.isDetour ? calculateBearing(...arrival.path) : bearingDeg,
    ),
    distanceValue: distance.value,
    distanceUnit: distance.unit,
    arrivalLabel: label,
    needsLabel:
      arrival !== null &&
      (!arrival.isTerrainChecked || ['blocked', 'wind'].includes(arrival.status)),
    value,
    unit,
    tone,
  };
}

export const LANDING_METERS = {
  bestLanding: {
    labelKey: 'landingFields.meter.label',
    nameKey: 'landingFields.meter.name',
    group: 'soaring',
    needsGlider: true,
    sheetName: 'landingFields',
    Renderer: BestLandingMeter,
    minSize: { width: 88, height: 52 },
    selectValues: selectBestLandingValues,
  },
  sideView: {
    labelKey: 'sideView.label',
    group: 'soaring',
    needsGlider: true,
    Renderer: SideViewMeter,
    minSize: { width: 160, height: 56 },
    selectValues: ({ sideView }) => ({ sideView }),
  },
};
