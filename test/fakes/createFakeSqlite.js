const GROWING_STATEMENT_PATTERN = /\b(INSERT|UPDATE|CREATE|ALTER)\b/i;

/** Wraps a sql.js database in the platform's connection interface. */
export function createSqlJsConnection(database, disk) {
  return {
    async executeScript(sql) {
      await disk.beginWrite({ needsSpace: GROWING_STATEMENT_PATTERN.test(sql) });
      database.exec(sql);
    },
    async runStatement(sql, parameters) {
      await disk.beginWrite({ needsSpace: GROWING_STATEMENT_PATTERN.test(sql) });
      database.run(sql, parameters);
    },
    async selectRows(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows = [];
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** Real SQLite in memory. `SQL` is the initialized sql.js module. */
export function createFakeSqlite({ SQL, disk, initialBytes }) {
  let database = new SQL.Database(initialBytes);
  const openDatabases = [database];

  /** sql.js reopens the database to export it, which resets the connection's settings. */
  function exportBytes() {
    const [[foreignKeys]] = database.exec('PRAGMA foreign_keys')[0].values;
    const bytes = database.export();
    database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
    return bytes;
  }

  return {
    openConnection: async () => createSqlJsConnection(database, disk),

    exportBytes,
    endProcess() {
      // The savepoint opens a transaction if there is none, so that ROLLBACK always succeeds.
      database.exec('SAVEPOINT processEnd; ROLLBACK');
      database = new SQL.Database(exportBytes());
      openDatabases.push(database);
    },
    /** Frees the WebAssembly memory, which is not garbage-collected. */
    closeDatabases: () => openDatabases.splice(0).forEach((entry) => entry.close()),
  };
}
