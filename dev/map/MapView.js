import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { MapContext, mountedMaps, useMapEvent } from './mapContext';
import Ornaments from './Ornaments';
import { addPressEvents, createPointFeature, dispatchSourcePress } from './presses';

function getVisibleBounds(map) {
  const bounds = map.getBounds();
  return [bounds.getNorthEast().toArray(), bounds.getSouthWest().toArray()];
}

function getMapState(map, isGestureActive) {
  const [ne, sw] = getVisibleBounds(map);
  return {
    properties: {
      center: map.getCenter().toArray(),
      bounds: { ne, sw },
      zoom: map.getZoom(),
      heading: (map.getBearing() + 360) % 360,
      pitch: map.getPitch(),
    },
    gestures: { isGestureActive },
    timestamp: Date.now(),
  };
}

function enableGestures(
  map,
  { panEnabled, pinchZoomEnabled, doubleTapToZoomInEnabled, rotateEnabled, pitchEnabled },
) {
  const handlerStates = [
    [map.dragPan, panEnabled],
    [map.scrollZoom, pinchZoomEnabled],
    [map.doubleClickZoom, doubleTapToZoomInEnabled],
    [map.touchZoomRotate, pinchZoomEnabled],
    [map.dragRotate, rotateEnabled],
    [map.touchPitch, pitchEnabled],
  ];
  handlerStates.forEach(([handler, isEnabled]) =>
    isEnabled ? handler.enable() : handler.disable(),
  );
  if (rotateEnabled) {
    map.touchZoomRotate.enableRotation();
  } else {
    map.touchZoomRotate.disableRotation();
  }
}

export default function MapView({
  ref,
  styleJSON,
  scrollEnabled = true,
  zoomEnabled = true,
  rotateEnabled = true,
  pitchEnabled = true,
  gestureSettings = {},
  children,
  ...props
}) {
  const {
    panEnabled = scrollEnabled,
    pinchZoomEnabled = zoomEnabled,
    doubleTapToZoomInEnabled = zoomEnabled,
  } = gestureSettings;
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [mapLoad] = useState(() => Promise.withResolvers());

  useEffect(() => {
    const newMap = new MapLibreMap({
      container: containerRef.current,
      style: { ...JSON.parse(styleJSON), transition: { duration: 0 } },
      attributionControl: false,
      pitchWithRotate: false,
      bearingSnap: 0,
      fadeDuration: 0,
    });
    addPressEvents(newMap);
    mountedMaps.add(newMap);
    newMap.once('load', () => setMap(newMap));
    return () => {
      mountedMaps.delete(newMap);
      // The children's cleanup functions run after this one and still need the map.
      setTimeout(() => newMap.remove());
    };
  }, [styleJSON]);

  useEffect(() => {
    if (map) {
      enableGestures(map, {
        panEnabled,
        pinchZoomEnabled,
        doubleTapToZoomInEnabled,
        rotateEnabled,
        pitchEnabled,
      });
    }
  }, [map, panEnabled, pinchZoomEnabled, doubleTapToZoomInEnabled, rotateEnabled, pitchEnabled]);

  useMapEvent(map, 'press', ({ point }) => {
    if (!dispatchSourcePress(map, point)) {
      props.onPress?.(createPointFeature(map, point));
    }
  });
  useMapEvent(map, 'longpress', ({ point }) => props.onLongPress?.(createPointFeature(map, point)));
  useMapEvent(map, 'move', ({ originalEvent }) =>
    props.onCameraChanged?.(getMapState(map, Boolean(originalEvent) || map.scrollZoom.isZooming())),
  );
  useMapEvent(map, 'idle', () => props.onMapIdle?.(getMapState(map, false)));
  useMapEvent(map, 'ready', () => {
    mapLoad.resolve(map);
    props.onCameraChanged?.(getMapState(map, false));
    props.onDidFinishLoadingStyle?.();
    props.onDidFinishLoadingMap?.();
  });
  // This effect runs after the children have added their camera, sources and layers.
  useEffect(() => {
    map?.fire('ready');
  }, [map]);

  useImperativeHandle(
    ref,
    () => ({
      getVisibleBounds: () => mapLoad.promise.then(getVisibleBounds),
      getCenter: async () => (await mapLoad.promise).getCenter().toArray(),
      getZoom: async () => (await mapLoad.promise).getZoom(),
      getCoordinateFromView: async (point) => (await mapLoad.promise).unproject(point).toArray(),
      async getPointInView(coordinate) {
        const { x, y } = (await mapLoad.promise).project(coordinate);
        return [x, y];
      },
    }),
    [mapLoad],
  );

  return (
    <View
      style={[{ overflow: 'hidden', pointerEvents: props.pointerEvents }, props.style]}
      testID={props.testID}
      accessibilityLabel={props.accessibilityLabel}
      onLayout={props.onLayout}
    >
      <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />
      <MapContext value={map}>{children}</MapContext>
      <Ornaments {...props} />
    </View>
  );
}
