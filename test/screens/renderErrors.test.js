import {
  deliverLocation,
  getNavigation,
  installReleaseData,
  launchApp,
  openScreen,
  pressButton,
} from '../app/launchApp';
import { useRoute } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import * as iconTileModule from '../../src/components/IconTile';
import * as textFieldModule from '../../src/components/TextField';
import * as screenFrameModule from '../../src/navigation/ScreenFrame';
import { SCREENS } from '../app/screenTable';

const SCREEN_FAILURE_TEXT = 'This screen stopped working';
const PART_FAILURE_TEXT = /Part of this screen could not be drawn/;

const ScreenFrame = screenFrameModule.default;
let faultSpy;
let fixCount = 0;

function FaultyComponent() {
  throw new Error('Render fault');
}

function breakScreen(name) {
  faultSpy = jest.spyOn(screenFrameModule, 'default').mockImplementation(function Frame(props) {
    const isFaulty = useRoute().name === name;
    return <ScreenFrame {...props}>{isFaulty ? <FaultyComponent /> : props.children}</ScreenFrame>;
  });
}

function breakComponent(componentModule) {
  faultSpy = jest.spyOn(componentModule, 'default').mockImplementation(FaultyComponent);
}

async function launchInFlight() {
  const services = await launchApp();
  await act(() => services.recorder.startRecording());
  act(() => services.messages.dismissMessage());
  return services;
}

/** The fixes of earlier tests can add up to a takeoff, after which Stop is in the menu. */
async function pressStop() {
  if (screen.queryByRole('button', { name: 'Stop' }) === null) {
    await pressButton('Flight menu');
  }
  await pressButton('Stop');
}

/** Delivers a fix 11 m from the previous one, and returns the number of points that it added. */
async function recordNextFix({ recorder }) {
  const { pointCount } = recorder.store.getState().flight;
  fixCount += 1;
  await deliverLocation({ longitude: fixCount * 0.0001 });
  return recorder.store.getState().flight.pointCount - pointCount;
}

beforeAll(async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await installReleaseData('1.0.0');
});
afterEach(() => faultSpy?.mockRestore());

describe('a render error', () => {
  test.each(SCREENS)(
    'on $name shows a failure screen while the recording continues',
    async ({ name, routeName, getParams }) => {
      breakScreen(name);
      const services = await launchInFlight();

      await openScreen(routeName, getParams());

      expect(screen.getByText(SCREEN_FAILURE_TEXT)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
      expect(await recordNextFix(services)).toBe(1);
    },
  );

  test('on a stack screen can be left with Back', async () => {
    breakScreen('Settings');
    await launchInFlight();
    await openScreen('Settings');

    await pressButton('Back');

    expect(getNavigation().isFocused()).toBe(true);
  });

  test('on Fly leaves the tabs usable', async () => {
    breakScreen('Fly');

    await launchInFlight();

    expect(screen.getByRole('tab', { name: 'Flights' })).toBeEnabled();
  });

  test('that has passed is cleared by Try again', async () => {
    await launchInFlight();
    breakComponent(textFieldModule);
    await openScreen('CustomSource', {});
    faultSpy.mockRestore();

    await pressButton('Try again');

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });
});

describe.each([
  [
    'dialog',
    async () => {
      breakComponent(textFieldModule);
      await pressStop();
    },
  ],
  [
    'sheet',
    async () => {
      breakComponent(iconTileModule);
      await pressButton('Flight menu');
    },
  ],
  [
    'malformed import report',
    ({ importDialogs }) =>
      act(async () => {
        importDialogs.revealDialogs();
        importDialogs.showResults([null]);
      }),
  ],
])('a render error in a %s', (_, openFaultyOverlay) => {
  test('is reported', async () => {
    await openFaultyOverlay(await launchInFlight());

    expect(screen.getByText(PART_FAILURE_TEXT)).toBeOnTheScreen();
  });

  test('leaves the Fly screen usable', async () => {
    await openFaultyOverlay(await launchInFlight());
    faultSpy?.mockRestore();

    await pressStop();

    expect(screen.getByText('Save this flight?')).toBeOnTheScreen();
  });

  test('leaves the recording running', async () => {
    const services = await launchInFlight();

    await openFaultyOverlay(services);

    expect(await recordNextFix(services)).toBe(1);
  });
});
