import { use } from 'react';
import { TapGuardContext } from '../context/TapGuardContext';

/** Returns a handler that calls the optional `onPress` once for a double tap. */
export function useSinglePress(onPress) {
  const acceptPress = use(TapGuardContext);
  return (
    onPress &&
    ((event) => {
      if (acceptPress()) {
        onPress(event);
      }
    })
  );
}
