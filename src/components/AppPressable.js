import { Pressable } from 'react-native';
import { useSinglePress } from '../hooks/useSinglePress';

/** A Pressable on which a double tap is one action. On a stepper, `isRepeatable` counts every tap. */
export default function AppPressable({ isRepeatable = false, onPress, ...pressableProps }) {
  const pressOnce = useSinglePress(onPress);
  return <Pressable {...pressableProps} onPress={isRepeatable ? onPress : pressOnce} />;
}
