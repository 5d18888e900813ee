import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { memo } from 'react';
import { View } from 'react-native';
import Icon from '../../components/Icon';
import { useServices } from '../../context/ServicesContext';
import { calculateThumbnailLayout } from '../../domain/tiles/thumbnailLayout';

/** The region's outline over its saved tiles. A change of `revision` looks for the tiles again. */
export default memo(function RegionThumbnail({ region, size, revision }) {
  const { tileFiles } = useServices();
  const { tiles, outline } = calculateThumbnailLayout(region, size);
  const { data: tileUris = [] } = useQuery({
    queryKey: ['regions', 'thumbnail', region.id, revision],
    queryFn: () =>
      Promise.all(tiles.map(({ tile }) => tileFiles.findTileUri([region], 'map', tile))),
    placeholderData: (previousUris) => previousUris,
  });

  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-2xl bg-control"
      style={{ width: size, height: size }}
    >
      <Icon
        name={region.sourceId === null ? 'terrain' : 'map-outline'}
        iconSet="material"
        tone="mutedForeground"
      />
      {tiles.map(
        ({ box }, index) =>
          tileUris[index] && (
            <Image
              key={index}
              source={{ uri: tileUris[index] }}
              cachePolicy="memory"
              style={{ position: 'absolute', ...box }}
            />
          ),
      )}
      <View className="absolute rounded-lg border-2 border-accent" style={outline} />
    </View>
  );
});
