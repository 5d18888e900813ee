import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTranslator } from '../../hooks/useSettings';
import { MAX_CONTENT_WIDTH } from '../../styles/tokens';
import AppPressable from '../AppPressable';
import AppText from '../AppText';
import IconButton from '../IconButton';
import OverlayPortal from './OverlayPortal';
import SheetHandle from './SheetHandle';

const SLIDE_DISTANCE = 80;
const SIDE_PANEL_WIDTH = 380;
const PORTRAIT_STYLE = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, maxHeight: '86%' };

/**
 * A modal sheet, open while it is mounted; in landscape a side panel. `footer` stays below the
 * content. Pass `isScrollable={false}` when the content is a list that scrolls by itself, and
 * `hasScrim={false}` when the instruments behind the sheet must stay readable.
 */
export default function BottomSheet({
  title,
  footer,
  isScrollable = true,
  hasScrim = true,
  onClose,
  children,
}) {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const offset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isLandscape ? offset.get() : 0 },
      { translateY: isLandscape ? 0 : offset.get() },
    ],
  }));
  useEffect(() => offset.set(withTiming(0, { duration: 180 })), [offset]);
  useBackButton(onClose);

  const landscapeStyle = { width: SIDE_PANEL_WIDTH + insets.right, height: '100%' };
  const titleRow = (
    <View className="flex-row items-center pb-2 pl-5 pr-2">
      <AppText role="heading" variant="headline" numberOfLines={3} className="flex-1">
        {title}
      </AppText>
      <IconButton icon="close" label={t('common.close')} tone="mutedForeground" onPress={onClose} />
    </View>
  );

  return (
    <OverlayPortal onClose={onClose}>
      <View
        className={`flex-1 justify-end overflow-hidden ${isLandscape ? 'items-end' : 'items-center'}`}
      >
        <AppPressable
          aria-hidden
          className={`absolute inset-0 ${hasScrim ? 'bg-scrim' : ''}`}
          onPress={onClose}
        />
        <Animated.View style={[isLandscape ? landscapeStyle : PORTRAIT_STYLE, slideStyle]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className={`shrink border border-outline bg-panel ${isLandscape ? 'grow rounded-l-sheet' : 'rounded-t-sheet'}`}
            style={{
              paddingTop: isLandscape ? insets.top + 12 : 0,
              paddingRight: insets.right,
              paddingBottom: insets.bottom,
            }}
          >
            {isLandscape ? titleRow : <SheetHandle onSwipeDown={onClose}>{titleRow}</SheetHandle>}
            {isScrollable ? (
              <ScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-2.5 px-4 pb-4">{children}</View>
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View className="px-4 pb-3 pt-2">{footer}</View>}
          </View>
        </Animated.View>
      </View>
    </OverlayPortal>
  );
}
