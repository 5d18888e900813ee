import * as v from 'valibot';
import { createPersistedStore } from '../../../src/services/settings/createPersistedStore';
import { createTestServices } from '../../support/createTestServices';

const STORAGE = {
  key: 'example',
  fields: { lengthMm: { schema: v.number(), defaultValue: 0 } },
  migrations: [
    ({ lengthM }) => ({ lengthCm: lengthM * 100 }),
    ({ lengthCm }) => ({ lengthMm: lengthCm * 10 }),
  ],
};

async function loadItem(item) {
  const services = await createTestServices();
  await services.platform.keyValueStorage.setItem(STORAGE.key, JSON.stringify(item));
  const persistedStore = createPersistedStore(services, STORAGE);
  await persistedStore.loadValues();
  return { ...services, ...persistedStore };
}

test.each([
  [1, { lengthM: 2 }],
  [2, { lengthCm: 200 }],
  [3, { lengthMm: 2000 }],
])('an item of version %d runs only the migrations after it', async (version, values) => {
  const { store } = await loadItem({ version, values });

  expect(store.getState()).toEqual({ lengthMm: 2000 });
});

test('a migrated item is written with the current version', async () => {
  const { platform, updateValues } = await loadItem({ version: 1, values: { lengthM: 2 } });

  await updateValues({});

  expect(JSON.parse(await platform.keyValueStorage.getItem(STORAGE.key)).version).toBe(3);
});
