import { TEXT_EXTENSIONS } from '../../config/fileTypes';
import { MANIFEST_NAME } from '../../formats/backup/backupEntries';
import { decodeText } from '../../formats/decodeText';
import { FormatError } from '../../formats/FormatError';
import { assertArchiveSize, assertTextSize } from '../../formats/sizeLimits';
import { openArchive } from '../../formats/zip/openArchive';
import { startsWithEntry } from '../../formats/zip/openZipFile';
import { splitFileName } from '../../utils/fileNames';
import { hasSignature } from '../../utils/hasSignature';
import { TEXT_FORMATS } from './importFormats';

const HEADER_LENGTH = 64;
const SQLITE_SIGNATURE = 'SQLite format 3\0';
// An archive without entries starts with its end record, and a CUPX with a header of its own.
const ARCHIVE_SIGNATURES = ['PK\x03\x04', 'PK\x05\x06', 'CUPX\0'];

// Searching all of a long text for the records of every format would block for seconds.
const DETECTION_LENGTH = 64 * 1024;

// An entry with one of these extensions can be a readme or a manifest.
const GENERIC_EXTENSIONS = ['txt', 'xml'];
// A document that comes alone has a name such as doc.kml, so the archive's name says more.
const DOCUMENT_EXTENSIONS = ['gpx', 'kml', 'cup'];

async function parseText(bytes, fileName, runSteps) {
  const text = await runSteps(decodeText(bytes));
  if (!/\S/.test(text)) {
    throw new FormatError('empty', `${fileName} is empty`);
  }
  const textStart = text.slice(0, DETECTION_LENGTH);
  const format = TEXT_FORMATS.find(({ isMatch }) => isMatch(textStart));
  if (!format) {
    throw new FormatError('unknownFormat', `${fileName} matches no import format`);
  }
  return format.parseFile({ text, bytes, fileName, runSteps });
}

const getExtension = (name) => splitFileName(name).extension;

function describeEntry({ archive, entryName, fileName }, file, runSteps) {
  const isGeneric = GENERIC_EXTENSIONS.includes(getExtension(entryName));
  return {
    entryName,
    fileName,
    filePath: `${file.directoryPath}${file.name}/${entryName}`,
    // A KMZ's main document can consist of links to its other documents.
    ignoredErrorCodes: isGeneric
      ? ['empty', 'unknownFormat', 'noPoints']
      : ['noPoints', 'onlyLinks'],
    async parseParts() {
      const bytes = await archive.readBytes(entryName, assertTextSize);
      return (await parseText(bytes, fileName, runSteps)).map((part) => ({ ...part, archive }));
    },
  };
}

function listEntrySources(archive, file, runSteps) {
  const entryNames = archive.entryNames.filter((entryName) =>
    TEXT_EXTENSIONS.includes(getExtension(entryName)),
  );
  if (entryNames.length === 0) {
    throw new FormatError('archiveWithoutDocument', `${file.name} has no entry of a text format`);
  }
  const documentNames = entryNames.filter((name) =>
    DOCUMENT_EXTENSIONS.includes(getExtension(name)),
  );
  return entryNames.map((entryName) => {
    const isOnlyDocument = documentNames.length === 1 && documentNames[0] === entryName;
    const fileName = isOnlyDocument ? file.name : entryName.split('/').at(-1);
    return describeEntry({ archive, entryName, fileName }, file, runSteps);
  });
}

/**
 * The first stage of an import. Identifies the local `file` by its content and resolves with its
 * sources: the file itself, or the entries of an archive. A source is `{ entryName, fileName, filePath,
 * ignoredErrorCodes, parseParts() }`; sources are parsed one by one, so that only one is in memory.
 */
export async function listImportSources(file, { fileSystem, reportProgress, runSteps }) {
  const { name, uri, directoryPath } = file;
  const { size } = await fileSystem.getFileInfo(uri);
  const header = await fileSystem.readBytes(uri, HEADER_LENGTH);
  const source = {
    entryName: '',
    fileName: name,
    filePath: directoryPath + name,
    ignoredErrorCodes: [],
  };

  if (hasSignature(header, SQLITE_SIGNATURE)) {
    return [{ ...source, parseParts: async () => [{ type: 'region', fileUri: uri }] }];
  }
  if (startsWithEntry(header, MANIFEST_NAME)) {
    return [{ ...source, parseParts: async () => [{ type: 'backup', fileUri: uri }] }];
  }
  if (ARCHIVE_SIGNATURES.some((signature) => hasSignature(header, signature))) {
    assertArchiveSize(size);
    const archive = await openArchive(await fileSystem.readBytes(uri), reportProgress);
    return listEntrySources(archive, file, runSteps);
  }
  assertTextSize(size);
  const parseParts = async () => parseText(await fileSystem.readBytes(uri), name, runSteps);
  return [{ ...source, parseParts }];
}
