import { encodeQR } from 'qr';
import { buildXctskCode } from './buildXctsk';

// The capacity of the largest code at error correction level L, which has the largest modules.
const MAX_TEXT_LENGTH = 2953;

// A point without a name at 0° N 0° E: {"n":"","z":"???"},
const MIN_POINT_LENGTH = 19;

// Every mask is valid. Rating all eight takes four times as long as the rest, in one library call.
const MAX_RATED_TEXT_LENGTH = 1000;
const UNRATED_MASK = 2;

// The library requires a border.
const BORDER_MODULE_COUNT = 1;

/** Returns the text of a route's QR code, or null if no code can hold it. */
export function buildQrText(route) {
  const text =
    route.points.length * MIN_POINT_LENGTH > MAX_TEXT_LENGTH ? null : buildXctskCode(route);
  return text?.length <= MAX_TEXT_LENGTH ? text : null;
}

/** Returns one rectangle for each run of dark modules. The row ends with a light border module. */
function buildRowPath(modules, y) {
  let path = '';
  let runLength = 0;
  for (let x = 0; x < modules.length; x += 1) {
    if (modules[x]) {
      runLength += 1;
    } else if (runLength > 0) {
      path += `M${x} ${y}v1h-${runLength}v-1z`;
      runLength = 0;
    }
  }
  return path;
}

/** Returns `{ path, moduleCount }`: the SVG path of the dark modules, in a square of moduleCount units. */
export function* buildQrPathInSteps(text) {
  const rows = encodeQR(text, 'raw', {
    ecc: 'low',
    encoding: 'byte',
    border: BORDER_MODULE_COUNT,
    mask: text.length > MAX_RATED_TEXT_LENGTH ? UNRATED_MASK : undefined,
  });
  const rowPaths = [];
  for (let y = 0; y < rows.length; y += 1) {
    yield;
    rowPaths.push(buildRowPath(rows[y], y));
  }
  return { path: rowPaths.join(''), moduleCount: rows.length };
}
