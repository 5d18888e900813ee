import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import nativeModule from '../../node_modules/expo-file-system/src/ExpoFileSystem';
import { createDownloads } from '../../src/platform/createDownloads';
import { createFileSystem } from '../../src/platform/createFileSystem';

// The native module that expo-file-system ships for Jest writes "mock:URL" and sends no request.
const TILE_URL = 'https://tiles.example/12/404/500.png';

const fileSystem = createFileSystem();
const directoryUri = `${fileSystem.cacheDirectoryUri}downloads/`;
const fileUri = `${directoryUri}1.part`;

let nativeDownload;

function downloadTile(signal = new AbortController().signal) {
  return createDownloads(fileSystem).downloadFile({ url: TILE_URL, fileUri, signal });
}

beforeEach(async () => {
  await fileSystem.deleteEntry(directoryUri);
  nativeDownload = jest.spyOn(nativeModule, 'downloadFileAsync');
});

test('writes the response to fileUri', async () => {
  expect(await downloadTile()).toEqual({ status: 200 });
  expect(new TextDecoder().decode(await fileSystem.readBytes(fileUri))).toBe(`mock:${TILE_URL}`);
});

test('creates the directory first, which Android does not do', async () => {
  nativeDownload.mockResolvedValueOnce(fileUri);

  await downloadTile();

  expect(new Directory(directoryUri).exists).toBe(true);
});

test('names the app in the User-Agent', async () => {
  await downloadTile();

  expect(nativeDownload.mock.lastCall[2].headers).toEqual({
    'User-Agent': expect.stringMatching(/^Ridgewing\/\d/),
  });
});

test("resolves with the status in the system's error message", async () => {
  const reason = Platform.select({
    ios: 'response has status 429',
    android: 'response has status: 429',
  });
  nativeDownload.mockRejectedValueOnce(new Error(`Unable to download a file: ${reason}`));

  expect(await downloadTile()).toEqual({ status: 429 });
});

test('rejects for a transport error that has numbers in its message', async () => {
  nativeDownload.mockRejectedValueOnce(
    new Error('failed to connect to tiles.example (port 443) after 10000ms'),
  );

  await expect(downloadTile()).rejects.toThrow('failed to connect');
});

test('rejects when its signal has aborted', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadTile(controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
});
