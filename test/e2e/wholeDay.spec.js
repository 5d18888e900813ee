import { parseIgc } from '../../src/formats/igc/parseIgc';
import { SAMPLE_AIRSPACE_FILE } from '../../dev/sampleData/sampleAirspace';
import { chooseFilesWith, downloadFileWith } from './support/fileActions';
import { setConnected } from './support/regions';
import { expect, test as routeTest } from './support/routeFixtures';
import { SETTINGS_FIXTURES } from './support/settingsActions';

const test = routeTest.extend(SETTINGS_FIXTURES);

const ROUTE_POSITIONS = ['47.305, 11.377', '47.40, 11.60'];

test('a pilot prepares, flies through a kill, replays and exports one flight', async ({
  app,
  page,
  routes,
  more,
}) => {
  test.slow();
  const { getButton, getDialogButton } = routes;
  await app.openApp({ isFirstLaunch: true });
  await getButton('welcome.accept').tap();
  await getButton('fly.hint.dismiss').tap();
  await app.advanceSimulation(2);

  await test.step('plan a route', async () => {
    await routes.openNewRoute();
    for (const position of ROUTE_POSITIONS) {
      await getButton('routes.editor.addByCoordinates').tap();
      await routes.getCoordinateField('lat').fill(position);
      await getDialogButton('common.save').tap();
    }
    await getButton('routes.setActive').tap();
    await routes.saveRoute();
    await app.openTab('Fly');
    await expect(routes.targetMeter).toBeVisible();
  });

  await test.step('fix each problem of the preflight check', async () => {
    await getButton('fly.menu.title').tap();
    await getButton('fly.menu.preflight').tap();
    const getActionButton = (checkId) => more.getCheck(checkId, 'problem').getByRole('button');
    const { fileName: name, text: content } = SAMPLE_AIRSPACE_FILE;
    await chooseFilesWith(getActionButton('airspace'), [{ name, content }]);
    await getDialogButton('common.done').tap();
    await getActionButton('background').tap();
    await getActionButton('qnh').tap();
    await getButton('altimeter.qnh.setFromGps').tap();
    await getButton('common.back').tap();
    await getActionButton('map').tap();
    await expect(page.getByText('Everything is ready')).toBeVisible({ timeout: 180_000 });
    await getButton('common.back').tap();
  });

  await test.step('record without a connection', async () => {
    await setConnected(app, false);
    await getButton('recording.record').tap();
    await getButton('recording.startRecording').tap();
    await expect(getButton('recording.stop')).toBeVisible();
    await app.advanceSimulation(600);
  });

  await test.step('resume after a kill, with the route', async () => {
    await app.restartApp();
    await getButton('recording.resume').tap();
    await expect(getButton('recording.stop')).toBeVisible();
    await app.advanceSimulation(300);
    await expect(routes.targetMeter).toHaveAccessibleName(/\d\skm/);
  });

  await test.step('land and save', async () => {
    await app.evaluateInPreview(({ simulation }) => simulation.startLanding());
    await app.advanceSimulation(900);
    await page.getByRole('alert').getByRole('button', { name: 'Stop' }).tap();
    await getDialogButton('common.save').tap();
    await expect(page.getByRole('group', { name: 'Airtime: 19 min' })).toBeVisible();
  });

  await test.step('replay', async () => {
    await getButton('flights.detail.play').tap();
    await expect(getButton('flights.player.pause')).toBeVisible();
    await getButton('common.close').tap();
  });

  await test.step('export', async () => {
    await getButton('common.export').tap();
    await page.getByRole('radio', { name: /IGC/ }).tap();
    const { content } = await downloadFileWith(getDialogButton('common.share'));
    const { points } = parseIgc(content.toString());
    expect(points.at(-1).t - points[0].t).toBe(1_799_000);
  });
});
