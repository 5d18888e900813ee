import { COLORS } from '../../styles/tokens';

/**
 * Invisible layers that fix the drawing order, bottom to top. Every layer names one as its
 * `belowLayerID`, because a layer that mounts late would otherwise cover all others.
 */
export const LAYER_ANCHORS = {
  tiles: 'anchor-tiles',
  reach: 'anchor-reach',
  areas: 'anchor-areas',
  route: 'anchor-route',
  trackCasing: 'anchor-track-casing',
  track: 'anchor-track',
  markers: 'anchor-markers',
  position: 'anchor-position',
};

/** Without an inline style, Mapbox would download its own. */
export const MAP_STYLE_JSON = JSON.stringify({
  version: 8,
  sources: {},
  layers: [
    { id: 'background', type: 'background', paint: { 'background-color': COLORS.mapBackground } },
    ...Object.values(LAYER_ANCHORS).map((id) => ({
      id,
      type: 'background',
      layout: { visibility: 'none' },
    })),
  ],
});
