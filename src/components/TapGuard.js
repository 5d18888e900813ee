import { useCallback, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { TapGuardContext } from '../context/TapGuardContext';

// Longer than Android's double-tap timeout of 300 ms, because taps in gloves are slower.
const DOUBLE_TAP_MILLIS = 400;
const DOUBLE_TAP_RADIUS = 36;

function isDoubleTap(first, second) {
  const distance = Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y));
  return distance <= DOUBLE_TAP_RADIUS && second.timestamp - first.timestamp < DOUBLE_TAP_MILLIS;
}

/**
 * Makes a double tap one action. After a press, an invisible view covers the spot for a moment, so the
 * second tap reaches neither that control nor the button or map that has appeared in its place. A tap
 * that misses that view, because JavaScript is busy, is refused by `acceptPress` from its timestamp.
 */
export default function TapGuard({ children }) {
  const rootRef = useRef(null);
  const originRef = useRef({ x: 0, y: 0 });
  const touchPointRef = useRef(null);
  const pressedPointRef = useRef(null);
  const [guardedPoint, setGuardedPoint] = useState(null);

  useEffect(() => {
    if (guardedPoint === null) {
      return undefined;
    }
    const timerId = setTimeout(() => setGuardedPoint(null), DOUBLE_TAP_MILLIS);
    return () => clearTimeout(timerId);
  }, [guardedPoint]);

  const acceptPress = useCallback(() => {
    const point = touchPointRef.current;
    touchPointRef.current = null;
    // A keyboard and a screen reader press without a touch.
    if (point === null) {
      return true;
    }
    if (pressedPointRef.current !== null && isDoubleTap(pressedPointRef.current, point)) {
      return false;
    }
    pressedPointRef.current = point;
    setGuardedPoint(point);
    return true;
  }, []);

  function measureOrigin() {
    rootRef.current.measure((x, y, width, height, pageX, pageY) => {
      originRef.current = { x: pageX, y: pageY };
    });
  }

  function recordTouch({ nativeEvent: { pageX, pageY, timestamp } }) {
    const origin = originRef.current;
    touchPointRef.current = { x: pageX - origin.x, y: pageY - origin.y, timestamp };
    return false;
  }

  return (
    <View
      ref={rootRef}
      className="flex-1 overflow-hidden"
      onLayout={measureOrigin}
      onStartShouldSetResponderCapture={recordTouch}
    >
      <TapGuardContext value={acceptPress}>{children}</TapGuardContext>
      {guardedPoint && (
        <View
          aria-hidden
          testID="tap-guard"
          // Without this, React Native drops a view that draws nothing.
          collapsable={false}
          style={{
            position: 'absolute',
            left: guardedPoint.x - DOUBLE_TAP_RADIUS,
            top: guardedPoint.y - DOUBLE_TAP_RADIUS,
            width: 2 * DOUBLE_TAP_RADIUS,
            height: 2 * DOUBLE_TAP_RADIUS,
          }}
        />
      )}
    </View>
  );
}
