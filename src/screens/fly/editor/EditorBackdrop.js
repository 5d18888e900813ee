import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import AppText from '../../../components/AppText';
import { useServices } from '../../../context/ServicesContext';
import { GRID_SIZE } from '../../../domain/layout/widgetEditing';
import { useTranslator } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';
import { getRectStyle } from '../rectStyle';

const DOT_SPACING = 2 * GRID_SIZE;

/** The editor's empty space: the grid, the instructions and the outline of the map buttons. */
export default function EditorBackdrop({
  frame,
  controlRects,
  hasInstructions,
  onPress,
  onLongPress,
}) {
  const t = useTranslator();
  const { haptics } = useServices().platform;
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onPress());
  const longPressGesture = Gesture.LongPress()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      haptics.playFeedback('impact');
      onLongPress({ x, y });
    });

  return (
    <GestureDetector gesture={Gesture.Race(longPressGesture, tapGesture)}>
      <View collapsable={false} pointerEvents="box-only" className="absolute inset-0 bg-canvas/70">
        <Svg {...frame.size}>
          <Defs>
            <Pattern
              id="grid"
              patternUnits="userSpaceOnUse"
              x={frame.meterArea.x - GRID_SIZE}
              y={frame.meterArea.y - GRID_SIZE}
              width={DOT_SPACING}
              height={DOT_SPACING}
            >
              <Circle cx={GRID_SIZE} cy={GRID_SIZE} r={1} fill={COLORS.white} opacity={0.25} />
            </Pattern>
          </Defs>
          <Rect {...frame.size} fill="url(#grid)" />
        </Svg>
        {hasInstructions && (
          <View style={getRectStyle(controlRects.banners)} className="p-2">
            <AppText variant="chip" maxFontSizeMultiplier={1.15}>
              {t('widgets.instructions')}
            </AppText>
          </View>
        )}
        {[controlRects.extraButton, controlRects.zoomButtons].filter(Boolean).map((rect) => (
          <View
            key={`${rect.x}/${rect.y}`}
            className="rounded-mapButton border border-dashed border-mutedForeground"
            style={getRectStyle(rect)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
