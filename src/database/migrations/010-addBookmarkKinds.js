export default `
  ALTER TABLE bookmarks ADD COLUMN kind TEXT NOT NULL DEFAULT 'other';
  -- The short name in a waypoint file, by which a competition task names its points.
  ALTER TABLE bookmarks ADD COLUMN code TEXT;
  CREATE INDEX landingFieldsByLatitude ON bookmarks (lat) WHERE kind = 'landing';
`;
