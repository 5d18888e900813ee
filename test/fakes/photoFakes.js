import { joinUri } from '../../src/utils/joinUri';

/** A photo is bytes or text. Downscaling copies it unchanged, into a temporary file as on a phone. */
export function createPhotoFakes({ fileSystem, createUuid }) {
  const pickerDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'ImagePicker/');
  const outputDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, 'ImageManipulator/');
  let nextPhotos = [];
  let hasCameraAccess = true;
  let convertPhoto = async (bytes) => bytes;

  // Like some Android pickers, this one ignores the selection limit.
  async function deliverPhotos() {
    return nextPhotos.splice(0).map((content) => {
      const uri = joinUri(pickerDirectoryUri, createUuid());
      fileSystem.putFile(uri, content);
      return uri;
    });
  }

  const photos = {
    temporaryDirectoryUris: [pickerDirectoryUri, outputDirectoryUri],
    requestCameraAccess: async () => hasCameraAccess,
    async takePhoto() {
      if (!hasCameraAccess) {
        throw new Error('Missing camera permission');
      }
      return deliverPhotos();
    },
    pickPhotos: deliverPhotos,
    async downscalePhoto(uri, options) {
      const outputUri = joinUri(outputDirectoryUri, `${createUuid()}.jpg`);
      await fileSystem.writeBytes(
        outputUri,
        await convertPhoto(await fileSystem.readBytes(uri), options),
      );
      return outputUri;
    },
    getImageSource: (uri) => ({ uri }),

    /** Sets what the user takes or picks next. Without it, the user cancels. */
    setNextPhotos(contents) {
      nextPhotos = [...contents];
    },
    setCameraAccess(isGranted) {
      hasCameraAccess = isGranted;
    },
    /** Replaces the copy with `converter(bytes, options)`, which resolves with bytes. */
    setPhotoConverter(converter) {
      convertPhoto = converter;
    },
  };
  return { photos };
}
