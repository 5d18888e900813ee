import { buildRouteElement, buildTrackElement, ROUTE_GPX, wrapGpx } from '../fixtures/geoFiles';
import { chooseFilesWith, openFromOtherApp } from './support/fileActions';
import { expect, test } from './support/fixtures';

test('a truncated file gets its cause and adds no route', async ({ app, page }) => {
  await app.openApp();
  await app.openTab('Routes');

  await chooseFilesWith(page.getByRole('button', { name: 'Import file' }).first(), [
    { name: 'loop.gpx', content: ROUTE_GPX.slice(0, -20) },
  ]);

  await expect(page.getByRole('dialog', { name: 'Could not read file' })).toContainText(
    'The end of the file is missing',
  );
  expect(
    await app.evaluateInPreview(({ services }) => services.routeRepository.listRoutes()),
  ).toEqual([]);
});

test('the chosen one of two routes from another app opens in the editor', async ({ app, page }) => {
  await app.openApp();
  const content = wrapGpx(buildRouteElement('Short loop') + buildRouteElement('Long loop'));

  await openFromOtherApp(app, { name: 'tasks.gpx', content });
  await page.getByRole('button', { name: 'Long loop' }).tap();
  await page.getByRole('button', { name: 'Show', exact: true }).tap();

  await expect(page.getByRole('button', { name: 'Set active' })).toBeVisible();
  await expect(page.getByText('Long loop')).toBeVisible();
});

test('a timed track from another app becomes a flight', async ({ app, page }) => {
  await app.openApp();

  await openFromOtherApp(app, { name: 'track.gpx', content: wrapGpx(buildTrackElement(30)) });
  await page.getByRole('button', { name: 'Add it to your logbook' }).tap();
  await page.getByRole('button', { name: 'Done' }).tap();
  await app.openTab('Flights');

  await expect(page.getByText('Zigzag')).toBeVisible();
});

test('an open report is hidden at takeoff', async ({ app, page }) => {
  await app.openApp();
  await app.evaluateInPreview(
    ({ platform: { fileSystem } }, content) =>
      fileSystem.putFile(`${fileSystem.documentDirectoryUri}loop.gpx`, content),
    ROUTE_GPX,
  );
  await app.restartApp();
  const report = page.getByRole('dialog', { name: 'Import finished' });
  await report.waitFor();

  await app.advanceSimulation(90);

  await expect(report).toBeHidden();
});
