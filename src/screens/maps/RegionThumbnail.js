import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { chooseThumbnailTile } from '../../domain/tiles/chooseThumbnailTile';

// Larger than the thumbnail, which crops it, so that the tile's labels stay legible.
const IMAGE_STYLE = { position: 'absolute', width: 160, height: 160 };

/** One of the region's saved tiles. A change of `revision` looks for the tile again. */
export default memo(function RegionThumbnail({ region, size, revision }) {
  const { tileFiles } = useServices();
  const tile = chooseThumbnailTile(region);
  const { data: tileUri } = useQuery({
    queryKey: ['regions', 'thumbnail', region.id, revision],
    queryFn: () => tile && tileFiles.findTileUri([region], 'map', tile),
    placeholderData: keepPreviousData,
  });

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-2xl bg-control"
      style={{ width: size, height: size }}
    >
      <Icon name={tile ? 'map-outline' : 'terrain'} iconSet="material" tone="mutedForeground" />
      {tileUri && <Image source={{ uri: tileUri }} cachePolicy="memory" style={IMAGE_STYLE} />}
    </View>
  );
});
