import { deliverLocation, launchApp, pressButton } from './launchApp';
import { act } from '@testing-library/react-native';
import { emitAppState } from '../nativeModules/appState';
import { selectStoredValues } from '../nativeModules/sqlite';

/** Delivers a fix each second, 11 m apart. */
async function flyThroughAltitudes(ellipsoidAltitudesM) {
  for (const [index, altitude] of ellipsoidAltitudesM.entries()) {
    await deliverLocation({ longitude: index * 0.0001, altitude });
  }
}

test('records a flight through the task while the app is in the background', async () => {
  await launchApp();
  await pressButton('Accept');
  await pressButton('Record');
  await pressButton('Start recording');

  await act(async () => emitAppState('background'));
  await flyThroughAltitudes([1017.16, 1019.16, 1021.16]);
  await act(async () => emitAppState('active'));
  await pressButton('Stop');
  await pressButton('Save');

  expect(selectStoredValues('SELECT state FROM flights')).toEqual([['finished']]);
  expect(selectStoredValues('SELECT round(gpsAltM) FROM trackPoints ORDER BY t').flat()).toEqual([
    1000, 1002, 1004,
  ]);
});
