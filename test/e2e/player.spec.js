import { calculateDistance } from '../../src/domain/geo/sphere';
import { simulateFlight } from '../simulator/simulateFlight';
import { test as appTest, expect } from './support/fixtures';
import { LOGBOOK_FIXTURES } from './support/logbookActions';

const test = appTest.extend(LOGBOOK_FIXTURES);

// The simulated glider circles from 50 s to 400 s, and glides until 738 s, in a wind of 11 km/h.
const { points } = simulateFlight({ durationS: 1000 });

async function openPausedAt({ app, logbook }, sliderFraction) {
  await logbook.getButton('flights.detail.play').tap();
  await logbook.getButton('flights.player.pause').tap();
  await logbook.dragSlider(logbook.timeSlider, 0.2, sliderFraction);
  await app.waitForMap();
}

test.beforeEach(async ({ app, logbook }) => {
  await app.openApp();
  await logbook.storeFlight({ name: 'Seegrube', points });
  await logbook.openFlight('Seegrube');
});

test('the meters and the arrow show the point at the slider', async ({ app, page, logbook }) => {
  await openPausedAt({ app, logbook }, 0.7);

  const point = points[await logbook.getSliderValue(logbook.timeSlider)];
  const altitude = new RegExp(`^Altitude: ${Math.round(point.gpsAltM)}\\sm`);
  const speed = new RegExp(`^Speed: ${Math.round(point.speedMs * 3.6)}\\skm/h`);
  await expect(page.getByRole('group', { name: altitude })).toBeVisible();
  await expect(page.getByRole('group', { name: speed })).toBeVisible();
  expect(calculateDistance(await logbook.getMarkerPosition('position'), point)).toBeLessThan(20);
});

test('wind and glide ratio are known right after a seek', async ({ app, page, logbook }) => {
  await openPausedAt({ app, logbook }, 0.7);

  await expect(page.getByRole('group', { name: /^Wind: 1[012]\skm\/h/ })).toBeVisible();
  await expect(page.getByRole('group', { name: /^Glide: \d/ })).toBeVisible();
});

test('at 64× it plays to the end and offers to play again', async ({ app, page, logbook }) => {
  await openPausedAt({ app, logbook }, 0.8);

  await page.getByRole('radio', { name: '64×' }).tap();
  await logbook.getButton('flights.player.play').tap();

  await expect(logbook.getButton('flights.player.replay')).toBeVisible();
  await expect(page.getByText('0:16:39 of 0:16:39')).toBeVisible();
});

test('a thermal opens the player at its start', async ({ page, logbook }) => {
  await page.getByRole('button', { name: 'Thermals' }).tap();

  await page.getByRole('button', { name: '11:40' }).last().tap();

  await expect(logbook.timeSlider).toHaveAttribute('aria-valuetext', /^11:40:/);
});

test('Follow returns a panned map to the arrow', async ({ app, logbook }) => {
  await openPausedAt({ app, logbook }, 0.7);
  const position = await logbook.getMarkerPosition('position');
  const followedPoint = await app.getMapPoint(position);
  await app.touch.dragFinger({ x: 100, y: 450 }, { x: 300, y: 450 });
  await app.waitForMap();

  await logbook.getButton('flights.player.follow').tap();

  await expect
    .poll(async () => (await app.getMapPoint(position)).x)
    .toBeCloseTo(followedPoint.x, 0);
});
