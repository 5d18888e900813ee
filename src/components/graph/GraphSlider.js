import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MILLIS_PER_SECOND } from '../../config/units';
import { interpolatePosition } from '../../domain/track/trackInterpolation';
import { useFormatter } from '../../hooks/useSettings';
import { clampNumber } from '../../utils/clampNumber';
import AppText from '../AppText';

const THUMB_SIZE = 20;
const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 12;
const READOUT_MARGIN = 6;

// A screen reader crosses the flight in 50 steps.
const STEP_FRACTIONS = { increment: 0.02, decrement: -0.02 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEP_FRACTIONS).map((name) => ({ name }));

/**
 * The overlay that makes an ElevationGraph a time slider. A null `time` shows no cursor.
 * With hasReadout, the time and altitude are written beside the cursor.
 */
export default function GraphSlider({
  scales: { timeScale, altitudeScale },
  points,
  label,
  time,
  hasReadout = false,
  onChange,
  onDragChange,
}) {
  const { formatAltitude, formatTimeWithSeconds } = useFormatter();
  const [startTime, endTime] = timeScale.domain();
  const position = interpolatePosition(points, time ?? startTime);
  const valueText = `${formatTimeWithSeconds(position.t)} · ${formatAltitude(position.gpsAltM).text}`;

  function handleAccessibilityAction({ nativeEvent }) {
    const stepMillis = (endTime - startTime) * STEP_FRACTIONS[nativeEvent.actionName];
    onChange(clampNumber(position.t + stepMillis, startTime, endTime));
  }

  return (
    <View
      accessible
      // With role="slider", iOS would not get the trait that lets VoiceOver adjust the value.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.floor((endTime - startTime) / MILLIS_PER_SECOND)}
      aria-valuenow={Math.floor((position.t - startTime) / MILLIS_PER_SECOND)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={StyleSheet.absoluteFill}
    >
      {time !== null && (
        <Cursor
          timeScale={timeScale}
          altitudeScale={altitudeScale}
          position={position}
          readout={hasReadout ? valueText : null}
        />
      )}
      <TouchArea timeScale={timeScale} onChange={onChange} onDragChange={onDragChange} />
    </View>
  );
}

/** Memoized, because a GestureDetector configures its native handlers on every render. */
const TouchArea = memo(function TouchArea({ timeScale, onChange, onDragChange }) {
  const selectTime = ({ x }) => onChange(timeScale.invert(x));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
      .onStart(() => onDragChange?.(true))
      .onUpdate(selectTime)
      .onEnd(() => onDragChange?.(false)),
    Gesture.Tap().runOnJS(true).maxDistance(SCROLL_THRESHOLD).onStart(selectTime),
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

function Cursor({ timeScale, altitudeScale, position, readout }) {
  const [, right] = timeScale.range();
  const [bottom] = altitudeScale.range();
  const x = timeScale(position.t);
  const y = position.gpsAltM === null ? bottom / 2 : altitudeScale(position.gpsAltM);
  // The readout takes the corner beside the line that has the most space and is away from the thumb.
  const readoutStyle = {
    height: bottom,
    justifyContent: y < bottom / 2 ? 'flex-end' : 'flex-start',
    ...(x < right / 2
      ? { left: x + READOUT_MARGIN, right: 0, alignItems: 'flex-start' }
      : { left: 0, width: x - READOUT_MARGIN, alignItems: 'flex-end' }),
  };
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <View className="absolute w-0.5 bg-white" style={{ left: x - 1, height: bottom }} />
      <View
        className="absolute h-5 w-5 rounded-full border-[3px] border-white bg-accent"
        style={{ left: x - THUMB_SIZE / 2, top: y - THUMB_SIZE / 2 }}
      />
      {readout !== null && (
        <View className="absolute py-1" style={readoutStyle}>
          <View className="rounded-lg bg-canvas px-2 py-1">
            <AppText variant="tag" maxFontSizeMultiplier={1}>
              {readout}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
}
