import { SAMPLE_AIRSPACE_FILE } from '../../dev/sampleData/sampleAirspace';
import { expect, test as appTest } from './support/fixtures';
import { downloadRegion, setConnected } from './support/regions';
import { SETTINGS_FIXTURES } from './support/settingsActions';

const test = appTest.extend(SETTINGS_FIXTURES);

async function openPreflight({ app, more }, options) {
  await app.openApp({ scenario: 'standing', ...options });
  await app.advanceSimulation(2);
  await more.openScreen('preflight.title');
}

function tapActionButton(more, checkId) {
  return more.getCheck(checkId, 'problem').getByRole('button').tap();
}

test('one tap saves the missing map and terrain', async ({ app, more }) => {
  test.slow();
  await openPreflight({ app, more });

  await tapActionButton(more, 'map');

  await expect(more.getCheck('map', 'ready')).toBeVisible({ timeout: 90_000 });
});

test('importing airspace resolves its problem', async ({ app, page, more }) => {
  await openPreflight({ app, more });
  const { fileName: name, text } = SAMPLE_AIRSPACE_FILE;

  const chooserEvent = page.waitForEvent('filechooser');
  await tapActionButton(more, 'airspace');
  await (await chooserEvent).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

  await expect(page.getByText('Covers this area · added today')).toBeVisible();
});

test('setting QNH resolves its problem', async ({ app, page, more }) => {
  await openPreflight({ app, more });
  await page.getByText('4 things to fix before launch').waitFor();

  await tapActionButton(more, 'qnh');
  await more.getButton('altimeter.qnh.setFromGps').tap();
  await more.getButton('common.back').tap();

  await expect(more.getCheck('qnh', 'ready')).toBeVisible();
  await expect(page.getByText('3 things to fix before launch')).toBeVisible();
});

test('GPS is ready only after the permission and a fix', async ({ app, more }) => {
  await openPreflight({ app, more }, { access: { permission: 'undetermined' } });

  await tapActionButton(more, 'gps');
  await more.getCheck('gps', 'pending').waitFor();
  await app.advanceSimulation(2);

  await expect(more.getCheck('gps', 'ready')).toBeVisible();
});

test('allowing background location resolves its problem', async ({ app, more }) => {
  await openPreflight({ app, more });

  await tapActionButton(more, 'background');

  await expect(more.getCheck('background', 'ready')).toBeVisible();
});

test('refused background location leads to the system settings', async ({ app, more }) => {
  await openPreflight({ app, more });
  await app.evaluateInPreview(({ platform }) =>
    platform.location.setPromptAnswers({ background: 'denied' }),
  );

  await tapActionButton(more, 'background');
  await more.getButton('settings.title').tap();

  await expect.poll(more.getSystemSettingsOpenCount).toBe(1);
});

test('pairing a vario resolves a missing barometer', async ({ app, more }) => {
  await openPreflight({ app, more }, { conditions: { hasBarometer: false } });

  await more.getCheck('barometer', 'note').getByRole('button').tap();
  await more.getButton('altimeter.search').tap();
  await more.getRow('XC Tracer').tap();
  await app.advanceSimulation(2);
  await more.getButton('common.back').tap();

  await expect(more.getCheck('externalAltimeter', 'ready')).toContainText('battery 87%');
});

test('low storage leads to the saved maps', async ({ app, page, more }) => {
  await app.openApp({ scenario: 'standing' });
  await downloadRegion(app, { maxZoom: 9 });
  await app.evaluateInPreview(({ platform }) => platform.disk.setFreeBytes(50_000_000));
  await more.openScreen('preflight.title');

  await tapActionButton(more, 'storage');

  await expect(page.getByText('Seegrube', { exact: true })).toBeVisible();
});

test('without a network the map can be imported instead of saved', async ({ app, more }) => {
  await openPreflight({ app, more });

  await setConnected(app, false);

  await expect(more.getCheck('map', 'problem').getByRole('button')).toHaveText('Import');
});

test('without a position or a route, map and airspace are not confirmed', async ({ app, more }) => {
  await openPreflight(
    { app, more },
    { conditions: { hasSignal: false }, sampleData: ['airspace'] },
  );

  await expect(more.getCheck('map', 'pending')).toBeVisible();
  await expect(more.getCheck('airspace', 'pending')).toBeVisible();
});

test('a distant route is pointed out, and checked besides the position', async ({
  app,
  page,
  more,
}) => {
  await openPreflight({ app, more }, { sampleData: ['airspace'] });
  await more.getCheck('airspace', 'ready').waitFor();

  await app.evaluateInPreview(async ({ services: { routeGuidance, routeRepository } }) => {
    const points = [
      { name: 'Billing', lat: 32.06, lon: 76.74 },
      { name: 'Bir', lat: 32.04, lon: 76.71 },
    ];
    await routeGuidance.activateRoute(
      await routeRepository.createRoute({ name: 'Himalaya', points }),
    );
  });

  await expect(page.getByText(/^Himalaya is [\d,]+\skm from here$/)).toBeVisible();
  await expect(more.getCheck('routeAirspace', 'problem')).toBeVisible();
});
