import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext';
import { useReadings } from './useReadings';

// About a kilometer.
const COARSE_STEP_DEG = 0.01;

export function useBookmarkSets() {
  const { bookmarkRepository } = useServices();
  return useQuery({ queryKey: ['bookmarks', 'sets'], queryFn: bookmarkRepository.listSets });
}

/** The data is the set with its `bookmarks`, or null once it is deleted. */
export function useBookmarkSet(setId) {
  const { bookmarkRepository } = useServices();
  return useQuery({
    queryKey: ['bookmarks', 'set', setId],
    async queryFn() {
      const set = await bookmarkRepository.getSet(setId);
      return set && { ...set, bookmarks: await bookmarkRepository.listBookmarks(setId) };
    },
  });
}

/** The data is null once the bookmark is deleted. */
export function useBookmark(bookmarkId) {
  const { bookmarkRepository } = useServices();
  return useQuery({
    queryKey: ['bookmarks', 'bookmark', bookmarkId],
    queryFn: () => bookmarkRepository.getBookmark(bookmarkId),
  });
}

/** The last known position or null, rounded so that thousands of bookmarks are not sorted on each fix. */
export function useCoarsePosition() {
  const roundAngle = (angleDeg) => Math.round(angleDeg / COARSE_STEP_DEG) * COARSE_STEP_DEG;
  return useReadings(
    ({ flightState: { lastFix } }) =>
      lastFix && { lat: roundAngle(lastFix.lat), lon: roundAngle(lastFix.lon) },
  );
}
