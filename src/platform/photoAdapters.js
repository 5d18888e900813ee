import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { joinUri } from '../utils/joinUri';

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  // The default passes HEIC through.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function listAssetUris({ assets }) {
  return (assets ?? []).map((asset) => asset.uri);
}

/** The size comes from the decoded image, because the picker can report it as 0 or unrotated. */
async function renderDownscaledImage(context, maxSidePixels) {
  const image = await context.renderAsync();
  const { width, height } = image;
  if (Math.max(width, height) <= maxSidePixels) {
    return image;
  }
  image.release();
  const size = width >= height ? { width: maxSidePixels } : { height: maxSidePixels };
  return context.resize(size).renderAsync();
}

export function createPhotoAdapters({ fileSystem }) {
  const photos = {
    /** Every URI that the methods below resolve with is a temporary file in one of these. */
    temporaryDirectoryUris: ['ImagePicker/', 'ImageManipulator/'].map((name) =>
      joinUri(fileSystem.cacheDirectoryUri, name),
    ),

    requestCameraAccess: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,

    /** Resolves with one URI in an array, or with none if the user cancels. */
    takePhoto: async () => listAssetUris(await ImagePicker.launchCameraAsync(PICKER_OPTIONS)),

    /** The system's picker needs no permission. Some Android pickers ignore maxCount. */
    async pickPhotos(maxCount) {
      const selection = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount };
      return listAssetUris(
        await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...selection }),
      );
    },

    /** Resolves with the URI of an upright JPEG copy without metadata. `quality` is from 0 to 1. */
    async downscalePhoto(uri, { maxSidePixels, quality }) {
      const context = ImageManipulator.manipulate(uri);
      let image = null;
      try {
        image = await renderDownscaledImage(context, maxSidePixels);
        return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
      } finally {
        // A decoded photo holds about 50 MB of native memory.
        image?.release();
        context.release();
      }
    },

    /** Returns the `source` with which expo-image shows a stored file. */
    getImageSource: (uri) => ({ uri }),
  };
  return { photos };
}
