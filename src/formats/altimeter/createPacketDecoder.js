import { calculateMedian } from '../../utils/quantiles';
import { createLineAssembler } from './createLineAssembler';
import { parsePressureSentence } from './parsePressureSentence';
import { createPressureReading } from './pressureReading';

const DECIPASCALS_PER_HECTOPASCAL = 1000;
const SENSBOX_ALTITUDE_OFFSET = 14;
const MEDIAN_WINDOW_SIZE = 3;

function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function parseEnvironmentalSensing(bytes) {
  if (bytes.length !== Uint32Array.BYTES_PER_ELEMENT) {
    return null;
  }
  const pressureHpa = createDataView(bytes).getUint32(0, true) / DECIPASCALS_PER_HECTOPASCAL;
  return createPressureReading('ESS', { pressureHpa });
}

function parseSensBox(bytes) {
  if (bytes.length < SENSBOX_ALTITUDE_OFFSET + Int16Array.BYTES_PER_ELEMENT) {
    return null;
  }
  const standardAltitudeM = createDataView(bytes).getInt16(SENSBOX_ALTITUDE_OFFSET, true);
  return createPressureReading('SensBox', { standardAltitudeM });
}

const BINARY_PARSERS = { environmentalSensing: parseEnvironmentalSensing, sensBox: parseSensBox };

/** PRS has no checksum. A median of three removes an isolated corrupt value of any size. */
function createSpikeFilter() {
  let pressuresHpa = [];

  return function filterReading(reading) {
    if (reading?.formatName !== 'PRS') {
      return reading;
    }
    pressuresHpa = [...pressuresHpa, reading.pressureHpa].slice(-MEDIAN_WINDOW_SIZE);
    if (pressuresHpa.length < MEDIAN_WINDOW_SIZE) {
      return null;
    }
    return { ...reading, pressureHpa: calculateMedian(pressuresHpa) };
  };
}

/** Returns `decodePacket(bytes)` for one characteristic, which returns the packet's readings. */
export function createPacketDecoder(encoding) {
  if (encoding !== 'text') {
    return (bytes) => [BINARY_PARSERS[encoding](bytes)].filter(Boolean);
  }
  const appendPacket = createLineAssembler();
  const filterReading = createSpikeFilter();
  return (bytes) =>
    appendPacket(bytes)
      .map((line) => filterReading(parsePressureSentence(line)))
      .filter(Boolean);
}
