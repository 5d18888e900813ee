import JSZip from 'jszip';
import Papa from 'papaparse';
import { exportArchive, exportBackup } from '../../support/backup';
import { createPopulatedServices, IMPORTED_IGC } from '../../support/createPopulatedServices';
import { createTestServices } from '../../support/createTestServices';
import { importPickedFile } from '../../support/files';
import { addFlight, simulateDay, DIRECT_DESCENT } from '../../support/logbook';

const openZip = (bytes) => JSZip.loadAsync(bytes, { checkCRC32: true });

async function createServicesWithFlight(track, settings) {
  const services = await createTestServices({ settings });
  await addFlight(services, { points: simulateDay([DIRECT_DESCENT]), ...track });
  return services;
}

const exportFlights = async (services) =>
  openZip(await exportArchive(services, services.logbookExport));

async function readCsv(services) {
  return (await exportFlights(services)).file('logbook.csv').async('string');
}

async function readLogbook(services) {
  return Papa.parse(await readCsv(services), { header: true, skipEmptyLines: true }).data;
}

describe('a backup', () => {
  test('is a zip that another library verifies', async () => {
    const zip = await openZip(await exportBackup(await createPopulatedServices()));

    expect(Object.keys(zip.files)[0]).toBe('ridgewing-backup.json');
  });

  test('succeeds with a missing photo', async () => {
    const services = await createPopulatedServices();
    const { photoStore, platform } = services;
    await platform.fileSystem.deleteEntry(
      photoStore.getPhotoUri((await photoStore.listPhotoNames())[0]),
    );

    const zip = await openZip(await exportBackup(services));

    expect(zip.file(/^photos\//)).toHaveLength(1);
  });

  test.each([
    ['is cancelled', ({ abortController }) => abortController.abort()],
    ['meets a full disk', ({ disk }) => disk.setFull(true)],
  ])('leaves no file and no date if it %s', async (_, interruptBackup) => {
    const services = await createServicesWithFlight();
    const { disk, fileSystem } = services.platform;
    const abortController = new AbortController();
    const onProgress = () => interruptBackup({ abortController, disk });

    await exportBackup(services, { signal: abortController.signal, onProgress }).catch(() => {});

    expect([fileSystem.listFileUris(), services.backup.store.getState().lastBackupAt]).toEqual([
      [],
      null,
    ]);
  });
});

describe('the export of all flights', () => {
  test('has an imported IGC file byte for byte', async () => {
    const zip = await exportFlights(await createPopulatedServices());

    expect(await zip.file('club.igc').async('string')).toBe(IMPORTED_IGC);
  });

  test('numbers files of the same name', async () => {
    const services = await createTestServices();
    await importPickedFile(services, 'flight', IMPORTED_IGC, 'a.igc');
    await importPickedFile(services, 'flight', IMPORTED_IGC.replace('010525', '020525'), 'A.igc');

    const zip = await exportFlights(services);

    expect(Object.keys(zip.files)).toEqual(['a.igc', 'A (2).igc', 'logbook.csv']);
  });

  test('lists a flight whose file cannot be built', async () => {
    const services = await createServicesWithFlight();
    jest.spyOn(services.flightExport, 'buildIgcFile').mockRejectedValue(new Error('Fault'));

    expect(await readLogbook(services)).toMatchObject([{ Name: 'Flight', File: '' }]);
  });

  test.each([
    ['=HYPERLINK("x")', `'=HYPERLINK("x")`],
    ['+49 club', "'+49 club"],
    ['@home', "'@home"],
    ['3/4', "'3/4"],
    ['007', "'007"],
    ['Юца, "north"; 2', 'Юца, "north"; 2'],
  ])('keeps the site %s as text', async (site, expected) => {
    const [row] = await readLogbook(await createServicesWithFlight({ site }));

    expect(row.Site).toBe(expected);
  });

  test('starts the logbook with a byte order mark', async () => {
    const zip = await exportFlights(await createTestServices());

    const bytes = await zip.file('logbook.csv').async('uint8array');

    expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test('uses semicolons and a decimal comma in Russian', async () => {
    const text = await readCsv(await createServicesWithFlight({}, { language: 'ru' }));

    expect(text).toMatch(/;\d,\d\d;/);
  });
});
