import type { SQLiteDatabase } from 'expo-sqlite';

/** Step N takes the database from version N to N + 1. Released steps never change: add a new one. */
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE dataset_meta (only INTEGER PRIMARY KEY CHECK (only = 1), record TEXT NOT NULL);
   CREATE TABLE stations (id TEXT PRIMARY KEY, record TEXT NOT NULL);
   CREATE TABLE routes (id TEXT PRIMARY KEY, created_at TEXT NOT NULL, record TEXT NOT NULL);
   CREATE TABLE reports (local_id TEXT PRIMARY KEY, created_at TEXT NOT NULL, record TEXT NOT NULL);`,
];

export async function migrate(db: SQLiteDatabase, steps: readonly string[] = MIGRATIONS): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const stored = row?.user_version ?? 0;
  if (stored > steps.length)
    throw new Error(`The database is version ${stored}, from a newer release of the app`);
  // A dataset is read and written whole, which goes far faster in large pages.
  if (stored === 0) await db.execAsync('PRAGMA page_size = 65536');
  for (let version = stored; version < steps.length; version++) {
    await db.withTransactionAsync(() =>
      db.execAsync(`${steps[version]}; PRAGMA user_version = ${version + 1}`),
    );
  }
}
