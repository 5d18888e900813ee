import { useWindowDimensions } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../context/ServicesContext';
import { calculateSnackbarFrame } from '../domain/layout/snackbarFrame';
import { useFlyDisplay } from '../hooks/useFlyDisplay';
import { useHasTabBar } from '../hooks/useHasTabBar';
import { useIsLandscape } from '../hooks/useIsLandscape';
import { MESSAGE_DURATION_MILLIS, useMessage } from '../hooks/useMessage';
import { useTranslator } from '../hooks/useSettings';
import { useSinglePress } from '../hooks/useSinglePress';
import { COLORS, RADII } from '../styles/tokens';
import AppText, { MAX_FONT_SCALE } from './AppText';

const SNACKBAR_STYLE = {
  borderColor: COLORS.outline,
  borderRadius: RADII.mapButton,
  borderWidth: 1,
  flexWrap: 'wrap',
  justifyContent: 'flex-end',
  margin: 0,
};

// An action that would leave the text less than this goes below it.
const CONTENT_STYLE = { minWidth: '55%' };

/** Shows the current message, except on Fly in the air, where it is a banner. */
export default function SnackbarHost() {
  const t = useTranslator();
  const { messages } = useServices();
  const { left, bottom, width } = calculateSnackbarFrame({
    windowSize: useWindowDimensions(),
    insets: useSafeAreaInsets(),
    isLandscape: useIsLandscape(),
    hasTabBar: useHasTabBar(),
    isOnFly: useFlyDisplay((state) => state.isVisible),
  });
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
        action={
          action && {
            label: t(action.labelKey),
            maxFontSizeMultiplier: MAX_FONT_SCALE,
            onPress: runAction,
          }
        }
        wrapperStyle={{ left, bottom, width, paddingBottom: 0, paddingHorizontal: 0 }}
        style={SNACKBAR_STYLE}
        contentStyle={CONTENT_STYLE}
        pointerEvents={action ? 'box-none' : 'none'}
      >
        <AppText>{t(key, values)}</AppText>
      </Snackbar>
    </Portal>
  );
}
