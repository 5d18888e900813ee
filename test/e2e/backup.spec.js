import { BACKUP_TABLES } from '../../src/database/backupTables';
import { buildTruncatedDatabase } from '../support/damagedDatabases';
import {
  openBackupScreen,
  pickBackup,
  restartWithDatabase,
  shareBackup,
} from './support/backupActions';
import { createAppDriver } from './support/createAppDriver';
import { expect, test } from './support/fixtures';
import { watchPage } from './support/watchPage';

// Maps have their own packages.
const MOVED_TABLES = Object.keys(BACKUP_TABLES).filter((table) => table !== 'offlineRegions');

/** Resolves with the phone's rows, photos and preferences, each as text. No route counts as active. */
function readPhone(app) {
  return app.evaluateInPreview(async ({ services, platform: { fileSystem } }, tables) => {
    await services.flightAnalyzer.analyzePendingFlights();
    const data = {};
    for (const table of [...tables, 'flightAnalyses']) {
      const rows = await services.database.selectRows(`SELECT * FROM ${table} ORDER BY 1, 2`);
      data[table] = JSON.stringify(rows.map(({ isActive, targetIndex, raceJson, ...row }) => row));
    }
    for (const uri of fileSystem.listFileUris(`${fileSystem.privateDirectoryUri}photos/`)) {
      data[uri] = fileSystem.getFileBytes(uri).join();
    }
    for (const name of ['settings', 'gliders', 'widgetLayouts', 'airspaceSettings']) {
      data[name] = JSON.stringify(services[name].store.getState());
    }
    return data;
  }, MOVED_TABLES);
}

test('moves everything to a second phone', async ({ app, page, t, browser, baseURL }) => {
  await app.openApp({
    sampleData: ['routes', 'airspace', 'bookmarks', 'flights'],
    settings: { units: 'nautical', pilotName: 'Zoë Müller' },
  });
  await app.evaluateInPreview(async ({ services }) => {
    const glider = services.gliders.getActiveGlider();
    await services.gliders.saveGlider({ ...glider, name: 'Rush 6' });
    await services.widgetLayouts.saveZoom('glide', 9);
    await services.airspaceSettings.setMaxFloor(4000);
  });
  const expected = await readPhone(app);
  await openBackupScreen(app, page, t);
  const file = await shareBackup(page, t);
  const secondContext = await browser.newContext();
  const secondPage = await secondContext.newPage();
  const pageWatcher = watchPage(secondPage);
  pageWatcher.allowOrigin(baseURL);
  const secondApp = await createAppDriver({
    page: secondPage,
    pageWatcher,
    defaultOptions: { language: 'en' },
  });
  await secondApp.openApp();

  await openBackupScreen(secondApp, secondPage, t);
  await pickBackup(secondPage, t, file);
  await secondPage.getByRole('button', { name: 'Restore everything' }).tap();
  await secondPage.getByText(/^Restored: /).waitFor({ timeout: 60_000 });

  expect(await readPhone(secondApp)).toEqual(expected);
  await secondContext.close();
});

test('rescues the flight of a database that does not open', async ({ app, page }) => {
  await app.openApp();
  await restartWithDatabase(app, buildTruncatedDatabase());

  await page.getByRole('button', { name: 'Details' }).tap();
  await page.getByRole('button', { name: 'Rescue my data' }).tap();

  await expect(page.getByRole('group', { name: 'Track points: 470' })).toBeVisible();
});
