import { expect } from './fixtures';

/** Locators and steps of the route screens, for the `{ app, page, t }` fixtures of a test. */
export function createRouteActions({ app, page, t }) {
  const getButton = (key, values) =>
    page.getByRole('button', { name: t(key, values), exact: true });
  const getMarker = (number) => getButton('routes.editor.marker', { number });
  const getDialogButton = (key) =>
    page
      .getByRole('dialog')
      .last()
      .getByRole('button', { name: t(key) });

  async function waitForEditor() {
    await expect(page.getByTestId('route-map').locator('canvas')).toBeVisible();
    await app.waitForMap();
  }

  async function openNewRoute() {
    await app.openTab('Routes');
    await getButton('routes.list.newRoute').tap();
    await waitForEditor();
  }

  const targetMeter = page.getByRole('group', {
    name: new RegExp(`^${t('routes.meters.target')}:`),
  });
  const distanceMeter = page.getByRole('group', { name: `${t('routes.meters.distance')}:` });

  const getRow = (pointName) =>
    page.getByRole('button').filter({ has: page.getByText(pointName, { exact: true }) });

  /** Puts a finger on a row's handle, and resolves with its position when the row is lifted. */
  async function holdRowHandle(pointName) {
    const { x, y, width, height } = await getRow(pointName).boundingBox();
    const handle = { x: x + width - 30, y: y + height / 2 };
    await app.touch.holdFingers([handle], { holdMillis: 0 });
    await page.getByTestId('lifted-row').waitFor();
    return handle;
  }

  return {
    getRow,
    holdRowHandle,
    targetMeter,
    openControlSheet: () => app.touch.tapTarget(targetMeter.or(distanceMeter).first()),
    openNewRoute,
    getButton,
    getDialogButton,
    getMarker,
    getCoordinateField: (axis) => page.getByLabel(t(`routes.coordinates.${axis}.label`)),

    storeRoute: (route) =>
      app.evaluateInPreview(
        ({ services }, values) => services.routeRepository.createRoute(values),
        route,
      ),

    /** Resolves with the points of the first route in the list. */
    getStoredPoints: () =>
      app.evaluateInPreview(async ({ services: { routeRepository } }) => {
        const [{ id }] = await routeRepository.listRoutes();
        return (await routeRepository.getRoute(id)).points;
      }),

    async openCoordinateForm() {
      await openNewRoute();
      await getButton('routes.editor.addByCoordinates').tap();
    },

    async chooseListAction(name, actionKey) {
      await getButton('routes.list.actions', { name }).tap();
      await getDialogButton(actionKey).tap();
    },

    /** Taps the map, and waits until the route has pointCount points. */
    async addPointAt(screenPoint, pointCount) {
      await app.touch.tapTarget(screenPoint);
      await expect(getMarker(pointCount)).toBeVisible();
    },

    /** Resolves when the move has become the editor's first edit. */
    async moveRowBelowNext(pointName, nextPointName) {
      const { y, height } = await getRow(pointName).boundingBox();
      const handle = await holdRowHandle(pointName);
      await app.touch.moveFingers([{ ...handle, y: handle.y + 1.2 * height }]);
      await expect
        .poll(async () => (await getRow(nextPointName).boundingBox()).y)
        .toBeCloseTo(y, 0);
      await app.touch.releaseFingers();
      await expect(getButton('routes.editor.undo')).toBeEnabled();
    },

    async openRoute(name) {
      await app.openTab('Routes');
      await page.getByText(name, { exact: true }).tap();
      await waitForEditor();
    },

    async saveRoute() {
      await expect(page.getByRole('dialog')).toBeHidden();
      await getButton('common.save').tap();
      await expect(page.getByTestId('route-map')).toBeHidden();
    },
  };
}
