import { QUICK_SET } from '../../config/appBookmarkSets';
import { MAX_BOOKMARK_PHOTO_COUNT } from '../../config/limits';
import { calculateDistance } from '../../domain/geo/sphere';

// An imported elevation no longer applies once its bookmark has moved farther than this.
const MAX_ELEVATION_OFFSET_M = 30;

/** The pilot's edits of bookmarks and their sets. */
export function createBookmarks({ bookmarkRepository, photoStore, live, goTo, settings }) {
  const isTarget = (bookmark) => bookmark.id === goTo.store.getState().destination?.bookmarkId;

  async function releaseBookmarks(deletedBookmarks) {
    if (deletedBookmarks.some(isTarget)) {
      await goTo.clearDestination();
    }
    await photoStore.deleteUnusedPhotos(
      deletedBookmarks.flatMap((bookmark) => bookmark.photoNames),
    );
  }

  return {
    createSet: async (name) => (await bookmarkRepository.addToSet({ name })).setId,
    renameSet: bookmarkRepository.renameSet,
    setSetVisibility: bookmarkRepository.setSetVisibility,
    setKindOfSet: bookmarkRepository.setKindOfSet,

    /** Creates a bookmark, or with bookmarkId replaces its fields. Resolves with its id. */
    async saveBookmark({
      bookmarkId,
      setId,
      name,
      kind = 'other',
      description,
      lat,
      lon,
      photoNames,
    }) {
      if (photoNames.length > MAX_BOOKMARK_PHOTO_COUNT) {
        throw new RangeError(
          `photoNames.length ${photoNames.length} exceeds the limit ${MAX_BOOKMARK_PHOTO_COUNT}`,
        );
      }
      const fields = {
        setId,
        name: name.trim(),
        kind,
        description: description.trim(),
        lat,
        lon,
        photoNames,
      };
      if (!bookmarkId) {
        return bookmarkRepository.createBookmark(fields);
      }
      const previous = await bookmarkRepository.getBookmark(bookmarkId);
      const hasMoved = calculateDistance(previous, fields) > MAX_ELEVATION_OFFSET_M;
      const bookmark = { ...fields, altM: hasMoved ? null : previous.altM };
      await bookmarkRepository.updateBookmark(bookmarkId, bookmark);
      if (isTarget(previous)) {
        await goTo.setDestination({ ...bookmark, bookmarkId });
      }
      await photoStore.deleteUnusedPhotos(previous.photoNames);
      return bookmarkId;
    },

    /** Resolves with the id of the bookmark, or with null without a current fix. */
    async bookmarkCurrentPosition() {
      const { fix } = live.store.getState().flightState;
      if (fix === null) {
        return null;
      }
      const name = settings.getFormatter().formatDateTime(fix.t);
      // The fix's altitude is the pilot's, not the ground's, so it must not become the elevation.
      const { bookmarkIds } = await bookmarkRepository.addToSet({
        setId: QUICK_SET.id,
        name: settings.getTranslator()(QUICK_SET.nameKey),
        bookmarks: [{ name, description: '', lat: fix.lat, lon: fix.lon, photoNames: [] }],
      });
      return bookmarkIds[0];
    },

    async deleteBookmark(bookmarkId) {
      const bookmark = await bookmarkRepository.getBookmark(bookmarkId);
      await bookmarkRepository.deleteBookmark(bookmarkId);
      await releaseBookmarks([bookmark]);
    },

    async deleteSet(setId) {
      const bookmarks = await bookmarkRepository.listBookmarks(setId);
      await bookmarkRepository.deleteSet(setId);
      await releaseBookmarks(bookmarks);
    },
  };
}
