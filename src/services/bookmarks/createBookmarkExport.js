import { sum } from 'd3-array';
import { buildWaypointsGpx } from '../../formats/gpx/buildGpx';
import {
  assertArchiveEntryCount,
  assertArchiveSize,
  assertBookmarkCount,
  assertTextSize,
} from '../../formats/sizeLimits';
import { buildArchive } from '../../formats/zip/buildArchive';

const GPX_ENTRY_NAME = 'bookmarks.gpx';

function getPhotoEntryName(photoName) {
  return `photos/${photoName}`;
}

export function createBookmarkExport({ platform, bookmarkRepository, photoStore }) {
  const { fileSystem } = platform;

  async function readSet(setId) {
    const { name } = await bookmarkRepository.getSet(setId);
    const bookmarks = await bookmarkRepository.listBookmarks(setId);
    assertBookmarkCount(bookmarks.length);
    return { name, bookmarks };
  }

  return {
    /** Writes the waypoints without their photos, for instruments that cannot open an archive. */
    async writeSetGpx(setId, fileUri) {
      const { name, bookmarks } = await readSet(setId);
      const waypoints = bookmarks.map((bookmark) => ({ ...bookmark, links: [] }));
      await fileSystem.writeText(fileUri, buildWaypointsGpx(name, waypoints));
    },

    /** Writes a zip of one GPX file, whose waypoints link to the photos that still exist. */
    async writeSetArchive(setId, fileUri, reportProgress) {
      const { name, bookmarks } = await readSet(setId);
      assertArchiveEntryCount(sum(bookmarks, ({ photoNames }) => photoNames.length) + 1);
      const storedNames = new Set(await photoStore.listPhotoNames());
      const listStoredNames = (bookmark) =>
        bookmark.photoNames.filter((photoName) => storedNames.has(photoName));
      const photoNames = bookmarks.flatMap(listStoredNames);

      const waypoints = bookmarks.map((bookmark) => ({
        ...bookmark,
        links: listStoredNames(bookmark).map(getPhotoEntryName),
      }));
      const gpxBytes = new TextEncoder().encode(buildWaypointsGpx(name, waypoints));
      assertTextSize(gpxBytes.length);

      const entries = [{ name: GPX_ENTRY_NAME, bytes: gpxBytes }];
      let byteCount = gpxBytes.length;
      for (const photoName of photoNames) {
        const bytes = await fileSystem.readBytes(photoStore.getPhotoUri(photoName));
        byteCount += bytes.length;
        assertArchiveSize(byteCount);
        entries.push({ name: getPhotoEntryName(photoName), bytes });
      }
      await fileSystem.writeBytes(fileUri, await buildArchive(entries, reportProgress));
    },
  };
}
