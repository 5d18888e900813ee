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

function hasDrifted(startPoints, points) {
  'worklet';
  return startPoints.some(
    ({ x, y }, index) => Math.hypot(points[index].x - x, points[index].y - y) > MAX_DRIFT_DISTANCE,
  );
}

/**
 * A manual gesture, because LongPress cancels when the fingers move after it activates, and on iOS
 * Pan's activateAfterLongPress ignores minPointers. The shared value holdPoints is null unless two
 * fingers are at rest. The UI thread sets it, so a busy JavaScript thread cannot take a pinch for a hold.
 */
function createRulerGesture(holdPoints, isMeasuring) {
  const endsStore = createStore(() => ({ ends: null, isTouched: false }));
  const holdEvents = createEmitter();
  let isMultiTouch = false;
  let timerId = null;

  function setEnds(ends) {
    endsStore.setState({ ends });
  }

  function setTouched(isTouched) {
    endsStore.setState({ isTouched });
  }

  function startMeasuring() {
    const ends = holdPoints.get();
    if (ends !== null) {
      isMeasuring.set(true);
      endsStore.setState({ ends, isTouched: true });
      holdEvents.emitEvent();
    }
  }

  function restartHoldTimer(touchCount) {
    isMultiTouch = touchCount > 1;
    clearTimeout(timerId);
    timerId = setTimeout(startMeasuring, HOLD_MILLIS);
  }

  function endHold() {
    'worklet';
    if (isMeasuring.get()) {
      scheduleOnRN(setTouched, false);
    }
    holdPoints.set(null);
    isMeasuring.set(false);
  }

  const gesture = Gesture.Manual()
    .onTouchesDown(({ allTouches }) => {
      endHold();
      if (allTouches.length === 2) {
        holdPoints.set(listPoints(allTouches));
      }
      scheduleOnRN(restartHoldTimer, allTouches.length);
    })
    .onTouchesMove(({ allTouches }, stateManager) => {
      if (holdPoints.get() === null || allTouches.length !== 2) {
        return;
      }
      if (isMeasuring.get()) {
        stateManager.activate();
        scheduleOnRN(setEnds, listPoints(allTouches));
      } else if (hasDrifted(holdPoints.get(), allTouches)) {
        endHold();
      }
    })
    .onTouchesUp((event, stateManager) => {
      endHold();
      // Ending instead would count as a recognition on iOS, and take a tap away from the map.
      if (event.numberOfTouches === 0) {
        stateManager.fail();
      }
    })
    .onTouchesCancelled(endHold);

  return { gesture, endsStore, holdEvents, isMultiTouch: () => isMultiTouch };
}

/**
 * Calls onHold when exactly two fingers rest, then writes their positions to endsStore until one
 * lifts. `isMultiTouch()` tells whether the latest touch sequence had more than one finger.
 */
export function useRulerGesture(onHold) {
  const holdPoints = useSharedValue(null);
  const isMeasuring = useSharedValue(false);
  const [ruler] = useState(() => createRulerGesture(holdPoints, isMeasuring));
  const handleHold = useEffectEvent(onHold);
  useEffect(() => ruler.holdEvents.addListener(() => handleHold()), [ruler]);
  return ruler;
}
