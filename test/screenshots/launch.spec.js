import { expect, test } from './support/fixtures';

test('risk notice', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ isFirstLaunch: true });

  await expect(page.getByText(t('welcome.riskTitle'))).toBeVisible();
  await captureScreen('launch-welcome');
});

test('startup failure', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ conditions: { hasStartupFailure: true } });

  await expect(page.getByText(t('app.startupFailedTitle'))).toBeVisible();
  await captureScreen('launch-failure');
});

test('damaged settings', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ isFirstLaunch: true, storedItems: { settings: '{"version' } });

  await expect(page.getByText(t('app.settingsDamaged'))).toBeVisible();
  await captureScreen('launch-damaged-settings');
});
