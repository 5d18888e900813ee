import { createTestServices } from '../../support/createTestServices';
import { createFixAt } from '../../support/fixes';
import { addFlight, simulateDay, DIRECT_DESCENT, WAIT } from '../../support/logbook';
import { createPointAt } from '../../support/routes';

// The pilot is at 1,900 m.
const FIELDS = [
  createPointAt(1000, 0, { name: 'High meadow', altM: 1600 }),
  createPointAt(3000, 0, { name: 'Valley', altM: 600 }),
  createPointAt(20_000, 0, { name: 'Far airfield', altM: 600 }),
];

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function addBookmarks(points, kind = 'landing') {
  const bookmarks = points.map((point) => ({ ...point, kind, description: '', photoNames: [] }));
  return services.bookmarkRepository.addToSet({ name: 'Fields', bookmarks });
}

async function evaluateFields() {
  const fix = createFixAt(0);
  services.landingFields.followPosition(fix);
  await services.backgroundTasks.waitUntilIdle();
  return services.live.addSample({ type: 'fix', stream: 'watcher', fix }).landingFields.fields;
}

async function listFieldNames() {
  return (await evaluateFields()).map(({ name }) => name);
}

test('fields are ordered by margin, not by distance', async () => {
  await addBookmarks(FIELDS);

  expect(await listFieldNames()).toEqual(['Valley', 'High meadow', 'Far airfield']);
});

test('a field has the arrival that Go to shows for it', async () => {
  await addBookmarks(FIELDS);
  await services.goTo.setDestination(FIELDS[1]);

  const [field] = await evaluateFields();

  expect(field.arrival.heightM).toBe(services.live.store.getState().glide.arrival.heightM);
});

test('a field without an elevation has no arrival and comes last', async () => {
  await addBookmarks([createPointAt(100, 0, { name: 'Unknown' }), FIELDS[2]]);

  expect((await evaluateFields()).at(-1)).toMatchObject({ name: 'Unknown', arrival: null });
});

test('other kinds of bookmark are no fields', async () => {
  await addBookmarks(FIELDS, 'launch');

  expect(await listFieldNames()).toEqual([]);
});

test('a set that is not on the map has no fields', async () => {
  const { setId } = await addBookmarks(FIELDS);
  await services.bookmarks.setSetVisibility(setId, false);

  expect(await listFieldNames()).toEqual([]);
});

test('transport that does not glide has no fields', async () => {
  await addBookmarks(FIELDS);
  await services.settings.updateSettings({ transport: 'balloon' });

  expect(await listFieldNames()).toEqual([]);
});

test('the fields are cleared when the fix expires', async () => {
  await addBookmarks(FIELDS);
  await evaluateFields();

  services.platform.clock.advanceTime(7000);

  expect(services.live.store.getState().landingFields.fields).toEqual([]);
});

describe("the logbook's landings", () => {
  const addDay = (maneuvers, offsetDays) =>
    addFlight(services, { points: simulateDay(maneuvers, offsetDays) });

  test('become one field for each place', async () => {
    await addDay([WAIT, DIRECT_DESCENT, WAIT], -2);
    await addDay([WAIT, DIRECT_DESCENT, WAIT], -1);

    await services.landingFields.addLogbookLandings();

    expect(await evaluateFields()).toMatchObject([{ distanceM: expect.closeTo(6000, -2) }]);
  });

  test('are not added twice', async () => {
    await addDay([WAIT, DIRECT_DESCENT, WAIT], -1);

    const counts = await Promise.all([1, 2].map(services.landingFields.addLogbookLandings));

    expect(counts).toEqual([1, 0]);
  });

  test('leave out a track that ends in the air', async () => {
    await addDay([WAIT, DIRECT_DESCENT], -1);

    expect(await services.landingFields.addLogbookLandings()).toBe(0);
  });
});
