import { buildXctskCode } from '../../src/formats/xctsk/buildXctsk';
import { createRouteActions } from '../e2e/support/routeActions';
import { createTaskActions } from '../e2e/support/taskActions';
import { SAMPLE_TASK, SHORT_RACE } from '../../dev/sampleData/sampleTasks';
import { expect, test } from './support/fixtures';
import { fastForward } from './support/flightActions';

test('task editor', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  await app.openApp();
  await routes.storeRoute(SAMPLE_TASK);
  await app.openTab('Routes');
  await captureScreen('task-list');

  await routes.openRoute(SAMPLE_TASK.name);
  await captureScreen('task-editor');

  await page.getByText('B12 Halltal').tap();
  await captureScreen('task-point');

  await routes.getDialogButton('common.close').tap();
  await routes.getButton('common.moreActions').tap();
  await captureScreen('task-menu');

  await routes.getDialogButton('tasks.rules.title').tap();
  await captureScreen('task-rules');

  await routes.getDialogButton('common.cancel').tap();
  await routes.getButton('common.moreActions').tap();
  await routes.getDialogButton('tasks.editor.allRadii').tap();
  await captureScreen('task-all-radii');

  await page.getByRole('radio', { name: t('tasks.editor.otherRadius') }).tap();
  await page.getByLabel(t('tasks.editor.radiusField')).fill('0');
  await routes.getDialogButton('common.save').tap();
  await captureScreen('task-radius-error');

  await routes.getDialogButton('common.cancel').tap();
  await routes.getDialogButton('common.close').tap();
  await routes.getButton('tasks.code.title').tap();
  await captureScreen('task-code');
});

test('adding a task', async ({ app, page, t, captureScreen }) => {
  const routes = createRouteActions({ app, page, t });
  const tasks = createTaskActions({ app, page, t });
  await app.openApp();
  await tasks.storeWaypoints();
  await tasks.openScanner();
  await tasks.scanCode('https://example.com');
  await expect(page.getByText(t('tasks.errors.noTask'))).toBeVisible();
  await captureScreen('task-scan');

  await routes.getButton('tasks.scan.paste').tap();
  await page.getByLabel(t('tasks.scan.pasteField')).fill(buildXctskCode(SAMPLE_TASK).slice(0, 200));
  await routes.getDialogButton('tasks.scan.add').tap();
  await captureScreen('task-paste');

  await routes.getDialogButton('common.cancel').tap();
  await routes.getButton('tasks.scan.type').tap();
  await captureScreen('task-new');

  await routes.getButton('tasks.editor.addBookmarks').tap();
  await tasks.addByCode('D01');
  await tasks.addByCode('B12');
  await captureScreen('task-picker');
});

test('task scanner without the camera', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await app.evaluateInPreview(({ platform }) => platform.photos.setCameraAccess(false));
  await createTaskActions({ app, page, t }).openScanner();
  await captureScreen('task-scan-denied');
});

test('race in flight and its result', async ({ app, page, t, captureScreen }) => {
  const tasks = createTaskActions({ app, page, t });
  await app.openApp({ settings: { thermalZoom: false } });
  await tasks.startRace();
  await fastForward(app, 230);
  await captureScreen('race-before-start');

  await fastForward(app, 252);
  await captureScreen('race-started');

  await fastForward(app, 130);
  await captureScreen('race-final-glide');

  await fastForward(app, 113);
  await captureScreen('race-goal');

  await tasks.stopRecording();
  const row = page.getByRole('button', { name: SHORT_RACE.name });
  await row.scrollIntoViewIfNeeded();
  await captureScreen('race-result-row');

  await row.tap();
  await captureScreen('race-result');

  await page.getByRole('button', { name: t('tasks.result.checkAnother') }).tap();
  await captureScreen('race-result-chooser');
});

test('early start, with sunlight meters', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ settings: { thermalZoom: false, sunlightMeters: true } });
  await createTaskActions({ app, page, t }).startRace({
    gateTimesS: [42_000, 42_900],
    goalType: 'line',
  });
  await fastForward(app, 484);
  await captureScreen('race-early');
});

test('passed point of a plain route', async ({ app, page, t, captureScreen }) => {
  const points = [
    { name: 'Hafelekar', lat: 47.312, lon: 11.385 },
    { name: 'Rofan', lat: 47.455, lon: 11.765 },
  ];
  await app.openApp({ settings: { thermalZoom: false } });
  const routeId = await createRouteActions({ app, page, t }).storeRoute({
    name: 'Ridge',
    points: [SHORT_RACE.points[0], ...points],
  });
  await app.evaluateInPreview(
    ({ services }, id) => services.routeGuidance.activateRoute(id),
    routeId,
  );
  await fastForward(app, 480);
  await captureScreen('race-passed-point');
});
