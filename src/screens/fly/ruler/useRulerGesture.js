import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore } from 'zustand';
import { createEmitter } from '../../../utils/createEmitter';

const HOLD_MILLIS = 450;
const MAX_DRIFT_DISTANCE = 14;

function listPoints(touches) {
  'worklet';
  return touches.map(({ x, y }) => ({ x, y }));
}

/**
 * A manual gesture, because LongPress cancels when the fingers move after it activates, and on iOS
 * Pan's activateAfterLongPress ignores minPointers. isMeasuring is a shared value.
 */
function createRulerGesture(isMeasuring) {
  const endsStore = createStore(() => ({ ends: null }));
  const holdEvents = createEmitter();
  let isMultiTouch = false;
  let startPoints = [];
  let timerId = null;

  function endHold() {
    clearTimeout(timerId);
    startPoints = [];
    isMeasuring.set(false);
  }

  function startMeasuring() {
    isMeasuring.set(true);
    endsStore.setState({ ends: startPoints });
    holdEvents.emitEvent();
  }

  function handleTouchesDown(points) {
    endHold();
    isMultiTouch = points.length > 1;
    if (points.length === 2) {
      startPoints = points;
      timerId = setTimeout(startMeasuring, HOLD_MILLIS);
    }
  }

  function handleTouchesMove(points) {
    if (points.length !== startPoints.length) {
      return;
    }
    const hasDrifted = startPoints.some(
      ({ x, y }, index) =>
        Math.hypot(points[index].x - x, points[index].y - y) > MAX_DRIFT_DISTANCE,
    );
    if (isMeasuring.get()) {
      endsStore.setState({ ends: points });
    } else if (hasDrifted) {
      endHold();
    }
  }

  const gesture = Gesture.Manual()
    .onTouchesDown((event) => scheduleOnRN(handleTouchesDown, listPoints(event.allTouches)))
    .onTouchesMove((event, stateManager) => {
      if (isMeasuring.get()) {
        stateManager.activate();
      }
      scheduleOnRN(handleTouchesMove, listPoints(event.allTouches));
    })
    .onTouchesUp((event, stateManager) => {
      scheduleOnRN(endHold);
      // Ending instead would count as a recognition on iOS, and take a tap away from the map.
      if (event.numberOfTouches === 0) {
        stateManager.fail();
      }
    })
    .onTouchesCancelled(() => scheduleOnRN(endHold));

  return { gesture, endsStore, holdEvents, isMultiTouch: () => isMultiTouch };
}

/**
 * Calls onHold when exactly two fingers rest, then writes their positions to endsStore until one
 * lifts. `isMultiTouch()` tells whether the latest touch sequence had more than one finger.
 */
export function useRulerGesture(onHold) {
  const isMeasuring = useSharedValue(false);
  const [ruler] = useState(() => createRulerGesture(isMeasuring));
  const handleHold = useEffectEvent(onHold);
  useEffect(() => ruler.holdEvents.addListener(() => handleHold()), [ruler]);
  return ruler;
}
