import { Text, View } from 'react-native';
import { useMapSource } from '../../hooks/useMapSource';

export default function MapAttribution({ sourceId }) {
  const { attribution } = useMapSource(sourceId);
  return (
    <View className="shrink rounded-md bg-white/80 px-1.5 py-0.5">
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        className="font-regular text-[9px] text-black"
      >
        {attribution}
      </Text>
    </View>
  );
}
