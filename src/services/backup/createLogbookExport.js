import dayjs from 'dayjs';
import { buildLogbookCsv } from '../../formats/buildLogbookCsv';
import { sanitizeBaseName } from '../../utils/fileNames';
import { findUniqueName } from '../../utils/findUniqueName';
import { writeZipFile } from './writeZipFile';

const CSV_ENTRY_NAME = 'logbook.csv';

/** Writes a zip of every flight's IGC file and a CSV logbook. */
export function createLogbookExport({
  platform,
  messages,
  settings,
  backupRepository,
  flightExport,
}) {
  /** Resolves with null if the flight has no file, so that the others still export. */
  function buildFile(flightId) {
    return flightExport.buildIgcFile(flightId).catch((error) => {
      platform.logger.logError(error);
      return null;
    });
  }

  /** Resolves with the number of flights whose file could not be built. */
  async function writeArchive(fileUri, reportProgress) {
    const flights = await backupRepository.listLogbookRows();
    // Most computers ignore letter case in file names.
    const usedNames = new Set();
    const rows = [];
    await writeZipFile(platform, fileUri, async (addEntry) => {
      for (const [index, flight] of flights.entries()) {
        await reportProgress(index / flights.length);
        const file = await buildFile(flight.id);
        let fileName = '';
        if (file !== null) {
          const baseName = findUniqueName(sanitizeBaseName(file.baseName) || flight.id, (name) =>
            usedNames.has(name.toLowerCase()),
          );
          usedNames.add(baseName.toLowerCase());
          fileName = `${baseName}.igc`;
          await addEntry(fileName, file.bytes);
        }
        rows.push({ ...flight, fileName });
      }
      const { decimalSeparator } = settings.getFormatter();
      const text = buildLogbookCsv(rows, { t: settings.getTranslator(), decimalSeparator });
      await addEntry(CSV_ENTRY_NAME, new TextEncoder().encode(text));
    });
    return flights.length - usedNames.size;
  }

  return {
    /** Returns the `name` and the `format` of one export through `fileExport.exportFile`. */
    createExport() {
      let failedCount = 0;
      return {
        name: `Ridgewing flights ${dayjs(platform.clock.getTime()).format('YYYY-MM-DD')}`,
        format: {
          extension: 'zip',
          isStreamed: true,
          async writeFile(fileUri, reportProgress) {
            failedCount = await writeArchive(fileUri, reportProgress);
          },
          onExported() {
            if (failedCount > 0) {
              messages.showMessage('backup.flights.incomplete', { count: failedCount });
            }
          },
        },
      };
    },
  };
}
