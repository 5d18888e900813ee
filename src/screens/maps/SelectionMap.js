import { useEffect, useState } from 'react';
import { View } from 'react-native';
import BaseMap, { CREDITS_HEIGHT } from '../../components/map/BaseMap';
import { getDefaultCamera } from '../../components/map/mapCamera';
import { useServices } from '../../context/ServicesContext';
import { convertFrameToBbox, scaleFrame } from '../../domain/tiles/selectionFrame';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useFormatter } from '../../hooks/useSettings';
import RegionOutlineLayer from './RegionOutlineLayer';
import { formatBboxSize } from './regionText';
import SelectionFrame from './SelectionFrame';

// On a phone at mid-latitudes, the frame then starts about 35 km wide.
const INITIAL_ZOOM = 8.8;
const FRAME_MARGIN = 18;

// The frame is stored in fractions of its limits, so that it survives a rotation of the screen.
const UNIT_LIMITS = { left: 0, top: 0, right: 1, bottom: 1 };
const INITIAL_FRACTIONS = { left: 0.08, top: 0.03, right: 0.92, bottom: 0.97 };

/** A map that moves under a resizable frame. onChange receives the bbox inside the frame. */
export default function SelectionMap({ insets, sourceId, cameraRef, onChange }) {
  const { live } = useServices();
  const hasMap = useMapComponents() !== null;
  const [mapSize, handleLayout] = useLayoutSize();
  const [camera, setCamera] = useState(() => {
    const { centerCoordinate, zoomLevel } = getDefaultCamera(
      live.store.getState().flightState.lastFix,
    );
    return { centerCoordinate, zoomLevel: Math.min(zoomLevel, INITIAL_ZOOM) };
  });
  const handleMapState = ({ properties }) =>
    setCamera({ centerCoordinate: properties.center, zoomLevel: properties.zoom });

  return (
    <View className="flex-1" onLayout={handleLayout}>
      <BaseMap
        insets={insets}
        sourceId={sourceId}
        initialCamera={camera}
        cameraRef={cameraRef}
        onCameraChanged={handleMapState}
        onMapIdle={handleMapState}
      >
        <RegionOutlineLayer />
      </BaseMap>
      {hasMap && mapSize && (
        <SelectedArea insets={insets} mapSize={mapSize} camera={camera} onChange={onChange} />
      )}
    </View>
  );
}

function SelectedArea({ insets, mapSize, camera, onChange }) {
  const formatter = useFormatter();
  const [fractions, setFractions] = useState(INITIAL_FRACTIONS);
  const limits = {
    left: insets.left + FRAME_MARGIN,
    top: insets.top + FRAME_MARGIN,
    right: mapSize.width - insets.right - FRAME_MARGIN,
    bottom: mapSize.height - insets.bottom - CREDITS_HEIGHT - FRAME_MARGIN / 2,
  };
  const frame = scaleFrame(fractions, UNIT_LIMITS, limits);
  const bbox = convertFrameToBbox(frame, camera, mapSize);
  const [west, south, east, north] = bbox;
  useEffect(() => onChange([west, south, east, north]), [onChange, west, south, east, north]);

  return (
    <SelectionFrame
      frame={frame}
      limits={limits}
      sizeText={formatBboxSize(bbox, formatter)}
      onChange={(nextFrame) => setFractions(scaleFrame(nextFrame, limits, UNIT_LIMITS))}
    />
  );
}
