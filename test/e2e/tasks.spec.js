import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { buildXctskCode } from '../../src/formats/xctsk/buildXctsk';
import { parseXctsk } from '../../src/formats/xctsk/parseXctsk';
import { SAMPLE_TASK } from '../../dev/sampleData/sampleTasks';
import { expect, test } from './support/routeFixtures';
import { createTaskActions } from './support/taskActions';

test.describe('at full resolution', () => {
  test.use({ deviceScaleFactor: 1 });

  test('a scanned task is shown as a QR code that decodes to the same task', async ({
    app,
    page,
    t,
    routes,
  }) => {
    const tasks = createTaskActions({ app, page, t });
    await app.openApp();
    await tasks.openScanner();

    await tasks.scanCode(buildXctskCode(SAMPLE_TASK));
    await routes.getButton('tasks.code.title').tap();

    await expect(page.getByTestId('qr-code')).toBeVisible();
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    const { points, task } = SAMPLE_TASK;
    expect(parseXctsk(jsQR(new Uint8ClampedArray(data), width, height).data)).toEqual({
      points,
      task,
    });
  });
});

test('a task is typed from the board by its codes', async ({ app, page, t, routes }) => {
  const tasks = createTaskActions({ app, page, t });
  await app.openApp();
  await tasks.storeWaypoints();
  await tasks.openScanner();
  await routes.getButton('tasks.scan.type').tap();
  await routes.getButton('tasks.editor.addBookmarks').tap();

  await tasks.addByCode('D01');
  await tasks.addByCode('B12');
  await page.getByRole('radio', { name: '5 km' }).tap();
  await tasks.addByCode('A02');
  await routes.getDialogButton('common.close').tap();
  await routes.saveRoute();

  expect(await routes.getStoredPoints()).toMatchObject([
    { name: 'D01', role: null },
    { name: 'B12', role: 'start', radiusM: 5000 },
    { name: 'A02', radiusM: 400 },
  ]);
});

test('saving an imported task returns to the unsaved route below it', async ({
  app,
  page,
  routes,
}) => {
  await app.openApp();
  await routes.openNewRoute();
  await routes.addPointAt({ x: 120, y: 220 }, 1);
  await app.evaluateInPreview(({ platform, services }, content) => {
    platform.incomingFiles.setPickedFiles([{ name: 'Task 3.xctsk', content }]);
    return services.fileImport.pickAndImportFile('route');
  }, buildXctskCode(SAMPLE_TASK));
  await routes.getDialogButton('files.report.show').tap();
  await page.getByText('B12 Halltal').waitFor();

  await routes.getButton('common.save').last().tap();

  await expect(page.getByText('B12 Halltal')).toBeHidden();
});

test('a race flown with the screen off and a kill ends with its result', async ({
  app,
  page,
  t,
}) => {
  const tasks = createTaskActions({ app, page, t });
  await app.openApp();
  await tasks.startRace();

  await app.advanceSimulation(500);
  await app.restartApp({ keepsTask: true });
  await app.setBackground(true);
  await app.advanceSimulation(210);
  await app.setBackground(false);
  await app.advanceSimulation(15);
  await page
    .getByRole('alert')
    .filter({ hasText: /Goal!.*0:04:1/ })
    .waitFor();
  await tasks.stopRecording();

  await expect(page.getByText(/^In goal in 0:04:1\d · unofficial$/)).toBeVisible();
});
