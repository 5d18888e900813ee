import { CIRCLE, GLIDE, simulateManeuvers } from '../simulator/simulateManeuvers';
import { test as appTest, expect } from './support/fixtures';
import { getMeter } from './support/flyActions';
import { LOGBOOK_FIXTURES } from './support/logbookActions';

const test = appTest.extend(LOGBOOK_FIXTURES);

test.describe('the wind meter', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ settings: { thermalZoom: false } });
    await app.advanceSimulation(130);
  });

  test('shows the simulated wind', async ({ page }) => {
    await expect(getMeter(page, 'Wind')).toHaveAccessibleName(/^Wind: 11\skm\/h from 250°/);
  });

  test('shows no wind once the GPS signal is lost', async ({ app, page }) => {
    await app.setConditions({ hasSignal: false });
    await app.advanceSimulation(7);

    await expect(getMeter(page, 'Wind')).toHaveAccessibleName('Wind: —');
  });
});

/** Runs in the page. The player plays as soon as it opens, so polling can miss its first position. */
function recordFirstSliderValue() {
  const observer = new MutationObserver(() => {
    const slider = document.querySelector('[role="slider"][aria-label="Flight time"]');
    window.firstSliderValue ??= slider?.getAttribute('aria-valuenow');
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

test.describe('a 6 km flight with a thermal after 5 minutes', () => {
  test.beforeEach(async ({ app, logbook }) => {
    const points = simulateManeuvers([
      [GLIDE, 300],
      [CIRCLE, 120],
      [GLIDE, 300],
    ]);
    await app.openApp();
    await logbook.storeFlight({ name: 'Northbound', points });
    await logbook.openFlight('Northbound');
  });

  test('explains its score', async ({ page }) => {
    // Three turnpoints on the circle of radius r = 32 m add 3√3 r = 166 m.
    await page.getByRole('button', { name: 'Free flight · 6.2 pts (estimate)' }).tap();

    await expect(page.getByRole('group', { name: 'Per km: 1.0 pts' })).toBeVisible();
  });

  test('has its course on the map', async ({ app }) => {
    await expect
      .poll(() => app.evaluateInPreview(({ map }) => map?.getLayersOrder() ?? []))
      .toContain('score-legs');
  });

  test('opens the player at the thermal', async ({ page }) => {
    await page.getByRole('button', { name: /^Thermals/ }).tap();
    await page.evaluate(recordFirstSliderValue);

    await page.getByRole('button', { name: /\+240\sm · 2\smin/ }).tap();

    // The track's first point is 1 s into the 300 s glide.
    await expect.poll(() => page.evaluate(() => window.firstSliderValue)).toBe('299');
  });
});
