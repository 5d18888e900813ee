import { useMemo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import FlightTrackLayer from '../../../components/map/FlightTrackLayer';
import ScoreLayer from '../../../components/map/ScoreLayer';
import { calculateBoundingBox } from '../../../domain/geo/lineCoordinates';
import { selectTimeRange } from '../../../domain/legs/trackSamples';
import { interpolatePosition } from '../../../domain/track/trackInterpolation';
import { useTranslator } from '../../../hooks/useSettings';
import { COLORS, MAP_BUTTON_SIZE } from '../../../styles/tokens';
import FlightTrackMap from '../FlightTrackMap';
import PointMarkerLayer from '../PointMarkerLayer';
import FlightTaskLayer from './FlightTaskLayer';
import GroundLegLayer from './GroundLegLayer';

function CursorLayer({ points, cursorStore }) {
  const time = useStore(cursorStore, (cursor) => cursor.time);
  return (
    time !== null && <PointMarkerLayer type="cursor" position={interpolatePosition(points, time)} />
  );
}

/** Flights are colored by climb. A track without one is drawn as if it were a flight. */
function LegLayers({ points, legs }) {
  const tracks = useMemo(
    () => legs?.filter((leg) => leg.kind === 'flight').map((leg) => selectTimeRange(points, leg)),
    [points, legs],
  );
  const hasFlight = tracks?.length > 0;
  return (
    <>
      {hasFlight && <GroundLegLayer points={points} legs={legs} />}
      {(hasFlight ? tracks : [points]).map((track, index) => (
        <FlightTrackLayer key={index} id={`flight-leg-${index}`} points={track} />
      ))}
    </>
  );
}

function TrackMap({ flightId, points, analysis, cursorStore, insets }) {
  const bbox = useMemo(() => calculateBoundingBox(points), [points]);
  // The toolbar has only the back button, so the margin around the track may reach into its row.
  const fittingInsets = { ...insets, top: insets.top - MAP_BUTTON_SIZE / 2 };
  return (
    <FlightTrackMap points={points} bbox={bbox} insets={fittingInsets}>
      <FlightTaskLayer flightId={flightId} />
      <ScoreLayer analysis={analysis} />
      <LegLayers points={points} legs={analysis?.legs} />
      <CursorLayer points={points} cursorStore={cursorStore} />
    </FlightTrackMap>
  );
}

function TrackPlaceholder({ pointsQuery }) {
  const t = useTranslator();
  if (pointsQuery.isPending) {
    return <ActivityIndicator size="large" color={COLORS.outline} />;
  }
  if (!pointsQuery.isError) {
    return <Icon name="map-outline" size={40} tone="outline" />;
  }
  return (
    <>
      <AppText variant="rowTitle" tone="onAccent" className="text-center">
        {t('flights.detail.trackFailed')}
      </AppText>
      <Button
        isCompact
        variant="dark"
        label={t('common.retry')}
        onPress={() => pointsQuery.refetch()}
      />
    </>
  );
}

/** The map is mounted only with the track, so that it loads no tiles of another area first. */
export default function FlightMap({ pointsQuery, insets, ...layerProps }) {
  if (pointsQuery.data?.length > 0) {
    return <TrackMap points={pointsQuery.data} insets={insets} {...layerProps} />;
  }
  return (
    <View className="flex-1 bg-mapBackground">
      <View className="absolute items-center justify-center gap-2 px-4" style={insets}>
        <TrackPlaceholder pointsQuery={pointsQuery} />
      </View>
    </View>
  );
}
