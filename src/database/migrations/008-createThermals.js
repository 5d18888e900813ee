export default `
  -- Derived from the track. lat and lon are where the climb began.
  CREATE TABLE thermals (
    flightId TEXT NOT NULL REFERENCES flights (id) ON DELETE CASCADE,
    startTime INTEGER NOT NULL,
    durationMillis INTEGER NOT NULL,
    gainM REAL NOT NULL,
    averageClimbMs REAL NOT NULL,
    topAltM REAL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    PRIMARY KEY (flightId, startTime)
  ) WITHOUT ROWID;
`;
