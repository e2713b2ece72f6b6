import { Database } from 'node-sqlite3-wasm';

import { bridged, folder, phone } from '../phone';

class NativeStatement {
  runAsync = bridged((database, values) => {
    const rows = database.before(this.source).all(this.source, Object.values(values));
    this.columns = Object.keys(rows[0] ?? {});
    this.rows = rows.map(Object.values);
    return { firstRowValues: this.rows.shift() ?? [] };
  });
  stepAsync = bridged(() => this.rows.shift() ?? null);
  getAllAsync = bridged(() => this.rows.splice(0));
  getColumnNamesAsync = bridged(() => this.columns);
  finalizeAsync = bridged(() => {});
}

class NativeDatabase {
  constructor(file) {
    this.sqlite = new Database(file);
    // Closing rolls an open transaction back, as SQLite's journal does after a crash.
    phone.process.once('killed', () => this.sqlite.close());
  }

  before(source) {
    phone.beforeSql(source);
    // SQLite raises a limit below the file's size to that size, so the file cannot grow.
    this.sqlite.exec(`PRAGMA max_page_count = ${phone.diskFull ? 1 : 2 ** 30}`);
    return this.sqlite;
  }

  initAsync = bridged(() => {});
  execAsync = bridged((source) => this.before(source).exec(source));
  prepareAsync = bridged((statement, source) => Object.assign(statement, { source }));
}

/** expo-sqlite's native module, over a real SQLite file. */
export const sqliteModule = () => ({
  defaultDatabaseDirectory: folder('SQLite'),
  ensureDatabasePathExistsAsync: bridged(() => {}),
  NativeDatabase,
  NativeStatement,
});
