import { getButton } from '../e2e/support/flyActions';
import { expect, test } from './support/fixtures';
import { fastForward, storeInventedAirspace, updateSettings } from './support/flightActions';

const CIRCLING_TIME_S = 130;
const WARNING_TIME_S = 400;
const GLIDING_TIME_S = 560;

// In the sample flight.
const REPLAY_CIRCLING_TIME_S = 1480;
const REPLAY_GLIDING_TIME_S = 3490;

function choosePage({ page, t }, id) {
  return page.getByRole('radio', { name: t(`widgets.pages.names.${id}`), exact: true }).tap();
}

async function chooseMenuAction({ page, t }, labelKey) {
  await getButton(page, t('fly.menu.title')).tap();
  await getButton(page.getByRole('dialog'), t(labelKey)).tap();
}

async function captureInBothThemes({ app, captureScreen }, name) {
  await captureScreen(name);
  await updateSettings(app, { sunlightMeters: true });
  await captureScreen(`${name}-sunlight`);
  await updateSettings(app, { sunlightMeters: false });
}

async function startRecording(app, options) {
  await app.openApp(options);
  await app.evaluateInPreview(({ services }) => services.recorder.startRecording());
}

test('the pages in the air', async ({ app, page, t, captureScreen }) => {
  await startRecording(app, { sampleData: ['maps', 'routes', 'bookmarks'] });
  await storeInventedAirspace(app);
  await fastForward(app, CIRCLING_TIME_S);
  await captureInBothThemes({ app, captureScreen }, 'cockpit-thermal');

  await fastForward(app, WARNING_TIME_S - CIRCLING_TIME_S);
  await captureScreen('cockpit-thermal-warning');

  await fastForward(app, GLIDING_TIME_S - WARNING_TIME_S);
  await captureInBothThemes({ app, captureScreen }, 'cockpit-glide');

  const sideView = page.getByRole('group', { name: new RegExp(`^${t('sideView.label')}`) });
  await sideView.tap();
  await captureScreen('cockpit-glide-folded');

  await choosePage({ page, t }, 'thermal');
  await captureScreen('cockpit-thermal-idle');

  await choosePage({ page, t }, 'xc');
  await captureInBothThemes({ app, captureScreen }, 'cockpit-xc');

  await getButton(page, t('fly.menu.title')).tap();
  await captureScreen('cockpit-menu');
  await getButton(page.getByRole('dialog'), t('thermals.title')).tap();
  await captureScreen('cockpit-thermal-list');
});

test('a tall banner on the Thermal page', async ({ app, captureScreen }) => {
  await startRecording(app, { settings: { recordOnTakeoff: false } });
  await fastForward(app, CIRCLING_TIME_S);
  await app.restartApp();
  await app.advanceSimulation(60);
  await captureScreen('cockpit-thermal-tall-banner');
});

test('the pages on the ground', async ({ app, page, t, captureScreen }) => {
  await startRecording(app, { scenario: 'walking', sampleData: ['maps'] });
  await app.advanceSimulation(5);
  await captureScreen('cockpit-ground');

  await fastForward(app, 900);
  await captureScreen('cockpit-hike');

  await getButton(page, t('fly.menu.title')).tap();
  await captureScreen('cockpit-ground-menu');
  await getButton(page, t('common.close')).tap();

  await chooseMenuAction({ page, t }, 'fly.menu.editLayout');
  await captureScreen('cockpit-editor');
  await getButton(page, t('widgets.pages.title')).tap();
  await captureScreen('cockpit-page-list');
});

test('the personal thermal map', async ({ app, page, t, captureScreen }) => {
  await app.openApp({
    scenario: 'standing',
    sampleData: ['maps', 'flights'],
    settings: { thermalMap: true },
  });
  await app.advanceSimulation(10);
  await getButton(page, t('fly.zoomOut')).tap();
  await expect
    .poll(() => app.evaluateInPreview(({ map }) => map.querySourceFeatures('thermal-spots').length))
    .toBeGreaterThan(0);
  await captureScreen('cockpit-thermal-map');

  await chooseMenuAction({ page, t }, 'thermals.title');
  await captureScreen('cockpit-thermal-list-empty');
});

test('the pages on the sample flight', async ({ app, page, t, captureScreen }) => {
  test.skip(!process.env.SAMPLE_DATA_DIRECTORY, 'Needs the real map and flight');
  test.slow();
  await startRecording(app, {
    scenario: 'replay',
    sampleData: ['maps', 'routes', 'bookmarks', 'flights'],
    settings: { thermalMap: true },
  });
  await fastForward(app, REPLAY_CIRCLING_TIME_S);
  await captureScreen('cockpit-sample-thermal');

  await fastForward(app, REPLAY_GLIDING_TIME_S - REPLAY_CIRCLING_TIME_S);
  await captureScreen('cockpit-sample-glide');

  await choosePage({ page, t }, 'xc');
  await captureScreen('cockpit-sample-xc');
});
