import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAvailableMeters } from '../../components/meters/useAvailableMeters';
import { useServices } from '../../context/ServicesContext';
import { avoidFloatingMeter } from '../../domain/layout/controlRects';
import { calculateFlyFrame } from '../../domain/layout/flyFrame';
import { arrangeLayout, resolveWidgets } from '../../domain/layout/resolveLayout';
import { getLayoutKey } from '../../domain/layout/widgetLayout';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useReadings } from '../../hooks/useReadings';

export function useFlyFrame(size, isTabBarHidden) {
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  return useMemo(() => {
    // A visible tab bar is between the screen and the bottom inset.
    const bottom = isTabBarHidden ? insets.bottom : 0;
    return calculateFlyFrame({ size, insets: { ...insets, bottom }, isLandscape });
  }, [size, insets, isLandscape, isTabBarHidden]);
}

/** Returns `{ frame, widgets, controlRects, hasFoldedSideView }`, with only the visible widgets. */
export function useFlyLayout(frame, { category, page }) {
  const { store } = useServices().widgetLayouts;
  const meters = useAvailableMeters();
  const layoutKey = getLayoutKey(category, frame.isLandscape);
  const storedWidgets = useStore(store, (state) => state[layoutKey][page.id]);
  const isFolded = useStore(store, (state) => state.isSideViewFolded);
  const hasCirclingWidget = storedWidgets?.some(({ isCirclingOnly }) => isCirclingOnly) ?? false;
  const showsCirclingWidget = useReadings(
    ({ flightState, soaring }) =>
      hasCirclingWidget && soaring.isCircling && flightState.fix !== null,
  );

  return useMemo(() => {
    const pageWidgets = resolveWidgets({
      storedWidgets,
      pageKind: page.kind,
      frame,
      meters,
    });
    const unfoldedWidgets = pageWidgets.filter(({ type }) => !isFolded || type !== 'sideView');
    const { widgets, controlRects } = arrangeLayout(unfoldedWidgets, frame);
    const visibleWidgets = widgets.filter(
      (widget) => !widget.isCirclingOnly || showsCirclingWidget,
    );
    const assistant = visibleWidgets.find(({ type }) => type === 'thermal');
    return {
      frame,
      widgets: visibleWidgets,
      controlRects: assistant ? avoidFloatingMeter(controlRects, assistant.rect) : controlRects,
      hasFoldedSideView: unfoldedWidgets.length < pageWidgets.length,
    };
  }, [frame, meters, page.kind, storedWidgets, isFolded, showsCirclingWidget]);
}
