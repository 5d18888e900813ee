import Papa from 'papaparse';

// A latitude field, whose group is the delimiter after it. Spreadsheets also write ; and tabs.
const LATITUDE_FIELD_PATTERN = /\b\d{3,4}[.,]\d+ *[NS] *"? *([,;\t|])/i;
const HEADER_FIELD_PATTERN = /\bcountry *"? *([,;\t|]) *"? *lat(?:itude)?\b/i;
const COMMENT_LINE_PATTERN = /^[ \t]*[*#].*$/gm;
export const TASK_SECTION_PATTERN = /^[ "]*-+ *related tasks/im;

const CHUNK_LENGTH = 4096;
// A description can span lines, so a chunk ends only before a line with a position.
const ROW_START_PATTERN = /[\r\n](?=[^\r\n]{0,300}\d[NS] *"? *[,;\t|])/i;

export function findDelimiter(text) {
  return (LATITUDE_FIELD_PATTERN.exec(text) ?? HEADER_FIELD_PATTERN.exec(text))?.[1];
}

function isUnquotedWaypointLine(line) {
  return /^[*#][^\s"]/.test(line) && LATITUDE_FIELD_PATTERN.test(line);
}

function closeQuote(line) {
  const hasOddQuoteCount = line.split('"').length % 2 === 0;
  return hasOddQuoteCount && !line.endsWith('"') ? `${line}"` : line;
}

function trimCells(row) {
  return row.map((cell) => cell.trim());
}

/** Returns the index at which the chunk of whole rows that starts at startIndex ends. */
export function findChunkEnd(text, startIndex) {
  const searchIndex = startIndex + CHUNK_LENGTH;
  const searchText = text.slice(searchIndex, searchIndex + CHUNK_LENGTH);
  const rowOffset = searchText.search(ROW_START_PATTERN);
  const offset = rowOffset === -1 ? searchText.search(/[\r\n]|$/) : rowOffset;
  return Math.min(searchIndex + offset, text.length);
}

/** Returns the trimmed cells of each row of `text`, without its comments. */
export function splitRows(text, delimiter) {
  const cleanText = text
    .replace(/\r\n?/g, '\n')
    // Some lists start the name of a landing field with * or #.
    .replace(COMMENT_LINE_PATTERN, (line) => (isUnquotedWaypointLine(line) ? line : ''))
    // Papa Parse takes a quote as data unless it is the first character of its field.
    .replace(new RegExp(`(^|[${delimiter}]) +"(?!"[^${delimiter}\\n])`, 'gm'), '$1"');
  const { data, errors } = Papa.parse(`${cleanText}\n`, { delimiter, newline: '\n' });
  if (errors.length === 0) {
    return data.map(trimCells);
  }
  // An unbalanced quote would consume the following waypoints, so each line is then read alone.
  return cleanText
    .split('\n')
    .flatMap((line) => Papa.parse(`${closeQuote(line.trimEnd())}\n`, { delimiter }).data)
    .map(trimCells);
}
