import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { useServices } from '../../context/ServicesContext';
import { CREDITS_ROW_HEIGHT } from '../../domain/layout/flyFrame';
import { updateMapView } from '../../domain/map/mapView';
import { convertFrameToBbox } from '../../domain/tiles/selectionFrame';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useStableCallback } from '../../hooks/useStableCallback';
import BaseMapCamera from './BaseMapCamera';
import MapAttribution from './MapAttribution';
import { calculateFittingCamera, getDefaultCamera } from './mapCamera';
import { MAP_STYLE_JSON } from './mapStyle';
import MapUnavailableNotice from './MapUnavailableNotice';
import { MapViewContext } from './mapViewContext';
import TileLayer from './TileLayer';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

// The credits are one row: Mapbox's logo, its information button, then the tile source's text.
export const CREDITS_HEIGHT = CREDITS_ROW_HEIGHT;
const LOGO_OFFSET = 8;
const INFORMATION_BUTTON_OFFSET = 96;
const SOURCE_TEXT_OFFSET = 128;

/**
 * Every map in the app: tiles, credits and a camera, with layers as children.
 * `insets` are the covered edges, and creditInsets moves the credits if they need other ones.
 * The camera shows `bbox` whenever that or the map's size changes; without one it starts at
 * initialCamera, or else at the last known position. sourceId replaces the user's tile source.
 */
export default function BaseMap({
  insets = NO_INSETS,
  creditInsets = insets,
  bbox,
  sourceId,
  children,
  ...mapProps
}) {
  const mapComponents = useMapComponents();
  const [size, handleLayout] = useLayoutSize();
  if (mapComponents === null) {
    return <MapUnavailableNotice insets={insets} />;
  }

  const { bottom, left, right } = creditInsets;
  return (
    <View className="flex-1 overflow-hidden bg-mapBackground" onLayout={handleLayout}>
      {size && (
        <SizedMap
          size={size}
          fittingCamera={bbox && calculateFittingCamera(bbox, size, insets)}
          logoPosition={{ bottom: bottom + 4, left: left + LOGO_OFFSET }}
          attributionPosition={{ bottom: bottom + 4, left: left + INFORMATION_BUTTON_OFFSET }}
          {...mapProps}
        >
          <TileLayer sourceId={sourceId} />
          {children}
        </SizedMap>
      )}
      <View
        pointerEvents="box-none"
        className="absolute flex-row items-center"
        style={{
          bottom,
          left: left + SOURCE_TEXT_OFFSET,
          right: right + 8,
          height: CREDITS_HEIGHT,
        }}
      >
        <MapAttribution sourceId={sourceId} />
      </View>
    </View>
  );
}

/** Android reports the position [0, 0] while it starts, and omits bounds that it cannot compute. */
function isValidMapState({ properties }) {
  return Boolean(properties?.bounds) && properties.center.some((angleDeg) => angleDeg !== 0);
}

function createViewStore(camera, size) {
  const frame = { left: 0, top: 0, right: size.width, bottom: size.height };
  const visibleBbox = convertFrameToBbox(frame, camera, size);
  return createStore(() => updateMapView(null, visibleBbox, camera.zoomLevel));
}

function SizedMap({
  size,
  fittingCamera,
  initialCamera,
  cameraRef,
  mapRef,
  onCameraChanged,
  onMapIdle,
  children,
  ...mapViewProps
}) {
  const { MapView } = useMapComponents();
  const { live } = useServices();
  const [firstCamera] = useState(
    () =>
      fittingCamera ?? initialCamera ?? getDefaultCamera(live.store.getState().flightState.lastFix),
  );
  const [viewStore] = useState(() => createViewStore(firstCamera, size));

  function handleMapState(mapState, listener) {
    if (isValidMapState(mapState)) {
      const { bounds, zoom } = mapState.properties;
      viewStore.setState((view) => updateMapView(view, [...bounds.sw, ...bounds.ne], zoom), true);
      listener?.(mapState);
    }
  }

  // Each new handler makes a native call, which rejects unhandled if the map is unmounting.
  const handleCameraChange = useStableCallback((state) => handleMapState(state, onCameraChanged));
  const handleMapIdle = useStableCallback((state) => handleMapState(state, onMapIdle));

  return (
    <MapViewContext value={viewStore}>
      <MapView
        style={StyleSheet.absoluteFill}
        styleJSON={MAP_STYLE_JSON}
        projection="mercator"
        // In Android's edge-to-edge window, a MarkerView over a SurfaceView is invisible.
        surfaceView={false}
        compassEnabled={false}
        scaleBarEnabled={false}
        pitchEnabled={false}
        rotateEnabled={false}
        ref={mapRef}
        onCameraChanged={handleCameraChange}
        // Android can drop the last camera event of a move.
        onMapIdle={handleMapIdle}
        {...mapViewProps}
      >
        <BaseMapCamera
          cameraRef={cameraRef}
          firstCamera={firstCamera}
          fittingCamera={fittingCamera}
        />
        {children}
      </MapView>
    </MapViewContext>
  );
}
