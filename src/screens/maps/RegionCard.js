import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import AppPressable from '../../components/AppPressable';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import { useMapSource } from '../../hooks/useMapSource';
import { useDownloadProgress } from '../../hooks/useRegions';
import RegionControls from './RegionControls';
import RegionStatus from './RegionStatus';
import RegionThumbnail from './RegionThumbnail';

const NARROW_WINDOW_WIDTH = 360;

export default function RegionCard({ region, onOpenDialog }) {
  const navigation = useNavigation();
  const flySource = useMapSource();
  const progress = useDownloadProgress(region.id);
  const thumbnailSize = useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 48 : 68;
  // The thumbnail's tiles are among the first, so it looks again each time that the count doubles.
  const thumbnailRevision = Math.floor(Math.log2((progress ?? region).savedTileCount + 1));
  const namesSource =
    region.sourceId !== flySource.id && ![null, region.id].includes(region.sourceId);
  // The reason for a failure is a sentence, which needs the card's full width.
  const isFailed = region.state === 'failed';

  return (
    <Card>
      <View>
        <View className="flex-row items-center pr-1">
          <AppPressable
            role="button"
            className="flex-1 flex-row items-center gap-3 py-3 pl-3 pr-1 active:opacity-70"
            onPress={() => navigation.navigate('RegionDetail', { regionId: region.id })}
          >
            <RegionThumbnail region={region} size={thumbnailSize} revision={thumbnailRevision} />
            <View className="flex-1 gap-1">
              <AppText variant="rowTitle" numberOfLines={2}>
                {region.name}
              </AppText>
              {namesSource && (
                <AppText variant="secondary" numberOfLines={1}>
                  {region.sourceName}
                </AppText>
              )}
              {!isFailed && <RegionStatus region={region} />}
            </View>
          </AppPressable>
          <RegionControls region={region} onOpenDialog={onOpenDialog} />
        </View>
        {isFailed && (
          <View className="gap-1 px-3 pb-3">
            <RegionStatus region={region} />
          </View>
        )}
      </View>
    </Card>
  );
}
