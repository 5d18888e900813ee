import appConfig from '../../app.json';
import { expect, test as appTest } from './support/fixtures';
import { SETTINGS_FIXTURES } from './support/settingsActions';

const test = appTest.extend(SETTINGS_FIXTURES);

test.describe('a language change', () => {
  test.beforeEach(async ({ app, page, more }) => {
    await app.openApp();
    await more.openScreen('settings.title');
    await page.getByRole('radio', { name: 'Русский' }).tap();
  });

  test('applies at once', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible();
  });

  test('applies to the screens behind', async ({ page }) => {
    await page.getByRole('button', { name: 'Назад' }).tap();

    await expect(page.getByRole('tab', { name: 'Маршруты' })).toBeVisible();
  });
});

test('every choice survives a restart', async ({ app, page, more }) => {
  await app.openApp();
  await more.openScreen('settings.title');

  for (const name of ['Rotate map', 'Keep screen on', 'Sunlight meters', 'Thermal page opens']) {
    await page.getByRole('switch', { name }).tap();
  }
  await page.getByRole('radio', { name: 'Imperial' }).tap();
  await page.getByRole('radio', { name: 'Magnetic' }).tap();
  await more.getRow('Transport').tap();
  await page.getByRole('radio', { name: 'Sailplane' }).tap();
  await app.restartApp();

  expect(await more.getSettings()).toMatchObject({
    autorotate: true,
    keepScreenOn: false,
    sunlightMeters: true,
    thermalZoom: false,
    units: 'imperial',
    compass: 'magnetic',
    transport: 'sailplane',
  });
});

test('the transport sheet offers ten types', async ({ app, page, more }) => {
  await app.openApp();

  await more.openScreen('settings.title', 'settings.transport');

  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(10);
});

test('nautical units reach the Fly screen', async ({ app, page, more }) => {
  await app.openApp();
  await app.advanceSimulation(40);
  await more.openScreen('settings.title');

  await page.getByRole('radio', { name: 'Nautical' }).tap();
  await more.returnToFly(1);

  await expect(page.getByRole('group', { name: /^Speed: \d+\skn/ })).toBeVisible();
});

test('About shows the version, the risk notice and the map credits', async ({
  app,
  page,
  more,
}) => {
  await app.openApp();

  await more.openScreen('settings.about.title', 'settings.about.mapSources');

  await expect(page.getByText(`Version ${appConfig.expo.version}`)).toBeVisible();
  await expect(page.getByText('You fly at your own risk')).toBeVisible();
  await expect(page.getByRole('dialog')).toContainText('© OpenStreetMap contributors');
  await expect(page.getByRole('dialog')).not.toContainText(/\{year\}|missing/);
});

test.describe('QNH at a 1,900 m launch on a 1028.6 hPa day', () => {
  async function openQnhScreen({ app, more }, options) {
    const simulator = { qnhHpa: 1028.6, noiseScale: 0 };
    await app.openApp({ scenario: 'standing', simulator, ...options });
    await app.advanceSimulation(2);
    await more.openScreen('settings.title', 'altimeter.qnh.title');
  }

  async function submitEntry(page, methodName, text) {
    await page.getByRole('radio', { name: methodName }).tap();
    await page.getByRole('textbox').fill(text);
    await page.getByRole('button', { name: 'Set QNH' }).tap();
  }

  test('one tap sets it from GPS and makes the altimeter barometric', async ({
    app,
    page,
    more,
  }) => {
    await openQnhScreen({ app, more });

    await page.getByRole('button', { name: 'Set from GPS' }).tap();
    await more.returnToFly(2);
    await app.advanceSimulation(1);

    const altimeter = page.getByRole('group', { name: /^Altitude: 1900\sm/ });
    await expect(altimeter).toContainText('BARO ALT');
  });

  test('a typed value may have a decimal comma', async ({ app, page, more }) => {
    await openQnhScreen({ app, more });

    await submitEntry(page, 'Type QNH', '1021,5');
    await more.getButton('common.back').tap();

    await expect(more.getRow('QNH')).toContainText(/1021\.5\shPa · set at/);
  });

  test('a value that disagrees with GPS is questioned', async ({ app, page, more }) => {
    await openQnhScreen({ app, more });

    await submitEntry(page, 'Type QNH', '1082');

    await expect(page.getByRole('dialog')).toContainText(/4\d\d\sm off the GPS altitude/);
  });

  test('it can be cleared', async ({ app, more }) => {
    await openQnhScreen({ app, more });
    await more.getButton('altimeter.qnh.setFromGps').tap();

    await more.getRow('Clear QNH').tap();

    expect(await more.getSettings()).toMatchObject({ qnhHpa: 1013.25, qnhSetAt: null });
  });

  test('a known elevation is in the user’s units', async ({ app, page, more }) => {
    await openQnhScreen({ app, more }, { settings: { units: 'imperial' } });

    await submitEntry(page, 'Elevation', '6234');

    await expect(page.getByText(/QNH set to 1028\.6\shPa/)).toBeVisible();
  });

  for (const [methodName, text, expectedError] of [
    ['Type QNH', '102', /QNH must be between 860 and 1090\shPa/],
    ['Elevation', '6234', /does not fit the air pressure/],
  ]) {
    test(`${methodName} ${text} gets an inline error and changes nothing`, async ({
      app,
      page,
      more,
    }) => {
      await openQnhScreen({ app, more });

      await submitEntry(page, methodName, text);

      await expect(page.getByRole('alert')).toHaveText(expectedError);
      expect(await more.getSettings()).toMatchObject({ qnhHpa: 1013.25, qnhSetAt: null });
    });
  }

  test('leaving with a typed value asks first', async ({ app, page, more }) => {
    await openQnhScreen({ app, more });
    await page.getByRole('radio', { name: 'Type QNH' }).tap();
    await page.getByRole('textbox').fill('1021');

    await more.getButton('common.back').tap();

    await expect(page.getByRole('dialog', { name: 'Discard changes?' })).toBeVisible();
  });

  for (const [conditions, expectedTitle] of [
    [{ hasBarometer: false }, 'No air pressure reading'],
    [{ hasSignal: false }, 'No GPS altitude yet'],
  ]) {
    test(`"${expectedTitle}" replaces Set from GPS`, async ({ app, page, more }) => {
      await openQnhScreen({ app, more }, { conditions });

      await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
      await expect(page.getByRole('button', { name: 'Set from GPS' })).toBeHidden();
    });
  }
});
