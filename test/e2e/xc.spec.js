import { buildCourseFixes, locateKm } from '../support/xc';
import { getMeter, getPageButton } from './support/flyActions';
import { expect, test } from './support/routeFixtures';
import { flyFixes, PLANNED_TRIANGLE, PLANNING_FIELDS, storeFields } from './support/xcActions';

test('a tap on the next move makes it the target', async ({ app, page }) => {
  await app.openApp({ scenario: 'none' });
  await flyFixes(
    app,
    buildCourseFixes([
      [0, 0],
      [2, 0],
      [1, 1.73],
      [0.75, 1.3],
    ]),
  );
  await getPageButton(page, 'XC').tap();

  await app.touch.tapTarget(getMeter(page, 'Next move').filter({ hasText: 'CLOSE FOR' }));
  await getPageButton(page, 'Glide').tap();

  await expect(getMeter(page, 'Target')).toContainText('CLOSE FOR ×1.4');
});

test.describe('a closed route', () => {
  test.beforeEach(async ({ app, routes }) => {
    await app.openApp();
    await storeFields(app, PLANNING_FIELDS);
    await routes.storeRoute(PLANNED_TRIANGLE);
    await routes.openRoute(PLANNED_TRIANGLE.name);
  });

  test('stays closed when its start is dragged', async ({ app, routes }) => {
    const { lat, lon } = locateKm([8, 12]);

    await app.touch.dragFinger(routes.getMarker(1), await app.getMapPoint({ lat, lon }));
    await routes.saveRoute();

    const expected = { lat: expect.closeTo(lat, 1), lon: expect.closeTo(lon, 1) };
    expect(await routes.getStoredPoints()).toMatchObject([expected, {}, {}, expected]);
  });

  test('gets a tapped bookmark as a point', async ({ app, routes }) => {
    await routes.addPointAt(await app.getMapPoint(PLANNING_FIELDS[3]), 5);
    await routes.saveRoute();

    expect((await routes.getStoredPoints())[4]).toMatchObject(PLANNING_FIELDS[3]);
  });

  test('shows its duration at a typed pace', async ({ page, routes }) => {
    await page.getByRole('group', { name: /^At 20/ }).tap();

    await page.getByLabel('Pace, km/h').fill('30,8');
    await routes.getDialogButton('common.save').tap();

    await expect(page.getByRole('group', { name: /^At 31\skm\/h: 3:00/ })).toBeVisible();
  });
});
