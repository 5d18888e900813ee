import { PixelRatio, Platform } from 'react-native';

const TOUCH_TARGET_POINTS = 44;

/** The `hitbox` of a pressable ShapeSource. Android reads it in physical pixels. */
export function getHitbox() {
  const size = TOUCH_TARGET_POINTS * (Platform.OS === 'android' ? PixelRatio.get() : 1);
  return { width: size, height: size };
}
