import { range } from 'd3-array';
import { memo } from 'react';
import { View } from 'react-native';
import {
  buildFeatureCollection,
  buildLineFeature,
  buildPointFeature,
  buildPolygonFeature,
} from '../../domain/geo/geoJson';
import { buildLineCoordinates } from '../../domain/geo/lineCoordinates';
import { LABEL_PRIORITIES } from '../../domain/map/labelPlacement';
import { createInverseProjection } from '../../domain/scoring/scoringPlane';
import { listTriangleSectors } from '../../domain/xc/faiSectors';
import { useLiveState } from '../../hooks/useLiveState';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter } from '../../hooks/useSettings';
import { COLORS } from '../../styles/tokens';
import AppText from '../AppText';
import { estimateLabelSize } from '../map/estimateLabelSize';
import MapAnnotation from '../map/MapAnnotation';
import { LAYER_ANCHORS } from '../map/mapStyle';
import FaiSectorLayer from './FaiSectorLayer';

const CIRCLE_POINT_COUNT = 72;

// In points. A label would hide a smaller circle.
const MIN_LABELED_RADIUS = 20;
const LABEL_METRICS = { variant: 'tag', paddingX: 8 };
const LABEL_SIDES = ['center', 'above'];

const LEG_STYLE = { lineColor: COLORS.panel, lineWidth: 1.75, lineDasharray: [2, 2] };
const CIRCLE_FILL_STYLE = { fillColor: COLORS.success, fillOpacity: ['get', 'opacity'] };

// The wide circle often fills the screen, so it only tints the map.
const CIRCLE_OPACITIES = [0.3, 0.08];

const CIRCLE_LINE_STYLE = { lineColor: COLORS.sunlightSuccess, lineWidth: 1.75 };
const MOVE_STYLE = {
  circleRadius: 7,
  circleColor: COLORS.accent,
  circleStrokeColor: COLORS.panel,
  circleStrokeWidth: 2.5,
};

/** The outline starts at its southernmost point. */
function buildCircleOutline(center, radiusM) {
  const locateVertex = createInverseProjection(center);
  return range(CIRCLE_POINT_COUNT).map((index) => {
    const angleRad = (2 * Math.PI * index) / CIRCLE_POINT_COUNT;
    return locateVertex({ x: radiusM * Math.sin(angleRad), y: -radiusM * Math.cos(angleRad) });
  });
}

function buildLabel(text) {
  const content = (
    <View className="rounded-full bg-panel px-2 py-0.5">
      <AppText variant="tag" allowFontScaling={false}>
        {text}
      </AppText>
    </View>
  );
  return { size: estimateLabelSize(text, LABEL_METRICS), content };
}

function ClosingCircles({ closingPoint, circles }) {
  const { formatNumber } = useFormatter();
  const { FillLayer, LineLayer, ShapeSource } = useMapComponents();
  const metersPerPoint = useReadings((readings) => readings.metersPerPoint ?? 0);
  const outlines = circles.map(({ radiusM }) => buildCircleOutline(closingPoint, radiusM));
  const shape = buildFeatureCollection(
    outlines.map((outline, index) =>
      buildPolygonFeature(outline, { opacity: CIRCLE_OPACITIES[index] }),
    ),
  );
  return (
    <>
      <ShapeSource id="xc-closing" shape={shape}>
        <FillLayer
          id="xc-closing-fill"
          belowLayerID={LAYER_ANCHORS.areas}
          style={CIRCLE_FILL_STYLE}
        />
        <LineLayer
          id="xc-closing-line"
          belowLayerID={LAYER_ANCHORS.areas}
          style={CIRCLE_LINE_STYLE}
        />
      </ShapeSource>
      {circles.map(({ radiusM, multiplier }, index) => {
        const [{ lat, lon }] = outlines[index];
        return (
          radiusM >= MIN_LABELED_RADIUS * metersPerPoint && (
            <MapAnnotation
              key={index}
              coordinate={[lon, lat]}
              priority={LABEL_PRIORITIES.triangle}
              labels={[buildLabel(`×${formatNumber(multiplier, 1)}`)]}
              sides={LABEL_SIDES}
            />
          )
        );
      })}
    </>
  );
}

/** The best triangle of the flight so far, its FAI sectors and closing circles, and the next move. */
export default memo(function TriangleLayer() {
  const { CircleLayer, LineLayer, ShapeSource } = useMapComponents();
  const triangle = useLiveState(({ xc }) => xc.triangle);
  const move = useLiveState(({ xc }) => xc.move);
  if (triangle === null) {
    return null;
  }
  const { corners, closingPoint, circles } = triangle;
  return (
    <>
      <FaiSectorLayer sectors={listTriangleSectors(corners)} />
      <ClosingCircles closingPoint={closingPoint} circles={circles} />
      <ShapeSource
        id="xc-triangle"
        shape={buildLineFeature(buildLineCoordinates([...corners, corners[0]]))}
      >
        <LineLayer id="xc-triangle-line" belowLayerID={LAYER_ANCHORS.route} style={LEG_STYLE} />
      </ShapeSource>
      <ShapeSource
        id="xc-move"
        shape={buildFeatureCollection(move ? [buildPointFeature(move)] : [])}
      >
        <CircleLayer id="xc-move-point" belowLayerID={LAYER_ANCHORS.markers} style={MOVE_STYLE} />
      </ShapeSource>
    </>
  );
});
