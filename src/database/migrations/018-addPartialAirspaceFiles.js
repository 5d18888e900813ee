export default `
  -- 1 if the file came from a rescue that could not read every airspace.
  ALTER TABLE airspaceFiles ADD COLUMN isPartial INTEGER NOT NULL DEFAULT 0;
`;
