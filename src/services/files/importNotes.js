// What TextDecoder leaves of a letter in a legacy encoding.
const REPLACEMENT_CHARACTER = '\uFFFD';

export function listEncodingNotes(names) {
  const hasUnreadableLetters = names.some((name) => name.includes(REPLACEMENT_CHARACTER));
  return hasUnreadableLetters ? [{ key: 'files.notes.unreadableLetters' }] : [];
}

export function listSkippedPointNotes(count) {
  return count > 0 ? [{ key: 'files.notes.skippedPoints', values: { count } }] : [];
}
