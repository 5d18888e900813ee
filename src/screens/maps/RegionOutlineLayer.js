import { memo } from 'react';
import { LAYER_ANCHORS } from '../../components/map/mapStyle';
import { buildFeatureCollection, buildLineFeature } from '../../domain/geo/geoJson';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useRegions } from '../../hooks/useRegions';
import { COLORS } from '../../styles/tokens';

const IS_SELECTED = ['get', 'isSelected'];
const CASING_STYLE = {
  lineJoin: 'round',
  lineColor: COLORS.panel,
  lineWidth: ['case', IS_SELECTED, 5, 3],
};
const LINE_STYLE = {
  lineJoin: 'round',
  lineColor: ['case', IS_SELECTED, COLORS.accent, COLORS.success],
  lineWidth: ['case', IS_SELECTED, 3, 1.5],
};

function buildOutline([west, south, east, north], isSelected) {
  const coordinates = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return buildLineFeature(coordinates, { isSelected });
}

/** The outlines of all regions, with selectedRegionId emphasized. */
export default memo(function RegionOutlineLayer({ selectedRegionId }) {
  const { LineLayer, ShapeSource } = useMapComponents();
  const outlines = useRegions().map(({ id, bbox }) => buildOutline(bbox, id === selectedRegionId));
  return (
    <ShapeSource id="region-outlines" shape={buildFeatureCollection(outlines)}>
      <LineLayer
        id="region-outlines-casing"
        belowLayerID={LAYER_ANCHORS.areas}
        style={CASING_STYLE}
      />
      <LineLayer id="region-outlines-line" belowLayerID={LAYER_ANCHORS.route} style={LINE_STYLE} />
    </ShapeSource>
  );
});
