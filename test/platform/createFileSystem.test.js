import { File } from 'expo-file-system';
import { createFileSystem } from '../../src/platform/createFileSystem';
import { joinUri } from '../../src/utils/joinUri';
import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeDisk } from '../fakes/createFakeDisk';
import { createFakeFileSystem } from '../fakes/createFakeFileSystem';

// The adapter runs on the in-memory native module that expo-file-system ships for Jest.
describe.each([
  ['adapter', createFileSystem],
  ['fake', () => createFakeFileSystem({ disk: createFakeDisk(), clock: createFakeClock() })],
])('%s', (_, createSubject) => {
  const fileSystem = createSubject();
  const getUri = (path) => joinUri(fileSystem.documentDirectoryUri, `test/${path}`);
  const readText = async (path) =>
    new TextDecoder().decode(await fileSystem.readBytes(getUri(path)));

  afterEach(() => fileSystem.deleteEntry(getUri('')));

  test('creates the parent directories of a new file', async () => {
    await fileSystem.writeBytes(getUri('12/2177/1436.png'), Uint8Array.of(1, 2, 3));

    expect([...(await fileSystem.readBytes(getUri('12/2177/1436.png')))]).toEqual([1, 2, 3]);
  });

  test('replaces the content of an existing file', async () => {
    await fileSystem.writeText(getUri('a.txt'), 'a longer text');

    await fileSystem.writeText(getUri('a.txt'), 'short');

    expect(await readText('a.txt')).toBe('short');
  });

  test('reads at most maxByteCount bytes', async () => {
    await fileSystem.writeBytes(getUri('a.bin'), Uint8Array.of(1, 2, 3));

    expect([...(await fileSystem.readBytes(getUri('a.bin'), 2))]).toEqual([1, 2]);
  });

  test('reads from an offset', async () => {
    await fileSystem.writeBytes(getUri('a.bin'), Uint8Array.of(1, 2, 3, 4));

    expect([...(await fileSystem.readBytes(getUri('a.bin'), 2, 1))]).toEqual([2, 3]);
  });

  test('appends to a file that the first call creates', async () => {
    await fileSystem.appendBytes(getUri('a.bin'), Uint8Array.of(1));
    await fileSystem.appendBytes(getUri('a.bin'), Uint8Array.of(2, 3));

    expect([...(await fileSystem.readBytes(getUri('a.bin')))]).toEqual([1, 2, 3]);
  });

  test('rejects reading an absent file', async () => {
    await expect(fileSystem.readBytes(getUri('absent'))).rejects.toThrow('does not exist');
  });

  test('reports the size of text in UTF-8 bytes', async () => {
    await fileSystem.writeText(getUri('a.txt'), 'Юца');

    expect(await fileSystem.getFileInfo(getUri('a.txt'))).toEqual({
      size: 6,
      modifiedAt: expect.any(Number),
    });
  });

  test('has no information about an absent file', async () => {
    expect(await fileSystem.getFileInfo(getUri('absent'))).toBeNull();
  });

  test('lists a file by its decoded name', async () => {
    await fileSystem.writeText(getUri('Юца #1 100%?.gpx'), '');

    expect(await fileSystem.listDirectory(getUri(''))).toEqual([
      { name: 'Юца #1 100%?.gpx', uri: getUri('Юца #1 100%?.gpx'), isDirectory: false },
    ]);
  });

  test('lists a subdirectory without its content', async () => {
    await fileSystem.writeText(getUri('tiles/1.png'), '');

    expect(await fileSystem.listDirectory(getUri(''))).toMatchObject([
      { name: 'tiles', isDirectory: true },
    ]);
  });

  test('lists an absent directory as empty', async () => {
    expect(await fileSystem.listDirectory(getUri('absent'))).toEqual([]);
  });

  describe.each(['copyFile', 'moveFile'])('%s', (method) => {
    beforeEach(() => fileSystem.writeText(getUri('source'), 'source'));

    test('creates the destination and its parent', async () => {
      await fileSystem[method](getUri('source'), getUri('new/destination'));

      expect(await readText('new/destination')).toBe('source');
    });

    test('keeps an existing destination', async () => {
      await fileSystem.writeText(getUri('destination'), 'existing');

      await expect(fileSystem[method](getUri('source'), getUri('destination'))).rejects.toThrow(
        'already exists',
      );
      expect(await readText('destination')).toBe('existing');
    });

    test('rejects an absent source', async () => {
      await expect(fileSystem[method](getUri('absent'), getUri('destination'))).rejects.toThrow(
        'does not exist',
      );
    });
  });

  test('removes the source of a move', async () => {
    await fileSystem.writeText(getUri('source'), 'source');

    await fileSystem.moveFile(getUri('source'), getUri('destination'));

    expect(await fileSystem.getFileInfo(getUri('source'))).toBeNull();
  });

  test('deletes a directory tree', async () => {
    await fileSystem.writeText(getUri('tiles/12/2177/1436.png'), '');

    await fileSystem.deleteEntry(getUri('tiles'));

    expect(await fileSystem.listDirectory(getUri(''))).toEqual([]);
  });

  test('accepts deleting an absent entry', async () => {
    await expect(fileSystem.deleteEntry(getUri('absent'))).resolves.toBeUndefined();
  });
});

test('removes the partial file of a failed write', async () => {
  const fileSystem = createFileSystem();
  const uri = joinUri(fileSystem.cacheDirectoryUri, 'partial.txt');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    new File(uri).create();
    throw new Error('ENOSPC');
  });

  await expect(fileSystem.writeText(uri, 'text')).rejects.toThrow('ENOSPC');

  expect(await fileSystem.getFileInfo(uri)).toBeNull();
});
