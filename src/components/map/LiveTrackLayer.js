import { range } from 'd3-array';
import { memo } from 'react';
import { MAX_CHUNK_POINT_COUNT } from '../../domain/track/chunkedTrack';
import { MAX_SHAPE_POINT_COUNT } from '../../domain/track/trackShape';
import { useReadings } from '../../hooks/useReadings';
import TrackLayer from './TrackLayer';
import { useStagedCount } from './useStagedCount';

// A finished chunk resends only its own group, about an hour of flight, to the map.
const CHUNKS_PER_GROUP = MAX_SHAPE_POINT_COUNT / MAX_CHUNK_POINT_COUNT;

/** The track of the readings. A fix sends only the live points, at most 300, to the map. */
export default memo(function LiveTrackLayer() {
  const groupCount = useStagedCount(
    useReadings(({ track }) => Math.ceil(track.chunks.length / CHUNKS_PER_GROUP)),
  );
  return (
    <>
      {range(groupCount).map((groupIndex) => (
        <HistoryGroup key={groupIndex} groupIndex={groupIndex} />
      ))}
      {/* Mounting again after each new group keeps the newest points on top. */}
      <LiveSegment key={`live-${groupCount}`} id={`track-live-${groupCount}`} />
    </>
  );
});

const HistoryGroup = memo(function HistoryGroup({ groupIndex }) {
  const startIndex = groupIndex * CHUNKS_PER_GROUP;
  const chunks = useReadings(({ track }) =>
    track.chunks.slice(startIndex, startIndex + CHUNKS_PER_GROUP),
  );
  return <TrackLayer id={`track-history-${groupIndex}`} points={chunks.flat()} />;
});

function LiveSegment({ id }) {
  const { livePoints } = useReadings(({ track }) => ({ livePoints: track.livePoints }));
  return <TrackLayer id={id} points={livePoints} />;
}
