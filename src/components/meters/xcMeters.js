import { MILLIS_PER_SECOND } from '../../config/units';
import { findSunsetTime } from '../../domain/geo/solarTime';
import { calculateBearing, calculateDistance } from '../../domain/geo/sphere';
import { getMultiplier } from '../../domain/scoring/scoringRules';
import { formatLegShares } from '../xc/formatLegShares';
import NextMoveMeter from '../xc/NextMoveMeter';
import XcScoreMeter from '../xc/XcScoreMeter';
import { calculateArrowAngle } from './calculateArrowAngle';
import { describeArrival } from './describeArrival';

// The suggested point shifts as the pilot drifts, and is still the target that was taken.
const MAX_TARGET_OFFSET_M = 300;

function describeDaylight({ phase, flightState: { fix } }, { formatter, t }) {
  const sunsetTime = phase.isInFlight && fix !== null ? findSunsetTime(fix.t, fix) : null;
  if (sunsetTime === null) {
    return null;
  }
  return sunsetTime > fix.t
    ? t('xc.score.sunset', { duration: formatter.formatDuration(sunsetTime - fix.t).text })
    : t('xc.score.afterSunset');
}

function describeCourse({ type, legsM, distanceM, start, finish }, { formatter, t }) {
  const durationS = (finish.t - start.t) / MILLIS_PER_SECOND;
  return {
    label: t('xc.score.type', {
      type: t(type.startsWith('closed') ? `xc.shortTypes.${type}` : `soaring.xcTypes.${type}`),
      multiplier: formatter.formatNumber(getMultiplier(type), 1),
    }),
    legs: type === 'free' ? null : t('xc.score.legs', { shares: formatLegShares(legsM, ' · ') }),
    speed: formatter.formatSpeed(distanceM / durationS).text,
  };
}

function selectScoreValues(readings, options) {
  const { formatter, t } = options;
  const { score } = readings.xc;
  const distance = formatter.formatDistance(score?.distanceM);
  return {
    points: formatter.formatNumber(score?.score, 1),
    distanceValue: distance.value,
    distanceUnit: distance.unit,
    daylight: describeDaylight(readings, options),
    ...(score === null ? { legs: t('xc.score.waiting') } : describeCourse(score, options)),
  };
}

function formatMoveName({ kind, type }, { formatter, t }) {
  return kind === 'sector'
    ? t('xc.move.sector')
    : t('xc.move.close', { multiplier: formatter.formatNumber(getMultiplier(type), 1) });
}

function isMoveTarget({ xc: { move }, navigation: { destination } }) {
  return destination !== null && calculateDistance(destination, move) <= MAX_TARGET_OFFSET_M;
}

function selectIdleStatusKey({ xc: { period, score } }) {
  if (period?.endTime !== null) {
    return 'xc.move.waiting';
  }
  return score?.type.startsWith('closed') ? 'xc.move.closed' : 'xc.move.flyOn';
}

function selectMoveValues(readings, options) {
  const { formatter, t } = options;
  const { move, score, arrival } = readings.xc;
  if (move === null) {
    return { status: t(selectIdleStatusKey(readings)) };
  }
  const { fix } = readings.flightState;
  const distance = formatter.formatDistance(fix && calculateDistance(fix, move));
  const arrivalColumn = describeArrival(arrival, options);
  const gain = move.score - score.score;
  return {
    status: null,
    name: formatMoveName(move, options),
    isTarget: isMoveTarget(readings),
    arrowDeg: calculateArrowAngle(readings, fix && calculateBearing(fix, move)),
    distanceValue: distance.value,
    distanceUnit: distance.unit,
    gain: formatter.formatNumber(gain, gain < 10 ? 1 : 0, { showPlusSign: true }),
    arrivalLabel: readings.glide.model === null ? null : arrivalColumn.label,
    arrivalValue: arrivalColumn.value,
    arrivalUnit: arrivalColumn.unit,
    arrivalTone: arrivalColumn.tone,
  };
}

/** The first tap takes the move, and the next opens the target's sheet, where it can be ended. */
function handleMovePress({ services: { live, moveTarget }, onOpenSheet, ...options }) {
  const readings = live.store.getState();
  const { move } = readings.xc;
  if (move === null || isMoveTarget(readings)) {
    onOpenSheet({ name: 'route' });
  } else {
    moveTarget.goToMove(formatMoveName(move, options));
  }
}

export const XC_METERS = {
  xcScore: {
    labelKey: 'xc.score.title',
    group: 'soaring',
    Renderer: XcScoreMeter,
    minSize: { width: 160, height: 52 },
    selectValues: selectScoreValues,
  },
  nextMove: {
    labelKey: 'xc.move.title',
    nameKey: 'xc.move.name',
    group: 'soaring',
    Renderer: NextMoveMeter,
    minSize: { width: 160, height: 52 },
    selectValues: selectMoveValues,
    handlePress: handleMovePress,
  },
};
