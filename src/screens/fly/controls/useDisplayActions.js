import { useServices } from '../../../context/ServicesContext';
import { useSetting } from '../../../hooks/useSettings';

/** Returns the menu tiles of the two switches that the button bar has on the ground. */
export function useDisplayActions() {
  const { updateSettings } = useServices().settings;
  const fullscreen = useSetting('fullscreen');
  const orientationLock = useSetting('orientationLock');
  return [
    {
      labelKey: 'fly.fullscreen',
      icon: 'expand',
      isChecked: fullscreen,
      onPress: () => updateSettings({ fullscreen: !fullscreen }),
    },
    {
      labelKey: 'fly.orientationLock',
      icon: 'phone-portrait-outline',
      isChecked: orientationLock,
      onPress: () => updateSettings({ orientationLock: !orientationLock }),
    },
  ];
}
