import { createLongRoute, createPointAt } from '../support/routes';
import { expect, test } from './support/routeFixtures';

const POINTS = [
  createPointAt(0, 0, { name: 'Alpha' }),
  createPointAt(20_000, 0, { name: 'Bravo', altM: 2100 }),
  createPointAt(20_000, 20_000, { name: 'Charlie' }),
];

async function saveAndListNames(routes) {
  await routes.saveRoute();
  return (await routes.getStoredPoints()).map((point) => point.name);
}

test.describe('a route of three points', () => {
  test.beforeEach(async ({ app, routes }) => {
    await app.openApp();
    await routes.storeRoute({ name: 'Ridge', points: POINTS });
    await routes.openRoute('Ridge');
  });

  test('a drag without a long press moves a point', async ({ app, routes }) => {
    const { lat, lon } = createPointAt(10_000, 15_000);

    await app.touch.dragFinger(routes.getMarker(2), await app.getMapPoint({ lat, lon }));
    await routes.saveRoute();

    expect((await routes.getStoredPoints())[1]).toMatchObject({
      lat: expect.closeTo(lat, 2),
      lon: expect.closeTo(lon, 2),
    });
  });

  test('dragging a point does not pan the map', async ({ app, routes }) => {
    const screenPoint = await app.getMapPoint(POINTS[0]);

    await app.touch.dragFinger(routes.getMarker(2), { x: 250, y: 280 });

    expect(await app.getMapPoint(POINTS[0])).toEqual(screenPoint);
  });

  test('a tap on a leg inserts a point', async ({ app, routes }) => {
    await routes.addPointAt(await app.getMapPoint(createPointAt(10_000)), 4);

    expect(await saveAndListNames(routes)).toEqual(['Alpha', '', 'Bravo', 'Charlie']);
  });

  test('a tapped point can be deleted', async ({ routes }) => {
    await routes.getMarker(2).tap();
    await routes.getDialogButton('routes.point.delete').tap();

    expect(await saveAndListNames(routes)).toEqual(['Alpha', 'Charlie']);
  });

  test('renaming a point keeps its exact position and altitude', async ({ page, routes }) => {
    await routes.getMarker(2).tap();
    await routes.getDialogButton('routes.point.edit').tap();

    await page.getByLabel('Name (optional)').fill('Summit');
    await routes.getDialogButton('common.save').tap();
    await routes.saveRoute();

    expect((await routes.getStoredPoints())[1]).toMatchObject({ ...POINTS[1], name: 'Summit' });
  });

  test('returning to the start makes an FAI triangle', async ({ page, routes }) => {
    await routes.getMarker(1).tap();
    await routes.getDialogButton('routes.point.returnHere').tap();

    await expect(page.getByText(/^Closed FAI · \d+ pts$/).last()).toBeVisible();
  });

  test('dragging a handle reorders the points', async ({ routes }) => {
    await routes.moveRowBelowNext('Alpha', 'Bravo');

    expect(await saveAndListNames(routes)).toEqual(['Bravo', 'Alpha', 'Charlie']);
  });

  test('Reverse direction reverses the points', async ({ routes }) => {
    await routes.getButton('common.moreActions').tap();
    await routes.getDialogButton('routes.editor.reverse').tap();

    expect(await saveAndListNames(routes)).toEqual(['Charlie', 'Bravo', 'Alpha']);
  });

  test('Undo restores a deleted point', async ({ routes }) => {
    await routes.getMarker(2).tap();
    await routes.getDialogButton('routes.point.delete').tap();

    await routes.getButton('routes.editor.undo').tap();

    expect(await saveAndListNames(routes)).toEqual(['Alpha', 'Bravo', 'Charlie']);
  });

  test('the list shows a new name', async ({ page, routes }) => {
    await page.getByRole('button', { name: 'Ridge', exact: true }).tap();
    await page.getByLabel('Name', { exact: true }).fill('Crest');
    await routes.getDialogButton('common.save').tap();

    await routes.saveRoute();

    await expect(page.getByText('Crest')).toBeVisible();
  });

  test('leaving with an unsaved edit asks first', async ({ page, routes }) => {
    await routes.addPointAt({ x: 300, y: 330 }, 4);

    await routes.getButton('common.back').tap();

    await expect(page.getByText('Discard changes?')).toBeVisible();
  });
});

test('a point dragged across the antimeridian gets a valid longitude', async ({ app, routes }) => {
  const points = [
    { lat: -16.8, lon: 179.95 },
    { lat: -16.82, lon: -179.93 },
  ];
  await app.openApp();
  await routes.storeRoute({ name: 'Taveuni', points });
  await routes.openRoute('Taveuni');

  await app.touch.dragFinger(
    routes.getMarker(1),
    await app.getMapPoint({ lat: -16.79, lon: -179.97 }),
  );
  await routes.saveRoute();

  expect((await routes.getStoredPoints())[0].lon).toBeCloseTo(-179.97, 2);
});

test.describe('a route of 3,000 points', () => {
  test.beforeEach(async ({ app, routes }) => {
    await app.openApp();
    await routes.storeRoute(createLongRoute(3000));
    await routes.openRoute('Long route');
  });

  test('has at most 40 markers', async ({ page, routes }) => {
    await expect(routes.getMarker(3000)).toBeVisible();

    expect(await page.getByRole('button', { name: /on the map$/ }).count()).toBeLessThanOrEqual(40);
  });

  test('a row held above the list scrolls it to the first point', async ({ app, routes }) => {
    await routes.getRow('Point 9').scrollIntoViewIfNeeded();
    await expect(routes.getRow('Point 1')).not.toBeInViewport();
    const handle = await routes.holdRowHandle('Point 9');

    await app.touch.moveFingers([{ ...handle, y: handle.y - 250 }]);

    await expect(routes.getRow('Point 1')).toBeInViewport();
  });
});
