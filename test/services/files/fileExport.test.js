import { ROUTE_GPX } from '../../fixtures/geoFiles';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { listRouteNames } from '../../support/files';

const ANDROID_DIRECTORY = { name: 'Flying', uri: 'content://storage/tree/Flying/' };

let services;
let platform;

beforeEach(async () => {
  services = await createTestServices();
  platform = services.platform;
});

function exportGpx(target, name = 'Loop', text = ROUTE_GPX) {
  const format = { extension: 'gpx', writeFile: (uri) => platform.fileSystem.writeText(uri, text) };
  return services.fileExport.exportFile({ target, name, format });
}

test('shares a file with its exact type', async () => {
  await exportGpx('share');

  expect(platform.sharing.listSentItems()).toMatchObject([
    {
      target: 'share',
      fileName: 'Loop.gpx',
      mimeType: 'application/gpx+xml',
      uti: 'com.topografix.gpx',
    },
  ]);
});

test('mails a file with a subject of one line', async () => {
  await exportGpx('mail', 'Loop\r\nBcc: a');

  expect(platform.sharing.listSentItems()).toMatchObject([
    { target: 'mail', subject: 'Loop Bcc: a' },
  ]);
});

test('a discarded mail does not count as a backup', async () => {
  platform.sharing.setMailOutcome('cancelled');

  await services.fileExport.exportFile({ target: 'mail', ...services.backup.createExport() });

  expect(services.backup.store.getState().lastBackupAt).toBeNull();
});

test('opens the share sheet if there is no mail account', async () => {
  platform.sharing.setMailAvailable(false);

  await exportGpx('mail');

  expect(platform.sharing.listSentItems()).toMatchObject([{ target: 'share' }]);
});

test('opens the share sheet for a mail attachment of more than 25 MB', async () => {
  const bytes = new Uint8Array(25 * 1024 * 1024 + 1);
  const writeFile = (uri) => platform.fileSystem.writeBytes(uri, bytes);
  const format = { extension: 'zip', isStreamed: true, writeFile };

  await services.fileExport.exportFile({ target: 'mail', name: 'Backup', format });

  expect(platform.sharing.listSentItems().map(({ target }) => target)).toEqual(['share']);
});

test.each([
  ['../../Library/db', 'Library-db.gpx'],
  ['23 May 2026, 11:28', '23 May 2026, 11-28.gpx'],
  ['Юца 🪂 <"a">?', 'Юца 🪂 a.gpx'],
  ['\u0000\uD800...', 'Ridgewing.gpx'],
  ['CON', 'CON_.gpx'],
  ['🪂'.repeat(100), `${'🪂'.repeat(56)}.gpx`],
])('derives a safe file name from name %#', async (name, expected) => {
  await exportGpx('share', name);

  expect(platform.sharing.listSentItems()[0].fileName).toBe(expected);
});

test('refuses a file that an import would refuse, and removes it', async () => {
  await expect(exportGpx('share', 'Loop', 'x'.repeat(32 * 2 ** 20 + 1))).rejects.toMatchObject({
    code: 'textTooLarge',
  });

  expect(platform.fileSystem.listFileUris()).toEqual([]);
});

test('sends nothing if it is aborted while the file is written', async () => {
  const controller = new AbortController();
  async function writeFile(uri) {
    await platform.fileSystem.writeText(uri, ROUTE_GPX);
    controller.abort();
  }
  const request = { target: 'share', name: 'Loop', format: { extension: 'gpx', writeFile } };

  await expect(
    services.fileExport.exportFile({ ...request, signal: controller.signal }),
  ).rejects.toThrow('aborted');

  expect(platform.sharing.listSentItems()).toEqual([]);
});

test('deletes shared files at the next launch', async () => {
  await exportGpx('share');

  await restartApp(services);

  expect(platform.fileSystem.listFileUris()).toEqual([]);
});

test('saves beside a file of the same name', async () => {
  await exportGpx('save', 'loop');

  await exportGpx('save', 'Loop');

  expect(platform.fileSystem.listFileUris()).toEqual([
    'file:///app/Documents/Loop%20(2).gpx',
    'file:///app/Documents/loop.gpx',
  ]);
});

test('does not import a file that it saved', async () => {
  await exportGpx('save');

  await services.fileImport.scanSharedDirectory();

  expect(await listRouteNames(services)).toEqual([]);
});

describe('on Android', () => {
  test('asks for the directory at the first save', async () => {
    platform.sharedStorage.emulateAndroid(ANDROID_DIRECTORY);

    await exportGpx('save');

    expect(platform.fileSystem.listFileUris(ANDROID_DIRECTORY.uri)).toEqual([
      `${ANDROID_DIRECTORY.uri}Loop.gpx`,
    ]);
  });

  test('saves nothing if the user picks no directory', async () => {
    platform.sharedStorage.emulateAndroid(null);

    expect(await exportGpx('save')).toBe(false);
  });

  test('asks again after the directory has become unavailable', async () => {
    const otherDirectory = { name: 'Other', uri: 'content://storage/tree/Other/' };
    platform.sharedStorage.emulateAndroid(ANDROID_DIRECTORY);
    await services.sharedDirectory.pickDirectory();
    platform.sharedStorage.revokeAccess();
    platform.sharedStorage.emulateAndroid(otherDirectory);

    await exportGpx('save');

    expect(platform.fileSystem.listFileUris(otherDirectory.uri)).toHaveLength(1);
  });
});
