import './mockNativeModules';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { emitAppState } from '../nativeModules/appState';
import { createNativeLocation, executeTask, locationModule } from '../nativeModules/location';
import { selectStoredValues } from '../nativeModules/sqlite';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const MAX_LAYOUT_DEPTH = 4;

jest.useFakeTimers();

function launchApp() {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />);
  fireEvent(screen.root.findByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { frame: FRAME, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
  await layOutViews();
}

/** Jest has no layout pass, and maps and dialogs mount only once they have a size. */
async function layOutViews() {
  const event = { nativeEvent: { layout: FRAME }, persist() {} };
  for (let depth = 0; depth < MAX_LAYOUT_DEPTH; depth += 1) {
    const views = screen.root.findAll(
      ({ type, props }) => typeof type === 'string' && props.onLayout,
    );
    await act(async () => views.forEach((view) => view.props.onLayout(event)));
  }
}

/** Delivers a fix each second, 11 m apart. */
async function flyThroughAltitudes(ellipsoidAltitudesM) {
  for (const [index, altitude] of ellipsoidAltitudesM.entries()) {
    await act(() => jest.advanceTimersByTimeAsync(1000));
    await act(() =>
      executeTask({ locations: [createNativeLocation({ longitude: index * 0.0001, altitude })] }),
    );
  }
}

test('records a flight through the task while the app is in the background', async () => {
  launchApp();
  await pressButton('Accept');
  await pressButton('Record');
  await pressButton('Start recording');
  await screen.findByRole('button', { name: 'Stop' });

  await act(async () => emitAppState('background'));
  await flyThroughAltitudes([1017.16, 1019.16, 1021.16]);
  await act(async () => emitAppState('active'));
  await pressButton('Stop');
  await pressButton('Save');
  await waitFor(() => expect(locationModule.stopLocationUpdatesAsync).toHaveBeenCalled());
  await layOutViews();

  expect(selectStoredValues('SELECT state FROM flights')).toEqual([['finished']]);
  expect(selectStoredValues('SELECT round(gpsAltM) FROM trackPoints ORDER BY t').flat()).toEqual([
    1000, 1002, 1004,
  ]);
});
