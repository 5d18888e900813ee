import hapticsModule from 'expo-haptics/src/ExpoHaptics';
import { createHaptics } from '../../src/platform/createHaptics';

jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test.each([
  ['selection', 'selectionAsync', []],
  ['impact', 'impactAsync', ['medium']],
  ['success', 'notificationAsync', ['success']],
  ['warning', 'notificationAsync', ['warning']],
])('plays %s feedback with %s', (kind, method, expectedArguments) => {
  createHaptics().playFeedback(kind);

  expect(hapticsModule[method]).toHaveBeenLastCalledWith(...expectedArguments);
});
