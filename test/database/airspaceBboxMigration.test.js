import initSqlJs from 'sql.js';
import addAirspaceBboxes from '../../src/database/migrations/009-addAirspaceBboxes';
import createAirspaces from '../../src/database/migrations/005-createAirspaces';

/** Resolves with the `[west, south, east, north]` that the migration gives a stored polygon. */
async function migratePolygon(polygonJson) {
  const database = new (await initSqlJs()).Database();
  database.exec(createAirspaces);
  database.run(
    "INSERT INTO airspaces VALUES ('a', 'f', 1, 'D', NULL, 'A', 'GND', 'UNL', NULL, NULL, 0, ?)",
    [polygonJson],
  );
  database.exec(addAirspaceBboxes);
  return database.exec('SELECT west, south, east, north FROM airspaces')[0].values[0];
}

test('derives the bbox from the vertices', async () => {
  expect(await migratePolygon('[[47,11],[47.2,11.1],[47.1,11.3]]')).toEqual([
    11,
    expect.closeTo(47),
    11.3,
    expect.closeTo(47.2),
  ]);
});

test('includes the vertex of a long great-circle edge, at 45.44° N', async () => {
  const [, , , north] = await migratePolygon('[[45,0],[45.001,20],[40,10]]');

  expect(north).toBeGreaterThan(45.44);
});

test('spans all longitudes for a polygon across the antimeridian', async () => {
  const [west, , east] = await migratePolygon('[[-17,179.9],[-17,-179.9],[-16,180]]');

  expect([west, east]).toEqual([-180, 180]);
});

test('skips a damaged row', async () => {
  expect(await migratePolygon('[[4')).toEqual([null, null, null, null]);
});
