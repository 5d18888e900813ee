import { getButton } from '../e2e/support/flyActions';
import { test } from './support/fixtures';

test('no landing fields', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'standing' });
  await app.advanceSimulation(3);

  await page.getByRole('group', { name: t('landingFields.meter.label') }).tap();
  await captureScreen('landing-fields-empty');
});

test('the kind of a set', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ scenario: 'standing', sampleData: ['bookmarks'] });
  await app.openTab('More');
  await page.getByRole('button', { name: t('bookmarks.title') }).tap();
  await page.getByRole('button').filter({ hasText: /\d/ }).first().tap();
  await getButton(page, t('common.moreActions')).tap();

  await page.getByRole('button', { name: t('landingFields.setKind.title') }).tap();
  await captureScreen('bookmarks-set-kind');
});
