// The browser preview hides faults that only React Native, Mapbox or NativeWind report.
import {
  deliverLocation,
  getNavigation,
  installReleaseData,
  launchApp,
  openScreen,
} from './launchApp';
import { act, screen } from '@testing-library/react-native';
import { mapboxModule } from '../nativeModules/mapbox';
import { SCREENS } from './screenTable';

// NativeWind prints its warnings with console.log.
const consoleSpies = ['error', 'warn', 'log'].map((method) => jest.spyOn(console, method));

async function openInFlight({ routeName, getParams }) {
  const { recorder } = await launchApp();
  await act(() => recorder.startRecording());
  await openScreen(routeName, getParams());
  await deliverLocation({ latitude: 47.305, longitude: 11.377, altitude: 1950 });
}

function listNativeViews() {
  return screen.root.findAll(({ type }) => typeof type === 'string');
}

function listMapLayers() {
  return listNativeViews()
    .filter(({ type }) => /^RNMBX\w+Layer$/.test(type))
    .map(({ props }) => props);
}

function listProblems() {
  return [
    ...consoleSpies.flatMap((spy) => spy.mock.calls),
    ...listNativeViews()
      .filter(({ props }) => props.className)
      .map(({ type, props }) => `${type} ignores className "${props.className}"`),
    // This throws on a phone, but not in Jest's renderer.
    ...listNativeViews()
      .filter(({ type }) => type !== 'Text')
      .flatMap(({ children }) => children.filter((child) => typeof child === 'string'))
      .map((text) => `"${text}" is outside a Text`),
    // A source passes its id only to its direct children.
    ...listMapLayers()
      .filter(({ sourceID }) => sourceID === mapboxModule.StyleSource.DefaultSourceID)
      .map(({ id }) => `Map layer ${id} has no sourceID`),
  ];
}

beforeAll(() => installReleaseData('1.0.0'));
beforeEach(() => consoleSpies.forEach((spy) => spy.mockClear()));

test('the table has every screen', async () => {
  await launchApp();
  await openScreen('Tabs', { screen: 'More' });

  const { routeNames, routes } = getNavigation().getState();
  const screenNames = [...routes[0].state.routeNames, ...routeNames.slice(1)];

  expect(SCREENS.map(({ name }) => name).sort()).toEqual(screenNames.sort());
});

test('classes become native styles', async () => {
  await launchApp();

  expect(screen.getByText('Routes')).toHaveStyle({ fontFamily: 'Inter_600SemiBold', fontSize: 11 });
});

test('the Fly map reaches Mapbox with its position layer', async () => {
  await openInFlight(SCREENS[0]);

  expect(listMapLayers().map(({ id }) => id)).toContain('position-arrow');
});

test.each(SCREENS)('$name renders in flight without a problem', async (screenEntry) => {
  await openInFlight(screenEntry);

  expect(listProblems()).toEqual([]);
  expect(screen.queryAllByText(screenEntry.expectedText)).not.toHaveLength(0);
});
