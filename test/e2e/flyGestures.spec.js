import { calculateDistance } from '../../src/domain/geo/sphere';
import { expect, test } from './support/fixtures';
import {
  CIRCLING_TIME_S,
  getButton,
  getCamera,
  getFollowSwitch,
  getMeter,
  MAP_POINT,
  openAtLaunch,
} from './support/flyActions';

const FINGER_POINTS = [
  { x: 170, y: 440 },
  { x: 280, y: 360 },
];

function dragCompass(app, page) {
  return app.touch.dragFinger(getButton(page, 'North up'), { x: 310, y: 420 });
}

test.describe('ruler', () => {
  test(
    'nautical units show the speed in kn and the ruler in NM',
    { tag: '@acceptance' },
    async ({ app, page }) => {
      await openAtLaunch(app);
      await app.openTab('More');
      await page.getByRole('button', { name: /^Settings/ }).tap();
      await page.getByRole('radio', { name: 'Nautical' }).tap();
      await getButton(page, 'Back').tap();
      await app.openTab('Fly');

      await app.touch.holdFingers(FINGER_POINTS);

      await expect(getMeter(page, 'Speed')).toHaveAccessibleName(/^Speed: \d+ kn$/);
      await expect(page.getByLabel(/^Ruler:/)).toHaveText(/^[\d.]+\sNM$/);
    },
  );

  test('measures between the moving fingers on a rotated map', async ({ app, page }) => {
    await openAtLaunch(app);
    await dragCompass(app, page);
    const endPoints = [
      { x: 60, y: 420 },
      { x: 300, y: 260 },
    ];

    await app.touch.holdFingers(FINGER_POINTS);
    await app.touch.moveFingers(endPoints);

    const [from, to] = await app.evaluateInPreview(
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
    await getButton(page, 'Close ruler').waitFor();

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

    await app.touch.dragFinger(MAP_POINT, { x: 100, y: 260 });

    await expect(getFollowSwitch(page)).not.toBeChecked();
  });

  test('stays in Follow at the zoom of a pinch', async ({ app, page }) => {
    await openAtLaunch(app);

    await app.touch.pinchFingers(FINGER_POINTS, [
      { x: 30, y: 540 },
      { x: 380, y: 280 },
    ]);
    await app.waitForMap();
    await app.advanceSimulation(2);

    expect((await getCamera(app)).zoom).toBeGreaterThan(11);
    await expect(getFollowSwitch(page)).toBeChecked();
  });

  test('zooms out by one level with the button', async ({ app, page }) => {
    await openAtLaunch(app);

    await getButton(page, 'Zoom out').tap();

    expect((await getCamera(app)).zoom).toBe(9.5);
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

    await app.advanceSimulation(CIRCLING_TIME_S);

    await expect(getMeter(page, 'Thermal')).toBeVisible();
    expect((await getCamera(app)).zoom).toBe(14);
  });
});
