import { useMemo } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFlyDisplay } from '../../hooks/useFlyDisplay';
import { useLiveState } from '../../hooks/useLiveState';
import { useHasOverlay } from '../overlays/OverlayCount';
import PartBoundary from '../PartBoundary';
import AirspaceAlarm from './AirspaceAlarm';

const FILL_STYLE = { flex: 1 };

/**
 * Shows the airspace alarm above the whole app, unless the Fly screen is in view with its own. The
 * screens, sheets and dialogs move down, so that the alarm neither covers them nor is covered.
 */
export default function AirspaceAlarmFrame({ children }) {
  const insets = useSafeAreaInsets();
  const hasAlarm = useLiveState(
    ({ airspace }) => !airspace.isOnGround && airspace.alerts.length > 0,
  );
  const isFlyVisible = useFlyDisplay((display) => display.isVisible);
  const hasOverlay = useHasOverlay();
  const isShown = hasAlarm && (hasOverlay || !isFlyVisible);
  const contentInsets = useMemo(
    () => (isShown ? { ...insets, top: 0 } : insets),
    [isShown, insets],
  );
  return (
    <>
      {isShown && (
        <View
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <View className="w-full max-w-content self-center px-3 py-1.5">
            <PartBoundary>
              <AirspaceAlarm />
            </PartBoundary>
          </View>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        {/* A screen's own KeyboardAvoidingView assumes that it starts at the top of the window. */}
        <KeyboardAvoidingView behavior="padding" enabled={isShown} style={FILL_STYLE}>
          <View className="flex-1">{children}</View>
        </KeyboardAvoidingView>
      </SafeAreaInsetsContext>
    </>
  );
}
