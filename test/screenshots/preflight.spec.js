import { SETTINGS_FIXTURES } from '../e2e/support/settingsActions';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { expect, test as screenshotTest } from './support/fixtures';

const test = screenshotTest.extend(SETTINGS_FIXTURES);

const LAUNCH_OPTIONS = { scenario: 'standing', access: { hasBackgroundPermission: true } };

test('preflight check of a route', async ({ app, more, captureScreen }) => {
  await app.openApp({ ...LAUNCH_OPTIONS, sampleData: ['routes', 'airspace'] });
  await more.pairAltimeter();
  await more.openScreen('preflight.title');
  await expect(more.getCheck('map', 'problem')).toBeVisible();
  await captureScreen('preflight-route');
});

test('preflight check from download to ready', async ({ app, more, captureScreen }) => {
  test.slow();
  await app.openApp({
    ...LAUNCH_OPTIONS,
    sampleData: ['airspace'],
    settings: { qnhSetAt: TEST_START_TIME },
  });
  await app.advanceSimulation(2);
  await more.openScreen('preflight.title');
  await more.getButton('preflight.actions.downloadMap').tap();
  await expect(more.getCheck('map', 'pending')).toBeVisible();
  await app.advanceSimulation(1);
  await captureScreen('preflight-downloading');

  await expect(more.getHeading('preflight.allReady')).toBeVisible({ timeout: 90_000 });
  await captureScreen('preflight-ready');
});

test('preflight check far from the route', async ({ app, more, captureScreen }) => {
  await app.openApp({
    ...LAUNCH_OPTIONS,
    sampleData: ['airspace'],
    settings: { qnhHpa: 1052, qnhSetAt: TEST_START_TIME },
  });
  await app.advanceSimulation(2);
  await app.evaluateInPreview(
    async ({ platform, services: { routeGuidance, routeRepository } }) => {
      const points = [48.8, 48.9].map((lat) => ({ name: 'Jura', lat, lon: 11.4 }));
      await routeGuidance.activateRoute(
        await routeRepository.createRoute({ name: 'Altmühl', points }),
      );
      platform.battery.setStatus({ levelPercent: 31, isCharging: false });
    },
  );
  await more.openScreen('preflight.title');
  await expect(more.getCheck('routeMap', 'problem')).toBeVisible();
  await captureScreen('preflight-distant-route');
  await more.getCheck('landingFields', 'note').scrollIntoViewIfNeeded();
  await captureScreen('preflight-notes');
});

test('preflight check with faults', async ({ app, more, captureScreen }) => {
  await app.openApp({ scenario: 'standing', access: { permission: 'undetermined' } });
  await app.evaluateInPreview(({ platform }) => {
    platform.disk.setFreeBytes(80 * 1024 * 1024);
    return platform.network.setConnected(false);
  });
  await more.openScreen('preflight.title');
  await captureScreen('preflight-no-position');

  await more.getCheck('gps', 'problem').getByRole('button').tap();
  await more.pairAltimeter();
  await more.controlBluetooth('setState', 'off');
  await expect(more.getCheck('map', 'problem')).toBeVisible();
  await captureScreen('preflight-offline');
});
