import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone or with large system text, where the panel needs its compact layout. */
export function useIsNarrowPanel() {
  const { width, height, fontScale } = useWindowDimensions();
  return Math.min(width, height) / fontScale < MIN_REGULAR_WIDTH;
}
