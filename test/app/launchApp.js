// Renders the real index.js with the styles that NativeWind compiles for a phone.
import './mockNativeModules';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { render, setupAllComponents } from 'react-native-css-interop/test';
import App from '../../App';
import { compileStylesheet } from '../../scripts/compileStylesheet';
import TabNavigator from '../../src/navigation/TabNavigator';
import { createNativePlatform } from '../../src/platform/createNativePlatform';
import { createNativeLocation, executeTask } from '../nativeModules/location';
import { setInitialDatabase } from '../nativeModules/sqlite';
import { installReleaseFiles, readReleaseFile } from '../support/releaseFixtures';

const FRAME = { x: 0, y: 0, width: 390, height: 844 };
const MAX_LAYOUT_DEPTH = 4;

const css = compileStylesheet(Platform.OS);
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

setupAllComponents();
// JSZip schedules its work with setImmediate.
jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });

/** Puts the data of a release on the phone. Call it before the first launch. */
export async function installReleaseData(version) {
  setInitialDatabase(readReleaseFile(version, 'ridgewing.db'));
  await installReleaseFiles(createNativePlatform(), version);
}

/** Mounts the UI and returns the services. As on Android, they outlive it until the test file ends. */
export async function launchApp() {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  require('../../index');
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  const RootComponent = getRootComponent();
  render(<RootComponent />, { css, cssOptions: { inlineRem: 16 } });
  fireEvent(screen.root.findByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: { frame: FRAME, insets: { top: 47, right: 0, bottom: 34, left: 0 } },
  });
  await layOutViews();
  return screen.UNSAFE_getByType(App).props.services;
}

/** Jest has no layout pass, and maps and dialogs mount only once they have a size. */
async function layOutViews() {
  const event = { nativeEvent: { layout: FRAME }, persist() {} };
  for (let depth = 0; depth < MAX_LAYOUT_DEPTH; depth += 1) {
    await act(() => jest.advanceTimersByTimeAsync(100));
    const views = screen.root.findAll(
      ({ type, props }) => typeof type === 'string' && props.onLayout,
    );
    await act(async () => views.forEach((view) => view.props.onLayout(event)));
  }
}

export function getNavigation() {
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

export async function openScreen(name, params) {
  await act(async () => getNavigation().navigate(name, params));
  await layOutViews();
}

export async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
  await layOutViews();
}

/** Delivers a location through the recording task, a second after the previous one. */
export async function deliverLocation(coords) {
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await act(() => executeTask({ locations: [createNativeLocation(coords)] }));
}
