import { use, useLayoutEffect, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';
import { MapContext, useMapEvent } from './mapContext';
import { createPointFeature, LONG_PRESS_MILLIS, PRESS_TOLERANCE_PIXELS } from './presses';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const ELEMENT_STYLE = { position: 'absolute', top: 0, left: 0, width: 'max-content' };
const styles = StyleSheet.create({ markerContent: { pointerEvents: 'box-none' } });

/** Returns the ref of an element whose `anchor` stays on `coordinate`. */
function useMapPosition(map, coordinate, anchor) {
  const elementRef = useRef(null);
  function updatePosition() {
    if (elementRef.current) {
      const { x, y } = map.project(coordinate);
      elementRef.current.style.translate = `calc(${x}px - ${anchor.x * 100}%) calc(${y}px - ${anchor.y * 100}%)`;
    }
  }
  useLayoutEffect(updatePosition);
  useMapEvent(map, 'move', updatePosition);
  return elementRef;
}

function overlapsEarlierMarker(element) {
  const markers = [...element.parentElement.querySelectorAll('[data-marker]')];
  const { left, right, top, bottom } = element.getBoundingClientRect();
  return markers
    .slice(0, markers.indexOf(element))
    .filter((marker) => marker.style.visibility !== 'hidden')
    .map((marker) => marker.getBoundingClientRect())
    .some((box) => box.left < right && box.right > left && box.top < bottom && box.bottom > top);
}

export function MarkerView({
  coordinate,
  anchor = CENTER_ANCHOR,
  allowOverlap = false,
  pointerEvents,
  style,
  children,
}) {
  const map = use(MapContext);
  const elementRef = useMapPosition(map, coordinate, anchor);
  const [isHidden, setIsHidden] = useState(false);
  useMapEvent(map, 'idle', () => {
    if (elementRef.current) {
      setIsHidden(!allowOverlap && overlapsEarlierMarker(elementRef.current));
    }
  });

  if (!map) {
    return null;
  }
  // Inside the canvas container, a drag that starts on a marker still pans the map.
  return createPortal(
    <div
      ref={elementRef}
      data-marker
      // A browser follows a tap with a click, which would hit whatever the tap has opened.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      style={{
        ...ELEMENT_STYLE,
        pointerEvents: 'none',
        visibility: isHidden ? 'hidden' : 'inherit',
      }}
    >
      <View style={[styles.markerContent, style]} pointerEvents={pointerEvents}>
        {children}
      </View>
    </div>,
    map.getCanvasContainer(),
  );
}

/** As on iOS, dragging starts only after a long press, and the children receive no touches. */
export function PointAnnotation({
  id,
  coordinate,
  anchor = CENTER_ANCHOR,
  draggable = false,
  children,
  ...props
}) {
  const map = use(MapContext);
  const [dragCoordinate, setDragCoordinate] = useState(null);
  const elementRef = useMapPosition(map, dragCoordinate ?? coordinate, anchor);
  const pressRef = useRef(null);

  function createPayload(event) {
    const { origin, clientX, clientY } = pressRef.current;
    const point = { x: origin.x + event.clientX - clientX, y: origin.y + event.clientY - clientY };
    const feature = createPointFeature(map, point);
    return { ...feature, id, properties: { ...feature.properties, id } };
  }

  function handlePointerDown({ currentTarget, pointerId, clientX, clientY, timeStamp }) {
    currentTarget.setPointerCapture(pointerId);
    pressRef.current = { origin: map.project(coordinate), clientX, clientY, timeStamp };
  }

  function handlePointerMove(event) {
    const press = pressRef.current;
    if (!press) {
      return;
    }
    if (draggable && !press.isDragging && event.timeStamp - press.timeStamp >= LONG_PRESS_MILLIS) {
      press.isDragging = true;
      props.onDragStart?.(createPayload(press));
    }
    const distancePixels = Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY);
    if (press.isDragging) {
      const payload = createPayload(event);
      setDragCoordinate(payload.geometry.coordinates);
      props.onDrag?.(payload);
    } else if (distancePixels > PRESS_TOLERANCE_PIXELS) {
      endPress();
    }
  }

  function handlePointerUp(event) {
    if (pressRef.current) {
      const listener = pressRef.current.isDragging ? props.onDragEnd : props.onSelected;
      listener?.(createPayload(event));
    }
    endPress();
  }

  function endPress() {
    pressRef.current = null;
    setDragCoordinate(null);
  }

  if (!map) {
    return null;
  }
  return (
    <div
      ref={elementRef}
      data-testid={`annotation-${id}`}
      style={{ ...ELEMENT_STYLE, touchAction: 'none', userSelect: 'none' }}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onPointerUp={handlePointerUp}
      onPointerCancel={endPress}
      // The emulated click would land on whatever onSelected has opened.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
    >
      <div style={{ pointerEvents: 'none' }}>{children}</div>
    </div>
  );
}
