import { SETTINGS_FIXTURES } from '../e2e/support/settingsActions';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { BLUEFLY, HEART_RATE_MONITOR, XC_TRACER } from '../fixtures/bluetoothDevices';
import { expect, test as screenshotTest } from './support/fixtures';

const test = screenshotTest.extend(SETTINGS_FIXTURES);

test('More and Settings', async ({ app, page, t, more, captureScreen }) => {
  await app.openApp({ settings: { qnhHpa: 1028.6, qnhSetAt: TEST_START_TIME } });
  await more.pairAltimeter();
  await more.openScreen();
  await captureScreen('more');

  await more.openScreen('settings.title');
  await captureScreen('settings');

  await more.getRow(t('settings.transport')).tap();
  await captureScreen('settings-transport');
  await more.getButton('common.close').tap();

  await page
    .getByRole('switch', { name: t('settings.keepScreenOn') })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen('settings-fly');

  await more.getOption('settings.language.en').evaluate((element) => element.scrollIntoView());
  await captureScreen('settings-end');
});

test('About', async ({ app, t, more, captureScreen }) => {
  await app.openApp();
  await more.openScreen('settings.about.title');
  await captureScreen('about');

  await more.getRow(t('settings.about.mapSources')).tap();
  await captureScreen('about-map-sources');
  await more.getButton('common.close').tap();

  await more.getRow(t('settings.about.terrain')).tap();
  await captureScreen('about-terrain');
  await more.getButton('common.close').tap();

  await more.getRow(t('settings.about.libraries')).tap();
  await captureScreen('about-libraries');
  await more.getButton('common.close').tap();
  await captureScreen('about-credits');
});

test('QNH', async ({ app, page, more, captureScreen }) => {
  await app.openApp({ scenario: 'standing', simulator: { qnhHpa: 1028.6 } });
  await more.openScreen('settings.title', 'altimeter.qnh.title');
  await captureScreen('qnh-no-barometer');

  await app.setConditions({ hasSignal: false });
  await app.advanceSimulation(2);
  await captureScreen('qnh-no-fix');

  await app.setConditions({ hasSignal: true });
  await app.advanceSimulation(2);
  await captureScreen('qnh-gps');

  await more.getOption('altimeter.qnh.methods.qnh').tap();
  await page.getByRole('textbox').fill('102');
  await more.getButton('altimeter.qnh.set').tap();
  await captureScreen('qnh-error');

  await page.getByRole('textbox').fill('1052');
  await more.getButton('altimeter.qnh.set').tap();
  await captureScreen('qnh-discrepancy');
  await more.getButton('altimeter.qnh.discrepancy.correct').tap();

  await more.getOption('altimeter.qnh.methods.elevation').tap();
  await page.getByRole('textbox').fill('1900');
  await more.getButton('altimeter.qnh.set').tap();
  await app.advanceSimulation(1);
  await captureScreen('qnh-set');
});

test('pairing after calibration', async ({ app, more, captureScreen }) => {
  await app.openApp({
    scenario: 'standing',
    settings: { qnhHpa: 1028.6, qnhSetAt: TEST_START_TIME },
  });
  await more.openScreen('settings.title', 'altimeter.title');
  await more.pairAltimeter();
  await expect(more.getHeading('altimeter.recalibration.title')).toBeVisible();
  await captureScreen('altimeter-recalibration');
});

test('altimeter search', async ({ app, more, captureScreen }) => {
  await app.openApp({ scenario: 'standing', hasBluetoothDevices: false });
  await more.openScreen('settings.title', 'altimeter.title');
  await captureScreen('altimeter-unpaired');

  await more.getButton('altimeter.search').tap();
  await expect(more.getHeading('altimeter.chooseTitle')).toBeVisible();
  await app.advanceSimulation(13);
  await captureScreen('altimeter-nothing-found');

  for (const state of ['off', 'unsupported', 'denied']) {
    await more.controlBluetooth('setState', state);
    await captureScreen(`altimeter-bluetooth-${state}`);
  }
  await more.controlBluetooth('setScanProblem', 'locationOff');
  await more.controlBluetooth('setState', 'on');
  await captureScreen('altimeter-location-off');

  await more.controlBluetooth('setScanProblem', 'scanFailed');
  await more.getButton('common.retry').tap();
  await captureScreen('altimeter-scan-failed');
});

test('altimeter pairing', async ({ app, t, more, captureScreen }) => {
  await app.openApp();
  await app.advanceSimulation(70);
  await more.openScreen('settings.title', 'altimeter.title');
  await more.getButton('altimeter.search').tap();
  await expect(more.getRow(BLUEFLY.name)).toBeVisible();
  await captureScreen('altimeter-searching');

  await more.getRow(HEART_RATE_MONITOR.name).tap();
  await captureScreen('altimeter-unsupported-device');

  await more.getRow(XC_TRACER.name).tap();
  await captureScreen('altimeter-pairing');

  await app.advanceSimulation(4);
  await captureScreen('altimeter-connected');

  await more.controlBluetooth('removeDevice', XC_TRACER.id);
  await app.evaluateInPreview(({ services }) => services.messages.dismissMessage());
  await captureScreen('altimeter-disconnected');

  await more.controlBluetooth('setState', 'off');
  await captureScreen('altimeter-paired-bluetooth-off');

  await more.getRow(t('altimeter.forget')).tap();
  await captureScreen('altimeter-forget');
});
