import { PNG } from 'pngjs';
import { calculateTerrainElevation } from '../../dev/scenery/terrain';
import { buildMbtiles, createTileRow } from '../support/mbtiles';
import { expect, test } from './support/fixtures';
import {
  downloadRegion,
  dragZoomThumb,
  importPackage,
  moveMap,
  openRegionSelection,
  setConnected,
  setHostFault,
} from './support/regions';

const LAUNCH = { lat: 47.305, lon: 11.377 };
const BLANK_MAP_COLOR = [0xe4, 0xe6, 0xdc];

/** Resolves with the fraction of the pixels around a viewport point that are not the blank map. */
async function measureDrawnFraction(page, { x, y }, size) {
  const clip = { x: x - size / 2, y: y - size / 2, width: size, height: size };
  const { data, width, height } = PNG.sync.read(await page.screenshot({ clip }));
  let drawnCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    drawnCount += BLANK_MAP_COLOR.every((value, channel) => data[offset + channel] === value)
      ? 0
      : 1;
  }
  return drawnCount / (width * height);
}

/** Measures a patch of the Fly screen's map that is clear of the position arrow. */
async function measureBesidePilot({ app, page }) {
  await app.waitForMap();
  const { x, y } = await app.getMapPoint(LAUNCH);
  return measureDrawnFraction(page, { x: x - 60, y }, 40);
}

async function openAppAtLaunch(app) {
  await app.openApp({ scenario: 'standing' });
  await app.advanceSimulation(2);
}

/** A new process has no online tile in memory. */
async function restartAtLaunch(app) {
  await app.restartApp();
  await app.advanceSimulation(2);
}

function tapDialogButton(page, name) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
}

async function selectAustria({ app, page, t }) {
  await openAppAtLaunch(app);
  await openRegionSelection({ app, page, t });
  await page.getByRole('button', { name: /^TopPlusOpen/ }).tap();
  await page.getByRole('radio', { name: 'OpenStreetMap (EOX)' }).tap();
  await dragZoomThumb({ app, page }, 'Lowest zoom', 3);
  await dragZoomThumb({ app, page }, 'Highest zoom', 16);
  await moveMap(app, { center: [13.35, 47.9], zoom: 4.8 });
}

test(
  'a downloaded region shows on the Fly screen in airplane mode',
  { tag: '@acceptance' },
  async ({ app, page, t }) => {
    await openAppAtLaunch(app);
    await openRegionSelection({ app, page, t });
    await moveMap(app, { zoom: 10.5 });
    await page.getByRole('button', { name: 'Download' }).tap();
    await page.getByLabel('Name', { exact: true }).fill('Seegrube');
    await tapDialogButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Seegrube Zoom 8–13 · terrain/ })).toBeVisible();

    await setConnected(app, false);
    await restartAtLaunch(app);

    expect(await measureBesidePilot({ app, page })).toBeGreaterThan(0.99);
  },
);

test(
  'a whole country at zoom 3–16 is refused',
  { tag: '@acceptance' },
  async ({ app, page, t }) => {
    await selectAustria({ app, page, t });

    await expect(page.getByText('Zoom 3–16', { exact: true })).toBeVisible();
    await expect(page.getByText('Region too large, shrink area or zoom')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Download' })).toBeDisabled();
    expect(
      await app.evaluateInPreview(({ platform }) => platform.downloads.takeRequestedUrls()),
    ).toEqual([]);
  },
);

test('offers the highest zoom that fits a refused region', async ({ app, page, t }) => {
  await selectAustria({ app, page, t });

  await page.getByRole('button', { name: 'Use zoom 3–13' }).tap();

  await expect(page.getByRole('button', { name: 'Download' })).toBeEnabled();
});

test('updates the tile count while a corner is being dragged', async ({ app, page, t }) => {
  const readTileCount = async () =>
    Number((await page.getByRole('group', { name: 'Tiles' }).innerText()).replace(/\D/g, ''));
  await openAppAtLaunch(app);
  await openRegionSelection({ app, page, t });
  const initialCount = await readTileCount();

  await app.touch.holdFingers([page.getByRole('img', { name: 'Bottom right corner' })], {
    holdMillis: 0,
  });
  await app.touch.moveFingers([await app.getMapPoint(LAUNCH)]);

  await expect.poll(readTileCount).toBeLessThan(initialCount / 2);
});

test.describe('the Fly screen', () => {
  test('is blank in airplane mode without a saved region', async ({ app, page }) => {
    await openAppAtLaunch(app);
    await app.waitForMap();

    await setConnected(app, false);

    expect(await measureBesidePilot({ app, page })).toBe(0);
  });

  test('shows saved tiles on a connection that carries no data', async ({ app, page }) => {
    await openAppAtLaunch(app);
    await downloadRegion(app);

    await setHostFault(app, 'unreachable');
    await restartAtLaunch(app);

    expect(await measureBesidePilot({ app, page })).toBeGreaterThan(0.99);
  });

  test('shows a region of another source in airplane mode', async ({ app, page }) => {
    await openAppAtLaunch(app);
    await downloadRegion(app, { sourceId: 'basemap-at' });

    await setConnected(app, false);

    expect(await measureBesidePilot({ app, page })).toBeGreaterThan(0.99);
    await expect(page.getByText('Datenquelle: basemap.at')).toBeVisible();
  });

  for (const [direction, zoom] of [
    ['in past', 16],
    ['out below', 3],
  ]) {
    test(`shows saved tiles when zoomed ${direction} the saved range`, async ({ app, page }) => {
      await app.openApp({ scenario: 'none' });
      await downloadRegion(app, { minZoom: 11 });
      await setConnected(app, false);

      await moveMap(app, { center: [LAUNCH.lon, LAUNCH.lat], zoom });

      expect(await measureDrawnFraction(page, await app.getMapPoint(LAUNCH), 40)).toBeGreaterThan(
        0.99,
      );
    });
  }

  for (const [description, zoom] of [
    ['where its highest zoom has a hole', 12],
    ['below its lowest zoom', 4],
  ]) {
    test(`shows an imported package ${description}`, async ({ app, page, t }) => {
      // The center of the tile 8/136/89, far from the package's only tile of zoom 12.
      const position = { lat: 47.517, lon: 11.953 };
      await app.openApp({ scenario: 'none' });
      await setConnected(app, false);
      await importPackage(
        { app, page, t },
        await buildMbtiles({ rows: [createTileRow(8, 136, 166), createTileRow(12, 2176, 2656)] }),
      );
      await tapDialogButton(page, 'Done');
      await app.openTab('Fly');

      await moveMap(app, { center: [position.lon, position.lat], zoom });

      expect(await measureDrawnFraction(page, await app.getMapPoint(position), 20)).toBe(1);
    });
  }
});

test('saved terrain gives the height above ground in airplane mode', async ({ app, page }) => {
  await app.openApp();
  await downloadRegion(app);
  await setConnected(app, false);

  await app.advanceSimulation(90);

  const fix = await app.evaluateInPreview(
    ({ services }) => services.live.store.getState().flightState.fix,
  );
  const meterText = await page.getByText(/^\d+ AGL$/).innerText();
  expect(Number(meterText.match(/\d+/))).toBeCloseTo(
    fix.gpsAltM - calculateTerrainElevation(fix),
    -1,
  );
});

test('the height above ground is unknown without saved terrain', async ({ app, page }) => {
  await openAppAtLaunch(app);

  await expect(page.getByText('— AGL')).toBeVisible();
});

test('a download that a kill has paused finishes when it is resumed', async ({ app, page }) => {
  await app.openApp({ scenario: 'none' });
  await setHostFault(app, 'slow', '/12/');
  await downloadRegion(app, {}, 'downloading');
  await app.restartApp();
  await setHostFault(app, null);
  await app.openTab('Maps');

  await page.getByRole('button', { name: 'Resume Seegrube' }).tap();

  await expect(page.getByText('Zoom 8–12 · terrain')).toBeVisible();
});

test('a download without a connection is listed as paused', async ({ app, page }) => {
  await app.openApp({ scenario: 'none' });
  await app.openTab('Maps');
  await setHostFault(app, 'slow');
  await downloadRegion(app, {}, 'downloading');

  await setConnected(app, false);

  await expect(page.getByText('Paused: no connection')).toBeVisible();
});

test('a finished region of another source offers to switch to it', async ({ app, page }) => {
  await app.openApp({ scenario: 'none' });
  await app.openTab('Maps');
  await downloadRegion(app, { sourceId: 'basemap-at' });

  await page.getByRole('button', { name: 'Switch' }).tap();

  await expect(
    page.getByRole('button', { name: 'Map on the Fly screen basemap.at' }),
  ).toBeVisible();
});

test('a custom source that is added during a selection becomes its source', async ({
  app,
  page,
  t,
}) => {
  await openAppAtLaunch(app);
  await openRegionSelection({ app, page, t });
  await page.getByRole('button', { name: /^TopPlusOpen/ }).tap();
  await page.getByRole('button', { name: 'Add your own source' }).tap();

  await page.getByLabel('Name', { exact: true }).fill('Club map');
  await page.getByLabel('Tile address').fill('https://tiles.example/{z}/{x}/{y}.png');
  await page.getByRole('button', { name: 'Save', exact: true }).tap();

  await expect(page.getByRole('button', { name: 'Club map Your own source' })).toBeVisible();
});

test('a region that was exported and deleted imports again', async ({ app, page, t }) => {
  const openMenu = () => page.getByRole('button', { name: 'More actions for Seegrube' }).tap();
  const readSharedBytes = () =>
    app.evaluateInPreview(({ platform }) => [
      ...(platform.sharing.listSentItems()[0]?.bytes ?? []),
    ]);
  await app.openApp({ scenario: 'none' });
  await app.openTab('Maps');
  await downloadRegion(app, {
    sourceId: 'basemap-de',
    bbox: [11.37, 47.3, 11.38, 47.31],
    minZoom: 7,
    maxZoom: 8,
  });
  await openMenu();
  await tapDialogButton(page, 'Export');
  await tapDialogButton(page, 'Share');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: /^Seegrube/ }).tap();
  await openMenu();
  await tapDialogButton(page, 'Delete');
  await tapDialogButton(page, 'Delete');
  await page.getByText('No saved maps yet').waitFor();

  await importPackage({ app, page, t }, await readSharedBytes());
  await tapDialogButton(page, 'Done');

  await expect(
    page.getByRole('button', { name: /^Seegrube basemap.de Zoom 7–8 · terrain/ }),
  ).toBeVisible();
});

test('a vector package is refused with its cause', async ({ app, page, t }) => {
  await app.openApp({ scenario: 'none' });

  await importPackage(
    { app, page, t },
    await buildMbtiles({ metadata: { format: 'pbf' }, rows: [] }),
  );

  await expect(page.getByRole('dialog', { name: 'Could not read file' })).toContainText(
    'This is a vector map',
  );
});
