import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { MAP_BUTTON_SIZE, RADII } from '../../styles/tokens';
import SheetHandle from '../overlays/SheetHandle';

const TOOLBAR_MARGIN = 12;
const MAX_SIDE_PANEL_WIDTH = 380;

// No phone is this tall. On a tablet, the map keeps at least half of the screen.
const MIN_TABLET_HEIGHT = 1000;

/**
 * A screen with a map under a sheet, which is a side panel in landscape. A swipe collapses the sheet
 * to its `header` and `footer`. renderMap receives the insets of the map's covered edges; `toolbar`
 * is the row of map buttons at its top. Pass `isScrollable={false}` when `children` is a list.
 */
export default function MapPanelLayout({
  renderMap,
  toolbar,
  header,
  footer,
  maxHeight = '64%',
  isScrollable = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();
  const [isCollapsed, setIsCollapsed] = useState(false);

  const mapInsets = {
    top: insets.top + TOOLBAR_MARGIN + MAP_BUTTON_SIZE,
    left: insets.left,
    right: isLandscape ? RADII.sheet : insets.right,
    bottom: isLandscape ? insets.bottom : RADII.sheet,
  };
  const panelStyle = isLandscape
    ? {
        width: Math.min(MAX_SIDE_PANEL_WIDTH, windowWidth * 0.55) + insets.right,
        marginLeft: -RADII.sheet,
        paddingTop: insets.top + TOOLBAR_MARGIN,
        paddingRight: insets.right,
      }
    : { maxHeight: windowHeight < MIN_TABLET_HEIGHT ? maxHeight : '50%', marginTop: -RADII.sheet };
  const headerRow = <View className="px-5 pb-2">{header}</View>;
  const content = isScrollable ? (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-5 pb-2 pt-1">{children}</View>
    </ScrollView>
  ) : (
    children
  );

  return (
    <View className={`flex-1 ${isLandscape ? 'flex-row' : 'flex-col'}`}>
      <View className="flex-1">
        {renderMap(mapInsets)}
        <View
          pointerEvents="box-none"
          className="absolute flex-row items-center justify-between gap-2"
          style={{
            top: insets.top + TOOLBAR_MARGIN,
            left: mapInsets.left + TOOLBAR_MARGIN,
            right: mapInsets.right + TOOLBAR_MARGIN,
          }}
        >
          {toolbar}
        </View>
      </View>
      <View
        className={`items-center bg-panel ${isLandscape ? 'rounded-l-sheet' : 'rounded-t-sheet'}`}
        style={[panelStyle, { paddingBottom: insets.bottom }]}
      >
        <View className="w-full max-w-content shrink grow">
          {isLandscape ? (
            headerRow
          ) : (
            <SheetHandle
              onSwipeDown={() => setIsCollapsed(true)}
              onSwipeUp={() => setIsCollapsed(false)}
            >
              {headerRow}
            </SheetHandle>
          )}
          {(isLandscape || !isCollapsed) && content}
          {footer && <View className="px-5 pb-3 pt-2">{footer}</View>}
        </View>
      </View>
    </View>
  );
}
