export default `
  CREATE TABLE routes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    isActive INTEGER NOT NULL DEFAULT 0,
    -- Index of the point that guidance leads to; it equals pointCount when the route is finished.
    targetIndex INTEGER NOT NULL DEFAULT 0,
    pointCount INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    thumbnailPath TEXT NOT NULL
  );
  CREATE UNIQUE INDEX singleActiveRoute ON routes (isActive) WHERE isActive = 1;

  CREATE TABLE routePoints (
    id TEXT NOT NULL,
    routeId TEXT NOT NULL REFERENCES routes (id) ON DELETE CASCADE,
    "order" INTEGER NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    altM REAL,
    PRIMARY KEY (routeId, "order")
  ) WITHOUT ROWID;
`;
