import { mapboxModule } from '../nativeModules/mapbox';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { createMapComponents } from '../../src/platform/createMapComponents';

async function renderMap(props) {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  const { MapView } = createMapComponents();
  render(<MapView testID="map" {...props} />);
  await act(() => jest.runOnlyPendingTimersAsync());
}

jest.useFakeTimers();

beforeEach(() => jest.clearAllMocks());
afterEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

test('has no components without a token', () => {
  expect(createMapComponents()).toBeNull();
});

test('has no components with a blank token', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = ' ';

  expect(createMapComponents()).toBeNull();
});

test('finds every component in the library', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

  expect(Object.values(createMapComponents())).not.toContain(undefined);
});

test('does not start Mapbox before a map renders', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';

  createMapComponents();

  expect(mapboxModule.setAccessToken).not.toHaveBeenCalled();
});

test('creates no map while the token is being set', async () => {
  mapboxModule.setAccessToken.mockReturnValueOnce(new Promise(() => {}));

  await renderMap();

  expect(screen.queryByTestId('map')).toBeNull();
  expect(mapboxModule.setTelemetryEnabled).not.toHaveBeenCalled();
});

test('mounts the map once the token is set', async () => {
  await renderMap();

  expect(mapboxModule.setAccessToken).toHaveBeenCalledWith('pk.test');
  expect(screen.getByTestId('map')).toBeOnTheScreen();
});

test("passes the ref to the library's map", async () => {
  const ref = createRef();

  await renderMap({ ref });

  expect(ref.current.getCoordinateFromView).toBeInstanceOf(Function);
});

test('switches telemetry off', async () => {
  await renderMap();

  expect(mapboxModule.setTelemetryEnabled).toHaveBeenCalledWith(false);
});

test('names the app in the User-Agent', async () => {
  await renderMap();

  expect(mapboxModule.addCustomHeader).toHaveBeenCalledWith(
    'User-Agent',
    expect.stringMatching(/^Ridgewing\/\d/),
  );
});
