import { chooseFilesWith, downloadFileWith } from './fileActions';

export async function openBackupScreen(app, page, t) {
  await app.openTab('More');
  await page.getByRole('button', { name: t('backup.title') }).tap();
}

/** On the Backup screen, resolves with the `{ name, content }` of a shared backup. */
export async function shareBackup(page, t) {
  await page.getByRole('button', { name: t('backup.action') }).tap();
  return downloadFileWith(page.getByRole('button', { name: t('common.share') }));
}

export function pickBackup(page, t, file) {
  return chooseFilesWith(page.getByRole('button', { name: t('backup.restore.title') }), [file]);
}

/** Kills the app, replaces its database file with `bytes` and opens it again. */
export async function restartWithDatabase(app, bytes) {
  await app.killApp();
  await app.evaluateInPreview(
    ({ platform }, base64) =>
      platform.sqlite.loadBytes(Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0))),
    Buffer.from(bytes).toString('base64'),
  );
  await app.restartApp({ keepsTask: false });
}
