import { expect, test } from './support/fixtures';

const AIRBORNE_TIME_S = 40;

test('Go to in the list of landing fields makes that field the target', async ({ app, page }) => {
  await app.openApp({ hasStartingScene: true });
  await app.advanceSimulation(AIRBORNE_TIME_S);
  await page.getByRole('group', { name: 'Best landing' }).tap();
  const goToButton = page.getByRole('button', { name: /^Go to / }).first();
  const fieldName = (await goToButton.getAttribute('aria-label')).replace('Go to ', '');

  await goToButton.tap();

  await expect(page.getByRole('group', { name: `Target: ${fieldName}` })).toBeVisible();
});
