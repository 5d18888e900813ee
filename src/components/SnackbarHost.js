import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useTranslator } from '../hooks/useSettings';
import { RADII } from '../styles/tokens';

const DURATION_MILLIS = 5000;

// The offset clears the tab bar, and the action buttons at the bottom of a screen.
const WRAPPER_STYLE = { bottom: 124, alignItems: 'center' };
const SNACKBAR_STYLE = { borderRadius: RADII.mapButton, maxWidth: 480, width: '92%' };

export default function SnackbarHost() {
  const t = useTranslator();
  const { messages } = useServices();
  const message = useStore(messages.store, (state) => state.message);
  if (message === null) {
    return null;
  }
  const { id, key, values, action } = message;
  // A new portal for each message places it above any open sheet or dialog.
  return (
    <Portal key={id}>
      <Snackbar
        visible
        duration={DURATION_MILLIS}
        onDismiss={messages.dismissMessage}
        action={action && { label: t(action.labelKey), onPress: action.onPress }}
        wrapperStyle={WRAPPER_STYLE}
        style={SNACKBAR_STYLE}
        pointerEvents={action ? 'box-none' : 'none'}
      >
        {t(key, values)}
      </Snackbar>
    </Portal>
  );
}
