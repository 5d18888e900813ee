import { memo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import { formatZoomRange } from '../../domain/tiles/zoomLevels';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTranslator } from '../../hooks/useSettings';
import { clampNumber } from '../../utils/clampNumber';

const THUMB_SIZE = 28;
const DRAG_THRESHOLD = 4;
const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }));

// What a 256-pixel tile shows from each zoom on.
const DETAIL_LEVELS = [
  { minZoom: 0, name: 'countries' },
  { minZoom: 7, name: 'cities' },
  { minZoom: 10, name: 'towns' },
  { minZoom: 12, name: 'villages' },
  { minZoom: 14, name: 'paths' },
  { minZoom: 16, name: 'buildings' },
];

/** Chooses `{ minZoom, maxZoom }` among the source's zooms. A touch moves the nearer thumb. */
export default memo(function ZoomRangeSlider({ source, minZoom, maxZoom, onChange }) {
  const t = useTranslator();
  const [size, handleLayout] = useLayoutSize();
  const [fixedZoom, setFixedZoom] = useState(null);
  const trackWidth = size ? size.width - THUMB_SIZE : 0;
  const stepWidth = trackWidth / Math.max(source.maxZoom - source.minZoom, 1);
  const detailZoom = maxZoom + Math.log2(source.tileSize / 256);
  const detailLevel = DETAIL_LEVELS.findLast((level) => level.minZoom <= detailZoom);

  const getOffset = (zoom) => (zoom - source.minZoom) * stepWidth;
  const getZoomAt = (x) => source.minZoom + (x - THUMB_SIZE / 2) / stepWidth;
  const getFartherZoom = (x) => (getZoomAt(x) < (minZoom + maxZoom) / 2 ? maxZoom : minZoom);

  // The moved thumb may pass the other one, so that two thumbs on one zoom can always be separated.
  function selectRange(otherZoom, movedZoom) {
    const zoom = clampNumber(Math.round(movedZoom), source.minZoom, source.maxZoom);
    onChange({ minZoom: Math.min(otherZoom, zoom), maxZoom: Math.max(otherZoom, zoom) });
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onBegin(({ x }) => setFixedZoom(getFartherZoom(x)))
    .onUpdate(({ x }) => selectRange(fixedZoom ?? getFartherZoom(x), getZoomAt(x)))
    .onFinalize(() => setFixedZoom(null));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => selectRange(getFartherZoom(x), getZoomAt(x)));

  function renderThumb(label, zoom, otherZoom) {
    return (
      <View
        accessible
        // With role="slider", iOS would not get the trait that lets VoiceOver adjust the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={source.minZoom}
        aria-valuemax={source.maxZoom}
        aria-valuenow={zoom}
        aria-valuetext={String(zoom)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectRange(otherZoom, zoom + STEPS_BY_ACTION[nativeEvent.actionName])
        }
        className="absolute -ml-2 h-11 w-11 items-center justify-center"
        style={{ left: getOffset(zoom) }}
      >
        <View className="h-7 w-7 rounded-full bg-white" />
      </View>
    );
  }

  return (
    <View>
      <View className="flex-row items-center justify-between gap-3">
        <AppText variant="section">
          {t('maps.zoomRange', { zooms: formatZoomRange({ minZoom, maxZoom }) })}
        </AppText>
        <AppText variant="secondary" numberOfLines={1} className="shrink">
          {t(`maps.detailLevels.${detailLevel.name}`)}
        </AppText>
      </View>
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
        <View collapsable={false} className="h-11 justify-center" onLayout={handleLayout}>
          <View className="h-1.5 rounded-full bg-control" />
          <View
            className="absolute h-1.5 bg-accent"
            style={{
              left: getOffset(minZoom) + THUMB_SIZE / 2,
              width: (maxZoom - minZoom) * stepWidth,
            }}
          />
          {renderThumb(t('maps.selection.minZoom'), minZoom, maxZoom)}
          {renderThumb(t('maps.selection.maxZoom'), maxZoom, minZoom)}
        </View>
      </GestureDetector>
    </View>
  );
});
