import {
  downloadRegion,
  dragZoomThumb,
  importPackage,
  moveMap,
  openRegionSelection,
  setConnected,
  setHostFault,
} from '../e2e/support/regions';
import { createTerrainTile } from '../fakes/tileImages';
import { buildMbtiles, createTileRow } from '../support/mbtiles';
import { expect, test } from './support/fixtures';

const ACHENSEE_BBOX = [11.69, 47.42, 11.8, 47.5];
const STUBAI_BBOX = [11.26, 47.08, 11.38, 47.15];
const ZILLERTAL_BBOX = [11.82, 47.14, 11.9, 47.22];

function dismissSnackbar(app) {
  return app.evaluateInPreview(({ services }) => services.messages.dismissMessage());
}

test('empty list, sources and the custom source form', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'standing' });
  await app.advanceSimulation(2);
  await app.openTab('Maps');
  await captureScreen('maps-empty');

  await page.getByRole('button', { name: t('maps.flySource') }).tap();
  await captureScreen('maps-sources');

  await page.getByRole('button', { name: t('maps.sources.add') }).tap();
  await captureScreen('maps-custom-source');

  await page
    .getByLabel(t('maps.customSource.urlTemplate'))
    .fill('https://tiles.example/{z}/{x}/{y}?key={key}');
  await page.getByLabel(t('maps.customSource.maxZoom')).fill('30');
  await page.getByRole('button', { name: t('common.save'), exact: true }).tap();
  await captureScreen('maps-custom-source-errors');

  await page.getByLabel(t('common.name'), { exact: true }).fill('Club map');
  await page
    .getByLabel(t('maps.customSource.urlTemplate'))
    .fill('https://tiles.example/{z}/{x}/{y}.png');
  await page.getByLabel(t('maps.customSource.maxZoom')).fill('15');
  await page.getByRole('button', { name: t('common.save'), exact: true }).tap();
  await page.getByRole('button', { name: t('maps.flySource') }).tap();
  await dismissSnackbar(app);
  await page.getByRole('button', { name: t('maps.sources.delete', { name: 'Club map' }) }).tap();
  await captureScreen('maps-delete-source');
});

test('list that is loading or unreadable', async ({ app, captureScreen }) => {
  await app.openApp({ scenario: 'none' });
  await app.evaluateInPreview(({ services }) => {
    services.regionCatalog.loadRegions = () =>
      new Promise((_resolve, reject) => Object.assign(window, { rejectLoading: reject }));
  });
  await app.openTab('Maps');
  await captureScreen('maps-loading');

  await app.evaluateInPreview(() => window.rejectLoading(new Error('disk I/O error')));
  await captureScreen('maps-load-failed');
});

test('downloads', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'none', sampleData: ['maps'] });
  await app.openTab('Maps');
  await app.evaluateInPreview(({ platform }) => platform.downloads.takeRequestedUrls());
  await setHostFault(app, 'slow', '/13/');
  await downloadRegion(
    app,
    { name: 'Achensee', bbox: [11.6, 47.38, 11.9, 47.56], maxZoom: 13 },
    'downloading',
  );
  await downloadRegion(app, { name: 'Stubai', bbox: STUBAI_BBOX }, 'queued');
  await expect
    .poll(() =>
      app.evaluateInPreview(({ platform }) => platform.downloads.takeRequestedUrls().join()),
    )
    .toContain('/13/');
  await app.advanceSimulation(4);
  await captureScreen('maps-downloading');

  await setConnected(app, false);
  await captureScreen('maps-offline');

  await page.getByRole('button', { name: t('maps.cancel', { name: 'Achensee' }) }).tap();
  await captureScreen('maps-cancel');
});

test('failed regions and the offer to switch', async ({ app, captureScreen }) => {
  await app.openApp({ scenario: 'none' });
  await app.openTab('Maps');
  await setHostFault(app, 404, '/12/');
  await downloadRegion(app, { name: 'Achensee', bbox: ACHENSEE_BBOX }, 'failed');
  await setHostFault(app, 500);
  await downloadRegion(
    app,
    { name: 'Zillertal, Mayrhofen and the Penken launch', bbox: ZILLERTAL_BBOX },
    'failed',
  );
  await setHostFault(app, 500, 'terrarium');
  await downloadRegion(app, { name: 'Stubai', bbox: STUBAI_BBOX, sourceId: 'basemap-at' });
  await dismissSnackbar(app);
  await captureScreen('maps-failed');
});

test('a saved region', async ({ app, page, t, captureScreen }) => {
  const openMenu = () =>
    page.getByRole('button', { name: t('maps.regionActions', { name: 'Karwendel' }) }).tap();
  const tapButton = (key) =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: t(key), exact: true })
      .tap();
  await app.openApp({ scenario: 'none', sampleData: ['maps'] });
  await app.openTab('Maps');
  await captureScreen('maps-saved');

  await page.getByRole('button', { name: /^Karwendel/ }).tap();
  await captureScreen('maps-region');

  await page.getByRole('button', { name: t('maps.credits') }).tap();
  await captureScreen('maps-credits');

  await tapButton('common.close');
  await openMenu();
  await captureScreen('maps-region-menu');

  await tapButton('common.rename');
  await captureScreen('maps-rename');

  await tapButton('common.cancel');
  await openMenu();
  await tapButton('common.export');
  await captureScreen('maps-export');

  await tapButton('common.close');
  await openMenu();
  await tapButton('common.delete');
  await captureScreen('maps-delete');
});

test('region selection', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'standing' });
  await app.advanceSimulation(2);
  await openRegionSelection({ app, page, t });
  await captureScreen('maps-selection');

  await page.getByRole('button', { name: t('maps.selection.download') }).tap();
  await captureScreen('maps-selection-name');

  await page.getByRole('button', { name: t('common.cancel') }).tap();
  await setConnected(app, false);
  await captureScreen('maps-selection-offline');

  await setConnected(app, true);
  await page.getByRole('button', { name: /^TopPlusOpen/ }).tap();
  await page.getByRole('radio', { name: 'basemap.at' }).first().tap();
  await dragZoomThumb({ app, page }, t('maps.selection.maxZoom'), 16);
  await moveMap(app, { center: [13.3, 47.6], zoom: 5 });
  await captureScreen('maps-selection-too-large');

  await moveMap(app, { center: [6.2, 45.8], zoom: 8.8 });
  await captureScreen('maps-selection-outside');

  await moveMap(app, { center: [11.377, 47.305], zoom: 8.8 });
  await app.evaluateInPreview(({ platform }) => platform.disk.setFreeBytes(120 * 1024 * 1024));
  await expect(page.getByText(t('maps.refusals.storageShort'))).toBeVisible();
  await captureScreen('maps-selection-storage');
});

test('region selection of an area too large for terrain', async ({
  app,
  page,
  t,
  captureScreen,
}) => {
  await app.openApp({ scenario: 'none' });
  await openRegionSelection({ app, page, t });
  await dragZoomThumb({ app, page }, t('maps.selection.maxZoom'), 9);
  await moveMap(app, { zoom: 2 });
  await captureScreen('maps-selection-no-terrain');
});

test('region selection without a map token', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'none', conditions: { hasMapToken: false } });
  await app.openTab('Maps');
  await page.getByRole('button', { name: t('maps.newRegion') }).tap();
  await captureScreen('maps-selection-no-token');
});

test('packages', async ({ app, page, t, captureScreen }) => {
  const terrainRow = createTileRow(
    10,
    544,
    665,
    createTerrainTile(() => 600),
  );
  await app.openApp({ scenario: 'none' });
  await importPackage(
    { app, page, t },
    await buildMbtiles({ metadata: { format: 'pbf' }, rows: [] }),
  );
  await expect(page.getByText(t('maps.errors.vectorPackage'))).toBeVisible();
  await captureScreen('maps-import-refused');

  await page.getByRole('button', { name: t('common.ok'), exact: true }).tap();
  await importPackage(
    { app, page, t },
    await buildMbtiles({ metadata: { encoding: 'terrarium' }, rows: [terrainRow] }),
  );
  await expect(page.getByRole('button', { name: t('common.done') })).toBeVisible();
  await captureScreen('maps-import-report');

  await page.getByRole('button', { name: t('common.done') }).tap();
  await captureScreen('maps-terrain-only');
});

test('incomplete regions and the correction of a source', async ({
  app,
  page,
  t,
  captureScreen,
}) => {
  await app.openApp({ scenario: 'standing' });
  const sourceId = await app.evaluateInPreview(({ services }) =>
    services.mapSources.addCustomSource({
      name: 'Club map',
      urlTemplate: 'https://tiles.example/tpoo/{z}/{x}/{y}.png',
      attribution: '',
      tileSize: 256,
      minZoom: 8,
      maxZoom: 14,
    }),
  );
  await setHostFault(app, 404, '/tpoo/');
  await downloadRegion(app, { name: 'Achensee', sourceId, bbox: ACHENSEE_BBOX }, 'failed');
  await setHostFault(app, 404, '/12/');
  await downloadRegion(app, { name: 'Stubai', bbox: STUBAI_BBOX }, 'failed');
  await app.openTab('Maps');
  await dismissSnackbar(app);
  await captureScreen('maps-incomplete');

  await page.getByRole('button', { name: t('maps.flySource') }).tap();
  await captureScreen('maps-sources-custom');
  await page.getByRole('button', { name: t('maps.sources.edit', { name: 'Club map' }) }).tap();
  await captureScreen('maps-custom-source-edit');
});
