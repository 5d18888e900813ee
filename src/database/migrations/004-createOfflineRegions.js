export default `
  CREATE TABLE offlineRegions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    origin TEXT NOT NULL CHECK (origin IN ('download', 'package')),
    createdAt INTEGER NOT NULL,
    -- NULL for a region that holds only terrain. The source's name, attribution and tile size are
    -- copied, because a region outlives a deleted custom source.
    sourceId TEXT,
    sourceName TEXT NOT NULL,
    attribution TEXT NOT NULL,
    tileSize INTEGER NOT NULL,
    bboxJson TEXT NOT NULL,
    minZoom INTEGER NOT NULL,
    maxZoom INTEGER NOT NULL,
    -- [{ bbox, minZoom, maxZoom }], ascending: the map's zooms, grouped by the area that they cover.
    zoomRangesJson TEXT NOT NULL,
    terrainZoom INTEGER,
    -- The counts and the size include terrain tiles.
    tileCount INTEGER NOT NULL,
    savedTileCount INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('queued', 'downloading', 'paused', 'done', 'failed')),
    stopReason TEXT
  );
`;
