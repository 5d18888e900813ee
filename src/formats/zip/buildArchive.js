import JSZip from 'jszip';

/**
 * Resolves with the bytes of a zip of `{ name, bytes }` entries. Nothing is compressed: photos do not
 * shrink, and deflating them takes twenty times as long.
 */
export function buildArchive(entries, reportProgress) {
  const zip = new JSZip();
  entries.forEach(({ name, bytes }) => zip.file(name, bytes, { createFolders: false }));
  const stream = zip.generateInternalStream({ type: 'uint8array', compression: 'STORE' });
  // jszip continues in microtasks on React Native, so only a pause lets the screen update.
  return stream.accumulate(async ({ percent }) => {
    stream.pause();
    await reportProgress?.(percent / 100);
    stream.resume();
  });
}
