import { createPointAt } from '../support/routes';
import { expect, test } from './support/routeFixtures';

test('the target meter shows the next point once the start is reached', async ({ app, routes }) => {
  await app.openApp();
  const points = [createPointAt(0), createPointAt(9300, 0, { name: 'Hochiss' })];
  await routes.storeRoute({ name: 'Ridge', points });
  await routes.openRoute('Ridge');
  await routes.getButton('routes.setActive').tap();
  await routes.getButton('common.back').tap();
  await app.openTab('Fly');

  await app.advanceSimulation(3);

  await expect(routes.targetMeter).toHaveAccessibleName(/2 · Hochiss 9\.3 km, Time — min/);
});

test('Next on the last point finishes the route', async ({ app, routes }) => {
  await app.openApp({ sampleData: ['routes'] });
  await app.advanceSimulation(3);
  await routes.openControlSheet();

  await routes.getDialogButton('routes.guidance.next').tap();
  await routes.getDialogButton('routes.guidance.next').tap();
  await routes.getDialogButton('routes.guidance.next').tap();

  await expect(routes.targetMeter).toHaveAccessibleName('Target: Route finished');
});

test('Previous returns to the point before', async ({ app, routes }) => {
  await app.openApp({ sampleData: ['routes'] });
  await app.advanceSimulation(3);
  await routes.openControlSheet();

  await routes.getDialogButton('routes.guidance.previous').tap();

  await expect(routes.targetMeter).toHaveAccessibleName(/1 · Seegrube/);
});

test('Clear route ends the guidance', async ({ app, routes }) => {
  await app.openApp({ sampleData: ['routes'] });
  await routes.openControlSheet();

  await routes.getDialogButton('routes.guidance.clear').tap();
  await routes.getButton('routes.guidance.clearConfirm').tap();

  await expect(routes.targetMeter).toHaveAccessibleName('Target: No active route');
});
