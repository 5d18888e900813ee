import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import PartBoundary from '../../components/PartBoundary';
import { useServices } from '../../context/ServicesContext';
import { useCloseOnAirspaceAlert } from '../../hooks/useAirspace';
import { useReadings } from '../../hooks/useReadings';
import { useSetting } from '../../hooks/useSettings';
import BannerStack from './banners/BannerStack';
import FlyControls from './controls/FlyControls';
import StatusChips from './controls/StatusChips';
import WidgetEditor from './editor/WidgetEditor';
import FlySheets from './FlySheets';
import FlyMap from './map/FlyMap';
import { useFlyPage } from './pages/useFlyPage';
import { usePageAnnouncement } from './pages/usePageAnnouncement';
import { usePageBar } from './pages/usePageBar';
import { useRecordingStart } from './recording/useRecordingStart';
import { useRecordingStop } from './recording/useRecordingStop';
import Ruler from './ruler/Ruler';
import { useRulerGesture } from './ruler/useRulerGesture';
import { useFlyFrame, useFlyLayout } from './useFlyLayout';
import WidgetLayer from './widgets/WidgetLayer';

/** Stacks the screen's layers, bottom to top. `mode` is 'normal', 'editor', 'ruler' or 'locked'. */
export default function InstrumentPanel({ size, camera }) {
  const navigation = useNavigation();
  const { platform, flyDisplay } = useServices();
  const isFocused = useIsFocused();
  const isFullscreen = useSetting('fullscreen');
  const isInFlight = useReadings(({ phase }) => phase.isInFlight);
  const [mode, setMode] = useState('normal');
  const [sheet, setSheet] = useState(null);
  // The editor's unsaved changes outlive it when it closes by itself.
  const [layoutChanges, setLayoutChanges] = useState({});
  const isTabBarHidden = isInFlight || isFullscreen || mode === 'locked';
  const flyPage = useFlyPage();
  const frame = useFlyFrame(size, isTabBarHidden);
  const layout = useFlyLayout(frame, flyPage);
  const pageBar = usePageBar(flyPage, layout);
  const ruler = useRulerGesture(() => enterMode('ruler'));
  const { requestRecording, batteryDialog } = useRecordingStart();
  const { requestStop, nameDialog } = useRecordingStop();
  const recording = { requestRecording, requestStop };
  const leaveMode = () => setMode('normal');
  const closeSheet = () => setSheet(null);
  useCloseOnAirspaceAlert(closeSheet);
  usePageAnnouncement(flyPage.page, layout.widgets, camera);

  useEffect(() => {
    navigation.setOptions({ isTabBarHidden });
    return () => navigation.setOptions({ isTabBarHidden: false });
  }, [navigation, isTabBarHidden]);

  useEffect(() => {
    flyDisplay.setLocked(mode === 'locked');
    return () => flyDisplay.setLocked(false);
  }, [flyDisplay, mode]);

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
            <WidgetLayer
              widgets={layout.widgets}
              onLongPress={handleLongPress}
              onOpenSheet={setSheet}
            />
          )}
        </View>
      </GestureDetector>
      {mode !== 'editor' && (
        <>
          <PartBoundary>
            <StatusChips rect={layout.controlRects.chips} isInFlight={isInFlight} />
          </PartBoundary>
          <FlyControls
            camera={camera}
            layout={layout}
            flyPage={flyPage}
            pageBar={pageBar}
            isInFlight={isInFlight}
            isLocked={mode === 'locked'}
            onLock={() => enterMode('locked')}
            onUnlock={() => enterMode('normal')}
            onOpenMenu={() => setSheet({ name: 'menu' })}
          />
        </>
      )}
      <PartBoundary key={mode} onError={leaveMode}>
        {mode === 'editor' && (
          <WidgetEditor
            frame={frame}
            flyPage={flyPage}
            isInFlight={isInFlight}
            changes={layoutChanges}
            onChange={setLayoutChanges}
            onClose={leaveMode}
          />
        )}
        {mode === 'ruler' && (
          <Ruler camera={camera} layout={layout} endsStore={ruler.endsStore} onClose={leaveMode} />
        )}
      </PartBoundary>
      <PartBoundary>
        <BannerStack rect={layout.controlRects.banners} mode={mode} recording={recording} />
      </PartBoundary>
      {sheet && (
        <PartBoundary onError={closeSheet}>
          <FlySheets
            sheet={sheet}
            flyPage={flyPage}
            pageBar={pageBar}
            isInFlight={isInFlight}
            recording={recording}
            onEnterMode={enterMode}
            onOpenSheet={setSheet}
          />
        </PartBoundary>
      )}
      {batteryDialog}
      {nameDialog}
    </>
  );
}
