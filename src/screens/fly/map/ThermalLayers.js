import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import { getHitbox } from '../../../components/map/hitbox';
import MapLabel from '../../../components/map/MapLabel';
import { LAYER_ANCHORS } from '../../../components/map/mapStyle';
import ThermalMapLayer from '../../../components/map/ThermalMapLayer';
import { MILLIS_PER_MINUTE } from '../../../config/units';
import { buildFeatureCollection, buildPointFeature } from '../../../domain/geo/geoJson';
import { calculateDistance } from '../../../domain/geo/sphere';
import { useMapComponents } from '../../../hooks/useMapComponents';
import { useReadings } from '../../../hooks/useReadings';
import { useFormatter } from '../../../hooks/useSettings';
import { COLORS } from '../../../styles/tokens';

const THERMAL_MAP_INTERVAL_MILLIS = 30 * MILLIS_PER_MINUTE;

// Each label is a native view, so only the latest thermals have one.
const MAX_LABEL_COUNT = 15;
const MIN_LABEL_DISTANCE = 44;
const LABEL_ANCHOR = { x: 0.5, y: 1 };
const CIRCLE_STYLE = {
  circleRadius: 5,
  circleColor: COLORS.warning,
  circleStrokeColor: COLORS.panel,
  circleStrokeWidth: 2,
};

/** A label is drawn above the map, so one beside the pilot would hide the position arrow. */
function selectLabeledThermals({ thermals, flightState: { lastFix }, metersPerPoint }) {
  const minDistanceM = MIN_LABEL_DISTANCE * (metersPerPoint ?? 0);
  return thermals.list
    .slice(-MAX_LABEL_COUNT)
    .filter((thermal) => lastFix === null || calculateDistance(lastFix, thermal) >= minDistanceM);
}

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
  const { formatVario } = useFormatter();
  const thermals = useReadings((readings) => readings.thermals.list);
  const labeledThermals = useReadings(selectLabeledThermals);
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
      {labeledThermals.map(({ startTime, lat, lon, averageClimbMs }) => (
        <MapLabel key={startTime} coordinate={[lon, lat]} anchor={LABEL_ANCHOR} className="pb-1.5">
          <View className="flex-row items-center gap-0.5 rounded-full bg-warning px-1.5 py-px">
            <Icon name="sync" size={12} tone="onAccent" />
            <AppText variant="chip" tone="onAccent" allowFontScaling={false}>
              {formatVario(averageClimbMs).value}
            </AppText>
          </View>
        </MapLabel>
      ))}
    </>
  );
});
