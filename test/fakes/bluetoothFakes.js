const DEFAULT_PAYLOAD_BYTES = 20;

/**
 * As on a phone, a notification carries at most 20 bytes, an attempt to reach an absent device stays
 * pending, a connected device does not advertise, and switching Bluetooth off reports no disconnection.
 */
function createFakeBluetooth() {
  const devicesById = new Map();
  const connectedIds = new Set();
  const attemptsById = new Map();
  const subscriptions = new Set();
  let state = 'on';
  let scanProblem = null;
  let hasBeenUsed = false;
  let attemptCount = 0;

  function addSubscription(subscription) {
    hasBeenUsed = true;
    subscriptions.add(subscription);
    return () => {
      subscriptions.delete(subscription);
    };
  }

  function listSubscriptions(type, deviceId) {
    return [...subscriptions].filter((entry) => entry.type === type && entry.deviceId === deviceId);
  }

  function advertiseDevice({ id, name, rssiDbm, serviceUuids = [] }) {
    if (state === 'on' && !connectedIds.has(id)) {
      listSubscriptions('scan').forEach(({ onDevice }) =>
        onDevice({ id, name, rssiDbm, serviceUuids }),
      );
    }
  }

  function completeAttempt(deviceId) {
    if (attemptsById.has(deviceId) && devicesById.has(deviceId)) {
      connectedIds.add(deviceId);
      attemptsById.get(deviceId).resolve(devicesById.get(deviceId).characteristics);
      attemptsById.delete(deviceId);
    }
  }

  /** Returns whether the device was connected. */
  function dropLink(deviceId) {
    attemptsById.get(deviceId)?.reject(new Error(`Connection to ${deviceId} was cancelled`));
    attemptsById.delete(deviceId);
    listSubscriptions('packet', deviceId).forEach((entry) => subscriptions.delete(entry));
    return connectedIds.delete(deviceId);
  }

  function reportDisconnection(deviceId) {
    if (dropLink(deviceId)) {
      listSubscriptions('disconnect', deviceId).forEach(({ listener }) => listener());
    }
  }

  /** Sends on `characteristic`, by default the device's first. */
  function sendBytes(deviceId, bytes, characteristic) {
    const uuid = (characteristic ?? devicesById.get(deviceId)?.characteristics[0])
      ?.characteristicUuid;
    for (let offset = 0; offset < bytes.length; offset += DEFAULT_PAYLOAD_BYTES) {
      listSubscriptions('packet', deviceId)
        .filter(({ characteristicUuid }) => characteristicUuid === uuid)
        .forEach(({ listener }) => listener(bytes.slice(offset, offset + DEFAULT_PAYLOAD_BYTES)));
    }
  }

  return {
    async getState() {
      hasBeenUsed = true;
      return state;
    },
    addStateListener: (listener) => addSubscription({ type: 'state', listener }),
    requestScanPermission: async () => scanProblem !== 'denied',
    startScan({ onDevice, onProblem }) {
      if (listSubscriptions('scan').length > 0) {
        throw new Error('A scan is already running');
      }
      const problem = state === 'on' ? scanProblem : state;
      queueMicrotask(() => (problem ? onProblem(problem) : devicesById.forEach(advertiseDevice)));
      return addSubscription({ type: 'scan', onDevice });
    },
    async connectDevice(deviceId) {
      attemptCount += 1;
      if (state !== 'on') {
        throw new Error(`Bluetooth state is ${state}`);
      }
      if (connectedIds.has(deviceId) || attemptsById.has(deviceId)) {
        throw new Error(`Device ${deviceId} is already connected`);
      }
      return new Promise((resolve, reject) => {
        attemptsById.set(deviceId, { resolve, reject });
        completeAttempt(deviceId);
      });
    },
    disconnectDevice: async (deviceId) => reportDisconnection(deviceId),
    addDisconnectListener: (deviceId, listener) =>
      addSubscription({ type: 'disconnect', deviceId, listener }),
    addPacketListener(deviceId, { characteristicUuid }, listener) {
      if (!connectedIds.has(deviceId)) {
        throw new Error(`Device ${deviceId} is not connected`);
      }
      return addSubscription({ type: 'packet', deviceId, characteristicUuid, listener });
    },

    /** Brings `{ id, name, rssiDbm, serviceUuids, characteristics }` into range. */
    addDevice(device) {
      devicesById.set(device.id, device);
      completeAttempt(device.id);
      advertiseDevice(device);
    },
    removeDevice(deviceId) {
      devicesById.delete(deviceId);
      reportDisconnection(deviceId);
    },
    /** The native timeout, which does not depend on JavaScript timers. */
    expireAttempts: () => [...attemptsById.keys()].forEach(dropLink),
    sendBytes,
    sendText: (deviceId, text, characteristic) =>
      sendBytes(deviceId, new TextEncoder().encode(text), characteristic),
    async setState(nextState) {
      state = nextState;
      if (state !== 'on') {
        [...connectedIds, ...attemptsById.keys()].forEach(dropLink);
      }
      await Promise.all(listSubscriptions('state').map(({ listener }) => listener()));
    },
    /** Android's faults of a scan: 'denied', 'locationOff', 'scanFailed' or null. */
    setScanProblem(problem) {
      scanProblem = problem;
    },
    inspectRadio: () => ({
      state,
      scanProblem,
      hasBeenUsed,
      attemptCount,
      isScanning: listSubscriptions('scan').length > 0,
      deviceIds: [...devicesById.keys()],
      connectedIds: [...connectedIds],
    }),
    endProcess() {
      [subscriptions, connectedIds, attemptsById].forEach((collection) => collection.clear());
    },
  };
}

export function createBluetoothFakes() {
  return { bluetooth: createFakeBluetooth() };
}
