import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import { useServices } from '../../../context/ServicesContext';
import { calculateDistance } from '../../../domain/geo/sphere';
import { BUTTON_SIZE } from '../../../domain/layout/flyFrame';
import { getBottom, getCenter, getRight } from '../../../domain/layout/rects';
import { centerRect } from '../../../domain/layout/widgetEditing';
import { unprojectScreenOffset } from '../../../domain/map/mapScale';
import { useBackButton } from '../../../hooks/useBackButton';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';
import { COLORS, TABULAR_FIGURES } from '../../../styles/tokens';
import { clampNumber } from '../../../utils/clampNumber';
import { getRectStyle } from '../rectStyle';

// The map does not follow while the ruler is open, so a forgotten ruler closes itself.
const IDLE_TIMEOUT_MILLIS = 15_000;
const DEFAULT_HALF_LENGTH = 70;
const LABEL_SIZE = { width: 232, height: BUTTON_SIZE };
const LABEL_OFFSET = 64;

function measureDistance(ends, mapCenter, cameraState) {
  if (cameraState.center === null) {
    return null;
  }
  const [from, to] = ends.map(({ x, y }) =>
    unprojectScreenOffset({ x: x - mapCenter.x, y: y - mapCenter.y }, cameraState),
  );
  return calculateDistance(from, to);
}

/** Moves the ends with the map's center, such as when the phone is turned, and keeps them in `bounds`. */
function useEndsAnchoring(endsStore, { x: centerX, y: centerY }, bounds) {
  const previousCenterRef = useRef({ x: centerX, y: centerY });
  useEffect(() => {
    const previous = previousCenterRef.current;
    previousCenterRef.current = { x: centerX, y: centerY };
    const moveEnd = ({ x, y }) => ({
      x: clampNumber(x + centerX - previous.x, bounds.x, getRight(bounds)),
      y: clampNumber(y + centerY - previous.y, bounds.y, getBottom(bounds)),
    });
    endsStore.setState(({ ends }) => ({ ends: ends && ends.map(moveEnd) }));
  }, [endsStore, centerX, centerY, bounds]);
}

/** The line between the two screen points of endsStore, which also have handles, and its length. */
export default function Ruler({ camera, layout, endsStore, onClose }) {
  const t = useTranslator();
  const { formatDistance } = useFormatter();
  const { clock } = useServices().platform;
  const { size, safeArea } = layout.frame;
  const mapCenter = getCenter(layout.controlRects.position);
  const { ends: storedEnds, isTouched } = useStore(endsStore);
  const ends =
    storedEnds ??
    [-1, 1].map((sign) => ({ x: mapCenter.x + sign * DEFAULT_HALF_LENGTH, y: mapCenter.y }));
  const { text } = formatDistance(measureDistance(ends, mapCenter, useStore(camera.store)));

  const handleTimeout = useEffectEvent(onClose);
  useEffect(
    () => (isTouched ? undefined : clock.startTimeout(() => handleTimeout(), IDLE_TIMEOUT_MILLIS)),
    [clock, isTouched, storedEnds],
  );
  useEffect(() => () => endsStore.setState({ ends: null, isTouched: false }), [endsStore]);
  useEndsAnchoring(endsStore, mapCenter, safeArea);
  useBackButton(onClose, useIsFocused());

  const [start, end] = ends;
  const linePath = `M${start.x} ${start.y}L${end.x} ${end.y}`;
  // The label is above both ends, where no hand covers it.
  const labelCenter = { x: (start.x + end.x) / 2, y: Math.min(start.y, end.y) - LABEL_OFFSET };
  return (
    <View className="absolute inset-0">
      <AppPressable aria-hidden className="absolute inset-0" onPress={onClose}>
        <Svg {...size} pointerEvents="none">
          <Path d={linePath} stroke={COLORS.panel} strokeWidth={7} />
          <Path d={linePath} stroke={COLORS.accent} strokeWidth={3} strokeDasharray="9 5" />
        </Svg>
      </AppPressable>
      {ends.map((point, index) => (
        <RulerHandle
          key={index}
          point={point}
          onTouch={(isDown) => endsStore.setState({ isTouched: isDown })}
          onMove={(movedPoint) =>
            endsStore.setState({ ends: index === 0 ? [movedPoint, end] : [start, movedPoint] })
          }
        />
      ))}
      <View
        pointerEvents="box-none"
        className="items-center"
        style={getRectStyle(centerRect(LABEL_SIZE, labelCenter, safeArea))}
      >
        <View className="flex-row items-center overflow-hidden rounded-full bg-accent pl-5">
          <AppText
            variant="headline"
            tone="onAccent"
            aria-label={t('fly.rulerDistance', { text })}
            allowFontScaling={false}
            style={TABULAR_FIGURES}
          >
            {text}
          </AppText>
          <IconButton
            variant="mapActive"
            icon="close"
            label={t('fly.closeRuler')}
            onPress={onClose}
          />
        </View>
      </View>
    </View>
  );
}

function RulerHandle({ point, onTouch, onMove }) {
  // The Fly screen starts at the window's origin, so window coordinates are its own.
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(() => onTouch(true))
    .onFinalize(() => onTouch(false))
    .onUpdate(({ absoluteX, absoluteY }) => onMove({ x: absoluteX, y: absoluteY }));
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        testID="ruler-handle"
        className="absolute h-[52px] w-[52px] items-center justify-center"
        style={{ left: point.x - BUTTON_SIZE / 2, top: point.y - BUTTON_SIZE / 2 }}
      >
        <View className="h-7 w-7 rounded-full border-4 border-panel bg-accent" />
      </View>
    </GestureDetector>
  );
}
