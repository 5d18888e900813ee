import { createStore } from 'zustand/vanilla';
import { ALTIMETER_TRANSPORTS } from '../../config/altimeterTransports';

const SCAN_DURATION_MILLIS = 12_000;
const SERVICE_UUIDS = Object.values(ALTIMETER_TRANSPORTS).map(({ serviceUuid }) => serviceUuid);

/** Most nameless devices are other people's phones and trackers. */
function isCandidate({ name, serviceUuids }) {
  return name !== null || serviceUuids.some((uuid) => SERVICE_UUIDS.includes(uuid));
}

/**
 * Finds nearby devices. Its store has `devices`, each `{ id, name, rssiDbm }`, and `status`: 'idle',
 * 'scanning', 'finished' or 'blocked', with the cause in `problem`.
 */
export function createAltimeterScanner({ platform, bluetoothAccess }) {
  const { appState, bluetooth, clock } = platform;
  const store = createStore(() => ({ status: 'idle', problem: null, devices: [] }));
  let stopFunctions = [];

  function setStatus(status, problem = null) {
    stopFunctions.forEach((stop) => stop());
    stopFunctions = [];
    store.setState({ status, problem });
  }

  function finishScan() {
    setStatus('finished');
  }

  // Devices stay in the order of discovery, so that a row does not move during a tap.
  function addDevice(device) {
    const { devices } = store.getState();
    const entry = { id: device.id, name: device.name ?? device.id, rssiDbm: device.rssiDbm };
    const knownEntry = devices.find(({ id }) => id === device.id);
    if (knownEntry === undefined && isCandidate(device)) {
      store.setState({ devices: [...devices, entry] });
    } else if (knownEntry?.name === device.id && device.name !== null) {
      store.setState({ devices: devices.map((other) => (other === knownEntry ? entry : other)) });
    }
  }

  /** Runs after each reading of the Bluetooth state, which is 'unknown' while iOS shows its prompt. */
  function synchronizeScan({ bluetoothState }) {
    const { status } = store.getState();
    if (status === 'idle' || bluetoothState === 'unknown') {
      return;
    }
    if (bluetoothState !== 'on') {
      setStatus('blocked', bluetoothState);
    } else if (status !== 'finished' && stopFunctions.length === 0 && appState.isActive()) {
      store.setState({ status: 'scanning', problem: null, devices: [] });
      stopFunctions = [
        bluetooth.startScan({
          onDevice: addDevice,
          onProblem: (problem) => setStatus('blocked', problem),
        }),
        clock.startTimeout(finishScan, SCAN_DURATION_MILLIS),
        appState.addListener((isActive) => isActive || finishScan()),
      ];
    }
  }

  return {
    store,
    finishScan,
    resetScan: () => setStatus('idle'),

    async startScan() {
      setStatus('scanning');
      store.setState({ devices: [] });
      if (await bluetooth.requestScanPermission()) {
        await bluetoothAccess.watchState();
      } else {
        setStatus('blocked', 'denied');
      }
    },

    startService() {
      bluetoothAccess.store.subscribe(synchronizeScan);
    },
  };
}
