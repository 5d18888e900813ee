import { LAUNCH_POSITION } from '../support/fixes';
import { expect, test } from './support/fixtures';
import {
  CIRCLING_TIME_S,
  getButton,
  getCamera,
  getMeter,
  getRecordingChip,
  MAP_POINT,
  openAtLaunch,
} from './support/flyActions';

const WARNING_TIME_S = 400;

test.describe('display', () => {
  test('hides the tabs in fullscreen', async ({ app, page }) => {
    await openAtLaunch(app);

    await page.getByRole('switch', { name: 'Fullscreen' }).tap();

    await expect(page.getByRole('tablist')).toBeHidden();
  });

  test('locks the orientation with its button', async ({ app, page }) => {
    await openAtLaunch(app);

    await page.getByRole('switch', { name: 'Orientation lock' }).tap();

    await expect
      .poll(() => app.evaluateInPreview(({ platform }) => platform.display.isOrientationLocked()))
      .toBe(true);
  });

  test('ignores a drag and a tap on its own button under the touch lock', async ({ app, page }) => {
    await openAtLaunch(app);
    await getButton(page, 'Touch lock').tap();
    const expectedCamera = await getCamera(app);

    await getButton(page, 'Hold to unlock').tap();
    await app.touch.dragFinger(MAP_POINT, { x: 100, y: 260 });

    expect(await getCamera(app)).toEqual(expectedCamera);
  });

  test('releases the touch lock when its button is held', async ({ app, page }) => {
    await openAtLaunch(app);
    await getButton(page, 'Touch lock').tap();

    await app.touch.longPressTarget(getButton(page, 'Hold to unlock'), { holdMillis: 1600 });

    await expect(getButton(page, 'Touch lock')).toBeVisible();
  });

  test('lets an airspace warning be answered above the meter picker', async ({ app, page }) => {
    await openAtLaunch(app, { sampleData: ['airspace'] });
    for (const name of ['Flight menu', 'Edit layout', 'Add a meter']) {
      await getButton(page, name).tap();
    }
    await app.advanceSimulation(WARNING_TIME_S);

    await getButton(page.getByRole('alert'), 'OK').tap();

    await expect(page.getByText('TMA ALPINA 2, Class D')).toBeHidden();
  });
});

test.describe('flight menu', () => {
  test.beforeEach(async ({ app, page }) => {
    await openAtLaunch(app);
    await getButton(page, 'Flight menu').tap();
  });

  test('opens the preflight check', async ({ page }) => {
    await getButton(page, 'Preflight check').tap();

    await expect(page.getByRole('heading', { name: 'Preflight check' })).toBeVisible();
  });

  test('shares the position as a geo link', async ({ app, page }) => {
    await getButton(page, 'Share position').tap();

    await expect
      .poll(() =>
        app.evaluateInPreview(({ platform }) => platform.sharing.listSentItems()[0]?.text),
      )
      .toMatch(/geo:47\.30\d+,11\.37\d+/);
  });

  test('leads to the route list when no route is active', async ({ page }) => {
    await getButton(page, 'Route').tap();
    await getButton(page, 'Choose a route').tap();

    await expect(page.getByRole('heading', { name: 'Routes', exact: true })).toBeVisible();
  });
});

test.describe('in flight', () => {
  test('starts recording from the takeoff reminder', async ({ app, page }) => {
    await openAtLaunch(app, { settings: { recordOnTakeoff: false } });
    await app.advanceSimulation(45);

    await getButton(page.getByRole('alert'), 'Record').tap();

    await expect(getRecordingChip(page)).toBeVisible();
  });

  test('offers Resume ahead of the takeoff reminder after a restart', async ({ app, page }) => {
    await openAtLaunch(app, { settings: { recordOnTakeoff: false } });
    await getButton(page, 'Record').tap();
    await app.advanceSimulation(60);

    await app.restartApp();
    await app.advanceSimulation(40);

    await expect(getButton(page, '1 more notice')).toBeVisible();
    await expect(getButton(page, 'Resume')).toBeVisible();
  });

  for (const transport of ['car', 'ship']) {
    test(`shows no soaring meter or prompt to a circling ${transport}`, async ({ app, page }) => {
      await openAtLaunch(app, { settings: { transport } });

      await app.advanceSimulation(CIRCLING_TIME_S);

      await expect(getMeter(page, '(Vario|Thermal|Wind|Glide)')).toHaveCount(0);
      await expect(page.getByRole('alert')).toHaveCount(0);
    });
  }

  test('asks for the flight name from the landing suggestion', async ({ app, page }) => {
    await openAtLaunch(app);
    await getButton(page, 'Record').tap();
    await app.advanceSimulation(60);
    await app.evaluateInPreview(({ simulation }) => simulation.startLanding());
    await app.advanceSimulation(720);

    await getButton(page.getByRole('alert'), 'Stop').tap();

    await expect(page.getByText('Save this flight?')).toBeVisible();
  });

  test('opens a bookmark made from the menu when it is tapped on the map', async ({
    app,
    page,
  }) => {
    await openAtLaunch(app);
    await getButton(page, 'Flight menu').tap();
    await getButton(page, 'Bookmark here').tap();
    await app.waitInPreview(({ map }) => map.getSource('bookmarks') !== undefined);
    await app.waitForMap();

    await app.touch.tapTarget(await app.getMapPoint(LAUNCH_POSITION));

    await expect(getButton(page.getByRole('dialog'), 'Go to')).toBeVisible();
  });

  test('lists the airspace at a tapped point', async ({ app, page }) => {
    await openAtLaunch(app, { sampleData: ['airspace'] });
    const { lat, lon } = await app.advanceSimulation(WARNING_TIME_S);
    await app.waitForMap();

    await app.touch.tapTarget(await app.getMapPoint({ lat, lon }));

    await expect(page.getByRole('dialog').getByText('TMA ALPINA 2')).toBeVisible();
  });

  test('opens the route controls from the target meter', async ({ app, page }) => {
    await openAtLaunch(app, { sampleData: ['routes'] });

    await getMeter(page, 'Target').tap();

    await expect(getButton(page, 'Next')).toBeVisible();
  });
});

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 },
]) {
  test(`three banners leave the main meters and buttons free at ${viewport.width}x${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openAtLaunch(app, { sampleData: ['airspace'] });
    await getButton(page, 'Record').tap();
    await app.advanceSimulation(WARNING_TIME_S - 10);
    await app.evaluateInPreview(({ platform }) => platform.disk.setFull(true));
    await app.advanceSimulation(2);
    await app.setConditions({ hasSignal: false });

    await app.advanceSimulation(7);

    await expect(getButton(page, '2 more notices')).toBeVisible();
    const meters = ['Vario', 'Altitude'].map((label) => getMeter(page, label));
    const buttons = ['North up', 'Touch lock', 'Flight menu'].map((name) => getButton(page, name));
    for (const element of [...meters, ...buttons]) {
      // A trial tap fails if another element would receive it.
      await element.tap({ trial: true });
    }
  });
}
