import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSinglePress } from '../../hooks/useSinglePress';
import { RADII, SCREEN_MARGIN } from '../../styles/tokens';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconTile from '../IconTile';
import OverlayPortal from './OverlayPortal';

const MAX_WIDTH = 420;
const DIALOG_STYLE = { alignSelf: 'center', borderRadius: RADII.sheet, marginVertical: 0 };

/** A dialog, open while it is mounted. Each of `actions` is the props of a Button, the main one last. */
export default function AppDialog({ icon, tone, title, message, actions, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const dismissDialog = useSinglePress(onClose);
  return (
    <OverlayPortal onClose={onClose}>
      <View className="flex-1" onLayout={handleLayout}>
        {size && (
          <Dialog
            visible
            dismissable={Boolean(onClose)}
            onDismiss={dismissDialog}
            style={[DIALOG_STYLE, { width: Math.min(size.width - 2 * SCREEN_MARGIN, MAX_WIDTH) }]}
          >
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              style={{
                marginTop: 0,
                maxHeight: size.height - insets.top - insets.bottom - SCREEN_MARGIN,
              }}
            >
              <View className="gap-4 p-5">
                <View className="flex-row items-center gap-3">
                  {icon && <IconTile name={icon} tone={tone} />}
                  <AppText role="heading" variant="headline" className="flex-1">
                    {title}
                  </AppText>
                </View>
                {Boolean(message) && <AppText tone="mutedForeground">{message}</AppText>}
                {children}
                {actions && (
                  <ButtonRow>
                    {actions.map((action) => (
                      <Button key={action.label} {...action} />
                    ))}
                  </ButtonRow>
                )}
              </View>
            </ScrollView>
          </Dialog>
        )}
      </View>
    </OverlayPortal>
  );
}
