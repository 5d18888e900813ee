import { View } from 'react-native';
import { buildFeatureCollection, buildLineFeature } from '../../domain/geo/geoJson';
import { buildLineCoordinates } from '../../domain/geo/lineCoordinates';
import { LABEL_PRIORITIES } from '../../domain/map/labelPlacement';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useReadings } from '../../hooks/useReadings';
import { useTranslator } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';
import Icon from '../Icon';
import MapAnnotation from './MapAnnotation';
import { LAYER_ANCHORS } from './mapStyle';
import RouteLineLayer from './RouteLineLayer';

const WIDTH = 5;
const RIDGE_MARK_SIZE = 28;
const NO_POINTS = [];
const CASING_STYLE = { lineColor: COLORS.white, lineWidth: WIDTH + 2.5, lineCap: 'round' };
const DASH_STYLE = { lineColor: COLORS.routeLine, lineWidth: WIDTH, lineDasharray: [1.6, 1.2] };

/**
 * The line to the target through `points`. It follows a detour around terrain, and is dashed, with a
 * mark on the ridge, where terrain blocks it.
 */
export default function GlideLegLayer({ points }) {
  const t = useTranslator();
  const { LineLayer, ShapeSource } = useMapComponents();
  const arrival = useReadings(({ glide }) => glide.arrival);
  const obstacle = arrival?.obstacle ?? null;
  const clearPoints = arrival?.isDetour ? arrival.path : points;
  const blockedLines = obstacle ? [buildLineFeature(buildLineCoordinates(arrival.path))] : [];
  return (
    <>
      <RouteLineLayer
        id="route-active-leg"
        points={obstacle ? NO_POINTS : clearPoints}
        width={WIDTH}
      />
      <ShapeSource id="route-blocked-leg" shape={buildFeatureCollection(blockedLines)}>
        <LineLayer
          id="route-blocked-leg-casing"
          belowLayerID={LAYER_ANCHORS.route}
          style={CASING_STYLE}
        />
        <LineLayer
          id="route-blocked-leg-line"
          belowLayerID={LAYER_ANCHORS.route}
          style={DASH_STYLE}
        />
      </ShapeSource>
      {obstacle && (
        <MapAnnotation
          coordinate={buildLineCoordinates([arrival.path[0], obstacle])[1]}
          priority={LABEL_PRIORITIES.fixedMarker}
          markerSize={RIDGE_MARK_SIZE}
          marker={
            <View
              accessible
              role="img"
              aria-label={t('glide.ridgeMark')}
              className="h-7 w-7 items-center justify-center rounded-full border-2 border-white bg-danger"
            >
              <Icon name="close" size={18} tone="onAccent" />
            </View>
          }
        />
      )}
    </>
  );
}
