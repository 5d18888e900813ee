import { useEffect, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import BaseMap from '../../components/map/BaseMap';
import MapBackButton from '../../components/map/MapBackButton';
import MapPanelLayout from '../../components/map/MapPanelLayout';
import StatGrid from '../../components/StatGrid';
import { measureBbox } from '../../domain/geo/bbox';
import { useRegions } from '../../hooks/useRegions';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import { hasRegionEnded } from '../../services/maps/createRegionCatalog';
import RegionControls from './RegionControls';
import RegionDialogs from './RegionDialogs';
import RegionOutlineLayer from './RegionOutlineLayer';
import RegionStatus from './RegionStatus';
import { joinDetails } from './regionText';

/** Shows the outline of `params.regionId` among the other regions, on the region's own map. */
export default function RegionDetailScreen({ navigation, route }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const [dialogName, setDialogName] = useState(null);
  const region = useRegions().find(({ id }) => id === route.params.regionId);
  const isDeleted = region === undefined;
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);
  if (isDeleted) {
    return null;
  }

  const { widthM, heightM } = measureBbox(region.bbox);
  const tileCount = hasRegionEnded(region) ? region.savedTileCount : region.tileCount;
  const stats = [
    { label: t('maps.stats.width'), ...formatter.formatDistance(widthM) },
    { label: t('maps.stats.height'), ...formatter.formatDistance(heightM) },
    { label: t('maps.stats.tiles'), value: formatter.formatCount(tileCount) },
  ];
  return (
    <>
      <MapPanelLayout
        renderMap={(insets) => (
          <BaseMap insets={insets} bbox={region.bbox} sourceId={region.sourceId ?? undefined}>
            <RegionOutlineLayer selectedRegionId={region.id} />
          </BaseMap>
        )}
        toolbar={<MapBackButton />}
        header={
          <View className="-mr-3 flex-row items-center">
            <AppText role="heading" variant="title" numberOfLines={2} className="flex-1">
              {region.name}
            </AppText>
            <RegionControls region={region} onOpenDialog={setDialogName} />
          </View>
        }
      >
        <View className="gap-1">
          <AppText variant="rowTitle">
            {joinDetails([
              region.sourceName !== region.name && region.sourceName,
              formatter.formatDate(region.createdAt),
            ])}
          </AppText>
          <RegionStatus region={region} />
        </View>
        <View className="pb-2">
          <StatGrid stats={stats} />
        </View>
      </MapPanelLayout>
      <RegionDialogs region={region} dialogName={dialogName} onChange={setDialogName} />
    </>
  );
}
