import { unzlibSync } from 'fflate';
import { MAX_TASK_TEXT_BYTES } from '../../config/limits';
import { FormatError } from '../FormatError';
import { readRouteCode, readTaskCode } from './taskCode';
import { assertRoute, createDamagedError } from './taskFields';
import { readTaskFile, readWaypointList } from './taskFile';

const PREFIX_PATTERN = /^\s*XCTSKZ?:/i;
// A pasted message can have words around the code.
const CODE_PATTERN = /XCTSK(Z?):([\s\S]*)/i;
const JSON_PATTERN = /^\s*\{/;
const TASK_KEY_PATTERN = /"(?:taskType|turnpoints)"\s*:|"T"\s*:\s*"W"/;

// The largest QR code holds 2,953 bytes. Deflate expands at most 1,032 times, so this bounds the work.
const MAX_COMPRESSED_LENGTH = 8192;

// By task type and version.
const READERS = new Map([
  ['CLASSIC 1', readTaskFile],
  ['CLASSIC 2', readTaskCode],
  ['WPTLIST 1', readWaypointList],
  ['W 2', readRouteCode],
]);

export function isXctsk(text) {
  return PREFIX_PATTERN.test(text) || (JSON_PATTERN.test(text) && TASK_KEY_PATTERN.test(text));
}

function assertLength(length, maxLength) {
  if (length > maxLength) {
    throw new FormatError('tasks.errors.tooLarge', `length ${length} exceeds ${maxLength}`);
  }
}

/** Runs a library's decoder, whose exception means that the input is damaged. */
function runDecoder(decodeInput) {
  try {
    return decodeInput();
  } catch (error) {
    throw createDamagedError(error.message);
  }
}

function inflateText(base64) {
  assertLength(base64.length, MAX_COMPRESSED_LENGTH);
  const bytes = runDecoder(() => {
    const compressed = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    // fflate cuts the output to this buffer.
    return unzlibSync(compressed, { out: new Uint8Array(MAX_TASK_TEXT_BYTES + 1) });
  });
  assertLength(bytes.length, MAX_TASK_TEXT_BYTES);
  return new TextDecoder().decode(bytes);
}

function extractJson(text) {
  const [, compression, payload = text] = CODE_PATTERN.exec(text) ?? [];
  if (compression) {
    // The base64 can be wrapped, and ends at a space or an empty line.
    return inflateText(
      payload
        .trim()
        .replace(/\r?\n(?=\S)/g, '')
        .split(/\s/)[0],
    );
  }
  // Mail programs break long lines, and JSON has no line break that carries meaning.
  return payload.slice(0, payload.lastIndexOf('}') + 1).replace(/[\r\n]/g, '');
}

/**
 * Reads an .xctsk file or the text of a QR code. Returns `{ points, task }`, where `task` is null
 * for a route without cylinders.
 */
export function parseXctsk(text) {
  if (!isXctsk(text) && !CODE_PATTERN.test(text)) {
    throw new FormatError('tasks.errors.noTask', 'The text has no XCTSK prefix and no task JSON');
  }
  assertLength(text.length, MAX_TASK_TEXT_BYTES);
  const jsonText = extractJson(text).trim();
  const json = runDecoder(() => JSON.parse(jsonText));
  const version = json?.version ?? json?.V;
  if (typeof version !== 'number') {
    throw createDamagedError('The task has no version');
  }
  const taskType = json.taskType ?? json.T ?? 'CLASSIC';
  const readRoute = typeof taskType === 'string' && READERS.get(`${taskType} ${version}`);
  if (!readRoute) {
    throw new FormatError(
      'tasks.errors.unknownVersion',
      `taskType ${JSON.stringify(taskType)} of version ${version} is unknown`,
    );
  }
  const route = readRoute(json);
  assertRoute(route);
  return route;
}
