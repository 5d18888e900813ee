export default `
  -- The activation times as the file writes them.
  ALTER TABLE airspaces ADD COLUMN activation TEXT;
`;
