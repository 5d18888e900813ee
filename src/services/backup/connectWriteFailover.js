import pLimit from 'p-limit';

/**
 * Prevents the loss of a recording to a damaged page, with or without the UI. After any write that meets one,
 * the next launch replaces the database. If the recorder's write does, it is replaced at once, and the
 * recorder stores its pending points in the new one. A rescue later adds the earlier points.
 */
export function connectWriteFailover({
  messages,
  database,
  damagedFiles,
  backupRepository,
  recorder,
  rescue,
}) {
  const enqueueTask = pLimit(1);
  const hasFailedWrite = () => database.store.getState().damage === 'write';

  function runAfterFailedWrite(task) {
    if (hasFailedWrite()) {
      enqueueTask(() => hasFailedWrite() && task()).catch(messages.showError);
    }
  }

  async function moveRecording(flight) {
    // Queued together, so that no write of the recorder comes between them.
    await Promise.all([database.replaceDatabase(), backupRepository.insertOpenFlight(flight)]);
    await rescue.refreshState();
  }

  database.store.subscribe(() => runAfterFailedWrite(damagedFiles.requestQuarantine));
  recorder.store.subscribe(({ flight, writeFailure }) => {
    if (flight !== null && writeFailure === 'writeFailed') {
      runAfterFailedWrite(() => moveRecording(flight));
    }
  });
}
