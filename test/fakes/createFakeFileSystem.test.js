import { createFakeClock } from './createFakeClock';
import { createFakeDisk } from './createFakeDisk';
import { createFakeFileSystem } from './createFakeFileSystem';

const FILE_URI = 'file:///app/Documents/a.txt';

function createSubject(initialFiles) {
  const disk = createFakeDisk();
  return {
    disk,
    fileSystem: createFakeFileSystem({ disk, clock: createFakeClock(), initialFiles }),
  };
}

test('leaves no file when the content exceeds the free space', async () => {
  const { disk, fileSystem } = createSubject();
  disk.setFreeBytes(3);

  await expect(fileSystem.writeText(FILE_URI, 'abcd')).rejects.toThrow('ENOSPC');

  expect(fileSystem.listFileUris()).toEqual([]);
});

test('leaves a partial file after a kill during the write', async () => {
  const { disk, fileSystem } = createSubject();
  const kill = disk.killAfterWrites(1);

  fileSystem.writeText(FILE_URI, 'abcd');
  await kill;

  expect(await fileSystem.getFileInfo(FILE_URI)).toMatchObject({ size: 2 });
});

test("refuses a partial read of another app's file", async () => {
  const { fileSystem } = createSubject();
  fileSystem.putFile('content://picker/1', 'abcd');

  await expect(fileSystem.readBytes('content://picker/1', 2)).rejects.toThrow('EACCES');
});

test('restores exported files', async () => {
  const { fileSystem } = createSubject();
  await fileSystem.writeBytes(FILE_URI, Uint8Array.of(1, 2));

  const restored = createSubject(fileSystem.exportFiles());

  expect(await restored.fileSystem.readBytes(FILE_URI)).toEqual(Uint8Array.of(1, 2));
});
