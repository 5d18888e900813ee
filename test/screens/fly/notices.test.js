import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'd3-array';
import { Snackbar } from 'react-native-paper';
import Banner from '../../../src/components/Banner';
import { emitFixesAt } from '../../support/recording';
import { renderFlyScreen } from './renderFlyScreen';

jest.useFakeTimers();

const MESSAGE_KEY = 'bookmarks.bookmarkedHere';
const MESSAGE_TEXT = 'Position bookmarked';
const BATTERY_TITLE = 'Recording drains the battery';

// The takeoff is detected after about 16 s.
const TAKEOFF_TIME_S = 20;

async function renderInFlight(settings = { batteryWarningAccepted: true }) {
  const services = await renderFlyScreen(settings);
  await act(() => services.recorder.startRecording());
  await act(() => emitFixesAt(services, range(TAKEOFF_TIME_S)));
  return services;
}

function flyOn(services, durationS) {
  return act(() => emitFixesAt(services, range(TAKEOFF_TIME_S, TAKEOFF_TIME_S + durationS)));
}

function queryBanner(text) {
  return screen.UNSAFE_queryAllByType(Banner).find(({ props }) => props.title === text) ?? null;
}

describe('a message in the air', () => {
  test('is a banner', async () => {
    const { messages } = await renderInFlight();

    act(() => messages.showMessage(MESSAGE_KEY));

    expect(queryBanner(MESSAGE_TEXT)).not.toBeNull();
  });

  test('is no snackbar over the meters', async () => {
    const { messages } = await renderInFlight();

    act(() => messages.showMessage(MESSAGE_KEY));

    expect(screen.UNSAFE_queryByType(Snackbar)).toBeNull();
  });

  test('ends after 5 s', async () => {
    const services = await renderInFlight();
    act(() => services.messages.showMessage(MESSAGE_KEY));

    await flyOn(services, 5);

    expect(screen.queryByText(MESSAGE_TEXT)).not.toBeOnTheScreen();
  });

  test.each([
    ['ignores a tap on its action at once', 0, 0],
    ['runs its action after 1 s', 1, 1],
  ])('%s', async (_, delayS, expectedCallCount) => {
    const services = await renderInFlight();
    const action = { labelKey: 'common.edit', onPress: jest.fn() };
    act(() => services.messages.showMessage(MESSAGE_KEY, {}, action));
    await flyOn(services, delayS);

    fireEvent.press(screen.getByRole('button', { name: 'Edit' }));

    expect(action.onPress).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('is not hidden by full storage', async () => {
    const services = await renderInFlight();
    services.platform.disk.setFull(true);
    await flyOn(services, 15);
    await screen.findByText('Storage is full');

    act(() => services.messages.showMessage(MESSAGE_KEY));

    expect(screen.getByText(MESSAGE_TEXT)).toBeOnTheScreen();
  });
});

describe('the battery warning of a first recording in the air', () => {
  test('is shown after the takeoff', async () => {
    await renderInFlight({ batteryWarningAccepted: false });

    expect(screen.getByText(BATTERY_TITLE)).toBeOnTheScreen();
  });

  test('ends after 30 s without a tap', async () => {
    const services = await renderInFlight({ batteryWarningAccepted: false });

    await flyOn(services, 31);

    expect(screen.queryByText(BATTERY_TITLE)).not.toBeOnTheScreen();
  });
});
