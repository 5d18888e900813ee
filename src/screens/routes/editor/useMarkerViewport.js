import { useMemo, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { projectToScreen } from '../../../domain/route/screenProjection';

// The camera reports every frame. Markers are chosen again only after it has moved this much.
const PAN_STEP = 100;
const ZOOM_STEP = 0.25;

function isNearCamera(previous, camera) {
  const [{ x, y }] = projectToScreen([camera.center], previous);
  const hasWrapped = Math.abs(camera.center.lon - previous.center.lon) > 180;
  return (
    !hasWrapped && Math.hypot(x, y) < PAN_STEP && Math.abs(camera.zoom - previous.zoom) < ZOOM_STEP
  );
}

/**
 * Follows the map's camera. `viewport` is the input of `selectMarkerIndexes`, null until the map has
 * reported; getZoom returns the exact zoom.
 */
export function useMarkerViewport() {
  const { width, height } = useWindowDimensions();
  const [camera, setCamera] = useState(null);
  const zoomRef = useRef(null);
  const viewport = useMemo(
    () => camera && { ...camera, width: width + 2 * PAN_STEP, height: height + 2 * PAN_STEP },
    [camera, width, height],
  );

  function handleCameraChange({ properties }) {
    const [lon, lat] = properties.center;
    const nextCamera = { center: { lat, lon }, zoom: properties.zoom };
    zoomRef.current = nextCamera.zoom;
    if (camera === null || !isNearCamera(camera, nextCamera)) {
      setCamera(nextCamera);
    }
  }

  return { viewport, getZoom: () => zoomRef.current, handleCameraChange };
}
