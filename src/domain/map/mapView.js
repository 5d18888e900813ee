import { containsBbox, measureBbox, normalizeBbox, padBbox } from '../geo/bbox';

// A view is `{ bbox, zoomLevel }`: the area that a map's layers fill, and the zoom of their detail.

/** iOS decodes a shape on the main thread, which takes about a millisecond per feature. */
export const MAX_FEATURE_COUNT = 500;

// As a share of the screen's longer side. It lets a phone's map rotate without leaving the view.
const MARGIN_RATIO = 0.35;

/** Returns `view` while it serves the visible area and zoom, and otherwise a new one around them. */
export function updateMapView(view, visibleBbox, zoomLevel) {
  if (view && Math.abs(zoomLevel - view.zoomLevel) < 1 && containsBbox(view.bbox, visibleBbox)) {
    return view;
  }
  const { widthM, heightM } = measureBbox(visibleBbox);
  const marginM = Math.max(widthM, heightM) * MARGIN_RATIO;
  return { bbox: normalizeBbox(padBbox(visibleBbox, marginM)), zoomLevel };
}
