import { sum } from 'd3-array';
import { MAX_BOOKMARK_PHOTO_COUNT } from '../../config/limits';
import { detectImageFormat } from '../../domain/tiles/tileImage';
import { assertArchiveEntryCount } from '../../formats/sizeLimits';
import { createLinkResolver } from '../../formats/zip/createLinkResolver';
import { splitFileName } from '../../utils/fileNames';
import { mapInSteps } from '../../utils/mapInSteps';
import { runSteps as runStepsAtOnce } from '../../utils/runSteps';

const PHOTO_EXTENSIONS = ['jpg', 'jpeg', 'png', 'webp', 'heic'];
const WEB_LINK_PATTERN = /^(https?:)?\/\//i;

function isPhotoLink(link) {
  return !WEB_LINK_PATTERN.test(link) && PHOTO_EXTENSIONS.includes(splitFileName(link).extension);
}

/** Returns the archive entries that a waypoint's photos are read from, and counts those left out. */
function planPhotos({ links }, findEntryName) {
  const photoLinks = [...new Set(links.filter(isPhotoLink))];
  const entryNames = photoLinks.map(findEntryName).filter((entryName) => entryName !== null);
  return {
    entryNames: entryNames.slice(0, MAX_BOOKMARK_PHOTO_COUNT),
    missingCount: photoLinks.length - entryNames.length,
    excessCount: Math.max(0, entryNames.length - MAX_BOOKMARK_PHOTO_COUNT),
  };
}

function createReport({ setId, name }, bookmarks, photoPlans) {
  const unreadableCount =
    sum(photoPlans, (plan) => plan.entryNames.length) -
    sum(bookmarks, (bookmark) => bookmark.photoNames.length);
  const missingCount = unreadableCount + sum(photoPlans, (plan) => plan.missingCount);
  const excessCount = sum(photoPlans, (plan) => plan.excessCount);
  const details = [
    { key: 'bookmarks.import.missingPhotos', values: { count: missingCount } },
    {
      key: 'bookmarks.import.excessPhotos',
      values: { count: excessCount, limit: MAX_BOOKMARK_PHOTO_COUNT },
    },
  ];
  return {
    summary: { key: 'bookmarks.import.summary', values: { name, count: bookmarks.length } },
    details: details.filter(({ values }) => values.count > 0),
    destination: { name: 'BookmarkSet', params: { setId } },
  };
}

export function createBookmarkImport({ bookmarkRepository, photoStore, settings }) {
  function convertWaypoint({ name, code, kind, description, lat, lon, altM }, index) {
    return {
      name: name ?? settings.getTranslator()('bookmarks.import.unnamed', { number: index + 1 }),
      code,
      kind,
      description,
      lat,
      lon,
      // Files write 0 for an unknown elevation, which would overstate the arrival height.
      altM: altM || null,
      photoNames: [],
    };
  }

  /** Appends the name of each stored photo to its bookmark. An entry that is no image is skipped. */
  async function storePhotos(photoTasks, archive, reportProgress) {
    for (const [index, { bookmark, entryName }] of photoTasks.entries()) {
      const bytes = await archive.readBytes(entryName);
      const extension = detectImageFormat(bytes);
      if (extension !== null) {
        bookmark.photoNames.push(await photoStore.storePhotoBytes(bytes, extension));
      }
      await reportProgress((index + 1) / photoTasks.length);
    }
  }

  return {
    /**
     * Stores `waypoints`, in the shape of `parseGpx`, as a new set, and resolves with the import
     * report. `archive` is the result of `openArchive` that their links refer to, if there is one.
     */
    async importWaypoints({ name, waypoints, archive, reportProgress, runSteps = runStepsAtOnce }) {
      const findEntryName = createLinkResolver(archive?.entryNames ?? []);
      const photoPlans = await runSteps(
        mapInSteps(waypoints, (waypoint) => planPhotos(waypoint, findEntryName)),
      );
      const bookmarks = await runSteps(mapInSteps(waypoints, convertWaypoint));
      const photoTasks = photoPlans.flatMap(({ entryNames }, index) =>
        entryNames.map((entryName) => ({ bookmark: bookmarks[index], entryName })),
      );
      // Many waypoints can link to one entry, and each gets its own copy.
      assertArchiveEntryCount(photoTasks.length);
      try {
        await storePhotos(photoTasks, archive, reportProgress);
        const set = await bookmarkRepository.addToSet({ name, bookmarks });
        return createReport(set, bookmarks, photoPlans);
      } catch (error) {
        await photoStore.deleteUnusedPhotos(bookmarks.flatMap((bookmark) => bookmark.photoNames));
        throw error;
      }
    },
  };
}
