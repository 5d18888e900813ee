import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

/** Returns whether one of the tabs is the top screen. Call it outside the navigators. */
export function useHasTabBar() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(
    subscribe,
    () => navigation.isReady() && navigation.getRootState().routes.at(-1).name === 'Tabs',
  );
}
