import { drawPhoto } from '../scenery/drawPhoto';
import { SAMPLE_BOOKMARK_SETS } from '../sampleData/sampleBookmarkSets';
import { chooseFiles } from '../chooseFiles';

async function encodeJpeg(canvas, quality) {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await blob.arrayBuffer());
}

async function downscalePhoto(bytes, { maxSidePixels, quality }) {
  const bitmap = await createImageBitmap(new Blob([bytes]));
  const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return encodeJpeg(canvas, quality);
}

export default {
  /** The camera draws a scene, the library is the browser's file dialog, and a canvas downscales. */
  extendPlatform({ photos, fileSystem }) {
    const { takePhoto, pickPhotos } = photos;
    const imageSources = new Map();
    let takenPhotoCount = 0;
    photos.setPhotoConverter(downscalePhoto);

    photos.takePhoto = async () => {
      takenPhotoCount += 1;
      photos.setNextPhotos([await encodeJpeg(drawPhoto(takenPhotoCount))]);
      return takePhoto();
    };
    photos.pickPhotos = async () => {
      photos.setNextPhotos((await chooseFiles('image/*')).map(({ content }) => content));
      return pickPhotos();
    };
    // A browser cannot load a file of the fake file system by its URI.
    photos.getImageSource = (uri) => {
      if (!imageSources.has(uri)) {
        imageSources.set(uri, {
          uri: URL.createObjectURL(new Blob([fileSystem.getFileBytes(uri)])),
        });
      }
      return imageSources.get(uri);
    };
  },

  async loadSampleData({ bookmarkRepository, photoStore }) {
    const storePhoto = async (seed) =>
      photoStore.storePhotoBytes(await encodeJpeg(drawPhoto(seed)), 'jpg');
    const addPhotos = async ({ photoSeeds = [], ...bookmark }) => ({
      ...bookmark,
      photoNames: await Promise.all(photoSeeds.map(storePhoto)),
    });
    for (const { name, kind, bookmarks } of SAMPLE_BOOKMARK_SETS) {
      await bookmarkRepository.addToSet({
        name,
        bookmarks: await Promise.all(bookmarks.map((bookmark) => addPhotos({ ...bookmark, kind }))),
      });
    }
  },

  controls: [
    {
      label: 'Camera permission',
      getValue: ({ platform }) => platform.photos.requestCameraAccess(),
      setValue: ({ platform }, isGranted) => platform.photos.setCameraAccess(isGranted),
    },
  ],
};
