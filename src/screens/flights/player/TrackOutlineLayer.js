import { memo } from 'react';
import { LAYER_ANCHORS } from '../../../components/map/mapStyle';
import { buildLineFeature } from '../../../domain/geo/geoJson';
import { buildLineCoordinates } from '../../../domain/geo/lineCoordinates';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { COLORS } from '../../../styles/tokens';

const LINE_STYLE = { lineColor: COLORS.panel, lineJoin: 'round', lineOpacity: 0.4, lineWidth: 2 };

/** The whole flight as a thin line. It is sent to the map once, however the player moves. */
export default memo(function TrackOutlineLayer({ points }) {
  const { LineLayer, ShapeSource } = useMapComponents();
  return (
    <ShapeSource id="flight-outline" shape={buildLineFeature(buildLineCoordinates(points))}>
      <LineLayer id="flight-outline-line" belowLayerID={LAYER_ANCHORS.route} style={LINE_STYLE} />
    </ShapeSource>
  );
});
