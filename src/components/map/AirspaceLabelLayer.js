import { useMemo } from 'react';
import { View } from 'react-native';
import { placeFloorLabels } from '../../domain/airspace/floorLabels';
import { startsBelow } from '../../domain/airspace/todayAirspaces';
import { LABEL_PRIORITIES } from '../../domain/map/labelPlacement';
import { calculateMetersPerPoint } from '../../domain/map/mapScale';
import { useAirspaceRules, useAirspaceSetting, useTopAltitude } from '../../hooks/useAirspace';
import { useAreaCenter } from '../../hooks/useAreaCenter';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { describeShortLimit } from '../../i18n/airspaceText';
import { AIRSPACE_COLORS } from '../../styles/airspaceColors';
import AppText from '../AppText';
import { estimateLabelSize } from './estimateLabelSize';
import MapAnnotation from './MapAnnotation';
import { useMapView } from './mapViewContext';

const LABEL_METRICS = { variant: 'tag', paddingX: 6 };

// Further to the side, a label would leave its airspace.
const LABEL_SIDES = ['center', 'below', 'above'];

function useFloorLabels() {
  const rules = useAirspaceRules();
  const position = useAreaCenter();
  const { zoomLevel } = useMapView();
  const hiddenCategories = useAirspaceSetting('hiddenCategories');
  const maxFloorM = useAirspaceSetting('maxFloorM');
  const topAltitudeM = useTopAltitude(useMemo(() => (position ? [position] : []), [position]));
  return useMemo(() => {
    if (rules === null || position === null) {
      return [];
    }
    const airspaces = rules
      .listActivePartsNear(position)
      .filter((airspace) => !hiddenCategories.includes(airspace.category))
      .filter((airspace) => startsBelow(airspace, Math.min(topAltitudeM, maxFloorM ?? Infinity)));
    return placeFloorLabels(airspaces, position, calculateMetersPerPoint(position.lat, zoomLevel));
  }, [rules, position, zoomLevel, hiddenCategories, maxFloorM, topAltitudeM]);
}

/** The floors of the airspace near the pilot. Text in a map layer would need glyphs from the network. */
export default function AirspaceLabelLayer() {
  const t = useTranslator();
  const formatter = useFormatter();
  // Keys by position in the list: on iOS a reordered marker stays hidden until the map moves.
  return useFloorLabels().map(({ airspace, lat, lon }, index) => {
    const text = `↑ ${describeShortLimit(airspace.floorLimit, { formatter, t })}`;
    const content = (
      <View
        className="rounded-lg px-1.5 py-0.5"
        style={{ backgroundColor: AIRSPACE_COLORS[airspace.category].line }}
      >
        <AppText variant="tag" numberOfLines={1} allowFontScaling={false}>
          {text}
        </AppText>
      </View>
    );
    return (
      <MapAnnotation
        key={index}
        coordinate={[lon, lat]}
        priority={LABEL_PRIORITIES.airspace + index}
        labels={[{ size: estimateLabelSize(text, LABEL_METRICS), content }]}
        sides={LABEL_SIDES}
      />
    );
  });
}
