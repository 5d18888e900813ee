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
export function createFakeSqlite({ SQL, disk, fileSystem, initialBytes }) {
  const openDatabases = [];
  let database;
  // The file as it was loaded, until the first write. sql.js cannot export a damaged database.
  let unchangedBytes;

  function loadBytes(bytes) {
    // sql.js writes into the array that it is given.
    database = new SQL.Database(bytes?.slice());
    unchangedBytes = bytes;
    openDatabases.push(database);
  }

  function beginWrite(options) {
    unchangedBytes = undefined;
    return disk.beginWrite(options);
  }

  /** sql.js reopens the database to export it, which resets the connection's settings. */
  function exportBytes() {
    if (unchangedBytes !== undefined) {
      return unchangedBytes;
    }
    const [[foreignKeys]] = database.exec('PRAGMA foreign_keys')[0].values;
    const bytes = database.export();
    database.exec(`PRAGMA foreign_keys = ${foreignKeys}`);
    return bytes;
  }

  loadBytes(initialBytes);
  return {
    openConnection: async () => ({
      ...createSqlJsConnection(database, { beginWrite }),
      closeConnection: async () => {},
    }),
    async moveDatabase(destinationUri) {
      await disk.beginWrite({ needsSpace: false });
      fileSystem.putFile(destinationUri, exportBytes());
      loadBytes(undefined);
    },

    exportBytes,
    /** Replaces the file of the database, for the next process. */
    loadBytes,
    endProcess() {
      if (unchangedBytes === undefined) {
        // The savepoint opens a transaction if there is none, so that ROLLBACK always succeeds.
        database.exec('SAVEPOINT processEnd; ROLLBACK');
      }
      loadBytes(exportBytes());
    },
    /** Frees the WebAssembly memory, which is not garbage-collected. */
    closeDatabases: () => openDatabases.splice(0).forEach((entry) => entry.close()),
  };
}
