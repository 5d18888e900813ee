import { isLaterEdition, selectSamples } from '../../domain/airspace/fileEditions';
import { prepareAirspace } from '../../domain/airspace/prepareAirspace';
import { containsPosition, padBbox } from '../../domain/geo/bbox';
import { FormatError } from '../../formats/FormatError';
import { parseOpenAirInSteps } from '../../formats/openair/parseOpenAir';
import { runStepsInSlices } from '../../utils/runSteps';
import { listEncodingNotes } from '../files/importNotes';
import { mapInSlices } from './mapInSlices';

const MAX_LISTED_ITEM_COUNT = 50;

// The outermost airspace of a file may have grown since its last edition.
const BBOX_MARGIN_M = 5000;

function buildListDetail(key, items) {
  const listedItems =
    items.length > MAX_LISTED_ITEM_COUNT ? [...items.slice(0, MAX_LISTED_ITEM_COUNT), '…'] : items;
  return items.length > 0 && { key, values: { count: items.length, list: listedItems.join(', ') } };
}

function joinFileNames(files) {
  return files.map(({ fileName }) => fileName).join(', ');
}

function buildReplacementQuestion(olderFiles) {
  return {
    type: 'options',
    title: { key: 'airspace.editions.title' },
    message: {
      key: 'airspace.editions.message',
      values: { names: joinFileNames(olderFiles) },
    },
    options: [
      { value: 'replace', icon: 'swap-horizontal', title: { key: 'airspace.editions.replace' } },
      { value: 'keep', icon: 'layers-outline', title: { key: 'airspace.editions.keep' } },
    ],
  };
}

export function createAirspaceImport({ platform, settings, airspaceLibrary }) {
  function listNames(airspaces) {
    const t = settings.getTranslator();
    return airspaces.map(({ name, lineNumber }) => name || t('airspace.unnamed', { lineNumber }));
  }

  function buildReport(
    { airspaces, omittedAirspaces, skippedLineNumbers },
    isReplacement,
    olderFiles,
  ) {
    const incompleteAirspaces = airspaces.filter((airspace) => airspace.isIncomplete);
    return {
      summary: { key: 'airspace.report.summary', values: { count: airspaces.length } },
      details: [
        isReplacement && { key: 'airspace.report.replaced' },
        olderFiles.length > 0 && {
          key: 'airspace.editions.replaced',
          values: { names: joinFileNames(olderFiles) },
        },
        buildListDetail('airspace.report.skippedLines', skippedLineNumbers),
        buildListDetail('airspace.report.incomplete', listNames(incompleteAirspaces)),
        buildListDetail('airspace.report.omitted', listNames(omittedAirspaces)),
        ...listEncodingNotes(airspaces.map(({ name }) => name)),
      ].filter(Boolean),
      destination: { name: 'Airspace' },
    };
  }

  /** Returns the files of other names whose airspace parsedAirspaces repeat. */
  async function listOlderEditions(fileName, parsedAirspaces) {
    const positions = selectSamples(parsedAirspaces).map(({ polygon: [[lat, lon]] }) => ({
      lat,
      lon,
    }));
    const overlappingFiles = (await airspaceLibrary.getLoadedState()).files.filter(
      (file) =>
        file.fileName.toLowerCase() !== fileName.toLowerCase() &&
        file.bbox !== null &&
        positions.some((position) => containsPosition(padBbox(file.bbox, BBOX_MARGIN_M), position)),
    );
    const olderFiles = [];
    let airspaces = null;
    for (const file of overlappingFiles) {
      airspaces ??= await mapInSlices(platform.clock, parsedAirspaces, prepareAirspace);
      if (isLaterEdition(airspaces, await airspaceLibrary.listFileAirspaces(file.id))) {
        olderFiles.push(file);
      }
    }
    return olderFiles;
  }

  /** With askQuestion, it offers to replace the older editions of the parsed `document`. */
  async function chooseItems({ document }, { filePath, askQuestion }) {
    if (document.airspaces.length === 0) {
      throw new FormatError(
        'airspace.errors.noAirspace',
        `No airspace of ${filePath} encloses an area`,
      );
    }
    const olderFiles = askQuestion ? await listOlderEditions(filePath, document.airspaces) : [];
    const isReplacing =
      olderFiles.length > 0 &&
      (await askQuestion(buildReplacementQuestion(olderFiles))) === 'replace';
    return { document, replacedFiles: isReplacing ? olderFiles : [] };
  }

  // The path keeps France/airspace.txt from replacing Italy/airspace.txt.
  async function storeItems({ document, replacedFiles }, { filePath }) {
    const replacedIds = replacedFiles.map(({ id }) => id);
    const isReplacement = await airspaceLibrary.saveFile(filePath, document.airspaces, replacedIds);
    return [buildReport(document, isReplacement, replacedFiles)];
  }

  return {
    chooseItems,
    storeItems,

    /** Imports all of a text or nothing, without a question, and resolves with the import report. */
    async importOpenAir({ fileName, text }) {
      const document = await runStepsInSlices(parseOpenAirInSteps(text), platform.clock);
      const context = { filePath: fileName };
      const [report] = await storeItems(await chooseItems({ document }, context), context);
      return report;
    },
  };
}
