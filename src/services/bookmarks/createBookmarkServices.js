import { createBookmarkRepository } from '../../database/bookmarkRepository';
import { createBookmarkExport } from './createBookmarkExport';
import { createBookmarkImport } from './createBookmarkImport';
import { createBookmarks } from './createBookmarks';
import { createPhotoStore } from './createPhotoStore';

export function createBookmarkServices(services) {
  const bookmarkRepository = createBookmarkRepository(services);
  const photoStore = createPhotoStore({ ...services, bookmarkRepository });
  const dependencies = { ...services, bookmarkRepository, photoStore };
  return {
    bookmarkRepository,
    photoStore,
    bookmarks: createBookmarks(dependencies),
    bookmarkImport: createBookmarkImport(dependencies),
    bookmarkExport: createBookmarkExport(dependencies),
  };
}
