import dayjs from 'dayjs';
import { foldText } from '../utils/foldText';
import { isStorageFullError } from '../utils/isStorageFullError';

const SEARCHED_TEXT = "name || ' ' || IFNULL(site, '') || ' ' || IFNULL(wing, '') || ' ' || note";

/** Fills in the missing search texts. On a full disk they stay null, and match by their ASCII letters. */
export async function updateSearchTexts(database) {
  const fillTexts = async (connection) => {
    const rows = await connection.selectRows(
      `SELECT id, ${SEARCHED_TEXT} AS text FROM flights WHERE searchText IS NULL`,
      [],
    );
    for (const { id, text } of rows) {
      await connection.runStatement('UPDATE flights SET searchText = ? WHERE id = ?', [
        foldText(text),
        id,
      ]);
    }
  };
  await database.runTransaction(fillTexts).catch((error) => {
    if (!isStorageFullError(error)) {
      throw error;
    }
  });
}

function createWordTerm(word) {
  return { sql: `instr(IFNULL(searchText, lower(${SEARCHED_TEXT})), ?)`, values: [word] };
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
    ...foldText(text).split(/\s+/).filter(Boolean).map(createWordTerm),
  ].filter(Boolean);
  return {
    condition: terms.map((term) => term.sql).join(' AND ') || 'TRUE',
    parameters: terms.flatMap((term) => term.values),
  };
}
