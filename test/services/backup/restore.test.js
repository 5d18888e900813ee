import { isChoiceActive } from '../../../src/domain/airspace/airspaceChoices';
import { SAMPLE_AIRSPACE_FILE } from '../../../dev/sampleData/sampleAirspace';
import { editBackup, exportBackup, readStoredData, restoreBackup } from '../../support/backup';
import {
  createPopulatedServices,
  FIXTURE_CREDENTIALS,
  IMPORTED_IGC,
} from '../../support/createPopulatedServices';
import { createTestServices } from '../../support/createTestServices';
import { answerNextQuestion, closeReport, importPickedFile } from '../../support/files';
import { listFlights } from '../../support/logbook';

let firstPhone;
let backupBytes;

beforeAll(async () => {
  firstPhone = await createPopulatedServices();
  backupBytes = await exportBackup(firstPhone);
});

/** The second phone's clock is a minute after the backup. */
async function createSecondPhone(options) {
  const services = await createTestServices(options);
  const { clock, igcSigning } = services.platform;
  clock.advanceTime(firstPhone.platform.clock.getTime() - clock.getTime() + 60_000);
  igcSigning.setCredentials(FIXTURE_CREDENTIALS);
  return services;
}

async function createRestoredPhone(bytes = backupBytes) {
  const services = await createSecondPhone();
  return { ...services, result: await restoreBackup(services, bytes) };
}

const editRows = (table, changes) =>
  editBackup(backupBytes, (value, name) =>
    name.startsWith(`tables/${table}/`) ? value.map((row) => ({ ...row, ...changes })) : value,
  );

async function getRecordedFlight(services) {
  return (await listFlights(services)).find(({ name }) => name === 'Seegrube');
}

describe('on a new phone', () => {
  let phone;
  let actual;
  let expected;

  beforeAll(async () => {
    phone = await createRestoredPhone();
    actual = await readStoredData(phone);
    expected = await readStoredData(firstPhone);
  });

  test.each([
    'flights',
    'trackPoints',
    'flightFiles',
    'flightTasks',
    'routePoints',
    'airspaceFiles',
    'airspaces',
    'bookmarkSets',
    'bookmarks',
  ])('the table %s equals the original', (table) => {
    expect(actual.tables[table]).toEqual(expected.tables[table]);
  });

  test('the routes equal the original, and none is active', () => {
    expect(actual.tables.routes).toEqual(
      expected.tables.routes.map((route) => ({ ...route, isActive: 0, approachJson: null })),
    );
  });

  test('the photos equal the original', () => {
    expect(actual.photos).toEqual(expected.photos);
  });

  test.each(['gliders', 'widgetLayouts'])('the item %s equals the original', (key) => {
    expect(actual.items[key]).toEqual(expected.items[key]);
  });

  test('the settings are in effect without a restart', () => {
    expect(phone.settings.store.getState()).toMatchObject({
      units: 'nautical',
      pilotName: 'Zoë Müller',
    });
  });

  test('the airspace is loaded without a restart', () => {
    expect(phone.airspaceLibrary.store.getState().index.airspaces).toHaveLength(9);
  });

  test('no map is listed, since the phone has no tiles', () => {
    expect(phone.regionCatalog.listRegions()).toEqual([]);
  });

  test('the QNH is not restored', () => {
    expect(phone.settings.store.getState()).toMatchObject({ qnhHpa: 1013.25, qnhSetAt: null });
  });

  test('the Go to is not restored', () => {
    expect(phone.goTo.store.getState().destination).toBeNull();
  });

  test('airspace that was off for the day warns again, even on that day', () => {
    const { choices } = phone.airspaceSettings.store.getState();
    const now = phone.platform.clock.getTime();

    expect(choices.map((choice) => [choice.mode, isChoiceActive(choice, now)])).toEqual([
      ['alwaysOff', true],
      ['offToday', false],
    ]);
  });

  test('the report says that choices which silence warnings are back', () => {
    expect(phone.result.report.details).toContainEqual({ key: 'backup.restore.mutedAirspace' });
  });

  test('a recorded flight is still signed', async () => {
    const { id } = await getRecordedFlight(phone);

    expect((await phone.flightExport.buildIgcFile(id)).status).toBe('signed');
  });
});

describe('restoring twice', () => {
  test('changes nothing', async () => {
    const phone = await createRestoredPhone();
    const expected = await readStoredData(phone);

    await restoreBackup(phone, backupBytes);

    expect(await readStoredData(phone)).toEqual(expected);
  });

  test('says that nothing is new', async () => {
    const { report } = await restoreBackup(await createRestoredPhone(), backupBytes);

    expect(report.summary.key).toBe('backup.restore.nothingNew');
  });
});

describe('on a phone in use', () => {
  test('a changed setting stays', async () => {
    const phone = await createSecondPhone({ settings: { pilotName: 'Ana' } });

    await restoreBackup(phone, backupBytes);

    expect(phone.settings.store.getState().pilotName).toBe('Ana');
  });

  test('a renamed flight keeps its name', async () => {
    const phone = await createRestoredPhone();
    const { id } = await getRecordedFlight(phone);
    await phone.flightEditor.renameFlight(id, 'Renamed');

    await restoreBackup(phone, backupBytes);

    expect((await phone.flightRepository.getFlight(id)).name).toBe('Renamed');
  });

  test('a file that both phones imported is one flight', async () => {
    const phone = await createSecondPhone();
    await importPickedFile(phone, 'flight', IMPORTED_IGC);

    await restoreBackup(phone, backupBytes);

    expect(await listFlights(phone)).toHaveLength(2);
  });

  test('an airspace file of the same name stays', async () => {
    const phone = await createSecondPhone();
    await phone.airspaceImport.importOpenAir(SAMPLE_AIRSPACE_FILE);
    const { airspaces } = (await readStoredData(phone)).tables;

    await restoreBackup(phone, backupBytes);

    expect((await readStoredData(phone)).tables.airspaces).toEqual(airspaces);
  });

  test('a flight that has lost points gets them back', async () => {
    const phone = await createRestoredPhone();
    const { id, startedAt, pointCount } = await getRecordedFlight(phone);
    await phone.database.runStatement('DELETE FROM trackPoints WHERE t > ?', [startedAt]);
    await phone.database.runStatement('UPDATE flights SET pointCount = 1 WHERE id = ?', [id]);

    await restoreBackup(phone, backupBytes);

    expect(await phone.flightRepository.listTrackPoints(id)).toHaveLength(pointCount);
  });

  test('a restore without settings leaves them', async () => {
    const phone = await createSecondPhone();
    const { items } = await readStoredData(phone);

    await restoreBackup(phone, backupBytes, 'data');

    expect((await readStoredData(phone)).items).toEqual(items);
  });

  test('a restore is refused during a recording', async () => {
    const phone = await createSecondPhone();
    await phone.recorder.startRecording();

    const { failure } = await restoreBackup(phone, backupBytes);

    expect(failure.key).toBe('backup.errors.inFlight');
  });
});

describe('an edited backup', () => {
  test('gets no flight signed that lacks a seal of the recorder', async () => {
    const phone = await createRestoredPhone(editRows('flights', { seal: '00'.repeat(16) }));
    const { id } = await getRecordedFlight(phone);

    expect((await phone.flightExport.buildIgcFile(id)).status).toBe('changed');
  });

  test('cannot give a bookmark a path as its photo', async () => {
    const bytes = editRows('bookmarks', { photoNamesJson: '["../ridgewing.db"]' });

    const { tables } = await readStoredData(await createRestoredPhone(bytes));

    expect(tables.bookmarks).toMatchObject([{ photoNamesJson: '[]' }]);
  });

  test('loses only its bad row, and says so', async () => {
    const { result } = await createRestoredPhone(editRows('bookmarks', { lat: 'north' }));

    expect(result.report.details).toContainEqual({ key: 'backup.losses.bookmarks' });
  });
});

describe('a backup is recognized', () => {
  test('when another app opens it', async () => {
    const phone = await createSecondPhone();
    answerNextQuestion(phone, 'all');

    await phone.platform.incomingFiles.openFile({ name: 'renamed.zip', content: backupBytes });

    expect(closeReport(phone)[0].report.summary.key).toBe('backup.restore.added');
  });

  test('in the shared directory', async () => {
    const phone = await createSecondPhone();
    const { fileSystem } = phone.platform;
    fileSystem.putFile(`${fileSystem.documentDirectoryUri}copy.zip`, backupBytes);
    answerNextQuestion(phone, 'all');

    await phone.fileImport.scanSharedDirectory();

    expect(await listFlights(phone)).toHaveLength(2);
  });

  test('above the size limit of other archives', async () => {
    const phone = await createSecondPhone();
    const uri = 'content://other.app/backup';
    phone.platform.fileSystem.putFile(uri, backupBytes);
    const file = { name: 'renamed.zip', uri, access: 'copyable', size: 2 ** 30 };
    phone.platform.incomingFiles.pickFiles = async () => [file];

    const { report } = await restoreBackup(phone, backupBytes);

    expect(report.summary.key).toBe('backup.restore.added');
  });
});
