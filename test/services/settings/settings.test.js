import { createTestServices, restartApp } from '../../support/createTestServices';

test('a changed setting survives a restart', async () => {
  const services = await createTestServices({ settings: { units: 'nautical' } });

  const { settings } = await restartApp(services);

  expect(settings.store.getState().units).toBe('nautical');
});

test.each([
  ['ru', 'ru'],
  ['de', 'en'],
])('a device in %s starts in %s', async (languageCode, expectedLanguage) => {
  const { settings } = await createTestServices({ languageCode });

  expect(settings.store.getState().language).toBe(expectedLanguage);
});

test('an invalid stored field takes its default and the others are kept', async () => {
  const text = JSON.stringify({ version: 1, values: { qnhHpa: 5, units: 'imperial' } });

  const { settings } = await createTestServices({ storedItems: { settings: text } });

  expect(settings.store.getState()).toMatchObject({ qnhHpa: 1013.25, units: 'imperial' });
});

test('a damaged QNH no longer counts as set', async () => {
  const text = JSON.stringify({ version: 1, values: { qnhHpa: 5, qnhSetAt: 1000 } });

  const { settings } = await createTestServices({ storedItems: { settings: text } });

  expect(settings.store.getState().qnhSetAt).toBeNull();
});

test('the user is told about unreadable settings', async () => {
  const { messages } = await createTestServices({ storedItems: { settings: '{"version":1,"val' } });

  expect(messages.store.getState().message.key).toBe('app.settingsDamaged');
});

test('the user is told when a setting cannot be stored', async () => {
  const { platform, settings, messages } = await createTestServices();
  platform.disk.setFull(true);

  await settings.updateSettings({ units: 'imperial' });

  expect(messages.store.getState().message.key).toBe('app.storageFull');
});
