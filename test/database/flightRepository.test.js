import { TEST_START_TIME } from '../fakes/createFakeClock';
import { createTestServices } from '../support/createTestServices';
import { createFilePoints } from '../support/flightTracks';
import { emitFixesAt, startTestRecording } from '../support/recording';

const HOUR = 3_600_000;

/** Stores a flight of 100 s and 1,000 m, and waits for its analysis. */
async function insertFlight(
  { backgroundTasks, flightRepository },
  { id, startHour = 0, transport = 'bike' },
) {
  const getChanges = (_, { t }) => ({ t: t + startHour * HOUR });
  const points = createFilePoints({ count: 101, getChanges });
  await flightRepository.insertFlights([{ id, name: id, transport, points }]);
  await backgroundTasks.waitUntilIdle();
}

test('pages through every flight once, newest first, also among equal start times', async () => {
  const services = await createTestServices();
  const ids = Array.from({ length: 45 }, (_, index) => `flight-${index + 10}`);
  for (const [index, id] of ids.entries()) {
    await insertFlight(services, { id, startHour: Math.floor(index / 3) });
  }

  const pages = [];
  do {
    pages.push(await services.flightRepository.listFlightPage(pages.at(-1)?.nextCursor));
  } while (pages.at(-1).nextCursor !== null);

  expect(pages.map((page) => page.flights.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap((page) => page.flights.map((flight) => flight.id))).toEqual(ids.reverse());
});

test('lists and totals flights through indexes, without the track points', async () => {
  const { backgroundTasks, database, flightRepository } = await createTestServices();
  await backgroundTasks.waitUntilIdle();
  const selectRows = jest.spyOn(database, 'selectRows');
  await flightRepository.listFlightPage(null);
  await flightRepository.calculateTotals(0, TEST_START_TIME);

  const plans = await Promise.all(
    [...selectRows.mock.calls].map(([sql, parameters]) =>
      database.selectRows(`EXPLAIN QUERY PLAN ${sql}`, parameters),
    ),
  );

  expect(plans).toHaveLength(2);
  expect(JSON.stringify(plans)).not.toMatch(/SCAN|TEMP B-TREE|trackPoints/);
});

test('totals only the flights of the period', async () => {
  const services = await createTestServices();
  for (const startHour of [-1, 0, 1, 2]) {
    await insertFlight(services, { id: `flight-${startHour}`, startHour });
  }

  const totals = await services.flightRepository.calculateTotals(
    TEST_START_TIME,
    TEST_START_TIME + HOUR,
  );

  expect(totals).toEqual({
    flightCount: 2,
    airFlightCount: 0,
    durationMillis: 200_000,
    distanceM: expect.closeTo(2000, 3),
    airtimeMillis: null,
    maxXcDistanceM: null,
  });
});

test('sums the airtime and takes the longest XC distance of the air flights', async () => {
  const services = await createTestServices();
  await insertFlight(services, { id: 'ride' });
  for (const [id, airtimeMillis, xcDistanceM] of [
    ['long', 5000, 190_000],
    ['short', 2000, 12_000],
  ]) {
    await insertFlight(services, { id, transport: 'paraglider' });
    const analysis = { airtimeMillis, xcDistanceM, bestClimbMs: 2, xcType: 'free', xcScore: 1 };
    await services.flightAnalysisRepository.saveAnalysis(id, analysis);
  }

  expect(await services.flightRepository.calculateTotals(0, TEST_START_TIME)).toMatchObject({
    airFlightCount: 2,
    airtimeMillis: 7000,
    maxXcDistanceM: 190_000,
  });
});

test('deletes the track points with their flight, and no others', async () => {
  const services = await createTestServices();
  await insertFlight(services, { id: 'deleted' });
  await insertFlight(services, { id: 'kept' });

  await services.flightRepository.deleteFlight('deleted');

  const rows = await services.database.selectRows('SELECT DISTINCT flightId FROM trackPoints');
  expect(rows).toEqual([{ flightId: 'kept' }]);
});

test('refuses to delete the flight being recorded', async () => {
  const services = await startTestRecording();
  const { flightId, flightRepository } = services;
  await emitFixesAt(services, [1, 2]);

  await expect(flightRepository.deleteFlight(flightId)).rejects.toThrow('cannot be deleted');

  expect(await flightRepository.listTrackPoints(flightId)).toHaveLength(2);
});

test('removes the analysis of a flight that becomes a ground trip', async () => {
  const services = await createTestServices();
  await insertFlight(services, { id: 'flight', transport: 'paraglider' });

  await services.flightRepository.changeTransport('flight', 'car');
  await services.backgroundTasks.waitUntilIdle();

  expect(await services.flightAnalysisRepository.getAnalysis('flight')).toBeNull();
});
