import { createTestServices, restartApp } from '../../support/createTestServices';

const ANDROID_DIRECTORY = { name: 'Flying', uri: 'content://storage/tree/Flying/' };

let services;

beforeEach(async () => {
  services = await createTestServices();
});

function exportBackupTo(target) {
  return services.fileExport.exportFile({ target, ...services.backup.createExport() });
}

const getLastBackupTime = ({ backup }) => backup.store.getState().lastBackupAt;
const getUnconfirmedBackup = ({ backup }) => backup.questionStore.getState().unconfirmedBackup;

describe.each([
  ['a mail that was sent', 'mail', () => {}],
  [
    'a file in a directory that the user picked',
    'save',
    ({ sharedStorage }) => sharedStorage.emulateAndroid(ANDROID_DIRECTORY),
  ],
])('%s', (_title, target, configurePlatform) => {
  beforeEach(async () => {
    configurePlatform(services.platform);
    await exportBackupTo(target);
  });

  test('is the last backup', () => {
    expect(getLastBackupTime(services)).toBe(services.platform.clock.getTime());
  });

  test('needs no confirmation', () => {
    expect(getUnconfirmedBackup(services)).toBeNull();
  });
});

describe.each([
  ['a share sheet', 'share', 'unknown', () => {}],
  [
    'a mail without a result',
    'mail',
    'unknown',
    ({ sharing }) => sharing.setMailOutcome('unknown'),
  ],
  [
    'a mail without an account',
    'mail',
    'unknown',
    ({ sharing }) => sharing.setMailAvailable(false),
  ],
  ["a file in the app's own directory", 'save', 'inAppDirectory', () => {}],
])('%s', (_title, target, outcome, configurePlatform) => {
  beforeEach(async () => {
    configurePlatform(services.platform);
    await exportBackupTo(target);
  });

  test('is not the last backup', () => {
    expect(getLastBackupTime(services)).toBeNull();
  });

  test('needs a confirmation', () => {
    expect(getUnconfirmedBackup(services)).toMatchObject({ outcome });
  });
});

test('a discarded mail needs no confirmation', async () => {
  services.platform.sharing.setMailOutcome('cancelled');

  await exportBackupTo('mail');

  expect(getUnconfirmedBackup(services)).toBeNull();
});

test('a confirmation stores the time of the export', async () => {
  await exportBackupTo('share');
  const exportedAt = services.platform.clock.getTime();
  await services.platform.clock.advanceTimeAsync(60_000);

  await services.backup.confirmBackup();

  expect(getLastBackupTime(await restartApp(services))).toBe(exportedAt);
});

test('a dismissed question keeps the time of the previous backup', async () => {
  await exportBackupTo('mail');
  const previousTime = services.platform.clock.getTime();
  await services.platform.clock.advanceTimeAsync(60_000);
  await exportBackupTo('share');

  services.backup.dismissQuestion();

  expect(getLastBackupTime(services)).toBe(previousTime);
});

test('a kill before the answer stores no time', async () => {
  await exportBackupTo('share');

  expect(getLastBackupTime(await restartApp(services))).toBeNull();
});
