import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { calculateFlyFrame, centerPositionBesideMeter } from '../../domain/layout/flyFrame';
import { getLayoutKey } from '../../domain/layout/widgetLayout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useReadings } from '../../hooks/useReadings';
import { useSetting } from '../../hooks/useSettings';
import { resolveLayout } from './widgets/resolveLayout';

/** Returns `{ layoutKey, frame, widgets, controlRects }` for a screen of `size`. */
export function useFlyLayout(size, isTabBarHidden) {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const layoutKey = getLayoutKey(useSetting('transport'), isLandscape);
  const storedWidgets = useStore(useServices().widgetLayouts.store, (state) => state[layoutKey]);
  const isCircling = useReadings(({ soaring }) => soaring.isCircling);
  return useMemo(() => {
    // A visible tab bar is between the screen and the bottom inset.
    const bottom = isTabBarHidden ? insets.bottom : 0;
    const frame = calculateFlyFrame({ size, insets: { ...insets, bottom }, isLandscape });
    const { widgets, controlRects } = resolveLayout(storedWidgets, layoutKey, frame);
    const thermalWidget = widgets.find(({ type }) => type === 'thermal');
    const position =
      isCircling && thermalWidget
        ? centerPositionBesideMeter(controlRects, thermalWidget.rect)
        : controlRects.position;
    return { layoutKey, frame, widgets, controlRects: { ...controlRects, position } };
  }, [size, insets, isLandscape, isTabBarHidden, layoutKey, storedWidgets, isCircling]);
}
