import { group, range } from 'd3-array';
import dayjs from 'dayjs';

const SEARCHED_TEXT = "name || ' ' || IFNULL(site, '') || ' ' || IFNULL(wing, '') || ' ' || note";

// Latin-1 and Latin Extended-A, and the Russian letter that is commonly typed without its dots.
const ACCENTED_LETTERS = [...range(0xc0, 0x180).map((code) => String.fromCharCode(code)), 'ё', 'Ё'];

function getBaseLetter(letter) {
  return letter.normalize('NFD')[0].toLowerCase();
}

const LETTERS_BY_BASE = group(ACCENTED_LETTERS, getBaseLetter);

/** SQLite's LIKE ignores the case of ASCII letters only, so each letter becomes a GLOB set. */
function buildCharacterPattern(character) {
  if ('*?['.includes(character)) {
    return `[${character}]`;
  }
  const letter = ACCENTED_LETTERS.includes(character) ? getBaseLetter(character) : character;
  const variants = new Set([
    character,
    letter.toLowerCase(),
    letter.toUpperCase(),
    ...(LETTERS_BY_BASE.get(letter.toLowerCase()) ?? []),
  ]);
  return variants.size === 1 ? character : `[${Array.from(variants).join('')}]`;
}

function createWordTerm(word) {
  const pattern = `*${Array.from(word, buildCharacterPattern).join('')}*`;
  return { sql: `(${SEARCHED_TEXT}) GLOB ?`, values: [pattern] };
}

function createYearTerm(year) {
  const firstDay = dayjs(new Date(year, 0));
  return { sql: 'startedAt BETWEEN ? AND ?', values: [+firstDay, +firstDay.endOf('year')] };
}

/**
 * Returns the SQL `condition` and its `parameters` for the flights of a local year, a site and a
 * wing, whose name, site, wing or note contain every word of `text` in any case and with any accent.
 */
export function buildFlightFilter({ text = '', year = null, site = null, wing = null } = {}) {
  const terms = [
    year !== null && createYearTerm(year),
    site !== null && { sql: 'site = ?', values: [site] },
    wing !== null && { sql: 'wing = ?', values: [wing] },
    ...text.normalize('NFC').split(/\s+/).filter(Boolean).map(createWordTerm),
  ].filter(Boolean);
  return {
    condition: terms.map((term) => term.sql).join(' AND ') || 'TRUE',
    parameters: terms.flatMap((term) => term.values),
  };
}
