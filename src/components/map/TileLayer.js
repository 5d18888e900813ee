import { memo } from 'react';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useMapSource } from '../../hooks/useMapSource';
import { LAYER_ANCHORS } from './mapStyle';

export default memo(function TileLayer({ sourceId }) {
  const { RasterLayer, RasterSource } = useMapComponents();
  const source = useMapSource(sourceId);
  // Mapbox applies a source's properties only at creation, so each source has its own key and id.
  return (
    <RasterSource
      key={source.id}
      id={source.id}
      tileUrlTemplates={[source.urlTemplate]}
      tileSize={source.tileSize}
      minZoomLevel={source.minZoom}
      maxZoomLevel={source.maxZoom}
    >
      <RasterLayer id={`${source.id}-layer`} belowLayerID={LAYER_ANCHORS.onlineTiles} />
    </RasterSource>
  );
});
