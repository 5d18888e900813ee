import { createRouteActions } from '../e2e/support/routeActions';
import { SAMPLE_ROUTES } from '../../dev/sampleData/sampleRoutes';
import { createLongRoute } from '../support/routes';
import { test } from './support/fixtures';

const { name: TRIANGLE_NAME } = SAMPLE_ROUTES.triangle;

test('the route list', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  await app.openApp({ sampleData: ['routes'] });
  await app.openTab('Routes');
  await captureScreen('routes-list');

  await routes.getButton('routes.list.actions', { name: TRIANGLE_NAME }).tap();
  await captureScreen('routes-list-menu');

  await routes.getDialogButton('common.delete').tap();
  await captureScreen('routes-list-delete');
});

test('the route list while loading and after a failure', async ({ app, captureScreen }) => {
  await app.openApp();
  await app.evaluateInPreview(({ services }) => {
    services.routeRepository.listRoutes = () =>
      new Promise((_resolve, reject) => Object.assign(window, { rejectLoading: reject }));
  });
  await app.openTab('Routes');
  await captureScreen('routes-list-loading');

  await app.evaluateInPreview(() => window.rejectLoading(new Error('disk I/O error')));
  await captureScreen('routes-list-failed');
});

test('a screen that cannot be rendered', async ({ app, captureScreen }) => {
  await app.openApp();
  app.allowConsoleMessage(/TypeError/);
  await app.evaluateInPreview(({ services }) => {
    services.routeRepository.listRoutes = async () => [null];
  });
  await app.openTab('Routes');
  await captureScreen('screen-failure');
});

test('a new route', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  await app.openApp();
  await app.advanceSimulation(2);
  await app.openTab('Routes');
  await captureScreen('routes-list-empty');

  await routes.openNewRoute();
  await captureScreen('routes-new');

  await routes.getButton('tasks.editor.addBookmarks').tap();
  await captureScreen('routes-new-no-bookmarks');
  await routes.getDialogButton('common.close').tap();

  await routes.getButton('routes.editor.addByCoordinates').tap();
  await routes.getCoordinateField('lat').fill('95');
  await captureScreen('routes-new-coordinate-error');

  await routes.getCoordinateField('lat').fill('47°18′38″N 11°22′37″E');
  await routes.getDialogButton('common.save').tap();
  await captureScreen('routes-new-one-point');

  await routes.getButton('common.back').tap();
  await captureScreen('routes-new-discard');
});

test('the route editor', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  await app.openApp({ sampleData: ['maps', 'routes', 'airspace'] });
  await routes.openRoute(TRIANGLE_NAME);
  await page.getByText('Hochiss', { exact: true }).tap();
  await captureScreen('routes-editor-point-menu');

  await routes.getDialogButton('routes.point.edit').tap();
  await captureScreen('routes-editor-point');

  await routes.getDialogButton('common.cancel').tap();
  await captureScreen('routes-editor');

  const handle = await routes.holdRowHandle('Hochiss');
  await app.touch.moveFingers([{ ...handle, y: handle.y - 50 }]);
  await captureScreen('routes-editor-reorder');
  await app.touch.releaseFingers();

  await routes.getButton('common.export').tap();
  await captureScreen('routes-editor-export');
  await routes.getDialogButton('common.close').tap();

  await routes.getButton('common.moreActions').tap();
  await captureScreen('routes-editor-menu');

  await routes.getDialogButton('common.rename').tap();
  await captureScreen('routes-editor-rename');
});

test('unusual routes', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  const longRoute = createLongRoute(3000);
  const dateLineRoute = {
    name: 'Taveuni to Qamea and back across the date line',
    points: [
      { name: 'Launch on the ridge above Wairiki village', lat: -16.8, lon: 179.95, altM: 620 },
      { lat: -16.82, lon: -179.93 },
      { lat: -16.88, lon: 179.98 },
    ],
  };
  await app.openApp();
  await routes.storeRoute(longRoute);
  const routeId = await routes.storeRoute(dateLineRoute);
  await routes.openRoute(longRoute.name);
  await captureScreen('routes-editor-3000-points');

  await routes.getButton('common.back').tap();
  await routes.openRoute(dateLineRoute.name);
  await captureScreen('routes-editor-antimeridian');

  const { x, y } = await routes.getMarker(2).boundingBox();
  await app.touch.holdFingers([routes.getMarker(2)], { holdMillis: 0 });
  await app.touch.moveFingers([{ x, y: y + 80 }]);
  await captureScreen('routes-editor-drag');
  await app.touch.releaseFingers();

  await app.evaluateInPreview(
    ({ services }, id) => services.routeRepository.deleteRoute(id),
    routeId,
  );
  await captureScreen('routes-editor-missing');
});
