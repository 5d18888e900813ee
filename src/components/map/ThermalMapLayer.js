import { memo } from 'react';
import { buildFeatureCollection, buildPointFeature } from '../../domain/geo/geoJson';
import { getClimbBandIndex } from '../../domain/instruments/climbBand';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useSetting } from '../../hooks/useSettings';
import { CLIMB_COLORS, COLORS } from '../../styles/tokens';
import { clampNumber } from '../../utils/clampNumber';
import { LAYER_ANCHORS } from './mapStyle';
import { useThermalSpotsInView } from './useViewData';

// A spot's area grows with its weight, up to that of six good climbs at this time of day.
const MAX_WEIGHT = 12;
const MIN_SIZE = 0.25;

// The weakest climbs are white on the track, which a light map would hide.
const WEAKEST_BAND_INDEX = 3;

const scaleBySize = (radius) => ['*', radius, ['get', 'size']];
const SPOT_STYLE = {
  circleRadius: ['interpolate', ['linear'], ['zoom'], 8, scaleBySize(6), 14, scaleBySize(32)],
  circleColor: ['get', 'color'],
  circleOpacity: 0.55,
  circleStrokeColor: COLORS.panel,
  circleStrokeOpacity: 0.6,
  circleStrokeWidth: 1,
};

function buildSpotFeature(spot) {
  const bandIndex = Math.max(getClimbBandIndex(spot.averageClimbMs), WEAKEST_BAND_INDEX);
  return buildPointFeature(spot, {
    size: clampNumber(Math.sqrt(spot.weight / MAX_WEIGHT), MIN_SIZE, 1),
    color: CLIMB_COLORS[bandIndex],
  });
}

function ThermalSpots({ time }) {
  const { CircleLayer, ShapeSource } = useMapComponents();
  const spots = useThermalSpotsInView(time);
  return (
    <ShapeSource id="thermal-spots" shape={buildFeatureCollection(spots.map(buildSpotFeature))}>
      <CircleLayer
        id="thermal-spot-circles"
        belowLayerID={LAYER_ANCHORS.route}
        style={SPOT_STYLE}
      />
    </ShapeSource>
  );
}

/**
 * The personal thermal map, while its setting is on: where the logbook's climbs began. It favors those
 * at about the hour of `time`, unless that is null.
 */
export default memo(function ThermalMapLayer({ time }) {
  return useSetting('thermalMap') && <ThermalSpots time={time} />;
});
