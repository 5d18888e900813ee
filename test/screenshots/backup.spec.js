import { readFileSync } from 'node:fs';
import {
  openBackupScreen,
  pickBackup,
  restartWithDatabase,
  shareBackup,
} from '../e2e/support/backupActions';
import { editBackup } from '../support/backup';
import {
  buildTruncatedDatabase,
  buildZeroedDatabase,
  PAGE_NUMBERS,
} from '../support/damagedDatabases';
import { test } from './support/fixtures';

/** The language is that of the screenshots, because a restore brings it along. */
function buildBackupFile(language) {
  const bytes = new Uint8Array(readFileSync('test/fixtures/releases/2.0.0/backup.zip'));
  const content = editBackup(bytes, (value, name) =>
    name === 'items.json'
      ? { ...value, settings: { ...value.settings, values: { language } } }
      : value,
  );
  return { name: 'Ridgewing backup 2026-05-23.zip', content };
}

const tapButton = (page, name) => page.getByRole('button', { name }).last().tap();

/** Holds every write after the next writeCount until `releaseWrites`, so that progress stays visible. */
function holdWrites(app, writeCount) {
  return app.evaluateInPreview(({ platform: { disk } }, count) => {
    const { beginWrite } = disk;
    const lastWriteCount = disk.getWriteCount() + count;
    const release = new Promise((resolve) => Object.assign(window, { releaseWrites: resolve }));
    disk.beginWrite = async (options) => {
      if (disk.getWriteCount() >= lastWriteCount) {
        await release;
      }
      return beginWrite(options);
    };
  }, writeCount);
}

const releaseWrites = (page) => page.evaluate(() => window.releaseWrites());

test('backup and restore', async ({ app, page, t, language, captureScreen }) => {
  const file = buildBackupFile(language);
  await app.openApp();
  await openBackupScreen(app, page, t);
  await captureScreen('backup-empty');

  await pickBackup(page, t, { ...file, content: file.content.subarray(0, 9000) });
  await captureScreen('backup-restore-damaged');
  await tapButton(page, t('common.ok'));
  await pickBackup(page, t, file);
  await captureScreen('backup-restore-question');
  await holdWrites(app, 14);
  await tapButton(page, t('backup.restore.options.all.title'));
  await captureScreen('backup-restore-progress');
  await releaseWrites(page);
  await captureScreen('backup-restore-report');
  await tapButton(page, t('common.done'));

  await tapButton(page, t('backup.action'));
  await captureScreen('backup-sheet');
  await holdWrites(app, 14);
  await tapButton(page, t('files.export.save'));
  await captureScreen('backup-progress');
  await releaseWrites(page);
  await page.getByText(t('backup.questions.inAppDirectory.title')).waitFor();
  await captureScreen('backup-question-copied');
  await tapButton(page, t('backup.questions.inAppDirectory.deny'));
  await shareBackup(page, t);
  await page.getByText(t('backup.questions.unknown.title')).waitFor();
  await captureScreen('backup-question-saved');
  await tapButton(page, t('backup.questions.unknown.confirm'));
  await captureScreen('backup-done');
  await tapButton(page, t('backup.flights.title'));
  await captureScreen('backup-flights-sheet');
});

test('rescue', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await restartWithDatabase(app, buildTruncatedDatabase());
  await captureScreen('rescue-notice');
  await app.openTab('More');
  await captureScreen('rescue-more');
  await tapButton(page, t('backup.rescue.setAside.title'));
  await captureScreen('rescue-offer');

  await app.evaluateInPreview(({ platform }) => platform.disk.setFull(true));
  await tapButton(page, t('backup.rescue.action'));
  await captureScreen('rescue-failed');
  await app.evaluateInPreview(({ platform }) => platform.disk.setFull(false));
  await holdWrites(app, 7);
  await tapButton(page, t('backup.rescue.action'));
  await captureScreen('rescue-progress');
  await releaseWrites(page);
  await captureScreen('rescue-result');

  await tapButton(page, t('backup.rescue.file.delete'));
  await captureScreen('rescue-delete');
  await page.getByRole('button', { name: t('common.delete'), exact: true }).tap();
  await captureScreen('rescue-healthy');
});

test('lost data', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ sampleData: ['bookmarks'] });
  await restartWithDatabase(app, new Uint8Array());
  await tapButton(page, t('backup.rescue.open'));
  await captureScreen('rescue-unlisted');

  await restartWithDatabase(app, buildZeroedDatabase(PAGE_NUMBERS.header));
  await tapButton(page, t('backup.rescue.open'));
  await tapButton(page, t('backup.rescue.action'));
  await captureScreen('rescue-unreadable');
});
