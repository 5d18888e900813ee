import { QUICK_SET } from '../../../src/config/appBookmarkSets';
import { createTestServices, restartApp } from '../../support/createTestServices';

async function createServicesWithSet(name) {
  const services = await createTestServices();
  await services.bookmarkRepository.addToSet({ setId: QUICK_SET.id, name });
  return services;
}

const getSetName = async ({ bookmarkRepository }) =>
  (await bookmarkRepository.getSet(QUICK_SET.id)).name;

test('translates the default name when the language changes', async () => {
  const services = await createServicesWithSet('My places');
  const change = new Promise(services.dataChanges.addListener);

  await services.settings.updateSettings({ language: 'ru' });
  await change;

  expect(await getSetName(services)).toBe('Мои места');
});

test.each([
  ['Мои места', 'My places'],
  ['Secret launches', 'Secret launches'],
])('at an English launch the name %s becomes %s', async (name, expected) => {
  const services = await restartApp(await createServicesWithSet(name));

  expect(await getSetName(services)).toBe(expected);
});
