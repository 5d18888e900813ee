import { range } from 'd3-array';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../../components/AppText';
import { useServices } from '../../../context/ServicesContext';
import { GRID_SIZE } from '../../../domain/layout/widgetEditing';
import { useTranslator } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';
import { getRectStyle } from '../rectStyle';

const DOT_SPACING = 2 * GRID_SIZE;
const DOT_LENGTH = 0.01;

/** One dotted line per row. Android ignores a Pattern's x and y, and rounds its size down to pixels. */
function buildGridPath({ size, meterArea }) {
  return range(meterArea.y % DOT_SPACING, size.height, DOT_SPACING)
    .map((y) => `M${meterArea.x % DOT_SPACING} ${y}H${size.width}`)
    .join('');
}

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
          <Path
            d={buildGridPath(frame)}
            stroke={COLORS.white}
            strokeOpacity={0.25}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[DOT_LENGTH, DOT_SPACING - DOT_LENGTH]}
          />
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
