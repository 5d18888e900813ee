import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLiveState } from '../../hooks/useLiveState';
import { useIsRecording } from '../../hooks/useRecording';
import AirspaceBanner from './AirspaceBanner';

// Leaves a screen's header or map toolbar, and so its Back button, uncovered.
const TOP_OFFSET = 72;

/** Shows warnings over a screen other than Fly, which the pilot has opened during a flight. */
export default function InFlightAirspaceBanner() {
  const insets = useSafeAreaInsets();
  const isRecording = useIsRecording();
  const isInFlight = useLiveState(({ phase }) => phase.isInFlight);
  if (!isRecording && !isInFlight) {
    return null;
  }
  return (
    <View
      pointerEvents="box-none"
      className="absolute items-center"
      style={{
        top: insets.top + TOP_OFFSET,
        left: insets.left,
        right: insets.right,
      }}
    >
      <View className="w-full max-w-content px-4">
        <AirspaceBanner />
      </View>
    </View>
  );
}
