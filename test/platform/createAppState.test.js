import { emitAppState, splashScreenModule } from '../nativeModules/appState';
import { createAppState } from '../../src/platform/createAppState';

function recordChanges(initialState, nextStates) {
  emitAppState(initialState);
  const changes = [];
  const removeListener = createAppState().addListener((isActive) => changes.push(isActive));
  nextStates.forEach(emitAppState);
  removeListener();
  return changes;
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
  ['unknown', false],
])('in the state %s isActive returns %s', (state, expected) => {
  emitAppState(state);

  expect(createAppState().isActive()).toBe(expected);
});

test('reports no change under a system prompt or Control Center', () => {
  expect(recordChanges('active', ['inactive', 'active'])).toEqual([]);
});

test('reports leaving and returning once each', () => {
  expect(recordChanges('active', ['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

test('reports the first activation after a launch in the background', () => {
  expect(recordChanges('background', ['active'])).toEqual([true]);
});

test('prevents the splash screen from hiding by itself', () => {
  createAppState();

  expect(splashScreenModule.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen on request', () => {
  createAppState().hideSplashScreen();

  expect(splashScreenModule.hide).toHaveBeenCalledTimes(1);
});
