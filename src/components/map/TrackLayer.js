import { memo } from 'react';
import { buildTrackShape } from '../../domain/track/trackShape';
import { useMapComponents } from '../../hooks/useMapComponents';
import { CLIMB_COLORS, COLORS } from '../../styles/tokens';
import { LAYER_ANCHORS } from './mapStyle';

const CASING_STYLE = {
  lineCap: 'round',
  lineJoin: 'round',
  lineColor: COLORS.panel,
  lineWidth: 5.5,
};
const LINE_STYLE = {
  ...CASING_STYLE,
  lineWidth: 3.5,
  lineColor: [
    'match',
    ['get', 'climbBandIndex'],
    ...CLIMB_COLORS.flatMap((color, index) => [index, color]),
    COLORS.white,
  ],
};

// Mapbox drops a line shorter than the tolerance, which would leave holes in a zoomed-out track.
const SIMPLIFICATION_TOLERANCE = 0.01;

/** A track colored by climb. It is memoized because a ShapeSource serializes on every render. */
export default memo(function TrackLayer({ id, points }) {
  const { LineLayer, ShapeSource } = useMapComponents();
  return (
    <ShapeSource id={id} shape={buildTrackShape(points)} tolerance={SIMPLIFICATION_TOLERANCE}>
      <LineLayer
        id={`${id}-casing`}
        belowLayerID={LAYER_ANCHORS.trackCasing}
        style={CASING_STYLE}
      />
      <LineLayer id={`${id}-line`} belowLayerID={LAYER_ANCHORS.track} style={LINE_STYLE} />
    </ShapeSource>
  );
});
