import { createPopulatedServices } from '../support/createPopulatedServices';
import { createTestPlatform, launchHeadless, restartApp } from '../support/createTestServices';
import { emitFixesAt, listStoredTimes, startTestRecording } from '../support/recording';

const STORE_KEYS = [
  'airspace',
  'backup',
  'externalAltimeter',
  'gliders',
  'goTo',
  'mapSources',
  'qnhHistory',
  'settings',
  'sharedDirectory',
  'widgetLayouts',
  'xc',
];

function replaceValues(text, value) {
  const { version, values } = JSON.parse(text);
  const entries = Object.keys(values).map((name) => [name, value]);
  return JSON.stringify({ version, values: Object.fromEntries(entries) });
}

const CORRUPTIONS = [
  ['truncated text', (text) => text.slice(0, -10)],
  ['JSON of another shape', () => '[null]'],
  ['values of a wrong type', (text) => replaceValues(text, [{ lat: 'north' }])],
];

let validItems;

beforeAll(async () => {
  validItems = (await createPopulatedServices()).platform.keyValueStorage.exportItems();
});

test('STORE_KEYS has every key that the app reads', async () => {
  const platform = await createTestPlatform();
  const getItem = jest.spyOn(platform.keyValueStorage, 'getItem');

  await launchHeadless(platform).startServices();

  expect(getItem.mock.calls.flat().sort()).toEqual(STORE_KEYS);
});

describe.each(STORE_KEYS)('the store %s', (key) => {
  describe.each(CORRUPTIONS)('with %s', (_, corruptText) => {
    const startRecording = () =>
      startTestRecording({ storedItems: { [key]: corruptText(validItems[key]) } });

    test('does not prevent a recording', async () => {
      const services = await startRecording();

      await emitFixesAt(services, [0, 1]);

      expect(await listStoredTimes(services, services.flightId)).toEqual([0, 1]);
    });

    test('is reported', async () => {
      const { messages } = await startRecording();

      expect(messages.store.getState().message.key).toBe('app.settingsDamaged');
    });

    test('is repaired for the next launch', async () => {
      const { messages } = await restartApp(await startRecording());

      expect(messages.store.getState().message).toBeNull();
    });
  });
});
