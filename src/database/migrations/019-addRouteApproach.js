export default `
  -- How near the pilot has come to the target of a plain route, and whether it was passed.
  ALTER TABLE routes ADD COLUMN approachJson TEXT;
`;
