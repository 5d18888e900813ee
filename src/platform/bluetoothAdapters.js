import { PermissionsAndroid, Platform } from 'react-native';
import {
  BleErrorCode,
  BleManager,
  ConnectionPriority,
  fullUUID,
  ScanMode,
  State,
} from 'react-native-ble-plx';

const NEARBY_DEVICES_API_LEVEL = 31;

// The timeout runs natively, so it also ends an attempt in the background.
const CONNECT_TIMEOUT_MILLIS = 15_000;
const MAX_MTU_BYTES = 517;

const STATES = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

const SCAN_PROBLEMS = {
  [BleErrorCode.BluetoothPoweredOff]: 'off',
  [BleErrorCode.BluetoothUnauthorized]: 'denied',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

/** BleManager is a singleton. Its first construction shows the permission prompt on iOS. */
function getManager() {
  return new BleManager();
}

function hasNearbyDevicesPermissionGroup() {
  return Platform.OS === 'android' && Platform.Version >= NEARBY_DEVICES_API_LEVEL;
}

/** Resolves with 'on', 'off', 'denied', 'unsupported' or 'unknown'. */
async function getState() {
  const isDenied =
    hasNearbyDevicesPermissionGroup() &&
    !(await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT));
  return isDenied ? 'denied' : STATES[await getManager().state()];
}

function addStateListener(listener) {
  const subscription = getManager().onStateChange(() => listener());
  return () => subscription.remove();
}

/** Resolves with false if Android refuses. iOS reports its refusal as the state 'denied'. */
async function requestScanPermission() {
  if (Platform.OS !== 'android') {
    return true;
  }
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // Android 12 ignores a request for fine location without coarse location.
  const permissions = [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION];
  if (hasNearbyDevicesPermissionGroup()) {
    permissions.push(PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT);
  }
  const results = await PermissionsAndroid.requestMultiple(permissions);
  return Object.values(results).every((result) => result === RESULTS.GRANTED);
}

/**
 * Calls `onDevice({ id, name, rssiDbm, serviceUuids })` for each advertisement, or onProblem with
 * 'off', 'denied', 'locationOff' or 'scanFailed'. Returns the function that stops the scan.
 */
function startScan({ onDevice, onProblem }) {
  const reportError = (error) => onProblem(SCAN_PROBLEMS[error.errorCode] ?? 'scanFailed');

  function handleResult(error, device) {
    if (error) {
      reportError(error);
      return;
    }
    onDevice({
      id: device.id,
      name: device.localName || device.name || null,
      rssiDbm: device.rssi,
      serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
    });
  }

  // There is no service filter, because some varios advertise no service.
  getManager()
    .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, handleResult)
    .catch(reportError);
  return () => getManager().stopDeviceScan();
}

/** Android's defaults are too slow for 50 lines a second. A device may refuse either request. */
function requestThroughput(device) {
  return Promise.allSettled([
    device.requestMTU(MAX_MTU_BYTES),
    device.requestConnectionPriority(ConnectionPriority.High),
  ]);
}

/** Resolves with the `{ serviceUuid, characteristicUuid }` of each characteristic that notifies. */
async function connectDevice(deviceId) {
  const device = await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MILLIS });
  await device.discoverAllServicesAndCharacteristics();
  if (Platform.OS === 'android') {
    await requestThroughput(device);
  }
  const services = await device.services();
  const characteristics = await Promise.all(services.map((service) => service.characteristics()));
  return characteristics
    .flat()
    .filter(({ isNotifiable, isIndicatable }) => isNotifiable || isIndicatable)
    .map(({ serviceUUID, uuid }) => ({
      serviceUuid: fullUUID(serviceUUID),
      characteristicUuid: fullUUID(uuid),
    }));
}

/** Also cancels an attempt to connect. The library rejects if there is nothing left to cancel. */
async function disconnectDevice(deviceId) {
  await Promise.allSettled([getManager().cancelDeviceConnection(deviceId)]);
}

function addDisconnectListener(deviceId, listener) {
  const subscription = getManager().onDeviceDisconnected(deviceId, () => listener());
  return () => subscription.remove();
}

/** `listener` receives the bytes of each notification. After an error it receives nothing. */
function addPacketListener(deviceId, { serviceUuid, characteristicUuid }, listener) {
  const subscription = getManager().monitorCharacteristicForDevice(
    deviceId,
    serviceUuid,
    characteristicUuid,
    (_error, characteristic) => {
      if (characteristic?.value) {
        listener(Uint8Array.from(atob(characteristic.value), (byte) => byte.charCodeAt(0)));
      }
    },
  );
  return () => subscription.remove();
}

export function createBluetoothAdapters() {
  return {
    bluetooth: {
      getState,
      addStateListener,
      requestScanPermission,
      startScan,
      connectDevice,
      disconnectDevice,
      addDisconnectListener,
      addPacketListener,
    },
  };
}
