import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';

/** While isEnabled, Android's back button calls onPress instead of leaving the screen. */
export function useBackButton(onPress, isEnabled = true) {
  const { backButton } = useServices().platform;
  const handlePress = useEffectEvent(onPress);
  useEffect(
    () => (isEnabled ? backButton.addListener(() => handlePress()) : undefined),
    [backButton, isEnabled],
  );
}
