/** Returns the `{ title, message }` of the banner and the notification for a notice of `advanceRace`. */
export function describeRaceNotice(notice, { points, task }, { formatter, t }) {
  const { type, pointIndex, startTime, essTime } = notice;
  const getName = (index) => points[index].name || t('routes.pointName', { number: index + 1 });
  const title = t(`tasks.notices.${type}`, { name: getName(pointIndex) });
  if (type === 'early') {
    const time = formatter.formatTime(startTime);
    return { title, message: t('tasks.notices.earlyMessage', { time }) };
  }
  if (type === 'started' || type === 'restarted') {
    const time = formatStartTime(startTime, task, formatter);
    return { title, message: t('tasks.notices.startMessage', { time }) };
  }
  if (type !== 'turnpoint' && startTime !== null && essTime !== null) {
    const time = formatter.formatElapsedTime(essTime - startTime);
    return { title, message: t('tasks.notices.timeMessage', { time }) };
  }
  const message =
    type === 'goal' ? '' : t('tasks.notices.nextMessage', { name: getName(pointIndex + 1) });
  return { title, message };
}

/** A gate is a whole minute, and a crossing has seconds. */
export function formatStartTime(startTime, { startType, gateTimesS }, formatter) {
  const isGate = startType === 'race' && gateTimesS.length > 0;
  return isGate ? formatter.formatTime(startTime) : formatter.formatTimeWithSeconds(startTime);
}
