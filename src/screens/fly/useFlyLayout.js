import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { calculateFlyFrame } from '../../domain/layout/flyFrame';
import { getLayoutKey } from '../../domain/layout/widgetLayout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useSetting } from '../../hooks/useSettings';
import { resolveLayout } from './widgets/resolveLayout';

/** Returns `{ layoutKey, frame, widgets, controlRects }` for a screen of `size`. */
export function useFlyLayout(size, isTabBarHidden) {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const layoutKey = getLayoutKey(useSetting('transport'), isLandscape);
  const storedWidgets = useStore(useServices().widgetLayouts.store, (state) => state[layoutKey]);
  return useMemo(() => {
    // A visible tab bar is between the screen and the bottom inset.
    const bottom = isTabBarHidden ? insets.bottom : 0;
    const frame = calculateFlyFrame({ size, insets: { ...insets, bottom }, isLandscape });
    return { layoutKey, frame, ...resolveLayout(storedWidgets, layoutKey, frame) };
  }, [size, insets, isLandscape, isTabBarHidden, layoutKey, storedWidgets]);
}
