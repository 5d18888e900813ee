import { isCup, parseCup } from '../../formats/cup/parseCup';
import { FormatError } from '../../formats/FormatError';
import { parseGpx } from '../../formats/gpx/parseGpx';
import { isIgc, parseIgc } from '../../formats/igc/parseIgc';
import { parseKml } from '../../formats/kml/parseKml';
import { isOpenAir } from '../../formats/openair/isOpenAir';
import { assertArchiveSize, assertTextSize } from '../../formats/sizeLimits';
import { findRootName } from '../../formats/xml/parseXml';
import { openArchive } from '../../formats/zip/openArchive';
import { splitFileName } from '../../utils/fileNames';
import { hasSignature } from '../../utils/hasSignature';
import { importGeoDocument } from './importGeoDocument';
import { appendNotes, listSkippedWaypointNotes } from './importNotes';

const EMPTY_DOCUMENT = { name: null, routes: [], tracks: [], waypoints: [] };

/** A recording with pauses is one flight. */
function joinTrackSegments(segments) {
  const tracks = [];
  for (const { isContinuation, ...segment } of segments) {
    if (isContinuation) {
      const track = tracks.at(-1);
      track.points = track.points.concat(segment.points);
      track.skippedPointCount += segment.skippedPointCount;
    } else {
      tracks.push(segment);
    }
  }
  return tracks;
}

/** A LineString can be a whole track, whereas every point of a GPX route was placed on purpose. */
function readKmlDocument(text) {
  const document = parseKml(text);
  const routes = document.routes.map((route) => ({ ...route, allowsThinning: true }));
  return { ...document, routes, tracks: joinTrackSegments(document.tracks) };
}

const XML_READERS = new Map([
  ['gpx', parseGpx],
  ['kml', readKmlDocument],
]);

function isGeoXml(text) {
  return XML_READERS.has(findRootName(text));
}

function readGeoXml(text) {
  const rootName = findRootName(text);
  if (!XML_READERS.has(rootName)) {
    throw new FormatError('unknownFormat', `The root element ${rootName} is not gpx or kml`);
  }
  return XML_READERS.get(rootName)(text);
}

function importGeoXml(text, context) {
  return importGeoDocument(readGeoXml(text), context);
}

function importIgc(text, context) {
  const kind = context.kind === 'route' ? 'route' : 'flight';
  return importGeoDocument({ ...EMPTY_DOCUMENT, tracks: [parseIgc(text)] }, { ...context, kind });
}

async function importCup(text, context) {
  const { waypoints, skippedNames } = parseCup(text);
  const document = { ...EMPTY_DOCUMENT, waypoints };
  const [report] = await importGeoDocument(document, { ...context, kind: 'bookmarks' });
  return [appendNotes(report, listSkippedWaypointNotes(skippedNames))];
}

async function importOpenAir(text, { services, directoryPath, fileName }) {
  // The path keeps France/airspace.txt from replacing Italy/airspace.txt.
  const request = { fileName: directoryPath + fileName, text };
  return [await services.airspaceImport.importOpenAir(request)];
}

async function importRegion({ services, fileName, fileUri, reportProgress }) {
  return [await services.regionPackages.importPackage({ fileName, fileUri, reportProgress })];
}

async function readArchiveDocuments(archive) {
  const documents = [];
  let textLength = 0;
  for (const entryName of archive.entryNames) {
    if (XML_READERS.has(splitFileName(entryName).extension)) {
      const text = await archive.readText(entryName);
      textLength += text.length;
      assertTextSize(textLength);
      documents.push(readGeoXml(text));
    }
  }
  return documents;
}

/** Reads a KMZ or a bookmark set. All GPX and KML entries together count as one document. */
async function importArchive(context) {
  assertArchiveSize(context.byteCount);
  const archive = await openArchive(
    await context.services.platform.fileSystem.readBytes(context.fileUri),
  );
  const documents = await readArchiveDocuments(archive);
  if (documents.length === 0) {
    throw new FormatError('archiveWithoutDocument', `${context.fileName} has no GPX or KML entry`);
  }
  const document = {
    name: documents.length === 1 ? documents[0].name : null,
    routes: documents.flatMap(({ routes }) => routes),
    tracks: documents.flatMap(({ tracks }) => tracks),
    waypoints: documents.flatMap(({ waypoints }) => waypoints),
  };
  const hasOnlyWaypoints = document.routes.length + document.tracks.length === 0;
  const kind = hasOnlyWaypoints && context.kind !== 'route' ? 'bookmarks' : context.kind;
  return importGeoDocument(document, { ...context, kind, archive });
}

const BINARY_FORMATS = [
  { signature: 'SQLite format 3\0', importFile: importRegion },
  { signature: 'PK\x03\x04', importFile: importArchive },
  // An archive without entries starts with its end record.
  { signature: 'PK\x05\x06', importFile: importArchive },
];

const TEXT_FORMATS = [
  { isMatch: isGeoXml, importFile: importGeoXml },
  { isMatch: isIgc, importFile: importIgc },
  { isMatch: isOpenAir, importFile: importOpenAir },
  // CUP has no signature but its coordinates, so it comes last.
  { isMatch: isCup, importFile: importCup },
];

const MAX_SIGNATURE_LENGTH = Math.max(...BINARY_FORMATS.map(({ signature }) => signature.length));

/**
 * Identifies a local file by its content, and imports all of it or nothing. `context` is `{ services,
 * fileName, directoryPath, fileUri, kind, reportProgress }`. Resolves with one report per stored item:
 * `{ summary, details, destination }`.
 */
export async function importLocalFile(context) {
  const { fileName, fileUri } = context;
  const { fileSystem } = context.services.platform;
  const { size: byteCount } = await fileSystem.getFileInfo(fileUri);
  const header = await fileSystem.readBytes(fileUri, MAX_SIGNATURE_LENGTH);
  const binaryFormat = BINARY_FORMATS.find(({ signature }) => hasSignature(header, signature));
  if (binaryFormat) {
    return binaryFormat.importFile({ ...context, byteCount });
  }

  assertTextSize(byteCount);
  const text = new TextDecoder().decode(await fileSystem.readBytes(fileUri));
  if (!/\S/.test(text)) {
    throw new FormatError('empty', `${fileName} is empty`);
  }
  const textFormat = TEXT_FORMATS.find(({ isMatch }) => isMatch(text));
  if (!textFormat) {
    throw new FormatError('unknownFormat', `${fileName} matches no import format`);
  }
  return textFormat.importFile(text, context);
}
