import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BaseMap from '../../components/map/BaseMap';
import LiveTrackLayer from '../../components/map/LiveTrackLayer';
import PositionLayer from '../../components/map/PositionLayer';
import Meter from '../../components/meters/Meter';
import LocationBanner from './recording/LocationBanner';
import RecordButton from './recording/RecordButton';
import RecorderBanner from './recording/RecorderBanner';

export default function FlyScreen() {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1">
      <BaseMap insets={{ ...insets, bottom: 70 }}>
        <LiveTrackLayer />
        <PositionLayer />
      </BaseMap>
      <View className="absolute left-3 right-3 gap-2" style={{ top: insets.top + 12 }}>
        <View className="flex-row gap-2">
          <Meter type="vario" width={179} height={98} />
          <Meter type="altitude" width={179} height={98} />
        </View>
        <LocationBanner />
        <RecorderBanner />
      </View>
      <View className="absolute bottom-3 left-3 right-3">
        <RecordButton />
      </View>
    </View>
  );
}
