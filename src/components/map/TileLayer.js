import CRC32 from 'crc-32';
import { memo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { buildTileLayers } from '../../domain/tiles/tileLayers';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useMapSource } from '../../hooks/useMapSource';
import { useDrawnRegions, useIsConnected, useTileRevision } from '../../hooks/useRegions';
import { LAYER_ANCHORS } from './mapStyle';

// Mapbox's default. Android crashes when a layer's prop changes to undefined.
const MAX_CAMERA_ZOOM = 24;

const VISIBLE_STYLE = { visibility: 'visible' };
const HIDDEN_STYLE = { visibility: 'none' };

/** The saved and online tiles of a map. sourceId replaces the user's choice of source. */
export default memo(function TileLayer({ sourceId }) {
  const { RasterLayer, RasterSource } = useMapComponents();
  const { getUrlTemplate } = useServices().tileFiles;
  const source = useMapSource(sourceId);
  const regions = useDrawnRegions(sourceId);
  const tileRevision = useTileRevision();
  const isConnected = useIsConnected();
  const layers = buildTileLayers({ source, regions, getUrlTemplate });
  // The user can edit a source of their own.
  const sourceChecksum = CRC32.str(JSON.stringify(source));

  return layers.map((layer, index) => {
    // Mapbox applies a source's properties only at creation and stacks layers in the order of their
    // creation, so all get new ids together. A change of the network only hides layers.
    const id = `tiles-${source.id}-${sourceChecksum}-${tileRevision}-${index}-of-${layers.length}`;
    const isHidden = isConnected ? layer.isOfflineOnly : layer.isOnline;
    return (
      <RasterSource
        key={id}
        id={id}
        tileUrlTemplates={[layer.urlTemplate]}
        // On iOS, RNMBXRasterSourceComponentView.mm reads any tms value as true, even false.
        tms={layer.isTms ? true : undefined}
        tileSize={layer.tileSize}
        minZoomLevel={layer.minZoom}
        maxZoomLevel={layer.maxZoom}
        sourceBounds={layer.bbox}
      >
        <RasterLayer
          id={`${id}-layer`}
          belowLayerID={LAYER_ANCHORS.tiles}
          maxZoomLevel={layer.maxCameraZoom ?? MAX_CAMERA_ZOOM}
          style={isHidden ? HIDDEN_STYLE : VISIBLE_STYLE}
        />
      </RasterSource>
    );
  });
});
