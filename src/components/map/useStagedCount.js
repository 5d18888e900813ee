import { useEffect, useState } from 'react';

/** Counts up to totalCount by one per frame, so that large shapes reach the map one at a time. */
export function useStagedCount(totalCount) {
  const [stagedCount, setStagedCount] = useState(1);
  useEffect(() => {
    if (stagedCount >= totalCount) {
      return undefined;
    }
    const frameId = requestAnimationFrame(() => setStagedCount(stagedCount + 1));
    return () => cancelAnimationFrame(frameId);
  }, [stagedCount, totalCount]);
  return Math.min(stagedCount, totalCount);
}
