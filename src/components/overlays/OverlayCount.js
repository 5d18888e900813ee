import { createContext, use, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

const OverlayCountContext = createContext(null);

/** Counts the open sheets and dialogs below it. */
export default function OverlayCount({ children }) {
  const [store] = useState(() => createStore(() => 0));
  return <OverlayCountContext value={store}>{children}</OverlayCountContext>;
}

/** Counts the calling component as an open overlay while it is mounted. */
export function useOverlayRegistration() {
  const store = use(OverlayCountContext);
  useEffect(() => {
    store?.setState((count) => count + 1);
    return () => store?.setState((count) => count - 1);
  }, [store]);
}

export function useHasOverlay() {
  return useStore(use(OverlayCountContext), (count) => count > 0);
}
