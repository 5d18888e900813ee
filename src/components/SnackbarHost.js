import { Portal, Snackbar } from 'react-native-paper';
import { useServices } from '../context/ServicesContext';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { MESSAGE_DURATION_MILLIS, useMessage } from '../hooks/useMessage';
import { useTranslator } from '../hooks/useSettings';
import { useSinglePress } from '../hooks/useSinglePress';
import { COLORS, RADII } from '../styles/tokens';
import { MAX_FONT_SCALE } from './AppText';

// Both offsets clear the tab bar, or a screen's action buttons.
const PORTRAIT_OFFSET = 124;
const LANDSCAPE_OFFSET = 64;

const SNACKBAR_STYLE = {
  borderColor: COLORS.outline,
  borderRadius: RADII.mapButton,
  borderWidth: 1,
  maxWidth: 480,
  width: '92%',
};

/** Shows the current message, except on Fly in the air, where it is a banner. */
export default function SnackbarHost() {
  const t = useTranslator();
  const { messages } = useServices();
  const bottom = useIsLandscape() ? LANDSCAPE_OFFSET : PORTRAIT_OFFSET;
  const message = useMessage('snackbar');
  const runAction = useSinglePress(message?.action?.onPress);
  if (message === null) {
    return null;
  }
  const { id, key, values, action } = message;
  // A new portal for each message places it above any open sheet or dialog.
  return (
    <Portal key={id}>
      <Snackbar
        visible
        duration={MESSAGE_DURATION_MILLIS}
        onDismiss={messages.dismissMessage}
        action={action && { label: t(action.labelKey), onPress: runAction }}
        wrapperStyle={{ bottom, alignItems: 'center' }}
        style={SNACKBAR_STYLE}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        pointerEvents={action ? 'box-none' : 'none'}
      >
        {t(key, values)}
      </Snackbar>
    </Portal>
  );
}
