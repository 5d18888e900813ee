import { joinUri } from '../../../src/utils/joinUri';
import { buildRouteElement, ROUTE_GPX, wrapGpx } from '../../fixtures/geoFiles';
import { buildBoxText } from '../../support/airspace';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { closeReport, importPickedFile, listRouteNames } from '../../support/files';

const ANDROID_DIRECTORY = { name: 'Flying', uri: 'content://storage/tree/Flying/' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function putSharedFile(path, content = ROUTE_GPX) {
  const { fileSystem } = services.platform;
  fileSystem.putFile(joinUri(fileSystem.documentDirectoryUri, path), content);
}

async function returnToForeground() {
  await services.platform.appState.setActive(false);
  await services.platform.appState.setActive(true);
  await services.backgroundTasks.waitUntilIdle();
}

async function restartAndScan() {
  services = await restartApp(services);
  await services.backgroundTasks.waitUntilIdle();
}

test('imports a file at launch', async () => {
  putSharedFile('loop.gpx');

  await restartAndScan();

  expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
});

test('imports a file of a subdirectory on return to the foreground', async () => {
  putSharedFile('Alps/LOOP.GPX');

  await returnToForeground();

  expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
});

test('keeps airspace files of the same name from different subdirectories', async () => {
  putSharedFile('France/airspace.txt', buildBoxText());
  putSharedFile('Italy/airspace.txt', buildBoxText({ name: 'ROMA', southM: -500_000 }));

  await services.fileImport.scanSharedDirectory();

  expect(services.airspaceLibrary.store.getState().files).toMatchObject([
    { fileName: 'France/airspace.txt' },
    { fileName: 'Italy/airspace.txt' },
  ]);
});

test('imports an unchanged file only once', async () => {
  putSharedFile('loop.gpx');
  await returnToForeground();

  await restartAndScan();

  expect(await listRouteNames(services)).toHaveLength(1);
});

test('imports a file again when only its modification time differs', async () => {
  putSharedFile('task.gpx', wrapGpx(buildRouteElement('Day 1')));
  await returnToForeground();
  services.platform.clock.advanceTime(1000);
  putSharedFile('task.gpx', wrapGpx(buildRouteElement('Day 2')));

  await returnToForeground();

  expect(await listRouteNames(services)).toEqual(['Day 1', 'Day 2']);
});

test.each(['tiles/a.gpx', 'Inbox/a.gpx', '.Trash/a.gpx', '._a.gpx', 'manual.pdf'])(
  'skips %s',
  async (path) => {
    putSharedFile(path);

    await returnToForeground();

    expect(closeReport(services)).toEqual([]);
  },
);

test('reports an unreadable file only once', async () => {
  putSharedFile('empty.gpx', '');

  await returnToForeground();
  await returnToForeground();

  expect(closeReport(services)).toHaveLength(1);
});

test('tries a file again after its import failed on a full disk', async () => {
  putSharedFile('loop.gpx');
  services.platform.disk.setFreeBytes(10);
  await returnToForeground();
  services.platform.disk.setFull(false);

  await returnToForeground();

  expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
});

test('tries a file again after a kill during its import', async () => {
  putSharedFile('loop.gpx');
  const kill = services.platform.disk.killAfterWrites(2);
  services.fileImport.scanSharedDirectory();
  await kill;

  await restartAndScan();

  expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
});

test('remembers the directory that was picked on Android', async () => {
  services.platform.sharedStorage.emulateAndroid(ANDROID_DIRECTORY);
  await services.sharedDirectory.pickDirectory();
  services.platform.fileSystem.putFile(`${ANDROID_DIRECTORY.uri}loop.gpx`, ROUTE_GPX);

  await restartAndScan();

  expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
});

test('reads a subdirectory named Inbox on Android', async () => {
  services.platform.sharedStorage.emulateAndroid(ANDROID_DIRECTORY);
  await services.sharedDirectory.pickDirectory();
  services.platform.fileSystem.putFile(`${ANDROID_DIRECTORY.uri}Inbox/loop.gpx`, ROUTE_GPX);

  await returnToForeground();

  expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
});

describe('in flight', () => {
  test('does not scan', async () => {
    await services.recorder.startRecording();
    putSharedFile('loop.gpx');

    await returnToForeground();

    expect(await listRouteNames(services)).toEqual([]);
  });

  test('scans when the flight ends', async () => {
    const flightId = await services.recorder.startRecording();
    putSharedFile('loop.gpx');

    await services.recorder.finishFlight(flightId, 'Flight');
    await services.backgroundTasks.waitUntilIdle();

    expect(await listRouteNames(services)).toEqual(['Karwendel loop']);
  });

  test('hides a report that was still open', async () => {
    putSharedFile('loop.gpx');
    await returnToForeground();

    await services.recorder.startRecording();

    expect(services.importDialogs.store.getState()).toMatchObject({
      results: [{ name: 'loop.gpx' }],
      isHidden: true,
    });
  });

  test('defers the report after the pilot has hidden the progress', async () => {
    await services.recorder.startRecording();
    const importPromise = services.platform.incomingFiles.openFile({
      name: 'a.gpx',
      content: ROUTE_GPX,
    });

    services.fileImport.hideProgress();
    await importPromise;

    expect(services.importDialogs.store.getState().isHidden).toBe(true);
  });

  test('shows the dialogs of a file that the pilot picks', async () => {
    await services.recorder.startRecording();

    await importPickedFile(services, 'route', ROUTE_GPX);

    expect(services.importDialogs.store.getState().isHidden).toBe(false);
  });
});
