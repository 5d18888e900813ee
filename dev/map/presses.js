export const LONG_PRESS_MILLIS = 500;
export const PRESS_TOLERANCE_PIXELS = 8;

/** Maps a MapLibre source to the `{ onPress, hitbox }` of its ShapeSource. */
export const sourcePressHandlers = new WeakMap();

export function createPointFeature(map, { x, y }) {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: map.unproject([x, y]).toArray() },
    properties: { screenPointX: x, screenPointY: y },
  };
}

/** Calls the topmost pressable source with a feature at `point`. Returns whether there was one. */
export function dispatchSourcePress(map, { x, y }) {
  for (const layerId of map.getLayersOrder().reverse()) {
    const sourceId = map.getLayer(layerId).source;
    const { onPress, hitbox } = sourcePressHandlers.get(map.getSource(sourceId)) ?? {};
    if (!onPress) {
      continue;
    }
    const hits = map.queryRenderedFeatures([
      [x - hitbox.width / 2, y - hitbox.height / 2],
      [x + hitbox.width / 2, y + hitbox.height / 2],
    ]);
    if (hits.some((hit) => hit.layer.id === layerId)) {
      const { lat, lng } = map.unproject([x, y]);
      const features = hits
        .filter((hit) => hit.source === sourceId)
        .map(({ id, geometry, properties }) => ({ type: 'Feature', id, geometry, properties }));
      onPress({ features, coordinates: { latitude: lat, longitude: lng }, point: { x, y } });
      return true;
    }
  }
  return false;
}

/** Makes `map` fire 'press' and 'longpress', of which one touch causes at most one. */
export function addPressEvents(map) {
  let timer = null;
  let startPoint = null;
  let isLongPress = false;

  const cancelLongPress = () => clearTimeout(timer);
  const isOnCanvas = (event) => event.originalEvent.target === map.getCanvas();

  function handleStart(event) {
    cancelLongPress();
    startPoint = event.point;
    if (isOnCanvas(event) && (event.points?.length ?? 1) === 1) {
      timer = setTimeout(() => {
        isLongPress = true;
        map.fire('longpress', { point: startPoint });
      }, LONG_PRESS_MILLIS);
    }
  }

  function handleMove({ point }) {
    if (startPoint?.dist(point) > PRESS_TOLERANCE_PIXELS) {
      cancelLongPress();
    }
  }

  // A touch is followed by an emulated mousedown, but by no second pointerdown.
  map.getCanvas().addEventListener('pointerdown', () => {
    isLongPress = false;
  });
  ['mousedown', 'touchstart'].forEach((type) => map.on(type, handleStart));
  ['mousemove', 'touchmove'].forEach((type) => map.on(type, handleMove));
  ['mouseup', 'touchend', 'touchcancel', 'dragstart', 'remove'].forEach((type) =>
    map.on(type, cancelLongPress),
  );
  map.on('click', (event) => {
    if (isOnCanvas(event) && !isLongPress) {
      map.fire('press', { point: event.point });
    }
  });
}
