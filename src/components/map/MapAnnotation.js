import { View } from 'react-native';
import { ALL_SIDES } from '../../domain/map/labelPlacement';
import { useMapComponents } from '../../hooks/useMapComponents';
import { COLORS } from '../../styles/tokens';
import { useAnnotationPlacement } from './useAnnotationPlacement';

const SIDES = {
  center: { anchor: { x: 0.5, y: 0.5 }, flexDirection: 'column' },
  below: { anchor: { x: 0.5, y: 0 }, flexDirection: 'column' },
  above: { anchor: { x: 0.5, y: 1 }, flexDirection: 'column-reverse' },
  right: { anchor: { x: 0, y: 0.5 }, flexDirection: 'row' },
  left: { anchor: { x: 1, y: 0.5 }, flexDirection: 'row-reverse' },
};
const LEADER_WIDTH = 3;
const LEADER_STYLE = { backgroundColor: COLORS.panel };

// A marker is drawn above the map, and the pilot's arrow has to show through it.
const OVER_PILOT_STYLE = { opacity: 0.4 };

/**
 * A `marker` of markerSize at `coordinate`, a label beside it, or both. `labels` has `{ size, content }`
 * for each form of the label, the fullest first. With markerSize alone, a map layer draws the marker.
 * Touches go through to the map.
 */
export default function MapAnnotation({
  coordinate,
  priority,
  marker,
  markerSize = 0,
  labels = [],
  sides = ALL_SIDES,
}) {
  const { MarkerView } = useMapComponents();
  const [lon, lat] = coordinate;
  const labelSizes = labels.map(({ size }) => size);
  const placement = useAnnotationPlacement({ lat, lon, priority, markerSize, labelSizes, sides });
  if (placement === undefined) {
    return null;
  }
  const { isUnchecked, isMarkerVisible, isOverPilot, sizeIndex, side, offset } = placement;
  // The placement follows a change of `labels` by one render.
  const label = side && (labels[sizeIndex] ?? labels.at(-1));
  const { anchor, flexDirection } = SIDES[side ?? 'center'];
  return (
    <>
      {marker && isMarkerVisible && (
        <MarkerView coordinate={coordinate} allowOverlap pointerEvents="none">
          <View pointerEvents="none" collapsable={false} style={isOverPilot && OVER_PILOT_STYLE}>
            {marker}
          </View>
        </MarkerView>
      )}
      {label && (
        <MarkerView
          coordinate={coordinate}
          anchor={anchor}
          allowOverlap={!isUnchecked}
          pointerEvents="none"
        >
          <View
            pointerEvents="none"
            collapsable={false}
            style={{ flexDirection, alignItems: 'center' }}
          >
            {side !== 'center' && (
              <Leader isVertical={anchor.x === 0.5} offset={offset} markerSize={markerSize} />
            )}
            {label.content}
          </View>
        </MarkerView>
      )}
    </>
  );
}

/** Fills the `offset` from a position to its label. A line joins the label to the marker's edge. */
function Leader({ isVertical, offset, markerSize }) {
  const lineLength = markerSize > 0 ? offset - markerSize / 2 : 0;
  const createSize = (length) =>
    isVertical ? { width: LEADER_WIDTH, height: length } : { width: length, height: LEADER_WIDTH };
  return (
    <>
      <View style={createSize(offset - lineLength)} />
      {lineLength > 0 && <View style={[createSize(lineLength), LEADER_STYLE]} />}
    </>
  );
}
