import { memo } from 'react';
import arrowImage from '../../../assets/map/position-arrow.png';
import { buildPointFeature } from '../../domain/geo/geoJson';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useReadings } from '../../hooks/useReadings';
import { LAYER_ANCHORS } from './mapStyle';

const IMAGES = { positionArrow: arrowImage };
const ARROW_STYLE = {
  iconImage: 'positionArrow',
  // The image has three pixels per point.
  iconSize: 1 / 3,
  iconRotate: ['get', 'courseDeg'],
  iconRotationAlignment: 'map',
  iconOpacity: ['case', ['get', 'isCurrent'], 1, 0.45],
  iconAllowOverlap: true,
  iconIgnorePlacement: true,
};

/** The pilot's arrow. Without a current fix it fades at the last known position. */
export default memo(function PositionLayer() {
  const { Images, ShapeSource, SymbolLayer } = useMapComponents();
  const { position, ...properties } = useReadings(({ flightState }) => ({
    position: flightState.lastFix,
    courseDeg: flightState.courseDeg ?? 0,
    isCurrent: flightState.fix !== null,
  }));
  return (
    <>
      <Images images={IMAGES} />
      {position !== null && (
        <ShapeSource id="position" shape={buildPointFeature(position, properties)}>
          <SymbolLayer
            id="position-arrow"
            belowLayerID={LAYER_ANCHORS.position}
            style={ARROW_STYLE}
          />
        </ShapeSource>
      )}
    </>
  );
});
