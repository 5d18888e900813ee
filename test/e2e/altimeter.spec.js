import { TEST_START_TIME } from '../fakes/createFakeClock';
import { XC_TRACER } from '../fixtures/bluetoothDevices';
import { expect, test as appTest } from './support/fixtures';
import { SETTINGS_FIXTURES } from './support/settingsActions';

const test = appTest.extend(SETTINGS_FIXTURES);

// The launch is at about 1,900 m. The preview's varios read 1.5 hPa less, which is 15 m higher.
const LAUNCH_OPTIONS = { scenario: 'standing', simulator: { noiseScale: 0 } };

async function searchDevices(more) {
  await more.openScreen('settings.title', 'altimeter.title');
  await more.getButton('altimeter.search').tap();
}

for (const deviceName of ['XC Tracer', 'BlueFly-4102']) {
  test(`pairing ${deviceName} shows its live pressure`, async ({ app, page, more }) => {
    await app.openApp(LAUNCH_OPTIONS);
    await searchDevices(more);

    await more.getRow(deviceName).tap();
    const { altitudeM } = await app.advanceSimulation(2);

    const expectedHpa = 1013.25 * (1 - altitudeM / 44330) ** (1 / 0.1903) - 1.5;
    await expect(page.getByText(`${deviceName} is paired`)).toBeVisible();
    await expect(page.getByRole('group', { name: `${expectedHpa.toFixed(2)} hPa` })).toBeVisible();
  });
}

test.describe('after the vario has left the range, the Fly screen', () => {
  test.beforeEach(async ({ app, more }) => {
    await app.openApp({ ...LAUNCH_OPTIONS, settings: { qnhSetAt: TEST_START_TIME } });
    await more.pairAltimeter();
    await more.controlBluetooth('removeDevice', XC_TRACER.id);
  });

  test('falls back to the phone', async ({ page }) => {
    await expect(page.getByLabel('External altimeter disconnected')).toBeVisible();
    await expect(page.getByRole('group', { name: /^Altitude: 1900\sm/ })).toBeVisible();
  });

  test('uses the vario again when it returns', async ({ app, page, more }) => {
    await more.controlBluetooth('addDevice', XC_TRACER);
    await app.advanceSimulation(5);

    await expect(page.getByLabel('External altimeter connected')).toBeVisible();
    await expect(page.getByRole('group', { name: /^Altitude: 1915\sm/ })).toBeVisible();
  });
});

test('a paired vario reconnects after a restart', async ({ app, more }) => {
  await app.openApp(LAUNCH_OPTIONS);
  await more.pairAltimeter();

  await app.restartApp();
  await app.advanceSimulation(2);
  await more.openScreen('settings.title');

  await expect(more.getRow('External altimeter')).toContainText(/XC Tracer.*Connected/);
});

test('Forget asks first, then disconnects', async ({ app, more }) => {
  await app.openApp(LAUNCH_OPTIONS);
  await more.pairAltimeter();

  await more.openScreen('settings.title', 'altimeter.title', 'altimeter.forget');
  await more.getButton('altimeter.forgetConfirm').tap();

  await expect(more.getButton('altimeter.search')).toBeVisible();
  expect((await more.controlBluetooth('inspectRadio')).connectedIds).toEqual([]);
});

test('an unsupported device says so in its row', async ({ app, more }) => {
  await app.openApp(LAUNCH_OPTIONS);
  await searchDevices(more);

  await more.getRow('Heart rate H10').tap();

  await expect(more.getRow('Heart rate H10')).toContainText('not a vario that Ridgewing can read');
});

test('a search without results ends with advice', async ({ app, more }) => {
  await app.openApp({ ...LAUNCH_OPTIONS, hasBluetoothDevices: false });
  await searchDevices(more);

  await app.advanceSimulation(13);

  await expect(more.getHeading('altimeter.nothingFoundTitle')).toBeVisible();
});

test('the search starts when Bluetooth is switched on', async ({ app, more }) => {
  await app.openApp(LAUNCH_OPTIONS);
  await more.controlBluetooth('setState', 'off');
  await searchDevices(more);
  await more.getHeading('altimeter.problems.off.title').waitFor();

  await more.controlBluetooth('setState', 'on');

  await expect(more.getRow('XC Tracer')).toBeVisible();
});

test('a denied permission leads to the system settings', async ({ app, more }) => {
  await app.openApp(LAUNCH_OPTIONS);
  await more.controlBluetooth('setScanProblem', 'denied');
  await searchDevices(more);

  await more.getButton('common.openSettings').tap();

  await expect.poll(more.getSystemSettingsOpenCount).toBe(1);
});

test('leaving the screen stops the search', async ({ app, more }) => {
  await app.openApp(LAUNCH_OPTIONS);
  await searchDevices(more);
  await more.getRow('XC Tracer').waitFor();

  await more.getButton('common.back').tap();

  await expect
    .poll(() => more.controlBluetooth('inspectRadio'))
    .toMatchObject({ isScanning: false });
});
