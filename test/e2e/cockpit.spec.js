import { expect, test } from './support/fixtures';
import {
  CIRCLING_TIME_S,
  getButton,
  getCamera,
  getFollowSwitch,
  getMeter,
  getPageButton,
  MAP_POINT,
  openAtLaunch,
} from './support/flyActions';
import { createTaskActions } from './support/taskActions';

const AIRBORNE_TIME_S = 35;
const GLIDING_TIME_S = 560;
const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const FINGER_POINTS = [
  { x: 140, y: 440 },
  { x: 260, y: 380 },
];

async function flyFor(app, durationS, options) {
  await openAtLaunch(app, options);
  await app.evaluateInPreview(({ services }) => services.recorder.startRecording());
  await app.advanceSimulation(durationS);
}

async function tapButtons(container, ...names) {
  for (const name of names) {
    await getButton(container, name).tap();
  }
}

async function openEditor(app, page) {
  await openAtLaunch(app);
  await tapButtons(page, 'Flight menu', 'Edit layout');
}

async function saveName(page, name) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Save').tap();
}

async function listMeterBoxes(locator) {
  return Promise.all((await locator.all()).map((meter) => meter.boundingBox()));
}

function setDiskFull(app, isFull) {
  return app.evaluateInPreview(({ platform }, value) => platform.disk.setFull(value), isFull);
}

test.describe('in the air', () => {
  test('one row replaces the tabs and the button bar', async ({ app, page }) => {
    await flyFor(app, AIRBORNE_TIME_S);

    await expect(page.getByRole('radio')).toHaveText(['Glide', 'Thermal', 'XC']);
    await expect(
      page.getByRole('tablist').or(getButton(page, 'Stop')).or(page.getByRole('switch')),
    ).toHaveCount(0);
  });

  test('Follow appears once the map is in Free', async ({ app, page }) => {
    await flyFor(app, AIRBORNE_TIME_S);

    await app.touch.dragFinger(MAP_POINT, { x: 100, y: 260 });

    await expect(getFollowSwitch(page)).toBeVisible();
  });

  test('Thermal returns to the page before it, at its zoom', async ({ app, page }) => {
    await flyFor(app, AIRBORNE_TIME_S);
    await getPageButton(page, 'XC').tap();
    await getButton(page, 'Zoom out').tap();
    await app.advanceSimulation(CIRCLING_TIME_S);
    await page.getByRole('radio', { name: 'Thermal', checked: true }).waitFor();

    await app.advanceSimulation(GLIDING_TIME_S - CIRCLING_TIME_S - AIRBORNE_TIME_S);

    await expect(getPageButton(page, 'XC')).toBeChecked();
    expect((await getCamera(app)).zoom).toBe(9);
  });

  test('a page that was chosen while circling stays', async ({ app, page }) => {
    await flyFor(app, CIRCLING_TIME_S);

    await getPageButton(page, 'Glide').tap();
    await app.advanceSimulation(30);

    await expect(getPageButton(page, 'Glide')).toBeChecked();
  });

  test("Go to makes one of the day's thermals the target", async ({ app, page }) => {
    await flyFor(app, GLIDING_TIME_S);

    await tapButtons(page, 'Flight menu', 'Thermals');
    await page.getByRole('button', { name: /^Go to the thermal/ }).tap();

    await expect(page.getByText(/^THERMAL \+\d/)).toBeVisible();
  });

  test('a tap folds the side view away', async ({ app, page }) => {
    await flyFor(app, AIRBORNE_TIME_S);

    await getMeter(page, 'Side view').tap();

    await expect(getMeter(page, 'Side view')).toBeHidden();
  });

  test('a button brings the folded side view back', async ({ app, page }) => {
    await flyFor(app, AIRBORNE_TIME_S);
    await getMeter(page, 'Side view').tap();

    await getButton(page, 'Show the side view').tap();

    await expect(getMeter(page, 'Side view')).toBeVisible();
  });

  test('an editor that opened by accident shows banners', async ({ app, page }) => {
    await flyFor(app, AIRBORNE_TIME_S);
    await app.touch.longPressTarget(MAP_POINT);

    await app.setConditions({ hasSignal: false });
    await app.advanceSimulation(12);

    await expect(getButton(page, 'Done')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('GPS');
  });

  test('an idle editor closes', async ({ app, page }) => {
    await flyFor(app, AIRBORNE_TIME_S);
    await app.touch.longPressTarget(MAP_POINT);
    await getButton(page, 'Done').waitFor();

    await app.advanceSimulation(20);

    await expect(getButton(page, 'Done')).toBeHidden();
  });
});

test('Race replaces XC while a task is active', async ({ app, page, t }) => {
  await app.openApp();
  await createTaskActions({ app, page, t }).startRace();

  await app.advanceSimulation(AIRBORNE_TIME_S);

  await expect(page.getByRole('radio')).toHaveText(['Glide', 'Thermal', 'Race']);
});

test('a layout of release 1.0 is the first page', async ({ app, page }) => {
  const values = { airPortrait: [{ id: 'a', type: 'clock', x: 0, y: 0, w: 0.5, h: 0.2 }] };

  await openAtLaunch(app, {
    storedItems: { widgetLayouts: JSON.stringify({ version: 1, values }) },
  });

  // Half of the 366 pt between the margins.
  expect(await getMeter(page, 'Clock').boundingBox()).toMatchObject({ x: 12, width: 183 });
});

test('a recording on foot shows the Hike page', async ({ app, page }) => {
  await flyFor(app, 200, { scenario: 'walking' });

  await expect(getMeter(page, 'Ascent rate')).toHaveAccessibleName(/\d m\/h$/);
});

test('the map follows at the zoom of the page after + before the first fix', async ({
  app,
  page,
}) => {
  await app.openApp();

  await getButton(page, 'Zoom in').tap();
  await app.advanceSimulation(5);

  expect((await getCamera(app)).zoom).toBe(10.5);
});

test('the menu has the lock when four pages fill the bar of a small phone', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp();
  await app.evaluateInPreview(({ services: { widgetLayouts } }) =>
    widgetLayouts.saveLayouts({
      airPages: [
        { id: 'saved', kind: 'glide', name: null },
        ...widgetLayouts.store.getState().airPages,
      ],
    }),
  );
  await app.advanceSimulation(60);

  await app.tapFlyControl('fly.menu.lockTouch');

  await expect(getButton(page, 'Hold to unlock')).toBeVisible();
});

test.describe('under the touch lock', () => {
  test('a snackbar has no button', async ({ app, page }) => {
    await openAtLaunch(app);
    await tapButtons(page, 'Flight menu', 'Bookmark here');
    await getButton(page, 'Edit').waitFor();

    await getButton(page, 'Touch lock').dispatchEvent('click');

    await expect(getButton(page, 'Hold to unlock')).toBeVisible();
    expect(await getButton(page, 'Edit').count()).toBe(0);
  });
});

test.describe('the editor', () => {
  test('adds, renames, reorders and deletes pages', async ({ app, page }) => {
    await openEditor(app, page);

    await tapButtons(page, 'Pages', 'Rename Glide');
    await saveName(page, 'Cruise');
    await tapButtons(page, 'Move Thermal up', 'Delete XC', 'Delete', 'Add a page');
    await saveName(page, 'Ridge');
    await getButton(page, 'Done').tap();
    await app.restartApp();

    await getButton(page, 'Flight menu').tap();
    await expect(page.getByRole('radio')).toHaveText(['Thermal', 'Cruise', 'Ridge']);
  });

  test('replaces the chosen meter on a full page', async ({ app, page }) => {
    await openEditor(app, page);

    await tapButtons(page, 'Pages', 'Edit Thermal', 'Add a meter', 'Clock');
    await getButton(page.getByRole('dialog'), 'Climb limit').tap();
    await getButton(page, 'Done').tap();

    await expect(getMeter(page, '(Clock|Climb limit)')).toHaveText(/Clock/i);
  });

  test('leaves no trace of deleted meters on Fly', async ({ app, page }) => {
    await openEditor(app, page);

    await tapButtons(page, 'Glide ratio', 'Remove Glide ratio', 'Wind', 'Remove Wind', 'Done');

    await expect(getMeter(page, 'Speed')).toBeVisible();
    await expect(getMeter(page, '(Glide|Wind|Duration)')).toHaveCount(0);
  });

  test('saves at the second Done after a full disk', async ({ app, page }) => {
    await openEditor(app, page);
    await tapButtons(page, 'Variometer', 'Remove Variometer');
    await setDiskFull(app, true);
    await getButton(page, 'Done').tap();

    await setDiskFull(app, false);
    await getButton(page, 'Done').tap();
    await app.restartApp();

    await expect(getMeter(page, 'Speed')).toBeVisible();
    await expect(getMeter(page, 'Vario')).toBeHidden();
  });

  test('keeps a meter that is dragged under its toolbar selectable', async ({ app, page }) => {
    await page.setViewportSize(LANDSCAPE_VIEWPORT);
    await openEditor(app, page);

    await app.touch.dragFinger(getButton(page, 'Wind'), getButton(page, 'Add a meter'));
    await tapButtons(page, 'Variometer', 'Wind');

    await expect(getButton(page, 'Remove Wind')).toBeVisible();
  });

  test('adds meters clear of the banners, and keeps the lock button', async ({ app, page }) => {
    await openEditor(app, page);
    for (const name of ['Clock', 'Phone battery', 'Time to sunset']) {
      await tapButtons(page, 'Add a meter', name);
    }
    await getButton(page, 'Done').tap();

    await app.setConditions({ hasSignal: false });
    await app.advanceSimulation(12);

    const banner = await page.getByRole('alert').filter({ hasText: 'GPS' }).boundingBox();
    const meters = await listMeterBoxes(getMeter(page, '(Clock|Battery|Sunset)'));
    expect(meters.map(({ y, height }) => y + height <= banner.y)).toEqual([true, true, true]);
    await expect(getButton(page, 'Touch lock')).toBeVisible();
  });
});

test.describe('the ruler', () => {
  test.beforeEach(async ({ app }) => {
    await openAtLaunch(app, { scenario: 'standing' });
    await app.touch.holdFingers(FINGER_POINTS);
  });

  test('stays while two fingers rest on it', async ({ app, page }) => {
    await getButton(page, 'Close ruler').waitFor();

    await app.advanceSimulation(20);

    await expect(getButton(page, 'Close ruler')).toBeVisible();
  });

  test('follows when the phone is turned', async ({ app, page }) => {
    await app.touch.releaseFingers();
    const expectedText = await page.getByLabel(/^Ruler:/).innerText();

    await page.setViewportSize(LANDSCAPE_VIEWPORT);

    await expect(page.getByTestId('ruler-handle').first()).toBeInViewport();
    await expect(page.getByLabel(/^Ruler:/)).toHaveText(expectedText);
  });
});
