export default `
  ALTER TABLE flights ADD COLUMN site TEXT;
  -- 1 once the pilot has chosen the site, which then no longer follows the launch bookmarks.
  ALTER TABLE flights ADD COLUMN isSiteEdited INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE flights ADD COLUMN wing TEXT;
  ALTER TABLE flights ADD COLUMN note TEXT NOT NULL DEFAULT '';

  -- The pilot's corrections. Points outside the trim times stay stored.
  ALTER TABLE flights ADD COLUMN trimStartTime INTEGER;
  ALTER TABLE flights ADD COLUMN trimEndTime INTEGER;
  ALTER TABLE flights ADD COLUMN legEditsJson TEXT NOT NULL DEFAULT '[]';

  -- Proves that the recorder stored exactly these points. Null for a flight that cannot be signed.
  ALTER TABLE flights ADD COLUMN seal TEXT;

  -- Derived from the track. Below ANALYSIS_VERSION, the summary and the analysis are calculated again.
  ALTER TABLE flights ADD COLUMN analysisVersion INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE flights ADD COLUMN altitudeSource TEXT NOT NULL DEFAULT 'gps';
  ALTER TABLE flights ADD COLUMN launchLat REAL;
  ALTER TABLE flights ADD COLUMN launchLon REAL;

  -- The IGC file that a flight was imported from, byte for byte, so that its signature survives.
  CREATE TABLE flightFiles (
    flightId TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL,
    bytes BLOB NOT NULL
  );
`;
