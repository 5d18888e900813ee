import { View } from 'react-native';
import { useMapComponents } from '../../hooks/useMapComponents';

/** A view at `coordinate` that lets touches through to the map. Other props go to the view. */
export default function MapLabel({ coordinate, anchor, allowOverlap, ...viewProps }) {
  const { MarkerView } = useMapComponents();
  return (
    <MarkerView
      coordinate={coordinate}
      anchor={anchor}
      allowOverlap={allowOverlap}
      pointerEvents="none"
    >
      <View pointerEvents="none" collapsable={false} {...viewProps} />
    </MarkerView>
  );
}
