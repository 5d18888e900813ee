import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { createPersistedStore } from '../settings/createPersistedStore';
import { openAltimeterConnection } from './openAltimeterConnection';

const CHECK_INTERVAL_MILLIS = 500;
const MIN_RETRY_INTERVAL_MILLIS = 2000;

const DEVICE_SCHEMA = v.nullable(v.object({ id: v.string(), name: v.string() }));
const UNPAIRED_STATE = { status: 'unpaired', deviceName: null, batteryPercent: null };

/**
 * Remembers one Bluetooth altimeter and keeps it connected. `status` in its store is 'unpaired',
 * 'connecting' (the first attempt since launch), 'connected' (pressure arrives) or 'disconnected'.
 */
export function createExternalAltimeter(services) {
  const { platform, bluetoothAccess, live, recorder } = services;
  const { appState, clock } = platform;
  const store = createStore(() => UNPAIRED_STATE);
  const pairing = createPersistedStore(services, {
    key: 'externalAltimeter',
    fields: { device: { schema: DEVICE_SCHEMA, defaultValue: null } },
  });
  const getPairedDevice = () => pairing.store.getState().device;
  let connection = null;
  let lastAttemptTime = -Infinity;

  function publishStatus(status, batteryPercent = null) {
    const device = getPairedDevice();
    const state = device ? { status, deviceName: device.name, batteryPercent } : UNPAIRED_STATE;
    if (!shallow(state, store.getState())) {
      store.setState(state);
    }
  }

  /** Resolves with null at the first pressure, which pairs the device, or with the failure's reason. */
  function connectDevice(device) {
    lastAttemptTime = clock.getMonotonicTime();
    connection?.closeConnection('cancelled');
    return new Promise((resolve) => {
      connection = openAltimeterConnection(services, device.id, {
        onReading({ batteryPercent }) {
          if (getPairedDevice() !== device) {
            pairing.updateValues({ device });
          }
          publishStatus('connected', batteryPercent);
          resolve(null);
        },
        onSilence: () => publishStatus('disconnected'),
        onClose(reason) {
          connection = null;
          publishStatus('disconnected');
          resolve(reason);
          reconnectIfDue();
        },
      });
    });
  }

  function reconnectIfDue() {
    const device = getPairedDevice();
    const isDue = clock.getMonotonicTime() - lastAttemptTime >= MIN_RETRY_INTERVAL_MILLIS;
    // Otherwise an idle app would retry a switched-off device indefinitely.
    const isInUse = appState.isActive() || recorder.store.getState().flight !== null;
    const isBluetoothOn = bluetoothAccess.store.getState().bluetoothState === 'on';
    if (device !== null && connection === null && isDue && isInUse && isBluetoothOn) {
      connectDevice(device);
    }
  }

  function checkConnection() {
    connection?.checkTimeouts();
    reconnectIfDue();
  }

  function handleBluetoothState({ bluetoothState }) {
    if (bluetoothState === 'on') {
      reconnectIfDue();
    } else if (bluetoothState !== 'unknown') {
      // iOS reports no disconnection when Bluetooth is switched off.
      connection?.closeConnection('unreachable');
      publishStatus('disconnected');
    }
  }

  return {
    store,
    pairDevice: ({ id, name }) => connectDevice({ id, name }),

    async forgetDevice() {
      const write = pairing.updateValues({ device: null });
      connection?.closeConnection('cancelled');
      publishStatus('unpaired');
      await write;
    },

    async startService() {
      bluetoothAccess.store.subscribe(handleBluetoothState);
      clock.startInterval(checkConnection, CHECK_INTERVAL_MILLIS);
      // Android stops timers in the background, but fixes and Bluetooth events still arrive.
      live.addEventListener('fix', checkConnection);
      await pairing.loadValues();
      if (getPairedDevice() !== null) {
        publishStatus('connecting');
        await bluetoothAccess.watchState();
      }
    },
  };
}
