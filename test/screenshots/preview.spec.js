import { expect, test } from './support/fixtures';

test('the app during a simulated flight', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await app.advanceSimulation(120);

  await expect(page.getByRole('tab', { name: t('app.tabs.More') })).toBeVisible();
  await captureScreen('preview-flight');
});
