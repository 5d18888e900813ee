import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import LiveTrackLayer from '../../../components/map/LiveTrackLayer';
import { getDefaultCamera } from '../../../components/map/mapCamera';
import PositionLayer from '../../../components/map/PositionLayer';
import { ReadingsContext } from '../../../context/ReadingsContext';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import FlightTrackMap from '../FlightTrackMap';
import PlayerMeters, { METER_GAP, selectMeterLayout } from './PlayerMeters';
import TrackOutlineLayer from './TrackOutlineLayer';

const METER_MARGIN = 12;

// A pinch that also panned would end the following.
const GESTURE_SETTINGS = { pinchPanEnabled: false };

function FollowingMap({ camera, frameStore, points, insets }) {
  const cameraRef = useRef(null);
  const { top, right, bottom, left } = insets;

  useEffect(
    () =>
      camera.connectMap({
        setCamera: (stop) => cameraRef.current?.setCamera(stop),
        // Android takes only integers.
        padding: {
          paddingTop: Math.round(top),
          paddingRight: Math.round(right),
          paddingBottom: Math.round(bottom),
          paddingLeft: Math.round(left),
        },
      }),
    [camera, top, right, bottom, left],
  );

  return (
    <FlightTrackMap
      points={points}
      cameraRef={cameraRef}
      initialCamera={getDefaultCamera(points[0])}
      insets={insets}
      gestureSettings={GESTURE_SETTINGS}
      onCameraChanged={(event) => camera.handleCameraChange(event, false)}
      onDidFinishLoadingStyle={camera.handleMapLoad}
    >
      <TrackOutlineLayer points={points} />
      <LiveTrackLayer />
      <ReadingsContext value={frameStore}>
        <PositionLayer />
      </ReadingsContext>
    </FlightTrackMap>
  );
}

function MapWithMeters({ transport, size, insets, ...mapProps }) {
  const { rows, height } = selectMeterLayout(transport, size.height - insets.top - insets.bottom);
  return (
    <>
      <FollowingMap {...mapProps} insets={{ ...insets, top: insets.top + height }} />
      <View
        pointerEvents="none"
        className="absolute"
        style={{ top: insets.top + METER_GAP, left: insets.left + METER_MARGIN }}
      >
        <PlayerMeters
          rows={rows}
          width={size.width - insets.left - insets.right - 2 * METER_MARGIN}
        />
      </View>
    </>
  );
}

/** The map that follows the replayed position, below as many meters as its size allows. */
export default function PlayerMap(props) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View className="flex-1 bg-mapBackground" onLayout={handleLayout}>
      {size && <MapWithMeters {...props} size={size} />}
    </View>
  );
}
