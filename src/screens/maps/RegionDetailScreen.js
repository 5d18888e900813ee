import { useEffect, useState } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import BaseMap from '../../components/map/BaseMap';
import MapPanelLayout from '../../components/map/MapPanelLayout';
import StatGrid from '../../components/StatGrid';
import { formatZoomRange } from '../../domain/tiles/zoomLevels';
import { useRegions } from '../../hooks/useRegions';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import RegionControls from './RegionControls';
import RegionDialogs from './RegionDialogs';
import RegionOutlineLayer from './RegionOutlineLayer';
import RegionStatus from './RegionStatus';
import { formatBboxSize, joinDetails } from './regionText';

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

  const stats = [
    { label: t('maps.stats.zoom'), value: formatZoomRange(region) },
    { label: t('maps.stats.tiles'), value: formatter.formatCount(region.tileCount) },
    {
      label: t('maps.stats.size'),
      ...formatter.formatFileSize(region.state === 'downloading' ? null : region.bytes),
    },
  ];
  return (
    <>
      <MapPanelLayout
        renderMap={(insets) => (
          <BaseMap insets={insets} bbox={region.bbox} sourceId={region.sourceId ?? undefined}>
            <RegionOutlineLayer selectedRegionId={region.id} />
          </BaseMap>
        )}
        toolbar={
          <IconButton
            variant="map"
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        }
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
              formatBboxSize(region.bbox, formatter),
            ])}
          </AppText>
          <RegionStatus region={region} />
        </View>
        <StatGrid stats={stats} />
        <AppText variant="secondary" className="pb-2">
          {t('maps.savedOn', { date: formatter.formatDate(region.createdAt) })}
        </AppText>
      </MapPanelLayout>
      <RegionDialogs region={region} dialogName={dialogName} onChange={setDialogName} />
    </>
  );
}
