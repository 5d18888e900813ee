import { memo, useMemo } from 'react';
import { buildFeatureCollection } from '../../domain/geo/geoJson';
import { buildLineCoordinates } from '../../domain/geo/lineCoordinates';
import { findOutlineRange, listOutlines } from '../../domain/task/outlines';
import { useMapComponents } from '../../hooks/useMapComponents';
import { COLORS } from '../../styles/tokens';
import { LAYER_ANCHORS } from './mapStyle';

const COLOR = ['match', ['get', 'kind'], 'start', COLORS.startLine, COLORS.routeLine];

function buildShape(outlines) {
  return buildFeatureCollection(
    outlines.map(({ pointIndex, kind, positions }) => ({
      type: 'Feature',
      properties: { pointIndex, kind },
      geometry: { type: 'Polygon', coordinates: [buildLineCoordinates(positions)] },
    })),
  );
}

/**
 * The cylinders of a route. With nextIndex, that one stands out, those before it fade, and a long route
 * has only those near it.
 */
export default memo(function CylinderLayer({ id, route, course = null, nextIndex = null }) {
  const { FillLayer, LineLayer, ShapeSource } = useMapComponents();
  const { firstIndex, endIndex } =
    nextIndex === null ? {} : findOutlineRange(route.points, nextIndex);
  const shape = useMemo(
    () => buildShape(listOutlines(route, course, firstIndex, endIndex)),
    [route, course, firstIndex, endIndex],
  );
  const pointIndex = ['get', 'pointIndex'];
  const isNext = ['==', pointIndex, nextIndex ?? -1];
  const lineOpacity = ['case', ['<', pointIndex, nextIndex ?? 0], 0.35, 1];
  return (
    <ShapeSource id={id} shape={shape}>
      <FillLayer
        id={`${id}-fill`}
        belowLayerID={LAYER_ANCHORS.areas}
        style={{
          fillColor: COLOR,
          fillOpacity: ['case', isNext, 0.14, nextIndex === null ? 0.1 : 0],
        }}
      />
      <LineLayer
        id={`${id}-line`}
        belowLayerID={LAYER_ANCHORS.route}
        style={{ lineColor: COLOR, lineOpacity, lineWidth: ['case', isNext, 3.5, 2] }}
      />
    </ShapeSource>
  );
});
