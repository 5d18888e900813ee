import { readFileSync } from 'node:fs';
import JSZip from 'jszip';
import { createTestPlatform, launchHeadless } from './createTestServices';

export function readReleaseFile(version, fileName) {
  return new Uint8Array(readFileSync(`test/fixtures/releases/${version}/${fileName}`));
}

/** Starts the app on a phone with the data of a release. databaseBytes replace the release's. */
export async function openRelease(
  version,
  databaseBytes = readReleaseFile(version, 'ridgewing.db'),
) {
  const platform = await createTestPlatform({ databaseBytes });
  await installReleaseFiles(platform, version);
  const services = launchHeadless(platform);
  await services.startServices();
  await services.backgroundTasks.waitUntilIdle();
  return services;
}

/** Writes the key-value items, tiles and photos of scripts/writeReleaseFixture.js to a platform. */
export async function installReleaseFiles({ fileSystem, keyValueStorage }, version) {
  const itemsJson = new TextDecoder().decode(readReleaseFile(version, 'storedItems.json'));
  for (const [key, text] of Object.entries(JSON.parse(itemsJson))) {
    await keyValueStorage.setItem(key, text);
  }
  const archive = await JSZip.loadAsync(readReleaseFile(version, 'files.zip'));
  for (const entry of Object.values(archive.files)) {
    const fileUri = entry.name
      .replace(/^document\//, fileSystem.documentDirectoryUri)
      .replace(/^private\//, fileSystem.privateDirectoryUri);
    await fileSystem.writeBytes(fileUri, await entry.async('uint8array'));
  }
}
