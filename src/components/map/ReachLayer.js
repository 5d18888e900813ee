import { memo } from 'react';
import { buildFeatureCollection } from '../../domain/geo/geoJson';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useReadings } from '../../hooks/useReadings';
import { COLORS } from '../../styles/tokens';
import { LAYER_ANCHORS } from './mapStyle';

const SHADE_OPACITY = 0.36;

// Two of these overlap to SHADE_OPACITY, so that missing terrain gets half the shade.
const PARTIAL_SHADE_OPACITY = 1 - Math.sqrt(1 - SHADE_OPACITY);

// The shade's outer edge, which is off the screen at any zoom level that is used in flight.
const SHADE_RADIUS_DEG = 20;
const MAX_LAT = 85;

const SHADE_FILTER = ['has', 'opacity'];
const OUTLINE_FILTER = ['has', 'isOutline'];
const SHADE_STYLE = { fillColor: COLORS.canvas, fillOpacity: ['get', 'opacity'] };
const CASING_STYLE = { lineColor: COLORS.white, lineWidth: 4, lineJoin: 'round' };
const OUTLINE_STYLE = { lineColor: COLORS.canvas, lineWidth: 1.75, lineJoin: 'round' };

function buildFeature(type, coordinates, properties) {
  return { type: 'Feature', properties, geometry: { type, coordinates } };
}

/** Covers everything outside a polygon, and its holes. */
function buildShade([outerRing, ...holes], opacity) {
  const [lon, lat] = outerRing[0];
  const [west, east] = [lon - SHADE_RADIUS_DEG, lon + SHADE_RADIUS_DEG];
  const south = Math.max(-MAX_LAT, lat - SHADE_RADIUS_DEG);
  const north = Math.min(MAX_LAT, lat + SHADE_RADIUS_DEG);
  const frame = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const polygons = [[frame, outerRing], ...holes.map((hole) => [hole])];
  return buildFeature('MultiPolygon', polygons, { opacity });
}

function listFeatures({ rings, possibleRings }) {
  const shades =
    possibleRings === null
      ? [buildShade(rings, SHADE_OPACITY)]
      : [rings, possibleRings].map((polygon) => buildShade(polygon, PARTIAL_SHADE_OPACITY));
  return [...shades, buildFeature('MultiLineString', rings, { isOutline: true })];
}

// On the ground, a smaller reach means that the pilot is not at a launch.
const MIN_LAUNCH_AREA_M2 = 2_000_000;

function selectOutline({ glide: { reachOutline }, phase }) {
  return phase.isInFlight || reachOutline?.areaM2 >= MIN_LAUNCH_AREA_M2 ? reachOutline : null;
}

/** Outlines where the glider can land from here, and shades the rest. */
export default memo(function ReachLayer() {
  const { FillLayer, LineLayer, ShapeSource } = useMapComponents();
  const outline = useReadings(selectOutline);
  const belowLayerID = LAYER_ANCHORS.reach;
  return (
    <ShapeSource id="reach" shape={buildFeatureCollection(outline ? listFeatures(outline) : [])}>
      <FillLayer
        id="reach-shade"
        belowLayerID={belowLayerID}
        filter={SHADE_FILTER}
        style={SHADE_STYLE}
      />
      <LineLayer
        id="reach-casing"
        belowLayerID={belowLayerID}
        filter={OUTLINE_FILTER}
        style={CASING_STYLE}
      />
      <LineLayer
        id="reach-outline"
        belowLayerID={belowLayerID}
        filter={OUTLINE_FILTER}
        style={OUTLINE_STYLE}
      />
    </ShapeSource>
  );
});
