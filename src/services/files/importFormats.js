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
import { planGeoImport } from './planGeoImport';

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
  return XML_READERS.get(findRootName(text))(text);
}

function planXmlImport(text, context) {
  return planGeoImport(readGeoXml(text), context);
}

function planIgcImport(text, context) {
  const kind = context.kind === 'route' ? 'route' : 'flight';
  return planGeoImport({ ...EMPTY_DOCUMENT, tracks: [parseIgc(text)] }, { ...context, kind });
}

async function planCupImport(text, context) {
  const { waypoints, skippedNames } = parseCup(text);
  const document = { ...EMPTY_DOCUMENT, waypoints };
  const [step] = await planGeoImport(document, { ...context, kind: 'bookmarks' });
  const values = { count: skippedNames.length, name: skippedNames[0] };
  const notes = values.count > 0 ? [{ key: 'files.notes.skippedWaypoints', values }] : [];
  return [{ ...step, notes: [...notes, ...step.notes] }];
}

function planOpenAirImport(text, { services, fileName }) {
  return [{ runImport: () => services.airspaceImport.importOpenAir({ fileName, text }) }];
}

function planRegionImport({ services, fileName, fileUri, reportProgress }) {
  const request = { fileName, fileUri, reportProgress };
  return [{ runImport: () => services.regionPackages.importPackage(request) }];
}

/** Reads a KMZ or a bookmark set. All GPX and KML entries together count as one document. */
async function planArchiveImport(context) {
  assertArchiveSize(context.byteCount);
  const archive = await openArchive(
    await context.services.platform.fileSystem.readBytes(context.fileUri),
  );
  const documents = [];
  let textLength = 0;
  for (const entryName of archive.entryNames) {
    const isCandidate = XML_READERS.has(splitFileName(entryName).extension);
    const text = isCandidate ? await archive.readText(entryName) : '';
    textLength += text.length;
    assertTextSize(textLength);
    if (isGeoXml(text)) {
      documents.push(readGeoXml(text));
    }
  }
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
  return planGeoImport(document, { ...context, kind, archive });
}

const BINARY_FORMATS = [
  { signature: 'SQLite format 3\0', planImport: planRegionImport },
  { signature: 'PK\x03\x04', planImport: planArchiveImport },
  // An archive without entries starts with its end record.
  { signature: 'PK\x05\x06', planImport: planArchiveImport },
];

const TEXT_FORMATS = [
  { isMatch: isGeoXml, planImport: planXmlImport },
  { isMatch: isIgc, planImport: planIgcImport },
  { isMatch: isOpenAir, planImport: planOpenAirImport },
  // CUP has no signature but its coordinates, so it comes last.
  { isMatch: isCup, planImport: planCupImport },
];

const MAX_SIGNATURE_LENGTH = Math.max(...BINARY_FORMATS.map(({ signature }) => signature.length));

/**
 * Identifies a local file by its content, reads it and changes no data. `context` is `{ services,
 * fileName, fileUri, kind, reportProgress }`. Resolves with one step per item: `{ runImport, notes?,
 * itemName? }`, where `runImport()` stores all of the item or nothing and resolves with its report.
 */
export async function planFileImport(context) {
  const { fileName, fileUri } = context;
  const { fileSystem } = context.services.platform;
  const { size: byteCount } = await fileSystem.getFileInfo(fileUri);
  const header = await fileSystem.readBytes(fileUri, MAX_SIGNATURE_LENGTH);
  const binaryFormat = BINARY_FORMATS.find(({ signature }) => hasSignature(header, signature));
  if (binaryFormat) {
    return binaryFormat.planImport({ ...context, byteCount });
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
  return textFormat.planImport(text, context);
}
