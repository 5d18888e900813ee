import { buildLk8ex1Line, XC_TRACER } from '../fixtures/bluetoothDevices';
import { createTestServices } from './createTestServices';

/** Calls `runStep(timeS)` after each step of the clock; timeS is the monotonic time. */
export async function advanceInSteps({ platform }, durationS, runStep, stepMillis = 200) {
  for (let index = 0; index < Math.round((durationS * 1000) / stepMillis); index += 1) {
    await platform.clock.advanceTimeAsync(stepMillis);
    await runStep?.(platform.clock.getMonotonicTime() / 1000);
    await platform.clock.advanceTimeAsync(0);
  }
}

export function streamPressure(services, durationS, pressureHpa = 800) {
  return advanceInSteps(services, durationS, () =>
    services.platform.bluetooth.sendText(XC_TRACER.id, buildLk8ex1Line(pressureHpa)),
  );
}

/** Connects to `device`. `pairingResult` is the promise of `pairDevice`, pending until data arrives. */
export async function startPairing(device = XC_TRACER) {
  const services = await createTestServices();
  const { bluetooth } = services.platform;
  bluetooth.addDevice(device);
  await services.bluetoothAccess.watchState();
  const pairingResult = services.externalAltimeter.pairDevice(device);
  await services.platform.clock.advanceTimeAsync(0);
  return { services, bluetooth, pairingResult };
}

/** Returns services whose XC Tracer has been sending 800 hPa for a second. */
export async function createPairedServices() {
  const { services, bluetooth } = await startPairing();
  await streamPressure(services, 1);
  return { services, bluetooth };
}

export const getAltimeterStatus = (services) => services.externalAltimeter.store.getState().status;
export const getFlightState = (services) => services.live.store.getState().flightState;
