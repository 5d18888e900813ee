import { calculateDestination } from '../../src/domain/geo/sphere';
import { getButton } from '../e2e/support/flyActions';
import { goBehindTerrain, SECOND_GLIDE_TIME_S, waitForReach } from '../e2e/support/glideActions';
import { storeFields } from '../e2e/support/xcActions';
import { expect, test } from './support/fixtures';
import { fastForward, updateSettings } from './support/flightActions';

test('the glide computer and the landing fields', async ({ app, page, t, captureScreen }) => {
  test.slow();
  await app.openApp({ hasStartingScene: true });
  await waitForReach(app);
  await captureScreen('glide-launch');

  await fastForward(app, 400);
  await captureScreen('glide-wind-profile');

  await fastForward(app, SECOND_GLIDE_TIME_S - 400);
  await waitForReach(app);
  await captureScreen('glide-reach');

  await page.getByRole('group', { name: t('landingFields.meter.name') }).tap();
  await captureScreen('landing-fields-list');
  await getButton(page, t('common.close')).tap();

  await goBehindTerrain(app, 'blocked');
  await captureScreen('glide-blocked');

  await updateSettings(app, { sunlightMeters: true });
  await goBehindTerrain(app, 'detour');
  await captureScreen('glide-detour-sunlight');
});

test('the glide computer without terrain', async ({ app, captureScreen }) => {
  await app.openApp();
  await app.evaluateInPreview(({ services }) =>
    services.goTo.setDestination({ name: 'Hötting', lat: 47.278, lon: 11.382, altM: 700 }),
  );
  await app.advanceSimulation(40);
  await captureScreen('glide-unchecked');
});

test('a balloon has no glide computer', async ({ app, captureScreen }) => {
  await app.openApp({ settings: { transport: 'balloon' } });
  await app.advanceSimulation(40);
  await captureScreen('glide-balloon');
});

test('the last exit', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ sampleData: ['maps'] });
  await fastForward(app, SECOND_GLIDE_TIME_S);
  const { fix, courseDeg } = await app.evaluateInPreview(
    ({ services }) => services.live.store.getState().flightState,
  );
  // Behind the pilot and so high that it is only just in reach, whatever the terrain.
  const position = calculateDestination(fix, courseDeg + 180, 1200);
  await storeFields(app, [{ name: 'Summit meadow', ...position, altM: fix.gpsAltM - 420 }]);
  await expect(async () => {
    await app.advanceSimulation(5);
    expect(await getButton(page, t('glide.lastExit.goTo')).isVisible()).toBe(true);
  }).toPass({ intervals: [0], timeout: 30_000 });
  await captureScreen('glide-last-exit');
});

test('the gliders', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'standing' });
  await app.openTab('More');
  await page.getByRole('button', { name: t('glide.gliders.title') }).tap();
  await captureScreen('gliders-default');

  await getButton(page, t('glide.gliders.add')).tap();
  await captureScreen('gliders-new');

  await page.getByRole('radio', { name: t('glide.gliders.custom') }).tap();
  await page.getByLabel(t('glide.gliders.glideRatio'), { exact: true }).fill('95');
  await getButton(page, t('common.save')).tap();
  await page.getByText(t('glide.gliders.figuresHint')).scrollIntoViewIfNeeded();
  await captureScreen('gliders-errors');

  await page.getByLabel(t('glide.gliders.glideRatio'), { exact: true }).fill('9,4');
  await page.getByLabel(t('common.name'), { exact: true }).fill('Skylark 4 Light');
  await getButton(page, t('common.save')).tap();
  const editButton = getButton(page, t('glide.gliders.edit', { name: 'Skylark 4 Light' }));
  await editButton.waitFor();
  await captureScreen('gliders-list');

  await editButton.tap();
  await getButton(page, t('glide.gliders.delete')).tap();
  await captureScreen('gliders-delete');

  await getButton(page, t('common.delete')).tap();
  await getButton(page, t('glide.gliders.add')).waitFor();
  await updateSettings(app, { transport: 'balloon' });
  await captureScreen('gliders-not-gliding');
});
