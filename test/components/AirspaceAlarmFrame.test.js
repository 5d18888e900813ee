import { act, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';
import AirspaceAlarmFrame from '../../src/components/airspace/AirspaceAlarmFrame';
import OverlayCount from '../../src/components/overlays/OverlayCount';
import { ServicesContext } from '../../src/context/ServicesContext';

jest.mock('../../src/components/airspace/AirspaceAlarm', () => () => null);

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const SHOW_EVENT = Platform.select({ ios: 'keyboardWillShow', android: 'keyboardDidShow' });

/** Returns the view of the content, laid out below an alarm 100 high in a window 800 high. */
async function renderBelowAlarm() {
  const services = {
    live: { store: createStore(() => ({ airspace: { isOnGround: false, alerts: [{}] } })) },
    flyDisplay: { store: createStore(() => ({ isVisible: false })) },
  };
  render(
    <ServicesContext value={services}>
      <SafeAreaInsetsContext value={INSETS}>
        <OverlayCount>
          <AirspaceAlarmFrame />
        </OverlayCount>
      </SafeAreaInsetsContext>
    </ServicesContext>,
  );
  const content = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { x: 0, y: 100, width: 400, height: 700 };
  await act(() => content.props.onLayout({ nativeEvent: { layout }, persist() {} }));
  return content;
}

test('the content below an alarm ends at the top of the keyboard', async () => {
  const content = await renderBelowAlarm();

  await act(async () => DeviceEventEmitter.emit(SHOW_EVENT, { endCoordinates: { screenY: 500 } }));

  expect(content).toHaveStyle({ paddingBottom: 300 });
});
