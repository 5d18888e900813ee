import { memo } from 'react';
import { LAYER_ANCHORS } from '../../../components/map/mapStyle';
import { buildFeatureCollection, buildLineFeature } from '../../../domain/geo/geoJson';
import { buildLineCoordinates } from '../../../domain/geo/lineCoordinates';
import { selectTimeRange, thinByTime } from '../../../domain/legs/trackSamples';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { COLORS } from '../../../styles/tokens';

const POINT_INTERVAL_MILLIS = 15_000;
const LINE_STYLE = {
  lineColor: COLORS.panel,
  lineWidth: 3,
  lineCap: 'round',
  lineJoin: 'round',
  lineDasharray: [0.1, 2],
};

/** The hikes and drives of a day, dotted. */
export default memo(function GroundLegLayer({ points, legs }) {
  const { LineLayer, ShapeSource } = useMapComponents();
  const lines = legs
    .filter((leg) => leg.kind !== 'flight')
    .map((leg) => thinByTime(selectTimeRange(points, leg), POINT_INTERVAL_MILLIS))
    .filter((legPoints) => legPoints.length >= 2)
    .map((legPoints) => buildLineFeature(buildLineCoordinates(legPoints)));
  return (
    <ShapeSource id="ground-legs" shape={buildFeatureCollection(lines)}>
      <LineLayer
        id="ground-legs-line"
        belowLayerID={LAYER_ANCHORS.trackCasing}
        style={LINE_STYLE}
      />
    </ShapeSource>
  );
});
