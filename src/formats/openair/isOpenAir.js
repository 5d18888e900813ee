const CLASS_RECORD_PATTERN = /^[ \t\uFEFF]*AC(?:[ \t]|$)/im;
const GEOMETRY_RECORD_PATTERN = /^[ \t]*D[PABCY][ \t]*[NS.]?[ \t]*\d/im;

export function isOpenAir(text) {
  return CLASS_RECORD_PATTERN.test(text) && GEOMETRY_RECORD_PATTERN.test(text);
}
