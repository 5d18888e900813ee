import documentPickerModule from 'expo-document-picker/build/ExpoDocumentPicker';
import { Directory } from 'expo-file-system';
import mailModule from 'expo-mail-composer/build/ExpoMailComposer';
import sharingModule from 'expo-sharing/build/SharingNativeModule';
import { Linking, Platform, Share } from 'react-native';
import { createFileSystem } from '../../src/platform/createFileSystem';
import { createFileAdapters } from '../../src/platform/fileAdapters';

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-mail-composer/build/ExpoMailComposer', () => ({
  composeAsync: jest.fn(async () => ({ status: 'sent' })),
  isAvailableAsync: async () => false,
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

const fileSystem = createFileSystem();
const { incomingFiles, sharedStorage, sharing } = createFileAdapters({ fileSystem });

const OTHER_APP_URI = Platform.select({
  ios: 'file:///mock/iCloud/',
  android: 'content://downloads/document/',
});

async function launchWithFile(fileName) {
  await fileSystem.writeText(OTHER_APP_URI + fileName, '<gpx/>');
  Linking.getInitialURL.mockResolvedValue(OTHER_APP_URI + fileName);
}

describe('incomingFiles', () => {
  test('offers every file type, and lets only the iOS picker copy the file', async () => {
    documentPickerModule.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    await incomingFiles.pickFiles();

    expect(documentPickerModule.getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: ['*/*'], copyToCacheDirectory: Platform.OS === 'ios' }),
    );
  });

  test('describes a picked file', async () => {
    const asset = { name: 'Loop.gpx', uri: `${OTHER_APP_URI}1`, size: 6 };
    documentPickerModule.getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });

    expect(await incomingFiles.pickFiles()).toEqual([
      { ...asset, access: Platform.select({ ios: 'temporary', android: 'copyable' }) },
    ]);
  });

  test('returns no files for a cancelled picker', async () => {
    documentPickerModule.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await incomingFiles.pickFiles()).toEqual([]);
  });

  test.each([null, 'ridgewing://open', 'exp+ridgewing://expo-development-client'])(
    'ignores the launch URL %s',
    async (url) => {
      Linking.getInitialURL.mockResolvedValue(url);

      expect(await incomingFiles.consumeLaunchFile()).toBeNull();
    },
  );

  test.each(
    Platform.select({
      ios: [
        [`${fileSystem.documentDirectoryUri}Inbox/My%20loop.gpx`, { access: 'temporary' }],
        ['file:///mock/iCloud/My%20loop.gpx', { access: 'scoped', size: 6 }],
      ],
      android: [['content://downloads/My%20loop.gpx', { access: 'copyable' }]],
    }),
  )('describes the opened file %s as %j', async (uri, expected) => {
    await fileSystem.writeText('file:///mock/iCloud/My%20loop.gpx', '<gpx/>');
    const listener = jest.fn();
    incomingFiles.addListener(listener);
    const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

    emitUrlEvent({ url: uri });

    expect(listener).toHaveBeenCalledWith({ name: 'My loop.gpx', uri, ...expected });
  });

  test('takes a name without an extension for an identifier only on Android', () => {
    const listener = jest.fn();
    incomingFiles.addListener(listener);
    const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

    emitUrlEvent({ url: `${OTHER_APP_URI}1042` });

    expect(listener.mock.lastCall[0].name).toBe(Platform.select({ ios: '1042', android: null }));
  });

  test('returns the launch file only once', async () => {
    await launchWithFile('first.gpx');
    await incomingFiles.consumeLaunchFile();

    expect(await incomingFiles.consumeLaunchFile()).toBeNull();
  });

  test('returns the file of a second launch in the same process', async () => {
    await launchWithFile('second.gpx');
    await incomingFiles.consumeLaunchFile();
    await launchWithFile('third.gpx');

    expect(await incomingFiles.consumeLaunchFile()).toMatchObject({ name: 'third.gpx' });
  });

  test('gives the launch file a fingerprint only on Android', async () => {
    await launchWithFile('fourth.gpx');

    const file = await incomingFiles.consumeLaunchFile();

    expect('fingerprint' in file).toBe(Platform.OS === 'android');
  });
});

describe('sharedStorage', () => {
  test('is fixed only on iOS', () => {
    expect(sharedStorage.fixedDirectoryUri).toBe(
      Platform.select({ ios: fileSystem.documentDirectoryUri, android: null }),
    );
  });

  test('names a picked directory without its volume', async () => {
    const uri = 'content://com.android.externalstorage.documents/tree/primary%3AFlying/';
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(new Directory(uri));

    expect(await sharedStorage.pickDirectory()).toEqual({ name: 'Flying', uri });
  });

  test('returns null for a cancelled directory picker, which rejects', async () => {
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue({ code: 'ERR_PICKER_CANCELLED' });

    expect(await sharedStorage.pickDirectory()).toBeNull();
  });

  test('copies a file into a directory under its own name', async () => {
    const fileUri = `${fileSystem.cacheDirectoryUri}Loop.gpx`;
    await fileSystem.writeText(fileUri, '<gpx/>');

    await sharedStorage.copyIntoDirectory(fileUri, fileSystem.documentDirectoryUri);

    expect(
      await fileSystem.getFileInfo(`${fileSystem.documentDirectoryUri}Loop.gpx`),
    ).toMatchObject({ size: 6 });
  });
});

describe('sharing', () => {
  test('declares the type of a file for both systems', async () => {
    await sharing.shareFile({
      uri: 'file:///a.gpx',
      mimeType: 'application/gpx+xml',
      uti: 'com.topografix.gpx',
      title: 'A',
    });

    expect(sharingModule.shareAsync).toHaveBeenCalledWith('file:///a.gpx', {
      mimeType: 'application/gpx+xml',
      UTI: 'com.topografix.gpx',
      dialogTitle: 'A',
    });
  });

  test('shares text as a message', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText('Landed');

    expect(share).toHaveBeenCalledWith({ message: 'Landed' });
  });

  test('reports that there is no mail account', async () => {
    expect(await sharing.isMailAvailable()).toBe(false);
  });

  test.each([
    ['sent', Platform.select({ ios: 'delivered', android: 'unknown' })],
    ['saved', 'unknown'],
    ['cancelled', 'cancelled'],
  ])('resolves a mail that was %s with %s', async (status, expected) => {
    mailModule.composeAsync.mockResolvedValueOnce({ status });

    expect(await sharing.composeMail({ subject: 'A', attachmentUri: 'file:///a' })).toBe(expected);
  });

  test('attaches a file to a mail', async () => {
    await sharing.composeMail({ subject: 'Loop', attachmentUri: 'file:///a.gpx' });

    expect(mailModule.composeAsync).toHaveBeenCalledWith({
      subject: 'Loop',
      attachments: ['file:///a.gpx'],
    });
  });
});
