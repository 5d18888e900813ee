export default `
  -- 1 if any fix of a recording came from a mock location provider.
  ALTER TABLE flights ADD COLUMN hasMockLocation INTEGER NOT NULL DEFAULT 0;
  -- Android can start a new process for each batch of fixes, which continues from these two.
  ALTER TABLE flights ADD COLUMN fixFilterJson TEXT;
  ALTER TABLE flights ADD COLUMN lastCountedPointJson TEXT;
`;
