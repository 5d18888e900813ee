import { createRouteActions } from '../e2e/support/routeActions';
import { test } from './support/fixtures';
import { fastForward } from './support/flightActions';

test('route guidance', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  await app.openApp({ sampleData: ['routes'] });
  await captureScreen('guidance-no-fix');

  await app.evaluateInPreview(({ services }) => services.recorder.startRecording());
  await fastForward(app, 500);
  await captureScreen('guidance-glide');

  await routes.openControlSheet();
  await captureScreen('guidance-sheet');

  await routes.getDialogButton('routes.guidance.next').tap();
  await routes.getDialogButton('routes.guidance.next').tap();
  await routes.getDialogButton('routes.guidance.next').tap();
  await captureScreen('guidance-sheet-finished');

  await routes.getDialogButton('common.close').tap();
  await captureScreen('guidance-finished');

  await routes.openControlSheet();
  await routes.getDialogButton('routes.guidance.clear').tap();
  await captureScreen('guidance-clear');

  await routes.getButton('routes.guidance.clearConfirm').tap();
  await routes.getButton('fly.menu.title').tap();
  await routes.getDialogButton('fly.menu.route').tap();
  await captureScreen('guidance-sheet-no-route');
});

test('Go to, with sunlight meters', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ sampleData: ['routes'], settings: { sunlightMeters: true } });
  await app.evaluateInPreview(({ services }) => services.recorder.startRecording());
  const { lat, lon } = await fastForward(app, 500);
  await app.evaluateInPreview(
    ({ services }, destination) => services.goTo.setDestination(destination),
    {
      name: 'Landing field by the river',
      lat: lat + 0.004,
      lon: lon - 0.01,
      altM: 580,
    },
  );
  await captureScreen('guidance-go-to');

  await createRouteActions({ app, page, t }).openControlSheet();
  await captureScreen('guidance-sheet-go-to');
});

test('resized target meters', async ({ app, captureScreen }) => {
  const widgets = [
    { x: 0, y: 0, w: 0.8, h: 0.3 },
    { x: 0, y: 0.7, w: 0.55, h: 0.3 },
  ].map((rect, index) => ({ id: `target-${index}`, type: 'target', ...rect }));
  await app.openApp({ sampleData: ['routes'] });
  await app.evaluateInPreview(
    ({ services }, layouts) => services.widgetLayouts.saveLayouts(layouts),
    {
      airPortrait: { glide: widgets },
      airLandscape: { glide: widgets },
    },
  );
  await app.evaluateInPreview(({ services }) => services.recorder.startRecording());
  await fastForward(app, 500);
  await captureScreen('guidance-resized-meters');
});
