import { setImmediate as flushPromises } from 'node:timers/promises';
import { calculateDistance } from '../../src/domain/geo/sphere';
import { LAUNCH_POSITION } from '../support/fixes';
import { expect, test } from './support/fixtures';

const CIRCLING_TIME_S = 100;
const WARNING_TIME_S = 400;

// Points on the open map of the default portrait layout.
const MAP_POINT = { x: 220, y: 330 };
const FINGER_POINTS = [
  { x: 170, y: 440 },
  { x: 280, y: 360 },
];

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

function getMeter(page, label) {
  return page.getByRole('group', { name: new RegExp(`^${label}:`) });
}

function getFollowSwitch(page) {
  return page.getByRole('switch', { name: 'Follow my position' });
}

async function getCamera(app) {
  await app.waitForMap();
  return app.evaluate(({ map }) => ({
    center: map.getCenter().toArray(),
    zoom: map.getZoom(),
    bearingDeg: map.getBearing(),
  }));
}

async function openAtLaunch(app, options) {
  await app.openApp(options);
  await app.advanceSimulation(5);
  await expect.poll(() => app.evaluate(({ map }) => map?.getZoom())).toBe(12);
}

async function openEditor(app, page) {
  await app.touch.longPress(MAP_POINT);
  await expect(page.getByText('Portrait layout')).toBeVisible();
}

function dragCompass(app, page) {
  return app.touch.drag(getButton(page, 'North up'), { x: 310, y: 420 });
}

test.describe('widget editor', () => {
  test('acceptance 9: a max speed widget added by two long presses persists after a restart', async ({
    app,
    page,
  }) => {
    await openAtLaunch(app);
    await openEditor(app, page);
    await app.touch.longPress(MAP_POINT);
    await getButton(page, 'Max speed').tap();
    await getButton(page, 'Done').tap();

    await app.reloadPage();

    await expect(getMeter(page, 'Max speed')).toBeVisible();
  });

  test('opens after a long press on a meter', async ({ app, page }) => {
    await openAtLaunch(app);

    await app.touch.longPress(getMeter(page, 'Vario'));

    await expect(page.getByText('Portrait layout')).toBeVisible();
  });

  test('moves a dragged meter', async ({ app, page }) => {
    await openAtLaunch(app);
    await openEditor(app, page);

    await app.touch.drag(getButton(page, 'Variometer'), { x: 100, y: 280 });
    await getButton(page, 'Done').tap();

    const { y, height } = await getMeter(page, 'Vario').boundingBox();
    expect(Math.abs(y + height / 2 - 280)).toBeLessThan(8);
  });

  test('resizes a meter by a corner handle, down to its minimum', async ({ app, page }) => {
    await openAtLaunch(app);
    await openEditor(app, page);
    await getButton(page, 'Variometer').tap();

    await app.touch.drag(page.getByTestId('handle-bottom-right'), { x: 20, y: 90 });
    await getButton(page, 'Done').tap();

    expect(await getMeter(page, 'Vario').boundingBox()).toMatchObject({ width: 120, height: 52 });
  });

  test.describe('after the trash icon', () => {
    test.beforeEach(async ({ app, page }) => {
      await openAtLaunch(app);
      await openEditor(app, page);
      await getButton(page, 'Variometer').tap();
      await getButton(page, 'Remove Variometer').tap();
    });

    test('Done removes the meter in this orientation only', async ({ page }) => {
      await getButton(page, 'Done').tap();
      await expect(getMeter(page, 'Vario')).toBeHidden();

      await page.setViewportSize({ width: 844, height: 390 });

      await expect(getMeter(page, 'Vario')).toBeVisible();
    });

    test('Cancel asks, then keeps the meter', async ({ page }) => {
      await getButton(page, 'Cancel').tap();
      await getButton(page, 'Discard').tap();

      await expect(getMeter(page, 'Vario')).toBeVisible();
    });

    test('Reset brings the meter back', async ({ page }) => {
      await getButton(page, 'Reset').tap();
      await getButton(page.getByRole('dialog'), 'Reset').tap();
      await getButton(page, 'Done').tap();

      await expect(getMeter(page, 'Vario')).toBeVisible();
    });
  });
});

test.describe('ruler', () => {
  test('acceptance 10: nautical units show the speed in kn and the ruler in NM', async ({
    app,
    page,
  }) => {
    await openAtLaunch(app);
    await app.openTab('More');
    await page.getByRole('button', { name: /^Settings/ }).tap();
    await page.getByRole('radio', { name: 'Nautical' }).tap();
    await getButton(page, 'Back').tap();
    await app.openTab('Fly');

    await app.touch.holdFingers(FINGER_POINTS);

    await expect(getMeter(page, 'Speed')).toHaveAccessibleName(/^Speed: \d+ kn$/);
    await expect(page.getByLabel(/^Ruler:/)).toHaveText(/^[\d.]+\sNM$/);
  });

  test('measures between the moving fingers on a rotated map', async ({ app, page }) => {
    await openAtLaunch(app);
    await dragCompass(app, page);
    const endPoints = [
      { x: 60, y: 420 },
      { x: 300, y: 260 },
    ];

    await app.touch.holdFingers(FINGER_POINTS);
    await app.touch.moveFingers(endPoints);

    const [from, to] = await app.evaluate(
      ({ map }, points) =>
        points.map(({ x, y }) => map.unproject([x, y])).map(({ lat, lng }) => ({ lat, lon: lng })),
      endPoints,
    );
    const expectedKm = (calculateDistance(from, to) / 1000).toFixed(1);
    await expect(page.getByLabel(/^Ruler:/)).toHaveText(`${expectedKm} km`);
  });

  test('holds the map still against fingers and fixes', async ({ app }) => {
    await openAtLaunch(app);
    const expectedCamera = await getCamera(app);

    await app.touch.holdFingers(FINGER_POINTS);
    await app.touch.moveFingers([{ x: 60, y: 420 }, MAP_POINT]);
    await app.advanceSimulation(12);

    expect(await getCamera(app)).toEqual(expectedCamera);
  });

  test('closes itself when it is left alone', async ({ app, page }) => {
    await openAtLaunch(app);
    await app.touch.holdFingers(FINGER_POINTS);
    await app.touch.releaseFingers();
    await expect(getButton(page, 'Close ruler')).toBeVisible();

    await app.advanceSimulation(15);

    await expect(getButton(page, 'Close ruler')).toBeHidden();
  });

  test('opens instead of the editor when two fingers rest on meters', async ({ app, page }) => {
    await openAtLaunch(app);

    await app.touch.holdFingers([getMeter(page, 'Vario'), getMeter(page, 'Speed')]);

    await expect(getButton(page, 'Close ruler')).toBeVisible();
  });
});

test.describe('map', () => {
  test('switches to Free when one finger pans', async ({ app, page }) => {
    await openAtLaunch(app);

    await app.touch.drag(MAP_POINT, { x: 100, y: 260 });

    await expect(getFollowSwitch(page)).not.toBeChecked();
  });

  test('stays in Follow at the zoom of a pinch', async ({ app, page }) => {
    await openAtLaunch(app);

    // The move is queued behind the touch, because a pause on a busy machine would open the ruler.
    const touchStart = app.touch.holdFingers(FINGER_POINTS, { holdMillis: 0 });
    await flushPromises();
    await app.touch.moveFingers([
      { x: 30, y: 540 },
      { x: 380, y: 280 },
    ]);
    await touchStart;
    await app.touch.releaseFingers();
    await app.waitForMap();
    await app.advanceSimulation(2);

    expect((await getCamera(app)).zoom).toBeGreaterThan(12.5);
    await expect(getFollowSwitch(page)).toBeChecked();
  });

  test('zooms out by one level with the button', async ({ app, page }) => {
    await openAtLaunch(app);

    await getButton(page, 'Zoom out').tap();

    expect((await getCamera(app)).zoom).toBe(11);
  });

  test('turns clockwise and switches to Free when the compass is dragged clockwise', async ({
    app,
    page,
  }) => {
    await openAtLaunch(app);

    await dragCompass(app, page);

    expect((await getCamera(app)).bearingDeg).toBeLessThan(-40);
    await expect(getFollowSwitch(page)).not.toBeChecked();
  });

  test('returns to north up after a tap on the compass', async ({ app, page }) => {
    await openAtLaunch(app);
    await dragCompass(app, page);

    await getButton(page, 'North up').tap();

    expect((await getCamera(app)).bearingDeg).toBeCloseTo(0);
  });

  test('zooms in and shows the thermal assistant while circling', async ({ app, page }) => {
    await openAtLaunch(app);
    await expect(getMeter(page, 'Thermal')).toBeHidden();

    await app.advanceSimulation(CIRCLING_TIME_S);

    await expect(getMeter(page, 'Thermal')).toBeVisible();
    expect((await getCamera(app)).zoom).toBe(15);
  });
});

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
      .poll(() => app.evaluate(({ platform }) => platform.display.isOrientationLocked()))
      .toBe(true);
  });

  test('ignores a drag and a tap on its own button under the touch lock', async ({ app, page }) => {
    await openAtLaunch(app);
    await getButton(page, 'Touch lock').tap();
    const expectedCamera = await getCamera(app);

    await getButton(page, 'Hold to unlock').tap();
    await app.touch.drag(MAP_POINT, { x: 100, y: 260 });

    expect(await getCamera(app)).toEqual(expectedCamera);
  });

  test('releases the touch lock when its button is held', async ({ app, page }) => {
    await openAtLaunch(app);
    await getButton(page, 'Touch lock').tap();

    await app.touch.longPress(getButton(page, 'Hold to unlock'), { holdMillis: 1600 });

    await expect(getButton(page, 'Touch lock')).toBeVisible();
  });

  for (const [layer, buttonNames] of [
    ['touch lock', ['Touch lock']],
    ['meter picker', ['Flight menu', 'Edit layout', 'Add a meter']],
  ]) {
    test(`lets an airspace warning be answered above the ${layer}`, async ({ app, page }) => {
      await openAtLaunch(app, { sampleData: ['airspace'] });
      for (const name of buttonNames) {
        await getButton(page, name).tap();
      }
      await app.advanceSimulation(WARNING_TIME_S);

      await getButton(page.getByRole('alert'), 'OK').tap();

      await expect(page.getByRole('alert').getByText('5 min')).toBeVisible();
    });
  }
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
      .poll(() => app.evaluate(({ platform }) => platform.sharing.listSentItems()[0]?.text))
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
    await openAtLaunch(app);
    await app.advanceSimulation(45);

    await getButton(page.getByRole('alert'), 'Record').tap();

    await expect(page.getByText(/^REC /)).toBeVisible();
  });

  test('offers Resume ahead of the takeoff reminder after a restart', async ({ app, page }) => {
    await openAtLaunch(app);
    await getButton(page, 'Record').tap();
    await app.advanceSimulation(60);

    await app.restartApp();
    await app.advanceSimulation(40);

    await expect(getButton(page, '1 more notice')).toBeVisible();
    await expect(getButton(page, 'Resume')).toBeVisible();
  });

  test('replaces the elevation graph by the thermal assistant in landscape', async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 568, height: 320 });
    await openAtLaunch(app);
    const elevationGraph = page.getByRole('group', { name: /^Elevation graph/ });
    await expect(elevationGraph).toBeVisible();

    await app.advanceSimulation(CIRCLING_TIME_S);

    await expect(getMeter(page, 'Thermal')).toBeVisible();
    await expect(elevationGraph).toBeHidden();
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
    await app.evaluate(({ simulation }) => simulation.startLanding());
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
    await expect
      .poll(() => app.evaluate(({ map }) => Boolean(map.getSource('bookmarks'))))
      .toBe(true);
    await app.waitForMap();

    await app.touch.tap(await app.getMapPoint(LAUNCH_POSITION));

    await expect(getButton(page.getByRole('dialog'), 'Go to')).toBeVisible();
  });

  test('lists the airspace at a tapped point', async ({ app, page }) => {
    await openAtLaunch(app, { sampleData: ['airspace'] });
    const { lat, lon } = await app.advanceSimulation(WARNING_TIME_S);
    await app.waitForMap();

    await app.touch.tap(await app.getMapPoint({ lat, lon }));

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
    await app.evaluate(({ platform }) => platform.disk.setFull(true));
    await app.advanceSimulation(2);
    await app.setConditions({ hasSignal: false });

    await app.advanceSimulation(7);

    await expect(getButton(page, '2 more notices')).toBeVisible();
    const meters = ['Vario', 'Altitude'].map((label) => getMeter(page, label));
    const buttons = ['North up', 'Zoom in', 'Flight menu', 'Stop'].map((name) =>
      getButton(page, name),
    );
    for (const element of [...meters, ...buttons]) {
      // A trial tap fails if another element would receive it.
      await element.tap({ trial: true });
    }
  });
}
