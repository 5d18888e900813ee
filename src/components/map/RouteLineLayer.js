import { memo } from 'react';
import { buildFeatureCollection, buildLineFeature } from '../../domain/geo/geoJson';
import { buildLineCoordinates } from '../../domain/geo/lineCoordinates';
import { useMapComponents } from '../../hooks/useMapComponents';
import { COLORS } from '../../styles/tokens';
import { LAYER_ANCHORS } from './mapStyle';

const CASING_WIDTH = 2.5;
const ROUND_LINE_STYLE = { lineCap: 'round', lineJoin: 'round' };
const VERTEX_STYLE = {
  circleColor: COLORS.routeLine,
  circleRadius: ['interpolate', ['linear'], ['zoom'], 7, 2, 13, 5],
};

/** A line through `points` with a dot on each. It is memoized because a ShapeSource serializes. */
export default memo(function RouteLineLayer({ id, points, width = 3.5, opacity = 1 }) {
  const { CircleLayer, LineLayer, ShapeSource } = useMapComponents();
  const features = points.length < 2 ? [] : [buildLineFeature(buildLineCoordinates(points))];
  const lineStyle = { ...ROUND_LINE_STYLE, lineOpacity: opacity };
  return (
    // Any other tolerance would drop the dots of points on a straight line.
    <ShapeSource id={id} shape={buildFeatureCollection(features)} tolerance={0}>
      <LineLayer
        id={`${id}-casing`}
        belowLayerID={LAYER_ANCHORS.route}
        style={{ ...lineStyle, lineColor: COLORS.white, lineWidth: width + CASING_WIDTH }}
      />
      <LineLayer
        id={`${id}-line`}
        belowLayerID={LAYER_ANCHORS.route}
        style={{ ...lineStyle, lineColor: COLORS.routeLine, lineWidth: width }}
      />
      <CircleLayer
        id={`${id}-vertices`}
        belowLayerID={LAYER_ANCHORS.route}
        style={{ ...VERTEX_STYLE, circleOpacity: opacity }}
      />
    </ShapeSource>
  );
});
