import { expect, test } from './support/fixtures';
import { getButton, getMeter, MAP_POINT, openAtLaunch } from './support/flyActions';

async function openEditor(app, page) {
  await app.touch.longPressTarget(MAP_POINT);
  await expect(page.getByText('Portrait layout')).toBeVisible();
}

test.describe('widget editor', () => {
  test(
    'a max speed widget added by two long presses persists after a restart',
    { tag: '@acceptance' },
    async ({ app, page }) => {
      await openAtLaunch(app);
      await openEditor(app, page);
      await app.touch.longPressTarget(MAP_POINT);
      await getButton(page, 'Max speed').tap();
      await getButton(page, 'Done').tap();

      await app.reloadPage();

      await expect(getMeter(page, 'Max speed')).toBeVisible();
    },
  );

  test('opens after a long press on a meter', async ({ app, page }) => {
    await openAtLaunch(app);

    await app.touch.longPressTarget(getMeter(page, 'Vario'));

    await expect(page.getByText('Portrait layout')).toBeVisible();
  });

  test('moves a dragged meter', async ({ app, page }) => {
    await openAtLaunch(app);
    await openEditor(app, page);

    await app.touch.dragFinger(getButton(page, 'Variometer'), { x: 100, y: 280 });
    await getButton(page, 'Done').tap();

    const { y, height } = await getMeter(page, 'Vario').boundingBox();
    expect(Math.abs(y + height / 2 - 280)).toBeLessThan(8);
  });

  test('resizes a meter by a corner handle, down to its minimum', async ({ app, page }) => {
    await openAtLaunch(app);
    await openEditor(app, page);
    await getButton(page, 'Variometer').tap();

    await app.touch.dragFinger(page.getByTestId('handle-bottom-right'), { x: 20, y: 90 });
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

    test('Done keeps the meter in the other orientation', async ({ page }) => {
      await getButton(page, 'Done').tap();
      await getMeter(page, 'Speed').waitFor();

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
