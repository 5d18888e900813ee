import { BACKUP_TABLES, countStoredItems } from './backupTables';
import { loadMergeRules } from './loadMergeRules';
import { loadRowCleaner } from './loadRowCleaner';
import { insertMissingRows, updateRow } from './statements';

/** Makes a flight's row agree with the points that it now has. Resolves with their number. */
async function completeFlight(connection, { id, seal, startedAt }) {
  const [{ pointCount, lastTime, storedCount, endedAt }] = await connection.selectRows(
    `SELECT pointCount AS storedCount, endedAt,
       (SELECT count(*) FROM trackPoints WHERE flightId = ?1) AS pointCount,
       (SELECT max(t) FROM trackPoints WHERE flightId = ?1) AS lastTime
     FROM flights WHERE id = ?1`,
    [id],
  );
  if (pointCount !== storedCount || endedAt === null) {
    const changes = { pointCount, endedAt: lastTime ?? startedAt, analysisVersion: 0 };
    // The seal of the later end covers more. An export checks it against the points before it signs.
    if (lastTime > endedAt) {
      changes.seal = seal;
    }
    await updateRow(connection, 'flights', id, changes);
  }
  return pointCount;
}

/** Deletes the route if it lacks a point, and resolves with whether it did. */
async function discardIncompleteRoute(connection, { id, pointCount }) {
  const [{ storedCount }] = await connection.selectRows(
    'SELECT count(*) AS storedCount FROM routePoints WHERE routeId = ?',
    [id],
  );
  if (storedCount !== pointCount) {
    await connection.runStatement('DELETE FROM routes WHERE id = ?', [id]);
  }
  return storedCount !== pointCount;
}

/**
 * Adds the rows that the database lacks, within the transaction of `connection`. `readRows(addRows)`
 * awaits `addRows({ table, rows })` for pages in the order of BACKUP_TABLES. Resolves with the
 * `counts` of what was added, and the Set of the damagedKinds that have lost a row.
 */
export async function mergeRows(connection, { regionIds, runSteps }, readRows) {
  const previousCounts = await countStoredItems(connection);
  const rules = await loadMergeRules(connection, { regionIds });
  const damagedKinds = new Set();
  const cleaners = {};
  // By id, the few values that completing a parent needs; null if it takes no children.
  const parents = {
    flights: new Map(),
    routes: new Map(),
    airspaceFiles: new Map(),
    bookmarkSets: new Map(),
  };

  function* selectNewRows(table, rows) {
    const { kind, parent } = BACKUP_TABLES[table];
    const newRows = [];
    for (const sourceRow of rows) {
      const parentRow = parent ? parents[parent.table].get(sourceRow[parent.column]) : {};
      if (parentRow === null) {
        continue;
      }
      const row = parentRow ? cleaners[table].cleanRow(sourceRow) : null;
      if (row === null) {
        damagedKinds.add(kind);
        continue;
      }
      const newRow = rules[table] ? rules[table](row) : row;
      const { id, seal, startedAt, pointCount } = row;
      parents[table]?.set(id, newRow && { id, seal, startedAt, pointCount });
      if (newRow !== null) {
        newRows.push(newRow);
      }
      yield;
    }
    return newRows;
  }

  await readRows(async ({ table, rows }) => {
    if (Object.keys(BACKUP_TABLES).includes(table)) {
      cleaners[table] ??= await loadRowCleaner(connection, table);
      const newRows = await runSteps(selectNewRows(table, rows));
      await insertMissingRows(connection, table, cleaners[table].columnNames, newRows);
    }
  });

  for (const flight of [...parents.flights.values()].filter(Boolean)) {
    if ((await completeFlight(connection, flight)) < flight.pointCount) {
      damagedKinds.add('flights');
    }
  }
  for (const route of [...parents.routes.values()].filter(Boolean)) {
    if (await discardIncompleteRoute(connection, route)) {
      damagedKinds.add('routes');
    }
  }
  const counts = Object.entries(await countStoredItems(connection)).map(([name, count]) => [
    name,
    count - previousCounts[name],
  ]);
  return { counts: Object.fromEntries(counts), damagedKinds };
}
