/** Returns `text` in lower case and without accents, for searching and sorting. */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}
