import { use, useEffect, useLayoutEffect, useState } from 'react';
import { MapContext, SourceIdContext } from './mapContext';
import { sourcePressHandlers } from './presses';
import { TILE_URL_PREFIX } from './tileProtocol';

const EMPTY_SHAPE = { type: 'FeatureCollection', features: [] };
const DEFAULT_HITBOX = { width: 44, height: 44 };

/** As on a phone, `id` and `specification` apply only when the source is created. */
function Source({ children, ...props }) {
  const map = use(MapContext);
  const [{ id, specification }] = useState(props);

  // A layout effect runs before the effects in which the children add their layers.
  useLayoutEffect(() => {
    if (!map) {
      return undefined;
    }
    map.addSource(id, specification);
    return () => {
      const layerIds = map
        .getLayersOrder()
        .filter((layerId) => map.getLayer(layerId).source === id);
      layerIds.forEach((layerId) => map.removeLayer(layerId));
      map.removeSource(id);
    };
  }, [map, id, specification]);

  return <SourceIdContext value={id}>{children}</SourceIdContext>;
}

export function RasterSource({
  id,
  tileUrlTemplates,
  tileSize = 512,
  minZoomLevel = 0,
  maxZoomLevel = 22,
  tms,
  sourceBounds,
  children,
}) {
  const specification = {
    type: 'raster',
    tiles: tileUrlTemplates.map((template) => TILE_URL_PREFIX + template),
    tileSize,
    minzoom: minZoomLevel,
    maxzoom: maxZoomLevel,
    // iOS reads any tms value as true, even false.
    scheme: tms === undefined ? 'xyz' : 'tms',
    ...(sourceBounds && { bounds: sourceBounds }),
  };
  return (
    <Source id={id} specification={specification}>
      {children}
    </Source>
  );
}

export function ShapeSource({
  id,
  shape = EMPTY_SHAPE,
  tolerance = 0.375,
  buffer = 128,
  maxZoomLevel = 18,
  lineMetrics = false,
  hitbox = DEFAULT_HITBOX,
  onPress,
  children,
}) {
  const map = use(MapContext);
  const specification = {
    type: 'geojson',
    data: EMPTY_SHAPE,
    tolerance,
    buffer,
    maxzoom: maxZoomLevel,
    lineMetrics,
  };

  useEffect(() => {
    map?.getSource(id).setData(shape);
  }, [map, id, shape]);

  useEffect(() => {
    if (map) {
      sourcePressHandlers.set(map.getSource(id), { onPress, hitbox });
    }
  }, [map, id, onPress, hitbox]);

  return (
    <Source id={id} specification={specification}>
      {children}
    </Source>
  );
}
