import { useState } from 'react';
import { createStore } from 'zustand';
import AirspaceLayer from '../../../components/map/AirspaceLayer';
import BaseMap, { CREDITS_HEIGHT } from '../../../components/map/BaseMap';
import BookmarkLayer from '../../../components/map/BookmarkLayer';
import PositionLayer from '../../../components/map/PositionLayer';
import ThermalMapLayer from '../../../components/map/ThermalMapLayer';
import { useServices } from '../../../context/ServicesContext';
import { wrapLongitude } from '../../../domain/geo/angles';
import { convertBookmarkToPoint } from '../../../domain/route/pointEdits';
import { hitTestRoute } from '../../../domain/route/routeHitTest';
import { useStableCallback } from '../../../hooks/useStableCallback';
import { COLORS } from '../../../styles/tokens';
import { PlanReadout, PlanSectorLayer, READOUT_HEIGHT } from '../plan/PlanFeedback';
import EditableRouteLayer from './EditableRouteLayer';
import { useMarkerViewport } from './useMarkerViewport';

/**
 * A tap opens the point under it, or else inserts a point on the leg under it, or else appends one.
 * A tap on a bookmark does the same with that bookmark.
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
  const { bookmarkRepository, messages, platform } = useServices();
  const [dragStore] = useState(() => createStore(() => ({ draggedPoint: null })));
  const { viewport, getZoom, handleCameraChange } = useMarkerViewport();
  const [isMarkerTouched, setIsMarkerTouched] = useState(false);

  const selectPosition = useStableCallback((position) => {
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
    platform.haptics.playFeedback('selection');
    draft.addPoint(position, legIndex === null ? draft.route.points.length : legIndex + 1);
  });

  function handlePress({ geometry }) {
    const [lon, lat] = geometry.coordinates;
    selectPosition({ lat, lon: wrapLongitude(lon) });
  }

  function selectBookmark(bookmarkId) {
    bookmarkRepository
      .getBookmark(bookmarkId)
      .then((bookmark) => selectPosition(convertBookmarkToPoint(bookmark)))
      .catch(messages.showError);
  }

  function handleMapState(mapState) {
    handleCameraChange(mapState);
    if (mapState.gestures.isGestureActive) {
      onCameraGesture();
    }
  }

  return (
    <>
      <BaseMap
        testID="route-map"
        // The fitted route's markers must stay clear of the readout and the credits.
        insets={{
          ...insets,
          top: insets.top + READOUT_HEIGHT,
          bottom: insets.bottom + CREDITS_HEIGHT / 2,
        }}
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
        <PlanSectorLayer draft={draft} dragStore={dragStore} />
        <ThermalMapLayer time={null} />
        <BookmarkLayer landingColor={COLORS.success} onSelect={selectBookmark} />
        <PositionLayer />
        <EditableRouteLayer
          draft={draft}
          dragStore={dragStore}
          viewport={viewport}
          getZoom={getZoom}
          onOpenPoint={onOpenPoint}
          onTouchChange={setIsMarkerTouched}
        />
      </BaseMap>
      <PlanReadout draft={draft} dragStore={dragStore} insets={insets} />
    </>
  );
}
