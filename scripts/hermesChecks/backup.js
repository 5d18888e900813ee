import { decodeRows, encodeRows } from '../../src/formats/backup/backupEntries';
import { createZipWriter } from '../../src/formats/zip/createZipWriter';
import { openZipFile } from '../../src/formats/zip/openZipFile';
import { joinBytes } from '../../src/formats/zip/zipBytes';
import { runSteps } from '../../src/utils/runSteps';
import { createFilePoints } from '../../test/support/flightTracks';

const ROWS_BY_TABLE = {
  flights: [{ id: 'flight', name: 'Kössen слёт' }],
  trackPoints: createFilePoints().map((point) => ({ ...point, flightId: 'flight' })),
  flightFiles: [{ flightId: 'flight', fileName: 'Юца.igc', bytes: Uint8Array.of(1, 2, 3) }],
};

export async function runCheck() {
  const chunks = [];
  const writer = createZipWriter({ appendBytes: (chunk) => chunks.push(chunk), runSteps });
  for (const [table, rows] of Object.entries(ROWS_BY_TABLE)) {
    const entry = runSteps(encodeRows(table, rows, 1));
    await writer.addEntry(entry.name, entry.bytes, entry);
  }
  const size = await writer.finishZip();
  const bytes = joinBytes(chunks);
  const readRange = (offset, byteCount) => bytes.slice(offset, offset + byteCount);
  const { entryNames, readEntry } = await openZipFile({
    size,
    readRange,
    runSteps,
    maxEntrySize: size * 100,
  });
  const pages = [];
  for (const name of entryNames) {
    pages.push(runSteps(decodeRows(name, await readEntry(name))));
  }
  return pages;
}
