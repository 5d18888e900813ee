import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { RADIANS_PER_DEGREE } from '../../../domain/geo/angles';
import { BUTTON_SIZE } from '../../../domain/layout/flyFrame';
import { getCenter } from '../../../domain/layout/rects';
import { useTranslator } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';
import { getRectStyle } from '../rectStyle';
import CompassRing from './CompassRing';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Points north. A tap resets the map's heading, and a drag that starts here turns the map. */
export default function CompassButton({ camera, controlRects }) {
  const t = useTranslator();
  const [gestureState, setGestureState] = useState('idle');
  const rect = controlRects.compassButton;
  const mapCenter = getCenter(controlRects.position);

  function calculateFingerAngle(x, y) {
    return Math.atan2(rect.y + y - mapCenter.y, rect.x + x - mapCenter.x) / RADIANS_PER_DEGREE;
  }

  const rotation = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onBegin(() => setGestureState('pressed'))
    .onStart(() => setGestureState('rotating'))
    .onChange(({ x, y, changeX, changeY }) =>
      camera.rotateMap(calculateFingerAngle(x - changeX, y - changeY) - calculateFingerAngle(x, y)),
    )
    .onFinalize(() => setGestureState('idle'));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => camera.resetNorth());

  return (
    <>
      {gestureState === 'rotating' && <CompassRing camera={camera} center={mapCenter} />}
      <GestureDetector gesture={Gesture.Race(rotation, tapGesture)}>
        <View
          accessible
          role="button"
          aria-label={t('fly.resetNorth')}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={camera.resetNorth}
          className={`rounded-full ${gestureState === 'idle' ? 'bg-panel' : 'bg-control'}`}
          style={getRectStyle(rect)}
        >
          <Needle camera={camera} />
        </View>
      </GestureDetector>
    </>
  );
}

function Needle({ camera }) {
  const headingDeg = useStore(camera.store, (state) => Math.round(state.headingDeg));
  return (
    <View pointerEvents="none" style={{ transform: [{ rotate: `${-headingDeg}deg` }] }}>
      <Svg width={BUTTON_SIZE} height={BUTTON_SIZE} viewBox="-26 -26 52 52">
        <Path d="M0-15 6 0H-6Z" fill={COLORS.danger} />
        <Path d="M0 15 6 0H-6Z" fill={COLORS.foreground} />
      </Svg>
    </View>
  );
}
