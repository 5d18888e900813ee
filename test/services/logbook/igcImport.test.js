import { buildFlightIgc } from '../../../src/formats/igc/buildIgc';
import { createTestServices } from '../../support/createTestServices';
import { importPickedFile } from '../../support/files';
import { listFlights, simulateDay, DIRECT_DESCENT, WAIT } from '../../support/logbook';

const POINTS = simulateDay([WAIT, DIRECT_DESCENT, WAIT]);

async function importIgc(services, points, header = {}) {
  await importPickedFile(services, 'flight', await buildFlightIgc(header, points));
}

test('an IGC file is an air flight although Car is selected', async () => {
  const services = await createTestServices({ settings: { transport: 'car' } });

  await importIgc(services, POINTS);

  expect(await listFlights(services)).toMatchObject([{ transport: 'paraglider' }]);
});

test('the site and the wing come from the header', async () => {
  const services = await createTestServices();

  await importIgc(services, POINTS, { site: 'Kössen', wing: 'Zeno 2' });

  expect(await listFlights(services)).toMatchObject([{ site: 'Kössen', wing: 'Zeno 2' }]);
});

test('a file with only pressure altitude has that altitude, labelled', async () => {
  const services = await createTestServices();

  await importIgc(
    services,
    POINTS.map((point) => ({ ...point, gpsAltM: null })),
  );

  expect(await listFlights(services)).toMatchObject([
    { maxAltM: 1900, minAltM: 1150, altitudeSource: 'pressure' },
  ]);
});

test('a second instrument that ran longer on the ground is the same flight', async () => {
  const services = await createTestServices();
  await importIgc(services, POINTS.slice(298, 905));

  await importIgc(services, POINTS);

  expect(await listFlights(services)).toHaveLength(1);
});

test('a track that completes a stored part of the flight is added', async () => {
  const services = await createTestServices();
  await importIgc(services, POINTS.slice(0, 600));

  await importIgc(services, POINTS);

  expect(await listFlights(services)).toHaveLength(2);
});

test('an imported file exports as its original bytes, whatever the pilot has edited', async () => {
  const services = await createTestServices();
  const text = `${await buildFlightIgc({}, POINTS)}LXCT caf\xE9\nG0123ABC`;
  const bytes = Uint8Array.from(Buffer.from(text, 'latin1'));
  await importPickedFile(services, 'flight', bytes, '2026-05-23-XCT-ABC-01.igc');
  const [{ id }] = await listFlights(services);
  await services.flightEditor.changeWing(id, 'Other wing');

  const file = await services.flightExport.buildIgcFile(id);

  expect({ ...file, bytes: Array.from(file.bytes) }).toEqual({
    status: 'original',
    baseName: '2026-05-23-XCT-ABC-01',
    bytes: Array.from(bytes),
  });
});

test('a flight that was stored without its signed file gets it from a second import', async () => {
  const services = await createTestServices();
  const text = `${await buildFlightIgc({}, POINTS)}G0123ABC`;
  await importPickedFile(services, 'flight', text);
  await services.database.runStatement('DELETE FROM flightFiles');

  await importPickedFile(services, 'flight', text);

  const [{ id }] = await listFlights(services);
  expect((await services.flightExport.describeIgcFile(id)).status).toBe('original');
});
