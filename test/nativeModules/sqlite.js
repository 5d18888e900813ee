// The native module of expo-sqlite, on sql.js. Each path has one database, which outlives its handles.
import initSqlJs from 'sql.js';

const databasesByPath = new Map();
let SQL;
let initialBytes;

// WebAssembly compiles in real time, which a test with fake timers would not wait for.
beforeAll(async () => {
  SQL = await initSqlJs();
});

/** Has `{ path, options, isClosed }` for each connection, oldest first. */
export const nativeDatabases = [];

class NativeDatabase {
  constructor(path, options) {
    Object.assign(this, { path, options, isClosed: false });
    nativeDatabases.push(this);
  }

  async initAsync() {
    this.database = databasesByPath.get(this.path) ?? new SQL.Database(initialBytes);
    databasesByPath.set(this.path, this.database);
  }

  async execAsync(sql) {
    this.database.exec(sql);
  }

  async prepareAsync(nativeStatement, sql) {
    nativeStatement.statement = this.database.prepare(sql);
  }

  async closeAsync() {
    this.isClosed = true;
  }
}

class NativeStatement {
  /** The parameters arrive split by type, in two objects keyed by index. */
  async runAsync(_, primitiveParameters, blobParameters) {
    this.statement.bind(Object.values({ ...primitiveParameters, ...blobParameters }));
    return { firstRowValues: this.statement.step() ? this.statement.get() : [] };
  }

  async getAllAsync() {
    const rows = [];
    while (this.statement.step()) {
      rows.push(this.statement.get());
    }
    return rows;
  }

  async getColumnNamesAsync() {
    return this.statement.getColumnNames();
  }

  async finalizeAsync() {
    this.statement.free();
  }
}

globalThis.expo.modules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  ensureDatabasePathExistsAsync: async () => {},
};

/** Sets the content that a database has when it is first opened. */
export function setInitialDatabase(bytes) {
  initialBytes = bytes;
}

/** Reads the database of the first connection directly, as arrays of column values. */
export function selectStoredValues(sql) {
  return nativeDatabases[0].database.exec(sql)[0]?.values ?? [];
}
