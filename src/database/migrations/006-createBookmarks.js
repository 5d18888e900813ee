export default `
  CREATE TABLE bookmarkSets (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    isVisible INTEGER NOT NULL DEFAULT 1,
    createdAt INTEGER NOT NULL
  );

  CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY,
    setId TEXT NOT NULL REFERENCES bookmarkSets (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    description TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    -- Ground elevation, known only from an imported file.
    altM REAL,
    -- JSON array of file names in the photo directory.
    photoNamesJson TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX bookmarksBySet ON bookmarks (setId);
`;
