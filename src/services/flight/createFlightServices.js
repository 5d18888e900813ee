import { createFlightRepository } from '../../database/flightRepository';
import { createRecordingRepository } from '../../database/recordingRepository';
import { createFixProcessor } from './createFixProcessor';
import { createInstruments } from './createInstruments';
import { createLiveTrack } from './createLiveTrack';
import { createLocationAccess } from './createLocationAccess';
import { createRecorder } from './createRecorder';
import { createSensorInput } from './createSensorInput';

/** The services between the sensors and the flight log. */
export function createFlightServices(services) {
  const flightRepository = createFlightRepository(services);
  const recordingRepository = createRecordingRepository(services);
  const locationAccess = createLocationAccess(services);
  const recorder = createRecorder({ ...services, flightRepository, recordingRepository });
  const instruments = createInstruments({ ...services, recorder });
  const dependencies = { ...services, flightRepository, locationAccess, recorder, instruments };
  const fixProcessor = createFixProcessor(dependencies);
  return {
    flightRepository,
    locationAccess,
    recorder,
    instruments,
    fixProcessor,
    liveTrack: createLiveTrack(dependencies),
    sensorInput: createSensorInput({ ...dependencies, fixProcessor }),
  };
}
