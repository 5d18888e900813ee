import { useEffect, useMemo, useRef } from 'react';
import { useStore } from 'zustand';
import { useAirspaceInspector } from '../../../components/airspace/useAirspaceInspector';
import BaseMap from '../../../components/map/BaseMap';
import LabelPlacement from '../../../components/map/LabelPlacement';
import PartBoundary from '../../../components/PartBoundary';
import { calculateInsets, getCenter, insetRect } from '../../../domain/layout/rects';
import { useFlyDisplay } from '../../../hooks/useFlyDisplay';
import { useLiveState } from '../../../hooks/useLiveState';
import { FLY_LAYERS } from './flyLayers';

// BaseMap keeps the credits this far from their insets; here they align with the meters.
const CREDITS_OUTSET = { left: -8, right: -8 };

/** Returns the camera padding that puts the map's center at `point`. Android takes only integers. */
function calculatePadding(point, { width, height }) {
  const offsetX = Math.round(2 * point.x - width);
  const offsetY = Math.round(2 * point.y - height);
  return {
    paddingLeft: Math.max(offsetX, 0),
    paddingRight: Math.max(-offsetX, 0),
    paddingTop: Math.max(offsetY, 0),
    paddingBottom: Math.max(-offsetY, 0),
  };
}

/** Mapbox's scrollEnabled and zoomEnabled props would overwrite these settings when they change. */
function buildGestureSettings(isFrozen, isFollowing) {
  return {
    panEnabled: !isFrozen,
    pinchZoomEnabled: !isFrozen,
    pinchPanEnabled: !isFrozen && !isFollowing,
    // Android does not report a zoom by taps as a gesture, so the next fix would undo it.
    doubleTapToZoomInEnabled: false,
    doubleTouchToZoomOutEnabled: false,
  };
}

/** Returns the rects of the meters, the controls and the screen's surroundings, relative to the followed position. */
function listCoveredRects(
  { frame: { size, safeArea }, widgets, controlRects, hasFoldedSideView },
  isInFlight,
) {
  const { position, chips, buttonBar, compassButton, zoomButtons, credits } = controlRects;
  const center = getCenter(position);
  const rects = [
    ...widgets.map(({ rect }) => rect),
    ...[-size.width, size.width].map((x) => ({ x, y: 0, ...size })),
    // The first includes the status bar and the notch.
    ...[safeArea.y - size.height, size.height].map((y) => ({ x: 0, y, ...size })),
    chips,
    buttonBar,
    compassButton,
    zoomButtons,
    credits,
    !isInFlight && controlRects.extraButton,
    hasFoldedSideView && controlRects.sideViewButton,
  ];
  return rects
    .filter(Boolean)
    .map((rect) => ({ ...rect, x: rect.x - center.x, y: rect.y - center.y }));
}

/** The map and its layers. While isFrozen, neither gestures nor fixes move it. */
export default function FlyMap({
  camera,
  layout,
  isFrozen,
  isMultiTouch,
  onLongPress,
  onOpenSheet,
}) {
  const cameraRef = useRef(null);
  const isVisible = useFlyDisplay((state) => state.isVisible);
  const pageKind = useFlyDisplay((state) => state.pageKind);
  const isFollowing = useStore(camera.store, (state) => state.isFollowing);
  const { inspectPosition, airspaceSheet } = useAirspaceInspector();
  const { size } = layout.frame;
  const { position, credits, banners } = layout.controlRects;
  const gestureSettings = useMemo(
    () => buildGestureSettings(isFrozen, isFollowing),
    [isFrozen, isFollowing],
  );
  const isInFlight = useLiveState(({ phase }) => phase.isInFlight);
  // In Free the pilot can be anywhere on the screen.
  const coveredRects = useMemo(
    () => (isFollowing ? listCoveredRects(layout, isInFlight) : []),
    [isFollowing, layout, isInFlight],
  );

  useEffect(() => {
    const setCamera = (stop) => cameraRef.current?.setCamera(stop);
    const padding = calculatePadding(getCenter(position), size);
    if (isFrozen) {
      // The ruler is anchored at the map's center, which moves when the phone is turned.
      setCamera({ padding, animationMode: 'none', animationDuration: 0 });
    }
    return isVisible && !isFrozen ? camera.connectMap({ setCamera, padding }) : undefined;
  }, [camera, isVisible, isFrozen, position, size]);

  return (
    <>
      <BaseMap
        cameraRef={cameraRef}
        insets={calculateInsets(banners, size)}
        creditInsets={calculateInsets(insetRect(credits, CREDITS_OUTSET), size)}
        rotateEnabled={!isFrozen}
        gestureSettings={gestureSettings}
        onCameraChanged={(event) => camera.handleCameraChange(event, isMultiTouch())}
        onDidFinishLoadingStyle={camera.handleMapLoad}
        onPress={({ geometry: { coordinates } }) =>
          inspectPosition({ lat: coordinates[1], lon: coordinates[0] })
        }
        onLongPress={onLongPress}
      >
        <LabelPlacement coveredRects={coveredRects}>
          {FLY_LAYERS.filter(({ pageKinds }) => pageKinds?.includes(pageKind) ?? true).map(
            ({ name, Layer }) => (
              <PartBoundary key={name}>
                <Layer onOpenSheet={onOpenSheet} />
              </PartBoundary>
            ),
          )}
        </LabelPlacement>
      </BaseMap>
      {airspaceSheet}
    </>
  );
}
