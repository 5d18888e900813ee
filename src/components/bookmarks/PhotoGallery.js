import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTranslator } from '../../hooks/useSettings';
import AppPressable from '../AppPressable';
import BookmarkPhoto from './BookmarkPhoto';
import PhotoViewer from './PhotoViewer';

const GAP = 8;
const STRIP_STYLE = { gap: GAP };
const ASPECT_RATIO = 1.5;

// The next photo shows at the edge, which tells the user that the strip scrolls.
const MAX_WIDTH_FRACTION = 0.84;

/** A strip of photos. A tap opens the full-screen viewer. */
export default function PhotoGallery({ photoNames, height }) {
  const t = useTranslator();
  const [size, handleLayout] = useLayoutSize();
  const [openIndex, setOpenIndex] = useState(null);
  const stripWidth = size?.width ?? 0;
  const fillingWidth = (stripWidth + GAP) / photoNames.length - GAP;
  const width = Math.max(
    fillingWidth,
    Math.min(height * ASPECT_RATIO, stripWidth * MAX_WIDTH_FRACTION),
  );

  return (
    <View style={{ height }} onLayout={handleLayout}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + GAP}
        decelerationRate="fast"
        contentContainerStyle={STRIP_STYLE}
      >
        {photoNames.map((photoName, index) => (
          <AppPressable
            key={photoName}
            role="button"
            aria-label={t('bookmarks.photos.position', {
              number: index + 1,
              total: photoNames.length,
            })}
            className="overflow-hidden rounded-card bg-card active:opacity-80"
            style={{ width, height }}
            onPress={() => setOpenIndex(index)}
          >
            <BookmarkPhoto photoName={photoName} />
          </AppPressable>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer
          photoNames={photoNames}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </View>
  );
}
