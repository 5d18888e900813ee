import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../../context/ServicesContext';
import { clampNumber } from '../../../utils/clampNumber';

// The list scrolls by this fraction of the dragged row's overhang in each frame.
const AUTO_SCROLL_FACTOR = 0.2;

/**
 * Drag-to-reorder for a FlatList with rows of rowHeight. responderProps belong on a view that covers
 * the column of handles; it is outside the list, so a drag survives the row's virtualization.
 * `drag` is `{ fromIndex, toIndex }` or null, and rowTop the dragged row's offset in the viewport.
 */
export function useRowReorder({ listRef, listHeight, rowCount, rowHeight, onReorder }) {
  const { haptics } = useServices().platform;
  const [drag, setDrag] = useState(null);
  const rowTop = useSharedValue(0);
  const scrollOffsetRef = useRef(0);
  const touchRef = useRef(null);

  function getRowIndex(viewportY) {
    return Math.floor((scrollOffsetRef.current + viewportY) / rowHeight);
  }

  function getVisibleTop() {
    return clampNumber(touchRef.current.top, 0, listHeight - rowHeight);
  }

  function getDropIndex() {
    return clampNumber(getRowIndex(getVisibleTop() + rowHeight / 2), 0, rowCount - 1);
  }

  function startDrag({ nativeEvent: { locationY, pageY } }) {
    const fromIndex = getRowIndex(locationY);
    const top = fromIndex * rowHeight - scrollOffsetRef.current;
    touchRef.current = { fromIndex, top, pageOffset: pageY - top };
    rowTop.set(top);
    setDrag({ fromIndex, toIndex: fromIndex });
  }

  function moveDrag({ nativeEvent: { pageY } }) {
    touchRef.current.top = pageY - touchRef.current.pageOffset;
    rowTop.set(getVisibleTop());
  }

  function finishDrag() {
    setDrag(null);
    if (getDropIndex() !== touchRef.current.fromIndex) {
      onReorder(touchRef.current.fromIndex, getDropIndex());
    }
  }

  const advanceFrame = useEffectEvent(() => {
    const overhang = touchRef.current.top - getVisibleTop();
    if (overhang !== 0) {
      const maxOffset = Math.max(0, rowCount * rowHeight - listHeight);
      const offset = scrollOffsetRef.current + overhang * AUTO_SCROLL_FACTOR;
      scrollOffsetRef.current = clampNumber(offset, 0, maxOffset);
      listRef.current.scrollToOffset({ offset: scrollOffsetRef.current, animated: false });
    }
    if (drag !== null && getDropIndex() !== drag.toIndex) {
      haptics.playFeedback('selection');
      setDrag({ ...drag, toIndex: getDropIndex() });
    }
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    let frameId = requestAnimationFrame(function handleFrame() {
      advanceFrame();
      frameId = requestAnimationFrame(handleFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [isDragging]);

  return {
    drag,
    rowTop,
    handleScroll({ nativeEvent }) {
      scrollOffsetRef.current = Math.max(0, nativeEvent.contentOffset.y);
    },
    responderProps: {
      onStartShouldSetResponder: ({ nativeEvent }) => getRowIndex(nativeEvent.locationY) < rowCount,
      onResponderTerminationRequest: () => false,
      onResponderGrant: startDrag,
      onResponderMove: moveDrag,
      onResponderRelease: finishDrag,
      onResponderTerminate: () => setDrag(null),
    },
  };
}
