import { memo } from 'react';
import { LAYER_ANCHORS } from '../../components/map/mapStyle';
import { buildPointFeature } from '../../domain/geo/geoJson';
import { useMapComponents } from '../../hooks/useMapComponents';
import { COLORS } from '../../styles/tokens';

const MARKERS = {
  start: { color: COLORS.success, radius: 6, anchor: LAYER_ANCHORS.markers },
  end: { color: COLORS.panel, radius: 6, anchor: LAYER_ANCHORS.markers },
  cursor: { color: COLORS.accent, radius: 8, anchor: LAYER_ANCHORS.position },
};

/** A dot on a track. `type` is 'start', 'end' or 'cursor'. */
export default memo(function PointMarkerLayer({ type, position }) {
  const { CircleLayer, ShapeSource } = useMapComponents();
  const { color, radius, anchor } = MARKERS[type];
  return (
    <ShapeSource id={`flight-${type}`} shape={buildPointFeature(position)}>
      <CircleLayer
        id={`flight-${type}-dot`}
        belowLayerID={anchor}
        style={{
          circleColor: color,
          circleRadius: radius,
          circleStrokeColor: COLORS.white,
          circleStrokeWidth: 2.5,
        }}
      />
    </ShapeSource>
  );
});
