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
  const batchSize = Math.floor(MAX_VARIABLE_COUNT / columns.length);
  const rowPlaceholder = `(?${',?'.repeat(columns.length - 1)})`;
  for (let startIndex = 0; startIndex < items.length; startIndex += batchSize) {
    const rowCount = Math.min(batchSize, items.length - startIndex);
    const values = [];
    for (let index = startIndex; index < startIndex + rowCount; index += 1) {
      const row = convertToRow(items[index], index);
      for (const column of columns) {
        values.push(row[column] ?? null);
      }
    }
    const placeholders = Array(rowCount).fill(rowPlaceholder).join(',');
    await connection.runStatement(
      `${command} ("${columns.join('","')}") VALUES ${placeholders}`,
      values,
    );
  }
}

/** Sets the columns named by the keys of `changes`, which must not come from user input. */
export function updateRow(connection, table, id, changes) {
  const assignments = `"${Object.keys(changes).join('" = ?, "')}" = ?`;
  return connection.runStatement(
    `UPDATE ${table} SET ${assignments} WHERE id = ?`,
    Object.values(changes).concat(id),
  );
}
