import { memo } from 'react';
import { buildFeatureCollection, buildPolygonFeature } from '../../domain/geo/geoJson';
import { useMapComponents } from '../../hooks/useMapComponents';
import { COLORS } from '../../styles/tokens';
import { LAYER_ANCHORS } from '../map/mapStyle';

const FILL_STYLE = { fillColor: COLORS.accent, fillOpacity: 0.25 };
const LINE_STYLE = { lineColor: COLORS.sectorLine, lineWidth: 1.75, lineJoin: 'round' };

/** `sectors` are outlines from `listFaiSectors`. */
export default memo(function FaiSectorLayer({ sectors }) {
  const { FillLayer, LineLayer, ShapeSource } = useMapComponents();
  const shape = buildFeatureCollection(sectors.map((outline) => buildPolygonFeature(outline)));
  return (
    <ShapeSource id="fai-sectors" shape={shape}>
      <FillLayer id="fai-sectors-fill" belowLayerID={LAYER_ANCHORS.areas} style={FILL_STYLE} />
      <LineLayer id="fai-sectors-line" belowLayerID={LAYER_ANCHORS.areas} style={LINE_STYLE} />
    </ShapeSource>
  );
});
