import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import AirspaceLayer from '../../../src/components/map/AirspaceLayer';
import BaseMap from '../../../src/components/map/BaseMap';
import BookmarkLayer from '../../../src/components/map/BookmarkLayer';
import FlightTrackLayer from '../../../src/components/map/FlightTrackLayer';
import { ReadingsContext } from '../../../src/context/ReadingsContext';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { parseOpenAir } from '../../../src/formats/openair/parseOpenAir';
import { createQueryClient } from '../../../src/hooks/createQueryClient';
import SelectionMap from '../../../src/screens/maps/SelectionMap';
import { buildBoxText } from '../../support/airspace';
import { createTestServices } from '../../support/createTestServices';

const INITIAL_CAMERA = { centerCoordinate: [11, 47], zoomLevel: 11 };
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const setCamera = jest.fn();
let services;

function Camera({ ref }) {
  useImperativeHandle(ref, () => ({ setCamera }));
  return null;
}

function NativeComponent({ id = 'map', children, ...nativeProps }) {
  return (
    <View testID={id} nativeProps={nativeProps}>
      {children}
    </View>
  );
}

const getNativeProps = (id) => screen.getByTestId(id).props.nativeProps;

function createMapState([lon, lat]) {
  const bounds = { sw: [lon - 0.1, lat - 0.1], ne: [lon + 0.1, lat + 0.1] };
  return { properties: { center: [lon, lat], zoom: 11, bounds }, gestures: {} };
}

async function renderWithLayout(element) {
  render(
    <ServicesContext value={services}>
      <QueryClientProvider client={createQueryClient(services)}>
        <ReadingsContext value={services.live.store}>{element}</ReadingsContext>
      </QueryClientProvider>
    </ServicesContext>,
  );
  const layoutEvent = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };
  screen.root
    .findAll((node) => typeof node.type === 'string' && node.props.onLayout)
    .forEach((node) => fireEvent(node, 'layout', layoutEvent));
  await screen.findByTestId('map');
}

function renderMap(layer, mapProps) {
  return renderWithLayout(
    <BaseMap initialCamera={INITIAL_CAMERA} {...mapProps}>
      {layer}
    </BaseMap>,
  );
}

async function renderBookmarks() {
  const bookmarks = [
    { name: 'Launch', lat: 47, lon: 11, description: '', photoNames: [] },
    { name: 'Distant launch', lat: 45, lon: 6, description: '', photoNames: [] },
  ];
  await services.bookmarkRepository.addToSet({ name: 'Sites', bookmarks });
  await renderMap(<BookmarkLayer onSelect={() => {}} />);
  await screen.findByText('Launch');
}

async function renderAirspace() {
  await services.airspaceLibrary.saveFile('box.txt', parseOpenAir(buildBoxText()).airspaces);
  const { bbox } = services.airspaceLibrary.store.getState().files[0];
  await renderMap(<AirspaceLayer />, { bbox });
  await waitFor(() => expect(getNativeProps('airspace-areas').shape.features).toHaveLength(1));
}

beforeEach(async () => {
  setCamera.mockClear();
  services = await createTestServices();
  services.platform.mapComponents = {
    Camera,
    MapView: NativeComponent,
    ShapeSource: NativeComponent,
    FillLayer: NativeComponent,
    LineLayer: NativeComponent,
    CircleLayer: NativeComponent,
    MarkerView: View,
    RasterSource: View,
    RasterLayer: View,
  };
});

afterEach(() => jest.restoreAllMocks());

test('sends the first camera again, because Android loses the latitude of defaultSettings', async () => {
  await renderMap();

  expect(setCamera).toHaveBeenCalledWith({
    ...INITIAL_CAMERA,
    animationMode: 'none',
    animationDuration: 0,
  });
});

test('asks for a TextureView, over which Android draws marker views', async () => {
  await renderMap();

  expect(getNativeProps('map').surfaceView).toBe(false);
});

test('ignores the position [0, 0] that Android reports at startup', async () => {
  const onCameraChanged = jest.fn();
  await renderMap(null, { onCameraChanged });

  act(() => getNativeProps('map').onCameraChanged(createMapState([0, 0])));

  expect(onCameraChanged).not.toHaveBeenCalled();
});

test('moves the region frame to the idle camera when Android drops the last camera event', async () => {
  const onChange = jest.fn();
  await renderWithLayout(<SelectionMap insets={NO_INSETS} onChange={onChange} />);

  act(() => getNativeProps('map').onMapIdle(createMapState([6, 45])));

  const [west, , east] = onChange.mock.lastCall[0];
  expect((west + east) / 2).toBeCloseTo(6);
});

test.each(['fill', 'band', 'outline'])(
  'gives the airspace %s a filter that reads a property, as iOS requires',
  async (layerName) => {
    await renderAirspace();

    const { filter } = getNativeProps(`airspace-areas-${layerName}`);
    expect(JSON.stringify(filter)).toMatch(/\["(get|has)"/);
  },
);

test.each([
  ['ios', 44],
  ['android', 132],
])('on %s with three pixels per point, gives a bookmark a hitbox of %d', async (os, size) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

  await renderBookmarks();

  expect(getNativeProps('bookmarks').hitbox).toEqual({ width: size, height: size });
});

test('sends only the bookmarks near the view', async () => {
  await renderBookmarks();

  expect(getNativeProps('bookmarks').shape.features).toHaveLength(1);
});

test('sends the bookmarks of another area once the map shows it', async () => {
  await renderBookmarks();

  act(() => getNativeProps('map').onCameraChanged(createMapState([6, 45])));

  expect(await screen.findByText('Distant launch')).toBeOnTheScreen();
});

test('sends a long track in parts that join', async () => {
  const points = Array.from({ length: 4000 }, (_, index) => ({ lat: 47, lon: index / 1e4 }));

  await renderMap(<FlightTrackLayer points={points} />);
  await screen.findByTestId('flight-track-1');

  const getLine = (id) => getNativeProps(id).shape.features[0].geometry.coordinates[0];
  expect(getLine('flight-track-1')[0]).toEqual(getLine('flight-track-0').at(-1));
});
