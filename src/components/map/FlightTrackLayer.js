import { range } from 'd3-array';
import { useMemo } from 'react';
import { MAX_SHAPE_POINT_COUNT } from '../../domain/track/trackShape';
import TrackLayer from './TrackLayer';
import { useStagedCount } from './useStagedCount';

/** Each part starts with the last point of the part before it. */
function splitTrack(points) {
  return range(0, points.length - 1, MAX_SHAPE_POINT_COUNT - 1).map((startIndex) =>
    points.slice(startIndex, startIndex + MAX_SHAPE_POINT_COUNT),
  );
}

/** A finished track of any length. */
export default function FlightTrackLayer({ id = 'flight-track', points }) {
  const parts = useMemo(() => splitTrack(points), [points]);
  const partCount = useStagedCount(parts.length);
  return range(partCount).map((index) => (
    <TrackLayer key={index} id={`${id}-${index}`} points={parts[index]} />
  ));
}
