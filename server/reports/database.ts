import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Database from 'libsql';

/** Append only. A database's `user_version` is the number of these that it has run. */
const MIGRATIONS = [
  `CREATE TABLE reports (
     arrival INTEGER PRIMARY KEY,
     localId TEXT NOT NULL UNIQUE,
     installId TEXT NOT NULL,
     stationId TEXT NOT NULL,
     gasType TEXT,
     price REAL,
     currency TEXT NOT NULL,
     status TEXT,
     comment TEXT,
     createdAt INTEGER NOT NULL,
     receivedAt INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX reports_by_sender ON reports (installId, stationId, createdAt);`,
];

export function databaseFile(stateDir: string): string {
  return path.join(stateDir, 'reports.db');
}

function migrate(db: Database.Database): void {
  const [version] = db.prepare('PRAGMA user_version').raw().get() as [number];
  if (version > MIGRATIONS.length) throw new Error('The report database was written by a newer release.');
  if (version === MIGRATIONS.length) return;
  for (const migration of MIGRATIONS.slice(version)) db.exec(migration);
  db.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** Opens the report database, creating or upgrading it. Times in it are milliseconds since 1970. */
export function openDatabase(stateDir: string): Database.Database {
  mkdirSync(stateDir, { recursive: true, mode: 0o700 });
  const db = new Database(databaseFile(stateDir));
  // With FULL, a commit returns only after the log is synced to disk; macOS needs fullfsync for that too.
  db.exec(
    'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA fullfsync = ON',
  );
  db.transaction(migrate).immediate(db);
  return db;
}
