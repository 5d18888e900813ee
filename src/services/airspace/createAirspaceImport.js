import { FormatError } from '../../formats/FormatError';
import { createOpenAirReader, splitLines } from '../../formats/openair/createOpenAirReader';
import { listEncodingNotes } from '../files/importNotes';
import { mapInSlices } from './mapInSlices';

const MAX_LISTED_ITEM_COUNT = 50;

function buildListDetail(key, items) {
  const listedItems =
    items.length > MAX_LISTED_ITEM_COUNT ? [...items.slice(0, MAX_LISTED_ITEM_COUNT), '…'] : items;
  return items.length > 0 && { key, values: { count: items.length, list: listedItems.join(', ') } };
}

export function createAirspaceImport({ platform, settings, airspaceLibrary }) {
  function listNames(airspaces) {
    const t = settings.getTranslator();
    return airspaces.map(({ name, lineNumber }) => name || t('airspace.unnamed', { lineNumber }));
  }

  function buildReport({ airspaces, omittedAirspaces, skippedLineNumbers }, isReplacement) {
    const incompleteAirspaces = airspaces.filter((airspace) => airspace.isIncomplete);
    return {
      summary: { key: 'airspace.report.summary', values: { count: airspaces.length } },
      details: [
        isReplacement && { key: 'airspace.report.replaced' },
        buildListDetail('airspace.report.skippedLines', skippedLineNumbers),
        buildListDetail('airspace.report.incomplete', listNames(incompleteAirspaces)),
        buildListDetail('airspace.report.omitted', listNames(omittedAirspaces)),
        ...listEncodingNotes(airspaces.map(({ name }) => name)),
      ].filter(Boolean),
      destination: { name: 'Airspace' },
    };
  }

  return {
    /** Imports all of a file or nothing, and resolves with the import report. */
    async importOpenAir({ fileName, text }) {
      const reader = createOpenAirReader();
      await mapInSlices(platform.clock, splitLines(text), reader.readLine);
      const result = reader.finishReading();
      if (result.airspaces.length === 0) {
        throw new FormatError(
          'airspace.errors.noAirspace',
          `No airspace of ${fileName} encloses an area`,
        );
      }
      return buildReport(result, await airspaceLibrary.saveFile(fileName, result.airspaces));
    },
  };
}
