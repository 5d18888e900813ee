export function reportReady(reason, values = {}) {
  return { status: 'ready', reason, values, action: null };
}

export function reportPending(reason, values = {}) {
  return { status: 'pending', reason, values, action: null };
}

export function reportProblem(reason, action, values = {}) {
  return { status: 'problem', reason, values, action };
}

/** A note is a limitation that the pilot can fly with, and may be unable to remove. */
export function reportNote(reason, action, values = {}) {
  return { status: 'note', reason, values, action };
}

/** `measurement` is `{ data, isError }`, or null without an area to measure. */
export function checkMeasurement(measurement, checkData) {
  if (measurement === null) {
    return reportPending('noArea');
  }
  if (measurement.isError) {
    return reportProblem('checkFailed', 'retryChecks');
  }
  return measurement.data === undefined ? reportPending('checking') : checkData(measurement.data);
}
