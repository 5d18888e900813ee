import { memo } from 'react';
import {
  buildFeatureCollection,
  buildLineFeature,
  buildPointFeature,
} from '../../domain/geo/geoJson';
import { buildLineCoordinates } from '../../domain/geo/lineCoordinates';
import { useMapComponents } from '../../hooks/useMapComponents';
import { COLORS } from '../../styles/tokens';
import { LAYER_ANCHORS } from './mapStyle';

const LEG_STYLE = { lineColor: COLORS.panel, lineWidth: 1.75, lineJoin: 'round' };
const GAP_STYLE = { ...LEG_STYLE, lineDasharray: [1.5, 1.5] };
const TURNPOINT_STYLE = {
  circleRadius: 5,
  circleColor: COLORS.accent,
  circleStrokeColor: COLORS.panel,
  circleStrokeWidth: 2,
};

function buildCourseShape({ start, turnpoints, finish, gapM }) {
  const buildLine = (points, part) => buildLineFeature(buildLineCoordinates(points), { part });
  const lines =
    gapM === null
      ? [buildLine([start, ...turnpoints, finish], 'legs')]
      : [buildLine([...turnpoints, turnpoints[0]], 'legs'), buildLine([start, finish], 'gap')];
  return buildFeatureCollection([
    ...lines,
    ...turnpoints.map((point) => buildPointFeature(point, { part: 'turnpoint' })),
  ]);
}

function createPartFilter(part) {
  return ['==', ['get', 'part'], part];
}

/** The scored course of an analyzed flight: its legs under the track, its turnpoints above. */
export default memo(function ScoreLayer({ analysis }) {
  const { CircleLayer, LineLayer, ShapeSource } = useMapComponents();
  if (!analysis?.course) {
    return null;
  }
  return (
    <ShapeSource id="score" shape={buildCourseShape(analysis.course)}>
      <LineLayer
        id="score-legs"
        belowLayerID={LAYER_ANCHORS.route}
        filter={createPartFilter('legs')}
        style={LEG_STYLE}
      />
      <LineLayer
        id="score-gap"
        belowLayerID={LAYER_ANCHORS.route}
        filter={createPartFilter('gap')}
        style={GAP_STYLE}
      />
      <CircleLayer
        id="score-turnpoints"
        belowLayerID={LAYER_ANCHORS.markers}
        filter={createPartFilter('turnpoint')}
        style={TURNPOINT_STYLE}
      />
    </ShapeSource>
  );
});
