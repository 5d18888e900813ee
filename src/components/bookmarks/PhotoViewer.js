import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery } from 'react-native-zoom-toolkit';
import { useBackButton } from '../../hooks/useBackButton';
import { useTranslator } from '../../hooks/useSettings';
import { TABULAR_FIGURES } from '../../styles/tokens';
import AppText from '../AppText';
import IconButton from '../IconButton';
import OverlayPortal from '../overlays/OverlayPortal';
import BookmarkPhoto from './BookmarkPhoto';

// The shown photo and its two neighbors, each decoded at full size.
const MOUNTED_PHOTO_COUNT = 3;

function FullScreenPhoto({ photoName }) {
  const { width, height } = useWindowDimensions();
  return (
    <View style={{ width, height }}>
      <BookmarkPhoto photoName={photoName} contentFit="contain" allowDownscaling={false} />
    </View>
  );
}

const renderPhoto = (photoName) => <FullScreenPhoto photoName={photoName} />;

export default function PhotoViewer({ photoNames, initialIndex, onClose }) {
  const t = useTranslator();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef(null);
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = photoNames.length - 1;
  const label = t('bookmarks.photos.position', { number: index + 1, total: photoNames.length });
  const moveIndex = (step) => galleryRef.current.setIndex(index + step);
  useBackButton(onClose);

  return (
    <OverlayPortal onClose={onClose}>
      <StatusBar style="light" />
      <View
        role="dialog"
        aria-modal
        aria-label={t('bookmarks.photos.title')}
        className="flex-1 overflow-hidden bg-black"
      >
        <View accessible role="img" aria-label={label} className="absolute inset-0">
          <Gallery
            ref={galleryRef}
            data={photoNames}
            initialIndex={initialIndex}
            windowSize={MOUNTED_PHOTO_COUNT}
            tapOnEdgeToItem={false}
            renderItem={renderPhoto}
            onIndexChange={setIndex}
          />
        </View>
        <View className="absolute m-3" style={{ top: insets.top, left: insets.left }}>
          <IconButton variant="map" icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {lastIndex > 0 && (
          <View
            className="absolute mb-3 flex-row items-center self-center rounded-full bg-panel px-1"
            style={{ bottom: insets.bottom }}
          >
            <IconButton
              icon="chevron-back"
              label={t('bookmarks.photos.previous')}
              isRepeatable
              disabled={index === 0}
              onPress={() => moveIndex(-1)}
            />
            <AppText variant="rowTitle" style={TABULAR_FIGURES} className="px-2">
              {index + 1} / {photoNames.length}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label={t('bookmarks.photos.next')}
              isRepeatable
              disabled={index === lastIndex}
              onPress={() => moveIndex(1)}
            />
          </View>
        )}
      </View>
    </OverlayPortal>
  );
}
