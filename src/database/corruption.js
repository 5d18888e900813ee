// SQLITE_CORRUPT and SQLITE_NOTADB, which both systems report only as text.
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|not a database/i;

// A larger factor could jump over a readable page between two damaged ones.
const STEP_GROWTH_FACTOR = 1.25;

export function isCorruptionError(error) {
  return CORRUPTION_PATTERN.test(error.message);
}

/** Resolves with the result of `query`, or with null if it meets a damaged page. */
export async function ignoreCorruption(query) {
  try {
    return await query;
  } catch (error) {
    if (isCorruptionError(error)) {
      return null;
    }
    throw error;
  }
}

/** Rejects with a corruption error if a table of tableNames, or one of its indexes, is damaged. */
export async function assertIntegrity(connection, tableNames) {
  for (const tableName of tableNames) {
    const [{ quick_check: result }] = await connection.selectRows(
      `PRAGMA quick_check("${tableName}")`,
      [],
    );
    if (result !== 'ok') {
      throw new Error(`database disk image is malformed in table ${tableName}: ${result}`);
    }
  }
}

export async function listTableNames(connection) {
  const rows = await connection.selectRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  return rows.map(({ name }) => name);
}

/** Resolves with the lowest key above damagedKey after which a row can be read, or with null. */
async function findReadableKey(selectPage, damagedKey) {
  const isReadable = async (key) => (await ignoreCorruption(selectPage(key, 1))) !== null;
  let lowKey = damagedKey;
  let highKey = damagedKey + 1;
  while (!(await isReadable(highKey))) {
    lowKey = highKey;
    highKey = damagedKey + Math.ceil((highKey - damagedKey) * STEP_GROWTH_FACTOR);
    if (!Number.isSafeInteger(highKey)) {
      return null;
    }
  }
  while (highKey - lowKey > 1) {
    const middleKey = lowKey + Math.floor((highKey - lowKey) / 2);
    if (await isReadable(middleKey)) {
      highKey = middleKey;
    } else {
      lowKey = middleKey;
    }
  }
  return highKey;
}

/**
 * Awaits visitPage(rows) for the rows of `selectPage(afterKey, maxCount)`, which are ordered by the
 * integer column keyName, and skips damaged pages. Resolves with whether it skipped any.
 * Two functions of `source` are optional. `findMinKey` tells where to continue if the first row is
 * damaged. `selectLastRow(maxKey)` reads the row after a gap from behind, which is the only way to it
 * in a table without rowid.
 */
export async function visitReadableRows(source, visitPage) {
  const { selectPage, keyName, pageSize, findMinKey, selectLastRow } = source;
  let afterKey = -1;
  let maxCount = pageSize;
  let hasGap = false;
  while (afterKey !== null) {
    const rows = await ignoreCorruption(selectPage(afterKey, maxCount));
    if (rows === null && maxCount > 1) {
      maxCount = Math.ceil(maxCount / 2);
    } else if (rows === null) {
      const minKey = (await findMinKey?.()) ?? 0;
      const nextKey = await findReadableKey(selectPage, Math.max(afterKey, minKey - 1));
      const edgeRows = nextKey === null ? null : await ignoreCorruption(selectLastRow?.(nextKey));
      if (edgeRows?.[0]?.[keyName] > afterKey) {
        await visitPage(edgeRows);
      }
      afterKey = nextKey;
      maxCount = pageSize;
      hasGap = true;
    } else {
      afterKey = rows.length === maxCount ? rows.at(-1)[keyName] : null;
      if (rows.length > 0) {
        await visitPage(rows);
      }
    }
  }
  return hasGap;
}
