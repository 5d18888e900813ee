import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAirspaceInspector } from '../../components/airspace/useAirspaceInspector';
import AppText from '../../components/AppText';
import AirspaceLayer from '../../components/map/AirspaceLayer';
import BaseMap from '../../components/map/BaseMap';
import MapBackButton from '../../components/map/MapBackButton';
import PositionLayer from '../../components/map/PositionLayer';
import { useAirspaceLibrary } from '../../hooks/useAirspace';
import { useTranslator } from '../../hooks/useSettings';
import { MAP_BUTTON_SIZE } from '../../styles/tokens';

const TOOLBAR_MARGIN = 12;

/** The map around the file `fileName`. A file is named, not identified, because an import replaces it. */
export default function AirspaceMapScreen({ route }) {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const { inspectPosition, airspaceSheet } = useAirspaceInspector();
  const { fileName } = route.params;
  const file = useAirspaceLibrary().files.find((candidate) => candidate.fileName === fileName);
  const top = insets.top + TOOLBAR_MARGIN;

  function handlePress({ geometry }) {
    const [lon, lat] = geometry.coordinates;
    inspectPosition({ lat, lon });
  }

  return (
    <View testID="airspace-map" className="flex-1">
      <BaseMap
        bbox={file?.bbox}
        insets={{ ...insets, top: top + MAP_BUTTON_SIZE }}
        onPress={handlePress}
      >
        <AirspaceLayer />
        <PositionLayer />
      </BaseMap>
      <View
        pointerEvents="box-none"
        className="absolute flex-row items-center gap-2"
        style={{ top, left: insets.left + TOOLBAR_MARGIN, right: insets.right + TOOLBAR_MARGIN }}
      >
        <MapBackButton />
        <View className="min-h-[52px] shrink justify-center rounded-mapButton bg-panel px-3.5 py-1">
          <AppText role="heading" variant="rowTitle" numberOfLines={1}>
            {fileName}
          </AppText>
          <AppText variant="secondary">{t('airspace.mapHint')}</AppText>
        </View>
      </View>
      {airspaceSheet}
    </View>
  );
}
