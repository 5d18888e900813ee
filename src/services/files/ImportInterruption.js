/**
 * Ends the import of a file without a failure. `reason` is 'cancelled' or 'takeoff', or, for a
 * question, 'dismissed' or 'skipped'.
 */
export class ImportInterruption extends Error {
  constructor(reason) {
    super(`The import was interrupted with reason ${reason}`);
    this.name = 'ImportInterruption';
    this.reason = reason;
  }
}
