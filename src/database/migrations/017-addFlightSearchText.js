export default `
  -- The name, site, wing and note without case and accents. SQLite cannot remove those, so a change
  -- resets the text to null, and the next search fills it in.
  ALTER TABLE flights ADD COLUMN searchText TEXT;
  CREATE INDEX flightsWithoutSearchText ON flights (id) WHERE searchText IS NULL;
  CREATE TRIGGER resetSearchText AFTER UPDATE OF name, site, wing, note ON flights BEGIN
    UPDATE flights SET searchText = NULL WHERE id = NEW.id;
  END;
`;
