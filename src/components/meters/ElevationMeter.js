import { useMemo } from 'react';
import { View } from 'react-native';
import { selectProfilePoints } from '../../domain/track/elevationProfile';
import { useReadings } from '../../hooks/useReadings';
import { UNKNOWN_VALUE } from '../../i18n/numberFormat';
import ElevationGraph from '../graph/ElevationGraph';
import MeterFrame from './MeterFrame';
import MeterLabel, { LABEL_HEIGHT } from './MeterLabel';
import { useMeterColors } from './useMeterColors';
import ValueMeter from './ValueMeter';

// The graph is drawn again after this many new points, not after each one.
const REFRESH_POINT_COUNT = 5;
const GRAPH_MARGIN = 4;

export default function ElevationMeter({ label, chunks, width, height }) {
  const colors = useMeterColors();
  const recentPoints = useReadings(({ track: { livePoints } }) =>
    livePoints.slice(0, livePoints.length - (livePoints.length % REFRESH_POINT_COUNT)),
  );
  const historyPoints = useMemo(() => selectProfilePoints(chunks.flat()), [chunks]);
  const points = useMemo(() => [...historyPoints, ...recentPoints], [historyPoints, recentPoints]);
  if (points.length === 0) {
    return <ValueMeter label={label} value={UNKNOWN_VALUE} width={width} height={height} />;
  }
  return (
    <MeterFrame description={label} width={width} height={height}>
      {(content) => (
        <View style={{ gap: GRAPH_MARGIN }}>
          <MeterLabel label={label} width={content.width} />
          <ElevationGraph
            points={points}
            colors={colors}
            width={content.width}
            height={content.height - LABEL_HEIGHT - 2 * GRAPH_MARGIN}
          />
        </View>
      )}
    </MeterFrame>
  );
}
