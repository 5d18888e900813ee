import './mockNativeModules';
import initSqlJs from 'sql.js';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import { createFakePlatform } from '../fakes/createFakePlatform';

const nativePlatform = createNativePlatform();

function listMembers(platform) {
  return Object.entries(platform).flatMap(([name, adapter]) => [
    name,
    ...Object.keys(adapter ?? {}).map((member) => `${name}.${member}`),
  ]);
}

test('has a fake for every member of every adapter', async () => {
  const fakeMembers = listMembers(createFakePlatform({ SQL: await initSqlJs() }));

  expect(listMembers(nativePlatform).filter((member) => !fakeMembers.includes(member))).toEqual([]);
});

test('reads back a stored item', async () => {
  await nativePlatform.keyValueStorage.setItem('key', 'text');

  expect(await nativePlatform.keyValueStorage.getItem('key')).toBe('text');
});

test('reads an absent item as null', async () => {
  expect(await nativePlatform.keyValueStorage.getItem('absent')).toBeNull();
});

test('reports the language of the locale en-US without its region', () => {
  expect(nativePlatform.locale.getLanguageCode()).toBe('en');
});
