import { NativeModules } from 'react-native';
import { HM10_CHARACTERISTIC } from '../fixtures/bluetoothDevices';

const { serviceUuid, characteristicUuid } = HM10_CHARACTERISTIC;

export const bluetoothModule = { addListener() {}, removeListeners() {} };

/** Restores a native module whose one device has an HM-10 service. */
export function resetBluetoothModule() {
  const mockDeviceMethod = () => jest.fn(async (id) => ({ id }));
  Object.assign(bluetoothModule, {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    createClient: jest.fn(),
    state: jest.fn(async () => 'PoweredOn'),
    startDeviceScan: jest.fn(async () => {}),
    stopDeviceScan: jest.fn(async () => {}),
    isDeviceConnected: async () => false,
    connectToDevice: mockDeviceMethod(),
    cancelDeviceConnection: mockDeviceMethod(),
    discoverAllServicesAndCharacteristicsForDevice: mockDeviceMethod(),
    requestMTUForDevice: mockDeviceMethod(),
    requestConnectionPriorityForDevice: mockDeviceMethod(),
    servicesForDevice: async () => [{ id: 1, uuid: serviceUuid }],
    characteristicsForService: async () => [
      { serviceUUID: serviceUuid, uuid: characteristicUuid, isNotifiable: true },
      { serviceUUID: serviceUuid, uuid: 'ffe2', isNotifiable: false, isIndicatable: false },
    ],
    // The promise settles only when the monitoring ends.
    monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
    cancelTransaction: jest.fn(async () => {}),
  });
}

NativeModules.BlePlx = bluetoothModule;
