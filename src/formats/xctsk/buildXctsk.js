import { buildRouteCode, buildTaskCode } from './taskCode';
import { buildTaskFile } from './taskFile';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/** Returns the .xctsk text of `{ points, task }`. A route without a task has no cylinders in it. */
export function buildXctsk(route) {
  return JSON.stringify(route.task ? buildTaskFile(route) : buildRouteCode(route), null, 2);
}

/** Returns the text of the QR code. It is ASCII, because scanners guess any other encoding. */
export function buildXctskCode(route) {
  const json = JSON.stringify(route.task ? buildTaskCode(route) : buildRouteCode(route));
  const escapeCharacter = (text) => `\\u${text.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return `XCTSK:${json.replace(NON_ASCII_PATTERN, escapeCharacter)}`;
}
