// An import that is interrupted is repeated, but a file that crashes the app must not be retried indefinitely.
const MAX_ATTEMPT_COUNT = 3;

export function createImportedFileRepository({ database }) {
  const markFinished = (fingerprint) =>
    database.runStatement(
      `INSERT INTO importedFiles (fingerprint, isFinished) VALUES (?, 1)
       ON CONFLICT (fingerprint) DO UPDATE SET isFinished = 1`,
      [fingerprint],
    );

  return {
    /** Resolves with the Set of fingerprints that a scan skips. */
    async listKnownFingerprints() {
      const rows = await database.selectRows(
        'SELECT fingerprint FROM importedFiles WHERE isFinished OR attemptCount >= ?',
        [MAX_ATTEMPT_COUNT],
      );
      return new Set(rows.map((row) => row.fingerprint));
    },

    recordAttempt: (fingerprint) =>
      database.runStatement(
        `INSERT INTO importedFiles (fingerprint, attemptCount) VALUES (?, 1)
         ON CONFLICT (fingerprint) DO UPDATE SET attemptCount = attemptCount + 1`,
        [fingerprint],
      ),

    /** For an import that was deferred or met a full disk, neither of which is an error in the file. */
    revertAttempt: (fingerprint) =>
      database.runStatement(
        'UPDATE importedFiles SET attemptCount = attemptCount - 1 WHERE fingerprint = ?',
        [fingerprint],
      ),

    markFinished,

    /** Records the entries of a partly imported archive. A plain file is the entry ''. */
    async markEntriesFinished(fingerprint, entryNames) {
      for (const entryName of entryNames) {
        await markFinished(`${fingerprint}#${entryName}`);
      }
    },

    async listFinishedEntryNames(fingerprint) {
      const prefix = `${fingerprint}#`;
      const rows = await database.selectRows(
        'SELECT fingerprint FROM importedFiles WHERE instr(fingerprint, ?) = 1',
        [prefix],
      );
      return rows.map((row) => row.fingerprint.slice(prefix.length));
    },
  };
}
