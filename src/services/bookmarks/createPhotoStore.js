import { createDisposableFileRepository } from '../../database/disposableFileRepository';
import { joinUri } from '../../utils/joinUri';

// Sharp on a phone's screen, at about 400 kB, so a set of 350 photos fits in one archive.
const DOWNSCALE_OPTIONS = { maxSidePixels: 1600, quality: 0.8 };

/**
 * The photo files. A file is written before the row that names it and deleted after it, so a kill
 * can leave only an unused file that is marked as disposable, which the next launch deletes.
 */
export function createPhotoStore({ platform, database, bookmarkRepository }) {
  const { fileSystem, photos } = platform;
  const disposableFiles = createDisposableFileRepository({ database }, 'photo');
  const directoryUri = joinUri(fileSystem.privateDirectoryUri, 'photos/');
  const getPhotoUri = (photoName) => joinUri(directoryUri, photoName);
  const createPhotoName = (extension) => `${platform.createUuid()}.${extension}`;

  const listPhotoNames = async () =>
    (await fileSystem.listDirectory(directoryUri)).map(({ name }) => name);

  /** Deletes those of photoNames that no bookmark has. */
  async function deleteUnusedPhotos(photoNames) {
    if (photoNames.length === 0) {
      return;
    }
    const usedNames = await bookmarkRepository.listUsedPhotoNames();
    await deleteFiles(photoNames.filter((name) => !usedNames.has(name)).map(getPhotoUri));
  }

  async function deleteFiles(uris) {
    for (const uri of uris) {
      await fileSystem.deleteEntry(uri);
    }
  }

  /** Stores all of the picker's files or none, and resolves with their names. */
  async function storePickedPhotos(uris) {
    const photoNames = uris.map(() => createPhotoName('jpg'));
    try {
      if (photoNames.length > 0) {
        await disposableFiles.markFiles(photoNames);
      }
      for (const [index, uri] of uris.entries()) {
        const downscaledUri = await photos.downscalePhoto(uri, DOWNSCALE_OPTIONS);
        await fileSystem.moveFile(downscaledUri, getPhotoUri(photoNames[index]));
      }
      return photoNames;
    } catch (error) {
      await deleteFiles(photoNames.map(getPhotoUri));
      throw error;
    }
  }

  async function addPhotos(source, maxCount) {
    if (source === 'camera' && !(await photos.requestCameraAccess())) {
      return { photoNames: [], problem: 'cameraDenied' };
    }
    const uris = await (source === 'camera' ? photos.takePhoto() : photos.pickPhotos(maxCount));
    try {
      const photoNames = await storePickedPhotos(uris.slice(0, maxCount));
      return { photoNames, problem: uris.length > maxCount ? 'limitExceeded' : null };
    } finally {
      await deleteFiles(uris);
    }
  }

  return {
    getPhotoUri,
    listPhotoNames,
    deleteUnusedPhotos,

    /** Resolves with the names of the files of which the database knows nothing. */
    async listUnlistedNames() {
      const names = await disposableFiles.selectUnmarkedNames(await listPhotoNames());
      const usedNames = names.length > 0 ? await bookmarkRepository.listUsedPhotoNames() : null;
      return names.filter((name) => !usedNames.has(name));
    },

    /** Moves a complete file here under the name that a backup gives it. */
    async adoptPhoto(fileUri, photoName) {
      await disposableFiles.markFiles([photoName]);
      await fileSystem.moveFile(fileUri, getPhotoUri(photoName));
    },

    async storePhotoBytes(bytes, extension) {
      const photoName = createPhotoName(extension);
      await disposableFiles.markFiles([photoName]);
      await fileSystem.writeBytes(getPhotoUri(photoName), bytes);
      return photoName;
    },

    /** Holds the photos that one form adds until the form closes, saved or not. */
    createPhotoDraft() {
      const additions = [];
      return {
        /** `source` is 'camera' or 'library'. Resolves with `{ photoNames, problem }`. */
        addPhotos(source, maxCount) {
          const addition = addPhotos(source, maxCount);
          // The caller gets the failure, and a failed addition leaves nothing to release.
          additions.push(addition.catch(() => ({ photoNames: [] })));
          return addition;
        },

        /** Deletes the added photos that were not saved, including any still being added. */
        async releasePhotos() {
          const results = await Promise.all(additions);
          await deleteUnusedPhotos(results.flatMap((result) => result.photoNames));
        },
      };
    },

    async startService() {
      await deleteFiles(photos.temporaryDirectoryUris);
      await disposableFiles.purgeFiles(deleteUnusedPhotos);
    },
  };
}
