import { joinUri } from '../../utils/joinUri';

const FILE_NAME_PATTERN = /^ridgewing-damaged-(\d+)\.db$/;
const FILE_TYPE = { mimeType: 'application/octet-stream', uti: 'public.data' };

// SQLite keeps the newest commits in a second file, named like the database with this suffix.
const FILE_SUFFIXES = ['', '-wal'];

/** The databases that were set aside as damaged. Nothing opens or changes them; a rescue reads a copy. */
export function createDamagedFiles({ platform }) {
  const { createUuid, fileSystem, sharing, sqlite } = platform;
  const directoryUri = joinUri(fileSystem.privateDirectoryUri, 'damaged/');
  const requestUri = joinUri(directoryUri, 'quarantine-request');

  /** Resolves with `{ name, uri, number, size }` for each file, oldest first. */
  async function listFiles() {
    const files = [];
    for (const { name, uri } of await fileSystem.listDirectory(directoryUri)) {
      const number = Number(FILE_NAME_PATTERN.exec(name)?.[1]);
      if (number > 0) {
        files.push({ name, uri, number, size: (await fileSystem.getFileInfo(uri)).size });
      }
    }
    return files.sort((first, second) => first.number - second.number);
  }

  /** Resolves with the `{ name, uri }` of the database and, if it has one, of its log. */
  async function listParts({ name, uri }) {
    const parts = [];
    for (const suffix of FILE_SUFFIXES) {
      if ((await fileSystem.getFileInfo(uri + suffix)) !== null) {
        parts.push({ name: name + suffix, uri: uri + suffix });
      }
    }
    return parts;
  }

  return {
    listFiles,
    listParts,

    /** Moves the app's closed database here. */
    async quarantineDatabase() {
      const number = ((await listFiles()).at(-1)?.number ?? 0) + 1;
      // A kill after the move must not leave a request that would set the new database aside.
      await fileSystem.deleteEntry(requestUri);
      await sqlite.moveDatabase(joinUri(directoryUri, `ridgewing-damaged-${number}.db`));
    },

    requestQuarantine: () => fileSystem.writeText(requestUri, ''),
    isQuarantineRequested: async () => (await fileSystem.getFileInfo(requestUri)) !== null,

    /** Another app gets only a copy. `fileExport` deletes the copies at the next launch. */
    async shareFile(file) {
      const copyDirectoryUri = joinUri(fileSystem.cacheDirectoryUri, `exports/${createUuid()}/`);
      for (const { name, uri } of await listParts(file)) {
        const copyUri = joinUri(copyDirectoryUri, name);
        await fileSystem.copyFile(uri, copyUri);
        await sharing.shareFile({ uri: copyUri, title: name, ...FILE_TYPE });
      }
    },

    async deleteFile(file) {
      for (const { uri } of (await listParts(file)).reverse()) {
        await fileSystem.deleteEntry(uri);
      }
    },
  };
}
