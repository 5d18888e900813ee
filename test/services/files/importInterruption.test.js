import { joinUri } from '../../../src/utils/joinUri';
import { buildRouteElement, createZipBytes, wrapGpx } from '../../fixtures/geoFiles';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { answerNextQuestion, closeReport, listRouteNames } from '../../support/files';

const buildRouteGpx = (...names) => wrapGpx(names.map((name) => buildRouteElement(name)).join(''));

let services;

beforeEach(async () => {
  services = await createTestServices();
  await services.fileImport.scanSharedDirectory();
});

function putSharedFile(name, content) {
  const { fileSystem } = services.platform;
  fileSystem.putFile(joinUri(fileSystem.documentDirectoryUri, name), content);
}

function waitForDialogState(isMatch) {
  return new Promise((resolve) => {
    services.importDialogs.store.subscribe((state) => isMatch(state) && resolve(state));
  });
}

/** Picks three files, and resolves while the question about the second one is open. */
async function startBatch() {
  services.platform.incomingFiles.setPickedFiles([
    { name: 'a.gpx', content: buildRouteGpx('A') },
    { name: 'b.gpx', content: buildRouteGpx('B1', 'B2') },
    { name: 'c.gpx', content: buildRouteGpx('C') },
  ]);
  const batch = services.fileImport.pickAndImportFile('route');
  await waitForDialogState(({ question }) => question !== null);
  return { batch };
}

async function scanAndAnswer(answer) {
  answerNextQuestion(services, answer);
  await services.fileImport.scanSharedDirectory();
}

describe('a batch', () => {
  test('ends on Cancel and keeps the files before it', async () => {
    const { batch } = await startBatch();

    services.fileImport.cancelImport();
    await batch;

    expect(await listRouteNames(services)).toEqual(['A']);
  });

  test('waits while a file that the pilot opens in flight is imported', async () => {
    await startBatch();
    await services.recorder.startRecording();

    await services.platform.incomingFiles.openFile({ name: 'd.gpx', content: buildRouteGpx('D') });

    expect(await listRouteNames(services)).toEqual(['A', 'D']);
  });

  test('continues after the flight', async () => {
    const { batch } = await startBatch();
    const flightId = await services.recorder.startRecording();
    answerNextQuestion(services, [0]);

    await services.recorder.finishFlight(flightId, 'Flight');
    await batch;

    expect(await listRouteNames(services)).toEqual(['A', 'B1', 'C']);
  });
});

describe('a question about a shared file', () => {
  test('returns however often it is dismissed', async () => {
    putSharedFile('b.gpx', buildRouteGpx('B1', 'B2'));
    for (let count = 0; count < 4; count += 1) {
      await scanAndAnswer(null);
    }

    await scanAndAnswer([1]);

    expect(await listRouteNames(services)).toEqual(['B2']);
  });

  test('does not return after the file was skipped', async () => {
    putSharedFile('b.gpx', buildRouteGpx('B1', 'B2'));
    const scan = services.fileImport.scanSharedDirectory();
    (await waitForDialogState(({ question }) => question !== null)).question.onInterrupt('skipped');
    await scan;

    services = await restartApp(services);
    await scanAndAnswer([1]);

    expect(await listRouteNames(services)).toEqual([]);
  });

  test('returns without the entries of its archive that are imported already', async () => {
    const entries = { 'a.gpx': buildRouteGpx('A'), 'b.gpx': buildRouteGpx('B1', 'B2') };
    putSharedFile('routes.zip', await createZipBytes(entries));
    await scanAndAnswer(null);
    closeReport(services);

    await scanAndAnswer([0]);

    expect(await listRouteNames(services)).toEqual(['A', 'B1']);
  });
});

test('logs an error that is not the fault of the file', async () => {
  services.platform.disk.setFull(true);

  await services.platform.incomingFiles.openFile({ name: 'a.gpx', content: buildRouteGpx('A') });

  expect(services.platform.logger.getErrors()).toHaveLength(1);
});

test('imports a shared file however often the disk was too full for it', async () => {
  const { fileSystem } = services.platform;
  putSharedFile('a.gpx', buildRouteGpx('A'));
  const copySpy = jest.spyOn(fileSystem, 'copyFile').mockRejectedValue(new Error('ENOSPC'));
  for (let count = 0; count < 4; count += 1) {
    await services.fileImport.scanSharedDirectory();
  }
  copySpy.mockRestore();

  await services.fileImport.scanSharedDirectory();

  expect(await listRouteNames(services)).toEqual(['A']);
});
