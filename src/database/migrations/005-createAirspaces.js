export default `
  CREATE TABLE airspaceFiles (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL UNIQUE COLLATE NOCASE,
    importedAt INTEGER NOT NULL
  );

  CREATE TABLE airspaces (
    id TEXT PRIMARY KEY,
    fileId TEXT NOT NULL REFERENCES airspaceFiles (id) ON DELETE CASCADE,
    lineNumber INTEGER NOT NULL,
    cls TEXT NOT NULL,
    type TEXT,
    name TEXT NOT NULL,
    -- The limits as the file writes them.
    floor TEXT NOT NULL,
    ceiling TEXT NOT NULL,
    frequency TEXT,
    station TEXT,
    isIncomplete INTEGER NOT NULL,
    -- JSON array of [lat, lon] pairs.
    polygonJson TEXT NOT NULL
  );
  CREATE INDEX airspacesByFile ON airspaces (fileId);
`;
