// An import stores the bbox of the outline. For stored rows it is derived from the vertices, so the
// latitudes are padded by more than a great-circle edge of that width can bulge.
export default `
  ALTER TABLE airspaces ADD COLUMN west REAL;
  ALTER TABLE airspaces ADD COLUMN south REAL;
  ALTER TABLE airspaces ADD COLUMN east REAL;
  ALTER TABLE airspaces ADD COLUMN north REAL;

  UPDATE airspaces SET (west, south, east, north) = (
    SELECT min(value ->> 1), min(value ->> 0), max(value ->> 1), max(value ->> 0)
    FROM json_each(polygonJson)
  ) WHERE json_valid(polygonJson);
  UPDATE airspaces SET
    south = max(-90, south - 0.002 * (east - west) * (east - west)),
    north = min(90, north + 0.002 * (east - west) * (east - west));
  -- These can cross the antimeridian.
  UPDATE airspaces SET west = -180, east = 180 WHERE east - west > 180;

  -- It covers the area and summary queries, which therefore read no polygon.
  DROP INDEX airspacesByFile;
  CREATE INDEX airspacesByFile
    ON airspaces (fileId, cls, type, isIncomplete, south, north, west, east, id);
`;
