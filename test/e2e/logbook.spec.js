import { RETRIEVE, simulateDay, DIRECT_DESCENT, WAIT } from '../support/logbook';
import { test as appTest, expect } from './support/fixtures';
import { LOGBOOK_FIXTURES } from './support/logbookActions';

const test = appTest.extend(LOGBOOK_FIXTURES);

test.beforeEach(async ({ app, logbook }) => {
  await app.openApp();
  await logbook.storeFlight({
    name: 'Sled ride',
    points: simulateDay([DIRECT_DESCENT, WAIT, RETRIEVE]),
  });
  await logbook.openFlight('Sled ride');
});

test('a drive that is corrected to a flight counts as airtime', async ({ page }) => {
  await page.getByRole('button', { name: /Drive.*not counted/ }).tap();

  await page.getByRole('radio', { name: 'Flight' }).tap();

  await expect(page.getByRole('group', { name: 'Airtime: 20 min' })).toBeVisible();
});

test('Trim beside the drive takes it out of the track length', async ({ page, logbook }) => {
  await logbook.getButton('logbook.trim.action').tap();

  await logbook.getButton('common.save').tap();

  await expect(page.getByRole('group', { name: 'Track length: 6.0 km' })).toBeVisible();
});

test('the search finds a flight by its note', async ({ page, logbook }) => {
  await logbook.storeFlight({ name: 'Other day', points: simulateDay([DIRECT_DESCENT], -1) });
  await page.getByRole('button', { name: 'Add a note' }).tap();
  await page.getByRole('textbox').last().fill('Föhn at noon');
  await logbook.getButton('common.save').tap();
  await logbook.getButton('common.back').tap();

  await page.getByPlaceholder('Search flights').pressSequentially('fohn');

  await expect(logbook.getCard(/Sled ride|Other day/)).toHaveText([/Sled ride/]);
});
