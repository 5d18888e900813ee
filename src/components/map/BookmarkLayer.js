import { least } from 'd3-array';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { selectLabeledBookmarks } from '../../domain/bookmarks/selectLabeledBookmarks';
import { containsPosition, getBboxCenter } from '../../domain/geo/bbox';
import { buildFeatureCollection, buildPointFeature } from '../../domain/geo/geoJson';
import { calculateDistance } from '../../domain/geo/sphere';
import { LABEL_PRIORITIES } from '../../domain/map/labelPlacement';
import { useCoarsePosition } from '../../hooks/useBookmarks';
import { useMapComponents } from '../../hooks/useMapComponents';
import { useStableCallback } from '../../hooks/useStableCallback';
import { COLORS } from '../../styles/tokens';
import AppText from '../AppText';
import { estimateLabelSize } from './estimateLabelSize';
import { getHitbox } from './hitbox';
import MapAnnotation from './MapAnnotation';
import { LAYER_ANCHORS } from './mapStyle';
import { useMapView } from './mapViewContext';
import { useBookmarksInView } from './useViewData';

const NO_IDS = [];
const DOT_SIZE = 16;
const LABEL_METRICS = { variant: 'tag', paddingX: 6, maxWidth: 140 };
const createCircleStyle = (landingColor) => ({
  circleRadius: ['interpolate', ['linear'], ['zoom'], 6, 3, 11, 7],
  circleColor: [
    'match',
    ['get', 'kind'],
    'launch',
    COLORS.info,
    'thermal',
    COLORS.warning,
    'landing',
    landingColor,
    COLORS.accent,
  ],
  circleStrokeColor: COLORS.panel,
  circleStrokeWidth: ['interpolate', ['linear'], ['zoom'], 6, 1, 11, 2.5],
});

/** The bookmarks of the visible sets around the map's view, with names on those nearest to the pilot. */
export default function BookmarkLayer({
  unlabeledIds = NO_IDS,
  landingColor = COLORS.mutedForeground,
  onSelect,
}) {
  const bookmarks = useBookmarksInView();
  // A new onSelect must not render the source again, which would serialize every bookmark.
  const selectBookmark = useStableCallback(onSelect);

  if (bookmarks.length === 0) {
    return null;
  }
  return (
    <>
      <BookmarkCircles
        bookmarks={bookmarks}
        landingColor={landingColor}
        onSelect={selectBookmark}
      />
      <NearestLabels bookmarks={bookmarks} unlabeledIds={unlabeledIds} />
    </>
  );
}

const BookmarkCircles = memo(function BookmarkCircles({ bookmarks, landingColor, onSelect }) {
  const { CircleLayer, ShapeSource } = useMapComponents();
  const shape = buildFeatureCollection(
    bookmarks.map((bookmark) =>
      buildPointFeature(bookmark, { bookmarkId: bookmark.id, kind: bookmark.kind }),
    ),
  );

  function selectNearestFeature({ features, coordinates: { latitude, longitude } }) {
    const nearestFeature = least(features, ({ geometry }) => {
      const [lon, lat] = geometry.coordinates;
      return calculateDistance({ lat, lon }, { lat: latitude, lon: longitude });
    });
    onSelect(nearestFeature.properties.bookmarkId);
  }

  return (
    <ShapeSource id="bookmarks" shape={shape} hitbox={getHitbox()} onPress={selectNearestFeature}>
      <CircleLayer
        id="bookmark-circles"
        belowLayerID={LAYER_ANCHORS.markers}
        style={createCircleStyle(landingColor)}
      />
    </ShapeSource>
  );
});

const NearestLabels = memo(function NearestLabels({ bookmarks, unlabeledIds }) {
  const pilotPosition = useCoarsePosition();
  const { bbox } = useMapView();
  const nearestBookmarks = useMemo(() => {
    const isPilotInView = pilotPosition !== null && containsPosition(bbox, pilotPosition);
    const candidates = bookmarks.filter(({ id }) => !unlabeledIds.includes(id));
    return selectLabeledBookmarks(candidates, isPilotInView ? pilotPosition : getBboxCenter(bbox));
  }, [bookmarks, unlabeledIds, pilotPosition, bbox]);
  return nearestBookmarks.map(({ id, name, lat, lon }) => (
    <BookmarkLabel key={id} name={name} lat={lat} lon={lon} />
  ));
});

const BookmarkLabel = memo(function BookmarkLabel({ name, lat, lon }) {
  const content = (
    <View className="max-w-[140px] rounded-lg bg-panel/80 px-1.5 py-0.5">
      <AppText variant="tag" numberOfLines={1} allowFontScaling={false}>
        {name}
      </AppText>
    </View>
  );
  return (
    <MapAnnotation
      coordinate={[lon, lat]}
      priority={LABEL_PRIORITIES.bookmark}
      markerSize={DOT_SIZE}
      labels={[{ size: estimateLabelSize(name, LABEL_METRICS), content }]}
    />
  );
});
