import { getButton } from '../e2e/support/flyActions';
import { XC_TRACER } from '../fixtures/bluetoothDevices';
import { test } from './support/fixtures';
import { fastForward, storeInventedAirspace } from './support/flightActions';

const CIRCLING_TIME_S = 130;
const WARNING_TIME_S = 400;

async function chooseMenuAction({ page, t }, name) {
  await getButton(page, t('fly.menu.title')).tap();
  await page
    .getByRole('dialog')
    .getByText(t(`fly.menu.${name}`))
    .tap();
}

async function pairAltimeter(app) {
  // Pairing ends with the first pressure, which arrives only when the simulation advances.
  await app.evaluateInPreview(({ services }, device) => {
    services.externalAltimeter.pairDevice(device);
  }, XC_TRACER);
}

test('the menu, ruler, rotation and touch lock', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ settings: { gestureHintDismissed: false, recordOnTakeoff: false } });
  await captureScreen('fly-hint-no-fix');
  await getButton(page, t('fly.hint.dismiss')).tap();

  await app.advanceSimulation(55);
  await captureScreen('fly-takeoff');
  await page
    .getByRole('alert')
    .getByRole('button', { name: t('recording.record') })
    .tap();

  await getButton(page, t('fly.menu.title')).tap();
  await page.getByText(t('fly.menu.ruler')).tap();
  await captureScreen('fly-ruler');
  await getButton(page, t('fly.closeRuler')).tap();

  const { x, y } = await getButton(page, t('fly.resetNorth')).boundingBox();
  await app.touch.holdFingers([{ x: x + 26, y: y + 26 }], { holdMillis: 0 });
  await app.touch.moveFingers([{ x, y: y + 150 }]);
  await captureScreen('fly-rotation');
  await app.touch.releaseFingers();

  await getButton(page, t('fly.menu.lockTouch')).tap();
  await captureScreen('fly-touch-lock');
});

test('the widget editor', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ sampleData: ['routes'] });
  await getButton(page, t('recording.record')).tap();
  await fastForward(app, CIRCLING_TIME_S);

  await chooseMenuAction({ page, t }, 'editLayout');
  await getButton(page, t('meters.names.vario')).tap();
  await captureScreen('fly-editor');

  await getButton(page, t('widgets.addMeter')).tap();
  await captureScreen('fly-picker');
  await getButton(page, t('meters.clock')).scrollIntoViewIfNeeded();
  await captureScreen('fly-picker-end');

  await getButton(page, t('meters.clock')).tap();
  await captureScreen('fly-editor-added');
});

test('several banners at once', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await storeInventedAirspace(app);
  await pairAltimeter(app);
  await getButton(page, t('recording.record')).tap();
  await fastForward(app, WARNING_TIME_S - 5);
  await app.evaluateInPreview(({ platform }) => platform.disk.setFull(true));
  await app.advanceSimulation(2);
  await app.evaluateInPreview(({ platform }) => platform.bluetooth.setState('off'));
  await app.setConditions({ hasSignal: false });
  await app.advanceSimulation(7);
  await captureScreen('fly-banners');

  await getButton(page, t('fly.moreNotices', { count: 2 }))
    .or(getButton(page, t('fly.moreNotices', { count: 1 })))
    .tap();
  await captureScreen('fly-notices');

  await app.evaluateInPreview(({ platform }) => platform.disk.setFull(false));
  await app.restartApp();
  await captureScreen('fly-interrupted');
});

test('location denied, and full screen', async ({ app, captureScreen }) => {
  await app.openApp({ access: { permission: 'denied' } });
  await captureScreen('fly-denied');

  await app.tapFlyControl('fly.fullscreen');
  await captureScreen('fly-fullscreen');
});

test('a bike ride without a map token', async ({ app, page, t, captureScreen }) => {
  await app.openApp({
    settings: { transport: 'bike', units: 'imperial' },
    conditions: { hasMapToken: false },
  });
  await getButton(page, t('recording.record')).tap();
  await app.advanceSimulation(45);
  await captureScreen('fly-ground-no-map');
});

test.describe('the smallest phone in landscape', { tag: '@fixed-size' }, () => {
  test.use({ viewport: { width: 568, height: 320 }, insets: {} });

  test('with banners', async ({ app, captureScreen }) => {
    await app.openApp({ sampleData: ['routes'], settings: { recordOnTakeoff: false } });
    await storeInventedAirspace(app);
    await app.advanceSimulation(55);
    await captureScreen('fly-smallest-takeoff');
    await fastForward(app, WARNING_TIME_S - 55);
    await captureScreen('fly-smallest-warning');
  });
});
