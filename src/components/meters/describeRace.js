import { MILLIS_PER_HOUR, MILLIS_PER_SECOND } from '../../config/units';
import { selectGpsTime } from '../../domain/live/raceStep';
import { getFollowedAttempt } from '../../domain/task/restart';
import { findDeadline, listGateTimes } from '../../domain/task/schedule';
import { formatStartTime } from '../../i18n/describeRaceNotice';
import { describeArrival } from './describeArrival';

// For this long after the moment to leave, the delay is not worth a number.
const LEAVE_NOW_MILLIS = 10_000;

/** Returns 5:42, or 1:05:42. Rounds up, so that 0:00 is never early. */
function formatCountdown(durationMillis, formatter) {
  const roundedMillis = Math.ceil(durationMillis / MILLIS_PER_SECOND) * MILLIS_PER_SECOND;
  return formatter.formatElapsedTime(roundedMillis).replace(/^0:0?/, '');
}

/** In elapsed time only the first gate matters. Returns `{ time, number, count }`, or null after the last. */
function findNextGate(schedule, now) {
  const gateTimes = listGateTimes(schedule, now).slice(0, schedule.isRace ? undefined : 1);
  const index = gateTimes.findIndex((time) => time > now);
  return index === -1
    ? null
    : { time: gateTimes[index], number: index + 1, count: gateTimes.length };
}

function describeLeaving(leaveInMillis, { formatter, t }) {
  if (leaveInMillis > 0) {
    const value = formatCountdown(leaveInMillis, formatter);
    return { label: t('tasks.meters.leaveIn'), value, tone: 'accent' };
  }
  if (leaveInMillis > -LEAVE_NOW_MILLIS) {
    return { label: t('tasks.meters.leave'), value: t('tasks.meters.leaveNow'), tone: 'success' };
  }
  const value = formatCountdown(-leaveInMillis, formatter);
  return { label: t('tasks.meters.lateBy'), value, tone: 'warning' };
}

/** Returns "You are outside · you would start at 2230 m". */
function describeStartPosition(start, isInFlight, { formatter, t }) {
  if (start === null) {
    return t('tasks.meters.noFix');
  }
  const side = t(start.isInside ? 'tasks.meters.inside' : 'tasks.meters.outside');
  const { arrival, altitudeM } = start;
  if (!isInFlight || altitudeM === null) {
    return side;
  }
  if (arrival?.climbNeededM > 0) {
    const height = formatter.formatEstimatedAltitude(arrival.climbNeededM, Math.ceil).text;
    return `${side} · ${t('tasks.meters.startClimb', { height })}`;
  }
  const altitude = formatter.formatEstimatedAltitude(altitudeM, Math.floor).text;
  return `${side} · ${t('tasks.meters.startAltitude', { altitude })}`;
}

function describeStart({ navigation, race: { start }, phase }, now, language) {
  const { formatter, t } = language;
  const { schedule } = navigation.progress.race.course;
  const gate = findNextGate(schedule, now);
  const footer = describeStartPosition(start, phase.isInFlight, language);
  if (gate === null) {
    const lastGateTime = listGateTimes(schedule, now).at(schedule.isRace ? -1 : 0);
    return {
      title: t('tasks.meters.start'),
      caption: lastGateTime
        ? t('tasks.meters.since', { time: formatter.formatTime(lastGateTime) })
        : '',
      main: { value: t('tasks.meters.open'), tone: 'success' },
      footer,
    };
  }
  const durationS = phase.isInFlight ? (start?.durationS ?? null) : null;
  const leaveInMillis = gate.time - now - durationS * MILLIS_PER_SECOND;
  return {
    title: t(gate.number === 1 ? 'tasks.meters.opensIn' : 'tasks.meters.nextGateIn'),
    caption: t('tasks.meters.gate', { ...gate, time: formatter.formatTime(gate.time) }),
    main: { value: formatCountdown(gate.time - now, formatter) },
    side: durationS === null ? null : describeLeaving(leaveInMillis, language),
    footer,
  };
}

/** Returns the arrival height at ESS or the goal under its distance; without a glide, the distance. */
function describeLeg(name, leg, language) {
  const distance = language.formatter.formatDistance(leg?.distanceM);
  if (!leg?.arrival) {
    return { label: name, value: distance.value, unit: distance.unit };
  }
  // The label has no room for "climb", so a ridge is shown as a deficit too, and named in the footer.
  const isBlocked = leg.arrival.status === 'blocked';
  const arrival = isBlocked ? { ...leg.arrival, status: 'low' } : leg.arrival;
  const { value, unit, tone } = describeArrival(arrival, language);
  return { label: name, detail: distance.text, value, unit, tone: isBlocked ? 'danger' : tone };
}

/** Returns the first that applies: a gate for a restart, a ridge, wind, unknown terrain, a near deadline. */
function describeCourseNote({ navigation: { progress }, race: { goal } }, now, { formatter, t }) {
  const { schedule, startIndex } = progress.race.course;
  const gate = progress.targetIndex === startIndex + 1 ? findNextGate(schedule, now) : null;
  const deadline = findDeadline(schedule, now);
  if (goal === null) {
    return t('tasks.meters.noFix');
  }
  if (gate !== null) {
    return t('tasks.meters.nextGate', { time: formatCountdown(gate.time - now, formatter) });
  }
  if (goal.arrival?.status === 'blocked' || goal.arrival?.status === 'wind') {
    return t(`tasks.meters.${goal.arrival.status}`);
  }
  if (goal.arrival?.isReachable && !goal.arrival.isTerrainChecked) {
    return t('tasks.meters.unchecked');
  }
  return deadline - now > MILLIS_PER_HOUR
    ? ''
    : t('tasks.meters.deadline', { time: formatter.formatTime(deadline) });
}

function describeClock({ activeRoute, race }, now, { formatter, t }) {
  const { startTime, crossingTimes } = getFollowedAttempt(race);
  if (startTime === null) {
    return { title: activeRoute.name, caption: '' };
  }
  const endTime = crossingTimes[race.course.essIndex] ?? now;
  return {
    title: t('tasks.meters.started', {
      time: formatStartTime(startTime, activeRoute.task, formatter),
    }),
    caption: formatter.formatElapsedTime(Math.max(0, endTime - startTime)),
  };
}

/**
 * Returns what the race meter shows for the active task: `{ title, caption, main, side, footer }`, where
 * `main` and the optional `side` are `{ label, detail, value, unit, tone }`. `language` is
 * `{ formatter, t }`.
 */
export function describeRace(readings, language) {
  const { t } = language;
  const { progress } = readings.navigation;
  const { startIndex, essIndex, goalIndex, schedule } = progress.race.course;
  const now = selectGpsTime(readings);
  if (now === null) {
    return { title: progress.activeRoute.name, main: { value: t('tasks.meters.noFix') } };
  }
  const clock = describeClock(progress, now, language);
  const footer = progress.activeRoute.name;
  if (progress.targetIndex > goalIndex) {
    const isCrossed = progress.race.attempts[0].crossingTimes[goalIndex] !== null;
    const value = t(isCrossed ? 'tasks.meters.inGoal' : 'routes.meters.finished');
    return { ...clock, main: { value, tone: isCrossed ? 'success' : 'foreground' }, footer };
  }
  if (now > findDeadline(schedule, now)) {
    return { title: footer, main: { value: t('tasks.meters.closed'), tone: 'warning' } };
  }
  if (startIndex !== null && progress.targetIndex <= startIndex) {
    return describeStart(readings, now, language);
  }
  const goal = describeLeg(t('tasks.meters.goal'), readings.race.goal, language);
  const hasEss = essIndex < goalIndex && progress.targetIndex <= essIndex;
  const note = describeCourseNote(readings, now, language);
  return {
    main: hasEss ? describeLeg(t('tasks.meters.ess'), readings.race.ess, language) : goal,
    side: hasEss ? goal : null,
    footer: [clock.caption, note || clock.title].filter(Boolean).join(' · '),
  };
}
