import { useState } from 'react';
import AirspaceLayer from '../../../components/map/AirspaceLayer';
import BaseMap, { CREDITS_HEIGHT } from '../../../components/map/BaseMap';
import PositionLayer from '../../../components/map/PositionLayer';
import { useServices } from '../../../context/ServicesContext';
import { wrapLongitude } from '../../../domain/geo/angles';
import { hitTestRoute } from '../../../domain/route/routeHitTest';
import EditableRouteLayer from './EditableRouteLayer';
import { useMarkerViewport } from './useMarkerViewport';

/**
 * A tap opens the point under it, or else inserts a point on the leg under it, or else appends one.
 * onCameraGesture is called when the user moves the map.
 */
export default function EditorMap({
  draft,
  insets,
  bbox,
  cameraRef,
  onOpenPoint,
  onCameraGesture,
}) {
  const { haptics } = useServices().platform;
  const { viewport, getZoom, handleCameraChange } = useMarkerViewport();
  const [isMarkerTouched, setIsMarkerTouched] = useState(false);

  function handlePress({ geometry }) {
    const [lon, lat] = geometry.coordinates;
    const position = { lat, lon: wrapLongitude(lon) };
    const pointHit = hitTestRoute(draft.route.points, position, getZoom());
    // The line of a task runs through its contact points.
    const lineHit = draft.course
      ? hitTestRoute(draft.course.contacts, position, getZoom())
      : pointHit;
    const pointIndex = pointHit.pointIndex ?? lineHit.pointIndex;
    const { legIndex } = lineHit;
    if (pointIndex !== null) {
      onOpenPoint(pointIndex);
      return;
    }
    haptics.playFeedback('selection');
    draft.addPoint(position, legIndex === null ? draft.route.points.length : legIndex + 1);
  }

  function handleMapState(mapState) {
    handleCameraChange(mapState);
    if (mapState.gestures.isGestureActive) {
      onCameraGesture();
    }
  }

  return (
    <BaseMap
      testID="route-map"
      // The fitted route's lowest marker must not cover the credits.
      insets={{ ...insets, bottom: insets.bottom + CREDITS_HEIGHT / 2 }}
      creditInsets={insets}
      bbox={bbox}
      cameraRef={cameraRef}
      // On iOS the map's pan recognizer would take over a drag that starts on a marker.
      scrollEnabled={!isMarkerTouched}
      onPress={handlePress}
      onCameraChanged={handleMapState}
      onMapIdle={handleCameraChange}
    >
      <AirspaceLayer />
      <PositionLayer />
      <EditableRouteLayer
        draft={draft}
        viewport={viewport}
        getZoom={getZoom}
        onOpenPoint={onOpenPoint}
        onTouchChange={setIsMarkerTouched}
      />
    </BaseMap>
  );
}
