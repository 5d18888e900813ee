import { ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useSinglePress } from '../../hooks/useSinglePress';
import { COLORS, RADII, SCREEN_MARGIN } from '../../styles/tokens';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconTile from '../IconTile';
import OverlayPortal from './OverlayPortal';

const MAX_WIDTH = 420;
const DIALOG_STYLE = {
  alignSelf: 'center',
  borderColor: COLORS.control,
  borderRadius: RADII.sheet,
  borderWidth: 1,
  marginVertical: 0,
};

// In a lower area, such as above the keyboard, the actions scroll with the content.
const MIN_PINNED_ACTIONS_HEIGHT = 380;

/** A dialog, open while it is mounted. Each of `actions` is the props of a Button, the main one last. */
export default function AppDialog({ icon, tone, title, message, actions, onClose, children }) {
  const insets = useSafeAreaInsets();
  const [size, handleLayout] = useLayoutSize();
  const dismissDialog = useSinglePress(onClose);
  const hasPinnedActions = size?.height >= MIN_PINNED_ACTIONS_HEIGHT;
  const actionRow = actions && (
    <View className="px-5 pb-5 pt-2">
      <ButtonRow>
        {actions.map((action) => (
          <Button key={action.label} {...action} />
        ))}
      </ButtonRow>
    </View>
  );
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
            <View
              role="dialog"
              aria-label={title}
              style={{
                marginTop: 0,
                maxHeight: size.height - insets.top - insets.bottom - SCREEN_MARGIN,
              }}
            >
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className={`gap-4 px-5 pt-5 ${actions ? 'pb-2' : 'pb-5'}`}>
                  <View className="flex-row items-center gap-3">
                    {icon && <IconTile name={icon} tone={tone} />}
                    <AppText role="heading" variant="headline" className="flex-1">
                      {title}
                    </AppText>
                  </View>
                  {Boolean(message) && <AppText tone="mutedForeground">{message}</AppText>}
                  {children}
                </View>
                {!hasPinnedActions && actionRow}
              </ScrollView>
              {hasPinnedActions && actionRow}
            </View>
          </Dialog>
        )}
      </View>
    </OverlayPortal>
  );
}
