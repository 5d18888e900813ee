import manipulatorModule from 'expo-image-manipulator/src/NativeImageManipulatorModule';
import pickerModule from 'expo-image-picker/src/ExponentImagePicker';
import { createPhotoAdapters } from '../../src/platform/photoAdapters';

jest.mock('expo-image-manipulator/src/NativeImageManipulatorModule', () => ({
  manipulate: jest.fn(),
}));
jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: async () => ({ canceled: true, assets: null }),
  launchImageLibraryAsync: jest.fn(async () => ({
    canceled: false,
    assets: [{ uri: 'file:///a.jpg' }],
  })),
}));

const DOWNSCALE_OPTIONS = { maxSidePixels: 1600, quality: 0.8 };

const { photos } = createPhotoAdapters({ fileSystem: { cacheDirectoryUri: 'file:///cache/' } });

function mockNativeImage(width, height) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///b.jpg' })),
  };
  const context = {
    renderAsync: async () => image,
    resize: jest.fn(() => context),
    release: jest.fn(),
  };
  manipulatorModule.manipulate.mockReturnValue(context);
  return { image, context };
}

test('reports a denied camera', async () => {
  expect(await photos.requestCameraAccess()).toBe(false);
});

test('returns no photo for a cancelled camera', async () => {
  expect(await photos.takePhoto()).toEqual([]);
});

test('asks the library for compatible images, up to the limit', async () => {
  expect(await photos.pickPhotos(3)).toEqual(['file:///a.jpg']);
  expect(pickerModule.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible', selectionLimit: 3 }),
  );
});

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])('resizes a photo of %i × %i with %j', async (width, height, expectedCalls) => {
  const { context } = mockNativeImage(width, height);

  await photos.downscalePhoto('file:///a.heic', DOWNSCALE_OPTIONS);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('saves even a small photo as JPEG', async () => {
  const { image } = mockNativeImage(800, 600);

  expect(await photos.downscalePhoto('file:///a.heic', DOWNSCALE_OPTIONS)).toBe('file:///b.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });
});

test('releases the native image when saving fails', async () => {
  const { image } = mockNativeImage(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(photos.downscalePhoto('file:///a.jpg', DOWNSCALE_OPTIONS)).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalled();
});
