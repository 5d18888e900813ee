import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { useFlyDisplay } from './useFlyDisplay';
import { useLiveState } from './useLiveState';

export const MESSAGE_DURATION_MILLIS = 5000;

/**
 * Returns the current message if `presentation`, 'banner' or 'snackbar', is the one to show it, and
 * otherwise null. In the air a snackbar would cover Fly's meters. The touch lock removes the action.
 */
export function useMessage(presentation) {
  const message = useStore(useServices().messages.store, (state) => state.message);
  const isFlyVisible = useFlyDisplay((state) => state.isVisible);
  const isLocked = useFlyDisplay((state) => state.isLocked);
  const isInFlight = useLiveState(({ phase }) => phase.isInFlight);
  const currentPresentation = isFlyVisible && isInFlight ? 'banner' : 'snackbar';
  if (message === null || presentation !== currentPresentation) {
    return null;
  }
  return isLocked ? { ...message, action: undefined } : message;
}
