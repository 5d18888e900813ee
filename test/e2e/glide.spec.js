import { expect, test } from './support/fixtures';
import { getButton, getMeter } from './support/flyActions';
import { goBehindTerrain, waitForReach } from './support/glideActions';
import { downloadRegion } from './support/regions';

test('a ridge in the way is marked on the map and in the meter', async ({ app, page }) => {
  await app.openApp({ scenario: 'standing' });
  await downloadRegion(app);
  await waitForReach(app);

  await goBehindTerrain(app, 'blocked');

  await expect(page.getByRole('img', { name: 'Ridge in the way' })).toBeVisible();
  await expect(getMeter(page, 'Target')).toHaveAccessibleName(/Ridge · climb \d+ m/);
});

test("the arrival height uses the pilot's own glider", async ({ app, page }) => {
  await app.openApp({ scenario: 'standing', simulator: { noiseScale: 0 } });
  await app.evaluateInPreview(({ services }) =>
    services.goTo.setDestination({ name: 'Hötting', lat: 47.278, lon: 11.377, altM: 700 }),
  );
  await app.openTab('More');
  await page.getByRole('button', { name: 'Gliders' }).tap();

  await getButton(page, 'Add glider').tap();
  await page.getByLabel('Name', { exact: true }).fill('Speedy');
  await page.getByRole('radio', { name: 'Mini wing' }).tap();
  await getButton(page, 'Save').tap();
  await getButton(page, 'Edit Speedy').waitFor();
  await getButton(page, 'Back').tap();
  await app.openTab('Fly');
  await app.advanceSimulation(2);

  // 1,200 m above a target 3 km away, at 6:1 with a margin of 12%.
  await expect(getMeter(page, 'Target')).toHaveAccessibleName(/Unchecked \+6[34]0 m/);
});
