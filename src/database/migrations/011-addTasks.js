export default `
  -- The start and goal rules of a task; null for a plain route.
  ALTER TABLE routes ADD COLUMN taskJson TEXT;
  -- The starts and crossing times of the active task.
  ALTER TABLE routes ADD COLUMN raceJson TEXT;

  ALTER TABLE routePoints ADD COLUMN description TEXT NOT NULL DEFAULT '';
  ALTER TABLE routePoints ADD COLUMN radiusM REAL CHECK (radiusM >= 0);
  ALTER TABLE routePoints ADD COLUMN role TEXT CHECK (role IN ('start', 'ess'));

  -- A copy of the task that a flight is scored against, so that editing the route changes no result.
  CREATE TABLE flightTasks (
    flightId TEXT PRIMARY KEY REFERENCES flights (id) ON DELETE CASCADE,
    routeJson TEXT NOT NULL
  );
`;
