// Stores sample data through the app's services and writes it to test/fixtures/releases/VERSION.
// Run it once for each release, so that tests can show that later versions still open its data.
// Usage: node scripts/writeReleaseFixture.js [VERSION]
const fs = require('node:fs');
const path = require('node:path');
const JSZip = require('jszip');
const { version: packageVersion } = require('../package.json');
const { loadModule } = require('./engines/loadModules');

const version = process.argv[2] ?? packageVersion;
const OUTPUT_DIRECTORY = path.join(__dirname, '../test/fixtures/releases', version);

async function exportBookmarks({ platform: { fileSystem }, bookmarkRepository, bookmarkExport }) {
  const [bookmarkSet] = await bookmarkRepository.listSets();
  const fileUri = `${fileSystem.cacheDirectoryUri}bookmarks.zip`;
  await bookmarkExport.writeSetArchive(bookmarkSet.id, fileUri, () => {});
  return fileSystem.getFileBytes(fileUri);
}

function exportFiles({ documentDirectoryUri, privateDirectoryUri, listFileUris, getFileBytes }) {
  const archive = new JSZip();
  for (const uri of [...listFileUris(documentDirectoryUri), ...listFileUris(privateDirectoryUri)]) {
    const name = uri
      .replace(documentDirectoryUri, 'document/')
      .replace(privateDirectoryUri, 'private/');
    archive.file(name, getFileBytes(uri), { createFolders: false });
  }
  return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
}

async function writeReleaseFixture() {
  const { createPopulatedServices } = await loadModule(
    path.join(__dirname, '../test/support/createPopulatedServices.js'),
  );
  const services = await createPopulatedServices();
  const { sqlite, keyValueStorage, fileSystem, sharing } = services.platform;
  const files = {
    'ridgewing.db': sqlite.exportBytes(),
    'storedItems.json': JSON.stringify(keyValueStorage.exportItems(), null, 2),
    'files.zip': await exportFiles(fileSystem),
    'bookmarks.zip': await exportBookmarks(services),
    // Populating the services ends with a backup.
    'backup.zip': sharing.listSentItems().at(-1).bytes,
  };
  // This throws if the directory exists: the data of a published release must not change.
  fs.mkdirSync(OUTPUT_DIRECTORY);
  for (const [name, content] of Object.entries(files)) {
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, name), content);
  }
}

writeReleaseFixture();
