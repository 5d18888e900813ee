import { createPointAt } from '../support/routes';
import { expect, test } from './support/routeFixtures';

const POINTS = [createPointAt(0, 0), createPointAt(20_000, 0), createPointAt(20_000, 20_000)];

test.beforeEach(async ({ app, routes }) => {
  await app.openApp();
  await routes.storeRoute({ name: 'Ridge', points: POINTS });
  await routes.openRoute('Ridge');
});

test('a double tap in a sheet does not reach the button beneath it', async ({ app, routes }) => {
  await app.touch.tapTarget(routes.getMarker(2));
  await routes.getDialogButton('routes.point.delete').tap({ trial: true });

  await app.touch.doubleTapTarget(routes.getDialogButton('routes.point.delete'));
  await routes.getButton('routes.editor.undo').tap();

  await expect(routes.getMarker(3)).toBeVisible();
});

test('a double tap on a toggling button acts once', async ({ app, routes }) => {
  await app.touch.doubleTapTarget(routes.getButton('routes.setActive'));

  await expect(routes.getButton('routes.clearActive')).toBeVisible();
});
