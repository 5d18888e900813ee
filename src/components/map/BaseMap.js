import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { CREDITS_ROW_HEIGHT } from '../../domain/layout/flyFrame';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMapComponents } from '../../hooks/useMapComponents';
import MapAttribution from './MapAttribution';
import { calculateFittingCamera, getDefaultCamera } from './mapCamera';
import { MAP_STYLE_JSON } from './mapStyle';
import MapUnavailableNotice from './MapUnavailableNotice';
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
  initialCamera,
  sourceId,
  cameraRef,
  mapRef,
  children,
  ...mapViewProps
}) {
  const mapComponents = useMapComponents();
  const [size, handleLayout] = useLayoutSize();
  if (mapComponents === null) {
    return <MapUnavailableNotice insets={insets} />;
  }

  const { MapView } = mapComponents;
  const { bottom, left, right } = creditInsets;
  return (
    <View className="flex-1 overflow-hidden bg-mapBackground" onLayout={handleLayout}>
      {size && (
        <MapView
          style={StyleSheet.absoluteFill}
          styleJSON={MAP_STYLE_JSON}
          projection="mercator"
          compassEnabled={false}
          scaleBarEnabled={false}
          pitchEnabled={false}
          rotateEnabled={false}
          logoPosition={{ bottom: bottom + 4, left: left + LOGO_OFFSET }}
          attributionPosition={{ bottom: bottom + 4, left: left + INFORMATION_BUTTON_OFFSET }}
          ref={mapRef}
          {...mapViewProps}
        >
          <MapCamera
            cameraRef={cameraRef}
            initialCamera={initialCamera}
            fittingCamera={bbox && calculateFittingCamera(bbox, size, insets)}
          />
          <TileLayer sourceId={sourceId} />
          {children}
        </MapView>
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

function MapCamera({ cameraRef, initialCamera, fittingCamera }) {
  const { Camera } = useMapComponents();
  const { live } = useServices();
  const nativeCameraRef = useRef(null);
  const [defaultSettings] = useState(
    () =>
      fittingCamera ?? initialCamera ?? getDefaultCamera(live.store.getState().flightState.lastFix),
  );
  useImperativeHandle(
    cameraRef,
    () => ({
      setCamera: (settings) => nativeCameraRef.current?.setCamera(settings),
    }),
    [],
  );

  const [lon, lat] = fittingCamera?.centerCoordinate ?? [];
  const zoomLevel = fittingCamera?.zoomLevel;
  useEffect(() => {
    if (zoomLevel !== undefined) {
      nativeCameraRef.current?.setCamera({
        centerCoordinate: [lon, lat],
        zoomLevel,
        animationMode: 'none',
        animationDuration: 0,
      });
    }
  }, [lon, lat, zoomLevel]);

  return <Camera ref={nativeCameraRef} defaultSettings={defaultSettings} />;
}
