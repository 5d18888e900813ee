import { View } from 'react-native';
import { ReadingsContext } from '../../context/ReadingsContext';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import InstrumentPanel from './InstrumentPanel';
import { useFlyStores } from './useFlyStores';

export default function FlyScreen() {
  const { camera, readingsStore } = useFlyStores();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View testID="fly-screen" className="flex-1 overflow-hidden" onLayout={handleLayout}>
      <ReadingsContext value={readingsStore}>
        {size && <InstrumentPanel size={size} camera={camera} />}
      </ReadingsContext>
    </View>
  );
}
