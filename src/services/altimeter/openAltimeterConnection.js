import { ALTIMETER_TRANSPORTS } from '../../config/altimeterTransports';
import { createPacketDecoder } from '../../formats/altimeter/createPacketDecoder';
import { createPressureSampler } from './createPressureSampler';

const SILENCE_TIMEOUT_MILLIS = 3000;
// Connecting again takes seconds, so a silent link first gets time to recover.
const LINK_TIMEOUT_MILLIS = 10_000;
// Service discovery has no timeout of its own.
const SETUP_TIMEOUT_MILLIS = 45_000;

function findTransports(characteristics) {
  return Object.values(ALTIMETER_TRANSPORTS).filter((transport) =>
    characteristics.some(
      ({ serviceUuid, characteristicUuid }) =>
        serviceUuid === transport.serviceUuid &&
        characteristicUuid === transport.characteristicUuid,
    ),
  );
}

/**
 * Connects to a device once and feeds its pressure to the instruments. It calls `onReading(reading)`
 * for each packet with pressure, `onSilence()` when they pause, and finally `onClose(reason)` with
 * 'unreachable', 'unsupported', 'silent' or 'cancelled'.
 */
export function openAltimeterConnection(services, deviceId, { onReading, onSilence, onClose }) {
  const { bluetooth, clock } = services.platform;
  const sampler = createPressureSampler(services);
  let phase = 'connecting';
  let lastActivityTime = clock.getMonotonicTime();
  let selectedFormat = null;
  let unsubscribeFunctions = [];

  function closeConnection(reason) {
    if (phase === 'closed') {
      return;
    }
    phase = 'closed';
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    bluetooth.disconnectDevice(deviceId);
    sampler.resetSource();
    onClose(reason);
  }

  /** Mixed formats would add their rounding and offsets to the vario. Pressure is preferred. */
  function selectReadings(transport, readings) {
    for (const { formatName, isFromAltitude } of readings) {
      if (selectedFormat === null || (selectedFormat.isFromAltitude && !isFromAltitude)) {
        selectedFormat = { transport, formatName, isFromAltitude };
        sampler.resetSource();
      }
    }
    return readings.filter(
      ({ formatName, isFromAltitude }) =>
        transport === selectedFormat.transport &&
        formatName === selectedFormat.formatName &&
        isFromAltitude === selectedFormat.isFromAltitude,
    );
  }

  function subscribeToTransport(transport) {
    const decodePacket = createPacketDecoder(transport.encoding);
    return bluetooth.addPacketListener(deviceId, transport, (bytes) => {
      // Packets that are already queued still arrive after the listener has been removed.
      const readings = phase === 'closed' ? [] : selectReadings(transport, decodePacket(bytes));
      if (readings.length > 0) {
        phase = 'streaming';
        lastActivityTime = clock.getMonotonicTime();
        sampler.addPressures(readings.map((reading) => reading.pressureHpa));
        onReading(readings.at(-1));
      }
    });
  }

  async function establishLink() {
    const transports = findTransports(await bluetooth.connectDevice(deviceId));
    if (phase === 'closed') {
      await bluetooth.disconnectDevice(deviceId);
    } else if (transports.length === 0) {
      closeConnection('unsupported');
    } else {
      phase = 'silent';
      lastActivityTime = clock.getMonotonicTime();
      // A device can offer several transports and send on only one of them.
      unsubscribeFunctions = [
        ...transports.map(subscribeToTransport),
        bluetooth.addDisconnectListener(deviceId, () => closeConnection('unreachable')),
      ];
    }
  }

  establishLink().catch(() => closeConnection('unreachable'));

  return {
    closeConnection,

    /** The connection has no timer: its owner calls this regularly. */
    checkTimeouts() {
      const idleMillis = clock.getMonotonicTime() - lastActivityTime;
      if (phase === 'connecting' && idleMillis >= SETUP_TIMEOUT_MILLIS) {
        closeConnection('unreachable');
      }
      if (phase === 'streaming' && idleMillis >= SILENCE_TIMEOUT_MILLIS) {
        phase = 'silent';
        sampler.resetSource();
        onSilence();
      }
      if (phase === 'silent' && idleMillis >= LINK_TIMEOUT_MILLIS) {
        closeConnection('silent');
      }
    },
  };
}
