import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import PartBoundary from '../../components/PartBoundary';
import { useServices } from '../../context/ServicesContext';
import { useCloseOnAirspaceAlert } from '../../hooks/useAirspace';
import { useSetting } from '../../hooks/useSettings';
import BannerStack from './banners/BannerStack';
import FlyControls from './controls/FlyControls';
import StatusChips from './controls/StatusChips';
import WidgetEditor from './editor/WidgetEditor';
import FlySheets from './FlySheets';
import FlyMap from './map/FlyMap';
import Ruler from './ruler/Ruler';
import { useRulerGesture } from './ruler/useRulerGesture';
import { useFlyLayout } from './useFlyLayout';
import WidgetLayer from './widgets/WidgetLayer';

/** Stacks the screen's layers, bottom to top. `mode` is 'normal', 'editor', 'ruler' or 'locked'. */
export default function InstrumentPanel({ size, camera }) {
  const navigation = useNavigation();
  const { platform, flyDisplay } = useServices();
  const isFocused = useIsFocused();
  const isFullscreen = useSetting('fullscreen');
  const [mode, setMode] = useState('normal');
  const [sheet, setSheet] = useState(null);
  const isTabBarHidden = isFullscreen || mode === 'locked';
  const layout = useFlyLayout(size, isTabBarHidden);
  const ruler = useRulerGesture(() => enterMode('ruler'));
  const leaveMode = () => setMode('normal');
  const closeSheet = () => setSheet(null);
  useCloseOnAirspaceAlert(closeSheet);

  useEffect(() => {
    navigation.setOptions({ isTabBarHidden });
    return () => navigation.setOptions({ isTabBarHidden: false });
  }, [navigation, isTabBarHidden]);

  useEffect(() => {
    flyDisplay.setLocked(mode === 'locked');
    return () => flyDisplay.setLocked(false);
  }, [flyDisplay, mode]);

  useEffect(() => {
    flyDisplay.setPage({ pageKind: 'glide', meterTypes: layout.widgets.map(({ type }) => type) });
  }, [flyDisplay, layout.widgets]);

  function enterMode(nextMode) {
    platform.haptics.playFeedback('impact');
    setMode(nextMode);
  }

  function handleLongPress() {
    if (!ruler.isMultiTouch()) {
      enterMode('editor');
    }
  }

  return (
    <>
      {isFocused && (
        <StatusBar hidden={isFullscreen} style={mode === 'editor' ? 'light' : 'dark'} />
      )}
      {/* On Android, gestures pass through a transparent view such as the touch lock. */}
      <GestureDetector gesture={ruler.gesture}>
        <View
          collapsable={false}
          pointerEvents={mode === 'locked' ? 'none' : 'auto'}
          className="flex-1"
        >
          <PartBoundary>
            <FlyMap
              camera={camera}
              layout={layout}
              isFrozen={mode === 'ruler'}
              isMultiTouch={ruler.isMultiTouch}
              onLongPress={handleLongPress}
              onOpenSheet={setSheet}
            />
          </PartBoundary>
          {mode !== 'editor' && (
            <WidgetLayer layout={layout} onLongPress={handleLongPress} onOpenSheet={setSheet} />
          )}
        </View>
      </GestureDetector>
      {mode !== 'editor' && (
        <>
          <PartBoundary>
            <StatusChips rect={layout.controlRects.chips} />
          </PartBoundary>
          <FlyControls
            camera={camera}
            layout={layout}
            isLocked={mode === 'locked'}
            onLock={() => enterMode('locked')}
            onUnlock={() => enterMode('normal')}
            onOpenMenu={() => setSheet({ name: 'menu' })}
          />
        </>
      )}
      <PartBoundary key={mode} onError={leaveMode}>
        {mode === 'editor' && <WidgetEditor layout={layout} onClose={leaveMode} />}
        {mode === 'ruler' && (
          <Ruler camera={camera} layout={layout} endsStore={ruler.endsStore} onClose={leaveMode} />
        )}
      </PartBoundary>
      <PartBoundary>
        <BannerStack rect={layout.controlRects.banners} mode={mode} />
      </PartBoundary>
      {sheet && (
        <PartBoundary onError={closeSheet}>
          <FlySheets sheet={sheet} onEnterMode={enterMode} onOpenSheet={setSheet} />
        </PartBoundary>
      )}
    </>
  );
}
