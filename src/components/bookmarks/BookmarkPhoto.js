import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';

/** A stored photo that fills its parent, which supplies the accessibility label. */
export default function BookmarkPhoto({ photoName, contentFit = 'cover', ...imageProps }) {
  const { photoStore, platform } = useServices();
  return (
    <Image
      source={platform.photos.getImageSource(photoStore.getPhotoUri(photoName))}
      style={StyleSheet.absoluteFill}
      contentFit={contentFit}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      accessibilityLabel=""
      {...imageProps}
    />
  );
}
