import { createZipWriter } from '../../formats/zip/createZipWriter';
import { runStepsInSlices } from '../../utils/runSteps';

/** Streams a zip to the new file fileUri. `addEntries(addEntry)` awaits each of its entries. */
export async function writeZipFile({ clock, fileSystem }, fileUri, addEntries) {
  const { addEntry, finishZip } = createZipWriter({
    appendBytes: (bytes) => fileSystem.appendBytes(fileUri, bytes),
    runSteps: (steps) => runStepsInSlices(steps, clock),
  });
  await addEntries(addEntry);
  const expectedSize = await finishZip();
  // On a full disk, Android's write can store fewer bytes without an error.
  const { size } = await fileSystem.getFileInfo(fileUri);
  if (size !== expectedSize) {
    throw new Error(`ENOSPC: ${fileUri} has size ${size} instead of ${expectedSize}`);
  }
}
