// The system can start index.js only to run the location task; no component is then mounted.
import './mockNativeModules';
import '../../index';
import { NativeModules } from 'react-native';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import { createServices } from '../../src/services/createServices';
import { createNativeLocation, executeTask, locationModule } from '../nativeModules/location';
import { selectStoredValues } from '../nativeModules/sqlite';

test('shows no permission prompt', () => {
  expect(locationModule.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(NativeModules.BlePlx.createClient).not.toHaveBeenCalled();
});

test('appends to the flight that an earlier process was recording', async () => {
  const flightId = await createServices(createNativePlatform()).recorder.startRecording();

  await executeTask({ locations: [createNativeLocation({ latitude: 47.305 })] });

  expect(selectStoredValues('SELECT flightId, lat FROM trackPoints')).toEqual([[flightId, 47.305]]);
});
