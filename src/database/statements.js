// SQLite allows 32,766 variables; smaller statements keep each native call short.
const MAX_VARIABLE_COUNT = 5000;

/**
 * Inserts objects with multi-row statements. `table` and `columns` must not come from user input.
 * `convertToRow(item, index)` runs statement by statement, so that many items cause no long block.
 */
export function insertRows(connection, table, columns, items, convertToRow = (item) => item) {
  return runInserts(connection, `INSERT INTO ${table}`, columns, items, convertToRow);
}

/** Like `insertRows`, but skips each row whose key exists or that violates a constraint. */
export function insertMissingRows(connection, table, columns, rows) {
  return runInserts(connection, `INSERT OR IGNORE INTO ${table}`, columns, rows, (row) => row);
}

async function runInserts(connection, command, columns, items, convertToRow) {
  const rowPlaceholder = `(${columns.map(() => '?').join(',')})`;
  const batchSize = Math.floor(MAX_VARIABLE_COUNT / columns.length);
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    const batch = items
      .slice(startIndex, startIndex + batchSize)
      .map((item, index) => convertToRow(item, startIndex + index));
    const placeholders = batch.map(() => rowPlaceholder).join(',');
    await connection.runStatement(
      `${command} (${quoteColumns(columns).join(',')}) VALUES ${placeholders}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** Sets the columns named by the keys of `changes`, which must not come from user input. */
export function updateRow(connection, table, id, changes) {
  const assignments = quoteColumns(Object.keys(changes)).map((column) => `${column} = ?`);
  return connection.runStatement(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes),
    id,
  ]);
}

function quoteColumns(columns) {
  return columns.map((column) => `"${column}"`);
}
