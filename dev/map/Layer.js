import { use, useEffect, useEffectEvent, useRef } from 'react';
import { MapContext, SourceIdContext } from './mapContext';
import { useUnsetPropCheck } from './useUnsetPropCheck';

const LAYOUT_PROPERTY_PATTERN =
  /^(visibility|symbol-|line-(cap|join|miter|round)|.*-sort-key|icon-(?!opacity|color|halo|translate))/;

const FEATURE_OPERATOR_PATTERN = /\["(get|has|id|geometry-type)"/;

function setStyleProperty(map, layerId, styleKey, value) {
  const name = styleKey.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
  if (name.startsWith('text-')) {
    throw new Error(`Layer ${layerId} sets ${styleKey}, but the offline style has no glyphs`);
  }
  if (LAYOUT_PROPERTY_PATTERN.test(name)) {
    map.setLayoutProperty(layerId, name, value);
  } else {
    map.setPaintProperty(layerId, name, value);
  }
}

/** iOS reads a constant filter back as a Boolean, and then throws on every update of the layer. */
function assertVariableFilter(layerId, filter) {
  if (filter !== undefined && !FEATURE_OPERATOR_PATTERN.test(JSON.stringify(filter))) {
    throw new Error(`Layer ${layerId} has the constant filter ${JSON.stringify(filter)}`);
  }
}

function findNextLayerId(map, layerId) {
  const layerIds = map.getLayersOrder();
  return layerIds[layerIds.indexOf(layerId) + 1];
}

export default function Layer({
  type,
  id,
  sourceID,
  belowLayerID,
  aboveLayerID,
  filter,
  minZoomLevel,
  maxZoomLevel,
  style,
}) {
  const map = use(MapContext);
  const source = use(SourceIdContext) ?? sourceID;
  const appliedStyleRef = useRef({});
  useUnsetPropCheck(id, { belowLayerID, aboveLayerID, minZoomLevel, maxZoomLevel });

  const applyProps = useEffectEvent(() => {
    if (!map?.getLayer(id)) {
      return;
    }
    // Fading tiles in would repaint the map many times, which is slow without a GPU.
    const nextStyle = type === 'raster' ? { ...style, rasterFadeDuration: 0 } : { ...style };
    Object.keys({ ...appliedStyleRef.current, ...nextStyle }).forEach((key) =>
      setStyleProperty(map, id, key, nextStyle[key]),
    );
    appliedStyleRef.current = nextStyle;
    assertVariableFilter(id, filter);
    map.setFilter(id, filter);
    map.setLayerZoomRange(id, minZoomLevel ?? 0, maxZoomLevel ?? 24);
  });

  useEffect(() => {
    if (!map) {
      return undefined;
    }
    // As on a phone, a layer waits for the layer that it is positioned against.
    function addLayer() {
      const anchorId = belowLayerID ?? aboveLayerID;
      if (anchorId && !map.getLayer(anchorId)) {
        return;
      }
      map.off('styledata', addLayer);
      const nextLayerId = aboveLayerID ? findNextLayerId(map, aboveLayerID) : belowLayerID;
      map.addLayer({ id, type, source }, nextLayerId);
      applyProps();
    }
    map.on('styledata', addLayer);
    addLayer();
    return () => {
      map.off('styledata', addLayer);
      if (map.getLayer(id)) {
        map.removeLayer(id);
      }
    };
  }, [map, id, type, source, belowLayerID, aboveLayerID]);

  const propsJson = JSON.stringify([style, filter, minZoomLevel, maxZoomLevel]);
  useEffect(() => applyProps(), [propsJson]);

  return null;
}
