export default `
  -- Derived from the track. A migration that deletes the rows has every flight analyzed again.
  CREATE TABLE flightAnalyses (
    flightId TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
    airtimeMillis INTEGER NOT NULL,
    bestClimbMs REAL,
    -- The three xc columns are null for a recording without a takeoff.
    xcType TEXT CHECK (xcType IN ('free', 'flat', 'fai', 'closedFlat', 'closedFai')),
    xcDistanceM REAL,
    xcScore REAL,
    -- The scored course and the thermals, which lists do not need.
    detailsJson TEXT NOT NULL
  );
`;
