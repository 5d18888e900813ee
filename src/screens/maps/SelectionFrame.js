import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import { moveFrame, resizeFrame } from '../../domain/tiles/selectionFrame';
import { useTranslator } from '../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';

const HANDLE_SIZE = 48;
const LABEL_WIDTH = 200;
const MIN_LABEL_MARGIN = 50;
const CORNER_EDGES = {
  topLeft: ['left', 'top'],
  topRight: ['right', 'top'],
  bottomLeft: ['left', 'bottom'],
  bottomRight: ['right', 'bottom'],
};

/**
 * The rectangle over the map. Its corners resize it and its size label moves it; every other touch
 * reaches the map.
 */
export default function SelectionFrame({ frame, limits, sizeText, onChange }) {
  const t = useTranslator();
  const [startFrame, setStartFrame] = useState(null);
  const { left, top, right, bottom } = frame;
  const height = bottom - top;
  const labelX = clampNumber(
    (left + right) / 2,
    limits.left + MIN_LABEL_MARGIN,
    limits.right - MIN_LABEL_MARGIN,
  );

  function createDragGesture(transformFrame) {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => setStartFrame(frame))
      .onUpdate(({ translationX, translationY }) =>
        onChange(transformFrame(startFrame ?? frame, { x: translationX, y: translationY })),
      )
      .onFinalize(() => setStartFrame(null));
  }

  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <View pointerEvents="none" className="absolute inset-0">
        <View className="absolute left-0 right-0 top-0 bg-black/35" style={{ height: top }} />
        <View className="absolute bottom-0 left-0 right-0 bg-black/35" style={{ top: bottom }} />
        <View className="absolute left-0 bg-black/35" style={{ top, height, width: left }} />
        <View className="absolute right-0 bg-black/35" style={{ top, height, left: right }} />
        <View
          className="absolute border-[3px] border-accent"
          style={{ top, height, left, width: right - left }}
        />
      </View>
      <View
        pointerEvents="box-none"
        className="absolute items-center"
        style={{ top, left: labelX - LABEL_WIDTH / 2, width: LABEL_WIDTH }}
      >
        <GestureDetector
          gesture={createDragGesture((start, offset) => moveFrame(start, offset, limits))}
        >
          <View
            accessible
            role="img"
            aria-label={t('maps.selection.moveFrame', { size: sizeText })}
            collapsable={false}
            className="min-h-[48px] justify-center"
          >
            <View className="rounded-full bg-panel px-3 py-1.5">
              <AppText variant="chip" style={TABULAR_FIGURES}>
                {sizeText}
              </AppText>
            </View>
          </View>
        </GestureDetector>
      </View>
      {Object.entries(CORNER_EDGES).map(([corner, edges]) => (
        <GestureDetector
          key={corner}
          gesture={createDragGesture((start, offset) => resizeFrame(start, edges, offset, limits))}
        >
          <View
            accessible
            role="img"
            aria-label={t(`maps.selection.corners.${corner}`)}
            collapsable={false}
            className="absolute h-12 w-12 items-center justify-center"
            style={{
              left: frame[edges[0]] - HANDLE_SIZE / 2,
              top: frame[edges[1]] - HANDLE_SIZE / 2,
            }}
          >
            <View className="h-6 w-6 rounded-full border-[3px] border-panel bg-accent" />
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}
