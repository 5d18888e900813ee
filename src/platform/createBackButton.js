import { BackHandler } from 'react-native';

/** Android's back button. The newest handler consumes the press. */
export function createBackButton() {
  return {
    addListener(handlePress) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handlePress();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
