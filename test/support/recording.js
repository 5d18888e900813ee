import { TEST_START_TIME } from '../fakes/createFakeClock';
import { createTestServices } from './createTestServices';
import { createFixAt, emitFixesInRealTime } from './fixes';

/** Returns test services that are recording, with the `flightId`. */
export async function startTestRecording(options) {
  const services = await createTestServices(options);
  const flightId = await services.recorder.startRecording();
  await services.backgroundTasks.waitUntilIdle();
  return { ...services, flightId };
}

/** Delivers the fixes of `createFixAt` for timesS, each at its own time. */
export function emitFixesAt({ platform }, timesS) {
  return emitFixesInRealTime(
    platform,
    timesS.map((timeS) => createFixAt(timeS)),
  );
}

/** Returns the times of a flight's stored points, in seconds after the start of the test. */
export async function listStoredTimes({ flightRepository }, flightId) {
  const points = await flightRepository.listTrackPoints(flightId);
  return points.map((point) => (point.t - TEST_START_TIME) / 1000);
}
