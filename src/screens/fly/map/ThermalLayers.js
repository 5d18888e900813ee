import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { estimateLabelSize } from '../../../components/map/estimateLabelSize';
import { getHitbox } from '../../../components/map/hitbox';
import MapAnnotation from '../../../components/map/MapAnnotation';
import { LAYER_ANCHORS } from '../../../components/map/mapStyle';
import ThermalMapLayer from '../../../components/map/ThermalMapLayer';
import { MILLIS_PER_MINUTE } from '../../../config/units';
import { buildFeatureCollection, buildPointFeature } from '../../../domain/geo/geoJson';
import { LABEL_PRIORITIES } from '../../../domain/map/labelPlacement';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';

const THERMAL_MAP_INTERVAL_MILLIS = 30 * MILLIS_PER_MINUTE;

// Each label is a native view, so only the latest thermals have one.
const MAX_LABEL_COUNT = 15;

// paddingX includes half of the icon's width.
const LABEL_METRICS = { variant: 'chip', paddingX: 13, paddingY: 1 };
const LABEL_SIDES = ['above', 'below'];
const CIRCLE_STYLE = {
  circleRadius: 5,
  circleColor: COLORS.warning,
  circleStrokeColor: COLORS.panel,
  circleStrokeWidth: 2,
};

export function CurrentThermalMapLayer() {
  const time = useReadings(
    ({ flightState: { now } }) =>
      Math.round(now / THERMAL_MAP_INTERVAL_MILLIS) * THERMAL_MAP_INTERVAL_MILLIS,
  );
  return <ThermalMapLayer time={time} />;
}

/** The day's thermals with their climb rates. A tap opens the one under the finger. */
export const DayThermalLayer = memo(function DayThermalLayer({ onOpenSheet }) {
  const { CircleLayer, ShapeSource } = useMapComponents();
  const thermals = useReadings((readings) => readings.thermals.list);
  if (thermals.length === 0) {
    return null;
  }
  const features = thermals.map((thermal) =>
    buildPointFeature(thermal, { startTime: thermal.startTime }),
  );

  function openThermals(event) {
    const startTimes = event.features.map(({ properties }) => properties.startTime);
    onOpenSheet({ name: 'thermals', startTimes });
  }

  return (
    <>
      <ShapeSource
        id="day-thermals"
        shape={buildFeatureCollection(features)}
        hitbox={getHitbox()}
        onPress={openThermals}
      >
        <CircleLayer
          id="day-thermal-circles"
          belowLayerID={LAYER_ANCHORS.markers}
          style={CIRCLE_STYLE}
        />
      </ShapeSource>
      {thermals.slice(-MAX_LABEL_COUNT).map((thermal, index, { length }) => (
        <ThermalLabel key={thermal.startTime} thermal={thermal} newerCount={length - 1 - index} />
      ))}
    </>
  );
});

function ThermalLabel({ thermal: { lat, lon, averageClimbMs }, newerCount }) {
  const { value } = useFormatter().formatVario(averageClimbMs);
  const content = (
    <View className="flex-row items-center gap-0.5 rounded-full bg-warning px-1.5 py-px">
      <Icon name="sync" size={12} tone="onAccent" />
      <AppText variant="chip" tone="onAccent" allowFontScaling={false}>
        {value}
      </AppText>
    </View>
  );
  return (
    <MapAnnotation
      coordinate={[lon, lat]}
      priority={LABEL_PRIORITIES.thermal + newerCount}
      labels={[{ size: estimateLabelSize(value, LABEL_METRICS), content }]}
      sides={LABEL_SIDES}
    />
  );
}
