export default `
  -- A launch deletes a photo or a region's tiles only if they are listed here and no row uses them.
  -- A new or replaced database therefore deletes nothing.
  CREATE TABLE disposableFiles (
    kind TEXT NOT NULL CHECK (kind IN ('photo', 'region')),
    name TEXT NOT NULL,
    PRIMARY KEY (kind, name)
  ) WITHOUT ROWID;

  CREATE TRIGGER releaseDeletedRegion AFTER DELETE ON offlineRegions BEGIN
    INSERT OR IGNORE INTO disposableFiles VALUES ('region', old.id);
  END;
  CREATE TRIGGER releaseDeletedPhotos AFTER DELETE ON bookmarks
  WHEN json_valid(old.photoNamesJson) BEGIN
    INSERT OR IGNORE INTO disposableFiles SELECT 'photo', value FROM json_each(old.photoNamesJson);
  END;
  CREATE TRIGGER releaseReplacedPhotos AFTER UPDATE OF photoNamesJson ON bookmarks
  WHEN json_valid(old.photoNamesJson) BEGIN
    INSERT OR IGNORE INTO disposableFiles SELECT 'photo', value FROM json_each(old.photoNamesJson);
  END;

  -- The key-value items of a restore, from its commit until they are written to their stores.
  CREATE TABLE pendingItems (
    backupTime INTEGER NOT NULL,
    itemsJson TEXT NOT NULL
  );

  -- The result for each damaged database file that has been rescued.
  CREATE TABLE rescues (
    fileName TEXT PRIMARY KEY,
    resultJson TEXT NOT NULL
  );
`;
