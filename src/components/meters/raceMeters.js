import { formatTimeToTarget } from '../routes/formatTimeToTarget';
import { formatCylinderName } from '../tasks/taskText';
import { calculateArrowAngle } from './calculateArrowAngle';
import { describeRace } from './describeRace';
import RaceMeter from './RaceMeter';
import RaceTargetMeter from './RaceTargetMeter';

function selectRaceValues(readings, language) {
  const { t } = language;
  if (readings.navigation.task === null) {
    return {
      hasTask: false,
      mainValue: t('tasks.meters.noTask'),
      footer: t('tasks.meters.noTaskHint'),
    };
  }
  const { title, caption, main, side, footer } = describeRace(readings, language);
  return {
    hasTask: true,
    title,
    caption,
    mainLabel: main.label,
    mainDetail: main.detail,
    mainValue: main.value,
    mainUnit: main.unit,
    mainTone: main.tone,
    sideLabel: side?.label,
    sideDetail: side?.detail,
    sideValue: side?.value,
    sideUnit: side?.unit,
    sideTone: side?.tone,
    footer,
  };
}

/** In flight the glide model knows the wind along the way, and does not swing with each circle. */
function selectTimeToTarget({ navigation, glide, phase, race }) {
  const { progress, destination, target } = navigation;
  if (!phase.isInFlight) {
    return target.timeToTargetS;
  }
  const isStart = destination === null && progress.targetIndex === progress.race.course.startIndex;
  return (isStart ? race.start?.durationS : glide.arrival?.durationS) ?? target.timeToTargetS;
}

function selectRaceTargetValues(readings, { formatter, t }) {
  const { task, target, destination, progress } = readings.navigation;
  if (task === null || target === null) {
    const statusKey = task === null ? 'tasks.meters.noTask' : 'routes.guidance.finished';
    return { label: t('routes.meters.target'), status: t(statusKey) };
  }
  const distance = formatter.formatDistance(target.distanceM);
  const time = formatTimeToTarget({ timeToTargetS: selectTimeToTarget(readings) }, formatter);
  const goalDistance = formatter.formatDistance(task.distancesM.at(-1));
  return {
    name: destination?.name ?? formatCylinderName(progress.activeRoute, progress.targetIndex, t),
    arrowDeg: calculateArrowAngle(readings, target.bearingDeg),
    distanceValue: distance.value,
    distanceUnit: distance.unit,
    timeValue: time.value,
    timeUnit: time.unit,
    goalValue: goalDistance.value,
    goalUnit: goalDistance.unit,
  };
}

export const RACE_METERS = {
  race: {
    labelKey: 'tasks.meters.race',
    group: 'navigation',
    sheetName: 'route',
    Renderer: RaceMeter,
    minSize: { width: 180, height: 80 },
    selectValues: selectRaceValues,
  },
  raceTarget: {
    labelKey: 'tasks.meters.raceTarget',
    group: 'navigation',
    sheetName: 'route',
    Renderer: RaceTargetMeter,
    minSize: { width: 140, height: 52 },
    selectValues: selectRaceTargetValues,
  },
};
