function expandUuid(shortUuid) {
  return `0000${shortUuid}-0000-1000-8000-00805f9b34fb`;
}

/** The characteristics on which altimeters notify. `encoding` selects the packet decoder. */
export const ALTIMETER_TRANSPORTS = {
  hm10: {
    serviceUuid: expandUuid('ffe0'),
    characteristicUuid: expandUuid('ffe1'),
    encoding: 'text',
  },
  skyDrop1: {
    serviceUuid: 'e079c6a0-aa8b-11e3-a903-0002a5d5c51b',
    characteristicUuid: expandUuid('ffe1'),
    encoding: 'text',
  },
  skyDrop2: {
    serviceUuid: expandUuid('ffe0'),
    characteristicUuid: expandUuid('ffe4'),
    encoding: 'text',
  },
  nordicUart: {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    encoding: 'text',
  },
  microchipUart: {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristicUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
    encoding: 'text',
  },
  environmentalSensing: {
    serviceUuid: expandUuid('181a'),
    characteristicUuid: expandUuid('2a6d'),
    encoding: 'environmentalSensing',
  },
  sensBox: {
    serviceUuid: 'aba27100-143b-4b81-a444-edcd0000f020',
    characteristicUuid: 'aba27100-143b-4b81-a444-edcd0000f022',
    encoding: 'sensBox',
  },
};
