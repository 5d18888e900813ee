import { createDownloads } from './createDownloads';
import { createNetwork } from './createNetwork';
import { openSqliteConnection } from './createSqlite';

export function createTileAdapters({ fileSystem }) {
  return {
    network: createNetwork(),
    downloads: createDownloads(fileSystem),
    sqliteFiles: { openConnection: openSqliteConnection },
  };
}
