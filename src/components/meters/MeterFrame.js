import { View } from 'react-native';
import { clampNumber } from '../../utils/clampNumber';
import { useMeterColors } from './useMeterColors';

/**
 * A meter's card. `children` receives the `{ width, height }` inside the padding.
 * `description` is what a screen reader says, such as "Altitude: 2396 m".
 */
export default function MeterFrame({ description, width, height, children }) {
  const { background } = useMeterColors();
  const paddingHorizontal = clampNumber(Math.round(width * 0.09), 8, 12);
  const paddingTop = clampNumber(Math.round(height * 0.11), 6, 10);
  const paddingBottom = paddingTop - 4;
  return (
    <View
      accessible
      role="group"
      aria-label={description}
      className="justify-between overflow-hidden rounded-meter"
      style={{
        width,
        height,
        paddingHorizontal,
        paddingTop,
        paddingBottom,
        backgroundColor: background,
      }}
    >
      {children({
        width: width - 2 * paddingHorizontal,
        height: height - paddingTop - paddingBottom,
      })}
    </View>
  );
}
