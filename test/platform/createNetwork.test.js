import { DeviceEventEmitter, NativeModules } from 'react-native';
import { createNetwork } from '../../src/platform/createNetwork';

// jest-expo supplies this module, with a mock for each method.
const nativeModule = NativeModules.RNCNetInfo;

const WIFI_STATE = { type: 'wifi', isConnected: true };
const AIRPLANE_STATE = { type: 'none', isConnected: false };

beforeEach(() => nativeModule.getCurrentState.mockResolvedValue(WIFI_STATE));

test.each([
  ['Wi-Fi', WIFI_STATE, true],
  ['airplane mode', AIRPLANE_STATE, false],
  ['an unknown link', { type: 'unknown', isConnected: null }, true],
  ['a link that the system has not validated', { ...WIFI_STATE, isInternetReachable: false }, true],
])('reads %s', async (_, state, expectedIsConnected) => {
  nativeModule.getCurrentState.mockResolvedValue(state);

  expect(await createNetwork().isConnected()).toBe(expectedIsConnected);
});

test('notices a change for which the system sent no event', async () => {
  const network = createNetwork();
  await network.isConnected();

  nativeModule.getCurrentState.mockResolvedValue(AIRPLANE_STATE);

  expect(await network.isConnected()).toBe(false);
});

test('reports the loss of the link to a listener that was added before a read', async () => {
  const network = createNetwork();
  const listener = jest.fn();
  network.addListener(listener);
  await network.isConnected();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', AIRPLANE_STATE);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('sends no reachability probe', async () => {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });

  await createNetwork().isConnected();

  expect(fetchMock).not.toHaveBeenCalled();
});
