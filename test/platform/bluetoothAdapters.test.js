import { bluetoothModule, resetBluetoothModule } from '../nativeModules/bluetooth';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { createBluetoothAdapters } from '../../src/platform/bluetoothAdapters';
import { HM10_CHARACTERISTIC } from '../fixtures/bluetoothDevices';

const DEVICE_ID = 'C4:BE:84:10:22:01';
const IS_ANDROID = Platform.OS === 'android';
const LOCATION_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_COARSE_LOCATION',
];
const BLUETOOTH_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];

const { bluetooth } = createBluetoothAdapters();
const encodeError = (errorCode) => JSON.stringify({ errorCode });
const setApiLevel = (apiLevel) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

function startScan() {
  const listeners = { onDevice: jest.fn(), onProblem: jest.fn() };
  return { ...listeners, stopScan: bluetooth.startScan(listeners) };
}

function addPacketListener() {
  const listener = jest.fn();
  const removeListener = bluetooth.addPacketListener(DEVICE_ID, HM10_CHARACTERISTIC, listener);
  const transactionId = bluetoothModule.monitorCharacteristicForDevice.mock.lastCall[3];
  return { listener, removeListener, transactionId };
}

beforeEach(() => {
  resetBluetoothModule();
  setApiLevel(34);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockClear().mockResolvedValue({});
});

test('creates the native client, which prompts on iOS, once and only on first use', async () => {
  const adapter = createBluetoothAdapters().bluetooth;
  expect(bluetoothModule.createClient).not.toHaveBeenCalled();

  await adapter.getState();
  await adapter.getState();

  expect(bluetoothModule.createClient).toHaveBeenCalledTimes(1);
});

describe('state and permissions', () => {
  test.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Unauthorized', 'denied'],
    ['Unsupported', 'unsupported'],
    ['Resetting', 'unknown'],
    ['Unknown', 'unknown'],
  ])('reports %s as %s', async (nativeState, expectedState) => {
    bluetoothModule.state.mockResolvedValue(nativeState);

    expect(await bluetooth.getState()).toBe(expectedState);
  });

  test('is denied on Android 12 without the permission to connect', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);

    expect(await bluetooth.getState()).toBe(IS_ANDROID ? 'denied' : 'on');
  });

  test('reports a change of state', () => {
    const listener = jest.fn();
    bluetooth.addStateListener(listener);

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    [30, LOCATION_PERMISSIONS],
    [31, [...LOCATION_PERMISSIONS, ...BLUETOOTH_PERMISSIONS]],
  ])('requests the scan permissions of Android API level %i', async (apiLevel, permissions) => {
    setApiLevel(apiLevel);

    await bluetooth.requestScanPermission();

    expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual(
      IS_ANDROID ? [[permissions]] : [],
    );
  });

  test('cannot scan on Android if one permission is refused', async () => {
    PermissionsAndroid.requestMultiple.mockResolvedValue({
      [LOCATION_PERMISSIONS[0]]: 'granted',
      [BLUETOOTH_PERMISSIONS[0]]: 'never_ask_again',
    });

    expect(await bluetooth.requestScanPermission()).toBe(!IS_ANDROID);
  });
});

describe('scanning', () => {
  test('uses no service filter', () => {
    startScan().stopScan();

    expect(bluetoothModule.startDeviceScan).toHaveBeenCalledWith(null, expect.anything());
  });

  test('prefers the advertised name to the cached one', () => {
    const { onDevice, stopScan } = startScan();
    const device = { id: DEVICE_ID, name: 'HMSoft', localName: 'XC Tracer', rssi: -52 };

    DeviceEventEmitter.emit('ScanEvent', [null, { ...device, serviceUUIDs: null }]);
    stopScan();

    expect(onDevice.mock.calls).toEqual([
      [{ id: DEVICE_ID, name: 'XC Tracer', rssiDbm: -52, serviceUuids: [] }],
    ]);
  });

  test.each([
    [101, 'denied'],
    [102, 'off'],
    [600, 'scanFailed'],
    [601, 'locationOff'],
  ])('reports error %i as %s', (errorCode, expectedProblem) => {
    const { onProblem, stopScan } = startScan();

    DeviceEventEmitter.emit('ScanEvent', [encodeError(errorCode), null]);
    stopScan();

    expect(onProblem.mock.calls).toEqual([[expectedProblem]]);
  });

  test('stops the native scan', () => {
    startScan().stopScan();

    expect(bluetoothModule.stopDeviceScan).toHaveBeenCalledTimes(1);
  });
});

describe('connection', () => {
  test('resolves with the characteristics that notify', async () => {
    expect(await bluetooth.connectDevice(DEVICE_ID)).toEqual([HM10_CHARACTERISTIC]);
  });

  test('leaves the timeout to the native module', async () => {
    await bluetooth.connectDevice(DEVICE_ID);

    expect(bluetoothModule.connectToDevice).toHaveBeenCalledWith(DEVICE_ID, { timeout: 15_000 });
  });

  test('requests the largest MTU only on Android', async () => {
    await bluetooth.connectDevice(DEVICE_ID);

    const requestedSizes = bluetoothModule.requestMTUForDevice.mock.calls.map(([, mtu]) => mtu);
    expect(requestedSizes).toEqual(IS_ANDROID ? [517] : []);
  });

  test('tolerates a refused MTU and priority', async () => {
    bluetoothModule.requestMTUForDevice.mockRejectedValue(new Error(encodeError(206)));
    bluetoothModule.requestConnectionPriorityForDevice.mockRejectedValue(new Error(encodeError(4)));

    expect(await bluetooth.connectDevice(DEVICE_ID)).toEqual([HM10_CHARACTERISTIC]);
  });

  test('disconnecting an unconnected device resolves', async () => {
    bluetoothModule.cancelDeviceConnection.mockRejectedValue(new Error(encodeError(205)));

    await expect(bluetooth.disconnectDevice(DEVICE_ID)).resolves.toBeUndefined();
  });

  test('reports the disconnection of its own device only', () => {
    const listener = jest.fn();
    bluetooth.addDisconnectListener(DEVICE_ID, listener);

    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: 'other' }]);
    DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: DEVICE_ID }]);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('notifications', () => {
  test('decodes Base64 into bytes', () => {
    const { listener, transactionId } = addPacketListener();

    DeviceEventEmitter.emit('ReadEvent', [null, { value: '++YMAA==' }, transactionId]);

    expect([...listener.mock.lastCall[0]]).toEqual([0xfb, 0xe6, 0x0c, 0x00]);
  });

  test('delivers no packet for an error', () => {
    const { listener, transactionId } = addPacketListener();

    DeviceEventEmitter.emit('ReadEvent', [encodeError(201), null, transactionId]);

    expect(listener).not.toHaveBeenCalled();
  });

  test('removing the listener cancels the native monitor', () => {
    const { removeListener, transactionId } = addPacketListener();

    removeListener();

    expect(bluetoothModule.cancelTransaction).toHaveBeenCalledWith(transactionId);
  });
});
