import { expect, test } from './support/routeFixtures';

test(
  'three taps on the map make a route',
  { tag: '@acceptance' },
  async ({ app, page, routes }) => {
    await app.openApp({ isFirstLaunch: true });
    await page.getByRole('button', { name: /accept/i }).tap();
    await routes.openNewRoute();

    await routes.addPointAt({ x: 80, y: 300 }, 1);
    await routes.addPointAt({ x: 200, y: 170 }, 2);
    await routes.addPointAt({ x: 310, y: 320 }, 3);
    await routes.saveRoute();

    await expect(page.getByText(/^3 points · \d+\skm$/)).toBeVisible();
  },
);

test(
  'latitude 95 shows an error and disables Save',
  { tag: '@acceptance' },
  async ({ app, page, routes }) => {
    await app.openApp();
    await routes.openCoordinateForm();

    await routes.getCoordinateField('lon').fill('11');
    await routes.getCoordinateField('lat').fill('95');

    await expect(page.getByText('Latitude must be between −90° and 90°.')).toBeVisible();
    await expect(routes.getDialogButton('common.save')).toBeDisabled();
  },
);

test(
  'a route survives GPX export, deletion and import',
  { tag: '@acceptance' },
  async ({ app, page, routes }) => {
    const points = [
      { name: 'Старт & <go>', lat: 47.30512345, lon: 11.37798765 },
      { name: '007', lat: -0.00000042, lon: -179.9999876 },
      { name: '', lat: -33.8567844, lon: 151.213108 },
    ];
    await app.openApp();
    await routes.storeRoute({ name: 'World tour', points });
    await app.openTab('Routes');

    await routes.chooseListAction('World tour', 'common.export');
    const downloadEvent = page.waitForEvent('download');
    await routes.getDialogButton('common.share').tap();
    const download = await downloadEvent;
    await routes.chooseListAction('World tour', 'common.delete');
    await page.getByRole('dialog', { name: 'Delete this route?' }).getByLabel('Delete').tap();
    await expect(page.getByText('No routes yet')).toBeVisible();
    const chooserEvent = page.waitForEvent('filechooser');
    await routes.getButton('common.importFile').tap();
    await (await chooserEvent).setFiles(await download.path());

    await expect(page.getByText(/Route “World tour”: 3 points/)).toBeVisible();
    expect(download.suggestedFilename()).toBe('World tour.gpx');
    expect(await routes.getStoredPoints()).toMatchObject(
      points.map(({ name, lat, lon }) => ({
        name,
        lat: expect.closeTo(lat, 6),
        lon: expect.closeTo(lon, 6),
      })),
    );
  },
);

test('a route with one point cannot be saved', async ({ app, routes }) => {
  await app.openApp();
  await routes.openNewRoute();

  await routes.addPointAt({ x: 80, y: 300 }, 1);

  await expect(routes.getButton('common.save')).toBeDisabled();
});

test('Set active saves a new route once', async ({ app, page, routes }) => {
  await app.openApp();
  await routes.openNewRoute();
  await routes.addPointAt({ x: 80, y: 300 }, 1);
  await routes.addPointAt({ x: 200, y: 170 }, 2);

  await routes.getButton('routes.setActive').tap();
  await routes.saveRoute();

  await expect(page.getByRole('button', { name: /2 points/ })).toHaveText([/^New route.*Active$/]);
});

test('a pasted pair fills both coordinate fields', async ({ app, routes }) => {
  await app.openApp();
  await routes.openCoordinateForm();

  await routes.getCoordinateField('lon').fill('47.305, -11.377');

  await expect(routes.getCoordinateField('lat')).toHaveValue('47.305');
  await expect(routes.getCoordinateField('lon')).toHaveValue('-11.377');
});

test('a pair typed into one field is read whole', async ({ app, page, routes }) => {
  await app.openApp();
  await routes.openCoordinateForm();

  await routes.getCoordinateField('lat').pressSequentially('47.305, 11.377');

  await expect(page.getByText('47.30500° N, 11.37700° E')).toBeVisible();
});
