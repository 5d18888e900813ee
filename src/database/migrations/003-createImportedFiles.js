export default `
  -- The files of the shared directory that the app has read or written.
  CREATE TABLE importedFiles (
    -- JSON of [name, size, modification time].
    fingerprint TEXT PRIMARY KEY,
    attemptCount INTEGER NOT NULL DEFAULT 0,
    isFinished INTEGER NOT NULL DEFAULT 0
  ) WITHOUT ROWID;
`;
