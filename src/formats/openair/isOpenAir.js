// [^\S\r\n] is white space within a line.
const CLASS_RECORD_PATTERN = /^[^\S\r\n]*AC\s/im;
const GEOMETRY_RECORD_PATTERN = /^[^\S\r\n]*D[PABCY]\s*(?:[NS.]\s*)?\d/im;

export function isOpenAir(text) {
  return CLASS_RECORD_PATTERN.test(text) && GEOMETRY_RECORD_PATTERN.test(text);
}
