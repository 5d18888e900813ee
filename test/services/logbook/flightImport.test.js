import { buildFlightGpx } from '../../../src/formats/gpx/buildGpx';
import { parseGpx } from '../../../src/formats/gpx/parseGpx';
import { buildFlightIgc } from '../../../src/formats/igc/buildIgc';
import { parseIgc } from '../../../src/formats/igc/parseIgc';
import { buildFlightKml } from '../../../src/formats/kml/buildKml';
import { parseKml } from '../../../src/formats/kml/parseKml';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { importPickedFile } from '../../support/files';
import { createFilePoints } from '../../support/flightTracks';
import { emitFixesAt, startTestRecording } from '../../support/recording';

const ROUND_TRIPS = {
  GPX: async (flight, points) => parseGpx(await buildFlightGpx(flight, points)).tracks[0].points,
  KML: async (flight, points) => parseKml(await buildFlightKml(flight, points)).tracks[0].points,
  IGC: async (flight, points) => parseIgc(await buildFlightIgc(flight, points)).points,
};

function importPoints({ flightImport }, ...pointLists) {
  return flightImport.importFlights(pointLists.map((points) => ({ name: 'Imported', points })));
}

async function listFlights({ flightRepository }) {
  return (await flightRepository.listFlightPage(null)).flights;
}

test('stores a finished flight with its summary', async () => {
  const services = await createTestServices({ settings: { transport: 'hangGlider' } });

  await importPoints(services, createFilePoints({ count: 101 }));

  expect(await listFlights(services)).toMatchObject([
    {
      name: 'Imported',
      state: 'finished',
      transport: 'hangGlider',
      startedAt: TEST_START_TIME,
      endedAt: TEST_START_TIME + 100_000,
      pointCount: 101,
      distanceM: expect.closeTo(1000, 3),
      maxSpeedMs: expect.closeTo(10, 3),
      minAltM: 1900,
      maxAltM: 2100,
    },
  ]);
});

test('reports the spikes that it left out', async () => {
  const services = await createTestServices();
  const faults = { 20: { lat: 0 }, 21: { lat: 0 }, 90: { gpsAltM: 9000 } };

  const [report] = await importPoints(
    services,
    createFilePoints({ getChanges: (index) => faults[index] }),
  );

  expect(report.details).toEqual([
    { key: 'flights.import.outliers', values: { count: 2 } },
    { key: 'flights.import.altitudeSpikes', values: { count: 1 } },
  ]);
});

test.each([0, 1])('refuses a track of %i points', async (count) => {
  const services = await createTestServices();

  await expect(importPoints(services, createFilePoints({ count }))).rejects.toMatchObject({
    code: 'flights.import.tooFewPoints',
  });
});

test.each(Object.keys(ROUND_TRIPS))(
  'recognizes its own %s export of a recording',
  async (format) => {
    const services = await startTestRecording();
    const { flightId, flightRepository, recorder } = services;
    await emitFixesAt(
      services,
      Array.from({ length: 40 }, (_, index) => 0.437 + index * 1.013),
    );
    await recorder.finishFlight(flightId, 'Recorded');
    const points = await ROUND_TRIPS[format](
      await flightRepository.getFlight(flightId),
      await flightRepository.listTrackPoints(flightId),
    );

    const [report] = await importPoints(services, points);

    expect(report).toMatchObject({
      summary: { key: 'flights.import.duplicate', values: { name: 'Recorded' } },
      destination: { params: { flightId } },
    });
    expect(await listFlights(services)).toHaveLength(1);
  },
);

/** Resolves with the number of flights after importing the default track and then `points`. */
async function countFlightsAfterSecondImport(points) {
  const services = await createTestServices();
  await importPoints(services, createFilePoints());
  await importPoints(services, points);
  return (await listFlights(services)).length;
}

test.each([
  ['the same points', createFilePoints()],
  ['the same flight from a slower logger', createFilePoints({ count: 40, intervalS: 5 })],
  ['a part of the stored flight', createFilePoints().slice(50, 150)],
])('adds no second flight for %s', async (_, points) => {
  expect(await countFlightsAfterSecondImport(points)).toBe(1);
});

test.each([
  ['a track that continues after the stored one', { count: 400 }],
  ['a simultaneous flight 200 m away', { getChanges: () => ({ lon: 11.3797 }) }],
  ['the same path on the next day', { getChanges: (_, { t }) => ({ t: t + 86_400_000 }) }],
])('adds a second flight for %s', async (_, trackOptions) => {
  expect(await countFlightsAfterSecondImport(createFilePoints(trackOptions))).toBe(2);
});

test('adds one flight for a track that a file has twice', async () => {
  const services = await createTestServices();

  await importPoints(services, createFilePoints(), createFilePoints());

  expect(await listFlights(services)).toHaveLength(1);
});

test('stores nothing when a later track of the file is refused', async () => {
  const services = await createTestServices();

  await expect(importPoints(services, createFilePoints(), [])).rejects.toThrow('minimum is 2');

  expect(await listFlights(services)).toEqual([]);
});

test('stores nothing when a later batch of points cannot be written', async () => {
  const services = await createTestServices();
  await services.database.runStatement(
    `CREATE TRIGGER failLatePoint BEFORE INSERT ON trackPoints WHEN NEW.t > ${TEST_START_TIME + 1_500_000}
     BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`,
  );

  await expect(
    importPoints(services, createFilePoints(), createFilePoints({ count: 2000 })),
  ).rejects.toThrow('disk I/O');

  const restartedServices = await restartApp(services);
  expect(await listFlights(restartedServices)).toEqual([]);
  expect(await restartedServices.database.selectRows('SELECT t FROM trackPoints')).toEqual([]);
});

test.each([
  ['only a time span', 'flight', true, ['flights.import.onlyTimeSpan']],
  ['no time', 'flight', false, ['flights.import.noTimes']],
  ['only a time span', 'route', true, []],
])(
  'a KML line with %s, imported as a %s, has its notes',
  async (_, kind, hasSpan, expectedKeys) => {
    const timeSpan = '<TimeSpan><begin>2026-05-23T11:00:00Z</begin></TimeSpan>';
    const line = '<LineString><coordinates>11.3,47.3 11.4,47.4</coordinates></LineString>';
    const kml = `<kml><Placemark>${hasSpan ? timeSpan : ''}${line}</Placemark></kml>`;

    const { report } = await importPickedFile(await createTestServices(), kind, kml);

    expect(report.details.map((note) => note.key)).toEqual(expectedKeys);
  },
);
