import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useFlyDisplay } from '../hooks/useFlyDisplay';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { useLiveState } from '../hooks/useLiveState';
import { useTranslator } from '../hooks/useSettings';
import { useSinglePress } from '../hooks/useSinglePress';
import { COLORS, RADII } from '../styles/tokens';

const DURATION_MILLIS = 5000;

// Both offsets clear the tab bar. In portrait there is room to clear a screen's action buttons too.
const PORTRAIT_OFFSET = 124;
const LANDSCAPE_OFFSET = 44;

// In the air, Fly has one row of buttons and no tabs.
const AIRBORNE_OFFSET = 60;

const SNACKBAR_STYLE = {
  borderColor: COLORS.outline,
  borderRadius: RADII.mapButton,
  borderWidth: 1,
  maxWidth: 480,
  width: '92%',
};

export default function SnackbarHost() {
  const t = useTranslator();
  const isFlyVisible = useFlyDisplay((state) => state.isVisible);
  const isInFlight = useLiveState(({ phase }) => phase.isInFlight);
  const groundOffset = useIsLandscape() ? LANDSCAPE_OFFSET : PORTRAIT_OFFSET;
  const bottom = isFlyVisible && isInFlight ? AIRBORNE_OFFSET : groundOffset;
  const { messages } = useServices();
  const message = useStore(messages.store, (state) => state.message);
  const isTouchLocked = useFlyDisplay((state) => state.isLocked);
  const runAction = useSinglePress(message?.action?.onPress);
  if (message === null) {
    return null;
  }
  const { id, key, values } = message;
  const action = isTouchLocked ? undefined : message.action;
  // A new portal for each message places it above any open sheet or dialog.
  return (
    <Portal key={id}>
      <Snackbar
        visible
        duration={DURATION_MILLIS}
        onDismiss={messages.dismissMessage}
        action={action && { label: t(action.labelKey), onPress: runAction }}
        wrapperStyle={{ bottom, alignItems: 'center' }}
        style={SNACKBAR_STYLE}
        pointerEvents={action ? 'box-none' : 'none'}
      >
        {t(key, values)}
      </Snackbar>
    </Portal>
  );
}
