import { act, fireEvent, screen } from '@testing-library/react-native';
import { max, range } from 'd3-array';
import { METERS } from '../../../src/components/meters/meterTable';
import { buildBoxText } from '../../support/airspace';
import { emitFixesAt } from '../../support/recording';
import { renderFlyScreen } from './renderFlyScreen';

jest.useFakeTimers();

let spies = [];

function spyOnMethod(object, name) {
  const spy = jest.spyOn(object, name);
  spies.push(spy);
  return spy;
}

afterEach(() => {
  spies.forEach((spy) => spy.mockRestore());
  spies = [];
});

function emitFixes(services, timesS) {
  return act(() => emitFixesAt(services, timesS));
}

function listSentShapes({ mapComponents }, idPrefix) {
  return mapComponents.ShapeSource.mock.calls
    .filter(([{ id }]) => id.startsWith(idPrefix))
    .map(([{ shape }]) => shape);
}

function countSentTrackPoints(services) {
  const coordinates = listSentShapes(services, 'track-')
    .flatMap(({ features }) => features)
    .flatMap(({ geometry }) => geometry.coordinates.flat());
  return new Set(coordinates.map(String)).size;
}

function countMapUpdates({ mapComponents, setCamera }) {
  return [...Object.values(mapComponents), setCamera].flatMap(({ mock }) => mock.calls).length;
}

describe('rendering cost', () => {
  test('sends at most 300 track points per fix, except for one history update in 299 fixes', async () => {
    const services = await renderFlyScreen();
    await emitFixes(services, range(900));

    const pointCounts = [];
    for (const timeS of range(900, 1199)) {
      jest.clearAllMocks();
      await emitFixes(services, [timeS]);
      pointCounts.push(countSentTrackPoints(services));
    }

    expect(pointCounts.filter((count) => count > 300)).toHaveLength(1);
    expect(max(pointCounts.filter((count) => count <= 300))).toBe(300);
  });

  test('renders the vario, but neither the map nor the speed, for a barometer sample', async () => {
    const renderVario = spyOnMethod(METERS.vario, 'Renderer');
    const renderSpeed = spyOnMethod(METERS.speed, 'Renderer');
    const services = await renderFlyScreen();
    await emitFixes(services, range(5));
    jest.clearAllMocks();

    for (const index of range(15)) {
      await act(async () => {
        services.platform.clock.advanceTime(200);
        services.platform.barometer.emitPressure(800 - index * 0.05);
      });
    }

    expect(renderVario).toHaveBeenCalled();
    expect(renderSpeed).not.toHaveBeenCalled();
    expect(countMapUpdates(services)).toBe(0);
  });

  test('sends the airspace shapes once, through fixes that raise a warning', async () => {
    const services = await renderFlyScreen();
    const text = buildBoxText({ westM: -5000, southM: 800 });
    await act(() => services.airspaceImport.importOpenAir({ fileName: 'box.txt', text }));

    for (const timeS of range(40)) {
      await emitFixes(services, [timeS]);
    }

    expect(screen.getByText(/^BOX, /)).toBeOnTheScreen();
    const shapes = listSentShapes(services, 'airspace-');
    expect(shapes.filter(({ features }) => features.length > 0)).toHaveLength(1);
  });

  test.each([
    ['in the background', ({ platform }) => platform.appState.setActive(false)],
    ['under another tab', async () => fireEvent.press(screen.getByRole('tab', { name: /More/ }))],
  ])('does no map or meter work %s', async (_, hideScreen) => {
    const services = await renderFlyScreen();
    await act(() => services.recorder.startRecording());
    await act(async () => services.goTo.setDestination({ name: 'Goal', lat: 48, lon: 11 }));
    const selectors = Object.values(METERS).map((meter) => spyOnMethod(meter, 'selectValues'));
    await emitFixes(services, range(3));
    await act(() => hideScreen(services));
    jest.clearAllMocks();

    await emitFixes(services, range(3, 10));

    expect(countMapUpdates(services)).toBe(0);
    expect(selectors.flatMap(({ mock }) => mock.calls)).toHaveLength(0);
  });

  test('renders no meter of a page that is not shown', async () => {
    const selectThermalValues = spyOnMethod(METERS.thermal, 'selectValues');

    await emitFixes(await renderFlyScreen(), range(30));

    expect(selectThermalValues).not.toHaveBeenCalled();
  });

  test('shows current values on return from the background', async () => {
    const services = await renderFlyScreen({ transport: 'car' });
    await act(() => services.recorder.startRecording());
    await act(() => services.platform.appState.setActive(false));
    await emitFixes(services, range(61));

    await act(() => services.platform.appState.setActive(true));

    expect(screen.getByLabelText('Distance: 600 m')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  function throwRenderError() {
    throw new Error('Render failure');
  }

  beforeEach(() => {
    spyOnMethod(console, 'error').mockImplementation(() => {});
  });

  test.each([
    ['vario', 'selectValues'],
    ['vario', 'Renderer'],
  ])('in %s.%s leaves Stop and the other meters', async (type, methodName) => {
    spyOnMethod(METERS[type], methodName).mockImplementation(throwRenderError);
    const services = await renderFlyScreen();

    await act(() => services.recorder.startRecording());
    await emitFixes(services, [0]);

    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
    expect(screen.getByLabelText('Altitude: 1900 m')).toBeOnTheScreen();
  });

  test.each(['ShapeSource', 'MapView'])('in a %s leaves Stop', async (componentName) => {
    const services = await renderFlyScreen();
    await act(() => services.recorder.startRecording());
    services.mapComponents[componentName].mockImplementation(throwRenderError);

    await emitFixes(services, range(3));
    fireEvent.press(screen.getByRole('switch', { name: 'Follow my position' }));

    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
    expect(await screen.findByText(/could not be drawn/)).toBeOnTheScreen();
  });

  test('in a meter is retried after 30 s', async () => {
    const renderDistance = spyOnMethod(METERS.distance, 'Renderer');
    const renderNormally = renderDistance.getMockImplementation();
    renderDistance.mockImplementation(throwRenderError);
    const { platform } = await renderFlyScreen({ transport: 'car' });
    renderDistance.mockImplementation(renderNormally);

    await act(async () => platform.clock.advanceTime(30_000));

    expect(screen.queryByText('Error')).not.toBeOnTheScreen();
  });
});

describe('meters', () => {
  test('has no vario for ground transport', async () => {
    await renderFlyScreen({ transport: 'bike' });

    expect(screen.queryByLabelText(/^Vario:/)).not.toBeOnTheScreen();
  });

  test('shows the GPS altitude minus the ground elevation as the height above ground', async () => {
    const services = await renderFlyScreen();
    await emitFixes(services, [0]);

    act(() => services.live.store.setState({ groundElevationM: 1188 }));

    expect(screen.getByText('712 AGL')).toBeOnTheScreen();
  });

  test('shows no height above ground without terrain', async () => {
    await emitFixes(await renderFlyScreen(), [0]);

    expect(screen.getByText('— AGL')).toBeOnTheScreen();
  });
});

test.each([
  ['connected', 'External altimeter connected'],
  ['disconnected', 'External altimeter disconnected'],
])('shows the Bluetooth chip of a %s altimeter', async (status, label) => {
  const { externalAltimeter } = await renderFlyScreen();

  act(() => externalAltimeter.store.setState({ status }));

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
});

test('shows the gesture hint until it is dismissed', async () => {
  await renderFlyScreen();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Got it' })));

  expect(screen.queryByText('Three gestures')).not.toBeOnTheScreen();
});
