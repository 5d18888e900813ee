import { createFakeDownloads } from './createFakeDownloads';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeSqliteFiles } from './createFakeSqliteFiles';
import { createFakeTileHost } from './createFakeTileHost';

export function createTileFakes({ clock, disk, fileSystem }) {
  const network = createFakeNetwork();
  const tileHost = createFakeTileHost({ clock, network });
  return {
    network,
    tileHost,
    downloads: createFakeDownloads({ fileSystem, tileHost }),
    sqliteFiles: createFakeSqliteFiles({ disk, fileSystem }),
  };
}
