export default `
  CREATE TABLE flights (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    transport TEXT NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'finished', 'interrupted')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    pointCount INTEGER NOT NULL DEFAULT 0,
    distanceM REAL NOT NULL DEFAULT 0,
    maxSpeedMs REAL,
    maxAltM REAL,
    minAltM REAL,
    thumbnailPath TEXT NOT NULL DEFAULT '',
    -- Device time at which the location task last delivered a fix.
    lastFixAt INTEGER,
    -- JSON of the newest accepted fix, which becomes the last point even if it was not logged.
    lastPointJson TEXT
  );
  CREATE INDEX flightsByStart ON flights (startedAt, id);
  CREATE INDEX flightsByState ON flights (state, startedAt);

  CREATE TABLE trackPoints (
    flightId TEXT NOT NULL REFERENCES flights (id) ON DELETE CASCADE,
    t INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    gpsAltM REAL,
    baroAltM REAL,
    pressureHpa REAL,
    speedMs REAL,
    headingDeg REAL,
    accuracyM REAL,
    varioMs REAL,
    PRIMARY KEY (flightId, t)
  ) WITHOUT ROWID;
`;
